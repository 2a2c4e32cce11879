import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { Logger } from 'pino';
import { Refusal } from '../../refusal';
import type { Settings } from '../../settings';
import { openDatabase } from '../database';
import { fixStatistics } from '../sqlite-statistics';
import type { Replacement } from '.';
import { quoted } from './parts';
import { stageIn, swapIn } from './swap';

/** Builds the new database beside the old one, which nothing touches until the two change places. */
export async function replaceSqlite(settings: Settings, replacement: Replacement, log: Logger) {
  const stage = stageIn(settings.ROLLBOOK_DATA);
  const staged = { ...settings, ROLLBOOK_DATA: stage.newData };
  const clear = () => rm(stage.folder, { recursive: true, force: true });
  await clear();
  try {
    await (await openDatabase(staged, replacement.madeBy, log)).engine.close();
    await fill(join(stage.newData, 'rollbook.sqlite'), replacement.parts);
    const database = await openDatabase(staged, replacement.migrations, log);
    await database.engine
      .transaction((run) => replacement.settle(database.handle(run, 'all communities')))
      .finally(() => database.engine.close());
    // Closing empties the log into the database, but says nothing if it cannot.
    if (existsSync(join(stage.newData, 'rollbook.sqlite-wal')))
      throw new Refusal('storage_full', 'The restored database could not be finished. Is the disk full?');
    if (!settings.ROLLBOOK_SECRET)
      await writeFile(join(stage.newData, 'secret'), replacement.secret, { mode: 0o600, flush: true });
    await swapIn(settings.ROLLBOOK_DATA);
  } finally {
    await clear();
  }
}

/** Foreign keys have cycles, and triggers would log every row as a change, so both are off. Indexes come last. */
async function fill(path: string, parts: Replacement['parts']) {
  const connection = new Sqlite(path);
  try {
    connection.exec('pragma foreign_keys = off; pragma journal_mode = memory; pragma synchronous = full');
    connection.exec('pragma cache_size = -32000; begin');
    const objects = connection
      .prepare<[], { type: string; name: string; sql: string }>(
        `select type, name, sql from sqlite_schema
          where name not like 'sqlite%' and tbl_name != 'migrations' order by rowid`,
      )
      .all();
    const additions = objects.filter(({ type }) => type === 'index' || type === 'trigger');
    for (const { type, name } of additions) connection.exec(`drop ${type} ${quoted(name)}`);
    // Any rows that a migration adds are in the backup too.
    for (const { type, name } of objects)
      if (type === 'table') connection.exec(`delete from ${quoted(name)}`);

    for await (const { table, rows } of parts) {
      const values = table.columns.map((_, at) => `value ->> ${at}`);
      const target = `${quoted(table.name)} (${table.columns.map(quoted).join()})`;
      connection.prepare(`insert into ${target} select ${values.join()} from jsonb_each(?)`).run(rows);
    }

    for (const { sql } of additions) connection.exec(sql);
    fixStatistics(connection);
    connection.exec('commit');
  } finally {
    connection.close();
  }
}
