import { existsSync } from 'node:fs';
import { stat, statfs } from 'node:fs/promises';
import { dirname } from 'node:path';
import { LIMITS } from '@rollbook/contract/limits';
import { Refusal } from '#platform';

const MB = 1024 * 1024;

export const spellSize = (bytes: number) =>
  bytes < 1000 * MB ? `${Math.ceil(bytes / MB)} MB` : `${(bytes / MB / 1024).toFixed(1)} GB`;

/** A folder that is yet to be made will be on the disk of the nearest one that exists. */
export const nearestExisting = (path: string): string =>
  existsSync(path) || dirname(path) === path ? path : nearestExisting(dirname(path));

export async function freeBytesAt(path: string) {
  const { bavail, bsize } = await statfs(nearestExisting(path));
  return bavail * bsize;
}

export async function checkRoom(folder: string, bytes: number) {
  const [needed, free] = [bytes + LIMITS.diskReserveBytes, await freeBytesAt(folder)];
  if (free < needed)
    throw new Refusal(
      'storage_full',
      `This needs about ${spellSize(needed)} of free space at ${folder}, which has ${spellSize(free)}.`,
    );
}

export async function areOnOneDisk(...folders: string[]) {
  const found = await Promise.all(folders.map((folder) => stat(nearestExisting(folder))));
  return new Set(found.map(({ dev }) => dev)).size === 1;
}

export function unlessMissing(error: unknown): undefined {
  if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
}
