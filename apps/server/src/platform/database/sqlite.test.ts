import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { testServer } from '#test';
import { everyRow } from './every-row';
import { insertAll } from './insert-all';
import { openSqlite } from './sqlite';

const server = await testServer();
const MEGABYTE = 1024 ** 2;

test('the log is copied into the database and starts over while writes keep coming', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'rollbook-'));
  const errors = [];
  const engine = openSqlite(folder, pino({}, { write: (line) => errors.push(line) }));
  onTestFinished(() => engine.close().then(() => rm(folder, { recursive: true })));

  await engine.transaction((run) => run('create table blobs (bytes)', []));
  let written = 0;
  do await engine.transaction((run) => run('insert into blobs values (zeroblob(?))', [MEGABYTE]));
  while (
    (written += MEGABYTE) < (await stat(join(folder, 'rollbook.sqlite-wal'))).size &&
    written < 500 * MEGABYTE
  );

  expect((await stat(join(folder, 'rollbook.sqlite-wal'))).size).toBeLessThanOrEqual(written);
  expect((await engine.read('select sum(length(bytes)) as size from blobs', [])).rows).toEqual([
    { size: written },
  ]);
  expect(errors).toEqual([]);
});

const onSqlite = test.runIf(server.runtime.database.engine.name === 'sqlite');

onSqlite('each batch of a whole table is read from where the last one ended', async () => {
  const guild = await server.community();
  const chapters = Array.from({ length: 1001 }, (_, at) => ({
    id: `${at}`,
    name: `${at}`,
    sortName: `${at}`,
  }));
  await guild.transaction(({ db }) => insertAll(db, 'chapters', chapters));
  const { db } = guild.context();
  const sizes = [];
  for await (const rows of everyRow(db, 'chapters')) sizes.push(rows.length);
  const { sql } = JSON.parse(server.logs.at(-1));
  const { rows } = await db.run(`explain query plan ${sql}`, sql.match(/\?/g));
  expect([sizes, rows.map(({ detail }) => detail)]).toEqual([
    [1000, 1],
    [expect.stringContaining('AND id>?')],
  ]);
});

onSqlite.each(['email', 'sortName', 'number'])(
  'hundreds of people are looked up by %s without reading the roll',
  async (column) => {
    const { db } = (await server.community()).context();
    const values = Array.from({ length: 250 }, (_, at) => String(at));
    const { sql, parameters } = db
      .selectFrom('memberships')
      .selectAll()
      .where(column, 'in', values)
      .compile();
    const { rows } = await db.run(`explain query plan ${sql}`, parameters);
    expect(rows[0].detail).toMatch(/(email|sort_name|number)=\?/);
  },
);
