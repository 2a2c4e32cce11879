import type { comments } from '@rollbook/contract/comments';
import type { Input } from '@rollbook/contract/operation';
import { selectPeople } from '#features/members';
import { hasNotBlocked } from '#features/moderation';
import { prepared, readNewestFirst, rowLimit, type Member, type Reader } from '#platform';
import { writingPresenter } from './present';
import { COUNTED } from './tallies';
import { openThread } from './threads';

const readComments = prepared(
  (
    db,
    {
      targetId,
      viewerId,
      before,
      limit,
    }: { targetId: string; viewerId: string; before: string; limit: number },
  ) =>
    selectPeople(db)
      .innerJoin('comments', 'comments.authorId', 'memberships.id')
      .leftJoin('tallies', 'tallies.targetId', 'comments.id')
      .leftJoin('reactions', (join) =>
        join.onRef('reactions.targetId', '=', 'comments.id').on('reactorId', '=', viewerId),
      )
      .select(['comments.id', 'text', 'comments.createdAt', 'edited', 'reaction', ...COUNTED])
      .where('comments.targetId', '=', targetId)
      .where('comments.id', '<', before)
      .where((eb) => hasNotBlocked(viewerId, eb.ref('authorId')))
      .orderBy('comments.id', 'desc')
      .limit(rowLimit(limit)),
);

export async function listComments(ctx: Reader<Member>, input: Input<typeof comments.list>) {
  await openThread(ctx, input);
  const viewerId = ctx.actor.membership.id;
  const { items, next } = await readNewestFirst(input, 'id', (range) =>
    readComments(ctx, { ...range, targetId: input.id, viewerId }),
  );
  const present = await writingPresenter(ctx, items);
  return {
    items: items.map((row) =>
      Object.assign(present(row, row.reaction), { can: { change: row.membershipId === viewerId } }),
    ),
    next,
  };
}
