import { chatTopic } from '@rollbook/contract/chat';
import { personalData } from '#features/members';
import { reportable } from '#features/moderation';
import { chatText } from '#features/notifications';
import { found, type Db } from '#platform';

const conversationsOf = (db: Db, id: string) =>
  db.selectFrom('conversationSides').select('conversationId').where('ownerId', '=', id);

export const provisions = [
  chatText.provide(async ({ db }, ownerId, otherId) => {
    const latest = await db
      .selectFrom('conversationSides')
      .innerJoin('messages', 'messages.id', 'conversationSides.lastMessageId')
      .select('text')
      .where((eb) => eb.and({ ownerId, otherId, senderId: otherId, withheld: false }))
      .executeTakeFirst();
    return latest?.text ?? null;
  }),
  // The only way by which staff ever see a message.
  reportable.provide({
    kind: 'message',
    async show({ db, actor }, id) {
      const message = await db
        .selectFrom('messages')
        .selectAll()
        .where((eb) => eb.and({ id, withheld: false }))
        .where('conversationId', 'in', conversationsOf(db, actor.membership.id))
        .executeTakeFirst();
      return { authorId: found(message).senderId, excerpt: found(message?.text) };
    },
    async remove(tx, id) {
      const { conversationId } = await tx.db
        .updateTable('messages')
        .set({ text: null })
        .where('id', '=', id)
        .returning('conversationId')
        .executeTakeFirstOrThrow();
      const { pair } = await tx.db
        .selectFrom('conversations')
        .select('pair')
        .where('id', '=', conversationId)
        .executeTakeFirstOrThrow();
      for (const memberId of pair.split(' ')) tx.hint(chatTopic(memberId));
    },
  }),

  personalData.provide({
    tables: ['conversations', 'conversationSides', 'messages'],
    export: async ({ db }, id) => ({
      messagesSent: await db
        .selectFrom('messages')
        .select(['conversationId', 'text', 'createdAt'])
        .where('conversationId', 'in', conversationsOf(db, id))
        .where('senderId', '=', id)
        .execute(),
    }),
    erase: ({ db }, id) =>
      db
        .updateTable('messages')
        .set({ text: null })
        .where('conversationId', 'in', conversationsOf(db, id))
        .where('senderId', '=', id)
        .execute(),
  }),
];
