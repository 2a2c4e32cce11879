import { videoWatched } from '#features/files';
import { found, prepared } from '#platform';

const readLatestView = prepared((db, { fileId, viewerId }: { fileId: string; viewerId: string }) =>
  db
    .selectFrom('videos')
    .leftJoin('videoViews', (join) => join.onRef('videoId', '=', 'id').on('membershipId', '=', viewerId))
    .select(['id as videoId', 'day', 'reachedSec'])
    .where('fileId', '=', fileId)
    .orderBy('day', 'desc'),
);

const saveView = prepared(
  (db, view: { videoId: string; membershipId: string; day: string; reachedSec: number }) =>
    db
      .insertInto('videoViews')
      .values(view)
      .onConflict((existing) =>
        existing
          .columns(['communityId', 'videoId', 'membershipId', 'day'])
          .doUpdateSet({ reachedSec: view.reachedSec }),
      ),
);

const addViewer = prepared((db, { videoId }: { videoId: string }) =>
  db
    .updateTable('videos')
    .set((eb) => ({ viewerCount: eb('viewerCount', '+', 1) }))
    .where('id', '=', videoId),
);

/** One viewer's reports take turns, since each has just written that viewer's position. */
export const countView = videoWatched.handle(async (tx, { fileId, usedAs, viewerId, seconds }) => {
  if (usedAs !== 'video') return;
  const { videoId, day, reachedSec } = found((await readLatestView(tx, { fileId, viewerId }))[0]);
  if (day === tx.today && seconds <= (reachedSec ?? 0)) return;
  await saveView(tx, { videoId, membershipId: viewerId, day: tx.today, reachedSec: seconds });
  if (!day) await addViewer(tx, { videoId });
});
