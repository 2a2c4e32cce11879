import { randomBytes } from 'node:crypto';
import { crc32 } from 'node:zlib';
import type { BackupPlace, BackupReason } from '@rollbook/contract/backups';
import { backupFolderOf, openDiskSet, sideBySide, type DiskSet, type FileStore } from '#platform';
import { checkRoom, unlessMissing } from '../disk';
import { readArchive, writeArchive } from '../format/archive';
import { Damaged } from '../format/damaged';
import { seal, unseal } from '../format/envelope';
import { drain } from '../format/tar';
import type { Installation, Origin } from '../installation';
import { withSource, type Source } from '../source';
import { archiveKey, ownerOf, poolOf, writeLabel, type Copy } from './copies';
import { prune, removeUnfinished } from './prune';
import { currentSeries, type Series } from './series';

const FILES_AT_ONCE = 4;
const DAY_MS = 24 * 60 * 60 * 1000;
/** Within so many nights, every file in the pool is read back once. Providers charge for reading from a bucket. */
const NIGHTS_TO_CHECK_ALL = { folder: 1, bucket: 30 };

interface Shelf extends Series {
  place: BackupPlace;
  store: FileStore;
  pooled: DiskSet;
}

/** Takes a copy, reads it back, and only then lets old ones go. The caller holds the backup lock. */
export async function addCopy(
  installation: Installation,
  origin: Origin,
  place: BackupPlace,
  reason: BackupReason,
) {
  const { settings, adapters } = installation;
  const store = await adapters.backupStore(place);
  await removeUnfinished(store, ownerOf(origin));
  const series = await currentSeries(store, ownerOf(origin), settings.BACKUP_PASSPHRASE);
  const pooled = await openDiskSet();
  try {
    for await (const { key } of store.list(poolOf(series))) pooled.add(key.slice(poolOf(series).length));
    const copy = await withSource(installation, (source) =>
      writeCopy(installation, { ...series, place, store, pooled }, source, reason),
    );
    const nights = place === 'folder' ? settings.BACKUP_KEEP : settings.BACKUP_S3_KEEP;
    await prune(store, origin, { ...copy, cipher: series.cipher }, nights);
    return copy;
  } finally {
    pooled.close();
  }
}

async function writeCopy(installation: Installation, shelf: Shelf, source: Source, reason: BackupReason) {
  const { store, owner, series, cipher } = shelf;
  const { header, parts, files } = source;
  const { takenAt } = header;
  if (shelf.place === 'folder')
    await checkRoom(backupFolderOf(installation.settings), await source.neededBytes(shelf.pooled));

  const name = [takenAt.slice(0, 16).replace(':', ''), reason, randomBytes(2).toString('hex')].join('-');
  const key = archiveKey({ owner, name });
  try {
    await store.put(key, writeArchive({ header: { ...header, holdsFiles: false }, parts }, cipher));
    await drain(readArchive(await store.read(key), cipher));
    const { size: sizeBytes } = await store.openAsBlob(key);
    const missing = await fillPool(installation, shelf, files);
    const copy: Copy = { owner, name, takenAt, reason, series, sizeBytes, missing };
    await writeLabel(store, copy);
    return copy;
  } catch (error) {
    await removeUnfinished(store, owner).catch(() => undefined);
    throw error;
  }
}

/** A stored file never changes, so its key tells whether the pool has it. Gives the files that are nowhere. */
async function fillPool({ adapters, now }: Installation, shelf: Shelf, files: DiskSet) {
  const { store, cipher, pooled, place } = shelf;
  const night = Math.floor(Date.parse(now) / DAY_MS);
  const readBack = async (key: string) => drain(unseal(await store.read(poolOf(shelf) + key), cipher));
  const missing: string[] = [];

  async function isSafe(key: string) {
    if (!pooled.has(key)) return false;
    try {
      if ((crc32(key) + night) % NIGHTS_TO_CHECK_ALL[place] === 0) await readBack(key);
      return true;
    } catch (error) {
      if (error instanceof Damaged) return false;
      throw error;
    }
  }

  const waiting = files[Symbol.iterator]();
  async function work() {
    for (const key of waiting) {
      if (await isSafe(key)) continue;
      const bytes = await adapters.fileStore.read(key).catch(unlessMissing);
      if (!bytes) missing.push(key);
      else await store.put(poolOf(shelf) + key, seal(bytes, cipher)).then(() => readBack(key));
    }
  }
  await sideBySide(FILES_AT_ONCE, work);
  return missing;
}
