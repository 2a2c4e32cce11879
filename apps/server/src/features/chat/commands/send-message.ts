import { chatTopic, type chat } from '@rollbook/contract/chat';
import type { Input } from '@rollbook/contract/operation';
import { nameOf } from '#features/members';
import { requireVoice } from '#features/moderation';
import { notify } from '#features/notifications';
import { conflict, found, newId, prepared, type Member, type Tables, type Tx } from '#platform';
import { obstacleToWriting, pairOf, relationTo } from '../relation';
import { afterMessage, NO_REQUEST } from '../requests';

type NewRow<Name extends keyof Tables> = Omit<Tables[Name], 'communityId'>;

/** Takes the next position, and with it the lock that puts two people's messages in one order. */
const extend = prepared((db, { id, pair }: { id: string; pair: string }) =>
  db
    .insertInto('conversations')
    .values({ ...NO_REQUEST, id, pair, length: 1 })
    .onConflict((existing) =>
      existing
        .columns(['communityId', 'pair'])
        .doUpdateSet((eb) => ({ length: eb('conversations.length', '+', 1) })),
    )
    .returningAll(),
);

const insertMessage = prepared((db, message: NewRow<'messages'>) =>
  db.insertInto('messages').values(message),
);

const putInBox = prepared((db, side: Omit<NewRow<'conversationSides'>, 'readUpTo'>) =>
  db
    .insertInto('conversationSides')
    .values({ ...side, readUpTo: 0 })
    .onConflict((existing) =>
      existing.columns(['communityId', 'ownerId', 'otherId']).doUpdateSet((eb) => ({
        box: side.box,
        lastMessageId: side.lastMessageId,
        lastPosition: side.lastPosition,
        unread: eb('conversationSides.unread', '+', side.unread),
      })),
    ),
);

export async function sendMessage(tx: Tx<Member>, { id: to, text }: Input<typeof chat.send>) {
  await requireVoice(tx);
  const me = tx.actor.membership.id;
  const conversation = found((await extend(tx, { id: newId(), pair: pairOf(me, to) }))[0]);
  const relation = await relationTo(tx, to);
  const obstacle = obstacleToWriting(tx, relation, conversation);
  if (obstacle) throw conflict(obstacle);

  const request = afterMessage(conversation, me, tx.now);
  if (!conversation.accepted)
    await tx.db.updateTable('conversations').set(request).where('id', '=', conversation.id).execute();
  const [id, conversationId, withheld] = [newId(), conversation.id, request.declinedAt !== null];
  await insertMessage(tx, {
    id,
    conversationId,
    position: conversation.length,
    senderId: me,
    text,
    withheld,
    createdAt: tx.now,
  });
  const last = { conversationId, lastMessageId: id, lastPosition: conversation.length };
  await putInBox(tx, {
    ownerId: me,
    otherId: to,
    ...last,
    box: 'messages',
    unread: 0,
  });
  tx.hint(chatTopic(me), to);
  if (withheld) return { id };

  await putInBox(tx, {
    ownerId: to,
    otherId: me,
    ...last,
    box: request.accepted ? 'messages' : 'requests',
    unread: 1,
  });
  tx.hint(chatTopic(to), me);
  // One notification stands for everything unread in a conversation.
  if (request.accepted || !relation.theirUnread) {
    const news = request.accepted
      ? { type: 'chat.message', body: 'Sent you a message', burst: 'new messages' }
      : { type: 'chat.request', body: 'Would like to chat with you' };
    await notify(tx, to, { ...news, title: await nameOf(tx, me), aboutId: me, path: ['conversations', me] });
  }
  return { id };
}
