import { conflict, forbidden, type Member, type Tx } from '#platform';
import { maySuspend } from '../access';
import { logActivity } from '../activity-log';
import { suspensionChanged } from '../facts';
import { getMember } from '../queries';
import { keepAnOwner } from './keep-an-owner';
import { lockMembership, updateMembership } from './save-membership';

export const suspendMember = (tx: Tx<Member>, { id, reason }: { id: string; reason: string }) =>
  setSuspended(tx, id, true, reason);
export const reinstateMember = (tx: Tx<Member>, { id }: { id: string }) => setSuspended(tx, id, false);

async function setSuspended(tx: Tx<Member>, id: string, suspended: boolean, reason?: string) {
  await getMember(tx, { id });
  const member = await lockMembership(tx, id);
  if (!maySuspend(tx.actor, member))
    throw forbidden('Only an owner can suspend or reinstate staff, and nobody themselves.');
  if (member.suspended === suspended)
    throw conflict(`${member.name} is ${suspended ? 'already' : 'not'} suspended.`);

  await updateMembership(tx, id, { suspended });
  if (member.role === 'staff') await keepAnOwner(tx);
  await logActivity(tx, id, suspended ? 'Suspended' : 'Reinstated', { detail: reason });
  await suspensionChanged.publish(tx, { membershipId: id, suspended });
}
