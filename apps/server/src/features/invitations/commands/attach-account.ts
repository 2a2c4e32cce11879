import { lockMembership, logActivity, updateMembership } from '#features/members';
import type { Tx } from '#platform';
import { dropInvitation } from './invite';

/** Does nothing, and says so, if the account already has a record here. */
export async function attachAccount(tx: Tx, membershipId: string, userId: string, how: string) {
  await tx.db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
  if (await tx.db.selectFrom('memberships').select('id').where('userId', '=', userId).executeTakeFirst())
    return false;

  await updateMembership(tx, membershipId, { userId });
  await dropInvitation(tx, membershipId);
  await logActivity(tx, membershipId, 'Account attached', { detail: how });
  return true;
}

/** In each community, a proven address claims the record that it alone stands on, unless that record has a role. */
export async function attachByAddress(outside: Tx, { userId, email }: { userId: string; email: string }) {
  const communities = await outside.dbAcrossCommunities
    .selectFrom('communities')
    .selectAll()
    .where('id', 'in', (eb) => eb.selectFrom('memberships').select('communityId').where('email', '=', email))
    .orderBy('id')
    .execute();

  for (const community of communities) await attachHere(outside.within(community), userId, email);
}

export async function attachHere(tx: Tx, userId: string, email: string) {
  const records = await tx.db
    .selectFrom('memberships')
    .select(['id', 'stage', 'role'])
    .where('email', '=', email)
    .execute();
  // Anyone can leave a guest's record at any address, on an event's public page. It must not stand in a member's way.
  const lasting = records.filter(({ stage, role }) => stage !== 'guest' || role !== 'member');
  const [only, another] = lasting.length > 0 ? lasting : records;
  if (!only || another) return false;
  const record = await lockMembership(tx, only.id);
  const isFree = !record.userId && record.role === 'member' && record.departure !== 'died';
  return isFree && attachAccount(tx, record.id, userId, 'By a confirmed e-mail address');
}
