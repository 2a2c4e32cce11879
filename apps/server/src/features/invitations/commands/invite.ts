import {
  getMember,
  lockMembership,
  logActivities,
  logActivity,
  updateMembership,
  type MembershipRow,
} from '#features/members';
import { conflict, forbidden, later, newId, type Member, type Tx } from '#platform';
import { mayDecideClaim } from '../access';
import { GOOD_FOR_DAYS, mailInvitation } from '../jobs';

/** For each locked record, makes the one link that claims it, and mails it where it can. */
export async function invite(tx: Tx, people: MembershipRow[], { byMail = true } = {}) {
  if (people.length === 0) return;
  for (const { name, userId, departure } of people) {
    if (userId) throw conflict(`${name} already has an account here.`);
    if (departure === 'died') throw conflict(`${name} is recorded as deceased.`);
  }
  const canSendMail = byMail && (await tx.mail.isSetUp(tx));
  const made = people.map(({ id: membershipId, email, role }) => ({
    id: newId(),
    membershipId,
    email,
    role,
  }));
  await tx.db
    .deleteFrom('invitations')
    .where(
      'membershipId',
      'in',
      people.map(({ id }) => id),
    )
    .execute();
  await tx.db
    .insertInto('invitations')
    .values(
      made.map(({ email, role, ...ids }) => ({
        ...ids,
        ownersOnly: role !== 'member',
        mail: !canSendMail ? 'not set up' : email ? 'queued' : 'no address',
        expiresAt: later(tx.now, { days: GOOD_FOR_DAYS }),
      })),
    )
    .execute();
  for (const { id, email } of made)
    if (canSendMail && email) await mailInvitation.enqueue(tx, { id, to: email });
  await updateMembership(
    tx,
    people.map(({ id }) => id),
    { invited: true },
  );
  await logActivities(tx, 'Invited', made);
}

/** Says whether there was one. */
export async function dropInvitation(tx: Tx, membershipId: string) {
  const dropped = await tx.db
    .deleteFrom('invitations')
    .where('membershipId', '=', membershipId)
    .returning('id')
    .execute();
  if (dropped.length > 0) await updateMembership(tx, membershipId, { invited: false });
  return dropped.length > 0;
}

/** For when their links have stopped working, so that the office is told so and can invite again. */
export async function expireInvitations({ db, now }: Tx) {
  await db.updateTable('invitations').set({ expiresAt: now }).where('expiresAt', '>', now).execute();
}

export async function inviteMember(tx: Tx<Member>, { id }: { id: string }) {
  await invite(tx, [await lockInvitee(tx, id)]);
}

export async function withdrawInvitation(tx: Tx<Member>, { id }: { id: string }) {
  await lockInvitee(tx, id);
  await voidInvitation(tx, { membershipId: id });
}

export async function voidInvitation(tx: Tx, { membershipId }: { membershipId: string }) {
  if (await dropInvitation(tx, membershipId)) await logActivity(tx, membershipId, 'Invitation withdrawn');
}

async function lockInvitee(tx: Tx<Member>, id: string) {
  await getMember(tx, { id });
  const person = await lockMembership(tx, id);
  if (!mayDecideClaim(tx.actor, person)) throw forbidden('Only an owner can invite staff and faculty.');
  return person;
}
