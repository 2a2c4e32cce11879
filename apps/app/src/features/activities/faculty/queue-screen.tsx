import {
  evaluation,
  SubmissionFilter,
  SUBMISSIONS_TOPIC,
  type QueuedWork,
} from '@rollbook/contract/activities';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { CourseQueue } from '@/features/courses/overview/course-queue';
import { PersonCell } from '@/features/members/person-cell';
import { useList, useLive } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { ExportButton } from '@/platform/export-button';
import { useAddressState } from '@/platform/use-address-state';
import { DataTable, dotted, EmptyState, formatWhen, ListRow, StatusPill, type TableColumn } from '@/ui';
import { describeScore, LATE, RESULTS } from '../words';

const COLUMNS: TableColumn<QueuedWork>[] = [
  { title: 'Learner', width: 190, cell: ({ learner }) => <PersonCell person={learner} /> },
  { title: 'Activity', width: 170, cell: ({ activity }) => activity },
  { title: 'Course', width: 170, yields: 2, cell: ({ course }) => course },
  { title: 'Attempt', width: 84, yields: 1, cell: ({ attempt }) => String(attempt) },
  {
    title: 'Submitted',
    width: 140,
    cell: ({ submittedAt, late }) => dotted(formatWhen(submittedAt), late && 'late'),
  },
];
const WITH_SCORE = [...COLUMNS, { title: 'Score', width: 104, isFigure: true, cell: describeScore }];

export function QueueScreen() {
  const { path } = useCommunity();
  const [filter, change] = useAddressState(SubmissionFilter);
  useLive(SUBMISSIONS_TOPIC, [evaluation.list]);
  const hrefOf = ({ id }: QueuedWork) => path('admin', 'evaluation', id);
  const isWaiting = filter.status === 'submitted';
  return (
    <CourseQueue
      title="Evaluation"
      menu={<ExportButton operation={evaluation.export} filter={filter} name="Submissions" />}
      statuses={{ ...RESULTS, submitted: { label: 'Waiting' } }}
      filter={filter}
      onChange={change}
    >
      <DataTable
        label="Submissions"
        list={useList(evaluation.list, filter)}
        columns={isWaiting ? COLUMNS : WITH_SCORE}
        hrefOf={hrefOf}
        empty={
          <EmptyState
            icon={ClipboardCheck}
            title={isWaiting ? 'Nothing to evaluate' : 'Nothing here'}
            text="The bell tells you when a learner hands something in."
          />
        }
        renderItem={(work) => (
          <ListRow
            href={hrefOf(work)}
            person={work.learner}
            subtitle={dotted(work.activity, formatWhen(work.submittedAt), describeScore(work))}
            trailing={work.late && <StatusPill {...LATE} />}
          />
        )}
      />
    </CourseQueue>
  );
}
