import type { Selectable } from 'kysely';
import type { Tables } from '#platform';
import type { Db } from './database';
import { toCamelCase, toSnakeCase } from './names';
import { everyBatch } from './paging';

/** A community's rows of a table in batches, in the order of its key. */
export async function* everyRow<Name extends keyof Tables>(db: Db, table: Name) {
  const { rows: columns } = await db.run(db.keySql, [toSnakeCase(table)]);
  const key = (columns as { name: string }[]).map(({ name }) => toCamelCase(name));
  // The handle asks for the community. Were the position to name it too, SQLite would sort the table for each batch.
  if (key.length > 1) key.shift();
  // Any one table will do for the builder's types.
  const batches = everyBatch(db.selectFrom(table as 'migrations').selectAll(), key as 'name'[]);
  yield* batches as AsyncIterable<unknown> as AsyncIterable<Selectable<Tables[Name]>[]>;
}
