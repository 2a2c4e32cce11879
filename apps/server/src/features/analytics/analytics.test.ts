import { analytics } from '@rollbook/contract/analytics';
import { EVERYONE } from '@rollbook/contract/audience';
import { dayIn } from '@rollbook/contract/calendar';
import { chat } from '@rollbook/contract/chat';
import { comments } from '@rollbook/contract/comments';
import { communities } from '@rollbook/contract/communities';
import { credits } from '@rollbook/contract/credits';
import { dues } from '@rollbook/contract/dues';
import { feed } from '@rollbook/contract/feed';
import { payments } from '@rollbook/contract/payments';
import fc from 'fast-check';
import { beforeEach, expect, test, vi } from 'vitest';
import { insertAll } from '#platform';
import { testServer } from '#test';
import { billFor, payOffline } from '../../../test/paying';
import { textOfPdf } from '../../../test/pdf-text';
import { daysIn } from './history/reading';
import { markingWhoTookPart } from './may-leave';
import { yearBefore } from './periods';

const server = await testServer();
beforeEach(() => void server.clock.set('2027-03-10T12:00:00.000Z'));

const valuesFor = async (viewer, scope) =>
  Object.fromEntries((await viewer.call(analytics.get, scope)).figures.map(({ id, value }) => [id, value]));

async function postBy(guild, author) {
  const space = await guild.owner.call(feed.createSpace, {
    name: author.name,
    description: '',
    audience: EVERYONE,
  });
  return author.call(feed.post, { spaceId: space.id, text: 'Hello' });
}

test('a new community has zeros and blanks, in its report too', async () => {
  const { owner } = await server.community();
  const values = await valuesFor(owner);
  expect(new Set(Object.values(values))).toEqual(new Set([0, null]));
  expect(values).toMatchObject({ roll: 0, retention: null, rating: null });
  const text = await textOfPdf(await owner.call(analytics.report));
  expect(text).toContain('Retention');
  expect(text).not.toMatch(/NaN|null|undefined|Infinity/);
});

test.each([
  [{ from: '2027-02-02', to: '2027-02-01' }, 'ends before it starts'],
  [{ from: '2001-01-01' }, 'at most 20 years'],
  [{ from: '2027-03-11', to: '2027-04-01' }, 'has not begun'],
])('the period %o is refused', async (period, words) => {
  const { owner } = await server.community();
  for (const operation of [analytics.get, analytics.report])
    expect(JSON.stringify(await owner.refusal(operation, period))).toContain(words);
});

test('an overpayment is revenue from the day it is received until it is refunded', async () => {
  const guild = await server.community();
  const id = await billFor(guild, await guild.member(), 10_000);
  const entryId = await payOffline(guild, id, { amount: 13_000 });
  expect(await valuesFor(guild.owner)).toMatchObject({ revenue: 13_000, refunds: 0, owed: 0 });
  await guild.owner.call(payments.refund, { id, entryId, amount: 3000, reason: 'Paid too much' });
  expect(await valuesFor(guild.owner)).toMatchObject({ revenue: 10_000, refunds: 3000, owed: 0 });
});

test('days are the community’s, across changes of the clock', () => {
  const zones = fc.constantFrom('Pacific/Kiritimati', 'America/Santiago', 'Europe/London', 'Asia/Kathmandu');
  fc.assert(
    fc.property(zones, fc.nat(365 * 96), (zone, quarters) => {
      const instant = new Date(Date.UTC(2027, 0, 1) + quarters * 900_000).toISOString();
      expect(daysIn(zone)(instant)).toBe(dayIn(zone, instant));
    }),
  );
  expect(daysIn('Europe/London')('2027-03-28T23:30:00.000Z')).toBe('2027-03-29');
});

test.each([
  ['2029-02-01', '2029-02-28', '2028-02-01', '2028-02-29'],
  ['2028-02-01', '2028-02-29', '2027-02-01', '2027-02-28'],
  ['2028-02-01', '2028-02-28', '2027-02-01', '2027-02-28'],
  ['2028-02-29', '2028-03-31', '2027-03-01', '2027-03-31'],
])('the year before %s to %s is %s to %s', (from, to, ...before) => {
  expect(Object.values(yearBefore({ from, to }))).toEqual(before);
});

test('a calendar year bought after grace is a lapse and a return, and within grace neither', async () => {
  server.clock.set('2026-12-31T12:00:00.000Z');
  const guild = await server.community({ timeZone: 'UTC' });
  const period = { kind: 'fixed', months: 12, anchor: '01-01' };
  await guild.owner.call(dues.savePlan, { categoryId: guild.categoryId, price: 5000, period });
  const [prompt, late] = [await guild.member({ endsInDays: 0 }), await guild.member({ endsInDays: 0 })];
  const renewOn = async (day, member) => {
    server.clock.set(`${day}T12:00:00.000Z`);
    await payOffline(guild, (await member.call(dues.renew)).billId);
    return valuesFor(guild.owner, { from: '2026-12-01' });
  };
  expect(await renewOn('2027-01-20', prompt)).toMatchObject({ roll: 1, lapses: 1, retention: 1, inGrace: 1 });
  expect(await renewOn('2027-05-05', late)).toMatchObject({ roll: 2, lapses: 1, returns: 1, retention: 0.5 });
  expect(await valuesFor(guild.owner, { to: '2027-05-04' })).toMatchObject({ roll: 1, returns: 0 });
});

test('each duty has its own figures, and a section that is off has none', async () => {
  const guild = await server.community();
  const treasurer = await guild.staff('finance');
  await payOffline(guild, await billFor(guild, await guild.member({ name: '=Ada' }), 12_345));
  expect((await treasurer.call(analytics.get)).areas).toEqual(['revenue']);
  const text = await textOfPdf(await treasurer.call(analytics.report));
  expect(text).toContain('123.45');
  expect(text).not.toContain('On the roll');
  expect(String(await treasurer.call(analytics.exportRecords, { figure: 'revenue' }))).toMatch(
    /2027-03-10,[^=].*Ada.*Other,123.45/,
  );

  await guild.owner.call(communities.update, { sectionsOff: ['courses', 'credits'] });
  expect((await guild.owner.call(analytics.get)).areas).not.toContain('learning');
});

test('messages are counted, but nothing says who wrote them', async () => {
  const guild = await server.community();
  const [ada, bo] = [await guild.member({ endsInDays: 5 }), await guild.member()];
  await ada.call(chat.send, { id: bo.id, text: 'Hello' });
  await markingWhoTookPart.run(server.runtime.context());
  const { figures } = await guild.owner.call(analytics.get, { area: 'engagement' });
  expect(figures.find(({ id }) => id === 'messages')).toMatchObject({
    value: 1,
    opens: false,
    byCategory: [],
  });
  expect(figures.find(({ id }) => id === 'active').value).toBe(0);
  expect(await valuesFor(guild.owner, { categoryId: guild.categoryId })).not.toHaveProperty('messages');
  expect((await guild.owner.refusal(analytics.records, { figure: 'messages' })).status).toBe(403);
  expect((await guild.owner.call(analytics.mayLeave)).items).toMatchObject([{ id: ada.id }]);
});

test('who may leave gives its reasons, and drops whoever takes part', async () => {
  const guild = await server.community();
  const [ada, bo] = [await guild.member({ endsInDays: 210 }), await guild.record({ endsInDays: 220 })];
  await guild.member({ endsInDays: 300 });
  const post = await postBy(guild, ada);
  await billFor(guild, ada);
  server.clock.advance({ days: 200 });
  const listed = async () => {
    await markingWhoTookPart.run(server.runtime.context());
    return (await guild.owner.call(analytics.mayLeave)).items;
  };
  expect(await listed()).toMatchObject([
    {
      id: ada.id,
      tookPartOn: '2027-03-10',
      reasons: ['Has not taken part for over 180 days', 'In their first year', 'Has an overdue bill'],
    },
    { id: bo, tookPartOn: null, reasons: ['Has never taken part', 'Has no account', 'In their first year'] },
  ]);
  await ada.call(comments.react, { kind: 'post', id: post.id, reaction: 'like' });
  expect(await listed()).toMatchObject([{ id: bo }]);
});

test('a large history is kept, says when it is old, and is replaced', async () => {
  const guild = await server.community();
  const reactorId = await guild.record();
  const reactions = Array.from({ length: 30_001 }, (_, at) => ({
    targetId: String(at),
    reactorId,
    reaction: 'like',
    givenOn: '2027-03-01',
  }));
  await guild.transaction(({ db }) => insertAll(db, 'reactions', reactions));
  expect(await valuesFor(guild.owner)).toMatchObject({ roll: 1, reactions: 30_001 });
  await guild.record();
  server.clock.advance({ minutes: 1 });
  expect(await guild.owner.call(analytics.get)).toMatchObject({
    isUpdating: true,
    asOf: '2027-03-10T12:00:00.000Z',
  });
  await vi.waitFor(async () => expect(await valuesFor(guild.owner)).toMatchObject({ roll: 2 }), 10_000);
});

test('a long history is kept for a while, then says that it is being updated, and catches up', async () => {
  const guild = await server.community();
  const { id: personId } = await guild.member();
  const { id: kindId } = await guild.owner.call(credits.createKind, { name: 'CPD' });
  const earned = {
    membershipId: personId,
    kindId,
    source: 'claim',
    title: '',
    quarters: 4,
    earnedOn: '2027-03-01',
  };
  const earn = (from, count) =>
    guild.transaction(({ db }) =>
      insertAll(
        db,
        'credits',
        Array.from({ length: count }, (_, at) => ({ sourceId: `${from + at}`, ...earned })),
      ),
    );
  async function look() {
    const { isUpdating, figures } = await guild.owner.call(analytics.get, { area: 'learning' });
    return [isUpdating, figures.find(({ id }) => id === 'credits').value];
  }

  await earn(0, 30_000);
  expect(await look()).toEqual([false, 30_000]);
  await earn(30_000, 1);
  expect(await look()).toEqual([false, 30_000]);
  server.clock.advance({ minutes: 1 });
  expect(await look()).toEqual([true, 30_000]);
  await expect.poll(look).toEqual([false, 30_001]);
});
