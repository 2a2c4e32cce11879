import { setImmediate } from 'node:timers/promises';
import { sql, type Selectable, type SqlBool } from 'kysely';
import type { Tables } from '#platform';
import type { Db } from './database';
import { toCamelCase, toSnakeCase } from './names';
import { rowLimit } from './paging';

const ROWS_AT_ONCE = 1000;

/** A whole table in batches, in the order of its key. Other requests get their turn between them. */
export async function* everyRow<Name extends keyof Tables>(db: Db, table: Name) {
  const { rows: columns } = await db.run(db.keySql, [toSnakeCase(table)]);
  const key = (columns as { name: string }[]).map(({ name }) => toCamelCase(name));
  const order = sql.join(key.map((column) => sql.ref(column)));
  // Any one table will do for the builder's types.
  const first = db
    .selectFrom(table as 'migrations')
    .selectAll()
    .orderBy(order)
    .limit(rowLimit(ROWS_AT_ONCE));
  for (let query = first; ; await setImmediate()) {
    const rows: Record<string, unknown>[] = await query.execute();
    yield rows as Selectable<Tables[Name]>[];
    const last = rows[ROWS_AT_ONCE - 1];
    if (!last) return;
    query = first.where(sql<SqlBool>`(${order}) > (${sql.join(key.map((column) => last[column]))})`);
  }
}
