import { dutiesOf, lockMembership, setPosition } from '#features/members';
import { conflict, type SignedIn, type Tx } from '#platform';
import { openInvitation } from '../queries';
import { attachAccount } from './attach-account';
import { dropInvitation } from './invite';

export async function acceptInvitation(tx: Tx<SignedIn>, link: { token: string }) {
  await lockMembership(tx, (await openInvitation(tx, link)).membershipId);
  // Read again under the lock, since someone else may have used it meanwhile.
  const { membershipId, role, obstacle } = await openInvitation(tx, link);
  if (obstacle) throw conflict(obstacle);

  const { user, membership: own } = tx.actor;
  if (!own) {
    if (await attachAccount(tx, membershipId, user.id, 'By invitation')) return;
    throw conflict('Your account has just been given another record here.');
  }

  const duties = await dutiesOf(tx, [membershipId]);
  await setPosition(tx, own.id, { role, duties }, 'Joined the team by invitation');
  await setPosition(tx, membershipId, { role: 'member', duties: [] }, 'Role moved to their existing record');
  await dropInvitation(tx, membershipId);
}
