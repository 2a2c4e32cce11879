import { createHash } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { DOCUMENTS } from '@rollbook/contract/files';
import { pino } from 'pino';
import { extract } from 'tar';
import { headerOf, openBackupFile, restore } from '#features/backups';
import { recordFile, storeFile } from '#features/files';
import { temporaryInstallation } from '../dev/installation';
import { drawPdf } from '../dev/pictures';
import { findInstallation, openApp } from '../src/app';
import { readSettings } from '../src/platform/settings';

export const PASSPHRASE = 'seven lamps of architecture';
export const givePassphrase = () => Promise.resolve(PASSPHRASE);

const quietly = { log: pino({ level: 'error' }) };

/** As the command line finds it. */
export const installationAt = (environment, clock) =>
  findInstallation(readSettings(environment), { ...quietly, clock });

/** Makes empty installations, on the engine of this run unless told otherwise, and gives `remove` to `cleanUp`. */
export function emptyPlaces(cleanUp) {
  return async (engine) => {
    const url = engine === 'sqlite' ? undefined : process.env.TEST_DATABASE_URL;
    const { environment, remove } = await temporaryInstallation(url);
    cleanUp(remove);
    return environment;
  };
}

/** Takes a path or an open backup. Gives the environment, with the backup's secret where it needs one. */
export async function restoreInto(place, source, options) {
  const backup = typeof source === 'string' ? await openBackupFile(source, givePassphrase) : source;
  const environment = { ...place };
  if (place.DATABASE_URL) environment.ROLLBOOK_SECRET = (await headerOf(backup)).secret;
  await restore(await installationAt(environment), backup, options);
  return environment;
}

const withSortedKeys = (_, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

export const digestOf = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** Every row and every stored file, read as the server reads them and not as a backup does. */
export async function contentsAt(environment) {
  const { database, adapters, close } = await openApp(readSettings(environment), quietly);
  const { read, columnsSql } = database.engine;
  const contents = { rows: {}, files: {} };
  for (const table of new Set((await read(columnsSql, [])).rows.map(({ tableName }) => tableName))) {
    if (table.startsWith('sqlite_')) continue;
    const { rows } = await read(`select * from "${table}"`, []);
    contents.rows[table] = rows.map((row) => JSON.stringify(row, withSortedKeys)).sort();
  }
  for await (const { key } of adapters.fileStore.list())
    contents.files[key] = digestOf(await buffer(await adapters.fileStore.read(key)));
  await close();
  return contents;
}

/** The same contents with the differences that a restore is meant to make. */
export function asRestored({ rows, files }, takenAt) {
  const hold = JSON.stringify({ name: 'restored from', value: takenAt });
  const ended = { sign_ins: [], push_devices: [], codes: [], arriving_files: [], change_log: [] };
  return { files, rows: { ...rows, ...ended, server_values: [...rows.server_values, hold].sort() } };
}

export async function addDocument(guild, words = 'Diploma') {
  const file = await storeFile(guild.context(), 'a.pdf', drawPdf(words), { kinds: DOCUMENTS });
  await guild.transaction((tx) => recordFile(tx, file));
  return file;
}

/** Has the store list a file as larger than any disk. Gives the way to undo that. */
export function inflate(fileStore, { storagePath }) {
  const { list } = fileStore;
  fileStore.list = () => [{ key: storagePath, sizeBytes: 2 ** 52 }];
  return () => (fileStore.list = list);
}

/** The files under a folder, each with its path. */
export async function filesUnder(folder) {
  const paths = (await readdir(folder, { recursive: true })).map((name) => join(folder, name));
  const found = await Promise.all(paths.map(async (path) => Object.assign(await stat(path), { path })));
  return found.filter((entry) => entry.isFile());
}

export async function flipByte(path) {
  const bytes = await readFile(path);
  bytes[bytes.length >> 1] ^= 1;
  await writeFile(path, bytes);
}

const RELEASES = join(import.meta.dirname, 'releases');
export const keptReleases = () =>
  readdirSync(RELEASES).sort((a, b) => a.localeCompare(b, 'en', { numeric: true }));
export const unpackRelease = (name, cwd) => extract({ file: join(RELEASES, name), cwd, brotli: true });
