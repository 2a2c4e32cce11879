import { inEachCommunity } from '#features/communities';
import { FORMER_MEMBER, updateMembership } from '#features/members';
import { recurringJob, type Reader, type Tx } from '#platform';

const DEFAULT_YEARS = 6;

export async function getRetention({ db }: Reader) {
  return (await db.selectFrom('retention').select('years').executeTakeFirst()) ?? { years: DEFAULT_YEARS };
}

export async function setRetention({ db }: Tx, { years }: { years: number }) {
  await db
    .insertInto('retention')
    .values({ years })
    .onConflict((existing) => existing.column('communityId').doUpdateSet({ years }))
    .execute();
}

export const forgetNames = recurringJob(
  'forget names past their retention',
  { everyMinutes: 60 },
  async (ctx) => {
    const due = await ctx.dbAcrossCommunities
      .selectFrom('keptRecords')
      .selectAll()
      .where('keptUntil', '<=', ctx.now)
      .execute();
    await inEachCommunity(ctx, due, (within, { membershipId }) =>
      within.transaction(async (tx) => {
        await updateMembership(tx, membershipId, { name: FORMER_MEMBER });
        await tx.db.deleteFrom('keptRecords').where('membershipId', '=', membershipId).execute();
      }),
    );
  },
);
