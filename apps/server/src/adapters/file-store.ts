import { join } from 'node:path';
import type { BackupPlace } from '@rollbook/contract/backups';
import { conflict } from '#platform';
import { backupFolderOf, offSiteBucketIn } from '../platform/backup-settings';
import type { Settings } from '../platform/settings';
import { bucketIn } from '../platform/storage-settings';
import { diskFileStore } from './disk';

/** The store of uploads that the settings name. */
export async function openFileStore(settings: Settings) {
  const bucket = bucketIn(settings);
  if (bucket) return (await import('./s3')).s3FileStore(bucket);
  return diskFileStore(join(settings.ROLLBOOK_DATA, 'files'));
}

export async function openBackupStore(settings: Settings, place: BackupPlace) {
  if (place === 'folder') return diskFileStore(backupFolderOf(settings));
  const bucket = offSiteBucketIn(settings);
  if (!bucket) throw conflict('The setting BACKUP_S3_BUCKET must name the bucket of the off-site copies.');
  return (await import('./s3')).s3FileStore(bucket);
}
