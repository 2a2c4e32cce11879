import { lockMembership, recordDeparture } from '#features/members';
import { conflict, type Member, type Tx } from '#platform';

export async function leaveCommunity(tx: Tx<Member>) {
  const { id, departure, stage, role } = await lockMembership(tx, tx.actor.membership.id);
  if (departure === 'left' && stage !== 'applicant' && role === 'member')
    throw conflict(`You have already left ${tx.community.name}.`);
  await recordDeparture(tx, id, 'left');
}
