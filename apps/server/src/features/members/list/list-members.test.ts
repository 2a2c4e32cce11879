import { addToDay } from '@rollbook/contract/calendar';
import { members } from '@rollbook/contract/members';
import { MemberStatus } from '@rollbook/contract/roles';
import { roll } from '@rollbook/contract/roll';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { searchWords, signAccessToken } from '#platform';
import { clientOf, testServer } from '#test';
import { generateRoll, toolsFor } from '../../../../dev/large/roll';
import { loadMember } from '../load-actor';
import { statusOn } from '../status';
import { countSelected } from './selection';

const server = await testServer();

async function everyPage(caller, args) {
  const found = [];
  for (let after; after !== null;) {
    const { items, next } = await caller.call(members.list, { ...args, after, limit: 100 });
    found.push(...items);
    after = next;
  }
  return found;
}

test('any filter and sort, page by page, gives what a plain reading of the roll gives', async () => {
  const tools = await toolsFor(server.runtime.context(), { scale: 0.016, seed: 5 });
  const { ctx, people, owners, categoryIds, chapterIds } = { ...tools, ...(await generateRoll(tools)) };
  const owner = clientOf(server.url, {
    slug: ctx.community.slug,
    token: () => signAccessToken(ctx, owners[0].userId),
  });
  const asOwner = ctx.as(await loadMember(ctx, owners[0].id));
  const day = fc.integer({ min: -400, max: 400 }).map((days) => addToDay(ctx.today, { days }));
  const filters = fc.record({
    q: fc.constantFrom('a', 'SMI', 'amara s', 'example', '0001', 'chloé', '王', '%', 'zzz'),
    status: fc.constantFrom(...MemberStatus.options),
    categoryId: fc.constantFrom(...categoryIds),
    chapterId: fc.constantFrom(...chapterIds.slice(0, 2)),
    expiresFrom: day,
    expiresTo: day,
    sort: fc.constantFrom('name', 'joined', 'expiry'),
    direction: fc.constantFrom('asc', 'desc'),
  });
  const someOf = (filter) => fc.subarray(Object.entries(filter), { maxLength: 4 }).map(Object.fromEntries);

  await fc.assert(
    fc.asyncProperty(filters.chain(someOf), async (filter) => {
      const typed = searchWords(filter.q ?? '');
      const key = { name: 'sortName', joined: 'joinedOn', expiry: 'expiresOn' }[filter.sort ?? 'name'];
      const expected = people
        .filter((person) =>
          typed.every((prefix) =>
            searchWords(`${person.name} ${person.number} ${person.email}`).some((word) =>
              word.startsWith(prefix),
            ),
          ),
        )
        .filter((person) => [undefined, statusOn(ctx.today, person)].includes(filter.status))
        .filter((person) =>
          ['categoryId', 'chapterId'].every((id) => [undefined, person[id]].includes(filter[id])),
        )
        .filter(
          ({ expiresOn }) =>
            expiresOn >= (filter.expiresFrom ?? expiresOn) && expiresOn <= (filter.expiresTo ?? expiresOn),
        )
        .map((person) => `${person[key]}\0${person.id}`)
        .sort()
        .map((sorted) => sorted.split('\0')[1]);
      if (filter.direction === 'desc') expected.reverse();

      const listed = (await everyPage(owner, filter)).map(({ id }) => id);
      const isByBestMatch = typed.length > 0 && !filter.sort;
      expect(isByBestMatch ? listed.sort() : listed).toEqual(isByBestMatch ? expected.sort() : expected);
      expect((await owner.call(roll.count, filter)).count).toBe(expected.length);
      expect(await countSelected(asOwner, { filter }, 'membership')).toBe(expected.length);
    }),
    {
      numRuns: 80,
      examples: [
        [{ q: 'example', sort: 'joined' }],
        [{ status: 'expired', sort: 'expiry', direction: 'desc' }],
      ],
    },
  );
});

test.each([
  ['Søren Łukasiewicz', 'soren luk'],
  ['Jürgen Groß', 'GROSS'],
  ['İpek Yılmaz', 'ipek yil'],
  ["Siobhán O'Brien-Day", 'brien'],
  ['Ελένη Παπαδάκη', 'ΕΛΕΝΗ'],
  ['مُحَمَّد علي', 'محمد'],
  ['王秀英', '秀英'],
])('%s is found by typing %s', async (name, q) => {
  const guild = await server.community();
  await guild.record({ name });
  expect(await everyPage(guild.owner, { q })).toMatchObject([{ name }]);
});
