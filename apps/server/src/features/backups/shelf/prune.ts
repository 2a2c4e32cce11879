import { later, openDiskSet, type FileStore } from '#platform';
import { unlessMissing } from '../disk';
import { Damaged } from '../format/damaged';
import type { Origin } from '../installation';
import { archiveKey, filesNamedBy, labelKey, listCopies, poolOf, type Copy } from './copies';
import { encryptedSeriesOf, keyOf, type Series } from './series';

/** For copies that were asked for, and for those before an upgrade. Neither kind pushes out a nightly one. */
const OTHERS_KEPT = { count: 2, days: 30 };

async function keysOfCopies(store: FileStore, owner: string) {
  const keys = [];
  for await (const { key } of store.list(`copies/${owner}`)) keys.push(key);
  // Labels sort before their archives, so a copy stops being one before it is taken apart.
  return keys.sort();
}

/** What a backup that failed, or was killed, has left. */
export async function removeUnfinished(store: FileStore, owner: string) {
  const keys = await keysOfCopies(store, owner);
  for (const key of keys) if (!keys.includes(key.replace(/\.\w+$/, '.json'))) await store.remove(key);
}

/** Removes the copies that `newest` has made old, and then the files and keys that only they needed. */
export async function prune(store: FileStore, origin: Origin, newest: Copy & Series, nights: number) {
  const { owner, takenAt } = newest;
  const kept: Copy[] = [newest];
  for (const copy of await listCopies(store, origin)) {
    const alike = kept.filter(({ reason }) => reason === copy.reason).length;
    const isRecent = copy.takenAt > later(takenAt, { days: -OTHERS_KEPT.days });
    const isWanted = copy.reason === 'nightly' ? alike < nights : alike < OTHERS_KEPT.count && isRecent;
    if (isWanted && copy.name !== newest.name) kept.push(copy);
  }

  const keptKeys = kept.flatMap((copy) => [labelKey(copy), archiveKey(copy)]);
  for (const key of await keysOfCopies(store, owner)) if (!keptKeys.includes(key)) await store.remove(key);
  await prunePools(store, newest, kept);
  for await (const old of encryptedSeriesOf(store, owner))
    if (!kept.some(({ series }) => series === old.series)) await store.remove(keyOf(old));
}

async function prunePools(store: FileStore, current: Series, kept: Copy[]) {
  const needed = await openDiskSet();
  /** Where a copy cannot be read, it may need any file of its pool. */
  const spared = new Set(kept.filter(({ series }) => series !== current.series).map(poolOf));
  try {
    for (const copy of kept.filter(({ series }) => series === current.series)) {
      try {
        for await (const key of filesNamedBy(store, copy, current.cipher)) needed.add(poolOf(copy) + key);
      } catch (error) {
        if (!(error instanceof Damaged)) unlessMissing(error);
        spared.add(poolOf(copy));
      }
    }
    for await (const { key } of store.list(`pool/${current.owner}`))
      if (!needed.has(key) && ![...spared].some((pool) => key.startsWith(pool))) await store.remove(key);
  } finally {
    needed.close();
  }
}
