import { createReadStream } from 'node:fs';
import { readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { conflict, notFound, syncFolders, withBackupLock } from '#platform';
import { checkRoom, unlessMissing } from './disk';
import { readArchive, writeArchive } from './format/archive';
import { passphraseCipher } from './format/cipher';
import { drain } from './format/tar';
import { requireOrigin } from './take';
import type { Installation, Settings } from './installation';
import { withSource, type Source } from './source';

export const readInLargeChunks = (path: string) => createReadStream(path, { highWaterMark: 1024 * 1024 });

/** One file that holds everything. It gets its name only once it has been read back whole. */
export async function backUpToFile(
  installation: Installation,
  path: string,
  { passphrase, replace }: { passphrase?: string; replace?: boolean } = {},
) {
  const { settings, now } = installation;
  await checkTarget(path, replace);
  await requireOrigin(settings);
  const cipher = passphrase ? await passphraseCipher(passphrase) : undefined;
  const partial = `${path}.partial`;
  const missing: string[] = [];

  async function write({ header, parts, files: keys, neededBytes }: Source) {
    await rm(partial, { force: true });
    await checkRoom(dirname(path), await neededBytes());
    const files = readFiles(installation, keys, missing);
    try {
      const archive = writeArchive({ header: { ...header, holdsFiles: true }, parts, files }, cipher);
      await writeFile(partial, archive, { flag: 'wx', mode: 0o600, flush: true });
      await drain(readArchive(readInLargeChunks(partial), cipher));
      await rename(partial, path);
      await syncFolders(dirname(path));
    } finally {
      await rm(partial, { force: true });
    }
  }

  await withBackupLock(settings, () => withSource(installation, write));
  // The note is only for `doctor`, and a full disk is a good reason to be taking this backup.
  await writeFile(noteIn(settings), now, { mode: 0o600 }).catch(() => undefined);
  return { sizeBytes: (await stat(path)).size, missing };
}

async function checkTarget(path: string, replace = false) {
  if (!(await stat(dirname(path)).catch(unlessMissing)))
    throw notFound(`There is no folder ${dirname(path)}.`);
  const existing = await stat(path).catch(unlessMissing);
  if (existing && !existing.isFile()) throw conflict(`${path} is not a file. Name the file to write.`);
  if (existing?.size && !replace) throw conflict(`${path} exists. Choose another name, or add --replace.`);
}

/** A file that is already lost must not cost the backup of all the rest. */
async function* readFiles(
  { adapters: { fileStore } }: Installation,
  keys: Iterable<string>,
  missing: string[],
) {
  for (const key of keys) {
    const bytes = await fileStore.read(key).catch(unlessMissing);
    if (bytes) yield { path: key, size: (await fileStore.openAsBlob(key)).size, bytes };
    else missing.push(key);
  }
}

const noteIn = ({ ROLLBOOK_DATA }: Settings) => join(ROLLBOOK_DATA, 'last-backup');

/** When a backup was last written to a file, wherever that is now. */
export async function lastFileBackup(settings: Settings) {
  const noted = await readFile(noteIn(settings), 'utf8').catch(() => '');
  return Date.parse(noted) ? noted : undefined;
}
