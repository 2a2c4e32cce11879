import type { chat, Conversation } from '@rollbook/contract/chat';
import type { Input } from '@rollbook/contract/operation';
import { presentPerson, selectPeople } from '#features/members';
import { hasNotBlocked } from '#features/moderation';
import { prepared, readNewestFirst, rowLimit, type Db, type Member, type Reader } from '#platform';
import { obstacleToWriting, relationTo } from './relation';
import { NO_REQUEST } from './requests';

type Range = { me: string; limit: number };

type Box = Range & { box: 'messages' | 'requests'; before: string };

/** A person's sides lie together, and sorting them costs less than an index that every message would move twice. */
const latestSides = (db: Db, { me, box, before, limit }: Box) =>
  db
    .selectFrom('conversationSides')
    .select(['otherId', 'conversationId', 'lastMessageId', 'lastPosition', 'unread'])
    .where('ownerId', '=', me)
    .where('box', '=', box)
    .where('lastMessageId', '<', before)
    .where((eb) => hasNotBlocked(me, eb.ref('otherId')))
    .orderBy('lastMessageId', 'desc')
    .limit(rowLimit(limit));

const readBox = prepared((db, box: Box) =>
  selectPeople(db)
    .innerJoin(latestSides(db, box).as('sides'), 'otherId', 'memberships.id')
    .innerJoin('messages', (join) =>
      join
        .onRef('messages.conversationId', '=', 'sides.conversationId')
        .onRef('position', '=', 'lastPosition'),
    )
    .select(['lastMessageId', 'unread', 'senderId', 'text', 'messages.createdAt'])
    .orderBy('lastMessageId', 'desc'),
);

export async function listConversations(ctx: Reader<Member>, input: Input<typeof chat.list>) {
  const me = ctx.actor.membership.id;
  const { items, next } = await readNewestFirst(input, 'lastMessageId', (range) =>
    readBox(ctx, { ...range, me, box: input.box }),
  );
  const present = (row: (typeof items)[number]) => ({
    id: row.membershipId,
    person: presentPerson(ctx, row),
    last: { mine: row.senderId === me, text: row.text, createdAt: row.createdAt },
    unread: row.unread,
  });
  return { items: items.map(present), next };
}

const readWaiting = prepared((db, { me }: { me: string }) =>
  db
    .selectFrom('conversationSides')
    .select((eb) => ['box', eb.fn.countAll<number>().as('count')])
    .where('ownerId', '=', me)
    .where((eb) => eb('unread', '>', 0).or('box', '=', 'requests'))
    .where((eb) => hasNotBlocked(me, eb.ref('otherId')))
    .groupBy('box'),
);

export async function countWaiting(ctx: Reader<Member>) {
  const rows = await readWaiting(ctx, { me: ctx.actor.membership.id });
  return { messages: 0, requests: 0, ...Object.fromEntries(rows.map(({ box, count }) => [box, count])) };
}

export async function getConversation(ctx: Reader<Member>, { id }: { id: string }): Promise<Conversation> {
  const relation = await relationTo(ctx, id);
  const request = await ctx.db
    .selectFrom('conversations')
    .selectAll()
    .where('id', '=', relation.conversationId)
    .executeTakeFirst();
  return {
    id,
    person: presentPerson(ctx, relation),
    status: request ? (request.accepted ? 'accepted' : 'requested') : 'new',
    unread: relation.unread ?? 0,
    // A read mark on a request would show that it was seen and not accepted.
    readUpTo: request?.accepted ? (relation.readUpTo ?? 0) : 0,
    blocked: !relation.iAllow,
    cannotWrite: obstacleToWriting(ctx, relation, request ?? NO_REQUEST),
    can: { answer: relation.box === 'requests' && Boolean(relation.iAllow) },
  };
}

const readMessages = prepared(
  (db, { me, conversationId, before, limit }: Range & { conversationId: string | null; before: number }) =>
    db
      .selectFrom('messages')
      .select(['id', 'position', 'senderId', 'text', 'createdAt'])
      .where('conversationId', '=', conversationId)
      .where('position', '<', before)
      .where((eb) => eb('withheld', '=', false).or('senderId', '=', me))
      .orderBy('position', 'desc')
      .limit(rowLimit(limit)),
);

export async function listMessages(ctx: Reader<Member>, input: Input<typeof chat.messages>) {
  const me = ctx.actor.membership.id;
  const { conversationId } = await relationTo(ctx, input.id);
  const { items, next } = await readNewestFirst(input, 'position', ({ before, limit }) =>
    readMessages(ctx, {
      me,
      conversationId,
      limit,
      before: Number.isSafeInteger(Number(before)) ? Number(before) : Number.MAX_SAFE_INTEGER,
    }),
  );
  return { items: items.map((row) => Object.assign(row, { mine: row.senderId === me })), next };
}
