import type { BackupPlace } from '@rollbook/contract/backups';
import { textsIn, type Context, type Migration, type Snapshot } from '#platform';

/** What backups work on. Unlike a context it needs no open database, so the data may be any release's, or missing. */
export type Installation = Pick<Context, 'settings' | 'adapters' | 'log' | 'now'>;
export type Settings = Installation['settings'];

export interface Release {
  migrations: Migration[];
}

/** The first community, which every copy of one installation's data has in common. */
export interface Origin {
  id: string;
  createdAt: string;
}

export async function originIn(snapshot: Snapshot): Promise<Origin | undefined> {
  const [[id, createdAt] = []] = (await textsIn(snapshot, 'communities', ['id', 'created_at'])).sort();
  return id && createdAt ? { id, createdAt } : undefined;
}

export const migrationsIn = async (snapshot: Snapshot) =>
  (await textsIn(snapshot, 'migrations', ['name'])).flat();

/** How data that these migrations made stands to this release. */
export function ageOfData(applied: string[], { migrations }: Release) {
  if (applied.some((name) => !migrations.some((known) => known.name === name))) return 'newer';
  return applied.length < migrations.length ? 'older' : 'current';
}

export const placesIn = ({ BACKUP_KEEP, BACKUP_S3_BUCKET }: Settings): BackupPlace[] => [
  ...(BACKUP_KEEP > 0 ? ['folder' as const] : []),
  ...(BACKUP_S3_BUCKET ? ['bucket' as const] : []),
];
