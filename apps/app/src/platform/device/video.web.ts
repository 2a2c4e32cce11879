import { getDocumentAsync } from 'expo-document-picker';
import type * as Native from './video';

export const isPictureInPictureSupported: typeof Native.isPictureInPictureSupported = () =>
  document.pictureInPictureEnabled;

export const pickVideo: typeof Native.pickVideo = async () => {
  const file = (await getDocumentAsync({ type: ['video/*', '.mkv'], base64: false })).assets?.[0]?.file;
  return file && { name: file.name, lastModified: file.lastModified, content: file, reading: {} };
};
