import { setImmediate } from 'node:timers/promises';
import type { Page, PageInput } from '@rollbook/contract/schemas';
import {
  ExpressionWrapper,
  sql,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
  type StringReference,
} from 'kysely';
import { z } from 'zod';
import { invalid } from '../refusal';

const ABOVE_EVERY_ID = '~';
const BATCH_ROWS = 1000;
const Cursor = z.array(z.union([z.string().refine((key) => !key.includes('\0')), z.number()]));

function beyond<DB, TB extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, TB, Row>,
  keys: RawBuilder<unknown>[],
  position: unknown[],
  descending = false,
) {
  const filter = query.toOperationNode().where?.where;
  // Of two bounds on one column SQLite seeks to the first, so the position must come before any that the filter has.
  // A BETWEEN would win even so, so a filter on the order's column must use two comparisons.
  const rest = query
    .clearWhere()
    .where(sql<SqlBool>`(${sql.join(keys)}) ${sql.raw(descending ? '<' : '>')} (${sql.join(position)})`);
  return filter ? rest.where((eb) => eb.parens(new ExpressionWrapper<DB, TB, SqlBool>(filter))) : rest;
}

/** Reads one page by cursor. `order` names columns that are never null and together unique. */
export async function readPage<DB, TB extends keyof DB, Row, Item = Row>(
  query: SelectQueryBuilder<DB, TB, Row>,
  { limit, after }: PageInput,
  {
    order,
    descending = false,
    present,
  }: {
    order: (StringReference<DB, TB> | RawBuilder<string>)[];
    descending?: boolean;
    present?: (row: Row) => Item;
  },
): Promise<Page<Item>> {
  const keys = order.map((column) => (typeof column === 'string' ? sql.ref(column) : column));
  if (after) query = beyond(query, keys, decodeCursor(after, keys.length), descending);
  for (const key of keys) query = query.orderBy(key, descending ? 'desc' : 'asc');

  const rows = (await query
    .select(keys.map((key, index) => key.as(`cursor${index}`)))
    .limit(rowLimit(limit + 1))
    .execute()) as (Row & Record<string, unknown>)[];
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => (present ? present(row) : (row as Item))),
    next: last ? encodeCursor(keys.map((_, index) => last[`cursor${index}`])) : null,
  };
}

/** The same for a `prepared` query, which reads `limit` rows whose `key` is below `before`, from the highest down. */
export async function readNewestFirst<Key extends string, Row extends Record<Key, string | number>>(
  { limit, after }: PageInput,
  key: Key,
  read: (range: { before: string; limit: number }) => Promise<Row[]>,
): Promise<Page<Row>> {
  const rows = await read({ before: after || ABOVE_EVERY_ID, limit: limit + 1 });
  return { items: rows.slice(0, limit), next: rows.length > limit ? String(rows[limit - 1]?.[key]) : null };
}

/** For a list that is short by nature, such as a community's categories. */
export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, next: null });

/** Use in `.limit()`: SQLite plans a statement again each time a limit is passed as a parameter. */
export const rowLimit = (rows: number) => sql.lit(rows);

/** A text column as a plain value, which keeps the planner from using an index on it. */
export const unindexed = (column: string) => sql<string>`(${sql.ref(column)} || '')`;

export const encodeCursor = (keys: unknown[]) => Buffer.from(JSON.stringify(keys)).toString('base64url');

export function decodeCursor(cursor: string, length: number) {
  try {
    return Cursor.length(length).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ after: 'This is not a position in this list.' });
  }
}

/** All the pages of a list. SQLite's queries block, so other requests get their turn between them. */
export async function* everyPage<Item>(pageAfter: (after: string | undefined) => Promise<Page<Item>>) {
  let after: string | undefined;
  do {
    const { items, next } = await pageAfter(after);
    yield items;
    after = next ?? undefined;
    await setImmediate();
  } while (after);
}

/** The same for every row of a query that selects the columns of its `order`. */
export async function* everyBatch<DB, TB extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, TB, Row>,
  order: StringReference<DB, TB>[],
) {
  const keys = order.map((column) => sql.ref(column));
  const first = query.orderBy(sql.join(keys)).limit(rowLimit(BATCH_ROWS));
  for (let batch = first; ; await setImmediate()) {
    const rows = (await batch.execute()) as Row[];
    yield rows;
    const last = rows[BATCH_ROWS - 1];
    if (!last) return;
    const position = order.map((column) => last[column.replace(/.*\./, '') as keyof Row]);
    batch = beyond(first, keys, position);
  }
}
