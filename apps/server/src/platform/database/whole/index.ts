import { setTimeout } from 'node:timers/promises';
import type { Logger } from 'pino';
import type { Settings } from '../../settings';
import type { Db } from '../database';
import type { Migration } from '../migrate';

// The database as a whole, whichever release made it: to copy it, look it over or replace it. Names are the engine's own.

export { finishRestore, syncFolders } from './swap';

export interface Table {
  name: string;
  columns: string[];
}

/** The database at one instant, on a connection of its own. Opening it migrates nothing and creates nothing. */
export interface Snapshot {
  /** Those that migrations made. */
  tables: Table[];
  sizeBytes(): Promise<number>;
  /**
   * A table or a subquery, in parts of about `PART_BYTES`. Each is the JSON of a list of rows, and a row is a list in
   * which a boolean is 0 or 1, and a JSON value is its text.
   */
  read(from: string, columns: string[]): AsyncIterable<string>;
  /** Reads every page, where that is not a database server's business. */
  findDamage(): Promise<string | undefined>;
  close(): Promise<void>;
}

export interface Replacement {
  secret: string;
  /** The migrations that made the rows' tables, and those of this release. */
  madeBy: Migration[];
  migrations: Migration[];
  parts: AsyncIterable<{ table: Table; rows: string }>;
  /** Runs once the rows are in and migrated, before anyone else can see them. */
  settle: (db: Db) => Promise<void>;
}

export interface Lock {
  release(): Promise<void> | void;
}

export interface WholeDatabase {
  openSnapshot(): Promise<Snapshot>;
  /** Nothing while another process has it. Either lock ends with its process, however that ends. */
  tryBackupLock(): Promise<Lock | undefined>;
  isBeingBackedUp(db: Db): Promise<boolean>;
  /** Keeps servers out. Nothing while one is running. */
  tryClaim(): Promise<Lock | undefined>;
  /** All or nothing. The caller holds the claim. */
  replace(replacement: Replacement, log: Logger): Promise<void>;
}

export const wholeDatabase = async (settings: Settings): Promise<WholeDatabase> =>
  settings.DATABASE_URL
    ? (await import('./postgres')).wholePostgres(settings.DATABASE_URL)
    : (await import('./sqlite')).wholeSqlite(settings);

export async function withSnapshot<T>(settings: Settings, work: (snapshot: Snapshot) => Promise<T>) {
  const snapshot = await (await wholeDatabase(settings)).openSnapshot();
  return work(snapshot).finally(() => snapshot.close());
}

/** Text columns of a small table, which need not exist. */
export async function textsIn(snapshot: Snapshot, table: string, columns: string[]) {
  const parts: string[][][] = [];
  if (snapshot.tables.some(({ name }) => name === table))
    for await (const part of snapshot.read(table, columns)) parts.push(JSON.parse(part) as string[][]);
  return parts.flat();
}

/** Backups, upgrades and restores take turns, across all servers and commands. */
export async function withBackupLock<T>(settings: Settings, work: () => Promise<T>) {
  const database = await wholeDatabase(settings);
  let lock;
  while (!(lock = await database.tryBackupLock())) await setTimeout(250);
  try {
    return await work();
  } finally {
    await lock.release();
  }
}

/** Whoever removes stored files asks first: a backup that is under way may have a row that still names them. */
export const isBeingBackedUp = async ({ settings, db }: { settings: Settings; db: Db }) =>
  (await wholeDatabase(settings)).isBeingBackedUp(db);
