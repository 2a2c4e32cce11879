import { openDoors, waitingWork, type Queue } from '@rollbook/contract/todays-work';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { formatInstant, Icon, ListRow, QueryView, Row, RowsCard, Section, Text, type Loaded } from '@/ui';

const WORDS: Record<Queue, { one: string; many: string; task: string; screen: string; filter?: string }> = {
  applications: {
    one: 'application',
    many: 'applications',
    task: 'to decide',
    screen: 'applications',
    filter: '?waiting=true',
  },
  verifications: { one: 'verification', many: 'verifications', task: 'to review', screen: 'verifications' },
  submissions: { one: 'submission', many: 'submissions', task: 'to mark', screen: 'evaluation' },
  questions: { one: 'question', many: 'questions', task: 'to answer', screen: 'questions' },
  reports: { one: 'report', many: 'reports', task: 'to look into', screen: 'reports' },
  claims: { one: 'credit claim', many: 'credit claims', task: 'to review', screen: 'credits' },
  bills: {
    one: 'overdue bill',
    many: 'overdue bills',
    task: 'to chase',
    screen: 'payments',
    filter: '?status=overdue',
  },
  overpayments: {
    one: 'bill',
    many: 'bills',
    task: 'with money to refund',
    screen: 'payments',
    filter: '?status=to_refund',
  },
  renewals: { one: 'renewal', many: 'renewals', task: 'to bill', screen: 'renewals' },
  deliveries: {
    one: 'failed delivery',
    many: 'failed deliveries',
    task: 'in the last week',
    screen: 'communications',
  },
};

const EVERY_MINUTE = 60_000;

interface Task {
  id: string;
  title: string;
  subtitle?: string;
  href: string;
  count?: number;
}

/** The doors that are open, and then each queue in which something waits. */
export function useTasks(): Loaded<Task[]> {
  const { path, can } = useCommunity();
  const work = useRead(waitingWork, {}, { refetchInterval: EVERY_MINUTE });
  const events = useRead(openDoors, {}, { enabled: can(openDoors) }).data?.items ?? [];
  const doors = events.map(({ id, title, startsAt }) => ({
    id,
    title: `Open the door: ${title}`,
    subtitle: formatInstant(startsAt),
    href: `${path('admin', 'scanner')}?event=${id}`,
  }));
  const queues = work.data?.items
    // A newer server may send queues that this app cannot name.
    .filter(({ id, count }) => count > 0 && id in WORDS)
    .map(({ id, count }) => {
      const { one, many, task, screen, filter = '' } = WORDS[id];
      return {
        id,
        count,
        title: `${count === 1 ? one : many} ${task}`,
        href: path('admin', screen) + filter,
      };
    });
  return { ...work, data: queues && [...doors, ...queues] };
}

export function TodaysWork({ tasks, action }: { tasks: Loaded<Task[]>; action?: ReactNode }) {
  return (
    <Section title="Today’s work" action={action}>
      <QueryView
        query={tasks}
        empty={
          <RowsCard>
            <ListRow title="Nothing is waiting for you" leading={<Icon icon={CircleCheck} color="good" />} />
          </RowsCard>
        }
      >
        {(waiting) => (
          <RowsCard>
            {waiting.map(({ id, count, ...row }) => (
              <ListRow key={id} {...row} leading={<Tally count={count} />} />
            ))}
          </RowsCard>
        )}
      </QueryView>
    </Section>
  );
}

function Tally({ count }: Pick<Task, 'count'>) {
  return (
    <Row justify="flex-end" style={{ minWidth: 32 }}>
      {count ? (
        <Text variant="heading" color="accent">
          {count.toLocaleString()}
        </Text>
      ) : (
        <Icon icon={ScanLine} color="accent" />
      )}
    </Row>
  );
}
