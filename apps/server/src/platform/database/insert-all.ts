import type { Insertable } from 'kysely';
import type { Tables } from '#platform';
import type { Db } from './database';

/** Few enough for any table to stay under the limit on parameters, and always the same, so the statement is reused. */
const ROWS_A_STATEMENT = 50;

/** Any number of rows, none included. */
export async function insertAll<Name extends keyof Tables>(
  db: Db,
  table: Name,
  rows: Insertable<Tables[Name]>[],
) {
  for (let start = 0; start < rows.length; start += ROWS_A_STATEMENT)
    await db
      .insertInto(table)
      .values(rows.slice(start, start + ROWS_A_STATEMENT))
      .execute();
}
