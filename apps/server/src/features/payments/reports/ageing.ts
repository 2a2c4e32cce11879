import { AGE_BANDS, type books } from '@rollbook/contract/books';
import { parseDay } from '@rollbook/contract/calendar';
import { sumOf } from '@rollbook/contract/money';
import type { Input } from '@rollbook/contract/operation';
import { expressionBuilder } from 'kysely';
import { readPage, remembered, rowLimit, unindexed, type Reader, type Tables } from '#platform';
import { LISTED, presentBill } from '../list';

/** A bill's balance at the end of a day. Only a bill that has moved since needs its entries added up. */
function owedOn(day: string) {
  const eb = expressionBuilder<Tables, 'bills'>();
  const sum = eb
    .selectFrom('entries')
    .select(({ fn }) => fn.sum<number>('amount').as('sum'))
    .whereRef('billId', '=', 'bills.id')
    .where('on', '<=', day);
  return eb.case().when('lastEntryOn', '<=', day).then(eb.ref('balance')).else(sum.$asScalar()).end();
}

const mayHaveBeenOwed = ({ db }: Reader, day: string) =>
  db.selectFrom('bills').where('clearSince', '>', day).where(unindexed('issuedOn'), '<=', day);

const daysBetween = remembered((from: string, to: string) =>
  Math.max(0, parseDay(to).diff(parseDay(from), 'days').days),
);

export async function getAgeing(ctx: Reader, { on }: { on: string }) {
  // The limit keeps the planner from working out each balance twice.
  const debts = mayHaveBeenOwed(ctx, on)
    .select(['dueOn', owedOn(on).as('owed')])
    .limit(rowLimit(2 ** 31));
  const days = await ctx.db
    .selectFrom(debts.as('debts'))
    .select(({ fn }) => ['dueOn', fn.countAll<number>().as('bills'), fn.sum<number>('owed').as('owed')])
    .where('owed', '>', 0)
    .groupBy('dueOn')
    .execute();
  const lastDueDays = AGE_BANDS.map((age) => parseDay(on).minus({ days: age }).toISODate());
  const bandOf = (dueOn: string) => lastDueDays.filter((day) => dueOn <= day).length;
  const bands = [0, ...AGE_BANDS].map((_, band) => days.filter(({ dueOn }) => bandOf(dueOn) === band));
  return { bands: bands.map((band) => ({ bills: sumOf(band, 'bills'), owed: sumOf(band, 'owed') })) };
}

export function listDebts(ctx: Reader, { on, ...page }: Input<typeof books.debts>) {
  const debts = mayHaveBeenOwed(ctx, on).where(owedOn(on), '>', 0);
  return readPage(debts.select(LISTED).select(owedOn(on).as('owed')), page, {
    order: ['dueOn', 'number'],
    present: (row) => ({
      ...presentBill(ctx.today, row),
      owed: row.owed,
      daysOverdue: daysBetween(row.dueOn, on),
    }),
  });
}
