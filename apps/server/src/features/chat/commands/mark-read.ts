import { chatTopic, type chat } from '@rollbook/contract/chat';
import type { Input } from '@rollbook/contract/operation';
import { markReadAbout } from '#features/notifications';
import { found, type Member, type Tx } from '#platform';
import { pairOf } from '../relation';

/** Locks the actor's conversation with someone, and tells the actor's other devices once the change commits. */
export async function lockConversation(tx: Tx<Member>, otherId: string) {
  const me = tx.actor.membership.id;
  tx.hint(chatTopic(me), otherId);
  return found(
    await tx.db
      .selectFrom('conversations')
      .selectAll()
      .where('pair', '=', pairOf(me, otherId))
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );
}

export const updateOwnSide = ({ db, actor }: Tx<Member>, otherId: string) =>
  db
    .updateTable('conversationSides')
    .where('ownerId', '=', actor.membership.id)
    .where('otherId', '=', otherId);

export async function markRead(tx: Tx<Member>, { id: otherId, position }: Input<typeof chat.markRead>) {
  const { id, length, accepted } = await lockConversation(tx, otherId);
  const readUpTo = Math.min(position, length);
  const unread = tx.db
    .selectFrom('messages')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where((eb) => eb.and({ 'messages.conversationId': id, senderId: otherId, withheld: false }))
    .where('position', '>', readUpTo);
  const side = await updateOwnSide(tx, otherId)
    .set({ readUpTo, unread })
    .where('readUpTo', '<', readUpTo)
    .returning('unread')
    .executeTakeFirst();
  if (side?.unread === 0) await markReadAbout(tx, ['conversations', otherId]);
  if (side && accepted) tx.hint(chatTopic(otherId), tx.actor.membership.id);
}
