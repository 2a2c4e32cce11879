import { FAILED_JOB_DAYS, type FailedJobs } from '@rollbook/contract/jobs';
import { later } from '../clock';
import type { Reader, Tx } from '../context';
import { rowLimit } from '../database/paging';
import { recurringJob } from './job';

/** By kind, since one outage fails thousands. Payloads name people, so they are never read here. */
export async function listFailedJobs({ db }: Reader): Promise<FailedJobs[]> {
  const kinds = await db
    .selectFrom('jobs')
    .select((eb) => [
      'name',
      eb.fn.countAll<number>().as('count'),
      eb.fn.count<number>('runAt').as('planned'),
      eb.fn.max('failedAt').$notNull().as('failedAt'),
      eb
        .selectFrom('jobs as last')
        .select('last.lastError')
        .whereRef('last.name', '=', 'jobs.name')
        .where('last.failedAt', 'is not', null)
        .orderBy('last.failedAt', 'desc')
        .limit(rowLimit(1))
        .as('lastError'),
    ])
    .where('failedAt', 'is not', null)
    .groupBy('name')
    .orderBy('name')
    .execute();
  return kinds.map(({ planned, lastError, ...kind }) => ({
    ...kind,
    cause: lastError?.replace(/^Error: /, '') ?? '',
    retriesByItself: planned > 0,
  }));
}

/** Gives them a fresh set of tries. */
export async function retryFailedJobs(tx: Tx, { name }: { name?: string }) {
  const { numUpdatedRows } = await tx.db
    .updateTable('jobs')
    .set({ runAt: tx.now, attempts: 0, failedAt: null })
    .where('failedAt', 'is not', null)
    .where((eb) => eb.and({ name }))
    .executeTakeFirstOrThrow();
  tx.wakeWorker();
  return { count: Number(numUpdatedRows) };
}

export const forgetFailedJobs = recurringJob('forget old failed jobs', { everyMinutes: 60 }, async (ctx) => {
  await ctx.transaction(({ db, now }) =>
    db
      .deleteFrom('jobs')
      .where('failedAt', '<', later(now, { days: -FAILED_JOB_DAYS }))
      .where('runAt', 'is', null)
      .execute(),
  );
});
