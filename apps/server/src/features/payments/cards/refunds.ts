import type { Reader, RefundReport, Tx } from '#platform';
import { lockBooks } from '../books';
import { lockBill, post } from '../commands/post';
import { postRefund } from '../commands/post-refund';
import type { CheckoutRow } from '../tables';
import { hintAboutBills, tellFinance } from '../tell';
import { spellMoney } from '../words';

/** A refund only ever moves along this line, so an answer that was overtaken changes nothing. */
const COURSE = ['asked', 'pending', 'succeeded', 'failed'];

export const refundsOf = ({ db }: Reader, checkoutId: string) =>
  db.selectFrom('cardRefunds').selectAll().where('checkoutId', '=', checkoutId).execute();

/** Also takes in what was done elsewhere: a refund from the gateway's own dashboard, or a dispute. */
export async function applyRefundReports(tx: Tx, checkout: CheckoutRow, reports: RefundReport[]) {
  await lockBooks(tx);
  const known = await refundsOf(tx, checkout.id);
  for (const { amount, state, isDispute, ref, id: ownId } of reports) {
    const before = known.find(({ id }) => id === ownId || id === ref);
    if (COURSE.indexOf(state) <= COURSE.indexOf(before?.state ?? 'asked')) continue;

    const {
      id = ref,
      actorId = null,
      reason = isDispute ? 'Disputed with the bank' : 'Made at the gateway',
    } = before ?? {};
    await tx.db
      .insertInto('cardRefunds')
      .values({ id, checkoutId: checkout.id, amount, state, reason, actorId, at: tx.now })
      .onConflict((row) =>
        row.columns(['communityId', 'checkoutId', 'id']).doUpdateSet({ state, amount, at: tx.now }),
      )
      .execute();

    const bill = await lockBill(tx, checkout.billId);
    const particulars = {
      method: 'card',
      reference: ref,
      receiptId: checkout.receiptId,
      reason,
      actorId,
    } as const;
    // Money taken back by dispute is owed again. A refund is given.
    if (state === 'succeeded')
      await (isDispute
        ? post(tx, bill, 'refund', amount, particulars)
        : postRefund(tx, bill, amount, particulars));
    if (state === 'failed' && before?.state === 'succeeded')
      await post(tx, bill, 'refund_failed', amount, particulars);

    hintAboutBills(tx, [bill]);
    const title = isDispute ? DISPUTE_NEWS[state] : state === 'failed' && 'A refund failed';
    if (title)
      await tellFinance(tx, bill, { title, body: `${spellMoney(amount, bill)} of bill ${bill.number}.` });
  }
}

const DISPUTE_NEWS = {
  pending: 'A card payment is disputed',
  succeeded: 'A dispute was lost',
  failed: 'A dispute was closed in your favour',
};

export async function refuseRefund(tx: Tx, checkout: CheckoutRow, id: string, cause: string) {
  const bill = await lockBill(tx, checkout.billId);
  const refused = await tx.db
    .updateTable('cardRefunds')
    .set({ state: 'failed' })
    .where((eb) => eb.and({ checkoutId: checkout.id, id, state: 'asked' }))
    .returning('amount')
    .executeTakeFirst();
  if (!refused) return;
  const body = `${spellMoney(refused.amount, bill)} of bill ${bill.number}. ${cause}`;
  hintAboutBills(tx, [bill]);
  await tellFinance(tx, bill, { title: 'The gateway refused a refund', body });
}
