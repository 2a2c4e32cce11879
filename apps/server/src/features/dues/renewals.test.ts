import { applications } from '@rollbook/contract/applications';
import { books } from '@rollbook/contract/books';
import { cards } from '@rollbook/contract/cards';
import { DEFAULT_PLAN, dues } from '@rollbook/contract/dues';
import { home } from '@rollbook/contract/home';
import { members } from '@rollbook/contract/members';
import { payments } from '@rollbook/contract/payments';
import { records } from '@rollbook/contract/records';
import { beforeEach, expect, test } from 'vitest';
import { testServer, times } from '#test';
import { sendApplication } from '../../../test/applying';
import { checkOut, payOffline, takeCards } from '../../../test/paying';
import { runRenewals } from './run/run';

const server = await testServer();
let guild, owner;
const plan = (changes) => owner.call(dues.savePlan, { categoryId: guild.categoryId, ...changes });
const on = (day) => server.clock.set(`${day}T09:00:00Z`);
const run = () => runRenewals.run(guild.context(), {});
const standingOf = async (person) => (await person.call(home.get)).membership;
const billsOf = async (person) => (await person.call(payments.mine)).items;
const subjectsTo = async ({ email }) =>
  (await server.mailTo(email)).map(({ subject }) => subject.split(':')[0]);
const reason = 'Why not';

beforeEach(async () => {
  on('2027-01-10');
  guild = await server.community();
  ({ owner } = guild);
  await plan({ price: 12_000 });
});

async function approved() {
  const applicant = await guild.applicant();
  await owner.call(applications.approve, { id: await sendApplication(applicant, guild.categoryId), step: 1 });
  return applicant;
}

const calendarYear = { kind: 'fixed', months: 12, anchor: '01-01' };

test.each([
  [{ period: calendarYear, prorate: true }, '2027-06-10', '2027-12-31', [7000]],
  [{ period: calendarYear, prorate: true }, '2027-12-31', '2027-12-31', [1000]],
  [{ period: { ...calendarYear, rollover: '09-01' } }, '2027-09-01', '2028-12-31', [12_000]],
  [{ period: { ...calendarYear, months: 6 }, prorate: true }, '2027-08-01', '2027-12-31', [10_000]],
  [
    { prorate: true, joiningFee: 999, tax: { percent: 20, included: false } },
    '2027-06-10',
    '2028-06-09',
    [14_400, 1199],
  ],
  [{ period: { kind: 'life' } }, '2027-06-10', null, [12_000]],
])('%j joined on %s runs to %s for %j', async (changes, day, endsOn, totals) => {
  const quote = await owner.call(dues.quote, {
    plan: { ...DEFAULT_PLAN, price: 12_000, ...changes },
    on: day,
  });
  expect([quote.endsOn, quote.lines.map(({ total }) => total)]).toEqual([endsOn, totals]);
});

test('approval activates and raises the first bill, which a later price does not change', async () => {
  await plan({ joiningFee: 2500, graceMonths: 0 });
  const member = await approved();
  await plan({ price: 99_900 });
  expect(await member.call(home.get)).toMatchObject({
    membership: { status: 'active' },
    renewal: null,
    debt: { owed: 14_500 },
  });
  await payOffline(guild, (await billsOf(member))[0].id);
  expect((await standingOf(member)).expiresAt).toBe('2028-01-09');
  on('2028-01-15');
  expect((await member.call(home.get)).renewal).toMatchObject({ startsOn: '2028-01-15', amount: 99_900 });
});

test('with payment before activation, the bill admits, on the day it is settled', async () => {
  await plan({ payFirst: true });
  const applicant = await approved();
  const { renewal, membership } = await applicant.call(home.get);
  expect([renewal.activates, membership.status, membership.number]).toEqual([true, 'applicant', null]);
  expect((await applicant.refusal(applications.saveDetails, { name: 'Again' })).message).toMatch(
    /Pay its bill/,
  );
  on('2027-01-12');
  await owner.call(payments.waive, { id: renewal.billId, reason });
  expect(await standingOf(applicant)).toMatchObject({ status: 'active', joinedOn: '2027-01-12' });
});

test('renewing early loses no day, and makes one bill and one term however it is raced', async () => {
  await takeCards(server, guild);
  const member = await guild.member({ endsInDays: 10, suspended: true });
  const [{ payUrl }] = await times(6, () => member.call(dues.renew));
  expect((await server.mailTo(member.email))[0].text).toContain(payUrl);
  const checkout = await checkOut(server, payUrl);
  await times(6, (index) =>
    index % 2 ? fetch(checkout.returnUrl) : server.gateways.change(checkout, 'paid'),
  );

  expect(await billsOf(member)).toMatchObject([{ status: 'paid', balance: 0 }]);
  expect(await standingOf(member)).toMatchObject({ expiresAt: '2028-01-20', status: 'suspended' });
  expect((await owner.call(records.get, { id: member.id })).terms).toHaveLength(2);
  expect((await member.refusal(dues.renew)).status).toBe(409);
});

test('a part refund keeps the term; a reversal or a full refund takes it back', async () => {
  const member = await guild.member({ endsInDays: 10 });
  const { billId: id } = await member.call(dues.renew);
  const expiry = async () => (await standingOf(member)).expiresAt;
  await owner.call(payments.reverse, { id, entryId: await payOffline(guild, id), reason });
  expect([await expiry(), (await member.call(dues.renew)).billId]).toEqual(['2027-01-20', id]);

  const entryId = await payOffline(guild, id);
  await owner.call(payments.refund, { id, entryId, amount: 2000, reason });
  expect([await expiry(), (await billsOf(member))[0].status]).toEqual(['2028-01-20', 'paid']);
  await owner.call(payments.refund, { id, entryId, amount: 10_000, reason });
  expect([await expiry(), (await billsOf(member))[0].status]).toEqual(['2027-01-20', 'cancelled']);
});

test('someone who has paid for next month is not asked to renew until it begins', async () => {
  await plan({ period: { kind: 'rolling', months: 1 } });
  const member = await guild.member({ endsInDays: 5 });
  await payOffline(guild, (await member.call(dues.renew)).billId);
  expect(await member.call(dues.renewal)).toEqual({ renewal: null });
  expect((await member.refusal(dues.renew)).status).toBe(409);
  on('2027-01-16');
  expect((await member.call(dues.renewal)).renewal).toMatchObject({ startsOn: '2027-02-16' });
});

test('an approver is told what approving will bill', async () => {
  const id = await sendApplication(await guild.applicant(), guild.categoryId);
  const firstBill = async () => (await owner.call(applications.get, { id })).firstBill;
  await plan({ joiningFee: 2500, payFirst: true });
  expect(await firstBill()).toEqual({ amount: 14_500, payFirst: true });
  await plan({ price: 0, joiningFee: null });
  expect(await firstBill()).toBeNull();
});

test('with no price nobody renews themselves, and with a price of nothing they do so at once', async () => {
  const member = await guild.member({ endsInDays: -200 });
  await plan({ price: null });
  expect((await member.refusal(dues.renew)).status).toBe(409);
  await plan({ price: 0 });
  expect(await member.call(dues.renew)).toEqual({ billId: null, payUrl: null });
  expect(await standingOf(member)).toMatchObject({ expiresAt: '2028-01-09', joinedOn: '2025-06-25' });
});

test('the run waits for its switch, does what its rehearsal said, and bills once when started twice', async () => {
  await Promise.all([30, 31, -5, -40].map((endsInDays) => guild.record({ endsInDays })));
  await owner.call(records.depart, {
    id: await guild.record({ endsInDays: 5 }),
    kind: 'resigned',
    on: '2027-01-10',
  });
  await guild.record({ endsInDays: 5, categoryId: await guild.category() });
  await run();
  expect((await owner.call(payments.list)).items).toEqual([]);

  expect((await owner.call(dues.rehearse, { on: '2027-01-10' })).billed).toEqual({
    people: 2,
    amount: 24_000,
  });
  const rehearsed = await owner.call(dues.rehearsed, { on: '2027-01-10', step: 'billed' });
  const exported = await owner.call(dues.exportRehearsed, { on: '2027-01-10', step: 'billed' });
  expect(String(exported).trim().split('\r\n').slice(1)).toEqual(
    rehearsed.items.map((row) => [row.number, row.name, row.category, row.expiresOn, 'USD', '120.00'].join()),
  );
  await owner.call(dues.switchRun, { isOn: true });
  await times(4, run);
  const billed = (await owner.call(payments.list)).items.map(({ payer }) => payer.id);
  expect(billed.sort()).toEqual(rehearsed.items.map(({ id }) => id).sort());
  expect(await owner.call(dues.rehearse, { on: '2027-02-06' })).toEqual({
    billed: { people: 1, amount: 12_000 },
    reminded: { people: 1, amount: 12_000 },
    lapsed: { people: 1, amount: 12_000 },
  });
});

test('an unpaid renewal is billed, chased three times and then cancelled, each on its day', async () => {
  const member = await guild.member({ endsInDays: 31 });
  await owner.call(dues.switchRun, { isOn: true });
  const story = [];
  for (let day = 0; day < 65; day++, server.clock.advance({ days: 1 })) {
    await run();
    for (const subject of (await subjectsTo(member)).slice(story.length))
      story.push(`${guild.context().today} ${subject}`);
  }
  expect(story).toEqual([
    '2027-01-11 Your bill',
    '2027-02-03 Reminder',
    '2027-02-10 Reminder',
    '2027-02-24 Reminder',
    '2027-03-11 Your bill is cancelled',
  ]);
  await payOffline(guild, (await billsOf(member))[0].id, { amount: 12_000 });
  expect([(await billsOf(member))[0].balance, (await standingOf(member)).status]).toEqual([
    -12_000,
    'expired',
  ]);
});

test('after downtime one reminder goes, none within a day of a manual one, and none to whoever renewed meanwhile', async () => {
  const [slow, nudged, quick] = await times(3, () => guild.member({ endsInDays: 20 }));
  await owner.call(dues.switchRun, { isOn: true });
  await server.runJobs();
  on('2027-02-20');
  await owner.call(payments.remind, { id: (await billsOf(nudged))[0].id });
  await run();
  await run();
  await payOffline(guild, (await billsOf(quick))[0].id);
  expect(await subjectsTo(slow)).toEqual(['Your bill', 'Reminder']);
  expect((await server.mailTo(slow.email))[1].text).toContain('was due on 30 January 2027');
  expect(await subjectsTo(nudged)).toEqual(['Your bill', 'Reminder']);
  expect(await subjectsTo(quick)).toEqual(['Your bill', 'We have your payment of $120.00']);
});

test('a death cancels the renewal bill without a word, and a corrected term never overlaps a billed one', async () => {
  const [late, extended] = await times(2, () => guild.member({ endsInDays: 10 }));
  const [, { billId }] = await Promise.all([late, extended].map((member) => member.call(dues.renew)));
  await owner.call(records.depart, { id: late.id, kind: 'died', on: '2027-01-10' });
  expect([(await billsOf(late))[0].status, await subjectsTo(late)]).toEqual(['cancelled', []]);

  const termsNow = async () => (await owner.call(records.get, { id: extended.id })).terms;
  const [{ id: termId, startsOn }] = await termsNow();
  await owner.call(records.correctTerm, { id: extended.id, termId, startsOn, endsOn: '2027-03-31' });
  await payOffline(guild, billId);
  expect((await termsNow())[0]).toMatchObject({ startsOn: '2027-04-01', endsOn: '2028-01-20' });
});

test('a resignation that is taken back is billed again', async () => {
  const member = await guild.member({ endsInDays: 10 });
  await owner.call(dues.switchRun, { isOn: true });
  await run();
  await owner.call(records.depart, { id: member.id, kind: 'resigned', on: '2027-01-10' });
  await owner.call(records.takeBackDeparture, { id: member.id });
  await run();
  expect((await billsOf(member)).map(({ status }) => status)).toEqual(['due', 'cancelled']);
});

test('days are the community’s: card, list, mail and journal name the same ones in Auckland', async () => {
  server.clock.set('2027-01-09T20:00:00Z');
  guild = await server.community({ timeZone: 'Pacific/Auckland' });
  ({ owner } = guild);
  await plan({ price: 100 });
  const member = await approved();
  const [mail] = (await server.mailTo(member.email)).filter(({ subject }) => subject.startsWith('Your bill'));
  await payOffline(guild, (await billsOf(member))[0].id);

  expect(mail.subject).toContain('10 January 2027 to 9 January 2028');
  expect(JSON.stringify(await member.call(cards.get))).toContain('"2028-01-09"');
  expect((await owner.call(members.list, { status: 'active' })).items[0].expiresAt).toBe('2028-01-09');
  const journal = await owner.call(books.journal, { from: '2027-01-10', to: '2027-01-10', format: 'xero' });
  expect(String(journal)).toContain('1.00,2027-01-10,2028-01-09');
});
