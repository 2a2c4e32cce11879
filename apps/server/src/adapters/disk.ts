import { createWriteStream, openAsBlob } from 'node:fs';
import { mkdir, open, readdir, rm, stat, statfs } from 'node:fs/promises';
import { dirname, join, posix } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { LIMITS } from '@rollbook/contract/limits';
import type { DataStore } from '@tus/server';
import { Refusal, type FileStore } from '#platform';

export function diskFileStore(root: string): FileStore {
  const pathOf = (key: string) => join(root, key);
  /** tus keeps what it knows of an upload beside it. */
  const forgetUpload = (key: string) => rm(`${pathOf(key)}.json`, { force: true });

  let tusStore: Promise<DataStore> | undefined;
  const uploads = () =>
    (tusStore ??= import('./disk-uploads').then(({ DiskUploads }) => new DiskUploads({ directory: root })));

  async function remove(key: string) {
    await Promise.all([rm(pathOf(key), { force: true }), forgetUpload(key)]);
  }

  /** Gives the outermost folder that it had to make. */
  async function makeRoom(key: string, sizeBytes = 0) {
    const firstNewFolder = await mkdir(dirname(pathOf(key)), { recursive: true, mode: 0o700 });
    const { bavail, bsize } = await statfs(root);
    if (bavail * bsize - sizeBytes < LIMITS.diskReserveBytes) {
      throw new Refusal('storage_full', "The server's disk is nearly full, so it takes no more files.");
    }
    return firstNewFolder;
  }

  async function* list(folder = ''): ReturnType<FileStore['list']> {
    for (const name of (await readdir(pathOf(folder)).catch(unlessMissing)) ?? []) {
      const key = posix.join(folder, name);
      const entry = await stat(pathOf(key)).catch(unlessMissing);
      if (entry?.isDirectory()) yield* list(key);
      else if (entry) yield { key, sizeBytes: entry.size, modifiedAt: entry.mtime.toISOString() };
    }
  }

  return {
    list,
    remove,
    uploads,
    read: async (key, range) => (await open(pathOf(key))).createReadStream(range),
    openAsBlob: (key) => openAsBlob(pathOf(key)),
    locate: (key) => Promise.resolve(pathOf(key)),

    async put(key, bytes) {
      const path = pathOf(key);
      const firstNewFolder = await makeRoom(key);
      try {
        await pipeline(
          Buffer.isBuffer(bytes) ? [bytes] : bytes,
          createWriteStream(path, { flush: true, mode: 0o600 }),
        );
        await syncFolders(dirname(path), dirname(firstNewFolder ?? path));
      } catch (error) {
        await remove(key);
        throw error;
      }
    },

    async beginUpload(id, size) {
      await makeRoom(id, size);
      const { Upload } = await import('@tus/server');
      await (await uploads()).create(new Upload({ id, size, offset: 0 }));
    },

    async sealUpload(key) {
      const file = await open(pathOf(key), 'r+');
      await file.sync().finally(() => file.close());
      await forgetUpload(key);
      await syncFolders(dirname(pathOf(key)), dirname(root));
    },
  };
}

function unlessMissing(error: unknown): undefined {
  if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
}

/** A new name survives a power cut only once the folder that holds it is synced. Windows has no such call. */
async function syncFolders(innermost: string, outermost: string) {
  if (process.platform === 'win32') return;
  const folder = await open(innermost);
  await folder.sync().finally(() => folder.close());
  if (innermost !== outermost) await syncFolders(dirname(innermost), outermost);
}
