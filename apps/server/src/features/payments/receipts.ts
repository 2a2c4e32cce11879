import { sumOf } from '@rollbook/contract/money';
import type { EntryRow } from './tables';

const against = (receipt: EntryRow, entries: EntryRow[]) =>
  entries.filter(({ receiptId }) => receiptId === receipt.id);

export const mayReverse = (entry: EntryRow, entries: EntryRow[]) =>
  entry.kind === 'receipt' && entry.method !== 'card' && against(entry, entries).length === 0;

/** What is left of a receipt, less the refunds that its gateway has yet to make. */
export function refundable(
  entry: EntryRow,
  entries: EntryRow[],
  checkouts: { receiptId: string | null; underWay: number }[],
) {
  if (entry.kind !== 'receipt') return 0;
  const underWay = checkouts.find(({ receiptId }) => receiptId === entry.id)?.underWay ?? 0;
  return Math.max(0, -entry.amount - sumOf(against(entry, entries), 'amount') - underWay);
}

/** A reversed payment never happened, so it has no receipt to show. */
export const hasPdf = (entry: EntryRow, entries: EntryRow[]) =>
  entry.kind === 'credit' ||
  (entry.kind === 'receipt' && !against(entry, entries).some(({ kind }) => kind === 'reversal'));
