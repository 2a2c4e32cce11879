import { applications, queueTopic } from '@rollbook/contract/applications';
import { useLive, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { Button, ListRow, RowsCard, Section } from '@/ui';
import { describeStep } from '../words';

/** For an approver's Home: the applications that have waited longest for them. */
export function WaitingPanel() {
  const { path } = useCommunity();
  const entries = useRead(applications.list, { waiting: 'true', limit: 5 }).data?.items ?? [];
  useLive(queueTopic, [applications.list]);
  if (entries.length === 0) return null;
  return (
    <Section
      title="Waiting for your decision"
      action={<Button kind="quiet" label="See all" href={`${path('admin', 'applications')}?waiting=true`} />}
    >
      <RowsCard>
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            href={path('admin', 'applications', entry.id)}
            person={entry.applicant}
            subtitle={describeStep(entry)}
          />
        ))}
      </RowsCard>
    </Section>
  );
}
