import { inEachCommunity } from '#features/communities';
import { deleteFiles } from '#features/files';
import { job, later, recurringJob, rowLimit, type Tx } from '#platform';
import { dropPosts } from './commands/drop-posts';

const POSTS_A_BATCH = 50;

/** Says whether there is more to do. */
async function deleteSome(tx: Tx, spaceId: string) {
  const posts = await tx.db
    .selectFrom('posts')
    .select('id')
    .where('spaceId', '=', spaceId)
    .limit(rowLimit(POSTS_A_BATCH))
    .execute();
  if (posts.length > 0)
    await dropPosts(
      tx,
      posts.map(({ id }) => id),
    );
  else await tx.db.deleteFrom('spaces').where('id', '=', spaceId).execute();
  return posts.length > 0;
}

export const emptySpace = job('empty a deleted space', {}, async (ctx, { id }: { id: string }) => {
  while (await ctx.transaction((tx) => deleteSome(tx, id)));
});

export const dropLooseImages = recurringJob(
  'drop images that were never posted',
  { everyMinutes: 6 * 60 },
  async (ctx) => {
    const old = await ctx.dbAcrossCommunities
      .selectFrom('looseImages')
      .selectAll()
      .where('uploadedAt', '<', later(ctx.now, { days: -7 }))
      .execute();
    await inEachCommunity(ctx, old, (within, { fileId }) =>
      within.transaction(async (tx) => {
        const stillLoose = await tx.db
          .deleteFrom('looseImages')
          .where('fileId', '=', fileId)
          .returning('fileId')
          .executeTakeFirst();
        await deleteFiles(tx, [stillLoose?.fileId]);
      }),
    );
  },
);
