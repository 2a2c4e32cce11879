import {
  FinalFailure,
  found,
  later,
  type CheckoutReport,
  type Context,
  type Reader,
  type Tx,
} from '#platform';
import { lockBill, post } from '../commands/post';
import type { CheckoutRow } from '../tables';
import { hintAboutBills } from '../tell';
import { spellMoney } from '../words';
import { gatewayOf } from './gateway';
import { applyRefundReports, refundsOf, refuseRefund } from './refunds';
import { recordStray } from './strays';

/** A refund that succeeded can still fail this long after. */
const DAYS_A_REFUND_IS_WATCHED = 30;

export const findCheckout = ({ db }: Reader, by: 'id' | 'ref' | 'paymentRef', value: string) =>
  db.selectFrom('checkouts').selectAll().where(by, '=', value).executeTakeFirst();

/**
 * Asks the gateway what has become of a checkout and its refunds, and brings the ledger into line. Webhooks, the return
 * page and polling all do just this, so it does not matter which comes first, twice, or never. Gives what is wrong with
 * the payment, if anything is.
 */
export async function reconcile(ctx: Context, checkout: CheckoutRow): Promise<string | undefined> {
  if (checkout.paymentRef) {
    await reconcileRefunds(ctx, checkout, checkout.paymentRef);
    return undefined;
  }
  const report = await (await gatewayOf(ctx, checkout.gateway)).findCheckout(checkout.ref);
  return ctx.transaction(async (tx) => {
    const problem = await applyCheckoutReport(tx, checkout, report);
    await scheduleNextCheck(tx, checkout.id);
    return problem;
  });
}

async function applyCheckoutReport(tx: Tx, { id, billId }: CheckoutRow, report: CheckoutReport | null) {
  const bill = await lockBill(tx, billId);
  const checkout = found(await findCheckout(tx, 'id', id));
  const state = report?.state ?? 'ended';
  // Two answers can cross, so a checkout never moves backward.
  if (checkout.state === 'paid' || state === checkout.state || state === 'open') return undefined;
  const update = (changes: Partial<Pick<CheckoutRow, 'state' | 'paymentRef' | 'receiptId'>>) =>
    tx.db.updateTable('checkouts').set(changes).where('id', '=', id).execute();

  hintAboutBills(tx, [bill]);
  if (report?.state !== 'paid') {
    await update({ state });
    return undefined;
  }
  if (report.amount !== checkout.amount || report.currency !== checkout.currency) {
    const asked = spellMoney(checkout.amount, checkout);
    const problem = `Bill ${bill.number} asked for ${asked}, but the gateway took ${spellMoney(report.amount, report)}.`;
    await update({ state: 'ended' });
    await recordStray(tx, checkout.ref, report, problem);
    return problem;
  }
  const { paymentRef } = report;
  if (!paymentRef) throw new Error('The gateway has not yet named the payment');
  const { entry } = await post(tx, bill, 'receipt', report.amount, { method: 'card', reference: paymentRef });
  await update({ state, paymentRef, receiptId: entry.id });
  return undefined;
}

async function reconcileRefunds(ctx: Context, checkout: CheckoutRow, paymentRef: string) {
  const gateway = await gatewayOf(ctx, checkout.gateway);
  let reports = await gateway.refundsOf(paymentRef);
  const unsent = (await refundsOf(ctx, checkout.id)).filter(
    ({ id, state }) => state === 'asked' && !reports.some((report) => report.id === id),
  );
  for (const { id, amount } of unsent)
    await gateway.refund({ id, amount, paymentRef, currency: checkout.currency }).catch((error: unknown) => {
      if (!(error instanceof FinalFailure)) throw error;
      return ctx.transaction((tx) => refuseRefund(tx, checkout, id, error.message));
    });
  if (unsent.length > 0) reports = await gateway.refundsOf(paymentRef);

  await ctx.transaction(async (tx) => {
    await applyRefundReports(tx, checkout, reports);
    await scheduleNextCheck(tx, checkout.id);
  });
}

async function scheduleNextCheck(tx: Tx, id: string) {
  const { state } = found(await findCheckout(tx, 'id', id));
  const refunds = await refundsOf(tx, id);
  const states = [state, ...refunds.map((refund) => refund.state)];
  const watchedSince = later(tx.now, { days: -DAYS_A_REFUND_IS_WATCHED });
  const minutes = [
    (states.includes('open') || states.includes('asked')) && 2,
    (states.includes('processing') || states.includes('pending')) && 60,
    refunds.some((refund) => refund.state === 'succeeded' && refund.at > watchedSince) && 24 * 60,
  ].find(Boolean);
  const checkAt = minutes ? later(tx.now, { minutes }) : null;
  await tx.db.updateTable('checkouts').set({ checkAt }).where('id', '=', id).execute();
}
