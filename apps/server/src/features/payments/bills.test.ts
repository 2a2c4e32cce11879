import { books } from '@rollbook/contract/books';
import { communities } from '@rollbook/contract/communities';
import { sumOf } from '@rollbook/contract/money';
import { payments } from '@rollbook/contract/payments';
import { records } from '@rollbook/contract/records';
import { roll } from '@rollbook/contract/roll';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { testServer, times } from '#test';
import { billFor, payOffline } from '../../../test/paying';
import { textOfPdf } from '../../../test/pdf-text';
import { lastRun, namesMatching } from '../../../test/roll';
import { move, openingPosition } from './position';

const server = await testServer();
let guild, owner, member;
beforeEach(async () => {
  server.clock.set('2027-03-10T12:00:00Z');
  guild = await server.community();
  ({ owner } = guild);
  member = await guild.member({ name: 'Zoë Łukasik', address: '1 High Street' });
});

const bill = (id) => owner.call(payments.get, { id });
const numbersOf = async (caller, filter) =>
  (await caller.call(payments.list, filter)).items.map(({ number }) => number);
const reason = 'Agreed by the board';

test('the member list and bulk actions find who owes money, once each, and not after they pay', async () => {
  const [ada, bo] = [await guild.record({ name: 'Ada' }), await guild.record({ name: 'Bo' })];
  const late = await billFor(guild, ada, 500, { dueOn: '2027-03-10' });
  await billFor(guild, ada);
  await payOffline(guild, await billFor(guild, bo), { amount: 1 });
  await payOffline(guild, await billFor(guild, member));
  const who = (owes) => namesMatching(owner, { owes });
  expect([await who('unpaid'), await who('overdue')]).toEqual([['Ada', 'Bo'], []]);
  server.clock.advance({ days: 1 });
  expect(await who('overdue')).toEqual(['Ada']);

  for (const [owes, people] of Object.entries({ overdue: 1, unpaid: 2 })) {
    const lines = [{ description: 'Late fee', price: 100 }];
    await owner.call(payments.raiseMany, { selection: { filter: { owes } }, lines, dueOn: '2027-04-01' });
    await server.runJobs();
    expect(await lastRun(owner)).toMatchObject({ total: people, done: people });
  }
  await payOffline(guild, late);
  expect(await who('overdue')).toEqual([]);
});

test('a part payment leaves a balance, and an overpayment is kept and shown for refund', async () => {
  const id = await billFor(guild, member);
  await payOffline(guild, id, { amount: 3000 });
  expect(await bill(id)).toMatchObject({ status: 'due', balance: 7000 });
  server.clock.advance({ days: 15 });
  expect((await bill(id)).status).toBe('overdue');

  const entryId = await payOffline(guild, id, { amount: 10_000 });
  expect(await bill(id)).toMatchObject({ status: 'paid', balance: -3000 });
  expect(await numbersOf(owner, { status: 'to_refund' })).toEqual([1]);
  await owner.call(payments.refund, { id, entryId, amount: 3000, reason });
  const after = await bill(id);
  expect([after.balance, after.entries.map(({ kind }) => kind)]).toEqual([
    0,
    ['bill', 'receipt', 'receipt', 'refund'],
  ]);
});

test('cash that goes back by transfer leaves the bank on the day that it did', async () => {
  const id = await billFor(guild, member);
  const entryId = await payOffline(guild, id, { method: 'cash' });
  server.clock.advance({ days: 5 });
  const refund = { id, entryId, amount: 4000, reason, method: 'transfer' };
  const refusalOn = async (on) => (await owner.refusal(payments.refund, { ...refund, on })).message;
  expect(await refusalOn('2027-03-09')).toContain('the day of the payment');
  expect(await refusalOn('2027-03-16')).toContain('today or an earlier day');
  await owner.call(books.close, { through: '2027-03-11' });
  expect(await refusalOn('2027-03-11')).toContain('closed through');

  await owner.call(payments.refund, { ...refund, on: '2027-03-12' });
  expect((await owner.call(books.takings, { from: '2027-03-01', to: '2027-03-15' })).items).toEqual([
    { on: '2027-03-12', method: 'transfer', received: 0, refunded: 4000 },
    { on: '2027-03-10', method: 'cash', received: 10_000, refunded: 0 },
  ]);
  expect((await owner.call(books.debts, { on: '2027-03-13' })).items).toEqual([]);
});

test('exports tell payers of one name apart by their numbers', async () => {
  const twins = await times(2, () => guild.member({ name: 'Jo Smith' }));
  const numbers = [];
  for (const twin of twins) {
    await payOffline(guild, await billFor(guild, twin), { amount: 100 });
    const record = guild.context().db.selectFrom('memberships').select('number').where('id', '=', twin.id);
    numbers.push((await record.executeTakeFirst()).number);
  }
  const day = '2027-03-10';
  for (const [operation, filter] of [
    [payments.export, {}],
    [books.exportDebts, { on: day }],
    [books.exportMovements, { from: day, to: day }],
  ]) {
    const rows = parse(await owner.call(operation, filter), { bom: true, columns: true });
    expect(rows.map((row) => row['Member number']).sort()).toEqual(numbers.sort());
  }
});

test('bad payments, refunds and corrections change nothing and say why', async () => {
  const id = await billFor(guild, member);
  const entryId = await payOffline(guild, id, { amount: 4000 });
  await owner.call(payments.refund, { id, entryId, amount: 1000, reason });
  const before = await bill(id);
  for (const [operation, args, words] of [
    [payments.record, { amount: 100, reference: ' ' }, 'reference: This is required.'],
    [payments.record, { amount: 0, reference: 'a' }, 'greater than 0'],
    [payments.record, { amount: -5, reference: 'a' }, 'greater than 0'],
    [payments.record, { amount: 1.5, reference: 'a' }, 'Enter an amount.'],
    [payments.record, { amount: 1, reference: 'a', on: '2027-03-11' }, 'today or an earlier day'],
    [payments.refund, { entryId, amount: 3001, reason }, 'At most $30.00'],
    [payments.refund, { entryId: id, amount: 1, reason }, 'At most $0.00'],
    [payments.reverse, { entryId, reason }, 'has not been reversed or refunded'],
    [payments.credit, { amount: 10_001, reason }, 'At most $100.00'],
    [payments.waive, { reason: '' }, 'reason: This is required.'],
  ])
    expect((await owner.refusal(operation, { id, ...args })).message).toContain(words);
  expect(await bill(id)).toEqual(before);
});

test('nobody waives or credits their own bill', async () => {
  const id = await billFor(guild, owner);
  for (const operation of [payments.waive, payments.credit])
    expect((await owner.refusal(operation, { id, amount: 1, reason })).message).toMatch(/your own bill/);
  await (await guild.staff('finance')).call(payments.waive, { id, reason });
  expect(await bill(id)).toMatchObject({ status: 'waived', balance: 0 });
});

test('a settled bill gets no reminder, and an open one gets one in 24 hours however many click at once', async () => {
  const [paid, waived, id] = await times(3, () => billFor(guild, member));
  await payOffline(guild, paid);
  await owner.call(payments.waive, { id: waived, reason });
  expect(await owner.refusal(payments.remind, { id: paid })).toMatchObject({
    status: 409,
    message: 'This bill is paid.',
  });
  expect((await owner.refusal(payments.remind, { id: waived })).message).toBe('This bill is waived.');

  const answers = await times(8, () => owner.send(payments.remind, { id }));
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
  const reminders = async () => {
    await owner.call(payments.remindMany, { selection: { filter: {} } });
    return (await server.mailTo(member.email)).filter(({ subject }) => subject.startsWith('Reminder')).length;
  };
  server.clock.advance({ hours: 23, minutes: 59 });
  expect(await reminders()).toBe(1);
  server.clock.advance({ minutes: 1 });
  expect(await owner.call(payments.countReminders, { selection: { filter: {} } })).toEqual({ count: 1 });
  expect(await reminders()).toBe(2);
});

test('bills raised at once are numbered without gaps, and refunds at once never pass what was paid', async () => {
  const payer = await guild.record();
  const [id] = await times(20, () => billFor(guild, payer));
  expect(await numbersOf(owner)).toEqual(Array.from({ length: 20 }, (_, index) => 20 - index));
  const entryId = await payOffline(guild, id);
  const answers = await times(8, () => owner.send(payments.refund, { id, entryId, amount: 3000, reason }));
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(3);
});

test('a list is billed once each, without those who have left; filters and a chapter’s duty follow the member', async () => {
  const [north, south] = await times(2, () => guild.chapter());
  const officer = await guild.staff({ duty: 'finance', chapterId: north });
  const [ada, gone] = await times(2, (index) => guild.record({ name: `Ada ${index}`, chapterId: north }));
  await owner.call(records.depart, { id: gone, kind: 'died', on: '2027-03-10' });
  await billFor(guild, member);
  server.clock.advance({ days: 20 });
  const lines = [{ description: 'Levy', price: 500 }];
  await officer.call(payments.raiseMany, { selection: { filter: {} }, lines, dueOn: '2027-05-01' });
  await server.runJobs();

  expect([await numbersOf(officer), await numbersOf(member)]).toEqual([[2], [1]]);
  for (const [filter, numbers] of [
    [{ status: 'overdue' }, [1]],
    [{ status: 'due' }, [2]],
    [{ status: 'unpaid', purpose: 'other' }, [2, 1]],
    [{ purpose: 'dues' }, []],
    [{ chapterId: north }, [2]],
    [{ from: '2027-03-11' }, [2]],
    [{ to: '2027-03-10' }, [1]],
    [{ q: 'ZOE' }, [1]],
    [{ q: '2' }, [2]],
  ])
    expect(await numbersOf(owner, filter), JSON.stringify(filter)).toEqual(numbers);

  await owner.call(roll.assignChapter, { selection: { ids: [ada] }, chapterId: south });
  await server.runJobs();
  expect(await numbersOf(officer)).toEqual([]);
});

test('an issued bill keeps its words, and its mail carries it', async () => {
  await owner.call(books.saveSettings, {
    address: '5 Old Road',
    taxName: 'VAT',
    taxNumber: 'GB1',
    howToPay: 'IBAN 123',
  });
  const id = await billFor(guild, member);
  const [mail] = await server.mailTo(member.email);
  expect(mail.text).toMatch(/\$100\.00 is due by 24 March 2027[^]*IBAN 123/);

  await owner.call(books.saveSettings, { address: '9 New Road' });
  await owner.call(communities.update, { name: 'Renamed' });
  const entryId = await payOffline(guild, id, { amount: 2500 });
  const text = await textOfPdf(await member.call(payments.pdf, { id }));
  for (const words of [
    guild.name,
    '5 Old Road',
    'VAT number GB1',
    'Zoë Łukasik',
    '1 High Street',
    '$75.00 to pay',
  ])
    expect(text).toContain(words);
  expect(await textOfPdf(await member.call(payments.pdf, { id, entryId }))).toMatch(
    /Cheque.*000123.*Received \$25\.00/,
  );
  expect((await owner.refusal(communities.update, { currency: 'JPY' })).message).toMatch(
    /the books stay in it/,
  );
});

test('debts are told as of any day, and a closed period never changes', async () => {
  const id = await billFor(guild, await guild.record());
  server.clock.set('2027-05-20T12:00:00Z');
  const entryId = await payOffline(guild, id, { amount: 4000, on: '2027-04-01' });
  const slip = await payOffline(guild, id, { on: '2027-04-02' });
  await owner.call(payments.reverse, { id, entryId: slip, reason });
  await payOffline(guild, id, { on: '2027-05-10', method: 'cash' });

  const owedOn = async (on) => (await owner.call(books.ageing, { on })).bands.map(({ owed }) => owed);
  const april = { from: '2027-04-01', to: '2027-04-30' };
  const closed = async () => [await owedOn('2027-04-30'), (await owner.call(books.takings, april)).items];
  expect(await Promise.all(['2027-03-09', '2027-03-24', '2027-03-25', '2027-05-10'].map(owedOn))).toEqual([
    [0, 0, 0, 0, 0],
    [10_000, 0, 0, 0, 0],
    [0, 10_000, 0, 0, 0],
    [0, 0, 0, 0, 0],
  ]);
  const figures = [[0, 0, 6000, 0, 0], [{ on: '2027-04-01', method: 'cheque', received: 4000, refunded: 0 }]];
  expect(await closed()).toEqual(figures);
  expect((await owner.call(books.debts, { on: '2027-04-30' })).items).toMatchObject([
    { owed: 6000, daysOverdue: 37 },
  ]);
  expect(sumOf((await owner.call(books.movements, april)).items, 'received')).toBe(4000);

  const treasurer = await guild.staff('finance');
  await treasurer.call(books.close, { through: '2027-04-30' });
  expect((await treasurer.refusal(books.close, { through: '2027-03-31' })).message).toMatch(/Only an owner/);
  const late = await owner.refusal(payments.record, { id, amount: 1, reference: 'a', on: '2027-04-30' });
  expect(late.fields.on).toMatch(/closed through 30 April 2027/);
  await owner.call(payments.reverse, { id, entryId, reason });
  expect((await bill(id)).entries.at(-1)).toMatchObject({ kind: 'reversal', on: '2027-05-20' });
  expect(await closed()).toEqual(figures);
});

test('the journal balances on either basis, uses the account codes, and keeps text as text', async () => {
  const payer = await guild.record({ name: '=SUM(A1), "Al"' });
  const id = await billFor(guild, payer, 10_000, { tax: { percent: 20, included: false } });
  await payOffline(guild, id, { amount: 3000 });
  await owner.call(payments.waive, { id, reason });
  const { accounts } = await owner.call(books.settings);
  await owner.call(books.saveSettings, {
    accounts: { ...accounts, other: { code: '0260', name: 'Income:Dinners' } },
  });
  const journal = async (format) =>
    parse(await owner.call(books.journal, { from: '2027-03-10', to: '2027-03-10', format }), {
      bom: true,
      columns: true,
    });

  expect((await journal('xero')).map((row) => [row['*Date'], row['*AccountCode'], row['*Amount']])).toEqual([
    ['10 Mar 2027', '1220', '30.00'],
    ['10 Mar 2027', '0260', '-25.00'],
    ['10 Mar 2027', '2200', '-5.00'],
  ]);
  await owner.call(books.saveSettings, { basis: 'accrual' });
  const rows = await journal('quickbooks');
  const net = (name) =>
    rows
      .filter((row) => row['Account Name'] === name)
      .reduce((sum, row) => sum + +row.Debits - +row.Credits, 0);
  expect(['Owed by members', 'Bank clearing', 'Income:Dinners', 'Tax collected'].map(net)).toEqual([
    0, 30, -25, -5,
  ]);
  expect(rows[0].Name).toBe(`'=SUM(A1), "Al"`);
});

test('however a bill is paid in parts, the tax of the parts is the tax of the bill', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 1e6 }), { minLength: 1 }),
      fc.nat(100),
      (parts, percent) => {
        const total = parts.reduce((sum, part) => sum + part);
        let position = openingPosition(total, Math.floor((total * percent) / 100));
        const entries = parts.map((part) => ({ position } = move(position, 'receipt', part)).entry);
        expect([position.state, position.tax + sumOf(entries, 'tax')]).toEqual(['paid', 0]);
      },
    ),
  );
});
