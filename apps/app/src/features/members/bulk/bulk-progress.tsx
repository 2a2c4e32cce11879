import { roll, runsTopic, type BulkRun } from '@rollbook/contract/roll';
import { useEffect } from 'react';
import { refresh, useLive, useRead, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { Banner, Button, Column, dotted, Progress } from '@/ui';
import { formatPeople } from '../words';

/** The runs whose changes have been fetched. */
const caughtUpWith = new Set<string>();

/** The user's bulk actions. They run on the server, so this finds them again after a reload. */
export function BulkProgress() {
  const me = useCommunity().membership;
  const runs = useRead(roll.runs, {}, { save: false }).data?.items ?? [];
  useLive(me && runsTopic(me.id), [roll.runs]);
  return runs.map((run) =>
    run.state === 'running' ? <Running key={run.id} {...run} /> : <Ended key={run.id} {...run} />,
  );
}

function Running({ id, title, total, done, skipped, problem }: BulkRun) {
  const { run: stop, ...stopping } = useWrite(roll.stopRun);
  return (
    <Column gap={4}>
      <Banner
        title={title}
        text={
          problem ??
          `${(done + skipped).toLocaleString()} of ${formatPeople(total)}. It carries on if you leave.`
        }
      >
        <Button label="Stop" {...stopping} onPress={() => stop({ id })} />
      </Banner>
      <Progress label={title} share={(done + skipped) / Math.max(total, 1)} />
    </Column>
  );
}

function Ended({ id, title, state, done, skipped, problem }: BulkRun) {
  const { run: dismiss } = useWrite(roll.dismissRun, { refreshes: [roll.runs] });
  useEffect(() => {
    if (!caughtUpWith.has(id)) void refresh();
    caughtUpWith.add(id);
  }, [id]);
  return (
    <Banner
      tone={state === 'finished' ? 'good' : 'warn'}
      title={`${title}: ${state}`}
      text={dotted(
        `Done for ${formatPeople(done)}`,
        skipped > 0 && `${skipped.toLocaleString()} left as they were`,
        problem,
      )}
      onDismiss={() => dismiss({ id })}
    />
  );
}
