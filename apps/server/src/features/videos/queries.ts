import type { Input } from '@rollbook/contract/operation';
import type { Named } from '@rollbook/contract/schemas';
import type { Video, videos } from '@rollbook/contract/videos';
import type { InferResult } from 'kysely';
import { presentVideo } from '#features/files';
import {
  found,
  prepared,
  readNewestFirst,
  rowLimit,
  unindexed,
  wholeList,
  type Db,
  type Member,
  type Reader,
} from '#platform';
import { openSpace, watchableSpaces } from './spaces';

const selectVideos = (db: Db, userId: string) =>
  db
    .selectFrom('videos')
    .innerJoin('videoFiles', 'videoFiles.id', 'videos.fileId')
    .leftJoin('tallies', 'tallies.targetId', 'videos.id')
    .leftJoin('videoPositions', (join) =>
      join.onRef('videoPositions.fileId', '=', 'videos.fileId').on('userId', '=', userId),
    )
    .select(['videos.id', 'spaceId', 'videos.fileId', 'authorId', 'title', 'description', 'publishedAt'])
    .select(['viewerCount', 'state', 'durationSec', 'hasPoster', 'hasCaptions', 'commentCount', 'seconds']);

type VideoRow = InferResult<ReturnType<typeof selectVideos>>[number];

const present = (ctx: Reader<Member>, row: VideoRow, spaces: Named[]): Video =>
  Object.assign(presentVideo(ctx, row.fileId, row), {
    id: row.id,
    fileId: row.fileId,
    space: found(spaces.find(({ id }) => id === row.spaceId)),
    title: row.title,
    description: row.description,
    publishedAt: row.publishedAt,
    viewerCount: row.viewerCount,
    commentCount: row.commentCount ?? 0,
    watchedSec: row.seconds ?? 0,
  });

const readVideoBy = (column: 'videos.id' | 'videos.fileId') =>
  prepared((db, { id, userId }: { id: string; userId: string }) =>
    selectVideos(db, userId).where(column, '=', id),
  );
const readers = { id: readVideoBy('videos.id'), fileId: readVideoBy('videos.fileId') };

/** Loads and authorizes in one step. */
export async function openVideo(ctx: Reader<Member>, id: string, by: keyof typeof readers = 'id') {
  const video = found((await readers[by](ctx, { id, userId: ctx.actor.user.id }))[0]);
  return { video, space: await openSpace(ctx, video.spaceId) };
}

export async function getVideo(ctx: Reader<Member>, { id }: { id: string }) {
  const { video, space } = await openVideo(ctx, id);
  return present(ctx, video, [space]);
}

const readNewest = prepared(
  (
    db,
    {
      spaceIds,
      userId,
      before,
      limit,
    }: { spaceIds: string[]; userId: string; before: string; limit: number },
  ) =>
    selectVideos(db, userId)
      // Across spaces it walks from the newest, instead of sorting all that they hold.
      .where(spaceIds.length > 1 ? unindexed('spaceId') : 'spaceId', 'in', spaceIds)
      .where('videos.id', '<', before)
      .orderBy('videos.id', 'desc')
      .limit(rowLimit(limit)),
);

export async function listVideos(ctx: Reader<Member>, { spaceId, ...page }: Input<typeof videos.list>) {
  const spaces = spaceId ? [await openSpace(ctx, spaceId)] : await watchableSpaces(ctx);
  if (spaces.length === 0) return wholeList<Video>([]);
  const { items, next } = await readNewestFirst(page, 'id', (range) =>
    readNewest(ctx, { ...range, spaceIds: spaces.map(({ id }) => id), userId: ctx.actor.user.id }),
  );
  return { items: items.map((row) => present(ctx, row, spaces)), next };
}
