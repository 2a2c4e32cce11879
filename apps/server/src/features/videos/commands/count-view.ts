import { videoWatched } from '#features/files';

export const countView = videoWatched.handle(async ({ db, today }, { fileId, usedAs, viewerId, seconds }) => {
  if (usedAs !== 'video') return;
  const { id: videoId, lastDay } = await db
    .selectFrom('videos')
    .select((eb) => [
      'id',
      eb
        .selectFrom('videoViews')
        .select((views) => views.fn.max('day').as('day'))
        .whereRef('videoId', '=', 'videos.id')
        .where('membershipId', '=', viewerId)
        .as('lastDay'),
    ])
    .where('fileId', '=', fileId)
    .executeTakeFirstOrThrow();

  const view = { videoId, membershipId: viewerId, day: today };
  const isFirstToday = await db
    .insertInto('videoViews')
    .values({ ...view, reachedSec: seconds })
    .onConflict((existing) => existing.doNothing())
    .returning('day')
    .executeTakeFirst();
  if (!isFirstToday) {
    await db
      .updateTable('videoViews')
      .set({ reachedSec: seconds })
      .where((eb) => eb.and(view))
      .where('reachedSec', '<', seconds)
      .execute();
  } else if (!lastDay) {
    await db
      .updateTable('videos')
      .set((eb) => ({ viewerCount: eb('viewerCount', '+', 1) }))
      .where('id', '=', videoId)
      .execute();
  }
});
