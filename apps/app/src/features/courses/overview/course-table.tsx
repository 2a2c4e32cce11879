import { CourseStatus } from '@rollbook/contract/courses';
import { teaching, type CourseFigures } from '@rollbook/contract/teaching';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { z } from 'zod';
import { useList } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { ExportButton } from '@/platform/export-button';
import { useAddressState } from '@/platform/use-address-state';
import {
  DataTable,
  dotted,
  EmptyState,
  FilterChip,
  labelledOptions,
  ListRow,
  Row,
  StatusPill,
  TAP_TARGET,
  Text,
  Toolbar,
  Touchable,
  type TableColumn,
} from '@/ui';
import { describeRatings, STATUSES } from '../words';

const Filter = z.object({ status: CourseStatus.optional() });
const percent = (share: number) => share.toLocaleString(undefined, { style: 'percent' });

export function CourseTable() {
  const { path } = useCommunity();
  const [filter, setFilter] = useAddressState(Filter);
  const hrefOf = ({ id }: CourseFigures) => path('admin', 'learning', id);

  const count = (
    title: string,
    group: 'enrolled' | 'completed' | 'stuck' | 'waiting',
  ): TableColumn<CourseFigures> => ({
    title,
    width: 100,
    isFigure: true,
    cell: (course) =>
      course[group] > 0 && (
        <Touchable
          aria-label={`${course[group].toLocaleString()} ${group} in ${course.title}`}
          href={`${hrefOf(course)}?tab=learners&only=${group}`}
          style={{ marginVertical: -6, marginRight: -12 }}
        >
          <Row padding={12} justify="flex-end" style={{ minWidth: TAP_TARGET }}>
            <Text variant="small" weight="semibold" color="accent">
              {course[group].toLocaleString()}
            </Text>
          </Row>
        </Touchable>
      ),
  });
  const columns: TableColumn<CourseFigures>[] = [
    {
      title: 'Course',
      width: 206,
      cell: ({ title }) => (
        <Text variant="small" weight="medium" numberOfLines={2}>
          {title}
        </Text>
      ),
    },
    { title: 'Status', width: 116, cell: ({ status }) => <StatusPill {...STATUSES[status]} /> },
    count('Enrolled', 'enrolled'),
    {
      title: 'Progress',
      width: 96,
      yields: 2,
      isFigure: true,
      cell: ({ enrolled, progress }) => enrolled > 0 && percent(progress),
    },
    { ...count('Completed', 'completed'), yields: 3 },
    count('Stuck', 'stuck'),
    count('Waiting', 'waiting'),
    {
      title: 'Rating',
      width: 104,
      yields: 1,
      isFigure: true,
      cell: ({ ratings }) => describeRatings(ratings),
    },
  ];

  return (
    <>
      <Toolbar actions={<ExportButton operation={teaching.exportOverview} filter={filter} name="Courses" />}>
        <FilterChip
          label="Status"
          options={labelledOptions(STATUSES)}
          value={filter.status}
          onChange={(status) => setFilter({ status })}
        />
      </Toolbar>
      <DataTable
        label="Courses"
        list={useList(teaching.overview, filter)}
        columns={columns}
        hrefOf={hrefOf}
        empty={
          <EmptyState
            icon={GraduationCap}
            title="No courses here"
            text="Start one, and publish it when it is ready."
          />
        }
        renderItem={(course) => (
          <ListRow
            href={hrefOf(course)}
            title={course.title}
            subtitle={inBrief(course)}
            trailing={course.status !== 'published' && <StatusPill {...STATUSES[course.status]} />}
          />
        )}
      />
    </>
  );
}

const inBrief = (course: CourseFigures) =>
  dotted(
    `${course.enrolled.toLocaleString()} enrolled`,
    course.enrolled > 0 && `${percent(course.progress)} done`,
    ...(['completed', 'stuck', 'waiting'] as const).map(
      (group) => course[group] > 0 && `${course[group].toLocaleString()} ${group}`,
    ),
    course.ratings.count > 0 && `rated ${describeRatings(course.ratings)}`,
  );
