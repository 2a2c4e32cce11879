import { chatTopic } from '@rollbook/contract/chat';
import { nameOf } from '#features/members';
import { markReadAbout, notify } from '#features/notifications';
import { conflict, type Member, type Tx } from '#platform';
import { NO_REQUEST } from '../requests';
import { lockConversation, updateOwnSide } from './mark-read';

export async function acceptRequest(tx: Tx<Member>, { id: from }: { id: string }) {
  const me = tx.actor.membership.id;
  await answer(tx, from, { ...NO_REQUEST, accepted: true });
  await updateOwnSide(tx, from).set({ box: 'messages' }).execute();
  tx.hint(chatTopic(from), me);
  await notify(tx, from, {
    type: 'chat.accepted',
    title: await nameOf(tx, me),
    body: 'Accepted your request',
    aboutId: me,
    path: ['conversations', me],
  });
}

/** Nothing that the sender can see or hear changes. */
export async function declineRequest(tx: Tx<Member>, { id: from }: { id: string }) {
  await answer(tx, from, { declinedAt: tx.now });
  await updateOwnSide(tx, from).set({ box: 'declined', unread: 0 }).execute();
  await markReadAbout(tx, ['conversations', from]);
}

async function answer(tx: Tx<Member>, from: string, changes: Partial<typeof NO_REQUEST>) {
  const { id, requestedBy } = await lockConversation(tx, from);
  if (requestedBy !== from) throw conflict('There is no request from this person to answer.');
  await tx.db.updateTable('conversations').set(changes).where('id', '=', id).execute();
}
