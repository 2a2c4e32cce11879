import type { Tx } from '#platform';
import { creditForRefund } from '../position';
import type { BillRow } from '../tables';
import { post, type Particulars } from './post';

/** The credit note comes first, so that the bill is never owed in between. */
export async function postRefund(tx: Tx, bill: BillRow, amount: number, particulars: Particulars) {
  const credit = creditForRefund(bill, amount);
  const note = { ...particulars, method: null, receiptId: null };
  const credited = credit > 0 ? (await post(tx, bill, 'credit', credit, note)).bill : bill;
  await post(tx, credited, 'refund', amount, particulars);
}
