import { addToDay } from '@rollbook/contract/calendar';
import type { VerificationPolicy } from '@rollbook/contract/verification';
import { DateTime } from 'luxon';
import { job, recurringJob, rowLimit, unindexed, type Reader, type Tx } from '#platform';
import { applyToAll } from './commands/ask-many';
import { getPolicy } from './queries';

const BATCH = 200;

/** Members who can sign in and take part, and whose last round, or else their joining, is that many months ago. */
function selectOverdue({ db, today, community }: Reader, months: number) {
  const lastDay = addToDay(today, { months: -months });
  const itsEnd = DateTime.fromISO(lastDay, { zone: community.timeZone })
    .endOf('day')
    .toJSDate()
    .toISOString();
  return db
    .selectFrom('memberships')
    .where(unindexed('stage'), '=', 'admitted')
    .where('suspended', '!=', true)
    .where('departure', 'is', null)
    .where('userId', 'is not', null)
    .where('graceEndsOn', '>=', today)
    .where(unindexed('joinedOn'), '<=', lastDay)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('verifications')
            .select('status')
            .whereRef('membershipId', '=', 'memberships.id')
            .where((eb) => eb('at', '>', itsEnd).or('status', 'not in', ['verified', 'withdrawn'])),
        ),
      ),
    );
}

export const previewPolicy = (ctx: Reader, { everyMonths }: { everyMonths: number }) =>
  selectOverdue(ctx, everyMonths).select(ctx.db.fn.countAll<number>().as('count')).executeTakeFirstOrThrow();

export async function setPolicy(tx: Tx, policy: VerificationPolicy) {
  await tx.db
    .insertInto('verificationPolicy')
    .values(policy)
    .onConflict((existing) => existing.column('communityId').doUpdateSet(policy))
    .execute();
  if (policy.everyMonths) await askOverdue.enqueue(tx, { afterId: '' });
}

/** Looks at one short stretch of the roll, and leaves the next to a job of its own. */
export const askOverdue = job(
  'ask the overdue to verify',
  {},
  (ctx, { afterId }: { afterId: string }): Promise<void> =>
    ctx.transaction(async (tx) => {
      const { everyMonths } = await getPolicy(tx);
      const stretch = await tx.db
        .selectFrom('memberships')
        .select('id')
        .where('id', '>', afterId)
        .orderBy('id')
        .limit(rowLimit(BATCH))
        .execute();
      const lastId = stretch.at(-1)?.id;
      if (!everyMonths || !lastId) return;

      const overdue = await selectOverdue(tx, everyMonths)
        .selectAll()
        .where('id', '>', afterId)
        .where('id', '<=', lastId)
        .orderBy('id')
        .forNoKeyUpdate()
        .execute();
      if (overdue.length > 0) await applyToAll(tx, 'ask', overdue);
      await askOverdue.enqueue(tx, { afterId: lastId });
    }),
);

export const startRounds = recurringJob('start rounds of verification', { everyMinutes: 24 * 60 }, (ctx) =>
  ctx.transaction(async (tx) => {
    const communities = await tx.dbAcrossCommunities
      .selectFrom('verificationPolicy')
      .innerJoin('communities', 'communities.id', 'verificationPolicy.communityId')
      .selectAll('communities')
      .where('everyMonths', 'is not', null)
      .execute();
    for (const community of communities) await askOverdue.enqueue(tx.within(community), { afterId: '' });
  }),
);
