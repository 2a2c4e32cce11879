import { shareOf } from '@rollbook/contract/money';
import type { BillStatus, EntryKind } from '@rollbook/contract/payments';

/** Where a bill stands, after all its entries. */
export interface Position {
  total: number;
  tax: number;
  /** Money that arrived and has not gone back. */
  received: number;
  credited: number;
  waived: number;
  balance: number;
  state: 'open' | 'paid' | 'waived' | 'cancelled';
}

export type Movement = Exclude<EntryKind, 'bill'>;

const EFFECTS: Record<Movement, [sum: 'received' | 'credited' | 'waived', sign: 1 | -1]> = {
  receipt: ['received', 1],
  reversal: ['received', -1],
  refund: ['received', -1],
  refund_failed: ['received', 1],
  credit: ['credited', 1],
  waiver: ['waived', 1],
};

export const openingPosition = (total: number, tax: number): Position => ({
  total,
  tax,
  received: 0,
  credited: 0,
  waived: 0,
  balance: total,
  state: 'open',
});

/** The position after an entry, and what that entry adds to the balance. */
export function move({ total, tax, received, credited, waived }: Position, kind: Movement, amount: number) {
  const [sum, sign] = EFFECTS[kind];
  const before = { received, credited, waived };
  const sums = { ...before, [sum]: before[sum] + sign * amount };
  const balance = total - sums.received - sums.credited - sums.waived;
  const closedAs = sums.credited === total ? 'cancelled' : sums.waived > 0 ? 'waived' : 'paid';
  // Taken from the running sum, so that the tax of all the parts is exactly the bill's.
  const taxIn = (part: number) => shareOf(Math.max(0, Math.min(part, total)), tax, total);
  const position: Position = { total, tax, ...sums, balance, state: balance > 0 ? 'open' : closedAs };
  return { position, entry: { amount: -sign * amount, tax: taxIn(before[sum]) - taxIn(sums[sum]) } };
}

/** Whether the payer is to have what the bill was for. */
export const isSettled = ({ state }: Position) => state === 'paid' || state === 'waived';

export const creditable = ({ total, credited, waived }: Position) => total - credited - waived;

/** A refund leaves a settled bill settled, so whatever of it is not an overpayment comes with a credit note. */
export const creditForRefund = (bill: Position, amount: number) =>
  bill.balance > 0 ? 0 : Math.min(creditable(bill), Math.max(0, bill.balance + amount));

export const statusOn = (
  today: string,
  { state, dueOn }: Pick<Position, 'state'> & { dueOn: string },
): BillStatus => (state === 'open' ? (dueOn < today ? 'overdue' : 'due') : state);

/** Stored as `clearSince` while anything is owed. */
export const NEVER = '9999-12-31';
