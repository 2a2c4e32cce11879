import { conflict, later, newId, refuseOnHold, throttle, type Context } from '#platform';
import { getBooks } from '../books';
import { lockBill } from '../commands/post';
import type { BillRow, CheckoutRow } from '../tables';
import { hintAboutBills } from '../tell';
import { gatewayOf, installationOf, refuseFor } from './gateway';

/** Stripe's least is 30, and clocks drift. */
const CHECKOUT_MINUTES = 35;

const checkoutsOfOneBill = throttle('checkouts', { tries: 20, minutes: 60 });

/** The gateway's page for paying a bill's balance. One that is still open is used again, so nobody pays in two tabs. */
export async function openCheckout(ctx: Context, bill: BillRow, earlier: CheckoutRow[], returnUrl: string) {
  const { gateway: name } = await getBooks(ctx);
  if (!name) throw conflict(`${ctx.community.name} does not take cards.`);
  // A bill that looks open may have been paid since the backup.
  await refuseOnHold(ctx, 'Payments are');
  const { id: billId, balance: amount, currency } = bill;
  const usable = earlier.find(
    (one) => one.state === 'open' && one.gateway === name && one.amount === amount && ctx.now < one.expiresAt,
  );
  if (usable) return usable.url;

  await checkoutsOfOneBill.spend(ctx, billId);
  const id = newId();
  const expiresAt = later(ctx.now, { minutes: CHECKOUT_MINUTES });
  const marks = { installation: installationOf(ctx), community: ctx.community.id, checkout: id };
  const description = `Bill ${bill.number}: ${bill.title}`;
  const { ref, url } = await (
    await gatewayOf(ctx, name)
  )
    .openCheckout({ marks, description, amount, currency, expiresAt, returnUrl })
    .catch((error: unknown) => refuseFor(ctx, error));

  await ctx.transaction(async (tx) => {
    if ((await lockBill(tx, billId)).balance !== amount) throw conflict('This bill has just changed.');
    const checkAt = later(tx.now, { minutes: 2 });
    await tx.db
      .insertInto('checkouts')
      .values({ id, billId, gateway: name, ref, url, amount, currency, state: 'open', expiresAt, checkAt })
      .execute();
    hintAboutBills(tx, [bill]);
  });
  return url;
}
