import { applications } from '@rollbook/contract/applications';
import { dues } from '@rollbook/contract/dues';
import { home } from '@rollbook/contract/home';
import { notifications } from '@rollbook/contract/notifications';
import { expect, test } from 'vitest';
import { drawPdf, testServer, times } from '#test';
import {
  designCategory,
  draftApplication,
  ownApplication,
  sendApplication,
  TWO_STEPS,
} from '../../../test/applying';

const server = await testServer();
const { approve, reject, requestInfo } = applications;

async function story(steps = TWO_STEPS) {
  server.clock.set('2027-08-31T13:00:00Z');
  const guild = await server.community({ timeZone: 'Pacific/Auckland' });
  const [staff, faculty] = [await guild.staff('membership'), await guild.faculty()];
  const categoryId = await designCategory(guild, { steps });
  const ada = await guild.applicant({ name: 'Ada King' });
  const id = await sendApplication(ada, categoryId, { answers: { background: 'Engines' } });
  return { guild, staff, faculty, categoryId, ada, id };
}

const newsOf = async (person) =>
  (await person.call(notifications.list)).items.map(({ title }) => title).reverse();
const queueOf = async (person, filter) =>
  (await person.call(applications.list, filter)).items.map(({ applicant }) => applicant.name);

test("two approvers admit the applicant, with a term dated by the community's calendar", async () => {
  const { guild, staff, faculty, categoryId, ada, id } = await story();
  const period = { kind: 'fixed', months: 12, anchor: '01-01', rollover: '09-01' };
  await staff.call(dues.savePlan, { categoryId, period });
  await staff.call(applications.saveForm, { categoryId, steps: [TWO_STEPS[0]], questions: [] });

  expect((await faculty.refusal(approve, { id, step: 1 })).status).toBe(404);
  expect([await newsOf(staff), await newsOf(faculty)]).toEqual([['Ada King has applied'], []]);
  await staff.call(applications.startReview, { id });
  expect((await ada.call(home.get)).application).toEqual({ status: 'in_review' });
  await staff.call(approve, { id, step: 1, note: 'Rang her tutor.' });

  expect((await guild.owner.refusal(approve, { id, step: 2 })).message).toBe(
    'Only faculty can decide this step.',
  );
  expect(await newsOf(faculty)).toEqual(['Ada King has applied']);
  expect(await faculty.call(applications.get, { id })).toMatchObject({
    questions: [{ id: 'background' }],
    contact: null,
    can: { decide: true },
    log: [{ event: 'submitted' }, { event: 'approved', by: staff.name, note: 'Rang her tutor.' }],
  });
  await faculty.call(approve, { id, step: 2 });

  expect(await ada.call(home.get)).toMatchObject({
    membership: { status: 'active', number: '00001', joinedOn: '2027-09-01', expiresAt: '2028-12-31' },
    application: { status: 'approved' },
  });
  expect((await ownApplication(ada)).log[1]).toMatchObject({ by: null, note: '' });
  const told = ['We have your application', 'Your application has moved on', 'Your application is approved'];
  expect(await newsOf(ada)).toEqual(told);
  expect((await server.mailTo(ada.email)).map(({ subject }) => subject).sort()).toEqual(told);
  server.clock.advance({ days: 31 });
  expect((await ada.call(home.get)).application).toBeNull();
});

test('a category that nobody designed has one staff step and a rolling year', async () => {
  const { guild, staff } = await story();
  const ben = await guild.applicant();
  await staff.call(approve, { id: await sendApplication(ben, guild.categoryId), step: 1 });
  expect((await ben.call(home.get)).membership).toMatchObject({
    category: 'Full Member',
    expiresAt: '2028-08-31',
  });
});

test('a request for information opens the application for changes, and returns to the same step', async () => {
  const { guild, staff, faculty, categoryId, ada, id } = await story();
  await staff.call(approve, { id, step: 1 });
  expect((await faculty.refusal(requestInfo, { id, step: 2, note: ' ' })).fields).toHaveProperty('note');
  await faculty.call(requestInfo, { id, step: 2, note: 'Send a reference.' });
  expect((await server.mailTo(ada.email)).map(({ text }) => text).join()).toMatch('Send a reference.');
  expect((await faculty.refusal(approve, { id, step: 2 })).code).toBe('conflict');

  expect((await ada.refusal(applications.saveAnswers, { categoryId: guild.categoryId })).code).toBe(
    'invalid',
  );
  await ada.call(applications.saveAnswers, { categoryId, answers: { background: 'Looms' } });
  const { documents, declaration } = await ownApplication(ada);
  const file = { name: 'reference.pdf', bytes: drawPdf('Reference') };
  await ada.call(applications.attach, { slotId: documents.at(-1).id, file });
  expect((await ada.refusal(applications.submit, { declaration, agreed: true })).code).toBe('conflict');
  await ada.call(applications.reply, { note: 'Here it is.' });

  expect(await faculty.call(applications.get, { id })).toMatchObject({
    status: 'submitted',
    currentStep: 2,
    answers: { background: 'Looms' },
    documents: [{ file: null }, { file: { name: 'reference.pdf' } }],
  });
  expect(await newsOf(faculty)).toContain('Ada King has replied');
});

test.each(['staff', 'faculty'])(
  '%s can reject an application whose request goes unanswered',
  async (role) => {
    const { ada, id, ...team } = await story();
    await team.staff.call(approve, { id, step: 1 });
    await team.faculty.call(requestInfo, { id, step: 2, note: 'Send a reference.' });
    expect((await team[role].call(applications.get, { id })).can).toEqual({ decide: false, reject: true });
    await team[role].call(reject, { id, step: 2, note: 'We heard nothing.' });
    expect((await ownApplication(ada)).status).toBe('rejected');
    expect((await ada.refusal(applications.reply, { note: 'Here it is.' })).code).toBe('conflict');
  },
);

test('faculty cannot reject while a staff step waits for information', async () => {
  const { staff, faculty, id } = await story(TWO_STEPS.toReversed());
  await faculty.call(approve, { id, step: 1 });
  await staff.call(requestInfo, { id, step: 2, note: 'Send a reference.' });
  expect((await faculty.refusal(reject, { id, step: 2, note: 'No.' })).message).toBe(
    'Only staff can decide this step.',
  );
});

test('someone rejected is told why, and applies again from their earlier answers', async () => {
  const { staff, categoryId, ada, id } = await story();
  await staff.call(reject, { id, step: 1, note: 'Too early.' });
  expect((await server.mailTo(ada.email)).map(({ text }) => text).join()).toMatch('Too early.');
  expect(await ada.call(home.get)).toMatchObject({
    membership: { status: 'applicant', number: null },
    application: { status: 'rejected' },
  });

  server.clock.advance({ days: 1 });
  await ada.call(applications.saveDetails, { name: 'Ada King' });
  expect(await ownApplication(ada)).toMatchObject({
    status: 'draft',
    answers: { background: 'Engines' },
    log: [],
  });
  await sendApplication(ada, categoryId);
  expect((await staff.call(applications.list)).items).toMatchObject([
    { status: 'submitted' },
    { id, status: 'rejected' },
  ]);
});

test.each([
  ['the last step', 1, [approve, approve, approve, approve]],
  ['the first of two staff steps', 2, [approve, approve, approve, approve]],
  // Apart, since a rejection may rightly follow a request for information.
  ['a step they disagree on', 1, [approve, reject, reject, approve]],
  ['a step that some find unclear', 1, [approve, requestInfo, requestInfo, approve]],
])('approvers who decide %s at once make one decision', async (_, stepCount, decisions) => {
  const { guild, staff, ada, id } = await story(Array(stepCount).fill(TWO_STEPS[0]));
  const approvers = await times(decisions.length, () => guild.staff('membership'));
  const answers = await Promise.all(
    approvers.map((one, at) => one.send(decisions[at], { id, step: 1, note: 'So.' })),
  );

  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  const { log, status } = await staff.call(applications.get, { id });
  expect(log).toHaveLength(2);
  expect(await newsOf(ada)).toHaveLength(2);
  const terms = await guild.context().db.selectFrom('terms').selectAll().execute();
  expect(terms).toHaveLength(status === 'approved' ? 1 : 0);
});

test('nobody reviews their own application, or one outside their chapter', async () => {
  const { guild, staff, id } = await story();
  const own = await sendApplication(staff, guild.categoryId);
  expect((await staff.refusal(approve, { id: own, step: 1 })).status).toBe(404);
  expect(await queueOf(staff)).toEqual(['Ada King']);

  const chapterId = await guild.chapter();
  const officer = await guild.staff({ duty: 'membership', chapterId });
  const local = await sendApplication(await guild.applicant({ name: 'Local', chapterId }), guild.categoryId);
  await sendApplication(await guild.applicant(), guild.categoryId);
  expect([await queueOf(officer), await newsOf(officer)]).toEqual([['Local'], ['Local has applied']]);
  expect((await officer.refusal(approve, { id, step: 1 })).status).toBe(404);
  await officer.call(approve, { id: local, step: 1 });
});

test('the queue filters by status, step, category, age and name', async () => {
  const { guild, staff, faculty, categoryId, ada, id } = await story();
  await staff.call(approve, { id, step: 1 });
  const people = {};
  for (const [name, fillIn] of Object.entries({
    Zoë: sendApplication,
    Ben: sendApplication,
    Cy: draftApplication,
  })) {
    server.clock.advance({ hours: 1 });
    await fillIn((people[name] = await guild.applicant({ name })), guild.categoryId);
  }

  expect(await queueOf(staff)).toEqual(['Cy', 'Ben', 'Zoë', 'Ada King']);
  expect(await queueOf(staff, { waiting: true })).toEqual(['Zoë', 'Ben']);
  expect(await queueOf(staff, { status: 'submitted', q: 'zoe' })).toEqual(['Zoë']);
  for (const filter of [{ step: 2 }, { status: 'in_review' }, { categoryId }, { q: ada.email }])
    expect(await queueOf(staff, filter)).toEqual(['Ada King']);
  for (const filter of [{}, { waiting: true }, { q: 'king' }])
    expect(await queueOf(faculty, filter)).toEqual(['Ada King']);
  expect(await queueOf(faculty, { q: ada.email })).toEqual([]);

  server.clock.advance({ days: 7 });
  await draftApplication(people.Cy, guild.categoryId);
  expect(await queueOf(staff, { incomplete: true })).toEqual([]);
  server.clock.advance({ seconds: 1 });
  expect((await staff.call(applications.list, { incomplete: true })).items).toMatchObject([
    { applicant: { name: 'Cy' }, incomplete: true },
  ]);
});

test('the designer learns of a role in which nobody can approve', async () => {
  const guild = await server.community();
  const vacant = async () => (await guild.owner.call(applications.forms)).vacantRoles;
  await guild.faculty({ suspended: true });
  await guild.record({ role: 'faculty' });
  expect(await vacant()).toEqual(['faculty']);
  await guild.faculty();
  expect(await vacant()).toEqual([]);
});
