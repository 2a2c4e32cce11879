import { STATUS_OF_ERROR } from '@rollbook/contract/errors';
import type { Input } from '@rollbook/contract/operation';
import { toRequest } from '@rollbook/contract/request';
import { VIDEO_LIMITS, VIDEO_TOO_LARGE, videoFiles } from '@rollbook/contract/video-files';
import {
  conflict,
  Refusal,
  unlessOutage,
  type Context,
  type Member,
  type RequestContext,
  type Tx,
} from '#platform';
import { deleteFiles } from '../commands';
import { keepLoose } from '../loose';
import { removeBytes, reservePlace, tidyName, type StoredFile } from '../store';
import { openOwnUpload } from './access';
import { judgeVideo } from './inspect';
import { prepareVideo } from './jobs';
import { uploadLock } from './lock';

export async function makeRoom(ctx: RequestContext, { name, sizeBytes }: Input<typeof videoFiles.begin>) {
  if (sizeBytes === 0) throw new Refusal('invalid', 'This file is empty.');
  if (sizeBytes > VIDEO_LIMITS.bytes) throw new Refusal('too_large', VIDEO_TOO_LARGE);
  const place = await reservePlace(ctx);
  await ctx.adapters.fileStore.beginUpload(place.storagePath, sizeBytes);
  ctx.http.undo.push(() => removeBytes(ctx, place.storagePath));
  return { ...place, name: tidyName(name), mime: 'video/mp4', sizeBytes };
}

export async function recordUpload(tx: Tx, file: StoredFile) {
  const { id } = await keepLoose(tx, file);
  await tx.db
    .insertInto('videoFiles')
    .values({ id, state: 'uploading', durationSec: 0, hasPoster: false, hasCaptions: false })
    .execute();
  return { id };
}

export async function describeUpload(ctx: Context<Member>, { id }: { id: string }) {
  const { state, sizeBytes, storagePath } = await openOwnUpload(ctx, id);
  const uploads = await ctx.adapters.fileStore.uploads();
  return {
    id,
    uploadUrl: toRequest(videoFiles.progress, { id }, { slug: ctx.community.slug }).path,
    receivedBytes: state === 'uploading' ? (await uploads.getUpload(storagePath)).offset : sizeBytes,
  };
}

/** Hands the request over to the tus library, which streams its body to the store and answers it. */
export async function speakTus(ctx: RequestContext<Member>, { id }: { id: string }) {
  const { state, storagePath } = await openOwnUpload(ctx, id);
  if (state !== 'uploading') throw conflict('This upload is finished.');
  const { Server } = await import('@tus/server');
  const { request, reply } = ctx.http;
  const tus = new Server({
    path: request.url,
    datastore: await ctx.adapters.fileStore.uploads(),
    locker: { newLock: () => uploadLock(ctx, id) },
    onResponseError(_, error) {
      if (!(error instanceof Refusal)) return undefined;
      const { code, message } = error;
      return { status_code: STATUS_OF_ERROR[code], body: JSON.stringify({ code, message }) };
    },
    allowedOrigins: [],
    getFileIdFromRequest: () => storagePath,
  });
  await tus.handle(request.raw, reply.hijack().raw);
  return {};
}

/** An upload that is refused is thrown away. One that was judged before gives nothing. */
export async function judgeUpload(ctx: Context<Member>, { id }: { id: string }) {
  const { state, sizeBytes, storagePath } = await openOwnUpload(ctx, id);
  if (state !== 'uploading') return undefined;
  if ((await describeUpload(ctx, { id })).receivedBytes < sizeBytes)
    throw conflict('Part of this video has not arrived. Resume its upload.');
  try {
    const verdict = await judgeVideo(ctx, storagePath);
    await ctx.adapters.fileStore.sealUpload(storagePath);
    return verdict;
  } catch (error) {
    unlessOutage(error);
    if (error instanceof Refusal) await ctx.transaction((tx) => deleteFiles(tx, [id]));
    throw error;
  }
}

export async function finishUpload(
  tx: Tx,
  { id }: { id: string },
  verdict: Awaited<ReturnType<typeof judgeUpload>>,
) {
  if (!verdict) return;
  await tx.db
    .updateTable('videoFiles')
    .set(verdict)
    .where('id', '=', id)
    .where('state', '=', 'uploading')
    .execute();
  await prepareVideo.enqueue(tx, { id });
}

/** Makes the actor's finished upload part of something, whose entry in `videoUses` then says who may watch it. */
export async function claimVideo(tx: Tx<Member>, id: string, usedAs: string) {
  await tx.db.selectFrom('files').select('id').where('id', '=', id).forUpdate().execute();
  if ((await openOwnUpload(tx, id)).state === 'uploading')
    throw conflict('This video is still being uploaded.');
  await tx.db.updateTable('videoFiles').set({ usedAs }).where('id', '=', id).execute();
  await tx.db.updateTable('files').set({ ownerId: null, isLoose: false }).where('id', '=', id).execute();
  return id;
}
