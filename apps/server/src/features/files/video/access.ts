import {
  either,
  found,
  hasDuty,
  isFaculty,
  notFound,
  prepared,
  slot,
  type Member,
  type Reader,
} from '#platform';

export const uploadsVideo = either(isFaculty, hasDuty('learning'), hasDuty('communications'));

/** What a video can be part of. `open` refuses unless the actor may watch it now. */
export const videoUses = slot<{
  kind: string;
  open: (ctx: Reader<Member>, fileId: string) => Promise<{ mayEdit: boolean }>;
}>('videoUses');

const readVideo = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom('videoFiles')
    .innerJoin('files', 'files.id', 'videoFiles.id')
    .selectAll('videoFiles')
    .select(['ownerId', 'name', 'sizeBytes', 'storagePath'])
    .where('videoFiles.id', '=', id),
);

export const findVideo = async (ctx: Reader, id: string) => (await readVideo(ctx, { id }))[0];

/** Loads and authorizes in one step. */
export async function openVideo(ctx: Reader<Member>, id: string) {
  const video = found(await findVideo(ctx, id));
  const use = ctx.provided(videoUses).find(({ kind }) => kind === video.usedAs);
  if (use) return { ...video, ...(await use.open(ctx, id)) };
  if (video.ownerId !== ctx.actor.user.id || !uploadsVideo(ctx.actor)) throw notFound();
  return { ...video, mayEdit: true };
}

export async function openOwnUpload(ctx: Reader<Member>, id: string) {
  const video = await findVideo(ctx, id);
  if (video?.ownerId !== ctx.actor.user.id) throw notFound('This upload is no longer here. Start it again.');
  return video;
}
