import { feedTopics, type feed, type Post } from '@rollbook/contract/feed';
import type { Input } from '@rollbook/contract/operation';
import type { SelectQueryBuilder } from 'kysely';
import { COUNTED, writingPresenter } from '#features/comments';
import { presentPicture } from '#features/files';
import { selectPeople } from '#features/members';
import { hasNotBlocked } from '#features/moderation';
import {
  found,
  prepared,
  readNewestFirst,
  readTogether,
  rowLimit,
  wholeList,
  type Db,
  type Member,
  type Reader,
  type Tables,
} from '#platform';
import { keepsTheSpaces } from './access';
import { postsWithEachWord } from './search';
import { openSpace, readableSpaces } from './spaces';
import type { PostRow, SpaceRow } from './tables';

const readPosts = readTogether(
  prepared((db, { ids }: { ids: string[] }) =>
    selectPeople(db)
      .innerJoin('posts', 'posts.authorId', 'memberships.id')
      .leftJoin('tallies', 'tallies.targetId', 'posts.id')
      .select(['posts.id', 'spaceId', 'text', 'images', 'poll', 'pinned', 'edited', 'posts.createdAt'])
      .select(COUNTED)
      .where('posts.id', 'in', ids),
  ),
);

/** The chosen posts, newest first, with all that differs from one viewer to the next. */
const selectOwnParts = (
  db: Db,
  chosen: SelectQueryBuilder<Tables, 'posts', { id: string }>,
  viewerId: string,
) =>
  db
    .selectFrom(chosen.as('chosen'))
    .leftJoin('reactions', (join) => join.onRef('targetId', '=', 'chosen.id').on('reactorId', '=', viewerId))
    .leftJoin('pollVotes', (join) => join.onRef('postId', '=', 'chosen.id').on('voterId', '=', viewerId))
    .select(['chosen.id', 'reaction', 'option'])
    .orderBy('chosen.id', 'desc');

type Range = { viewerId: string; spaceIds: string[]; before: string; limit: number };

/** Chooses a page from the index alone, so that only its posts are joined to anything. */
const newestIds = (db: Db, { viewerId, spaceIds, before, limit }: Range) =>
  db
    .selectFrom('posts')
    .select('id')
    .where('spaceId', 'in', spaceIds)
    .where('id', '<', before)
    .where((eb) => hasNotBlocked(viewerId, eb.ref('authorId')))
    .orderBy('id', 'desc')
    .limit(rowLimit(limit));

const readNewest = prepared((db, range: Range) => selectOwnParts(db, newestIds(db, range), range.viewerId));
const readOne = prepared((db, { id, viewerId }: { id: string; viewerId: string }) =>
  selectOwnParts(db, db.selectFrom('posts').select('id').where('id', '=', id), viewerId),
);
const readRow = prepared((db, { id }: { id: string }) =>
  db.selectFrom('posts').selectAll().where('id', '=', id),
);

function readFiltered({ db }: Reader, range: Range, { q = '', pinned }: Input<typeof feed.list>) {
  let ids = newestIds(db, range).$if(Boolean(pinned), (all) => all.where('pinned', '=', true));
  for (const withWord of postsWithEachWord(db, q)) ids = ids.where('id', 'in', withWord);
  return selectOwnParts(db, ids, range.viewerId).execute();
}

export async function listPosts(ctx: Reader<Member>, input: Input<typeof feed.list>) {
  const spaces = input.spaceId ? [await openSpace(ctx, input.spaceId)] : await readableSpaces(ctx);
  if (spaces.length === 0) return wholeList<Post>([]);
  const { items, next } = await readNewestFirst(input, 'id', (page) => {
    const range = { ...page, viewerId: ctx.actor.membership.id, spaceIds: spaces.map(({ id }) => id) };
    return input.q || input.pinned ? readFiltered(ctx, range, input) : readNewest(ctx, range);
  });
  return { items: await presentPosts(ctx, items, spaces), next };
}

export async function getPost(ctx: Reader<Member>, { id }: { id: string }) {
  const rows = await readOne(ctx, { id, viewerId: ctx.actor.membership.id });
  return found((await presentPosts(ctx, rows, await readableSpaces(ctx)))[0]);
}

/** Loads and authorizes in one step. */
export async function openPost(ctx: Reader<Member>, id: string) {
  const post = found((await readRow(ctx, { id }))[0]);
  return { post, space: await openSpace(ctx, post.spaceId) };
}

export const threadOf = ({ id, authorId }: Pick<PostRow, 'id' | 'authorId'>, space: SpaceRow) => ({
  authorId,
  description: `a post in ${space.name}`,
  path: ['feed', id],
  audience: space.audience,
  topic: feedTopics.space(space.id),
});

/** A post that is in none of `spaces` is refused. */
async function presentPosts(
  ctx: Reader<Member>,
  chosen: Awaited<ReturnType<typeof readOne>>,
  spaces: SpaceRow[],
): Promise<Post[]> {
  const posts = await readPosts(
    ctx,
    chosen.map(({ id }) => id),
  );
  // One may have been deleted in between.
  const shown = chosen
    .filter(({ id }) => posts.has(id))
    .map((own) => ({ own, row: found(posts.get(own.id)) }));
  const presentWriting = await writingPresenter(
    ctx,
    shown.map(({ row }) => row),
  );
  const pin = keepsTheSpaces(ctx.actor);
  return shown.map(({ own, row }) =>
    Object.assign(presentWriting(row, own.reaction), {
      space: found(spaces.find(({ id }) => id === row.spaceId)),
      images: row.images.map(({ id, alt }) => ({ alt, ...presentPicture(ctx, id) })),
      poll: row.poll && { ...row.poll, closed: row.poll.closesAt <= ctx.now, myVote: own.option },
      commentCount: row.commentCount ?? 0,
      pinned: row.pinned,
      can: { change: row.membershipId === ctx.actor.membership.id, pin },
    }),
  );
}
