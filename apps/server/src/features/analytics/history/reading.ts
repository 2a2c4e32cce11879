import type { SelectQueryBuilder, StringReference } from 'kysely';
import { DateTime } from 'luxon';
import { everyBatch, remembered } from '#platform';

export async function eachRow<DB, TB extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, TB, Row>,
  order: StringReference<DB, TB>[],
  visit: (row: Row) => void,
) {
  for await (const rows of everyBatch(query, order)) for (const row of rows) visit(row);
}

/** A quick `dayIn` for one time zone. */
export const daysIn = remembered((zone: string) => {
  // A day in UTC meets two local days, or three if one of them is short.
  const localDaysOf = remembered((utcDay: string) =>
    [2, 1, 0].map((days) => {
      const start = DateTime.fromISO(`${utcDay}T00:00Z`, { zone }).plus({ days }).startOf('day');
      return { day: start.toISODate(), startsAt: start.toJSDate().toISOString() };
    }),
  );
  return (instant: string) =>
    localDaysOf(instant.slice(0, 10)).find(({ startsAt }) => startsAt <= instant)?.day ?? '';
});
