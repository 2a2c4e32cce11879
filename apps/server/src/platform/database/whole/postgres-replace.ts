import type pg from 'pg';
import type { Logger } from 'pino';
import { databaseOn } from '../database';
import type { Engine } from '../engine';
import { openPostgres, runnerFor } from '../postgres';
import type { Replacement, Table } from '.';
import { quoted } from './parts';

/** Migrations name every primary key, which tells their tables from those of an extension. */
export const OUR_TABLES = `select conrelid from pg_constraint where contype = 'p' and conname ~ '_key$'
  and connamespace = (select oid from pg_namespace where nspname = current_schema())`;

// Each of these selects statements: one to `run` before the rows go in, and one to `undo` it afterwards.

const OLD_DATA = `select 1 as step, 'drop table ' || string_agg(conrelid::regclass::text, ', ') as run
    from (${OUR_TABLES}) as ours having count(*) > 0
  union select 2, 'drop function ' || tgfoid::regprocedure from pg_trigger
    where tgrelid in (${OUR_TABLES}) and not tgisinternal
  order by step`;

/** Foreign keys have cycles, triggers would log every row as a change, and indexes are quicker made at the end. */
const OBSTACLES = `select case contype when 'f' then 1 else 2 end as step,
    format('alter table %s drop constraint %I', conrelid::regclass, conname) as run,
    format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as undo
    from pg_constraint where conrelid in (${OUR_TABLES}) and contype in ('f', 'p')
  union all select 3, format('drop index %s', indexrelid::regclass), pg_get_indexdef(indexrelid)
    from pg_index where indrelid in (${OUR_TABLES}) and not indisprimary
  union all select 4, format('alter table %1$s disable trigger user; delete from %1$s', conrelid::regclass),
    format('alter table %1$s enable trigger user; analyze %1$s', conrelid::regclass)
    from (${OUR_TABLES}) as ours where conrelid != 'migrations'::regclass
  order by step`;

export async function typesOfColumns(client: pg.Client) {
  const { rows } = await client.query<{ name: string; types: Record<string, string> }>(
    `select relname as name, json_object_agg(attname, format_type(atttypid, null) order by attnum) as types
      from pg_class join pg_attribute on attrelid = pg_class.oid and attnum > 0 and not attisdropped
      where pg_class.oid in (${OUR_TABLES}) group by relname order by relname`,
  );
  return new Map(rows.map(({ name, types }) => [name, types]));
}

/** One transaction, so a failure or a kill leaves the old tables as they were. */
export async function replacePostgres(client: pg.Client, url: string, replacement: Replacement, log: Logger) {
  const dialect = await openPostgres(url, log);
  await dialect.close();
  const run = runnerFor(client);
  const engine: Engine = {
    ...dialect,
    read: run,
    transaction: (work) => work(run),
    close: () => client.end(),
  };

  async function runAll(query: string) {
    const { rows } = await client.query<{ run: string; undo: string }>(query);
    for (const statement of rows) await client.query(statement.run);
    return rows;
  }

  await client.query(`begin; ${engine.migrationLockSql}`);
  await runAll(OLD_DATA);
  await databaseOn(engine, replacement.madeBy, log);
  const types = await typesOfColumns(client);
  const obstacles = await runAll(OBSTACLES);
  for await (const { table, rows } of replacement.parts)
    await insert(client, table, types.get(table.name), rows);
  for (const { undo } of obstacles.reverse()) await client.query(undo);
  const database = await databaseOn(engine, replacement.migrations, log);
  await replacement.settle(database.handle(run, 'all communities'));
  await client.query('commit');
}

async function insert(
  client: pg.Client,
  table: Table,
  typeOf: Record<string, string> | undefined,
  rows: string,
) {
  const types = table.columns.map((column) => typeOf?.[column] ?? 'text');
  await client.query(
    `insert into ${quoted(table.name)} (${table.columns.map(quoted).join()})
      select ${types.map((type, at) => `(value ->> ${at})::${type}`).join()} from jsonb_array_elements($1)`,
    [storable(rows, types)],
  );
}

/** SQLite takes a NUL or half a surrogate pair, and PostgreSQL does not. One such character must not stop a move. */
function storable(rows: string, types: string[]) {
  if (!/\\u(0000|d[89a-f])/i.test(rows)) return rows;
  const mend = (_: string, value: unknown) =>
    typeof value === 'string' ? value.toWellFormed().replaceAll('\0', '\uFFFD') : value;
  const mendJson = (value: unknown, at: number) =>
    types[at] === 'jsonb' && typeof value === 'string' ? JSON.stringify(JSON.parse(value, mend)) : value;
  return JSON.stringify((JSON.parse(rows, mend) as unknown[][]).map((row) => row.map(mendJson)));
}
