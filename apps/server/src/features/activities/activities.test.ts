import { activities, evaluation } from '@rollbook/contract/activities';
import { certificates } from '@rollbook/contract/certificates';
import { courses } from '@rollbook/contract/courses';
import { notifications } from '@rollbook/contract/notifications';
import { privacy } from '@rollbook/contract/privacy';
import { teaching } from '@rollbook/contract/teaching';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PASSWORD, tablesHolding, testServer } from '#test';
import { addActivity, attach, finishLessons, publishCourse } from '../../../test/learning';
import { textOfPdf } from '../../../test/pdf-text';

const server = await testServer({ now: '2027-03-10T12:00:00Z' });
const guild = await server.community();

async function setUp(details) {
  const [leila, ada] = await Promise.all([guild.faculty({ name: 'Leila' }), guild.member({ name: 'Ada' })]);
  const course = await publishCourse(leila, { learners: [ada] });
  const work = await addActivity(leila, course, details);
  const submit = (more) => ada.call(activities.submit, { ...work, text: 'Scour.', ...more });
  const log = (more) => ({ ...work, day: '2027-03-01', hours: 2.5, text: 'Bearings', ...more });
  const judge = ({ id }, status, more) =>
    leila.call(evaluation.evaluate, { id, status, feedback: 'Hm.', ...more });
  return { leila, ada, course, work, submit, log, judge };
}
const certificatesOf = async (learner) => (await learner.call(certificates.mine)).items;

test('work sent back keeps every attempt, late work is marked, and only a pass brings the certificate', async () => {
  const { leila, ada, course, work, submit, judge } = await setUp({
    dueAt: '2027-03-10T12:00:00Z',
    maxScore: 20,
  });
  await finishLessons(ada, course);
  expect((await ada.call(courses.get, course)).nextStep).toMatchObject({ kind: 'activity' });
  await expect(submit({ text: ' ' })).rejects.toThrow('Add a file or write your answer.');
  const first = await submit({ files: [await attach(ada, 'Draft')] });
  expect((await leila.call(notifications.list)).items[0].title).toBe('Ada handed in work');
  expect((await leila.call(teaching.overview)).items).toMatchObject([{ waiting: 1 }]);

  await expect(judge(first, 'passed', { score: 21 })).rejects.toThrow('Enter a score from 0 to 20.');
  await expect(judge(first, 'revise', { feedback: '' })).rejects.toThrow('Say what should change.');
  await judge(first, 'revise', { score: 8 });
  expect(await certificatesOf(ada)).toEqual([]);

  server.clock.advance({ seconds: 1 });
  await judge(await submit({ text: 'Scour and rust.' }), 'passed', { score: 20 });
  const { attempts } = await ada.call(activities.get, work);
  expect(attempts).toMatchObject([
    { attempt: 2, status: 'passed', late: true, score: 20, outOf: 20, evaluator: 'Leila' },
    { attempt: 1, status: 'revise', late: false, score: 8, feedback: 'Hm.', files: [{ name: 'Draft.pdf' }] },
  ]);
  expect((await fetch(server.url + attempts[1].files[0].url)).status).toBe(200);
  expect(await certificatesOf(ada)).toHaveLength(1);
});

test('the last lesson and the last pass, together and twice, give one certificate', async () => {
  const { ada, course, submit, judge } = await setUp();
  const attempt = await submit();
  const finish = () => [finishLessons(ada, course), judge(attempt, 'passed')];
  const results = await Promise.allSettled([...finish(), ...finish()]);
  expect(results.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
    expect.stringMatching('evaluated already'),
  ]);
  expect(await certificatesOf(ada)).toHaveLength(1);
});

test('in any order of handing in and evaluating, attempts follow the rules', async () => {
  const { leila, ada, course, judge } = await setUp();
  const moves = fc.array(fc.constantFrom('submitted', 'submitted', 'revise', 'revise', 'passed'), {
    minLength: 6,
  });
  const property = fc.asyncProperty(moves, async (wanted) => {
    const work = await addActivity(leila, course);
    const model = [];
    for (const status of wanted) {
      const [latest = { id: 'none', status: 'revise' }] = model;
      const isNew = status === 'submitted';
      const move = isNew ? ada.call(activities.submit, { ...work, text: 'Again' }) : judge(latest, status);
      const made = await move.catch(() => null);
      expect(made !== null).toBe(latest.status === (isNew ? 'revise' : 'submitted'));
      if (made && isNew) model.unshift({ ...made, status, attempt: model.length + 1 });
      else if (made) latest.status = status;
    }
    expect((await ada.call(activities.get, work)).attempts).toMatchObject(model);
  });
  await fc.assert(property, { seed: 6, numRuns: 8 });
});

test("another course's faculty reach none of the work, and nobody evaluates their own", async () => {
  const { leila, ada, course, work, submit, judge } = await setUp();
  const [other, ben] = [(await setUp()).leila, await guild.member()];
  for (const learner of [leila, ben]) await learner.call(courses.enrol, { ...course, acceptTerms: true });
  const own = await leila.call(activities.submit, { ...work, text: 'Mine.' });
  const files = [await attach(ada)];
  await expect(ben.call(activities.submit, { ...work, files })).rejects.toThrow('no longer on the server');
  const [adas, bens] = [
    await submit({ files }),
    await ben.call(activities.submit, { ...work, text: 'Rust.' }),
  ];

  expect((await other.call(evaluation.list, course)).items).toEqual([]);
  for (const operation of [evaluation.get, evaluation.evaluate, activities.attemptPdf])
    expect((await other.refusal(operation, { ...adas, status: 'passed' })).status).toBe(404);
  await expect(judge(own, 'passed')).rejects.toThrow('Someone else must evaluate');
  expect(await judge(adas, 'passed')).toEqual({ nextId: bens.id });
  expect(await judge(bens, 'passed')).toEqual({ nextId: null });
});

test('a log book is queried, mended and passed, and each attempt prints as it was', async () => {
  const { leila, ada, work, submit, log, judge } = await setUp({ kind: 'logbook', hoursNeeded: 5 });
  await expect(ada.call(activities.addEntry, log({ day: '2027-03-12' }))).rejects.toThrow('still to come');
  const good = await ada.call(activities.addEntry, log());
  await expect(ada.call(activities.addEntry, log({ hours: 22 }))).rejects.toThrow('over 24 hours');
  await expect(submit()).rejects.toThrow('needs 5 hours, and has 2.5');
  const photo = await attach(ada, 'Crack');
  const vague = await ada.call(activities.addEntry, log({ text: 'Stuff', files: [photo] }));
  const first = await submit();
  await expect(ada.call(activities.updateEntry, log(vague))).rejects.toThrow('with the faculty');

  await leila.call(evaluation.reviewEntry, { ...first, entryId: good.id, review: 'signed' });
  await leila.call(evaluation.reviewEntry, {
    ...first,
    entryId: vague.id,
    review: 'queried',
    note: 'Which span?',
  });
  await expect(judge(first, 'passed')).rejects.toThrow('still queried');
  await judge(first, 'revise');
  await expect(ada.call(activities.removeEntry, log(good))).rejects.toThrow('signed off');
  await ada.call(activities.updateEntry, log({ ...vague, text: 'North span' }));
  expect((await leila.call(evaluation.get, first)).entries).toMatchObject([
    { text: 'Stuff', review: 'queried', files: [{ name: 'Crack.pdf' }] },
    { review: 'signed' },
  ]);
  expect((await fetch(server.url + photo.url)).status).toBe(200);

  await judge(await submit(), 'passed');
  expect(await textOfPdf(await ada.call(activities.attemptPdf, first))).toMatch(
    /Stuff.*Which span\?.*Sent back/s,
  );
  expect(await textOfPdf(await ada.call(activities.logBook, work))).toMatch(
    /Signed off.*North span.*5\.00.*Passed by Leila/s,
  );
});

test('removing an activity loses no work, and a copy of the course moves the due dates on', async () => {
  const { leila, ada, course, work, log } = await setUp({ kind: 'logbook', dueAt: '2027-06-01T09:00:00Z' });
  const untouched = await addActivity(leila, course);
  await ada.call(activities.addEntry, log());
  await finishLessons(ada, course);
  for (const activity of [work, untouched]) await leila.call(activities.remove, activity);
  await server.runJobs();
  expect(await certificatesOf(ada)).toHaveLength(1);
  expect((await ada.call(activities.list, course)).items).toMatchObject([{ removed: true }]);
  expect(await ada.call(activities.get, work)).toMatchObject({
    entries: [{ text: 'Bearings' }],
    can: { work: false },
  });

  await leila.call(activities.restore, work);
  const copy = await leila.call(teaching.copy, { ...course, title: 'Next year' });
  expect((await leila.call(activities.plan, { courseId: copy.id })).items).toMatchObject([
    { dueAt: '2028-05-30T09:00:00.000Z' },
  ]);
  await leila.call(teaching.remove, { courseId: copy.id });
});

test('a deleted account takes its work and its unattached uploads with it', async () => {
  const { ada, submit, log } = await setUp({ kind: 'logbook' });
  await ada.call(activities.addEntry, log({ text: 'quagmire', files: [await attach(ada, 'quagmire')] }));
  await submit({ text: 'quagmire' });
  await attach(ada, 'quagmire');
  expect((await tablesHolding(server, 'quagmire')).length).toBeGreaterThan(2);
  await ada.call(privacy.deleteAccount, { email: ada.email, password: PASSWORD });
  await server.runJobs();
  expect(await tablesHolding(server, 'quagmire')).toEqual([]);
});
