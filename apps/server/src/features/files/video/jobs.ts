import { createReadStream, openAsBlob } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { isAbsolute, join } from 'node:path';
import { job, later, unlessOutage, type Context, type VideoConverter } from '#platform';
import { removeStoredFiles } from '../commands';
import { releasePlace, removeBytes, reservePlace, thumbPath } from '../store';
import { findVideo } from './access';
import { playableSeconds } from './inspect';
import { withScratch } from './scratch';

/** A conversion can take an hour, so a server does one at a time and keeps its other hands for other jobs. */
let isConverting = false;

export const prepareVideo = job(
  'convert a video and make its poster',
  { needs: 'storage' },
  convertAndIllustrate,
);

async function convertAndIllustrate(ctx: Context, { id }: { id: string }): Promise<void> {
  const [video, converter] = await Promise.all([findVideo(ctx, id), ctx.adapters.videoConverter()]);
  const tryLater = () =>
    ctx.transaction((tx) => prepareVideo.enqueue(tx, { id }, later(tx.now, { seconds: 30 })));
  if (video?.state === 'converting') {
    if (isConverting) return tryLater();
    try {
      isConverting = true;
      if (!converter) throw new Error('ffmpeg is no longer installed');
      await withScratch(ctx, id, (folder) => convert(ctx, converter, video, folder));
    } catch (error) {
      if (ctx.stopping.aborted) return await tryLater();
      unlessOutage(error);
      ctx.log.warn({ err: error }, 'A video could not be converted');
      await ctx.transaction(({ db }) =>
        db.updateTable('videoFiles').set({ state: 'failed' }).where('id', '=', id).execute(),
      );
    } finally {
      isConverting = false;
    }
  }
  if (converter) await makePoster(ctx, converter, id);
}

async function convert(
  ctx: Context,
  converter: VideoConverter,
  original: { id: string; storagePath: string },
  folder: string,
) {
  const { id } = original;
  const { fileStore } = ctx.adapters;
  const [fetched, scratch] = [join(folder, 'original'), join(folder, 'converted')];
  const place = await fileStore.locate(original.storagePath);
  // ffmpeg would take a lost connection for the end of the video.
  if (!isAbsolute(place))
    await writeFile(fetched, await fileStore.read(original.storagePath), { signal: ctx.stopping });
  await converter.convert(isAbsolute(place) ? place : fetched, scratch, ctx.stopping);
  const converted = await openAsBlob(scratch);
  const durationSec = await playableSeconds(converted);
  if (!durationSec) throw new Error('The converted video does not play');

  const { storagePath } = await reservePlace(ctx);
  await fileStore.put(storagePath, createReadStream(scratch));
  await ctx.transaction(async (tx) => {
    const stillWanted = await tx.db
      .updateTable('files')
      .set({ storagePath, sizeBytes: converted.size })
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirst();
    await tx.db.updateTable('videoFiles').set({ state: 'ready', durationSec }).where('id', '=', id).execute();
    await releasePlace(tx, storagePath);
    await removeStoredFiles.enqueue(tx, {
      storagePaths: [stillWanted ? original.storagePath : storagePath],
    });
  });
}

async function makePoster(ctx: Context, converter: VideoConverter, id: string) {
  const video = await findVideo(ctx, id);
  if (video?.state !== 'ready') return;
  const { fileStore } = ctx.adapters;
  // The first frames are often black.
  const frame = await converter.frameAt(
    await fileStore.locate(video.storagePath),
    Math.floor(video.durationSec / 10),
  );
  await fileStore.put(thumbPath(video.storagePath), frame);
  const stillWanted = await ctx.transaction(({ db }) =>
    db
      .updateTable('videoFiles')
      .set({ hasPoster: true })
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirst(),
  );
  if (!stillWanted) await removeBytes(ctx, video.storagePath);
}
