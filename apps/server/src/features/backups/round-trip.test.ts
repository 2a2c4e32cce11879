import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { afterAll, expect, test } from 'vitest';
import { onPostgres } from '#test';
import {
  asRestored,
  contentsAt,
  emptyPlaces,
  installationAt,
  keptReleases,
  restoreInto,
  unpackRelease,
} from '../../../test/backing-up';
import { backUpToFile } from '.';

const removals = [];
const emptyPlace = emptyPlaces((remove) => removals.push(remove));
afterAll(async () => {
  for (const remove of removals) await remove();
});

const AWKWARD = 'Zoë\'s "𝒳"\\u0000\\\n\t\u2028 $1';
const SAMPLES = {
  TEXT: AWKWARD,
  INTEGER: 2 ** 53 - 1,
  INT: 1,
  ANY: JSON.stringify({ b: [1.5, null], a: AWKWARD }),
};

function inSqlite({ ROLLBOOK_DATA }, work) {
  const connection = new Sqlite(join(ROLLBOOK_DATA, 'rollbook.sqlite'));
  const result = work((sql, ...values) => {
    const statement = connection.prepare(sql);
    return statement.reader ? statement.all(values) : statement.run(values);
  });
  connection.close();
  return result;
}

/** Gives a row of this table, and makes one of awkward values if the sample association has none. */
function someRow(run, table) {
  const [existing] = run(`select * from "${table}" order by 1 limit 1`);
  if (existing) return existing;
  const row = Object.fromEntries(
    run(`pragma table_info("${table}")`).map(({ name, type }) => [name, SAMPLES[type]]),
  );
  for (const link of run(`pragma foreign_key_list("${table}")`))
    row[link.from] = someRow(run, link.table)[link.to];
  run(`insert into "${table}" values (${Object.keys(row).fill('?')})`, ...Object.values(row));
  return row;
}

const sample = await emptyPlace('sqlite');
await unpackRelease(keptReleases().at(-1), sample.ROLLBOOK_DATA);
const tables = Object.keys((await contentsAt(sample)).rows);
inSqlite(sample, (run) => tables.map((table) => someRow(run, table)));
const original = await contentsAt(sample);

const takenAt = '2030-01-02T03:00:00.000Z';

async function move(source, engine) {
  const path = join((await emptyPlace('sqlite')).ROLLBOOK_DATA, 'backup');
  const { missing } = await backUpToFile(await installationAt(source, () => Date.parse(takenAt)), path);
  expect(missing).toEqual([]);
  const target = await restoreInto(await emptyPlace(engine), path);
  expect(await contentsAt(target)).toEqual(asRestored(original, takenAt));
  return target;
}

test('the source has rows in every table, and pictures, documents and videos', () => {
  expect(tables.filter((table) => original.rows[table].length === 0)).toEqual([]);
  expect(original.rows.files.join()).toMatch(/(?=.*"image\/)(?=.*"application\/pdf)(?=.*"video\/)/);
});

test('from SQLite to SQLite, every row, file, index and trigger is the same', async () => {
  const shapeOf = (environment) =>
    inSqlite(environment, (run) => [
      run('select name, sql from sqlite_schema order by name'),
      run('select * from sqlite_stat1 order by tbl, idx'),
      run('pragma foreign_key_check'),
    ]);
  const fresh = await emptyPlace('sqlite');
  await contentsAt(fresh);
  expect(shapeOf(await move(sample, 'sqlite'))).toEqual(shapeOf(fresh));
});

async function shapeInPostgres({ DATABASE_URL }) {
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  const ours = 'select oid from pg_class where relnamespace = current_schema()::regnamespace';
  const { rows } = await client.query(`select replace(line, current_schema(), '') as line from (
      select conname || pg_get_constraintdef(oid) as line from pg_constraint where conrelid in (${ours})
      union all select pg_get_indexdef(indexrelid) from pg_index where indrelid in (${ours})
      union all select tgenabled::text || pg_get_triggerdef(oid) from pg_trigger where tgrelid in (${ours}) and not tgisinternal
    ) as shape order by 1`);
  await client.end();
  return rows;
}

test.runIf(onPostgres)('and from SQLite to PostgreSQL, on to PostgreSQL, and back to SQLite', async () => {
  const grown = await move(sample, 'postgres');
  const fresh = await emptyPlace('postgres');
  await contentsAt(fresh);
  expect(await shapeInPostgres(grown)).toEqual(await shapeInPostgres(fresh));
  await move(await move(grown, 'postgres'), 'sqlite');
});

test.runIf(onPostgres)('a character that only SQLite can store does not stop the move', async () => {
  inSqlite(sample, (run) => run('update communities set about = ?, sections_off = ?', 'a\0b', '["\\ud83d"]'));
  const path = join(sample.ROLLBOOK_DATA, 'backup');
  await backUpToFile(await installationAt(sample), path);
  const { rows } = await contentsAt(await restoreInto(await emptyPlace('postgres'), path));
  expect(JSON.parse(rows.communities[0])).toMatchObject({ about: 'a\uFFFDb', sectionsOff: ['\uFFFD'] });
});
