import { join } from 'node:path';
import type { Settings } from '../platform/settings';
import { bucketIn } from '../platform/storage-settings';
import { diskFileStore } from './disk';

/** The store of uploads that the settings name. */
export async function openFileStore(settings: Settings) {
  const bucket = bucketIn(settings);
  if (bucket) return (await import('./s3')).s3FileStore(bucket);
  return diskFileStore(join(settings.ROLLBOOK_DATA, 'files'));
}
