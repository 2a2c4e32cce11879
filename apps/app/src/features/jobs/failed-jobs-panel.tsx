import { FAILED_JOB_DAYS, jobs, type FailedJobs } from '@rollbook/contract/jobs';
import { useRead, useWrite } from '@/platform/api';
import {
  Button,
  Card,
  Column,
  formatInstant,
  QueryView,
  Row,
  RowsCard,
  Section,
  Skeleton,
  StatusPill,
  Text,
} from '@/ui';

export function FailedJobsPanel() {
  const failed = useRead(jobs.failed, {}, { save: false });
  const hasSeveral = (failed.data?.items.length ?? 0) > 1;
  return (
    <Section title="Background jobs" action={hasSeveral && <RetryButton />}>
      <QueryView query={failed} skeleton={<Skeleton rows={1} />}>
        {({ items }) =>
          items.length === 0 ? (
            <Card>
              <StatusPill label="None failed" tone="good" />
              <Text color="muted">
                Mail, pushes and other work that keeps failing will be listed here, for you to retry.
              </Text>
            </Card>
          ) : (
            <>
              <RowsCard>
                {items.map((kind) => (
                  <KindOfJob key={kind.name} {...kind} />
                ))}
              </RowsCard>
              <Text variant="small" color="muted">
                {`Put the cause right, then retry. A failed job waits here for ${FAILED_JOB_DAYS} days.`}
              </Text>
            </>
          )
        }
      </QueryView>
    </Section>
  );
}

function KindOfJob({ name, count, failedAt, cause, retriesByItself }: FailedJobs) {
  return (
    <Column padding={16} gap={8}>
      <Row gap={12}>
        <Column grow>
          <Text weight="medium">{name.charAt(0).toUpperCase() + name.slice(1)}</Text>
        </Column>
        <StatusPill label={`${count.toLocaleString()} failed`} tone="bad" />
      </Row>
      <Row gap={12} align="flex-start">
        <Column grow gap={4}>
          <Text variant="small">{cause}</Text>
          <Text variant="small" color="muted">
            {`Last failed on ${formatInstant(failedAt)}.${retriesByItself ? ' Rollbook keeps trying.' : ''}`}
          </Text>
        </Column>
        <RetryButton name={name} />
      </Row>
    </Column>
  );
}

function RetryButton({ name }: { name?: string }) {
  const { run, ...state } = useWrite(jobs.retry, {
    done: 'Trying again. What still fails will be listed here.',
  });
  return (
    <Button
      kind={name ? 'secondary' : 'quiet'}
      label={name ? 'Retry' : 'Retry all'}
      aria-label={name && `Retry: ${name}`}
      {...state}
      onPress={() => run({ name })}
    />
  );
}
