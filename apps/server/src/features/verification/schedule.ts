import { addToDay } from '@rollbook/contract/calendar';
import type { VerificationPolicy } from '@rollbook/contract/verification';
import { DateTime } from 'luxon';
import { inEachCommunity } from '#features/communities';
import { job, match, recurringJob, type Context, type Reader, type Tx } from '#platform';
import { applyToAll } from './commands/ask-many';
import { rounds } from './catalogue';
import { getPolicy } from './queries';

const ASKED_AT_ONCE = 200;

/** Members who can sign in and take part, and whose last round, or else their joining, is that many months ago. */
function overdue({ today, community }: Reader, months: number) {
  const lastDay = addToDay(today, { months: -months });
  const itsEnd = DateTime.fromISO(lastDay, { zone: community.timeZone })
    .endOf('day')
    .toJSDate()
    .toISOString();
  return match.all(
    match.between('takesPartUntil', today),
    match.between('joinedOn', '', lastDay),
    match.between('at', '', itsEnd),
    match.oneOf('status', ['none', 'verified', 'withdrawn']),
  );
}

export const previewPolicy = async (ctx: Context, { everyMonths }: { everyMonths: number }) => ({
  count: await rounds.count(ctx, overdue(ctx, everyMonths)),
});

export async function setPolicy(tx: Tx, policy: VerificationPolicy) {
  await tx.db
    .insertInto('verificationPolicy')
    .values(policy)
    .onConflict((existing) => existing.column('communityId').doUpdateSet(policy))
    .execute();
  if (policy.everyMonths) await askOverdue.enqueue(tx, {});
}

/** Asks a few, and leaves the next few to a job of their own. */
export const askOverdue = job(
  'ask the overdue to verify',
  {},
  async (ctx, { after }: { after?: string }): Promise<void> => {
    const { everyMonths } = await getPolicy(ctx);
    if (!everyMonths) return;
    const { items, next } = await rounds.hits(
      ctx,
      { limit: ASKED_AT_ONCE, after },
      { matching: overdue(ctx, everyMonths) },
    );
    const ids = items.map(({ id }) => id);
    if (ids.length === 0) return;
    await ctx.transaction(async (tx) => {
      const people = tx.db.selectFrom('memberships').selectAll().where('id', 'in', ids).orderBy('id');
      await applyToAll(tx, 'ask', await people.forNoKeyUpdate().execute());
      if (next) await askOverdue.enqueue(tx, { after: next });
    });
  },
);

export const startRounds = recurringJob('start rounds of verification', { everyMinutes: 24 * 60 }, (ctx) =>
  ctx.transaction(async (tx) => {
    const withRounds = await tx.dbAcrossCommunities
      .selectFrom('verificationPolicy')
      .select('communityId')
      .where('everyMonths', 'is not', null)
      .execute();
    await inEachCommunity(tx, withRounds, (within) => askOverdue.enqueue(within, {}));
  }),
);
