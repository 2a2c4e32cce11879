import { sumOf } from '@rollbook/contract/money';
import type { BillDetail } from '@rollbook/contract/payments';
import { later, notFound, type Member, type Reader } from '#platform';
import { handles, maySee, whyNot } from './access';
import { getBooks } from './books';
import { payUrlOf } from './cards/links';
import { presentBill } from './list';
import { creditable } from './position';
import { checkoutsOf, entriesOf, findBill } from './queries';
import { hasPdf, mayReverse, refundable } from './receipts';
import type { CheckoutRow } from './tables';

export async function findVisibleBill(ctx: Reader<Member>, id: string) {
  const bill = await findBill(ctx, id);
  if (!maySee(ctx.actor, bill)) throw notFound();
  return bill;
}

/** What is worth saying about attempts to pay a bill that is still open. */
export function checkoutNews({ now }: Reader, checkouts: CheckoutRow[]): BillDetail['checkout'] {
  if (checkouts.some(({ state }) => state === 'processing')) return 'processing';
  const last = checkouts.at(-1);
  return last && last.state !== 'paid' && now < later(last.expiresAt, { days: 7 }) ? 'not_completed' : null;
}

export async function getBill(ctx: Reader<Member>, { id }: { id: string }): Promise<BillDetail> {
  const bill = await findVisibleBill(ctx, id);
  const { howToPay, taxName, gateway } = await getBooks(ctx);
  const [entries, checkouts] = [await entriesOf(ctx, id), await checkoutsOf(ctx, id)];
  const isOffice = handles(ctx.actor, bill);
  const checkout = bill.state === 'open' ? checkoutNews(ctx, checkouts) : null;
  return {
    ...bill,
    ...presentBill(ctx.today, bill),
    howToPay,
    taxName,
    checkout,
    payUrl: gateway && bill.state === 'open' && checkout !== 'processing' ? payUrlOf(ctx, id) : null,
    refundsUnderWay: sumOf(checkouts, 'underWay'),
    entries: entries.map((entry) => ({
      ...entry,
      reason: isOffice ? entry.reason : null,
      by: isOffice ? entry.by : null,
      hasPdf: hasPdf(entry, entries),
      refundable: isOffice ? refundable(entry, entries, checkouts) : 0,
      canReverse: isOffice && mayReverse(entry, entries),
    })),
    office: isOffice
      ? { today: ctx.today, creditable: creditable(bill), whyNot: whyNot(ctx.actor, bill, ctx.now) }
      : null,
  };
}
