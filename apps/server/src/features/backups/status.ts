import type { backups, BackupPlace } from '@rollbook/contract/backups';
import type { Output } from '@rollbook/contract/operation';
import { backupFolderOf, readServerValue, withDeadline, type Context } from '#platform';
import { areOnOneDisk } from './disk';
import { placesIn, type Installation, type Origin, type Settings } from './installation';
import { backupJobs, firstCommunity, NEXT_BACKUP } from './jobs';
import { describeRestore } from './restore/confirm';
import { listCopies } from './shelf/copies';
import { UNENCRYPTED } from './shelf/series';
import { lastFileBackup } from './to-file';

const DAY_MS = 24 * 60 * 60 * 1000;
const STALE_AFTER_DAYS = 2;
const LISTING_SECONDS = 5;

type Warning = Output<typeof backups.status>['warnings'][number];
const grave = (text: string): Warning => ({ text, isGrave: true });
const mild = (text: string): Warning => ({ text, isGrave: false });

const ONE_DISK = 'Every backup is on the same disk as the data, and would be lost with it.';

/** What the settings alone show to be unsafe. */
export async function riskInSettings(settings: Settings) {
  if (settings.BACKUP_S3_BUCKET) return undefined;
  if (settings.BACKUP_KEEP === 0) return 'Nightly backups are turned off by the setting BACKUP_KEEP.';
  return (await areOnOneDisk(settings.ROLLBOOK_DATA, backupFolderOf(settings)))
    ? `${ONE_DISK} Set BACKUP_S3_BUCKET, or set BACKUP_FOLDER to a folder on another disk.`
    : undefined;
}

/** The copies that are really there, and what is wrong with them. */
export async function surveyBackups({ settings, adapters, now }: Installation, origin: Origin) {
  const warnings: Warning[] = [];
  const daysSince = (instant: string) => Math.floor((Date.parse(now) - Date.parse(instant)) / DAY_MS);

  async function copiesIn(place: BackupPlace) {
    if (!placesIn(settings).includes(place)) return undefined;
    try {
      const listing = listCopies(await adapters.backupStore(place), origin);
      return (await withDeadline(LISTING_SECONDS, listing)).map((copy) => ({ ...copy, place }));
    } catch (error) {
      warnings.push(grave(`The backup ${place} cannot be read. ${(error as Error).message}`));
      return undefined;
    }
  }
  const [near, far] = await Promise.all([copiesIn('folder'), copiesIn('bucket')]);
  const copies = [...(near ?? []), ...(far ?? [])].sort((a, b) => b.takenAt.localeCompare(a.takenAt));
  const instants = [copies[0]?.takenAt ?? [], (await lastFileBackup(settings)) ?? []].flat();
  const lastAt = instants.sort().at(-1) ?? null;

  const age = daysSince(lastAt ?? origin.createdAt);
  const advice = 'Run "rollbook backup" to take one now, or to see why it fails.';
  if (age >= STALE_AFTER_DAYS)
    warnings.push(
      grave(`${lastAt ? `The last backup is ${age} days old.` : 'There is no backup.'} ${advice}`),
    );
  else if (far?.[0] && daysSince(far[0].takenAt) >= STALE_AFTER_DAYS)
    warnings.push(grave(`The last off-site copy is ${daysSince(far[0].takenAt)} days old. ${advice}`));
  else if (far?.length === 0) warnings.push(mild(`No copy is off-site yet. ${advice}`));

  const risk = await riskInSettings(settings);
  if (risk) warnings.push(mild(risk));
  const [lost, ...more] = copies[0]?.missing ?? [];
  if (lost) warnings.push(mild(spellMissing([lost, ...more])));
  return { copies, lastAt, warnings };
}

export const spellMissing = ([first = '', ...more]: string[]) =>
  `The storage has lost ${first}${more.length > 0 ? ` and ${more.length} more` : ''}, which the backup therefore lacks.`;

export async function describeBackups(ctx: Context): Promise<Output<typeof backups.status>> {
  const [origin, jobs, restore, nextAt] = await Promise.all([
    firstCommunity(ctx),
    backupJobs(ctx),
    describeRestore(ctx),
    readServerValue(ctx, NEXT_BACKUP),
  ]);
  const { copies = [], lastAt = null, warnings = [] } = origin ? await surveyBackups(ctx, origin) : {};
  const isOn = placesIn(ctx.settings).length > 0 && !restore;
  return {
    lastAt,
    nextAt: isOn ? (nextAt ?? null) : null,
    isRunning: !restore && jobs.some(({ lastError }) => !lastError),
    failure: jobs[0]?.lastError?.replace(/^\w*Error: /, '') ?? null,
    copies: copies.map((copy) => ({ ...copy, isEncrypted: copy.series !== UNENCRYPTED })),
    warnings,
    restore,
    can: { backUp: isOn },
  };
}
