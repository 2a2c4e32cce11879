import { identitiesOf } from '#features/accounts';
import { lastingOwners, personalData } from '#features/members';
import type { Context, Reader, SignedIn } from '#platform';
import { getRetention } from './retention';

/** Each community in which a user has a record, those they have left included. */
export const recordsOf = ({ dbAcrossCommunities }: Reader, userId: string) =>
  dbAcrossCommunities
    .selectFrom('memberships')
    .innerJoin('communities', 'communities.id', 'memberships.communityId')
    .selectAll('communities')
    .select('memberships.id as membershipId')
    .where('userId', '=', userId)
    .orderBy('communities.id')
    .execute();

export async function gatherData(ctx: Context, userId: string) {
  const communities = [];
  for (const record of await recordsOf(ctx, userId)) {
    const held = { community: record.name };
    for (const rule of ctx.provided(personalData))
      Object.assign(held, await rule.export?.(ctx.within(record), record.membershipId));
    communities.push(held);
  }
  return {
    account: await ctx.db
      .selectFrom('users')
      .select(['name', 'email', 'createdAt'])
      .where('id', '=', userId)
      .executeTakeFirst(),
    signIns: await ctx.db
      .selectFrom('signIns')
      .select(['userAgent', 'createdAt', 'refreshedAt'])
      .where('userId', '=', userId)
      .execute(),
    singleSignOn: await identitiesOf(ctx, userId),
    communities,
  };
}

export async function previewDeletion(ctx: Context<SignedIn>) {
  const { id, email } = ctx.actor.user;
  const communities = [];
  for (const record of await recordsOf(ctx, id)) {
    const inside = ctx.within(record);
    const isLastOwner = (await lastingOwners(inside)).every((owner) => owner === record.membershipId);
    communities.push({ ...record, isLastOwner, keptYears: (await getRetention(inside)).years });
  }
  return { email, communities };
}
