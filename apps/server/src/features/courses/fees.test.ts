import { courses } from '@rollbook/contract/courses';
import { payments } from '@rollbook/contract/payments';
import { teaching } from '@rollbook/contract/teaching';
import { expect, test } from 'vitest';
import { testServer, times } from '#test';
import { publishCourse } from '../../../test/learning';

const server = await testServer();
const guild = await server.community();
const { owner } = guild;

async function billedLearner() {
  const [ada, course] = await Promise.all([guild.member(), publishCourse(owner, { price: 12_000 })]);
  const enrol = () => ada.call(courses.enrol, { ...course, acceptTerms: true });
  const answers = await times(3, enrol);
  const { billId: id } = answers[0];
  expect(answers).toEqual(answers.map(() => ({ billId: id })));
  return {
    ada,
    course,
    enrol,
    bill: () => owner.call(payments.get, { id }),
    pay: (amount) =>
      owner.call(payments.record, {
        id,
        amount,
        method: 'cash',
        reference: 'Desk',
        on: guild.context().today,
      }),
    mayRead: async () =>
      (await ada.send(courses.lesson, { ...course, id: course.lessonIds[0] })).status === 200,
  };
}

test('a price raises one bill, and the course is open for as long as that is settled', async () => {
  const { ada, course, enrol, bill, pay, mayRead } = await billedLearner();
  await owner.call(teaching.update, { ...course, price: 99_000 });
  expect(await bill()).toMatchObject({
    title: 'Bridges',
    amount: 12_000,
    purpose: 'course',
    isDigital: true,
  });
  await pay(2000);
  expect(await mayRead()).toBe(false);
  await pay(10_000);
  expect(await mayRead()).toBe(true);

  await ada.call(courses.leave, course);
  expect(await enrol()).toEqual({ billId: null });
  expect(await mayRead()).toBe(true);
  const { id, entries } = await bill();
  const receipt = entries.find(({ kind }) => kind === 'receipt');
  await owner.call(payments.reverse, { id, entryId: receipt.id, reason: 'Counted wrongly' });
  expect(await mayRead()).toBe(false);
});

test.each([
  ['leaving', ({ ada, course }) => ada.call(courses.leave, course), false],
  ['archiving', ({ course }) => owner.call(teaching.archive, course), false],
  [
    'a free place',
    ({ ada, course }) => owner.call(teaching.enrol, { ...course, membershipIds: [ada.id] }),
    true,
  ],
])('%s cancels a bill that is still open', async (_, act, opens) => {
  const learner = await billedLearner();
  await act(learner);
  await server.runJobs();
  expect([(await learner.bill()).status, await learner.mayRead()]).toEqual(['cancelled', opens]);
});

test('nobody gives themselves a free place in a course that has a price', async () => {
  const course = await publishCourse(owner, { price: 100 });
  const { message } = await owner.refusal(teaching.enrol, { ...course, membershipIds: [owner.id] });
  expect(message).toMatch(/colleague/);
});
