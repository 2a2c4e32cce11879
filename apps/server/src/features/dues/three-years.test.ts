import { books } from '@rollbook/contract/books';
import { addToDay } from '@rollbook/contract/calendar';
import { dues } from '@rollbook/contract/dues';
import { sumOf } from '@rollbook/contract/money';
import { payments } from '@rollbook/contract/payments';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { createMembership, lockMembership } from '#features/members';
import { testServer } from '#test';
import { seededRandom } from '../../../dev/large/random';
import { checkOut, payOffline, takeCards } from '../../../test/paying';
import { pollCheckouts } from '../payments/cards/jobs';
import { payUrlOf } from '../payments/cards/links';
import { join } from './commands/join';
import { runRenewals } from './run/run';

const [MEMBERS, STEPS, DAYS_A_STEP] = [500, 100, 11];
const LEAST_CARD_CHARGE = 100;

const server = await testServer({ mail: false, now: '2027-01-10T09:00:00Z' });
server.runtime.log.level = 'error';
const { gateways, clock } = server;
const random = seededRandom(Number(process.env.TEST_SEED ?? 1));
const guild = await server.community();
const { owner } = guild;

/** The plain model: what each bill should stand at, from nothing but what the story did to it. */
const model = new Map();
const owed = ({ total, paid, forgiven }) => total - paid - forgiven;
const reason = 'As agreed';

async function learnOfNewBills() {
  const { db, today } = guild.context();
  const raised = db.selectFrom('bills').selectAll().where('number', '>', model.size).orderBy('number');
  for (const bill of await raised.execute()) {
    const isFirst = ![...model.values()].some(({ membershipId }) => membershipId === bill.membershipId);
    const graceEnds = addToDay(bill.coversFrom, bill.coversFrom === today ? { days: 31 } : { months: 1 });
    model.set(bill.id, { ...bill, isFirst, paid: 0, forgiven: 0, cancelOn: isFirst ? '9999' : graceEnds });
  }
}

async function payByCard(bill) {
  if (owed(bill) < LEAST_CARD_CHARGE) return payByCheque(bill, owed(bill));
  const checkout = await checkOut(server, payUrlOf(guild.context(), bill.id));
  expect(checkout.amount).toBe(owed(bill));
  if (random.chance(0.15)) return;
  if (random.chance(0.1)) await gateways.change(checkout, 'expired');
  await gateways.change(checkout, 'paid');
  bill.paid += checkout.amount;
  if (random.chance(0.05)) await payByCheque(bill, checkout.amount);
}

async function payByCheque(bill, amount) {
  await payOffline(guild, bill.id, { amount });
  bill.paid += amount;
}

async function waive(bill) {
  await owner.call(payments.waive, { id: bill.id, reason });
  bill.forgiven += owed(bill);
  bill.isWaived = true;
}

async function refund(bill) {
  const receipt = (await owner.call(payments.get, { id: bill.id })).entries.find(
    ({ refundable }) => refundable > 0,
  );
  if (!receipt) return;
  const amount = random.chance(0.3) ? receipt.refundable : 1 + random.below(receipt.refundable);
  await owner.call(payments.refund, { id: bill.id, entryId: receipt.id, amount, reason });
  bill.paid -= amount;
  bill.forgiven += Math.max(0, owed(bill));
  if (bill.paid > 0 || bill.isFirst || bill.isWaived || bill.hasLapsed) return;
  // A renewal's term goes with the money, so the next run cancels an open bill for the one after.
  const next = [...model.values()].find(
    ({ membershipId, number, hasLapsed }) =>
      membershipId === bill.membershipId && number > bill.number && !hasLapsed,
  );
  if (next) next.cancelOn = '';
}

const WAYS = [
  ...Array(4).fill(payByCard),
  ...Array(3).fill((bill) => payByCheque(bill, owed(bill))),
  ...Array(2).fill((bill) => payByCheque(bill, 1 + random.below(owed(bill)))),
  waive,
];

/** A third are lost. The rest go in any order, some twice, and some only in a later step. */
async function deliverSomeWebhooks() {
  const sending = [];
  for (const send of gateways.held.splice(0).filter(() => random.chance(0.67))) {
    if (random.chance(0.8)) sending.splice(random.below(sending.length + 1), 0, send);
    if (random.chance(0.3)) gateways.held.push(send);
  }
  for (const answer of await Promise.all(sending.map((send) => send())))
    expect(await answer.json()).toEqual({});
}

async function checkTheBooks(from) {
  const { db, today } = guild.context();
  const bills = await db.selectFrom('bills').select(['id', 'number', 'balance']).orderBy('number').execute();
  expect(bills.filter(({ number }, index) => number !== index + 1)).toEqual([]);
  expect(bills.filter(({ id, balance }) => balance !== owed(model.get(id)))).toEqual([]);

  const terms = await db
    .selectFrom('terms')
    .selectAll()
    .orderBy('membershipId')
    .orderBy('startsOn')
    .execute();
  const overlaps = (term, before) =>
    before?.membershipId === term.membershipId && before.endsOn >= term.startsOn;
  expect(terms.filter((term, index) => overlaps(term, terms[index - 1]))).toEqual([]);

  const journal = parse(await owner.call(books.journal, { from, to: today, format: 'xero' }), {
    bom: true,
    from: 2,
  });
  const sums = new Map();
  for (const [narration, day, , , , amount] of journal)
    sums.set(narration + day, (sums.get(narration + day) ?? 0) + Math.round(amount * 100));
  expect([...sums].filter(([, sum]) => sum !== 0)).toEqual([]);
  const ledger = await db.selectFrom('entries').select(db.fn.sum('amount').as('sum')).executeTakeFirst();
  expect(ledger.sum).toBe(sumOf(bills, 'balance'));
}

test(
  '500 members join, renew, pay, lapse and are refunded for three years',
  { timeout: 300_000 },
  async () => {
    const yearly = await guild.category();
    const calendarYear = { kind: 'fixed', months: 12, anchor: '01-01', rollover: '11-01' };
    const tax = (included) => ({ percent: 19, included });
    await owner.call(dues.savePlan, {
      categoryId: guild.categoryId,
      price: 12_000,
      joiningFee: 999,
      tax: tax(true),
    });
    await owner.call(dues.savePlan, {
      categoryId: yearly,
      period: calendarYear,
      price: 8333,
      prorate: true,
      tax: tax(false),
    });
    await owner.call(books.saveSettings, { basis: 'accrual' });
    await owner.call(dues.switchRun, { isOn: true });
    gateways.held = [];

    for (let step = 0; step < STEPS; step++) {
      const { db, today } = guild.context();
      if (step % 50 === 0) await takeCards(server, guild, step === 0 ? 'stripe' : 'razorpay');
      await guild.transaction(async (tx) => {
        for (let joiner = 0; joiner < MEMBERS / STEPS; joiner++) {
          const id = await createMembership(tx, { name: `Member ${step} ${joiner}`, stage: 'applicant' });
          await join(tx, await lockMembership(tx, id), random.pick([guild.categoryId, yearly]));
        }
      });
      const lapsed = db.selectFrom('memberships').select('id').where('categoryId', '=', guild.categoryId);
      const [returning] = await lapsed.where('graceEndsOn', '<', today).orderBy('number').limit(1).execute();
      if (returning) await owner.call(dues.renewFor, returning);
      await learnOfNewBills();

      for (const bill of model.values())
        if (random.chance(owed(bill) > 0 ? 0.35 : 0.005))
          await (owed(bill) > 0 ? random.pick(WAYS) : refund)(bill);
      await deliverSomeWebhooks();
      gateways.health = random.pick(['well', 'well', 'forgetful', 'down']);
      await server.runJobs();

      gateways.health = 'well';
      clock.advance({ days: DAYS_A_STEP });
      await pollCheckouts.run(server.runtime.context());
      await server.runJobs();
      await runRenewals.run(guild.context(), {});
      for (const bill of model.values())
        if (owed(bill) > 0 && bill.cancelOn <= guild.context().today)
          Object.assign(bill, { forgiven: bill.total, hasLapsed: true });
      await learnOfNewBills();
      await checkTheBooks(today);
    }

    const { today } = guild.context();
    const takings = (await owner.call(books.takings, { from: '2027-01-01', to: today })).items;
    const byCard = takings.filter(({ method }) => method === 'card');
    const taken = [...gateways.checkouts.values()].filter(({ state }) => state === 'paid');
    const bills = [...model.values()].map((bill) => ({ ...bill, owed: Math.max(0, owed(bill)) }));
    expect(sumOf(byCard, 'received')).toBe(sumOf(taken, 'amount'));
    expect(sumOf(byCard, 'refunded')).toBe(sumOf(gateways.refunds, 'amount'));
    expect(sumOf(takings, 'received') - sumOf(takings, 'refunded')).toBe(sumOf(bills, 'paid'));
    expect(sumOf((await owner.call(books.ageing, { on: today })).bands, 'owed')).toBe(sumOf(bills, 'owed'));

    const lapses = bills.filter(({ forgiven, total, paid }) => forgiven === total && paid > 0);
    expect([
      bills.length > 900,
      taken.length > 200,
      gateways.refunds.length > 30,
      lapses.length > 3,
    ]).not.toContain(false);
  },
);
