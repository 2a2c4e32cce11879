import type Sqlite from 'better-sqlite3';
import type { QueryResult } from 'kysely';
import { LRUCache } from 'lru-cache';
import { encodeJson, type Run } from './engine';
import { rowMaker } from './rows';

type Statement = (parameters: unknown[]) => QueryResult<unknown>;
type OnWrite = (again: () => unknown) => void;

// Strict tables allow few type names, but enough to tell the four kinds apart when rows are read.
export const columnTypes = { text: 'TEXT', integer: 'INTEGER', boolean: 'INT', json: 'ANY' };

const decoders: Record<string, (value: unknown) => unknown> = {
  [columnTypes.boolean]: Boolean,
  [columnTypes.json]: (value) => JSON.parse(value as string) as unknown,
};

export type ResultColumn = Pick<Sqlite.ColumnDefinition, 'name' | 'type'>;

export const rowMakerOf = (columns: ResultColumn[]) =>
  rowMaker(columns.map(({ name, type }) => ({ name, decode: decoders[type ?? ''] })));

export const encode = (value: unknown) => (typeof value === 'boolean' ? Number(value) : encodeJson(value));

/** Without `onWrite`, it refuses to write. */
export function runnerFor(connection: Sqlite.Database, onWrite?: OnWrite): Run {
  const statements = new LRUCache<string, Statement>({ max: 1000 });
  return (sql, parameters) =>
    new Promise((resolve) => {
      let statement = statements.get(sql);
      if (!statement) statements.set(sql, (statement = prepare(connection, sql, onWrite)));
      resolve(statement(parameters.map(encode)));
    });
}

function prepare(connection: Sqlite.Database, sql: string, onWrite?: OnWrite): Statement {
  const statement = connection.prepare<unknown[], unknown[]>(sql);
  const run = toRunnable(statement);
  if (statement.readonly) return run;
  if (!onWrite) throw new Error(`A read-only handle cannot run: ${sql}`);
  return (parameters) => {
    const result = run(parameters);
    onWrite(() => run(parameters));
    return result;
  };
}

function toRunnable(statement: Sqlite.Statement<unknown[], unknown[]>): Statement {
  if (!statement.reader)
    return (parameters) => ({ rows: [], numAffectedRows: BigInt(statement.run(...parameters).changes) });

  const toRow = rowMakerOf(statement.raw().columns());
  return (parameters) => ({ rows: statement.all(...parameters).map(toRow) });
}
