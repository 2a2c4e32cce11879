import { insertRows } from './insert-rows';
import type { Association } from './roll';
import { inventSentence } from './sentences';

/** Every active member chats with the next one, and the first with a thousand others too. */
export async function generateChat({ ctx, random, scaled, instantIn, active }: Association) {
  const neighbours = active.map(
    ({ id }, index) => [id, active[(index + 1) % active.length]?.id ?? ''] as const,
  );
  const popular = active.slice(2, 2 + scaled(1000)).map(({ id }) => [active[0]?.id ?? '', id] as const);
  const chats = [...neighbours, ...popular].map((people) => ({
    people,
    id: random.idAt(instantIn(-1000)),
    length: 0,
    lastMessageId: '',
  }));

  const count = scaled(500_000);
  const messages = Array.from({ length: count }, (_, index) => {
    const chat = chats[index] ?? random.popular(chats);
    const createdAt = instantIn((999 * index) / count - 1000);
    chat.lastMessageId = random.idAt(createdAt);
    return {
      id: chat.lastMessageId,
      conversationId: chat.id,
      position: ++chat.length,
      senderId: random.pick(chat.people),
      text: inventSentence(random, 10),
      withheld: false,
      createdAt,
    };
  });

  await insertRows(
    ctx,
    'conversations',
    chats.map(({ id, people, length }) => ({
      id,
      pair: people.toSorted().join(' '),
      accepted: true,
      length,
    })),
  );
  await insertRows(ctx, 'messages', messages);
  const sides = chats.flatMap(({ id, people: [one, other], length, lastMessageId }) => {
    const shared = {
      conversationId: id,
      box: 'messages' as const,
      lastMessageId,
      lastPosition: length,
      unread: 0,
      readUpTo: length,
    };
    return [
      { ownerId: one, otherId: other, ...shared },
      { ownerId: other, otherId: one, ...shared },
    ];
  });
  await insertRows(ctx, 'conversationSides', sides);
}
