import type { Insertable } from 'kysely';
import { insertAll, type Context, type Tables } from '#platform';

const ROWS_A_TRANSACTION = 50_000;

export async function insertRows<Name extends keyof Tables>(
  ctx: Context,
  table: Name,
  rows: Insertable<Tables[Name]>[],
) {
  for (let start = 0; start < rows.length; start += ROWS_A_TRANSACTION) {
    const batch = rows.slice(start, start + ROWS_A_TRANSACTION);
    const columns = [...new Set(batch.flatMap((row) => Object.keys(row)))];
    await ctx.transaction(({ db }) => insertAll(db, table, batch, columns));
  }
}
