import type { DefaultQueryCompiler, DialectAdapter, QueryResult } from 'kysely';

export type ColumnKind = 'text' | 'integer' | 'boolean' | 'json';

/** Runs one statement. Rows come back with camelCase keys and each value decoded by its column's kind. */
export type Run = (sql: string, parameters: readonly unknown[]) => Promise<QueryResult<unknown>>;

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
  name: 'sqlite' | 'postgres';
  Compiler: typeof DefaultQueryCompiler;
  adapter: DialectAdapter;
  columnTypes: Record<ColumnKind, string>;
  /** `mostlyKey` is for a table that is little more than its key, and is best stored in that key's order. */
  tableOptions: { usual: string; mostlyKey: string };
  /** Selects `tableName`, `columnName` and `type` for every column. */
  columnsSql: string;
  /** Selects the `name` of each column in the primary key of the table that is its parameter, in order. */
  keySql: string;
  /** Keeps a second process from migrating at the same time. */
  migrationLockSql: string;
  /** Makes the triggers that add a table's changes to the change log. */
  logChangesSql: (table: string, idColumn: string) => string[];
  /** Called inside the migrations' transaction, once they have changed anything. */
  afterMigrating?: () => void;
  read: Run;
  /** The same, without holding up the event loop. */
  readAside: Run;
  transaction<T>(work: (run: Run) => Promise<T>): Promise<T>;
  /** Passes small messages to the other processes on this database, where the database can. */
  channel?: {
    broadcast: (messages: readonly unknown[]) => Promise<void>;
    /** `onGap` is called when messages may have been missed. */
    listen: (onMessages: (messages: unknown[]) => void, onGap: () => void) => Promise<void>;
  };
  close(): Promise<void>;
}

/** The database is away for the moment. It is no `Refusal`, which features take for a lasting "no". */
export class DatabaseOutage extends Error {}

/** It went away during a commit, which may or may not have been made. */
export class UnknownOutcome extends DatabaseOutage {}

export const encodeJson = (value: unknown) =>
  typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
