import { cards } from '@rollbook/contract/cards';
import { credits } from '@rollbook/contract/credits';
import { dues } from '@rollbook/contract/dues';
import { imports } from '@rollbook/contract/imports';
import { invitations } from '@rollbook/contract/invitations';
import { members } from '@rollbook/contract/members';
import { payments } from '@rollbook/contract/payments';
import { parse } from 'csv-parse/sync';
import { beforeEach, expect, test } from 'vitest';
import { createMembership, updateMembership } from '#features/members';
import { setPreference } from '#features/notifications';
import { testServer } from '#test';
import { bringIn, rehearse, rollOf } from '../../../test/importing';
import { billFor, payOffline } from '../../../test/paying';
import { tidyImports } from './jobs';

const server = await testServer();
let guild, owner;
beforeEach(async () => {
  server.clock.set('2027-03-10T12:00:00Z');
  ({ owner } = guild = await server.community());
});

const idOf = async (q) => (await owner.call(members.list, { q })).items[0].id;
const names = async (filter) => (await rollOf(guild, filter)).map(({ Name }) => Name);
const verdicts = async (run, list) =>
  (await run.rows(list)).map(({ name, notes }) => `${name}: ${notes.join(' ')}`);

test("a row matches a member before a guest's record with the same name and address", async () => {
  const ada = { name: 'Ada Quill', email: 'ada@example.org' };
  await guild.transaction((tx) => createMembership(tx, ada));
  await guild.record(ada);
  await bringIn(server, owner, 'Name,Email,Phone\nAda Quill,ada@example.org,555');
  expect(await rollOf(guild, { status: 'active', q: 'ada' })).toMatchObject([{ Phone: '555' }]);
});

test('a rehearsal says what changes from what; empty cells erase nothing; undo puts it back', async () => {
  const id = await guild.record({
    name: 'Ada Quill',
    email: 'ada@example.org',
    phone: '111',
    address: '1 High St',
  });
  await guild.record({ name: 'Bo Lind', email: 'bo@example.org' });
  await guild.transaction((tx) =>
    setPreference(tx, [id], { kind: 'announcements', channel: 'email', on: false }),
  );
  const before = await rollOf(guild);
  const list = `Number,Name,Email,Phone,Address,Expires,Opted out,Status,Notes,Company
00001,Ada Stone,ada@example.org,+44 20 7946 0000,,2029-01-31,no,,Married,Stone Ltd
,bo lind,BO@example.org,,,2020-01-01,yes,deceased
,Ada Quill,other@example.org`;
  const run = await rehearse(server, owner, list);
  const [ada] = await run.rows('updated');
  expect(ada.changes.map(({ field, from, to }) => `${field}: ${from} > ${to}`)).toEqual([
    'Name: Ada Quill > Ada Stone',
    'Phone: 111 > +44 20 7946 0000',
    'Expires: 26 September 2027 > 31 January 2029',
    'Company: null > Stone Ltd',
    'Notes: null > 1 added',
  ]);
  expect((await verdicts(run, 'remarked')).join()).toMatch(
    /Keeps the later expiry.*duplicate of Ada Quill, 00001/,
  );
  expect(await rollOf(guild)).toEqual(before);

  await run.apply();
  expect((await rollOf(guild, { q: 'stone' }))[0]).toMatchObject({
    Address: '1 High St',
    'Opted out': 'Yes',
    Expires: '2029-01-31',
  });
  expect((await rehearse(server, owner, list)).summary.counts).toEqual({
    created: 0,
    updated: 0,
    unchanged: 3,
    refused: 0,
  });
  expect(await server.mailTo('ada@example.org')).toEqual([]);
  expect((await run.undo()).kept).toBe(0);
  expect(await rollOf(guild)).toEqual(before.map((row) => ({ ...row, 'Company (text field)': '' })));
});

test('undo keeps whoever has signed in, paid, been edited or been referred to, and says so', async () => {
  const old = await guild.record({ name: 'Old', phone: '1', address: 'Here' });
  const run = await bringIn(
    server,
    owner,
    'Number,Name,Phone,Address\n,Gone\n,Joined\n,Paid\n,Noted\n,Author\n00001,Old,2,There',
  );
  const { userId } = await server.user();
  const [joined, author] = [await idOf('joined'), await idOf('author')];
  await guild.transaction(async (tx) => {
    await updateMembership(tx, joined, { userId });
    await updateMembership(tx, old, { phone: '3' });
    await tx.db
      .insertInto('notes')
      .values({ id: 'n', membershipId: owner.id, authorId: author, text: 'Hi', at: tx.now })
      .execute();
  });
  await payOffline(guild, await billFor(guild, await idOf('paid')));
  await owner.call(members.addNote, { id: await idOf('noted'), text: 'Rang' });

  expect((await run.undo()).kept).toBe(5);
  expect((await verdicts(run, 'kept')).join()).toMatch(
    /^Joined.*signed in.*Paid.*have paid.*Noted.*worked on.*Author.*refer to them.*Old.*left as it is/,
  );
  expect(await names()).toEqual(['Author', 'Joined', 'Noted', 'Old', 'Paid']);
  expect((await rollOf(guild, { q: 'old' }))[0]).toMatchObject({ Phone: '3', Address: 'Here' });
});

test('balances come in once and silently, nobody is billed twice, and undo leaves no gap', async () => {
  await owner.call(dues.savePlan, { categoryId: guild.categoryId, price: 12_000 });
  await owner.call(dues.switchRun, { isOn: true });
  const list =
    'Name;Email;Expires;Balance\nDue;due@example.org;2027-03-20;120,00\nSmall;;2027-03-20;$5\nLater;;2028-01-01;1.000,00\nAhead;;2028-01-01;(20.00)';
  const bills = async () =>
    (await owner.call(payments.list)).items
      .reverse()
      .map((bill) => `${bill.number} ${bill.payer.name} ${bill.balance}`);
  expect((await rehearse(server, await guild.staff('membership'), list)).summary.owed).toBe(0);
  await (await bringIn(server, owner, list)).undo();
  expect([await bills(), await names({ status: 'active' })]).toEqual([[], []]);

  await bringIn(server, owner, list);
  await bringIn(server, owner, list);
  expect([(await owner.call(dues.run)).isOn, await server.mailTo('due@example.org')]).toEqual([false, []]);
  await owner.call(dues.switchRun, { isOn: true });
  await server.runJobs();
  expect(await bills()).toEqual(['1 Due 12000', '2 Small 500', '3 Later 100000', '4 Small 12000']);
  await payOffline(guild, (await owner.call(payments.list, { q: '1' })).items[0].id);
  expect((await rollOf(guild, { q: 'due' }))[0].Expires).toBe('2028-03-20');
});

test('credits already earned come in once, count toward the cycle, and go with an undo', async () => {
  const { id: kindId } = await owner.call(credits.createKind, { name: 'CPD' });
  await owner.call(credits.setRequirement, {
    categoryId: guild.categoryId,
    years: 1,
    startsOn: '2020-01-01',
    needs: [{ kindId, hours: 12 }],
  });
  const list = 'Name;Expires;CPD hours\nAhead;2028-01-01;12,5\nBehind;2028-01-01;0';
  const run = await bringIn(server, owner, list);
  expect((await rehearse(server, owner, list)).summary.counts.unchanged).toBe(2);
  expect([await names({ credits: 'met' }), await names({ credits: 'short' })]).toEqual([
    ['Ahead'],
    ['Behind'],
  ]);
  await run.undo();
  expect(await names()).toEqual([]);
});

test('one import outdates another’s rehearsal, and old ones are forgotten with their rows', async () => {
  const [first, second] = [
    await rehearse(server, owner, 'Name\nAda'),
    await rehearse(server, owner, 'Name\nAda'),
  ];
  await first.apply();
  expect((await owner.refusal(imports.apply, { id: second.id })).status).toBe(409);
  server.clock.advance({ days: 31 });
  await tidyImports.run(server.runtime.context());
  await server.runJobs();
  for (const table of ['imports', 'importRows', 'files'])
    expect(await guild.context().db.selectFrom(table).selectAll().execute()).toEqual([]);
});

test('an import changes neither the team’s standing nor its user’s own', async () => {
  const clerk = await guild.staff('membership');
  const run = await rehearse(
    server,
    clerk,
    `Name,Email,Status\n${owner.name},${owner.email},suspended\n${clerk.name},${clerk.email},active`,
  );
  expect((await verdicts(run, 'refused')).join()).toMatch(/is on the team.*Only an owner/);
});

test('imported members are invited, find their card waiting, and stragglers are invited again', async () => {
  await bringIn(
    server,
    owner,
    'Number,Name,Email,Expires\n7,Ada,ada7@example.org,2028-01-01\n8,Bo,bo8@example.org,2028-01-01\n9,Cy,,2028-01-01',
  );
  const inviteAll = () =>
    owner.call(invitations.inviteMany, { selection: { filter: {} } }).then(server.runJobs);
  await inviteAll();
  const ada = (await server.user()).in(guild);
  await ada.call(invitations.accept, {
    token: (await server.mailTo('ada7@example.org'))[0].text.trim().split('/').at(-1),
  });
  expect(JSON.stringify(await ada.call(cards.get))).toMatch(/"number":"7".*2028-01-01/);
  expect(
    await Promise.all(['signed_in', 'invited', 'not_invited'].map((account) => names({ account }))),
  ).toEqual([['Ada'], ['Bo'], ['Cy']]);

  await inviteAll();
  server.clock.advance({ hours: 25 });
  await inviteAll();
  const links = parse(await owner.call(invitations.exportLinks, { selection: { filter: {} } }), {
    bom: true,
    columns: true,
  });
  const mails = await server.mailTo('bo8@example.org');
  expect([mails.length, links.map(({ Name }) => Name)]).toEqual([2, ['Bo', 'Cy']]);
  expect(mails[1].text).toContain(links[0].Link);
  expect((await owner.call(members.activity, { id: owner.id })).items[0]).toMatchObject({
    action: 'Exported',
    detail: 'Invitations 2027-03-11.csv',
  });
});

test('"Already a member?" attaches a confirmed address, mails any other, and tells nobody who is on the roll', async () => {
  const [early, unproven] = [await server.user(), await server.user({ emailProven: false })];
  await bringIn(server, owner, `Name,Email\nEarly,${early.email}\nLate,${unproven.email}`);
  const ask = async (caller, email) =>
    (await caller.in(guild).call(invitations.findRecord, { email })).outcome;
  expect([
    await ask(early, early.email),
    await ask(unproven, unproven.email),
    await ask(server.visitor, 'nobody@example.org'),
  ]).toEqual(['attached', 'mailed', 'mailed']);
  expect([(await server.mailTo(unproven.email)).length, await names({ account: 'signed_in' })]).toEqual([
    1,
    ['Early'],
  ]);
});

test('a roll of several pages leaves whole and in order', async () => {
  const people = Array.from({ length: 620 }, (_, at) => ({
    Name: `Surveyor ${1000 + at}`,
    Notes: `Note ${at}`,
  }));
  const lines = people.toReversed().map(({ Name, Notes }) => `${Name},${Notes}`);
  await bringIn(server, owner, ['Name,Notes', ...lines].join('\n'));
  expect(await rollOf(guild)).toMatchObject(people);
});
