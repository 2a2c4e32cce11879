import AsyncStorage from '@react-native-async-storage/async-storage';
import { videoFiles } from '@rollbook/contract/video-files';
import { call, wasRefused } from '@/platform/api';
import type { PickedVideo } from '@/platform/device/video';
import { serverUrl } from '@/platform/server-url';
import { accessToken } from '@/platform/session/session';

/** Under what a proxy must allow for any other upload. */
const CHUNK_BYTES = 8 * 1024 * 1024;
/** Ten minutes without a connection. */
const RETRY_DELAYS = [0, 1000, ...Array<number>(200).fill(3000)];

interface Watcher {
  slug: string;
  signal: AbortSignal;
  onProgress: (share: number) => void;
}

/** Gives the id of the finished upload. The same file carries on where it stopped, after a restart too. */
export async function uploadVideo(video: PickedVideo, watcher: Watcher) {
  const { name, content, lastModified } = video;
  const where = { slug: watcher.slug };
  const key = `rollbook.upload ${watcher.slug} ${content.size} ${lastModified} ${name}`;
  const earlierId = await AsyncStorage.getItem(key);
  const earlier = earlierId
    ? await call(videoFiles.progress, { id: earlierId }, where).catch((error: unknown) => {
        if (!wasRefused(error)) throw error;
      })
    : undefined;
  const { id, uploadUrl, receivedBytes } =
    earlier ?? (await call(videoFiles.begin, { name, sizeBytes: content.size }, where));
  await AsyncStorage.setItem(key, id);

  if (receivedBytes < content.size) await sendBytes(video, uploadUrl, watcher);
  await call(videoFiles.finish, { id }, where);
  return id;
}

async function sendBytes(
  { content, reading }: PickedVideo,
  uploadUrl: string,
  { signal, onProgress }: Watcher,
) {
  const { Upload } = await import('tus-js-client');
  await new Promise((onSuccess, reject) => {
    const upload = new Upload(content, {
      ...reading,
      uploadUrl: serverUrl(uploadUrl),
      chunkSize: CHUNK_BYTES,
      storeFingerprintForResuming: false,
      retryDelays: RETRY_DELAYS,
      onShouldRetry: ({ originalResponse }) =>
        ![403, 404, 410, 413].includes(originalResponse?.getStatus() ?? 0),
      onBeforeRequest: async (request) =>
        request.setHeader('Authorization', `Bearer ${(await accessToken()) ?? ''}`),
      onProgress: (sent, total) => onProgress(sent / total),
      onSuccess,
      onError: () => reject(new Error('The upload stopped. Choose the same file to carry on from there.')),
    });
    signal.addEventListener('abort', () => void upload.abort());
    if (!signal.aborted) upload.start();
  });
}
