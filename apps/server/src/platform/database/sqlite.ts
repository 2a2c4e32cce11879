import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { SqliteAdapter, SqliteQueryCompiler, type SelectModifierNode } from 'kysely';
import type { Logger } from 'pino';
import { Refusal } from '../refusal';
import { sqliteTriggers } from './change-log';
import type { Engine, Run } from './engine';
import { readingAside } from './sqlite-aside';
import { Checkpoints } from './sqlite-checkpoints';
import { columnTypes, runnerFor } from './sqlite-statements';
import { fixStatistics } from './sqlite-statistics';
import { isBusy, SqliteWriter } from './sqlite-writer';

const CACHE_KB = { writing: 48_000, spare: 2000 };

class Compiler extends SqliteQueryCompiler {
  protected override visitSelectModifier(node: SelectModifierNode) {
    // There is one writer, so FOR UPDATE and SKIP LOCKED have nothing to do.
    if (node.modifier === 'Distinct') super.visitSelectModifier(node);
  }
}

export function openSqlite(folder: string, log: Logger): Engine {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const path = join(folder, 'rollbook.sqlite');
  const writing = new Sqlite(path);
  for (const pragma of [
    'journal_mode = WAL',
    'synchronous = FULL',
    'foreign_keys = ON',
    'busy_timeout = 0',
  ]) {
    writing.pragma(pragma);
  }
  const spare = new Sqlite(path, { readonly: true });
  writing.exec(`pragma cache_size = -${CACHE_KB.writing}; pragma temp_store = memory`);
  spare.exec(`pragma cache_size = -${CACHE_KB.spare}; pragma temp_store = memory`);
  // A commit empties the cache of every other connection, so reads use the writing one whenever it is free.
  const snapshots = { between: sharedSnapshot(writing), during: sharedSnapshot(spare) };
  const writer = new SqliteWriter(writing, {
    beforeBegin: snapshots.between.end,
    afterCommit() {
      snapshots.during.end();
      checkpoints.afterCommit();
    },
  });
  const checkpoints = new Checkpoints(writing, writer, log);
  const write = runnerFor(writing, writer.noteWrite);
  const aside = readingAside(path);

  return {
    name: 'sqlite',
    Compiler,
    adapter: new SqliteAdapter(),
    columnTypes,
    tableOptions: { usual: 'strict', mostlyKey: 'strict, without rowid' },
    columnsSql: `select t.name as table_name, c.name as column_name, c.type
      from sqlite_schema t, pragma_table_info(t.name) c where t.type = 'table'`,
    keySql: 'select name from pragma_table_info(?) where pk > 0 order by pk',
    logChangesSql: sqliteTriggers,
    migrationLockSql: 'select 1',
    afterMigrating: () => fixStatistics(writing),
    read: (sql, parameters) => snapshots[writer.isWriting ? 'during' : 'between'].read(sql, parameters),
    readAside: aside.read,
    transaction: (work) => writer.transaction(() => work(write)),
    async close() {
      await writer.idle();
      await Promise.all([checkpoints.close(), aside.close()]);
      spare.close();
      writing.close();
    },
  };
}

/** Claims the folder for this server. The operating system lets go when the process ends, however it ends. */
export function claimFolder(folder: string): { release: () => void } {
  const lock = new Sqlite(join(folder, 'server.lock'), { timeout: 0 });
  try {
    lock.exec('begin exclusive');
  } catch (error) {
    lock.close();
    throw isBusy(error)
      ? new Refusal('conflict', `Another Rollbook server is already using ${folder}.`)
      : error;
  }
  return { release: () => lock.close() };
}

/** Reads in one turn of the event loop share a snapshot, since taking one costs more than most reads. A commit ends it. */
function sharedSnapshot(connection: Sqlite.Database) {
  const run = runnerFor(connection);
  let isTaken = false;
  function end() {
    if (isTaken && connection.inTransaction) connection.exec('commit');
    isTaken = false;
  }
  const read: Run = (sql, parameters) => {
    if (!isTaken && connection.open) {
      connection.exec('begin');
      isTaken = true;
      setImmediate(end);
    }
    return run(sql, parameters);
  };
  return { read, end };
}
