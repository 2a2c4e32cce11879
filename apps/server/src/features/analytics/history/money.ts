import type { Purpose } from '@rollbook/contract/payments';
import { FOR_LIFE } from '#features/members';
import type { Reader } from '#platform';
import type { History } from './history';
import { eachRow } from './reading';

export const INCOME: Record<Purpose, string> = {
  dues: 'Dues',
  course: 'Courses',
  event: 'Events',
  other: 'Other',
};

export async function readMoney({ db }: Reader, history: History) {
  /** Each bill that is not square, with its balance since its last entry. */
  const open = new Map<string, Parameters<History['add']>[1] & { value: number }>();
  const entries = db
    .selectFrom('entries')
    .innerJoin('bills', 'bills.id', 'entries.billId')
    .select(['on', 'entries.id', 'billId', 'kind', 'amount', 'entries.tax', 'method'])
    .select(['membershipId', 'purpose']);

  await eachRow(entries, ['on', 'entries.id'], (entry) => {
    const { on: day, billId: subjectId, membershipId: personId, kind, amount, tax, purpose } = entry;
    const worth = (value: number) => ({
      day,
      until: '',
      personId,
      subjectId,
      group: INCOME[purpose],
      value,
    });
    if (entry.method) history.add('paid', worth(tax - amount));
    if (kind === 'refund' || kind === 'refund_failed') history.add('refunded', worth(amount - tax));

    const before = open.get(subjectId);
    if (before && before.value > 0 && before.day < day) history.add('owed', { ...before, until: day });
    const balance = (before?.value ?? 0) + amount;
    if (balance === 0) open.delete(subjectId);
    else open.set(subjectId, worth(balance));
  });
  for (const debt of open.values()) if (debt.value > 0) history.add('owed', { ...debt, until: FOR_LIFE });
}
