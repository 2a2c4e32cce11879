import type { Selection } from '@rollbook/contract/members';
import { bulkAction } from '#features/members';
import { conflict, type Member, type Tx } from '#platform';
import { mayDecideClaim } from '../access';
import { alreadyMailed } from '../queries';
import { invite } from './invite';

export const inviting = bulkAction('invite many', {
  duty: 'membership',
  async apply(tx, people) {
    const mailed = await alreadyMailed(
      tx,
      people.map(({ id }) => id),
    );
    const due = people.filter(
      (person) =>
        person.email &&
        !person.userId &&
        !person.departure &&
        !mailed.has(person.id) &&
        mayDecideClaim(tx.actor, person),
    );
    if (due.length > 0) await invite(tx, ...due);
    return due.length;
  },
});

export async function inviteMany(tx: Tx<Member>, { selection }: { selection: Selection }) {
  if (!(await tx.mail.isSetUp(tx)))
    throw conflict(
      'E-mail is not set up, so nothing would be sent. Invite each person from their record, and copy the link.',
    );
  return inviting.start(tx, 'Invite', selection, {});
}
