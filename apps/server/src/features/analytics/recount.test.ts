import { analytics } from '@rollbook/contract/analytics';
import { books } from '@rollbook/contract/books';
import { dayIn } from '@rollbook/contract/calendar';
import { dues } from '@rollbook/contract/dues';
import { FIGURES } from '@rollbook/contract/figures';
import { members } from '@rollbook/contract/members';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { testServer } from '#test';
import { seededRandom } from '../../../dev/large/random';
import { inventHistory } from '../../../test/random-history';
import { markingWhoTookPart } from './may-leave';

const server = await testServer();
const PRICE = 5000;
const DAY_MS = 86_400_000;
const TABLES =
  `memberships terms bills entries applications posts comments reactions messages videoViews enrolments
  ratings credits events registrations`.split(/\s+/);

const shift = (day, days) => new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const mean = (numbers) => (numbers.length > 0 ? sum(numbers) / numbers.length : null);

/** Every row, with each instant turned into the community's day. */
async function readTables(guild) {
  const asDays = (row) =>
    Object.fromEntries(
      Object.entries(row).map(([key, value]) => [
        key,
        /^at$|At$/.test(key) && value ? dayIn(guild.timeZone, value) : value,
      ]),
    );
  const all = {};
  for (const table of TABLES)
    all[table] = (await guild.context().db.selectFrom(table).selectAll().execute()).map(asDays);
  return all;
}

const placesIn = (all) => all.enrolments.filter(({ state }) => state !== 'invited' && state !== 'unpaid');
const visitsIn = (all) =>
  all.registrations
    .filter(({ checkedInAt }) => checkedInAt)
    .map((row) => ({ ...row, day: all.events.find(({ id }) => id === row.eventId).startsAt }));
const daysActive = (all, id) =>
  [
    ...[...all.posts, ...all.comments].map((row) => [row.authorId, row.createdAt]),
    ...all.reactions.map((row) => [row.reactorId, row.givenOn]),
    ...[...all.videoViews, ...visitsIn(all)].map((row) => [row.membershipId, row.day]),
    ...placesIn(all).map((row) => [row.membershipId, row.enrolledAt, row.lastActiveAt]),
  ].flatMap(([who, ...days]) => (who === id ? days : []));

function recount(all, { from, to }, isCounted, { today, pricedId }) {
  const people = all.memberships.filter(isCounted);
  const theirs = (rows, key = 'membershipId') =>
    rows.filter((row) => people.some(({ id }) => id === row[key]));
  const within = (day) => day !== null && from <= day && day <= to;
  const during = (rows, key) => rows.filter((row) => within(row[key]));
  const termsOf = ({ id, joinedOn }) =>
    all.terms.filter((term) => term.membershipId === id && term.endsOn >= joinedOn);
  const isOnRoll = (person, day, terms = termsOf(person)) =>
    day >= person.joinedOn && terms.some(({ startsOn, endsOn }) => startsOn <= day && day <= endsOn);

  const days = [shift(from, -1)];
  while (days.at(-1) < to) days.push(shift(days.at(-1), 1));
  const moves = { joins: 0, returns: 0, lapses: 0 };
  const outcomes = [];
  for (const person of people) {
    const terms = termsOf(person);
    for (const [eve, day] of days.slice(1).entries()) {
      const [was, is] = [isOnRoll(person, days[eve], terms), isOnRoll(person, day, terms)];
      if (was !== is) moves[was ? 'lapses' : day === person.joinedOn ? 'joins' : 'returns']++;
    }
    for (const { endsOn, graceEndsOn } of during(terms, 'endsOn').filter((term) => term.endsOn < today)) {
      const isRenewed = terms.some(({ startsOn }) => endsOn < startsOn && startsOn <= graceEndsOn);
      outcomes.push(isRenewed ? 1 : graceEndsOn >= today && !person.departure ? 'grace' : 0);
    }
  }

  const bills = theirs(all.bills);
  const entriesOf = (some) => all.entries.filter(({ billId }) => some.some(({ id }) => id === billId));
  const netOf = (some, ...kinds) =>
    sum(
      during(entriesOf(some), 'on').map(({ kind, amount, tax }) =>
        kinds.includes(kind) ? Math.abs(amount - tax) : 0,
      ),
    );
  const revenueOf = (some) => netOf(some, 'receipt') - netOf(some, 'refund', 'reversal');
  const balanceOf = (bill) => sum(entriesOf([bill]).map(({ on, amount }) => (on <= to ? amount : 0)));
  const isDue = ({ departure, expiresOn, categoryId }) =>
    !departure && categoryId === pricedId && today <= expiresOn && expiresOn <= shift(today, 90);
  const undecided = theirs(all.applications).filter(
    ({ status }) => !['approved', 'rejected'].includes(status),
  );
  const places = theirs(placesIn(all));

  return {
    roll: people.filter((person) => isOnRoll(person, to)).length,
    openingRoll: people.filter((person) => isOnRoll(person, days[0])).length,
    ...moves,
    retention: mean(outcomes.filter((outcome) => outcome !== 'grace')),
    inGrace: outcomes.filter((outcome) => outcome === 'grace').length,
    applications: during(theirs(all.applications), 'createdAt').length,
    stalled: mean(undecided.map(({ queuedAt }) => (Date.parse(today) - Date.parse(queuedAt)) / DAY_MS)),
    active: people.filter(({ id, stage }) => stage === 'admitted' && daysActive(all, id).some(within)).length,
    posts: during(theirs(all.posts, 'authorId'), 'createdAt').length,
    comments: during(theirs(all.comments, 'authorId'), 'createdAt').length,
    reactions: during(theirs(all.reactions, 'reactorId'), 'givenOn').length,
    ...(people.length === all.memberships.length && { messages: during(all.messages, 'createdAt').length }),
    views: during(theirs(all.videoViews), 'day').length,
    attendance: during(theirs(visitsIn(all)), 'day').length,
    revenue: revenueOf(bills),
    dues: revenueOf(bills.filter(({ purpose }) => purpose === 'dues')),
    nonDues: revenueOf(bills.filter(({ purpose }) => purpose !== 'dues')),
    refunds: netOf(bills, 'refund'),
    owed: sum(bills.map((bill) => Math.max(0, balanceOf(bill)))),
    renewalsDue: PRICE * people.filter(isDue).length,
    enrolments: during(places, 'enrolledAt').length,
    completions: during(places, 'completedAt').length,
    completion: mean(during(places, 'enrolledAt').map(({ state }) => Number(state === 'completed'))),
    rating: mean(during(theirs(all.ratings), 'at').map(({ stars }) => stars)),
    credits: sum(during(theirs(all.credits), 'earnedOn').map(({ quarters }) => quarters / 4)),
  };
}

async function everyItem(viewer, operation, filter, after) {
  const { items, next } = await viewer.call(operation, { ...filter, limit: 40, after });
  return next ? [...items, ...(await everyItem(viewer, operation, filter, next))] : items;
}

const byId = (figures, pick) => Object.fromEntries(figures.map((figure) => [figure.id, pick(figure)]));
const isMean = (id) => ['share', 'stars', 'days'].includes(FIGURES[id].unit);

describe.each(['Pacific/Auckland', 'America/Los_Angeles'])('a random history in %s', async (timeZone) => {
  const random = seededRandom(Math.abs(fc.readConfigureGlobal().seed) + timeZone.length);
  const guild = await server.community({ timeZone });
  const { owner } = guild;
  const { today } = guild.context();
  await owner.call(dues.savePlan, { categoryId: guild.categoryId, price: PRICE });
  const { chapters, categories } = await inventHistory(guild, random);
  const duties = ['membership', 'finance', 'learning', 'events'].map((duty) => ({
    duty,
    chapterId: chapters[1],
  }));
  const officer = await guild.staff(...duties);
  const all = await readTables(guild);
  const aPeriod = (days) => {
    const from = shift(today, -days - random.below(500));
    return { from, to: shift(from, days) };
  };

  test.each([
    ['everyone', owner, {}, () => true],
    [
      'a chapter',
      owner,
      { ...aPeriod(400), chapterId: chapters[0] },
      ({ chapterId }) => chapterId === chapters[0],
    ],
    ['no chapter', owner, { ...aPeriod(1600), chapterId: 'none' }, ({ chapterId }) => chapterId === null],
    [
      'a category',
      owner,
      { ...aPeriod(100), categoryId: categories[1] },
      (one) => one.categoryId === categories[1],
    ],
    ['an officer', officer, aPeriod(250), ({ chapterId }) => chapterId === chapters[1]],
  ])('for %s, each figure equals a recount and its own list', async (_, viewer, scope, isCounted) => {
    const { period, yearBefore, steps, figures } = await viewer.call(analytics.get, scope);
    const expected = (days) => recount(all, days, isCounted, { today, pricedId: guild.categoryId });
    const values = byId(figures, ({ value }) => value);
    expect(values).toEqual(expected(period));
    expect(values.openingRoll + values.joins + values.returns - values.lapses).toBe(values.roll);
    expect(byId(figures, ({ before }) => before)).toEqual({
      ...expected(yearBefore),
      stalled: null,
      renewalsDue: null,
    });
    const step = random.below(steps.length);
    expect(byId(figures, ({ series }) => series[step]?.value)).toEqual({
      ...expected(steps[step]),
      stalled: undefined,
      renewalsDue: undefined,
    });

    for (const { id, value, byGroup, byChapter, byCategory } of figures.filter(({ opens }) => opens)) {
      const listed = async (group) => {
        const records = await everyItem(viewer, analytics.records, { ...scope, figure: id, group });
        return (isMean(id) ? mean : sum)(records.map((record) => record.value));
      };
      expect(await listed(), id).toBe(value);
      for (const part of byGroup.slice(0, 1)) expect(await listed(part.key), id).toBe(part.value);
      for (const parts of isMean(id) ? [] : [byChapter, byCategory])
        expect(sum(parts.map((part) => part.value)), id).toBe(value);
    }
  });

  test('revenue is the journal’s, and what is owed is the books’', async () => {
    const period = aPeriod(400);
    const values = byId((await owner.call(analytics.get, period)).figures, ({ value }) => value);
    const { accounts } = await owner.call(books.settings);
    const journal = parse(await owner.call(books.journal, { ...period, format: 'xero' }), {
      bom: true,
      columns: true,
    });
    const income = (...names) =>
      -sum(
        journal
          .filter((row) => names.some((name) => accounts[name].code === row['*AccountCode']))
          .map((row) => Math.round(row['*Amount'] * 100)),
      );
    expect(values).toMatchObject({
      revenue: income('dues', 'course', 'event', 'other'),
      dues: income('dues'),
      owed: sum((await owner.call(books.ageing, { on: period.to })).bands.map(({ owed }) => owed)),
    });
  });

  test('who may leave equals a recount, as a list and as a member filter', async () => {
    await markingWhoTookPart.run(server.runtime.context());
    const expected = all.memberships
      .filter(({ departure, expiresOn }) => !departure && today <= expiresOn && expiresOn <= shift(today, 60))
      .filter(({ id }) => daysActive(all, id).every((day) => day < shift(today, -180)));
    const ids = (people) => people.map(({ id }) => id).sort();
    expect(ids(await everyItem(owner, analytics.mayLeave))).toEqual(ids(expected));
    expect(ids(await everyItem(owner, members.list, { risk: 'may_leave' }))).toEqual(ids(expected));
  });
});
