import { addressChanged } from '#features/accounts';
import { logActivity } from '../activity-log';
import { updateMembership } from './save-membership';

/** An office that wrote to someone's sign-in address goes on doing so. One that holds another address keeps it. */
export const followAddress = addressChanged.handle(async (outside, { userId, from, to }) => {
  const records = await outside.dbAcrossCommunities
    .selectFrom('memberships')
    .innerJoin('communities', 'communities.id', 'memberships.communityId')
    .selectAll('communities')
    .select('memberships.id as membershipId')
    .where((eb) => eb.and({ userId, email: from }))
    .execute();
  for (const { membershipId, ...community } of records) {
    const tx = outside.within(community);
    await updateMembership(tx, membershipId, { email: to });
    await logActivity(tx, membershipId, 'Sign-in address changed', {
      changes: [{ field: 'E-mail', from, to }],
    });
  }
});
