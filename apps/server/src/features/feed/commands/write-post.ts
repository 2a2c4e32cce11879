import { feedTopics, type feed, type PostContent } from '@rollbook/contract/feed';
import type { Input } from '@rollbook/contract/operation';
import { tellMentioned } from '#features/comments';
import { deleteFiles, idsOnlyIn, keepLoose, takeLoose, type StoredFile } from '#features/files';
import { checkMaySay, requireVoice } from '#features/moderation';
import { forbidden, found, invalid, newId, type Member, type Tx } from '#platform';
import { mayPostIn } from '../access';
import { revisePoll } from '../polls';
import { threadOf } from '../queries';
import { addToSearch, dropFromSearch } from '../search';
import { openSpace } from '../spaces';
import { dropPosts } from './drop-posts';

export async function keepImage(tx: Tx<Member>, file: StoredFile) {
  await requireVoice(tx);
  return keepLoose(tx, file);
}

const textsOf = ({ text, images, poll }: PostContent) => ({
  text,
  images: images.map(({ alt }) => alt),
  'poll.options': poll?.options ?? [],
});

export async function publishPost(tx: Tx<Member>, { spaceId, text, images, poll }: Input<typeof feed.post>) {
  await checkMaySay(tx, textsOf({ text, images, poll }));
  const space = await openSpace(tx, spaceId);
  if (!mayPostIn(tx.actor, space)) throw forbidden(`Only staff post in ${space.name}.`);

  const post = {
    id: newId(),
    spaceId,
    authorId: tx.actor.membership.id,
    text,
    images,
    poll: revisePoll(null, poll, tx.now),
  };
  await swapImages(tx, [], images);
  await tx.db
    .insertInto('posts')
    .values({ ...post, pinned: false, edited: false, createdAt: tx.now })
    .execute();
  await addToSearch(tx, post);
  await tellMentioned(tx, threadOf(post, space), text);
  tx.hint(feedTopics.space(spaceId), post.id);
  return { id: post.id };
}

export async function editPost(tx: Tx<Member>, { id, text, images, poll }: Input<typeof feed.edit>) {
  await checkMaySay(tx, textsOf({ text, images, poll }));
  const { post, space } = await lockOwnPost(tx, id);
  await swapImages(tx, post.images, images);
  await tx.db
    .updateTable('posts')
    .set({ text, images, poll: revisePoll(post.poll, poll, tx.now), edited: true })
    .where('id', '=', id)
    .execute();
  await dropFromSearch(tx, post);
  await addToSearch(tx, { id, text });
  await tellMentioned(tx, threadOf(post, space), text, post.text);
}

export async function removePost(tx: Tx<Member>, { id }: { id: string }) {
  await lockOwnPost(tx, id);
  await dropPosts(tx, [id]);
}

export async function pinPost(tx: Tx<Member>, { id, pinned }: Input<typeof feed.pin>) {
  await lockPost(tx, id);
  await tx.db.updateTable('posts').set({ pinned }).where('id', '=', id).execute();
  tx.hint(feedTopics.spaces);
}

/** For a change to a post: locks it, and tells its readers once that commits. */
export async function lockPost(tx: Tx<Member>, id: string) {
  const post = found(
    await tx.db.selectFrom('posts').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst(),
  );
  tx.hint(feedTopics.space(post.spaceId), id);
  return { post, space: await openSpace(tx, post.spaceId) };
}

async function lockOwnPost(tx: Tx<Member>, id: string) {
  const locked = await lockPost(tx, id);
  if (locked.post.authorId !== tx.actor.membership.id) throw forbidden('Only its author can change a post.');
  return locked;
}

/** A post can take only images that its author uploaded and no other post has. */
async function swapImages(tx: Tx<Member>, before: PostContent['images'], after: PostContent['images']) {
  await deleteFiles(tx, idsOnlyIn(before, after));
  const taken = await takeLoose(tx, idsOnlyIn(after, before), 'images');
  if (taken.some(({ mime }) => !mime.startsWith('image/')))
    throw invalid({ images: 'A post takes only images.' });
}
