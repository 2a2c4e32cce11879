import type { Input } from '@rollbook/contract/operation';
import type { payments } from '@rollbook/contract/payments';
import { conflict, found, type Member, type Tx } from '#platform';
import { checkDayIsOpen, lockBooks } from '../books';
import { entriesOf } from '../queries';
import { mayReverse } from '../receipts';
import { lockHandledBill, post } from './post';

export async function recordPayment(tx: Tx<Member>, input: Input<typeof payments.record>) {
  const { id, amount, method, reference, on = tx.today } = input;
  const bill = await lockHandledBill(tx, id);
  await checkDayIsOpen(tx, on);
  return { id: (await post(tx, bill, 'receipt', amount, { method, reference, on })).entry.id };
}

/** While its day is open, the mistake leaves that day's takings. Once it is closed, the correction is dated today. */
export async function reversePayment(
  tx: Tx<Member>,
  { id, entryId, reason }: Input<typeof payments.reverse>,
) {
  const bill = await lockHandledBill(tx, id);
  const entries = await entriesOf(tx, id);
  const receipt = found(entries.find((entry) => entry.id === entryId));
  if (!mayReverse(receipt, entries))
    throw conflict('Only an offline payment that has not been reversed or refunded can be reversed.');

  const { closedThrough } = await lockBooks(tx);
  await post(tx, bill, 'reversal', -receipt.amount, {
    on: receipt.on > (closedThrough ?? '') ? receipt.on : tx.today,
    method: receipt.method,
    reference: receipt.reference,
    receiptId: receipt.id,
    reason,
  });
}
