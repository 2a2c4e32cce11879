import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import type { Settings } from '../../settings';
import { isBusy } from '../sqlite-writer';
import type { Lock, Snapshot, WholeDatabase } from '.';
import { asSource, PART_BYTES, quoted, toPart } from './parts';
import { replaceSqlite } from './sqlite-replace';

const EXCLUSIVELY = 'pragma journal_mode = memory; begin exclusive';

/** Migrations name every primary key, which tells their tables from those of any other tool. */
const TABLES = `select t.name, json_group_array(c.name order by c.cid) as columns
  from sqlite_schema t, pragma_table_info(t.name) c
  where t.type = 'table' and t.sql like '%key" primary key%' group by t.name`;

const promised = <T>(work: () => T) => new Promise<T>((resolve) => resolve(work()));

export function wholeSqlite(settings: Settings): WholeDatabase {
  const pathOf = (name: string) => join(settings.ROLLBOOK_DATA, name);
  return {
    openSnapshot: () => promised(() => openSnapshot(pathOf('rollbook.sqlite'))),
    tryBackupLock: () => promised(() => tryLock(pathOf('backup.lock'), EXCLUSIVELY)),
    isBeingBackedUp: () => promised(() => isLocked(pathOf('backup.lock'), 'pragma schema_version')),
    async tryClaim() {
      await mkdir(settings.ROLLBOOK_DATA, { recursive: true, mode: 0o700 });
      return isOpen(pathOf('rollbook.sqlite')) ? undefined : tryLock(pathOf('server.lock'), EXCLUSIVELY);
    },
    replace: (replacement, log) => replaceSqlite(settings, replacement, log),
  };
}

function tryLock(path: string, statements: string) {
  const connection = new Sqlite(path, { timeout: 0 });
  try {
    connection.exec(statements);
    return { release: () => void connection.close() } satisfies Lock;
  } catch (error) {
    connection.close();
    if (isBusy(error)) return undefined;
    throw error;
  }
}

function isLocked(path: string, statements: string) {
  if (!existsSync(path)) return false;
  const lock = tryLock(path, statements);
  lock?.release();
  return !lock;
}

/** A command such as `import` has the database open without claiming the folder. */
function isOpen(path: string) {
  try {
    return isLocked(path, 'pragma locking_mode = exclusive; begin exclusive');
  } catch {
    // It is too damaged for anyone to be using it, which is a good reason for a restore.
    return false;
  }
}

function openSnapshot(path: string): Snapshot {
  // A read-only connection would leave its journal files behind.
  const connection = new Sqlite(existsSync(path) ? path : ':memory:');
  try {
    connection.exec('pragma query_only = on; begin');
    const tables = connection.prepare<[], { name: string; columns: string }>(TABLES).all();
    const count = (pragma: string) => connection.pragma(pragma, { simple: true }) as number;
    return {
      tables: tables.map(({ name, columns }) => ({ name, columns: JSON.parse(columns) as string[] })),
      sizeBytes: () => promised(() => (count('page_count') - count('freelist_count')) * count('page_size')),
      read: (from, columns) => readParts(connection, from, columns),
      async findDamage() {
        const verdict = await promised(() => connection.pragma('quick_check(1)', { simple: true }) as string);
        return verdict === 'ok' ? undefined : verdict;
      },
      close: () => promised(() => void connection.close()),
    };
  } catch (error) {
    connection.close();
    throw error;
  }
}

async function* readParts(connection: Sqlite.Database, from: string, columns: string[]) {
  const query = `select json_array(${columns.map(quoted).join()}) from ${asSource(from)}`;
  const rows: string[] = [];
  let size = 0;
  for (const row of connection.prepare<[], string>(query).pluck().iterate()) {
    rows.push(row);
    if ((size += row.length) < PART_BYTES) continue;
    yield toPart(rows.splice(0));
    size = 0;
    await setImmediate();
  }
  if (rows.length > 0) yield toPart(rows);
}
