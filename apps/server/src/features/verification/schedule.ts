import { setImmediate } from 'node:timers/promises';
import { addToDay } from '@rollbook/contract/calendar';
import type { VerificationPolicy } from '@rollbook/contract/verification';
import { DateTime } from 'luxon';
import { job, recurringJob, rowLimit, type Reader, type Tx } from '#platform';
import { applyToAll } from './commands/ask-many';
import { getPolicy } from './queries';

const AT_ONCE = { asked: 200, counted: 5000 };

/** Members who can sign in and take part, and whose last round, or else their joining, is that many months ago. */
function selectOverdue({ db, today, community }: Reader, months: number) {
  const lastDay = addToDay(today, { months: -months });
  const itsEnd = DateTime.fromISO(lastDay, { zone: community.timeZone })
    .endOf('day')
    .toJSDate()
    .toISOString();
  return db
    .selectFrom('memberships')
    .where('stage', '=', 'admitted')
    .where('suspended', '!=', true)
    .where('departure', 'is', null)
    .where('userId', 'is not', null)
    .where('graceEndsOn', '>=', today)
    .where('joinedOn', '<=', lastDay)
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('verifications')
            .select('status')
            .whereRef('membershipId', '=', 'memberships.id')
            .where((round) => round('at', '>', itsEnd).or('status', 'not in', ['verified', 'withdrawn'])),
        ),
      ),
    );
}

/** The overdue among the next so many people, and the last of those people's ids. Nothing at the end of the roll. */
async function nextStretch(ctx: Reader, months: number, afterId: string, people: number) {
  const ids = ctx.db
    .selectFrom('memberships')
    .select('id')
    .where('stage', '=', 'admitted')
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(rowLimit(people));
  const { lastId } = await ctx.db
    .selectFrom(ids.as('stretch'))
    .select(({ fn }) => fn.max<string | null>('id').as('lastId'))
    .executeTakeFirstOrThrow();
  if (!lastId) return undefined;
  return { lastId, overdue: selectOverdue(ctx, months).where('id', '>', afterId).where('id', '<=', lastId) };
}

export async function previewPolicy(ctx: Reader, { everyMonths }: { everyMonths: number }) {
  let count = 0;
  let stretch;
  while ((stretch = await nextStretch(ctx, everyMonths, stretch?.lastId ?? '', AT_ONCE.counted))) {
    count += (
      await stretch.overdue.select(ctx.db.fn.countAll<number>().as('count')).executeTakeFirstOrThrow()
    ).count;
    // SQLite's queries block, so other requests get their turn here.
    await setImmediate();
  }
  return { count };
}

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
      const stretch = everyMonths && (await nextStretch(tx, everyMonths, afterId, AT_ONCE.asked));
      if (!stretch) return;
      const overdue = await stretch.overdue.selectAll().orderBy('id').forNoKeyUpdate().execute();
      if (overdue.length > 0) await applyToAll(tx, 'ask', overdue);
      await askOverdue.enqueue(tx, { afterId: stretch.lastId });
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
