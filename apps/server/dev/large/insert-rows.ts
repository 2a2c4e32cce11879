import type { Insertable } from 'kysely';
import type { Context, Tables } from '#platform';

const ROWS_A_STATEMENT = 500;
const ROWS_A_TRANSACTION = 50_000;

export async function insertRows<Name extends keyof Tables>(
  ctx: Context,
  table: Name,
  rows: Insertable<Tables[Name]>[],
) {
  for (const batch of chunks(rows, ROWS_A_TRANSACTION)) {
    await ctx.transaction(async ({ db }) => {
      for (const values of chunks(batch, ROWS_A_STATEMENT))
        await db.insertInto(table).values(values).execute();
    });
  }
}

function* chunks<Item>(items: Item[], size: number) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
