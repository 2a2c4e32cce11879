import { analytics, type Queue } from '@rollbook/contract/analytics';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { Icon, ListRow, QueryView, RowsCard, Section, Text } from '@/ui';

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
  deliveries: {
    one: 'failed delivery',
    many: 'failed deliveries',
    task: 'in the last week',
    screen: 'communications',
  },
};

const EVERY_MINUTE = 60_000;

export function TodaysWork() {
  const { path } = useCommunity();
  return (
    <Section title="Today’s work">
      <QueryView query={useRead(analytics.work, {}, { refetchInterval: EVERY_MINUTE })}>
        {({ items }) => {
          const waiting = items.filter(({ count }) => count > 0);
          return (
            <RowsCard>
              {waiting.map(({ id, count }) => {
                const { one, many, task, screen, filter = '' } = WORDS[id];
                return (
                  <ListRow
                    key={id}
                    href={path('admin', screen) + filter}
                    title={`${count === 1 ? one : many} ${task}`}
                    leading={
                      <Text variant="heading" color="accent" align="right" style={{ minWidth: 32 }}>
                        {count.toLocaleString()}
                      </Text>
                    }
                  />
                );
              })}
              {waiting.length === 0 && (
                <ListRow
                  title="Nothing is waiting for you"
                  leading={<Icon icon={CircleCheck} color="good" />}
                />
              )}
            </RowsCard>
          );
        }}
      </QueryView>
    </Section>
  );
}
