import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { UploadOptions } from 'tus-js-client';

export { isPictureInPictureSupported } from 'expo-video';

export interface PickedVideo {
  name: string;
  lastModified: number;
  content: Blob;
  reading: Pick<UploadOptions, 'fileReader'>;
}

/** Left to itself, tus would read all of a phone's file into memory. */
function openFile(file: File) {
  const handle = file.open();
  return Promise.resolve({
    size: file.size,
    close: () => handle.close(),
    slice(start: number, end: number) {
      handle.offset = start;
      const bytes = handle.readBytes(Math.min(end, file.size) - start);
      return Promise.resolve({ value: Object.assign(bytes, { size: bytes.length }), done: end >= file.size });
    },
  });
}

export async function pickVideo(): Promise<PickedVideo | undefined> {
  const asset = (await getDocumentAsync({ type: 'video/*' })).assets?.[0];
  return asset && { ...asset, content: new File(asset.uri), reading: { fileReader: { openFile } } };
}
