import { memberFields } from '@rollbook/contract/member-fields';
import { members } from '@rollbook/contract/members';
import { directory, profiles } from '@rollbook/contract/profiles';
import { describe, expect, test } from 'vitest';
import { testServer, times } from '#test';

const server = await testServer();
const LANGUAGES = {
  id: 'languages',
  label: 'Languages',
  kind: 'choices',
  options: ['Welsh', 'Urdu', 'Igbo'],
  scope: 'profile',
};

async function openGuild() {
  const guild = await server.community();
  await guild.owner.call(memberFields.create, LANGUAGES);
  await guild.owner.call(directory.saveSettings, { hasPublicPage: true });
  return guild;
}
const idsFound = async (viewer, filter, operation = directory.list) =>
  ((await viewer.send(operation, filter)).body.items ?? []).map(({ id }) => id);

describe('who learns a value, by any path', async () => {
  const [guild, rival] = await Promise.all([openGuild(), server.community()]);
  const ada = await guild.member({ name: 'Ada Quill' });
  const viewers = {
    active: await guild.member(),
    activeOwner: await guild.member({ duties: ['owner'] }),
    inGrace: await guild.member({ endsInDays: -1 }),
    owner: guild.owner,
    faculty: await guild.faculty(),
    suspended: await guild.member({ suspended: true }),
    applicant: await guild.applicant(),
    activeElsewhere: (await rival.member()).in(guild),
    visitor: guild.visitor,
  };
  const finds = (filter, operation) => async (viewer) =>
    (await idsFound(viewer, filter, operation)).includes(ada.id);
  const reads = (operation) => async (viewer) =>
    JSON.stringify((await viewer.send(operation, { id: ada.id })).body).includes('Zephyr');
  const FILTERS = [
    { q: 'zeph' },
    { q: 'ada zephyr' },
    { q: 'welsh' },
    { choices: 'languages:Welsh' },
    { q: 'ada', choices: 'languages:Welsh' },
  ];
  const PATHS = {
    page: [reads(profiles.get)],
    directory: [reads(directory.list), ...FILTERS.map((filter) => finds(filter))],
    publicPage: [
      reads(directory.publicGet),
      reads(directory.publicList),
      ...FILTERS.map((filter) => finds(filter, directory.publicList)),
    ],
    office: [
      reads(members.get),
      finds({ q: 'zephyr' }, members.list),
      finds({ fields: 'languages:is:Welsh' }, members.list),
    ],
  };
  const ALL = Object.keys(viewers);
  const [ACTIVE, TAKING_PART, SIGNED_IN] = [ALL.slice(0, 2), ALL.slice(0, 5), ALL.slice(0, -1)];

  // From the widest to the narrowest, so that anything left over from the step before would show.
  test.each([
    ['public', true, { page: SIGNED_IN, directory: TAKING_PART, publicPage: ALL }],
    ['public', false, { page: SIGNED_IN, directory: TAKING_PART }],
    ['members', true, { page: ACTIVE, directory: ACTIVE }],
    ['hidden', true, {}],
  ])('%s, on the public page: %s', async (chosen, onPublicPage, expected) => {
    await ada.call(profiles.update, {
      values: { employer: 'Zephyr Ltd', languages: ['Welsh'] },
      visibility: { employer: chosen, languages: chosen },
      onPublicPage,
    });
    for (const [path, probes] of Object.entries(PATHS))
      for (const [index, learns] of probes.entries()) {
        const answers = await Promise.all(Object.values(viewers).map(learns));
        expect(
          ALL.filter((_, at) => answers[at]),
          `${path} ${index}`,
        ).toEqual(expected[path] ?? []);
      }
  });
});

test('values that a viewer may not see change nothing in their answers: not the order, nor a cursor', async () => {
  const guild = await openGuild();
  const people = await times(4, (n) => guild.member({ name: `Sam ${n}` }));
  for (const person of people)
    await person.call(profiles.update, {
      values: { location: 'Swansea' },
      visibility: { location: 'public' },
    });
  const asked = [{}, { q: 's' }, { q: 'sw' }, { q: 'swab' }, { q: 'sw sam' }, { choices: 'languages:Urdu' }];
  const answers = () =>
    Promise.all([
      ...asked.map((filter) => guild.owner.call(directory.list, { ...filter, limit: 2 })),
      guild.owner.call(profiles.get, { id: people[3].id }),
    ]);

  const before = await answers();
  await people[3].call(profiles.update, {
    values: { headline: 'Swabber', address: 'Swa Lane', languages: ['Urdu'] },
  });
  expect(await answers()).toEqual(before);
  expect(await idsFound(people[0], { q: 'swab' })).toEqual([people[3].id]);
});

test('fields start as members only, and contact details as hidden and empty', async () => {
  const guild = await openGuild();
  const own = await (await guild.member({ phone: '0113 496 0000' })).call(profiles.mine);
  expect(own).toMatchObject({ listed: true, onPublicPage: false, isOrganization: false });
  expect(own.values).toEqual({});
  const setTo = (chosen) => Object.keys(own.visibility).filter((id) => own.visibility[id] === chosen);
  expect(setTo('members')).toEqual(['headline', 'about', 'employer', 'location', 'website', 'languages']);
  expect(setTo('hidden')).toEqual(['email', 'phone', 'address']);
});

test('the preview is what others get, and a change of value keeps its toggle', async () => {
  const guild = await openGuild();
  const [ada, ben] = await times(2, () => guild.member());
  await ada.call(profiles.update, {
    visibility: { headline: 'public', employer: 'hidden' },
    onPublicPage: true,
  });
  await ada.call(profiles.update, {
    values: { headline: 'Surveyor', employer: 'Zephyr', location: 'Leeds' },
  });

  const asMember = await ada.call(profiles.preview, { as: 'members' });
  expect(asMember.values).toEqual({ headline: 'Surveyor', location: 'Leeds' });
  expect(await ben.call(profiles.get, { id: ada.id })).toEqual({ ...asMember, can: { edit: false } });
  const asPublic = await ada.call(profiles.preview, { as: 'public' });
  expect(asPublic.values).toEqual({ headline: 'Surveyor' });
  expect(await guild.visitor.call(directory.publicGet, { id: ada.id })).toEqual(asPublic);
});

test('each wrong value is named, and nothing is saved; a blank empties a field', async () => {
  const ada = await (await openGuild()).member();
  await ada.call(profiles.update, { values: { website: ' www.example.org/ada ', location: 'Leeds' } });
  const wrong = {
    location: 'York',
    email: 'ada',
    phone: 'none',
    languages: ['Latin'],
    headline: 'x'.repeat(301),
  };
  const { fields } = await ada.refusal(profiles.update, { values: wrong });
  expect(Object.keys(fields)).toEqual([
    'values.headline',
    'values.email',
    'values.phone',
    'values.languages',
  ]);
  for (const website of ['javascript:alert(1)', 'ada@example.org', 'my site', 'ftp://example.org', 'example'])
    expect((await ada.refusal(profiles.update, { values: { website } })).message).toMatch('a web address');
  expect((await ada.call(profiles.mine)).values.location).toBe('Leeds');

  await ada.call(profiles.update, { values: { location: ' ' } });
  expect((await ada.call(profiles.mine)).values).toEqual({ website: 'https://www.example.org/ada' });
});

test("a field's set-up tells staff nothing of its values, and loses none unasked", async () => {
  const { owner, member } = await openGuild();
  const ada = await member();
  await ada.call(profiles.update, { values: { languages: ['Igbo'] } });

  await owner.call(memberFields.update, { ...LANGUAGES, options: ['Welsh', 'Urdu'], required: true });
  await ada.call(profiles.update, { values: (await ada.call(profiles.mine)).values });
  expect((await ada.call(profiles.mine)).values).toEqual({ languages: ['Igbo'] });
  // A required field never stands in the way of hiding something.
  await (await member()).call(profiles.update, { listed: false });

  expect((await owner.refusal(memberFields.update, { ...LANGUAGES, kind: 'date' })).message).toMatch(
    'kind must stay',
  );
  expect(
    (await owner.refusal(memberFields.create, { ...LANGUAGES, id: 'email', label: 'Mail' })).message,
  ).toMatch('already has E-mail');
  expect((await owner.refusal(memberFields.remove, { id: 'languages' })).code).toBe('conflict');
  expect(await idsFound(ada, { q: 'igbo' })).toEqual([ada.id]);
  await owner.call(memberFields.remove, { id: 'languages', values: 'delete' });
  await server.runJobs();
  expect(await idsFound(ada, { q: 'igbo' })).toEqual([]);
  expect((await ada.call(profiles.mine)).values).toEqual({});
});
