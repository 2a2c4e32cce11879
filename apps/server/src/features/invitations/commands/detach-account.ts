import { getMember, keepAnOwner, lockMembership, logActivity, updateMembership } from '#features/members';
import { conflict, forbidden, type Member, type Tx } from '#platform';
import { mayDetach } from '../access';

export async function detachAccount(tx: Tx<Member>, { id }: { id: string }) {
  await getMember(tx, { id });
  const person = await lockMembership(tx, id);
  if (!mayDetach(tx.actor, person))
    throw forbidden('Only an owner can detach the account of staff or faculty, and nobody their own.');
  if (!person.userId) throw conflict(`${person.name} has no account here.`);

  await updateMembership(tx, id, { userId: null });
  tx.disconnect(person.userId);
  if (person.role === 'staff') await keepAnOwner(tx);
  await logActivity(tx, id, 'Account detached');
}
