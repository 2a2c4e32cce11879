import { feedTopics } from '@rollbook/contract/feed';
import { dropThreads } from '#features/comments';
import { deleteFiles } from '#features/files';
import type { Tx } from '#platform';
import { dropFromSearch } from '../search';

export async function dropPosts(tx: Tx, ids: string[]) {
  const posts = await tx.db.deleteFrom('posts').where('id', 'in', ids).returningAll().execute();
  await dropThreads(tx, ids);
  await deleteFiles(
    tx,
    posts.flatMap(({ images }) => images.map(({ id }) => id)),
  );
  for (const post of posts) {
    await dropFromSearch(tx, post);
    tx.hint(feedTopics.space(post.spaceId), post.id);
    if (post.pinned) tx.hint(feedTopics.spaces);
  }
}
