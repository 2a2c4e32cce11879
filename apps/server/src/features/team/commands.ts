import type { Input } from '@rollbook/contract/operation';
import type { team } from '@rollbook/contract/team';
import { dropInvitation, invite } from '#features/invitations';
import { createMembership, describeDuties, dutiesOf, lockMembership, setPosition } from '#features/members';
import { notify } from '#features/notifications';
import { conflict, invalid, type Tx } from '#platform';
import { checkPosition } from './check-position';

export async function inviteTeammate(tx: Tx, { name, email, ...position }: Input<typeof team.invite>) {
  const known = await tx.db
    .selectFrom('memberships')
    .select('name')
    .where('email', '=', email)
    .executeTakeFirst();
  if (known)
    throw invalid({ email: `${known.name} is already on record with this address. Add them from the roll.` });
  const id = await createMembership(tx, { name, email });
  await appoint(tx, { id, ...position });
  return { id };
}

export async function appoint(tx: Tx, { id, ...position }: Input<typeof team.appoint>) {
  const person = await lockMembership(tx, id);
  const isNew = person.role === 'member';
  await checkPosition(tx, position, await dutiesOf(tx, [id]));
  if (!(await setPosition(tx, id, position, isNew ? 'Added to the team' : 'Role or duties changed'))) return;

  if (person.userId) {
    const duties = describeDuties(await dutiesOf(tx, [id]));
    await notify(tx, id, {
      type: 'team.appointed',
      title:
        person.role === position.role ? 'Your duties have changed' : `You are now on the ${position.role}`,
      body: duties ? `Your duties: ${duties}.` : `Welcome to the faculty of ${tx.community.name}.`,
      path: duties ? ['admin'] : [],
      byMail: true,
    });
  } else if (isNew) {
    await invite(tx, [{ ...person, role: position.role }]);
  }
}

export async function removeTeammate(tx: Tx, { id }: { id: string }) {
  const { name, role, userId } = await lockMembership(tx, id);
  if (role === 'member') throw conflict(`${name} is not on the team.`);
  await setPosition(tx, id, { role: 'member', duties: [] }, 'Removed from the team');
  await dropInvitation(tx, id);
  if (!userId) return;
  await notify(tx, id, {
    type: 'team.removed',
    title: `You are no longer on the ${role}`,
    body: `Any membership that you hold in ${tx.community.name} is unchanged.`,
    path: [],
    byMail: true,
  });
}
