import type { Input } from '@rollbook/contract/operation';
import type { payments } from '@rollbook/contract/payments';
import { conflict, invalid, type Member, type Tx } from '#platform';
import { whyNot } from '../access';
import { creditable } from '../position';
import { spellMoney } from '../words';
import { lockBill, lockHandledBill, post } from './post';

export async function waiveBill(tx: Tx<Member>, { id, reason }: Input<typeof payments.waive>) {
  const bill = await lockHandledBill(tx, id);
  const obstacle = whyNot(tx.actor, bill, tx.now).waive;
  if (obstacle) throw conflict(obstacle);
  await post(tx, bill, 'waiver', bill.balance, { reason });
}

export async function creditBill(tx: Tx<Member>, { id, amount, reason }: Input<typeof payments.credit>) {
  const bill = await lockHandledBill(tx, id);
  const obstacle = whyNot(tx.actor, bill, tx.now).credit;
  if (obstacle) throw conflict(obstacle);
  if (amount > creditable(bill))
    throw invalid({ amount: `At most ${spellMoney(creditable(bill), bill)} of this bill can be credited.` });
  await post(tx, bill, 'credit', amount, { reason });
}

/** Credits all of a bill. Whatever was paid of it is then shown for refund. */
export async function cancelBill(tx: Tx, id: string, reason: string) {
  const bill = await lockBill(tx, id);
  if (creditable(bill) > 0) await post(tx, bill, 'credit', creditable(bill), { reason });
}
