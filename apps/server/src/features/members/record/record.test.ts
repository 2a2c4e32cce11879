import { addToDay } from '@rollbook/contract/calendar';
import { categories } from '@rollbook/contract/categories';
import { invitations } from '@rollbook/contract/invitations';
import { notifications } from '@rollbook/contract/notifications';
import { numbering } from '@rollbook/contract/numbering';
import { records } from '@rollbook/contract/records';
import { expect, test } from 'vitest';
import { createMemberships } from '#features/members';
import { notify } from '#features/notifications';
import { newId } from '#platform';
import { drawPdf, testServer, times } from '#test';
import { designCategory, draftApplication, ownApplication, sendApplication } from '../../../../test/applying';
import { activityOf, addField, edit } from '../../../../test/roll';
import { nextNumber } from '../set-up/numbering';

const server = await testServer({ now: '2027-06-10T12:00:00Z' });
const inDays = (days) => addToDay('2027-06-10', { days });
const admissionTo = ({ categoryId }, more) => ({
  categoryId,
  startsOn: inDays(0),
  endsOn: inDays(364),
  ...more,
});

test('a guest needs only a name, and a member the required fields too', async () => {
  const guild = await server.community();
  const { owner } = guild;
  await addField(guild, 'licence', 'text', { required: true });
  const guest = await owner.call(records.add, { name: 'Gus', email: '' });
  expect(await owner.call(records.get, guest)).toMatchObject({
    status: 'guest',
    email: null,
    number: null,
    can: { admit: true },
  });

  const mia = {
    name: 'Mia',
    email: ' MIA@example.org',
    admission: admissionTo(guild, { joinedOn: '1999-04-01' }),
  };
  expect((await owner.refusal(records.add, mia)).fields).toEqual({ 'values.licence': 'This is required.' });
  expect((await owner.refusal(records.add, { ...mia, email: 'mia' })).fields.email).toContain(
    'name@example.org',
  );
  const added = await owner.call(records.add, { ...mia, values: { licence: '007' } });
  expect(await owner.call(records.get, added)).toMatchObject({
    status: 'active',
    number: '00001',
    email: 'mia@example.org',
    joinedOn: '1999-04-01',
    values: { licence: '007' },
  });
});

test.each([{ name: 'ANGSTROM, Zoe' }, { name: 'Z. Berg', email: 'zoe@example.org' }])(
  '%j is a likely duplicate, and can still be added',
  async (person) => {
    const { owner, record } = await server.community();
    const id = await record({ name: 'Zoë Ångström', email: 'zoe@example.org' });
    await owner.call(records.add, { name: 'Zoe Berg' });
    expect((await owner.refusal(records.add, person)).message).toContain('Zoë Ångström is already on record');
    expect((await owner.call(records.lookalikes, person)).items).toMatchObject([{ id }]);
    await owner.call(records.add, { ...person, isSomeoneElse: true });
  },
);

test('numbers follow the pattern, pass over those taken, and are never given twice', async () => {
  const guild = await server.community();
  const { owner } = guild;
  const add = (number) =>
    owner.send(records.add, { name: 'Ann', isSomeoneElse: true, admission: admissionTo(guild, { number }) });
  const pattern = { prefix: 'G{year}/', digits: 3, next: 9 };
  await owner.call(numbering.save, pattern);

  const rivals = await times(3, () => add('G2027/010'));
  expect(rivals.map(({ body }) => body.fields?.['admission.number']).filter(Boolean)).toEqual(
    Array(2).fill('Ann already has this number. The next free one is G2027/009.'),
  );
  const { numbers } = await owner.call(numbering.preview, pattern);
  expect(numbers).toEqual(['G2027/009', 'G2027/011', 'G2027/012']);
  const given = await times(3, async () => (await owner.call(records.get, (await add()).body)).number);
  expect(given.sort()).toEqual(numbers);
});

test('of two edits from one version the second is refused, and the log says who changed what from what', async () => {
  const guild = await server.community();
  const { owner } = guild;
  const member = await guild.member({ phone: '111' });
  const { id, version } = await owner.call(records.get, { id: member.id });
  const answers = await Promise.all([
    owner.send(records.update, { id, version, phone: '222' }),
    member.send(records.correctMine, { version, phone: '333' }),
  ]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  const [actor, to] = answers[0].status === 200 ? [owner.name, '222'] : [member.name, '333'];
  expect(await activityOf(guild, id)).toMatchObject([
    { actor, changes: [{ field: 'Phone', from: '111', to }] },
    { action: 'Admitted' },
  ]);
});

test('a member corrects their contact details and nothing else', async () => {
  const guild = await server.community();
  await addField(guild, 'licence', 'text');
  const member = await guild.member();
  const { version } = await member.call(records.mine);
  await member.call(records.correctMine, {
    version,
    address: 'Quay Street',
    name: 'Dr Who',
    values: { licence: 'X' },
  });
  const { name, address, values } = await member.call(records.mine);
  expect({ name, address, values }).toEqual({ name: member.name, address: 'Quay Street', values: {} });
});

test('a new address voids the invitation sent to the old, and only an owner redirects that of staff', async () => {
  const guild = await server.community();
  const clerk = await guild.staff('membership');
  const id = await guild.record({ email: 'typo@example.org' });
  await clerk.call(invitations.invite, { id });
  await edit(clerk, id, { email: 'right@example.org' });
  expect((await clerk.call(invitations.claim, { id })).invitation).toBeNull();

  const futureOwner = await guild.record({ duties: ['owner'] });
  expect((await edit(clerk, futureOwner, { email: clerk.email })).body.fields).toHaveProperty('email');
});

test('only an owner admits themselves or changes their own standing', async () => {
  const guild = await server.community();
  const clerk = await guild.staff('membership');
  const admission = admissionTo(guild);
  expect((await clerk.refusal(records.admit, { id: clerk.id, admission })).status).toBe(403);
  for (const { id } of [clerk, guild.owner]) await guild.owner.call(records.admit, { id, admission });

  const { terms, status, role } = await clerk.call(records.get, { id: clerk.id });
  expect([status, role]).toEqual(['active', 'staff']);
  expect(
    (
      await clerk.refusal(records.correctTerm, {
        id: clerk.id,
        termId: terms[0].id,
        ...admission,
        endsOn: null,
      })
    ).status,
  ).toBe(403);
  expect((await edit(clerk, clerk.id, { categoryId: await guild.category() })).status).toBe(403);
});

test('a corrected term moves the status with it, and never overlaps another', async () => {
  const guild = await server.community();
  const { owner } = guild;
  const id = await guild.record();
  await owner.call(records.depart, { id, kind: 'resigned', on: inDays(-100) });
  await owner.call(records.admit, { id, admission: admissionTo(guild) });
  const [latest, first] = (await owner.call(records.get, { id })).terms;
  const correct = async (term, dates) =>
    (await owner.send(records.correctTerm, { ...term, ...dates, id, termId: term.id })).body.fields;

  expect(await correct(latest, { startsOn: inDays(-100) })).toHaveProperty('startsOn');
  expect(await correct(first, { endsOn: null })).toHaveProperty('endsOn');
  expect(await correct(latest, { endsOn: inDays(-1) })).toHaveProperty('endsOn');
  await correct(latest, { startsOn: inDays(-99), endsOn: inDays(-1) });
  expect(await owner.call(records.get, { id })).toMatchObject({
    status: 'expired',
    expiresAt: inDays(-1),
    number: '00001',
  });
});

test.each(['resigned', 'died'])(
  'someone who has %s gets no message, until it is taken back',
  async (kind) => {
    const guild = await server.community();
    const member = await guild.member();
    const { id } = member;
    async function tell() {
      await guild.transaction((tx) =>
        notify(tx, id, { type: 'test.news', title: 'News', body: '', path: [], byMail: true }),
      );
      return [
        (await member.call(notifications.list)).items.length,
        (await server.mailTo(member.email)).length,
      ];
    }
    const before = await guild.owner.call(records.get, { id });
    for (const on of [inDays(1), inDays(-900)])
      expect((await guild.owner.refusal(records.depart, { id, kind, on })).fields).toHaveProperty('on');
    await guild.owner.call(records.depart, { id, kind, on: inDays(-7) });
    expect(await guild.owner.call(records.get, { id })).toMatchObject({
      status: 'expired',
      departure: kind,
      expiresAt: inDays(-7),
    });
    expect(await tell()).toEqual([0, 0]);

    await guild.owner.call(records.takeBackDeparture, { id });
    expect(await guild.owner.call(records.get, { id })).toEqual(before);
    expect(await tell()).toEqual([1, 1]);
  },
);

test('taking back a resignation restores no duty, since only an owner gives those', async () => {
  const guild = await server.community();
  const treasurer = await guild.member({ duties: ['membership', 'finance'] });
  const { id } = treasurer;
  await guild.owner.call(records.depart, { id, kind: 'resigned', on: inDays(-1) });
  await guild.owner.call(records.takeBackDeparture, { id });
  expect(await guild.owner.call(records.get, { id })).toMatchObject({ status: 'active', role: 'member' });
  expect((await treasurer.refusal(records.get, { id })).status).toBe(403);
});

test('a death after a resignation is taken back one step at a time', async () => {
  const { owner, record } = await server.community();
  const id = await record();
  const states = [];
  for (const kind of ['resigned', 'died']) {
    states.unshift(await owner.call(records.get, { id }));
    await owner.call(records.depart, { id, kind, on: inDays(-states.length) });
  }
  for (const state of states) {
    await owner.call(records.takeBackDeparture, { id });
    expect(await owner.call(records.get, { id })).toEqual(state);
  }
});

test("an attached document opens for the office, is not its uploader's own, and goes when deleted", async () => {
  const { owner, record, context } = await server.community();
  const id = await record();
  const bytes = drawPdf('Diploma');
  const { id: fileId } = await owner.call(records.attach, { id, file: { name: 'diploma.pdf', bytes } });
  const [{ file }] = (await owner.call(records.documents, { id })).items;
  expect((await owner.download(file.url)).bytes).toEqual(bytes);
  expect(await context().db.selectFrom('files').select('ownerId').execute()).toEqual([{ ownerId: null }]);

  expect((await owner.refusal(records.detach, { id: await record(), fileId })).status).toBe(404);
  await owner.call(records.detach, { id, fileId });
  expect((await owner.download(file.url)).status).toBe(404);
});

test("an application's documents join the record once it is sent, and stay when its category is merged", async () => {
  const guild = await server.community();
  const { owner } = guild;
  const categoryId = await designCategory(guild, { documents: [{ id: 'degree', label: 'Degree' }] });
  const applicant = await guild.applicant();
  const documents = async () => (await owner.call(records.documents, { id: applicant.id })).items;
  await draftApplication(applicant, categoryId, {
    files: { degree: { name: 'bsc.pdf', bytes: drawPdf('BSc') } },
  });
  expect(await documents()).toEqual([]);

  await sendApplication(applicant, categoryId);
  await owner.call(categories.merge, { id: categoryId, intoId: guild.categoryId });
  await server.runJobs();
  expect(await documents()).toMatchObject([{ source: 'Application: Degree', can: { remove: false } }]);
  expect((await ownApplication(applicant)).category.name).toBe('Full Member');
});

test('until a pattern is saved, numbers go on from the highest, however long ago it was given', async () => {
  const guild = await server.community();
  const numbers = [
    'B_2019-90000',
    'BX2019-99999',
    'B_2019-99999a',
    ...(await times(1001, (n) => `B_2026-${1000 + n}`)),
  ];
  await guild.transaction((tx) =>
    createMemberships(
      tx,
      numbers.map((number) => ({ id: newId(), name: 'Someone', number })),
    ),
  );
  expect(await guild.owner.call(numbering.get)).toEqual({ prefix: 'B_{year}-', digits: 4, next: 90001 });
});

test('numbers go on past the highest that can be chosen', async () => {
  const guild = await server.community();
  await guild.owner.call(numbering.save, { prefix: '', digits: 5, next: 999_999_999 });
  await guild.transaction(nextNumber);
  expect((await guild.owner.call(numbering.get)).next).toBe(1_000_000_000);
});
