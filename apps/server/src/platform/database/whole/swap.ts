import { existsSync } from 'node:fs';
import { open, readdir, rename, rm, rmdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from '../../settings';

// A database and its secret must change together, and no system call renames two files. So both are made ready in
// `restoring/new`, and renaming `restoring` to `restored` is the commit. From then on, whoever comes next finishes the swap.

/** What is swapped in, with what belongs to the old one. */
const SWAPPED = { secret: [''], 'rollbook.sqlite': ['-wal', '-shm', ''] };

export const stageIn = (data: string) => ({
  folder: join(data, 'restoring'),
  newData: join(data, 'restoring', 'new'),
});

export async function swapIn(data: string) {
  const stage = stageIn(data);
  await syncFolders(stage.newData, stage.folder);
  await rename(stage.folder, join(data, 'restored'));
  await syncFolders(data);
  await finishSwap(data);
}

/** Call before opening the data, in case a restore was killed in its last moment. */
export async function finishRestore({ ROLLBOOK_DATA: data }: Settings) {
  if (!existsSync(join(data, 'restored'))) return;
  const claim = (await import('../sqlite')).claimFolder(data);
  await finishSwap(data).finally(() => claim.release());
}

async function finishSwap(data: string) {
  const aside = join(data, 'restored');
  for (const [name, endings] of Object.entries(SWAPPED)) {
    if (!existsSync(join(aside, 'new', name))) continue;
    for (const old of endings.map((ending) => name + ending))
      if (existsSync(join(data, old))) await rename(join(data, old), join(aside, old));
    await rename(join(aside, 'new', name), join(data, name));
  }
  await syncFolders(aside, data);
  await rm(join(aside, 'new'), { recursive: true, force: true });
  if ((await readdir(aside)).length === 0) await rmdir(aside);
  else await rename(aside, join(data, `replaced-${new Date().toISOString().replace(/[:.]/g, '')}`));
}

/** Windows has no such call. */
export async function syncFolders(...paths: string[]) {
  for (const path of process.platform === 'win32' ? [] : paths) {
    const folder = await open(path);
    await folder.sync().finally(() => folder.close());
  }
}
