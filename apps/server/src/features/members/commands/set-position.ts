import type { Role } from '@rollbook/contract/roles';
import type { Grant } from '@rollbook/contract/team';
import { newId, type Tx } from '#platform';
import { logActivity } from '../activity-log';
import { describeDuties, dutiesOf } from '../duties';
import { keepAnOwner } from './keep-an-owner';
import { lockMembership, updateMembership } from './save-membership';

/** Replaces someone's role and duties, and logs it as `action`. Says whether anything changed. */
export async function setPosition(
  tx: Tx,
  id: string,
  { role, duties }: { role: Role; duties: Grant[] },
  action: string,
): Promise<boolean> {
  const inWords = async () => describeDuties(await dutiesOf(tx, [id])) || null;
  const before = { role: (await lockMembership(tx, id)).role, duties: await inWords() };

  await tx.db.deleteFrom('duties').where('membershipId', '=', id).execute();
  const rows = duties.map(({ duty, chapterId, endsOn }) => ({
    id: newId(),
    membershipId: id,
    duty,
    chapterId,
    endsOn,
  }));
  if (rows.length > 0) await tx.db.insertInto('duties').values(rows).execute();
  await updateMembership(tx, id, { role });
  if (before.role === 'staff') await keepAnOwner(tx);

  const changes = [
    { field: 'Role', from: before.role, to: role },
    { field: 'Duties', from: before.duties, to: await inWords() },
  ].filter(({ from, to }) => from !== to);
  if (changes.length > 0) await logActivity(tx, id, action, { changes });
  return changes.length > 0;
}
