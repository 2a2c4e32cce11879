import type { Selectable } from 'kysely';
import { withoutAddresses } from '../channels';
import { later } from '../clock';
import type { Db } from '../database/database';
import { rowLimit } from '../database/paging';
import { prepared } from '../database/prepared';
import { restoredFrom } from '../hold';
import type { Runtime } from '../runtime';
import type { PlatformTables } from '../tables';
import { FinalFailure, retryDelay, type Lane } from './job';

type JobRow = Selectable<PlatformTables['jobs']>;

const LEASE_SECONDS = 60;
/** A job that ends its server records no failure, and would otherwise end every server that took it over. */
const MOST_CLAIMS = 10;
const DAY_SECONDS = 24 * 60 * 60;

/** Gives each recurring job its one row. */
export async function scheduleRecurringJobs(runtime: Runtime) {
  const names = runtime.jobs.filter((job) => job.everyMinutes).map((job) => job.name);
  await runtime.context().transaction(({ db, now }) =>
    db
      .insertInto('jobs')
      .values(
        names.map((name) => ({
          id: name,
          name,
          lane: 'normal' as const,
          payload: {},
          runAt: now,
          attempts: 0,
        })),
      )
      .onConflict((existing) => existing.doNothing())
      .execute(),
  );
}

type Turn = Pick<JobRow, 'lane'> & Record<'now', string>;

const nextDue = (db: Db, { lane, now }: Turn) =>
  db
    .selectFrom('jobs')
    .select('id')
    .where('lane', '=', lane)
    .where('runAt', '<=', now)
    .orderBy('runAt')
    .limit(rowLimit(1));

const readNextDue = prepared(nextDue);
const leaseNextDue = prepared((db, { until, ...turn }: Turn & { until: string }) =>
  db
    .updateTable('jobs')
    .set((eb) => ({ runAt: until, attempts: eb('attempts', '+', 1), failedAt: null }))
    .where('id', '=', nextDue(db, turn).forUpdate().skipLocked())
    .returningAll(),
);
const deleteJob = prepared((db, { id }: { id: string }) => db.deleteFrom('jobs').where('id', '=', id));

/** Takes a due job under a lease. Should this server die, the lease ends and another takes it. */
export async function claimJob(runtime: Runtime, lane: Lane): Promise<JobRow | undefined> {
  const ctx = runtime.context();
  const { now } = ctx;
  if ((await readNextDue(ctx, { lane, now })).length === 0 || (await restoredFrom(ctx))) return undefined;
  const until = later(now, { seconds: LEASE_SECONDS });
  return (await ctx.transaction((tx) => leaseNextDue(tx, { lane, now, until })))[0];
}

async function perform(runtime: Runtime, { id, name, forCommunity, payload }: JobRow) {
  const job = runtime.jobs.find((known) => known.name === name);
  if (!job) throw new FinalFailure('No such job');
  const community = forCommunity ? await runtime.loadCommunity(runtime.context(), 'id', forCommunity) : null;
  const ctx = runtime.context(undefined, community);
  const { runOwnCommand } = ctx.adapters;
  if (runOwnCommand && ctx.isServing && (await job.isHeavy?.(ctx, payload)))
    await runOwnCommand(['jobs', 'perform', id], ctx.stopping);
  else await job.run(ctx, payload);
}

/** Does a heavy job for the server, which keeps its lease and notes how it ended. */
export async function performForServer(runtime: Runtime, id: string) {
  const claimed = runtime.context().db.selectFrom('jobs').selectAll().where('id', '=', id);
  await perform(runtime, await claimed.executeTakeFirstOrThrow());
}

export async function runJob(runtime: Runtime, row: JobRow) {
  const job = runtime.jobs.find(({ name }) => name === row.name);
  const nextRound = job?.everyMinutes ? job.everyMinutes * 60 : undefined;
  let renewing: Promise<unknown> | undefined;
  const lease = setInterval(
    () => {
      renewing = postpone(runtime, row, LEASE_SECONDS).catch((error: unknown) =>
        runtime.log.warn({ err: error }, 'A lease was not renewed'),
      );
    },
    (LEASE_SECONDS * 1000) / 3,
  );

  try {
    try {
      if (row.attempts > MOST_CLAIMS && !nextRound)
        throw new FinalFailure('Its server stopped each time that it ran');
      await perform(runtime, row);
    } finally {
      clearInterval(lease);
      await renewing;
    }
  } catch (error) {
    runtime.log.warn({ err: error, job: row.name, attempt: row.attempts }, 'A job failed');
    const soon = retryDelay(row.attempts, error);
    await postpone(runtime, row, soon ?? (job?.insistent ? DAY_SECONDS : nextRound), {
      lastError: withoutAddresses(String(error)),
      // An insistent job must have a claim left for tomorrow.
      attempts: Math.min(row.attempts, MOST_CLAIMS - 1),
      failedAt: soon ? null : runtime.context().now,
    });
    return;
  }

  if (nextRound) await postpone(runtime, row, nextRound, { attempts: 0, lastError: null });
  else await runtime.context().transaction((tx) => deleteJob(tx, { id: row.id }));
}

/** With no `seconds`, the job stays as a failed one and is not run again. */
function postpone(
  runtime: Runtime,
  { id }: JobRow,
  seconds: number | undefined,
  changes: Partial<JobRow> = {},
) {
  return runtime.context().transaction(({ db, now }) =>
    db
      .updateTable('jobs')
      .set({ ...changes, runAt: seconds ? later(now, { seconds }) : null })
      .where('id', '=', id)
      .execute(),
  );
}
