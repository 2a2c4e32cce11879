import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { videoFiles } from '@rollbook/contract/video-files';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { deleteFiles } from '#features/files';
import { migration } from '#platform';
import { onPostgres, testServer } from '#test';
import {
  addDocument,
  contentsAt,
  emptyPlaces,
  givePassphrase,
  inflate,
  installationAt,
  PASSPHRASE,
  restoreInto,
} from '../../../test/backing-up';
import { billFor } from '../../../test/paying';
import { backUpToFile, checkBackup, headerOf, openBackupFile, restore } from '.';
import { writeArchive } from './format/archive';

const server = await testServer();
const guild = await server.community({ name: 'Guild of Surveyors' });
const document = await addDocument(guild);
const installation = await installationAt(server.environment);
const { fileStore } = installation.adapters;
const emptyPlace = emptyPlaces(onTestFinished);

let made = 0;
const newPath = () => join(server.environment.ROLLBOOK_DATA, `backup-${++made}`);

async function backUp(options, from = installation) {
  const path = newPath();
  return { path, ...(await backUpToFile(from, path, options)) };
}

const { path: first } = await backUp();
const check = async (path, ask) => checkBackup(installation, await openBackupFile(path, ask));

async function checkBytes(bytes, ask) {
  const path = newPath();
  await writeFile(path, bytes);
  return check(path, ask).finally(() => rm(path));
}

describe('a backup while serving', () => {
  test('is of one instant', async () => {
    let [raised, isDone] = [0, false];
    await billFor(guild, guild.owner);
    const raising = (async () => {
      for (; !isDone; raised++) await billFor(guild, guild.owner);
    })();
    const { path } = await backUp().finally(() => (isDone = true));
    await raising;

    const { rows } = await contentsAt(await restoreInto(await emptyPlace('sqlite'), path));
    expect(rows.bills.length).toBeLessThanOrEqual(raised);
    expect([JSON.parse(rows.books).lastBill, rows.entries.length]).toEqual([
      rows.bills.length,
      rows.bills.length,
    ]);
  });

  test('holds a file that is deleted meanwhile, which goes from the store afterwards', async () => {
    const { id, storagePath } = await addDocument(guild);
    let deleting;
    async function openAsBlob(key) {
      await (deleting ??= guild.transaction((tx) => deleteFiles(tx, [id])).then(server.runJobs));
      return fileStore.openAsBlob(key);
    }
    const adapters = { ...installation.adapters, fileStore: { ...fileStore, openAsBlob } };
    const { path, missing } = await backUp({}, { ...installation, adapters });
    expect(missing).toEqual([]);
    expect((await readFile(path)).includes(`files/${storagePath}`)).toBe(true);

    server.clock.advance({ minutes: 5 });
    await server.runJobs();
    await expect(fileStore.read(storagePath)).rejects.toMatchObject({ code: 'ENOENT' });
  });

  test('leaves out an unfinished upload, and names a file that was already lost', async () => {
    const upload = await (
      await guild.faculty()
    ).call(videoFiles.begin, { name: 'Talk.mp4', sizeBytes: 1000 });
    const lost = await addDocument(guild);
    await fileStore.remove(lost.storagePath);
    const { path, missing } = await backUp();
    await guild.transaction((tx) => deleteFiles(tx, [lost.id, upload.id]));

    expect(missing).toEqual([lost.storagePath]);
    const { rows, files } = await contentsAt(await restoreInto(await emptyPlace('sqlite'), path));
    expect(rows.files.map((row) => JSON.parse(row).id)).toEqual([document.id, lost.id]);
    expect([rows.video_files, Object.keys(files)]).toEqual([[], [document.storagePath]]);
  });

  test('is for its owner alone, and can be encrypted', async () => {
    const { path } = await backUp({ passphrase: PASSPHRASE });
    const { secret } = await headerOf(await openBackupFile(first));
    for (const file of [first, path]) expect((await stat(file)).mode & 0o777).toBe(0o600);
    const bytes = await readFile(path);
    expect([bytes.includes(secret), bytes.includes('%PDF')]).toEqual([false, false]);

    expect(await check(path, givePassphrase)).toMatchObject({ secret });
    await expect(check(path, () => 'another passphrase')).rejects.toThrow('passphrase does not fit');
    await expect(checkBytes(bytes.subarray(0, -1), givePassphrase)).rejects.toThrow('damaged or incomplete');
  });

  test('checks for room first, and writes over no file unasked', async () => {
    await expect(backUpToFile(installation, first)).rejects.toThrow('add --replace');
    const deflate = inflate(fileStore, document);
    await expect(backUpToFile(installation, first, { replace: true })).rejects.toThrow(
      /needs about .* free space/,
    );
    deflate();
    await check(first);
  });
});

describe('a restore', () => {
  test('notices any byte that was changed, and any cut', async () => {
    const whole = await readFile(first);
    await fc.assert(
      fc.asyncProperty(fc.nat(whole.length - 1), fc.integer({ min: 1, max: 255 }), async (at, bits) => {
        const changed = Buffer.from(whole);
        changed[at] ^= bits;
        for (const bytes of [changed, whole.subarray(0, at)])
          await expect(checkBytes(bytes)).rejects.toThrow(
            /damaged or incomplete|not a Rollbook backup|newer release/,
          );
      }),
      { numRuns: 40 },
    );
    await expect(checkBytes('Name,E-mail\n'.repeat(100))).rejects.toThrow('not a Rollbook backup');
  });

  test('refuses a later format, and what the disk has no room for, before it writes anything', async () => {
    const [header, place] = [await check(first), await emptyPlace('sqlite')];
    async function restoreWith(changes) {
      const path = newPath();
      await writeFile(path, writeArchive({ header: { ...header, ...changes }, parts: [] }));
      return restoreInto(place, path);
    }
    await expect(restoreWith({ format: 2 })).rejects.toThrow('newer release');
    await expect(restoreWith({ databaseBytes: 2 ** 52 })).rejects.toThrow(/needs about .* free space/);
    expect(await readdir(place.ROLLBOOK_DATA)).toEqual([]);
  });

  test('refuses while a server runs on the data, or with another secret', async () => {
    await expect(restoreInto(server.environment, first, { replace: true })).rejects.toThrow(
      'running on this data',
    );
    const other = await installationAt({ ...(await emptyPlace()), ROLLBOOK_SECRET: 'x'.repeat(32) });
    await expect(restore(other, await openBackupFile(first))).rejects.toThrow('Set ROLLBOOK_SECRET');
  });

  test('replaces data only when asked, and leaves it whole if it fails at the last step', async () => {
    const place = await restoreInto(await emptyPlace(), first);
    const before = await contentsAt(place);
    await guild.record({ name: 'Late Comer' });
    const { path } = await backUp();
    await expect(restoreInto(place, path)).rejects.toThrow('already holds data');

    const target = await installationAt(place);
    const migrations = [
      ...target.migrations,
      migration('9999-fails', () => Promise.reject(new Error('No good'))),
    ];
    await expect(
      restore({ ...target, migrations }, await openBackupFile(path), { replace: true }),
    ).rejects.toThrow('No good');
    expect(await contentsAt(place)).toEqual(before);

    await target.adapters.fileStore.put(document.storagePath, Buffer.from('spoilt'));
    await restoreInto(place, path, { replace: true });
    const after = await contentsAt(place);
    expect(after.rows.memberships.join()).toContain('Late Comer');
    expect(after.files).toEqual(before.files);
  });

  test.skipIf(onPostgres)('replaces a database that cannot be read, and sets it aside', async () => {
    const place = await emptyPlace();
    const folder = place.ROLLBOOK_DATA;
    await writeFile(join(folder, 'rollbook.sqlite'), 'rubble'.repeat(1000));
    await expect(restoreInto(place, first)).rejects.toThrow('already holds data');
    await restoreInto(place, first, { replace: true });
    expect((await contentsAt(place)).rows.communities).toHaveLength(1);
    const aside = (await readdir(folder)).find((name) => name.startsWith('replaced-'));
    expect(await readFile(join(folder, aside, 'rollbook.sqlite'), 'utf8')).toContain('rubble');
  });

  test.skipIf(onPostgres)(
    'killed between the secret and the database, is finished by the next start',
    async () => {
      const [old, restored] = [await emptyPlace(), await restoreInto(await emptyPlace(), first)];
      await contentsAt(old);
      const expected = await contentsAt(restored);
      const at = (...names) => join(old.ROLLBOOK_DATA, ...names);
      await mkdir(at('restored/new'), { recursive: true });
      await rename(at('secret'), at('restored/secret'));
      await rename(join(restored.ROLLBOOK_DATA, 'secret'), at('secret'));
      await rename(join(restored.ROLLBOOK_DATA, 'rollbook.sqlite'), at('restored/new/rollbook.sqlite'));

      expect((await contentsAt(old)).rows).toEqual(expected.rows);
      expect(existsSync(at('restored'))).toBe(false);
    },
  );
});
