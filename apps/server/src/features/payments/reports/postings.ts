import type { Account, MoneySettings } from '@rollbook/contract/books';
import type { Method, Purpose } from '@rollbook/contract/payments';
import type { EntryRow } from '../tables';

const ACCOUNT_OF: Record<Method, Account> = {
  card: 'card',
  transfer: 'bank',
  cheque: 'bank',
  cash: 'cash',
  other: 'bank',
};

/** An entry in double entry: debits above zero and credits below, which add up to nothing. */
export function postingsOf(
  { amount, tax, method, purpose }: Pick<EntryRow, 'amount' | 'tax' | 'method'> & { purpose: Purpose },
  basis: MoneySettings['basis'],
): [Account, number][] {
  const asIncome = (account: Account, sign: 1 | -1): [Account, number][] => [
    [account, sign * amount],
    [purpose, -sign * (amount - tax)],
    ['tax', -sign * tax],
  ];
  if (basis === 'cash') return method ? asIncome(ACCOUNT_OF[method], -1) : [];
  if (!method) return asIncome('receivable', 1);
  return [
    [ACCOUNT_OF[method], -amount],
    ['receivable', amount],
  ];
}
