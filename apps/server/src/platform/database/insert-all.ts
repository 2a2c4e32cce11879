import type { Insertable } from 'kysely';
import type { Tables } from '#platform';
import type { Db } from './database';
import { prepared } from './prepared';

/** Few enough for any table to stay under the limit on parameters, and few sizes, so that few statements are built. */
const ROWS_A_STATEMENT = [500, 50, 10, 1];

function inserterFor(table: keyof Tables, columns: string[]) {
  return prepared((db, { cells }: { cells: string[] }) => {
    const rows = Array.from({ length: cells.length / columns.length }, (_, row) =>
      Object.fromEntries(columns.map((column, at) => [column, cells[row * columns.length + at]])),
    );
    return db.insertInto(table as 'migrations').values(rows as { name: string }[]);
  });
}

const inserters = new Map<string, ReturnType<typeof inserterFor>>();

/** Any number of rows, none included. */
export async function insertAll<Name extends keyof Tables>(
  db: Db,
  table: Name,
  rows: Insertable<Tables[Name]>[],
  columns = Object.keys(rows[0] ?? {}),
) {
  const shape = [table, ...columns].join();
  const insert = inserters.get(shape) ?? inserterFor(table, columns);
  inserters.set(shape, insert);

  let done = 0;
  for (const size of ROWS_A_STATEMENT)
    for (; done + size <= rows.length; done += size) {
      const cells: unknown[] = [];
      for (const row of rows.slice(done, done + size))
        for (const column of columns) cells.push((row as Record<string, unknown>)[column] ?? null);
      await insert({ db }, { cells: cells as string[] });
    }
}
