import { job, rowLimit, type Tx } from '#platform';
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
  await ctx.transaction(async (tx) => {
    if (await deleteSome(tx, id)) await emptySpace.enqueue(tx, { id });
  });
});
