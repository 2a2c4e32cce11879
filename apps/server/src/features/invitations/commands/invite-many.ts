import type { Selection } from '@rollbook/contract/members';
import { bulkAction, type MembershipRow } from '#features/members';
import { conflict, later, type Member, type Tx } from '#platform';
import { mayDecideClaim } from '../access';
import { GOOD_FOR_DAYS } from '../jobs';
import { alreadyMailed } from '../queries';
import { invite } from './invite';

export const mayBeInvited = (actor: Member, person: MembershipRow) =>
  !person.userId && !person.departure && mayDecideClaim(actor, person);

/** Whoever was mailed an invitation in the last day is passed over. */
export const inviting = bulkAction('invite many', {
  duty: 'membership',
  async apply(tx, people) {
    const mailed = await alreadyMailed(
      tx,
      people.map(({ id }) => id),
      later(tx.now, { days: GOOD_FOR_DAYS - 1 }),
    );
    const due = people.filter(
      (person) => person.email && !mailed.has(person.id) && mayBeInvited(tx.actor, person),
    );
    await invite(tx, due);
    return due.length;
  },
});

export async function inviteMany(tx: Tx<Member>, { selection }: { selection: Selection }) {
  if (!(await tx.mail.isSetUp(tx)))
    throw conflict(
      'E-mail is not set up, so nothing would be sent. Download the links for a mail merge instead.',
    );
  return inviting.start(tx, 'Invite', selection, {});
}
