import type { Input } from '@rollbook/contract/operation';
import type { videoFiles } from '@rollbook/contract/video-files';
import parseRange from 'range-parser';
import { conflict, fact, prepared, type Member, type Reader, type RequestContext, type Tx } from '#platform';
import { describeDownload } from '../download';
import { openVideo } from './access';
import { presentVideo } from './present';

const UNSATISFIABLE = -1;
/** Someone who got this far through has seen it, and starts again. */
const SEEN_SHARE = 0.98;

export async function streamVideo(ctx: RequestContext<Member>, { id }: { id: string }) {
  const { state, name, sizeBytes, storagePath } = await openVideo(ctx, id);
  if (state !== 'ready') throw conflict('This video is not ready to play.');

  const { request, reply } = ctx.http;
  const asked = parseRange(sizeBytes, request.headers.range ?? '', { combine: true });
  if (asked === UNSATISFIABLE) {
    reply.status(416).header('content-range', `bytes */${sizeBytes}`);
    return '';
  }
  const range = Array.isArray(asked) && asked.type === 'bytes' && asked.length === 1 ? asked[0] : undefined;
  const { start, end } = range ?? { start: 0, end: sizeBytes - 1 };
  // For HEAD the body would be read and thrown away.
  const bytes = await ctx.adapters.fileStore.read(storagePath, {
    start,
    end: request.method === 'HEAD' ? start : end,
  });
  describeDownload(ctx, { name: name.replace(/(\.\w{2,4})?$/, '.mp4'), mime: 'video/mp4' });
  reply.headers({ 'accept-ranges': 'bytes', 'content-length': end - start + 1 });
  if (range) reply.status(206).header('content-range', `bytes ${start}-${end}/${sizeBytes}`);
  return bytes;
}

const readCaptionsAndPosition = prepared((db, { id, userId }: { id: string; userId: string }) =>
  db
    .selectFrom('videoFiles')
    .leftJoin('videoCaptions', 'videoCaptions.id', 'videoFiles.id')
    .leftJoin('videoPositions', (join) => join.on('fileId', '=', id).on('userId', '=', userId))
    .select(['cues', 'seconds'])
    .where('videoFiles.id', '=', id),
);

export async function getPlayback(ctx: Reader<Member>, { id }: { id: string }) {
  const video = await openVideo(ctx, id);
  const [extras] = await readCaptionsAndPosition(ctx, { id, userId: ctx.actor.user.id });
  const seconds = extras?.seconds ?? 0;
  return {
    ...presentVideo(ctx, id, video),
    captions: extras?.cues ?? [],
    resumeAt: seconds < Math.floor(video.durationSec * SEEN_SHARE) ? seconds : 0,
  };
}

export const videoWatched = fact<{
  fileId: string;
  usedAs: string | null;
  viewerId: string;
  seconds: number;
}>('videoWatched');

const savePosition = prepared((db, row: { fileId: string; userId: string; seconds: number }) =>
  db
    .insertInto('videoPositions')
    .values(row)
    .onConflict((existing) =>
      existing.columns(['communityId', 'fileId', 'userId']).doUpdateSet({ seconds: row.seconds }),
    ),
);

export async function notePosition(tx: Tx<Member>, { id: fileId, ...at }: Input<typeof videoFiles.watch>) {
  const { usedAs, durationSec } = await openVideo(tx, fileId);
  const seconds = Math.min(at.seconds, durationSec);
  await savePosition(tx, { fileId, userId: tx.actor.user.id, seconds });
  await videoWatched.publish(tx, { fileId, usedAs, viewerId: tx.actor.membership.id, seconds });
}
