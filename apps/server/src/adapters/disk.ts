import { createWriteStream, openAsBlob } from 'node:fs';
import { mkdir, open, rm, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { LIMITS } from '@rollbook/contract/limits';
import { Refusal, type FileStore } from '#platform';

export function diskFileStore(root: string): FileStore {
  const remove = (key: string) => rm(join(root, key), { force: true });
  return {
    remove,
    read: async (key) => (await open(join(root, key))).createReadStream(),
    openAsBlob: (key) => openAsBlob(join(root, key)),

    async put(key, bytes) {
      const path = join(root, key);
      const firstNewFolder = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      const { bavail, bsize } = await statfs(root);
      if (bavail * bsize < LIMITS.diskReserveBytes) {
        throw new Refusal('storage_full', "The server's disk is nearly full, so it takes no more files.");
      }
      try {
        await pipeline(Buffer.isBuffer(bytes) ? [bytes] : bytes, createWriteStream(path, { flush: true }));
        await syncFolders(dirname(path), dirname(firstNewFolder ?? path));
      } catch (error) {
        await remove(key);
        throw error;
      }
    },
  };
}

/** A new name survives a power cut only once the folder that holds it is synced. Windows has no such call. */
async function syncFolders(innermost: string, outermost: string) {
  if (process.platform === 'win32') return;
  const folder = await open(innermost);
  await folder.sync().finally(() => folder.close());
  if (innermost !== outermost) await syncFolders(dirname(innermost), outermost);
}
