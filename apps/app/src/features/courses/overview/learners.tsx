import { LearnerFilter, STUCK_AFTER_DAYS, teaching, type Learner } from '@rollbook/contract/teaching';
import UserMinus from 'lucide-react-native/icons/user-minus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { PersonCell } from '@/features/members/person-cell';
import { useList } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { ConfirmWrite } from '@/platform/confirm-write';
import { ExportButton } from '@/platform/export-button';
import { useAddressState } from '@/platform/use-address-state';
import {
  DataTable,
  dotted,
  EmptyState,
  FilterChip,
  formatWhen,
  labelledOptions,
  ListRow,
  OptionsMenu,
  RemovableChip,
  Row,
  SearchField,
  StatusPill,
  Text,
  Toolbar,
  type Status,
  type TableColumn,
} from '@/ui';
import { Stars } from '@/ui/display/stars';
import { StepsBar } from '../parts';
import { describeSteps, STATES } from '../words';

const STUCK: Status = { label: 'Stuck', tone: 'bad' };
const WAITING: Status = { label: 'Work waiting', tone: 'warn' };
const GROUPS = labelledOptions({
  enrolled: { label: 'Enrolled' },
  stuck: STUCK,
  waiting: WAITING,
  ...STATES,
});

const statusOf = ({ stuck, waiting, state }: Learner) =>
  stuck ? STUCK : waiting > 0 ? WAITING : STATES[state];

const COURSE: TableColumn<Learner> = { title: 'Course', width: 170, cell: ({ course }) => course.title };
const COLUMNS: TableColumn<Learner>[] = [
  { title: 'Learner', width: 200, cell: ({ person }) => <PersonCell person={person} /> },
  COURSE,
  { title: 'Status', width: 156, cell: (learner) => <StatusPill {...statusOf(learner)} /> },
  { title: 'Progress', width: 150, yields: 3, cell: ({ progress }) => <StepsBar steps={progress} isBrief /> },
  { title: 'Last active', width: 112, yields: 2, cell: ({ lastActiveAt }) => formatWhen(lastActiveAt) },
  { title: 'Rating', width: 104, yields: 1, cell: ({ stars }) => stars !== null && <Stars value={stars} /> },
  {
    title: 'More',
    width: 68,
    cell: (learner) => (
      <Row style={{ marginVertical: -6 }}>
        <LearnerMenu learner={learner} />
      </Row>
    ),
  },
];

/** The enrolments of one course or of all. Its children join its filters. */
export function Learners({ courseId, children }: { courseId?: string; children?: ReactNode }) {
  const { path } = useCommunity();
  const [filter, setFilter] = useAddressState(LearnerFilter);
  const list = useList(teaching.learners, { ...filter, courseId });
  const hrefOf = ({ person }: Learner) =>
    `${path('admin', 'learning')}?tab=learners&membershipId=${person.id}`;
  const isNarrowed = Boolean(filter.q ?? filter.only);

  return (
    <>
      <Toolbar
        search={<SearchField label="Search learners" value={filter.q} onChange={(q) => setFilter({ q })} />}
        actions={
          <>
            <ExportButton
              operation={teaching.exportLearners}
              filter={{ ...filter, courseId }}
              name="Learners"
            />
            {children}
          </>
        }
      >
        <FilterChip
          label="Status"
          options={GROUPS}
          value={filter.only}
          onChange={(only) => setFilter({ only })}
        />
        {filter.membershipId ? (
          <RemovableChip
            label={list.data?.[0]?.person.name ?? 'One learner'}
            onRemove={() => setFilter({ membershipId: '' })}
          />
        ) : null}
      </Toolbar>
      {filter.only === 'stuck' && (
        <Text variant="small" color="muted">
          {`They have had something to do for ${STUCK_AFTER_DAYS} days, and have done nothing in that time.`}
        </Text>
      )}
      <DataTable
        label="Learners"
        list={list}
        columns={COLUMNS.filter((column) => column !== COURSE || !courseId)}
        hrefOf={hrefOf}
        empty={
          <EmptyState
            icon={Users}
            title={isNarrowed ? 'Nobody matches' : 'No learners yet'}
            text={
              isNarrowed
                ? 'Try another name or status.'
                : 'They appear here as they enrol in a published course.'
            }
          />
        }
        renderItem={(learner) => (
          <ListRow
            href={hrefOf(learner)}
            person={learner.person}
            subtitle={dotted(
              !courseId && learner.course.title,
              describeSteps(learner.progress),
              formatWhen(learner.lastActiveAt),
            )}
            actions={<LearnerMenu key={learner.id} learner={learner} />}
          >
            <Row gap={8} paddingY={4}>
              <StatusPill {...statusOf(learner)} />
              {learner.stars !== null && <Stars value={learner.stars} />}
            </Row>
          </ListRow>
        )}
      />
    </>
  );
}

function LearnerMenu({ learner: { person, course, state, can } }: { learner: Learner }) {
  if (!can.withdraw) return null;
  const money = state === 'unpaid' ? 'their bill is cancelled' : 'nothing is refunded';
  const opens = (close: () => void) => (
    <ConfirmWrite
      operation={teaching.withdraw}
      args={{ courseId: course.id, membershipId: person.id }}
      text={`${course.title} closes to ${person.name}. Their work is kept, and ${money}.`}
      label="Withdraw"
      done={`${person.name} is withdrawn.`}
      close={close}
    />
  );
  const items = [{ label: 'Withdraw from the course', icon: UserMinus, opens }];
  return <OptionsMenu title={person.name} items={items} />;
}
