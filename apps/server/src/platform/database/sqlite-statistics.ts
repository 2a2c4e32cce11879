import type Sqlite from 'better-sqlite3';

const ROWS = 1_000_000;
const ROWS_SHARING_AN_ID = 20;
/** Were these taken for less, a search for a few hundred values of one would read the whole table. */
const NEARLY_UNIQUE = /(^|_)(id|email|sort_name)$/;

interface IndexColumn {
  tableName: string;
  indexName: string;
  column: string;
  type: string;
  endsUniqueKey: number;
}

/** How many rows are left once a column is given, judged by what kind of column it is. */
function narrow(rows: number, { column, type, endsUniqueKey }: IndexColumn) {
  if (endsUniqueKey) return 1;
  if (column === 'community_id') return rows;
  if (type === 'INT') return rows / 2;
  return NEARLY_UNIQUE.test(column) ? Math.min(rows / 10, ROWS_SHARING_AN_ID) : rows / 50;
}

/**
 * Gives the planner fixed statistics, as SQLite's manual suggests for plans that must not change with the data. Left
 * alone it takes `community_id` to narrow a table to ten rows, and real statistics need a scan that blocks the server.
 */
export function fixStatistics(connection: Sqlite.Database) {
  const columns = connection
    .prepare<[], IndexColumn>(
      `select t.name as tableName, iif(t.wr and i.origin = 'pk', t.name, i.name) as indexName, c.name as column, d.type,
        i."unique" and c.seqno + 1 = (select count(*) from pragma_index_info(i.name)) as endsUniqueKey
      from pragma_table_list t, pragma_index_list(t.name) i, pragma_index_info(i.name) c
      join pragma_table_info(t.name) d on d.cid = c.cid order by i.name, c.seqno`,
    )
    .all();

  connection.exec('analyze sqlite_schema; delete from sqlite_stat1');
  const insert = connection.prepare('insert into sqlite_stat1 values (?, ?, ?)');
  for (const [index, table] of new Map(columns.map(({ indexName, tableName }) => [indexName, tableName]))) {
    let rows = ROWS;
    const steps = columns
      .filter(({ indexName }) => indexName === index)
      .map((column) => (rows = Math.ceil(narrow(rows, column))));
    insert.run(table, index, [ROWS, ...steps, 'noskipscan'].join(' '));
  }
  connection.exec('analyze sqlite_schema');
}
