import { applications } from '@rollbook/contract/applications';
import { categories } from '@rollbook/contract/categories';
import { communities } from '@rollbook/contract/communities';
import { home } from '@rollbook/contract/home';
import { members } from '@rollbook/contract/members';
import { glob } from 'tinyglobby';
import { expect, test } from 'vitest';
import { drawPdf, testServer, times } from '#test';
import { designCategory, draftApplication, ownApplication, sendApplication } from '../../../test/applying';

const server = await testServer();
const pdf = { name: 'diploma.pdf', bytes: drawPdf('Diploma') };
const FORM = {
  questions: [{ id: 'years', label: 'Years in practice', kind: 'number', required: true }],
  documents: [{ id: 'diploma', label: 'Diploma', required: true }],
  declaration: 'All true.',
};
const COMPLETE = { answers: { years: '6' }, files: { diploma: pdf } };
const AGREED = { declaration: 'All true.', agreed: true };

async function story() {
  const guild = await server.community();
  const storedFiles = async () => {
    await server.runJobs();
    return glob(`files/${guild.id}/**`, { cwd: server.environment.ROLLBOOK_DATA });
  };
  const categoryId = await designCategory(guild, FORM, 'Fellow');
  return { guild, categoryId, ada: (await server.user()).in(guild), storedFiles };
}

test('a newcomer who starts in several tabs at once is one applicant with one draft', async () => {
  const { guild, ada } = await story();
  expect(await ada.call(applications.mine)).toMatchObject({ application: null, details: { name: ada.name } });
  await times(5, () => ada.call(applications.saveDetails, { name: 'Ada King', phone: '+44 20 7946 0000' }));

  expect(await ada.call(home.get)).toMatchObject({
    membership: { name: 'Ada King', status: 'applicant' },
    application: { status: 'draft' },
  });
  expect((await guild.owner.call(applications.list)).items).toHaveLength(1);
});

test('unfinished answers are kept as typed, and no step can be passed until it is complete', async () => {
  const { categoryId, ada } = await story();
  const unfinished = { categoryId, answers: { years: 'about six', stray: 'x' }, unfinished: true };
  await ada.call(applications.saveDetails, { name: 'Ada' });
  expect((await ada.refusal(applications.turnTo, { formStep: 3 })).message).toMatch('choose a category');
  await ada.call(applications.saveAnswers, unfinished);
  const draft = await ownApplication(ada);
  expect([draft.formStep, draft.answers]).toEqual([2, { years: 'about six' }]);

  expect((await ada.refusal(applications.saveAnswers, { ...unfinished, unfinished: false })).fields).toEqual({
    'answers.years': 'Enter a number, such as 12 or 2.5.',
  });
  expect((await ada.refusal(applications.submit, AGREED)).message).toBe(
    'Go back and answer: Years in practice',
  );
  await ada.call(applications.saveAnswers, { categoryId, answers: { years: '6,5' } });
  await ada.call(applications.saveAnswers, unfinished);
  expect(await ownApplication(ada)).toMatchObject({ formStep: 3, answers: { years: 6.5 } });

  expect((await ada.refusal(applications.turnTo, { formStep: 4 })).message).toBe('Still to upload: Diploma');
  expect((await ada.refusal(applications.submit, AGREED)).message).toBe('Still to upload: Diploma');
  await ada.call(applications.attach, { slotId: 'diploma', file: pdf });
  expect((await ada.refusal(applications.submit, { ...AGREED, agreed: false })).fields).toHaveProperty(
    'agreed',
  );
  expect((await ada.refusal(applications.reply)).message).toBe('This application is still a draft.');
});

test('submitting twice at once submits once, and closes the form', async () => {
  const { categoryId, ada } = await story();
  await draftApplication(ada, categoryId, COMPLETE);
  const answers = await times(2, () => ada.send(applications.submit, AGREED));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await ownApplication(ada)).toMatchObject({ status: 'submitted', log: [{ event: 'submitted' }] });

  const change = { name: 'Eve', categoryId, slotId: 'diploma' };
  for (const operation of [applications.saveDetails, applications.saveAnswers, applications.detach])
    expect((await ada.refusal(operation, change)).code).toBe('conflict');
});

test('a bad upload is explained, leaves nothing behind, and keeps the file that was there', async () => {
  const { categoryId, ada, storedFiles } = await story();
  await draftApplication(ada, categoryId, COMPLETE);
  const before = await storedFiles();
  for (const [slotId, bytes, message] of [
    ['diploma', Buffer.concat([pdf.bytes], 10_485_761), 'File too large (max 10 MB)'],
    ['diploma', Buffer.alloc(0), 'This file is empty.'],
    ['diploma', Buffer.from('Plain text'), 'Choose a PDF, JPG or PNG file.'],
    ['diploma', pdf.bytes.subarray(0, 300), 'This PDF is damaged or incomplete.'],
    ['further-1', pdf.bytes, 'The form does not ask for this document.'],
  ]) {
    const file = { name: 'other.pdf', bytes };
    expect((await ada.refusal(applications.attach, { slotId, file })).message).toMatch(message);
  }
  expect(await storedFiles()).toEqual(before);
  expect((await ownApplication(ada)).documents).toMatchObject([{ file: { name: 'diploma.pdf' } }]);

  const largest = { name: 'large.pdf', bytes: Buffer.concat([pdf.bytes], 10_485_760) };
  await ada.call(applications.attach, { slotId: 'diploma', file: largest });
  expect(await storedFiles()).toHaveLength(1);
  await ada.call(applications.detach, { slotId: 'diploma' });
  expect(await storedFiles()).toEqual([]);
});

test("a document for one category survives a look at another, and goes if that other's form is sent", async () => {
  const { guild, categoryId, ada, storedFiles } = await story();
  await draftApplication(ada, categoryId, COMPLETE);
  await draftApplication(ada, guild.categoryId);
  expect(await storedFiles()).toHaveLength(1);
  await sendApplication(ada, guild.categoryId);
  expect(await storedFiles()).toEqual([]);
});

test('a draft answers to the form as it is on submission', async () => {
  const { guild, categoryId, ada } = await story();
  await draftApplication(ada, categoryId, COMPLETE);
  for (const [change, message] of [
    [
      { questions: [{ id: 'firm', label: 'Firm', kind: 'text', required: true }] },
      'Go back and answer: Firm',
    ],
    [{ declaration: 'I will pay.' }, 'The declaration has changed.'],
    [{ open: false }, 'choose a category that is open'],
  ]) {
    await guild.owner.call(applications.saveForm, { categoryId, ...change });
    expect((await ada.refusal(applications.submit, AGREED)).message).toMatch(message);
  }
  expect((await ada.call(applications.mine)).categories).toMatchObject([{ name: 'Full Member' }]);
  expect((await ada.refusal(applications.saveAnswers, { categoryId })).fields).toHaveProperty('categoryId');
});

test('nobody starts while every category is closed, or the section is off', async () => {
  const guild = await server.community();
  const ada = (await server.user()).in(guild);
  await guild.owner.call(applications.saveForm, { categoryId: guild.categoryId, open: false });
  expect((await ada.refusal(applications.saveDetails, { name: 'Ada' })).message).toMatch(
    'not taking applications',
  );
  expect((await ada.call(home.me)).memberships).toEqual([]);

  const guest = await guild.person();
  expect((await guest.call(home.get)).application).toEqual({ status: 'not_started' });
  await guild.owner.call(communities.update, { sectionsOff: ['applications'] });
  expect((await guest.call(home.get)).application).toBeNull();
  expect((await guest.refusal(applications.mine)).status).toBe(403);
});

test('a category is renamed freely, but not to the name of another', async () => {
  const { guild, categoryId: id } = await story();
  expect((await guild.owner.refusal(categories.update, { id, name: 'FULL member' })).fields).toEqual({
    name: 'There is already a category called Full Member.',
  });
  await guild.owner.call(categories.update, { id, name: 'FELLOW', description: 'For seniors.' });
  expect((await guild.owner.call(members.categories)).items[1]).toEqual({
    id,
    name: 'FELLOW',
    description: 'For seniors.',
    forOrganizations: false,
  });
  const twins = await times(2, () => guild.owner.send(categories.create, { name: 'Student' }));
  expect(twins.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('a category in use stays, and one that only drafts name goes', async () => {
  const { guild, categoryId, ada } = await story();
  const whyNot = async (id) => (await guild.owner.refusal(categories.remove, { id })).message;
  await guild.member();
  expect(await whyNot(guild.categoryId)).toMatch('present or past members');
  const wanted = await guild.category();
  await sendApplication(await guild.applicant(), wanted);
  expect(await whyNot(wanted)).toMatch('people have applied for it');

  await draftApplication(ada, categoryId, COMPLETE);
  await guild.owner.call(categories.remove, { id: categoryId });
  expect(await ownApplication(ada)).toMatchObject({ category: null, formStep: 2 });
});
