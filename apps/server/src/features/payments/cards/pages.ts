import { appLink, communityPath } from '@rollbook/contract/links';
import { NOT_COMPLETED } from '@rollbook/contract/payments';
import { brandForPages } from '#features/communities';
import { spellDay } from '#features/members';
import { page, Refusal, type Context, type PlainAnswer, type PlainRoute } from '#platform';
import { getBooks } from '../books';
import { checkoutNews } from '../detail';
import { checkoutsOf, findBill } from '../queries';
import type { BillRow, CheckoutRow } from '../tables';
import { spellMoney } from '../words';
import { isPayLink, payUrlOf } from './links';
import { openCheckout } from './open-checkout';
import { reconcile } from './reconcile';

interface Visit {
  bill: BillRow;
  checkouts: CheckoutRow[];
  /** The query that says where the payer came from, and the address that leads back there. */
  from: string;
  backUrl: string | undefined;
}

/** Every visit first asks the gateway about unfinished checkouts, so the page never asks for what is already paid. */
const visiting =
  (answer: (ctx: Context, visit: Visit) => Promise<PlainAnswer>): PlainRoute['handle'] =>
  async (ctx, { params: { id = '', key = '' }, query }) => {
    if (!isPayLink(ctx, id, key)) {
      const paragraphs = ['Open it again from your e-mail, and check that none of it was cut off.'];
      return {
        status: 404,
        html: page({
          from: brandForPages(ctx.community),
          title: 'This link does not lead to a bill',
          paragraphs,
        }),
      };
    }
    for (const checkout of await checkoutsOf(ctx, id))
      if (checkout.state === 'open' || checkout.state === 'processing')
        // Polling makes up for a gateway that does not answer now.
        await reconcile(ctx, checkout).catch(() => undefined);

    const path = communityPath(ctx.community.slug, 'payments', id);
    const origin = query.get('from');
    const { APP_SCHEME, PUBLIC_URL } = ctx.settings;
    const backUrl =
      origin === 'app' ? appLink(path, APP_SCHEME) : origin === 'web' ? PUBLIC_URL + path : undefined;
    const [bill, checkouts] = [await findBill(ctx, id), await checkoutsOf(ctx, id)];
    return answer(ctx, { bill, checkouts, backUrl, from: backUrl ? `?from=${origin ?? ''}` : '' });
  };

const CLOSED = {
  paid: ['Paid. Thank you.', 'There is nothing more to pay.'],
  waived: ['This bill is waived', 'There is nothing to pay.'],
  cancelled: [
    'This bill is cancelled',
    'There is nothing to pay. If you have paid it, the office will refund you.',
  ],
  processing: [
    'Your payment is on its way',
    'Your bank has yet to confirm it. You will get a receipt when it does.',
  ],
} as const;

/** For someone who came from an e-mail, and has an account to go on to. */
async function waysOn({ db, settings, community }: Context, { membershipId }: BillRow) {
  const payer = await db
    .selectFrom('memberships')
    .select('userId')
    .where('id', '=', membershipId)
    .executeTakeFirst();
  return payer?.userId
    ? [{ label: 'Open the app', url: settings.PUBLIC_URL + communityPath(community.slug) }]
    : [];
}

async function showBill(ctx: Context, { bill, checkouts, backUrl }: Visit, problem?: string) {
  const { gateway, howToPay, taxName } = await getBooks(ctx);
  const money = (amount: number) => spellMoney(amount, bill);
  const rows = bill.lines.map((line): [string, string] => [line.description, money(line.total)]);
  if (bill.tax > 0) rows.push([`Of which ${taxName}`, money(bill.tax)]);
  const common = {
    from: brandForPages(ctx.community),
    links: backUrl ? [{ label: 'Back to the app', url: backUrl }] : [],
  };

  const state =
    bill.state === 'open' && checkoutNews(ctx, checkouts) === 'processing' ? 'processing' : bill.state;
  if (state !== 'open') {
    const [title, words] = CLOSED[state];
    rows.push([`Bill ${bill.number}`, money(bill.total)]);
    const links = backUrl ? common.links : await waysOn(ctx, bill);
    return { html: page({ ...common, title, paragraphs: [words], rows, links }) };
  }
  if (bill.balance < bill.total) rows.push(['Already paid or credited', money(bill.balance - bill.total)]);
  return {
    html: page({
      ...common,
      title: problem ? NOT_COMPLETED : `Bill ${bill.number}`,
      paragraphs: [problem ?? `For ${bill.payerName}, due by ${spellDay(bill.dueOn)}.`],
      rows: [...rows, ['To pay', money(bill.balance)]],
      button: gateway ? `Pay ${money(bill.balance)} by card` : undefined,
      note: gateway
        ? `Your card details go to the card service alone, never to ${ctx.community.name}.`
        : howToPay,
    }),
  };
}

async function leadToGateway(ctx: Context, visit: Visit) {
  const { bill, checkouts, from } = visit;
  if (bill.state !== 'open' || checkoutNews(ctx, checkouts) === 'processing') return showBill(ctx, visit);
  try {
    return { redirect: await openCheckout(ctx, bill, checkouts, `${payUrlOf(ctx, bill.id)}/back${from}`) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return showBill(ctx, visit, `${error.message} Nothing was charged.`);
  }
}

const welcomeBack = async (ctx: Context, visit: Visit) =>
  visit.backUrl
    ? { redirect: visit.backUrl }
    : showBill(ctx, visit, 'The bill is still due. If you did pay, your receipt will follow by e-mail.');

const PATH = '/pay/:slug/:id/:key';

export const checkoutPages: PlainRoute[] = [
  { method: 'GET', path: PATH, handle: visiting(showBill) },
  { method: 'POST', path: PATH, handle: visiting(leadToGateway) },
  { method: 'GET', path: `${PATH}/back`, handle: visiting(welcomeBack) },
  { method: 'POST', path: `${PATH}/back`, handle: visiting(leadToGateway) },
];
