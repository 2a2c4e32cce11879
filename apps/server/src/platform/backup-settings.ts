import { join, resolve } from 'node:path';
import { z } from 'zod';
import { bucketIn, STORAGE_SETTINGS } from './storage-settings';

export const PASSPHRASE_LENGTH = 12;

function whole(least: number, most: number) {
  const rule = `must be a number from ${least} to ${most}`;
  return z.coerce.number(rule).int(rule).min(least, rule).max(most, rule);
}

export const BACKUP_SETTINGS = {
  BACKUP_FOLDER: z
    .string()
    .transform((folder) => resolve(folder))
    .optional(),
  BACKUP_KEEP: whole(0, 365).default(3),
  BACKUP_HOUR: whole(0, 23).default(3),
  BACKUP_PASSPHRASE: z
    .string()
    .min(PASSPHRASE_LENGTH, `must be at least ${PASSPHRASE_LENGTH} characters long`)
    .optional(),
  BACKUP_S3_KEEP: whole(1, 365).default(14),
  BACKUP_S3_BUCKET: STORAGE_SETTINGS.S3_BUCKET,
  BACKUP_S3_ENDPOINT: STORAGE_SETTINGS.S3_ENDPOINT,
  BACKUP_S3_REGION: STORAGE_SETTINGS.S3_REGION,
  BACKUP_S3_PREFIX: STORAGE_SETTINGS.S3_PREFIX,
  BACKUP_S3_ACCESS_KEY_ID: STORAGE_SETTINGS.S3_ACCESS_KEY_ID,
  BACKUP_S3_SECRET_ACCESS_KEY: STORAGE_SETTINGS.S3_SECRET_ACCESS_KEY,
};

type Given = z.output<z.ZodObject<typeof BACKUP_SETTINGS & typeof STORAGE_SETTINGS>>;

export const backupFolderOf = (settings: Given & { ROLLBOOK_DATA: string }) =>
  settings.BACKUP_FOLDER ?? join(settings.ROLLBOOK_DATA, 'backups');

export const offSiteBucketIn = (settings: Given) =>
  bucketIn({
    S3_BUCKET: settings.BACKUP_S3_BUCKET,
    S3_ENDPOINT: settings.BACKUP_S3_ENDPOINT,
    S3_REGION: settings.BACKUP_S3_REGION,
    S3_PREFIX: settings.BACKUP_S3_PREFIX,
    S3_ACCESS_KEY_ID: settings.BACKUP_S3_ACCESS_KEY_ID,
    S3_SECRET_ACCESS_KEY: settings.BACKUP_S3_SECRET_ACCESS_KEY,
  });

export function checkOffSite(settings: Given, check: z.RefinementCtx) {
  if (!settings.BACKUP_S3_BUCKET) return;
  const object = (message: string) => check.addIssue({ code: 'custom', path: ['BACKUP_S3_BUCKET'], message });
  const [copies, uploads] = [offSiteBucketIn(settings), bucketIn(settings)];
  if (!copies) object('needs BACKUP_S3_ACCESS_KEY_ID and BACKUP_S3_SECRET_ACCESS_KEY');
  if (!settings.BACKUP_PASSPHRASE) object('needs BACKUP_PASSPHRASE, since no copy leaves unencrypted');
  // Among the uploads, copies would be cleared away as files that nothing names.
  const isSameBucket = copies && uploads?.name === copies.name && uploads.endpoint === copies.endpoint;
  if (isSameBucket && copies.prefix.startsWith(uploads.prefix))
    object('must not be the bucket of the uploads, unless S3_PREFIX and BACKUP_S3_PREFIX keep them apart');
}
