import { readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { accounts } from '@rollbook/contract/accounts';
import { home } from '@rollbook/contract/home';
import { members } from '@rollbook/contract/members';
import { payments } from '@rollbook/contract/payments';
import { directory } from '@rollbook/contract/profiles';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { migration } from '#platform';
import { clientOf, PASSWORD } from '#test';
import {
  contentsAt,
  digestOf,
  emptyPlaces,
  filesUnder,
  installationAt,
  keptReleases,
  restoreInto,
  unpackRelease,
} from '../../../test/backing-up';
import { startServer } from '../../../test/start-server';
import { openDatabase } from '../../platform/database/database';
import { afterBackupIfOlder, backUpToFile, headerOf, listCopies, openBackupFile, openCopy, restore } from '.';

const emptyPlace = emptyPlaces(onTestFinished);

function rowsIn(folder) {
  const connection = new Sqlite(join(folder, 'rollbook.sqlite'));
  const tables = connection.prepare(
    `select name from sqlite_schema where type = 'table' and name not like 'sqlite%'`,
  );
  const keyOf = connection
    .prepare(`select group_concat('"' || name || '"') from pragma_table_info(?) where pk`)
    .pluck();
  const read = (table) => connection.prepare(`select * from "${table}" order by ${keyOf.get(table)}`).all();
  const { migrations: _, ...rows } = Object.fromEntries(
    tables
      .pluck()
      .all()
      .map((table) => [table, read(table)]),
  );
  connection.close();
  return rows;
}

// A migration that rewrites or moves data on purpose says here what it expects instead.
test.each(keptReleases())('the data folder of release %s opens whole', async (name) => {
  const place = await emptyPlace('sqlite');
  const folder = place.ROLLBOOK_DATA;
  await unpackRelease(name, folder);
  const [rows, files] = [rowsIn(folder), {}];
  for (const { path } of await filesUnder(join(folder, 'files')))
    files[relative(join(folder, 'files'), path)] = digestOf(await readFile(path));

  // The day on which it was made, since its memberships run out.
  const now = rows.files.at(-1).uploaded_at;
  const server = await startServer({ now, environment: { ...place, DATABASE_URL: '', ROLLBOOK_SECRET: '' } });
  onTestFinished(() => server.close());
  expect(rowsIn(folder)).toMatchObject(rows);
  expect((await contentsAt(place)).files).toEqual(files);
  expect(rows.files.filter(({ storage_path: key }) => !files[key])).toEqual([]);

  const { accessToken } = await server.visitor.call(accounts.signIn, {
    email: 'owner@example.org',
    password: PASSWORD,
  });
  const owner = clientOf(server.url, { slug: 'demo', token: () => accessToken });
  await owner.call(home.get);
  for (const list of [members.list, payments.list])
    expect((await owner.call(list, { limit: 20 })).items).toHaveLength(20);
  const { photo } = (await owner.call(directory.list, { limit: 100 })).items.find((person) => person.photo);
  expect(Object.values(files)).toContain(digestOf((await owner.download(photo.url)).bytes));
});

/** A server with a community, and its installation as a release with one more migration would find it. */
async function beforeAnUpgrade() {
  const server = await startServer();
  onTestFinished(() => server.close());
  await server.community();
  const today = await installationAt(server.environment);
  const motto = migration('9999-motto', (schema) =>
    schema.addColumn('communities', 'motto', 'text', 'Onward'),
  );
  const next = { ...today, migrations: [...today.migrations, motto] };
  const migrate = async () => (await openDatabase(next.settings, next.migrations, next.log)).engine.close();
  const { engine } = server.runtime.database;
  const hasMotto = async () =>
    (await engine.read(engine.columnsSql, [])).rows.some(({ columnName }) => columnName === 'motto');
  return { today, next, migrate, hasMotto, shelf: await today.adapters.backupStore('folder') };
}

test('one backup is taken before an upgrade, however many servers start at once', async () => {
  const { today, next, migrate, hasMotto, shelf } = await beforeAnUpgrade();
  await afterBackupIfOlder(today, () => Promise.resolve());
  expect(await listCopies(shelf)).toEqual([]);

  await Promise.all([1, 2, 3].map(() => afterBackupIfOlder(next, migrate)));
  expect(await hasMotto()).toBe(true);
  expect(await listCopies(shelf)).toMatchObject([{ reason: 'upgrade' }]);
  // It is the way back: the older release restores it.
  const { rows } = await contentsAt(await restoreInto(await emptyPlace('sqlite'), await openCopy(shelf)));
  expect(rows.communities).toEqual([expect.not.stringContaining('Onward')]);
});

test('data is not upgraded if that backup fails', async () => {
  const { next, migrate, hasMotto, shelf } = await beforeAnUpgrade();
  const full = { ...shelf, put: () => Promise.reject(new Error('The disk is full.')) };
  const adapters = { ...next.adapters, backupStore: () => Promise.resolve(full) };
  await expect(afterBackupIfOlder({ ...next, adapters }, migrate)).rejects.toThrow(
    /not upgraded.* disk is full/,
  );
  expect(await hasMotto()).toBe(false);
});

test("an older release's backup is migrated as it is restored, and a newer one's is refused", async () => {
  const { today, next, migrate } = await beforeAnUpgrade();
  const [older, newer] = ['older', 'newer'].map((name) => join(today.settings.ROLLBOOK_DATA, name));
  await backUpToFile(today, older);
  await migrate();
  await backUpToFile(next, newer);

  const place = await emptyPlace();
  await expect(restoreInto(place, newer)).rejects.toThrow('made by a newer release');

  const backup = await openBackupFile(older);
  const target = await installationAt({ ...place, ROLLBOOK_SECRET: (await headerOf(backup)).secret });
  await restore({ ...target, migrations: next.migrations }, backup);
  await expect(openDatabase(target.settings, today.migrations, target.log)).rejects.toThrow('newer release');
  const { engine } = await openDatabase(target.settings, next.migrations, target.log);
  onTestFinished(() => engine.close());
  expect((await engine.read('select motto from communities', [])).rows).toEqual([{ motto: 'Onward' }]);
});
