import { fileTypeFromBlob } from 'file-type';
import { Refusal, unlessOutage, type Context } from '#platform';

const WHAT_TO_UPLOAD = 'Upload an MP4 with H.264 video and AAC sound.';
/** Baseline, Main and High: the profiles of H.264 that every phone and browser plays. */
const COMMON_H264 = /^avc[13]\.(42|4d|64)/i;
/** A whole file's header and its frames can differ this much about its length. */
const SLACK_SECONDS = 2;

/** The length of an MP4 that is whole and plays everywhere as it is. Null for any other file. */
export async function playableSeconds(blob: Blob) {
  const { BlobSource, Input, MP4 } = await import('mediabunny');
  // Reading ahead may fail when nobody is waiting for it, which would otherwise end the process.
  const source = new BlobSource(blob, { handleUnhandledError: () => undefined });
  const input = new Input({ source, formats: [MP4] });
  try {
    const [picture, sound] = await Promise.all([input.getPrimaryVideoTrack(), input.getPrimaryAudioTrack()]);
    if (!picture || !COMMON_H264.test((await picture.getCodecParameterString()) ?? '')) return null;
    if (sound && !['aac', 'mp3'].includes((await sound.getCodec()) ?? '')) return null;
    const [present, promised] = [await input.computeDuration(), await input.getDurationFromMetadata()];
    return present > 0 && present > (promised ?? 0) - SLACK_SECONDS ? Math.max(1, Math.round(present)) : null;
  } catch (error) {
    return unlessOutage(error);
  } finally {
    input.dispose();
  }
}

/** Judges a stored file by its content, and refuses one that this server can neither play nor convert. */
export async function judgeVideo({ adapters }: Context, storagePath: string) {
  const blob = await adapters.fileStore.openAsBlob(storagePath);
  const durationSec = await playableSeconds(blob);
  if (durationSec) return { state: 'ready', durationSec } as const;

  const type = await fileTypeFromBlob(blob).catch(unlessOutage);
  if (!type?.mime.startsWith('video/'))
    throw new Refusal('unsupported_type', `This file is not a video. ${WHAT_TO_UPLOAD}`);
  const converter = await adapters.videoConverter();
  if (!converter) {
    throw new Refusal(
      'unsupported_type',
      `This video is incomplete, or in a format that this server cannot convert. ${WHAT_TO_UPLOAD}`,
    );
  }
  await converter.frameAt(await adapters.fileStore.locate(storagePath), 0).catch(async () => {
    // This throws if the storage is at fault.
    await adapters.fileStore.openAsBlob(storagePath);
    throw new Refusal('invalid', `This video is damaged or has no picture. ${WHAT_TO_UPLOAD}`);
  });
  return { state: 'converting', durationSec: 0 } as const;
}
