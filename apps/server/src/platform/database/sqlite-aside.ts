import type Sqlite from 'better-sqlite3';
import { remembered } from '../remembered';
import { Thread, type Answerer } from '../thread';
import type { Run } from './engine';
import { encode, rowMakerOf, type ResultColumn } from './sqlite-statements';

/** The answer is JSON, which the event loop parses faster than it takes over the same values one by one. */
const reader: Answerer<
  typeof Sqlite,
  { sql: string; parameters: unknown[] },
  Record<'columns' | 'rows', string>
> = (Database, path) => {
  const connection = new Database(path, { readonly: true });
  connection.pragma('cache_size = -8000');
  const statements = new Map<string, Sqlite.Statement>();
  return ({ sql, parameters }) => {
    if (statements.size > 50) statements.clear();
    const statement = statements.get(sql) ?? connection.prepare(sql).raw();
    statements.set(sql, statement);
    return {
      columns: JSON.stringify(statement.columns()),
      rows: JSON.stringify(statement.all(...parameters)),
    };
  };
};

const rowMakerFor = remembered((columns: string) => rowMakerOf(JSON.parse(columns) as ResultColumn[]));

/** Reads on two threads, so that the event loop can work on one page while the next is fetched. */
export function readingAside(path: string) {
  const newThread = () => new Thread('better-sqlite3', reader, { given: path });
  const [one, other] = [newThread(), newThread()];
  const read: Run = async (sql, parameters) => {
    const thread = one.backlog <= other.backlog ? one : other;
    const { columns, rows } = await thread.ask({ sql, parameters: parameters.map(encode) });
    return { rows: (JSON.parse(rows) as unknown[][]).map(rowMakerFor(columns)) };
  };
  return { read, close: () => Promise.all([one.end(), other.end()]) };
}
