import { memberTopics } from '@rollbook/contract/members';
import { getMember, lockMembership, logActivity, type MembershipRow } from '#features/members';
import { conflict, forbidden, later, newId, type Member, type Tx } from '#platform';
import { mayDecideClaim } from '../access';
import { GOOD_FOR_DAYS, mailInvitation } from '../jobs';

/** Makes the one link that claims a locked record, and mails it where it can. */
export async function invite(tx: Tx, { id: membershipId, name, email, role, userId }: MembershipRow) {
  if (userId) throw conflict(`${name} already has an account here.`);
  const id = newId();
  const canSendMail = await tx.mail.isSetUp(tx);
  await dropInvitation(tx, membershipId);
  await tx.db
    .insertInto('invitations')
    .values({
      id,
      membershipId,
      ownersOnly: role !== 'member',
      mail: !canSendMail ? 'not set up' : email ? 'queued' : 'no address',
      expiresAt: later(tx.now, { days: GOOD_FOR_DAYS }),
    })
    .execute();
  if (canSendMail && email) await mailInvitation.enqueue(tx, { id, to: email });
  await logActivity(tx, membershipId, 'Invited');
}

/** Says whether there was one. */
export async function dropInvitation(tx: Tx, membershipId: string) {
  const dropped = await tx.db
    .deleteFrom('invitations')
    .where('membershipId', '=', membershipId)
    .returning('id')
    .execute();
  tx.hint(memberTopics.roll, membershipId);
  return dropped.length > 0;
}

export async function inviteMember(tx: Tx<Member>, { id }: { id: string }) {
  await invite(tx, await lockInvitee(tx, id));
}

export async function withdrawInvitation(tx: Tx<Member>, { id }: { id: string }) {
  await lockInvitee(tx, id);
  if (await dropInvitation(tx, id)) await logActivity(tx, id, 'Invitation withdrawn');
}

async function lockInvitee(tx: Tx<Member>, id: string) {
  await getMember(tx, { id });
  const person = await lockMembership(tx, id);
  if (!mayDecideClaim(tx.actor, person)) throw forbidden('Only an owner can invite staff and faculty.');
  return person;
}
