import type { Input } from '@rollbook/contract/operation';
import { videoTopics, type videos } from '@rollbook/contract/videos';
import { dropThreads } from '#features/comments';
import { claimVideo, deleteFiles } from '#features/files';
import { newId, type Member, type Tx } from '#platform';
import { openVideo } from '../queries';
import { openSpace } from '../spaces';

export async function publishVideo(tx: Tx<Member>, video: Input<typeof videos.publish>) {
  await openSpace(tx, video.spaceId);
  await claimVideo(tx, video.fileId, 'video');
  const id = newId();
  await tx.db
    .insertInto('videos')
    .values({ ...video, id, authorId: tx.actor.membership.id, viewerCount: 0, publishedAt: tx.now })
    .execute();
  tx.hint(videoTopics.space(video.spaceId), id);
  return { id };
}

export async function editVideo(tx: Tx<Member>, { id, ...changes }: Input<typeof videos.edit>) {
  const { space: from } = await openVideo(tx, id);
  const to = await openSpace(tx, changes.spaceId ?? from.id);
  await tx.db
    .updateTable('videos')
    .set({ ...changes, spaceId: to.id })
    .where('id', '=', id)
    .execute();
  for (const space of [from, to]) tx.hint(videoTopics.space(space.id), id);
}

export async function removeVideo(tx: Tx<Member>, { id }: { id: string }) {
  const { video } = await openVideo(tx, id);
  await dropThreads(tx, [id]);
  await tx.db.deleteFrom('videos').where('id', '=', id).execute();
  await deleteFiles(tx, [video.fileId]);
  tx.hint(videoTopics.space(video.spaceId), id);
}
