import { chapters } from '@rollbook/contract/chapters';
import { communities } from '@rollbook/contract/communities';
import { memberFields } from '@rollbook/contract/member-fields';
import { privacy } from '@rollbook/contract/privacy';
import { directory, profiles } from '@rollbook/contract/profiles';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { updateMembership } from '#features/members';
import { encodeCursor, searchWords } from '#platform';
import { testServer, times } from '#test';
import { seededRandom } from '../../../dev/large/random';
import { nameOf } from '../../../dev/names';
import { inventProfile, PROFILE_FIELDS } from '../../../dev/sample-profiles';
import { updateProfile } from '.';

const server = await testServer();
const names = async (viewer, filter, operation = directory.list) =>
  (await viewer.call(operation, filter)).items.map(({ name }) => name);

test('it lists those who are active or in grace and have not opted out, and opens any author', async () => {
  const guild = await server.community();
  await guild.owner.call(directory.saveSettings, { hasPublicPage: true });
  const people = {
    active: await guild.member({ name: 'Active' }),
    inGrace: await guild.member({ name: 'Grace', endsInDays: -10 }),
    optedOut: await guild.member(),
    faculty: await guild.faculty(),
    staff: await guild.staff('door'),
    lapsed: await guild.member({ endsInDays: -40 }),
    suspended: await guild.member({ suspended: true }),
    left: await guild.member(),
  };
  for (const person of Object.values(people))
    await person.call(profiles.update, {
      values: { location: 'Leeds' },
      onPublicPage: true,
      listed: person !== people.optedOut,
    });
  await people.left.call(privacy.leave);

  for (const filter of [{}, { q: 'leeds' }, { categoryId: guild.categoryId }])
    expect(await names(people.active, filter)).toEqual(['Active', 'Grace']);
  expect(await names(people.active, { q: 'person' })).toEqual([]);
  expect(await names(guild.visitor, {}, directory.publicList)).toEqual(['Active', 'Grace']);

  const [withFields, onPublicPage] = [[], []];
  for (const [kind, { id }] of Object.entries(people)) {
    if ((await people.active.call(profiles.get, { id })).values.location) withFields.push(kind);
    if ((await guild.visitor.send(directory.publicGet, { id })).status === 200) onPublicPage.push(kind);
  }
  expect(withFields).toEqual(['active', 'inGrace', 'optedOut', 'faculty', 'staff']);
  expect(onPublicPage).toEqual(['active', 'inGrace']);
});

test('the office opts out someone with no account, and nobody who has one', async () => {
  const { owner, member, record } = await server.community();
  const [id, ada] = [await record({ name: 'Olaf' }), await member()];
  await ada.call(profiles.update, { listed: false });
  expect((await owner.refusal(directory.setListing, { id: ada.id, listed: true })).code).toBe('conflict');
  expect(await names(ada)).toEqual(['Olaf']);
  await owner.call(directory.setListing, { id, listed: false });
  expect(await names(ada)).toEqual([]);
});

test('a search ignores case and accents, puts names first, and follows a change of name', async () => {
  const guild = await server.community();
  const [zoe, ana] = await Promise.all(
    ['Zoë Müller', 'Ana Ruiz', '王秀英'].map((name) => guild.member({ name })),
  );
  await ana.call(profiles.update, { values: { employer: 'Müller & Söhne', location: 'São Paulo' } });
  expect(await names(zoe, { q: 'MULL' })).toEqual(['Zoë Müller', 'Ana Ruiz']);
  expect(await names(zoe, { q: 'sao  ána' })).toEqual(['Ana Ruiz']);
  expect(await names(zoe, { q: '秀' })).toEqual(['王秀英']);
  expect(await names(zoe, { q: ana.email })).toEqual([]);

  await guild.transaction((tx) => updateMembership(tx, ana.id, { name: 'Ana Costa' }));
  expect(await names(zoe, { q: 'costa paulo' })).toEqual(['Ana Costa']);
  expect(await names(zoe, { q: 'ruiz' })).toEqual([]);
  expect((await zoe.refusal(directory.list, { after: 'nonsense' })).code).toBe('invalid');
});

test('a whole name comes before a longer one, and rows follow their chapter’s name and the date', async () => {
  const guild = await server.community();
  const chapterId = await guild.chapter();
  const anna = await guild.member({ name: 'Anna Berg' });
  await guild.member({ name: 'Mary Ann', chapterId, endsInDays: -20 });
  expect(await names(anna, { q: 'ann' })).toEqual(['Mary Ann', 'Anna Berg']);
  await guild.owner.call(chapters.rename, { id: chapterId, name: 'Fells' });
  expect((await anna.call(directory.list, { chapterId })).items).toMatchObject([{ chapter: 'Fells' }]);
  server.clock.advance({ days: 15 });
  expect(await names(anna, { q: 'ann' })).toEqual(['Anna Berg']);
});

test('any search with any filters, at any page size, gives each match exactly once', async () => {
  const guild = await server.community();
  for (const field of PROFILE_FIELDS) await guild.owner.call(memberFields.create, field);
  const [chapterIds, categoryIds] = [
    await times(2, () => guild.chapter()),
    await times(2, () => guild.category()),
  ];
  const random = seededRandom(7);
  const people = await times(40, async (n) => {
    const record = {
      name: nameOf(n),
      chapterId: random.pick(chapterIds),
      categoryId: random.pick(categoryIds),
    };
    const { values } = n % 5 === 0 ? { values: {} } : inventProfile(random);
    const id = await guild.record(record);
    if (values.headline) await guild.transaction((tx) => updateProfile(tx, id, { values }));
    return { ...record, id, values, words: searchWords([record.name, ...Object.values(values)].join(' ')) };
  });
  const viewer = await guild.member();
  await viewer.call(profiles.update, { listed: false });

  const maybe = (options) => fc.option(fc.constantFrom(...options), { nil: undefined, freq: 2 });
  const asked = fc.record({
    typed: fc.subarray(['s', 'l', 'br', 'en', 'ma', 'london', 'k'], { maxLength: 2 }),
    chosen: fc.subarray(['Inspection', 'Steel']),
    chapterId: maybe(chapterIds),
    categoryId: maybe(categoryIds),
    limit: fc.integer({ min: 1, max: 9 }),
  });
  await fc.assert(
    fc.asyncProperty(asked, async ({ typed, chosen, limit, ...groups }) => {
      const filter = {
        ...groups,
        limit,
        q: typed.join(' '),
        choices: chosen.map((option) => `specialties:${option}`),
      };
      const found = [];
      for (let after; after !== null;) {
        const page = await viewer.call(directory.list, { ...filter, after });
        found.push(...page.items);
        after = page.next;
      }
      const expected = people.filter(
        (person) =>
          typed.every((prefix) => person.words.some((word) => word.startsWith(prefix))) &&
          chosen.every((option) => person.values.specialties?.includes(option)) &&
          Object.entries(groups).every(([group, id]) => !id || person[group] === id),
      );
      const idsOf = (list) => list.map(({ id }) => id).sort();
      expect(idsOf(found)).toEqual(idsOf(expected));
    }),
    { numRuns: 100 },
  );
});

test('the public page is closed until an owner opens it, and closes with the section, unlike profiles', async () => {
  const { owner, visitor, member } = await server.community();
  const ada = await member();
  await ada.call(profiles.update, { onPublicPage: true });
  const answered = () =>
    Promise.all(
      [directory.publicList, directory.publicGet, directory.filters].map(
        async (operation) => (await visitor.send(operation, { id: ada.id })).status,
      ),
    );
  expect(await answered()).toEqual([404, 404, 404]);
  await owner.call(directory.saveSettings, { hasPublicPage: true });
  expect(await answered()).toEqual([200, 200, 200]);

  await owner.call(communities.update, { sectionsOff: ['directory'] });
  expect(await answered()).toEqual([401, 401, 401]);
  expect((await ada.refusal(directory.list)).status).toBe(403);
  expect((await owner.call(profiles.get, { id: ada.id })).name).toBe(ada.name);
});

test('no cursor leads a visitor to someone who has not agreed', async () => {
  const guild = await server.community();
  await guild.owner.call(directory.saveSettings, { hasPublicPage: true });
  const chapterId = await guild.chapter();
  const ada = await guild.member({ name: 'Ada', chapterId });
  await ada.call(profiles.update, { values: { location: 'Aden' }, visibility: { location: 'public' } });
  for (const after of [encodeCursor([-1, '', '']), encodeCursor([2, '', '']), encodeCursor(['x', 1, 2])])
    for (const filter of [{}, { q: 'ad' }, { q: 'ad', chapterId }])
      expect(await names(guild.visitor, { ...filter, after }, directory.publicList)).toEqual([]);
});
