import { Image } from 'expo-image';

export async function clearPictures() {
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
