import type { Input } from '@rollbook/contract/operation';
import type { payments } from '@rollbook/contract/payments';
import { found, invalid, newId, refuseOnHold, type Member, type Tx } from '#platform';
import { checkDayIsOpen } from '../books';
import { followCheckout } from '../cards/jobs';
import { checkoutsOf, entriesOf } from '../queries';
import { refundable } from '../receipts';
import { hintAboutBills } from '../tell';
import { spellMoney } from '../words';
import { lockHandledBill } from './post';
import { postRefund } from './post-refund';

export async function refundPayment(tx: Tx<Member>, input: Input<typeof payments.refund>) {
  const { id, entryId, amount, reason } = input;
  const bill = await lockHandledBill(tx, id);
  await refuseOnHold(tx, 'Refunds are');
  const [entries, checkouts] = [await entriesOf(tx, id), await checkoutsOf(tx, id)];
  const receipt = found(entries.find((entry) => entry.id === entryId));
  const most = refundable(receipt, entries, checkouts);
  if (amount > most)
    throw invalid({ amount: `At most ${spellMoney(most, bill)} of this payment can be refunded.` });

  const checkout = checkouts.find(({ receiptId }) => receiptId === entryId);
  if (!checkout) {
    const { method = receipt.method, on = tx.today } = input;
    await checkDayIsOpen(tx, on);
    if (on < receipt.on) throw invalid({ on: 'Choose the day of the payment, or a later one.' });
    const reference = input.reference || null;
    return postRefund(tx, bill, amount, { method, on, receiptId: entryId, reference, reason });
  }
  const actorId = tx.actor.membership.id;
  await tx.db
    .insertInto('cardRefunds')
    .values({ id: newId(), checkoutId: checkout.id, amount, state: 'asked', reason, actorId, at: tx.now })
    .execute();
  await tx.db.updateTable('checkouts').set({ checkAt: tx.now }).where('id', '=', checkout.id).execute();
  await followCheckout.enqueue(tx, { id: checkout.id });
  hintAboutBills(tx, [bill]);
}
