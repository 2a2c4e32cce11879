import { setImmediate } from 'node:timers/promises';
import { addToDay } from '@rollbook/contract/calendar';
import { sql, type SelectQueryBuilder, type SqlBool, type StringReference } from 'kysely';
import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';
import { rowLimit } from '#platform';

const ROWS_AT_ONCE = 1000;

/** Visits every row of a query that selects the columns of its `order`. Other requests get their turn in between. */
export async function eachRow<DB, TB extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, TB, Row>,
  order: StringReference<DB, TB>[],
  visit: (row: Row) => void,
) {
  const key = sql.join(order.map((column) => sql.ref(column)));
  const first = query.orderBy(key).limit(rowLimit(ROWS_AT_ONCE));
  for (let batch = first; ; await setImmediate()) {
    const rows = (await batch.execute()) as Row[];
    for (const row of rows) visit(row);
    const last = rows[ROWS_AT_ONCE - 1];
    if (!last) return;
    const position = order.map((column) => last[column.replace(/.*\./, '') as keyof Row]);
    batch = first.where(sql<SqlBool>`(${key}) > (${sql.join(position)})`);
  }
}

/** Calendar arithmetic is slow, and millions of rows share a few thousand days. */
function remembered<Result extends object | string>(work: (key: string) => Result) {
  const known = new LRUCache<string, Result>({ maxSize: 20_000, sizeCalculation: () => 1 });
  return (key: string) => {
    let result = known.get(key);
    if (!result) known.set(key, (result = work(key)));
    return result;
  };
}

export const dayAfter = remembered((day) => addToDay(day, { days: 1 }));

/** A quick `dayIn` for one time zone. */
export const daysIn = remembered((zone) => {
  // A day in UTC meets two local days, or three if one of them is short.
  const localDaysOf = remembered((utcDay) =>
    [2, 1, 0].map((days) => {
      const start = DateTime.fromISO(`${utcDay}T00:00Z`, { zone }).plus({ days }).startOf('day');
      return { day: start.toISODate(), startsAt: start.toJSDate().toISOString() };
    }),
  );
  return (instant: string) =>
    localDaysOf(instant.slice(0, 10)).find(({ startsAt }) => startsAt <= instant)?.day ?? '';
});
