import type { books } from '@rollbook/contract/books';
import type { Input } from '@rollbook/contract/operation';
import type { EntryKind, Method } from '@rollbook/contract/payments';
import { expressionBuilder } from 'kysely';
import { readPage, wholeList, type Reader, type Tables } from '#platform';
import { LISTED, presentBill } from '../list';

const moneyThatMoved = ({ db }: Reader, { from, to }: { from: string; to: string }) =>
  db.selectFrom('entries').where('on', '>=', from).where('on', '<=', to).where('method', 'is not', null);

function sumOfKinds(...kinds: EntryKind[]) {
  const eb = expressionBuilder<Tables, 'entries'>();
  return eb.fn.sum<number | null>('amount').filterWhere('kind', 'in', kinds);
}

export async function listTakings(ctx: Reader, period: Input<typeof books.takings>) {
  const days = await moneyThatMoved(ctx, period)
    .select([
      'on',
      'method',
      sumOfKinds('receipt', 'reversal').as('received'),
      sumOfKinds('refund', 'refund_failed').as('refunded'),
    ])
    .$narrowType<{ method: Method }>()
    .groupBy(['on', 'method'])
    .orderBy('on')
    .orderBy('method')
    .execute();
  return wholeList(
    days
      .map((day) => ({ ...day, received: -(day.received ?? 0), refunded: day.refunded ?? 0 }))
      .filter(({ received, refunded }) => received !== 0 || refunded !== 0)
      .reverse(),
  );
}

export function listMovements(ctx: Reader, input: Input<typeof books.movements>) {
  let movements = moneyThatMoved(ctx, input)
    .innerJoin('bills', 'bills.id', 'entries.billId')
    .select([...LISTED, 'entries.id as entryId', 'on', 'method', 'reference', 'amount'])
    .$narrowType<{ method: Method }>();
  if (input.method) movements = movements.where('method', '=', input.method);
  return readPage(movements, input, {
    order: ['on', 'entries.id'],
    present: (row) => ({ received: -row.amount, bill: presentBill(ctx.today, row), ...row, id: row.entryId }),
  });
}
