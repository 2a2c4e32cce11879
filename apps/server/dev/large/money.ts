import { withTax } from '@rollbook/contract/money';
import type { Purpose } from '@rollbook/contract/payments';
import { savePlan } from '#features/dues';
import { move, NEVER, openingPosition, type Movement } from '../../src/features/payments/position';
import { insertRows } from './insert-rows';
import type { Association } from './roll';

const BILLS = 300_000;
const DAYS = 3 * 365;
const PURPOSES: Purpose[] = ['dues', 'dues', 'dues', 'event', 'course', 'other'];

export async function generateBills({
  ctx,
  random,
  scaled,
  instantIn,
  dayIn,
  people,
  categoryIds,
}: Association) {
  for (const [index, categoryId] of categoryIds.entries())
    await ctx.transaction((tx) => savePlan(tx, { categoryId, price: 5000 * (index + 1) }));

  function fateOf(age: number, total: number): [Movement, number] | undefined {
    if (random.chance(age < 30 ? 0.6 : 0.01)) return undefined;
    if (random.chance(0.06)) return [random.popular(['credit', 'waiver']), total];
    return ['receipt', random.chance(0.004) ? random.pick([total / 2, total * 2]) : total];
  }

  const count = scaled(BILLS);
  const stories = Array.from({ length: count }, (_, index) => {
    const age = Math.floor(DAYS * (1 - index / count));
    const [payer, purpose] = [random.pick(people), random.popular(PURPOSES)];
    const line = withTax(1000 * (1 + random.below(30)), { percent: 20, included: true });
    const fate = fateOf(age, line.total);
    const opening = openingPosition(line.total, line.tax);
    const { position, entry } = fate ? move(opening, ...fate) : { position: opening, entry: undefined };
    const movedAge = Math.max(0, age - random.below(45));
    const [id, issuedOn, lastEntryOn] = [
      random.idAt(instantIn(-age)),
      dayIn(-age),
      dayIn(fate ? -movedAge : -age),
    ];
    const title = `Category 1 ${purpose}, ${issuedOn} to ${dayIn(365 - age)}`;
    const method = fate?.[0] === 'receipt' ? random.popular(['transfer', 'cheque', 'cash'] as const) : null;
    return {
      bill: {
        ...{ id, purpose, title, issuedOn, lastEntryOn, ...position },
        number: index + 1,
        membershipId: payer.id,
        payerName: payer.name,
        chapterId: payer.chapterId,
        letterheadId: 'first',
        isDigital: false,
        lines: [{ description: title, taxPercent: 20, ...line }],
        currency: ctx.community.currency,
        dueOn: dayIn(30 - age),
        isOverpaid: position.balance < 0,
        clearSince: position.balance > 0 ? NEVER : lastEntryOn,
      },
      entries: [
        {
          id,
          billId: id,
          kind: 'bill' as const,
          amount: line.total,
          tax: line.tax,
          on: issuedOn,
          method: null,
        },
        ...(fate && entry
          ? [
              {
                id: random.idAt(instantIn(0.01 - movedAge)),
                billId: id,
                kind: fate[0],
                ...entry,
                on: lastEntryOn,
                method,
              },
            ]
          : []),
      ],
    };
  });

  const details = { name: ctx.community.name, address: '1 High Street', taxName: 'VAT', taxNumber: '' };
  await insertRows(ctx, 'books', [{ settings: {}, lastBill: count, lastCreditNote: 0 }]);
  await insertRows(ctx, 'letterheads', [{ id: 'first', details }]);
  await insertRows(
    ctx,
    'bills',
    stories.map(({ bill }) => bill),
  );
  await insertRows(
    ctx,
    'entries',
    stories.flatMap(({ entries }) => entries),
  );
}
