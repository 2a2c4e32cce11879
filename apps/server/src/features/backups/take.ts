import type { BackupPlace, BackupReason } from '@rollbook/contract/backups';
import { finishRestore, later, Refusal, withBackupLock, withSnapshot } from '#platform';
import { addCopy } from './shelf/add';
import { listCopies, type Copy } from './shelf/copies';
import {
  ageOfData,
  migrationsIn,
  originIn,
  placesIn,
  type Installation,
  type Release,
  type Settings,
} from './installation';
import { nothingToBackUp } from './source';

/** The least between two nightly copies. */
export const HOURS_BETWEEN_NIGHTS = 6;

export async function requireOrigin(settings: Settings) {
  await finishRestore(settings);
  const origin = await withSnapshot(settings, originIn);
  if (!origin) throw nothingToBackUp(settings);
  return origin;
}

/** Adds a copy to each place. A failure in one does not keep it from the other. */
export async function takeCopies(installation: Installation, reason: BackupReason) {
  const { settings, adapters, now } = installation;
  const origin = await requireOrigin(settings);
  const taken: (Copy & { place: BackupPlace })[] = [];
  const failures: unknown[] = [];
  // Trying a night again for the sake of one place must not push older nights out of the other.
  const isTonights = (copy: Copy) =>
    copy.reason === 'nightly' &&
    copy.takenAt > later(now, { hours: -HOURS_BETWEEN_NIGHTS / 2 }) &&
    copy.takenAt <= now;

  await withBackupLock(settings, async () => {
    for (const place of placesIn(settings)) {
      try {
        const store = await adapters.backupStore(place);
        if (reason === 'nightly' && (await listCopies(store, origin)).some(isTonights)) continue;
        taken.push({ ...(await addCopy(installation, origin, place, reason)), place });
      } catch (error) {
        failures.push(error);
      }
    }
  });
  if (failures.length > 0) throw failures[0];
  return taken;
}

/** `open` migrates. Where that would change existing data, a copy comes first, and others who start meanwhile wait. */
export async function afterBackupIfOlder<T>(installation: Installation & Release, open: () => Promise<T>) {
  const { settings, log } = installation;
  await finishRestore(settings);
  const originIfOlder = () =>
    withSnapshot(settings, async (snapshot) =>
      ageOfData(await migrationsIn(snapshot), installation) === 'older' ? originIn(snapshot) : undefined,
    );
  if (!(await originIfOlder())) return open();
  log.info('An older release wrote this data. It is upgraded once any backup has finished');

  return withBackupLock(settings, async () => {
    const [origin, [place]] = [await originIfOlder(), placesIn(settings)];
    if (origin && place) {
      await addCopy(installation, origin, place, 'upgrade').catch((error: unknown) => {
        throw new Refusal(
          'unavailable',
          `The data was not upgraded, since no backup could be taken first. ${(error as Error).message}`,
        );
      });
    }
    return open();
  });
}
