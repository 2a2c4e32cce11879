import { books } from '@rollbook/contract/books';
import { notifications } from '@rollbook/contract/notifications';
import { payments } from '@rollbook/contract/payments';
import { beforeEach, describe, expect, test } from 'vitest';
import { tablesHolding, testServer, times } from '#test';
import { billFor, checkOut, payByCard, payOffline, takeCards } from '../../../../test/paying';
import { textOfPdf } from '../../../../test/pdf-text';
import { pollCheckouts } from './jobs';

const server = await testServer({ mail: false });
const { gateways } = server;
let guild, owner, member, account, id, payUrl;

async function setUp(name, settings, price, more) {
  Object.assign(gateways, { health: 'well', refundsStart: 'succeeded', held: undefined });
  guild = await server.community(settings);
  [owner, member, account] = [guild.owner, await guild.member(), await takeCards(server, guild, name)];
  id = await billFor(guild, member, price, more);
  ({ payUrl } = await bill());
}

const bill = () => owner.call(payments.get, { id });
const kinds = async () => (await bill()).entries.map(({ kind }) => kind);
const pageAt = async (url, method) => (await fetch(url, { method })).text();
const toldOwner = async () => (await owner.call(notifications.list)).items[0].title;
const deliver = () => Promise.all(gateways.held.splice(0).map(async (send) => (await send()).json()));

async function poll(minutes = 61) {
  server.clock.advance({ minutes });
  await pollCheckouts.run(server.runtime.context());
  await server.runJobs();
}

async function refund(amount) {
  await owner.call(payments.refund, {
    id,
    entryId: (await bill()).entries[1].id,
    amount,
    reason: 'Left early',
  });
  await server.runJobs();
}

describe.each(['stripe', 'razorpay'])('%s', (name) => {
  beforeEach(() => setUp(name));

  test('keys are checked, kept encrypted, and without them there is no way to pay by card', async () => {
    expect((await owner.refusal(books.connectGateway, { ...account, secretKey: 'wrong' })).message).toMatch(
      /does not accept/,
    );
    await owner.call(books.checkGateway);
    expect(await tablesHolding(server, account.secretKey)).toEqual([]);
    expect(JSON.stringify(await owner.call(books.settings))).not.toContain(account.secretKey);
    await owner.call(books.disconnectGateway);
    expect([(await bill()).payUrl, await checkOut(server, payUrl)]).toEqual([null, undefined]);
  });

  test('coming back proves nothing; a timed-out checkout leaves the bill due, and a new one can be opened', async () => {
    const first = await checkOut(server, payUrl);
    expect(await pageAt(first.returnUrl)).toContain('Payment not completed.');
    expect(await checkOut(server, payUrl)).toBe(first);
    await poll();
    expect(await bill()).toMatchObject({ status: 'due', checkout: 'not_completed' });
    expect([first.state, (await checkOut(server, payUrl)).state]).toEqual(['expired', 'open']);
    expect((await fetch(payUrl.slice(0, -1))).status).toBe(404);
  });

  test('webhooks that repeat, cross the return page, or say "expired" after "paid" make one receipt', async () => {
    const checkout = await checkOut(server, payUrl);
    gateways.held = [];
    await gateways.change(checkout, 'expired');
    await gateways.change(checkout, 'paid');
    const [expired, paid] = gateways.held;
    await times(10, (index) => (index % 2 ? paid() : pageAt(checkout.returnUrl)));
    expect((await expired()).status).toBe(200);
    expect([(await bill()).status, await kinds()]).toEqual(['paid', ['bill', 'receipt']]);
  });

  test('polling finds a payment whose webhook never came, and a second payment is shown for refund', async () => {
    gateways.held = [];
    await payByCard(server, member, id);
    await payOffline(guild, id);
    gateways.health = 'down';
    await poll();
    gateways.health = 'well';
    await poll();
    expect(await bill()).toMatchObject({ status: 'paid', balance: -10_000 });
  });

  test('a gateway that is down leaves the bill due, and is asked to send its webhook again', async () => {
    gateways.health = 'down';
    expect(await pageAt(payUrl, 'POST')).toMatch(/Payment not completed\.[^]*cannot be reached/);
    gateways.health = 'well';
    const checkout = await checkOut(server, payUrl);
    gateways.health = 'down';
    expect(await gateways.change(checkout, 'paid')).toMatchObject([{ status: 503 }]);
    expect((await bill()).status).toBe('due');
  });

  test.each([
    ['signature', (checkout) => (checkout.account.webhookSecret = 'other'), /signature does not fit/, 0],
    ['amount', (checkout) => (checkout.amount = 100), /asked for \$100\.00, but the gateway took \$1\.00/, 1],
    ['currency', (checkout) => (checkout.currency = 'EUR'), /took €100\.00/, 1],
  ])('a webhook with a wrong %s changes nothing and says why', async (_, spoil, words, strays) => {
    const checkout = await checkOut(server, payUrl);
    spoil(checkout);
    const [answer] = await gateways.change(checkout, 'paid');
    expect(await answer.text()).toMatch(words);
    expect([await kinds(), (await owner.call(books.strays)).items.length]).toEqual([['bill'], strays]);
  });

  test('on a shared account, others’ checkouts are ignored, and an unknown one of ours is shown to finance', async () => {
    const checkout = await checkOut(server, payUrl);
    gateways.held = [];
    for (const [index, marks] of [
      {},
      { ...checkout.marks, community: 'another' },
      checkout.marks,
    ].entries()) {
      const other = { ...checkout, id: checkout.id + index, paymentId: checkout.paymentId + index, marks };
      gateways.checkouts.set(other.id, other);
      await gateways.change(other, 'paid');
    }
    expect((await deliver()).map(({ ignored }) => ignored)).toEqual(
      [/not made by this installation/, /another community/, /no record/].map((words) =>
        expect.stringMatching(words),
      ),
    );
    expect((await owner.call(books.strays)).items).toMatchObject([
      { amount: 10_000, id: `${checkout.paymentId}2` },
    ]);
    expect(await kinds()).toEqual(['bill']);
  });

  test('a refund whose answer was lost is made once, and counts only when the gateway has made it', async () => {
    const checkout = await payByCard(server, member, id);
    Object.assign(gateways, { health: 'forgetful', refundsStart: 'pending', held: [] });
    await refund(2000);
    gateways.health = 'well';
    await poll();
    const underWay = await bill();
    expect([underWay.refundsUnderWay, underWay.entries.at(-1).refundable]).toEqual([2000, 8000]);
    expect(gateways.refundsOf(checkout)).toHaveLength(1);

    await gateways.change(gateways.refundsOf(checkout)[0], 'succeeded');
    await deliver();
    expect(await kinds()).toEqual(['bill', 'receipt', 'credit', 'refund']);
    await gateways.change(gateways.refundsOf(checkout)[0], 'failed');
    await poll(24 * 60);
    expect([(await bill()).balance, await toldOwner()]).toEqual([-2000, 'A refund failed']);
  });

  test('a refund that the gateway refuses is told, and one made at the gateway is taken in', async () => {
    const checkout = await payByCard(server, member, id);
    gateways.refundsStart = 'refused';
    await refund(2000);
    expect([(await bill()).refundsUnderWay, await toldOwner()]).toEqual([0, 'The gateway refused a refund']);
    await gateways.change(gateways.addRefund(checkout, 10_000), 'succeeded');
    expect(await bill()).toMatchObject({ status: 'cancelled', balance: 0 });
  });

  test('a dispute is told, changes nothing if it is won, and is owed again once if it is lost', async () => {
    const checkout = await payByCard(server, member, id);
    const dispute = (payment) => gateways.addRefund(payment, 10_000, { isDispute: true, state: 'pending' });
    const first = dispute(checkout);
    await gateways.change(first, 'pending');
    expect([(await bill()).status, await toldOwner()]).toEqual(['paid', 'A card payment is disputed']);
    await gateways.change(first, 'failed');
    expect([(await bill()).status, await toldOwner()]).toEqual([
      'paid',
      'A dispute was closed in your favour',
    ]);

    const second = dispute(checkout);
    await times(100, () => dispute({ ...checkout, paymentId: 'another' }));
    await times(2, () => gateways.change(second, 'succeeded'));
    expect(await bill()).toMatchObject({ status: 'due', balance: 10_000, refundsUnderWay: 0 });
  });
});

test('a delayed payment is awaited, and a replayed webhook is refused', async () => {
  await setUp('stripe');
  const delayed = await checkOut(server, payUrl);
  await gateways.change(delayed, 'processing');
  expect(await bill()).toMatchObject({ status: 'due', checkout: 'processing', payUrl: null });
  expect(await checkOut(server, payUrl)).toBeUndefined();
  await gateways.change(delayed, 'failed');
  expect((await bill()).checkout).toBe('not_completed');

  const signedEarlier = gateways.change(await payByCard(server, member, id), 'paid');
  server.clock.advance({ seconds: 302 });
  expect(await signedEarlier).toMatchObject([{ status: 400 }]);
});

test.each([
  ['JPY', 5000, 5000],
  ['ISK', 5000, 500_000],
  ['MGA', 500_000, 5000],
  ['KWD', 5120, 5120],
])('%s %i reaches Stripe as %i, and comes back whole', async (currency, price, atStripe) => {
  await setUp('stripe', { currency }, price);
  expect((await payByCard(server, member, id)).amount).toBe(atStripe);
  expect(await bill()).toMatchObject({ status: 'paid', balance: 0 });
});

test.each([
  ['UGX', 5000, 'cannot take UGX'],
  ['KWD', 5124, 'so small a fraction'],
  ['USD', 10, 'below the least charge'],
])('%s %i cannot go through Stripe, and the payer is told', async (currency, price, words) => {
  await setUp('stripe', { currency }, price);
  expect(await pageAt(payUrl, 'POST')).toContain(words);
});

test('three lines of 9.99 with 19% included agree on screen, page, PDF and gateway', async () => {
  const lines = ['<b>One</b>', 'Two', 'Three'].map((description) => ({ description, price: 999 }));
  await setUp('stripe', { currency: 'EUR' }, 0, { lines, tax: { percent: 19, included: true } });
  expect(await bill()).toMatchObject({
    amount: 2997,
    tax: 480,
    lines: Array(3).fill({ net: 839, tax: 160, total: 999 }),
  });
  expect(await pageAt(payUrl)).toMatch(/&lt;b&gt;One.*€9\.99.*€4\.80.*€29\.97/);
  expect(await textOfPdf(await member.call(payments.pdf, { id }))).toMatch(
    /(€8\.39 €1\.60 €9\.99.*){3}€25\.17.*€4\.80.*€29\.97/,
  );
  expect((await checkOut(server, payUrl)).amount).toBe(2997);
});
