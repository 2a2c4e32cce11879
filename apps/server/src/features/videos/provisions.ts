import { videoTopics } from '@rollbook/contract/videos';
import { commentable } from '#features/comments';
import { videoUses } from '#features/files';
import { personalData, withAudiences } from '#features/members';
import { countView } from './commands/count-view';
import { openVideo } from './queries';
import { allSpaces, keepsTheVideos } from './spaces';

export const provisions = [
  countView,
  withAudiences.provide({ noun: 'video space', list: allSpaces }),

  videoUses.provide({
    kind: 'video',
    async open(ctx, fileId) {
      await openVideo(ctx, fileId, 'fileId');
      return { mayEdit: keepsTheVideos(ctx.actor) };
    },
  }),

  commentable.provide({
    kind: 'video',
    async open(ctx, id) {
      const { video, space } = await openVideo(ctx, id);
      return {
        description: `a video in ${space.name}`,
        path: ['videos', id],
        audience: space.audience,
        authorId: video.authorId,
        topic: videoTopics.space(space.id),
      };
    },
  }),

  personalData.provide({
    // Positions belong to the account, and go with it.
    tables: ['videos', 'videoViews', 'videoPositions'],
    export: async ({ db }, id) => ({
      videosWatched: await db
        .selectFrom('videoViews')
        .innerJoin('videos', 'videos.id', 'videoId')
        .select(['title', 'day', 'reachedSec'])
        .where('membershipId', '=', id)
        .execute(),
      videoPositions: await db
        .selectFrom('memberships')
        .innerJoin('videoPositions', 'videoPositions.userId', 'memberships.userId')
        .select(['fileId', 'seconds'])
        .where('memberships.id', '=', id)
        .execute(),
    }),
    erase: ({ db }, id) => db.deleteFrom('videoViews').where('membershipId', '=', id).execute(),
  }),
];
