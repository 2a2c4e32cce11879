import { comments } from '@rollbook/contract/comments';
import { courses } from '@rollbook/contract/courses';
import { mentionOf } from '@rollbook/contract/mentions';
import { moderation } from '@rollbook/contract/moderation';
import { notifications } from '@rollbook/contract/notifications';
import { questions } from '@rollbook/contract/questions';
import { teaching } from '@rollbook/contract/teaching';
import { verification } from '@rollbook/contract/verification';
import { expect, test } from 'vitest';
import { testServer, times } from '#test';
import { attach, finishLessons, publishCourse } from '../../../test/learning';

const server = await testServer();
const guild = await server.community();

async function setUp() {
  const [leila, learners] = await Promise.all([
    guild.faculty({ name: 'Leila' }),
    times(3, () => guild.member()),
  ]);
  const course = await publishCourse(leila, { learners });
  const ask = (text, files) => learners[0].call(questions.ask, { ...course, text, files });
  return { leila, learners, course, ask };
}
const newsOf = async (person) => (await person.call(notifications.list)).items.map(({ title }) => title);
const textsOf = async (listing) => (await listing).items.map(({ text }) => text);

test('no question, answer or review takes a banned word', async () => {
  const { learners, course, ask } = await setUp();
  const [ada] = learners;
  const question = await ask('Why scour?');
  await finishLessons(ada, course);
  await guild.owner.call(moderation.banWords, { words: 'twaddle' });
  for (const [operation, args] of [
    [questions.ask, course],
    [questions.edit, question],
    [questions.answer, question],
    [courses.rate, { ...course, stars: 1, comment: 'Twaddle' }],
  ])
    expect((await ada.refusal(operation, { ...args, text: 'Twaddle' })).message).toMatch(/not allowed/);
});

test('someone who may not post can give a course stars, but no words', async () => {
  const { learners, course } = await setUp();
  const [ada] = learners;
  await finishLessons(ada, course);
  await guild.owner.call(verification.ask, { id: ada.id });
  await ada.call(courses.rate, { ...course, stars: 1 });
  expect((await ada.refusal(courses.rate, { ...course, stars: 1, comment: 'Dull' })).status).toBe(403);
});

test('only a faculty answer marks a question answered, and followers who are still in the course are told', async () => {
  const { leila, learners, course, ask } = await setUp();
  const [ada, ben, cy] = learners;
  const question = await ask('Why scour?');
  await cy.call(questions.follow, { ...question, following: true });
  await cy.call(courses.leave, course);
  await ben.call(questions.answer, { ...question, text: 'Water.' });
  expect(await ada.call(questions.get, question)).toMatchObject({ status: 'open', following: true });

  const answer = await leila.call(questions.answer, {
    ...question,
    text: 'See this.',
    files: [await attach(leila)],
  });
  expect((await ada.call(questions.answers, question)).items).toMatchObject([
    { isFaculty: false },
    { isFaculty: true, files: [{ name: 'Work.pdf' }] },
  ]);
  expect(await ada.call(questions.get, question)).toMatchObject({ status: 'answered', answerCount: 2 });
  expect(await newsOf(ada)).toContain('2 new answers');
  expect(await newsOf(ben)).toContain('Leila answered a question that you follow');

  await ada.call(comments.add, { ...answer, kind: 'answer', text: `Thanks. Look, ${mentionOf(cy.id)}` });
  expect((await newsOf(leila))[0]).toMatch('commented on your answer');
  expect((await newsOf(cy)).join()).not.toMatch(/answer|mention/);
  await leila.call(questions.removeAnswer, answer);
  expect(await ada.call(questions.get, question)).toMatchObject({ status: 'open', answerCount: 1 });
});

test('the manager has the longest unanswered first, pins lead the course list, and closing ends the talk', async () => {
  const { leila, learners, course, ask } = await setUp();
  const [ada] = learners;
  const [first, second] = [await ask('First'), await ask('Second'), await ask('Third')];
  const answer = await ada.call(questions.answer, { ...second, text: 'Never mind.' });
  await leila.call(questions.manage, { ...first, pinned: true });
  await leila.call(questions.manage, { ...second, closed: true });
  expect(await textsOf(leila.call(questions.queue))).toEqual(['First', 'Third']);
  const { next: after } = await ada.call(questions.list, { ...course, limit: 1 });
  expect(await textsOf(ada.call(questions.list, { ...course, after }))).toEqual(['Third', 'Second']);
  await expect(ada.call(questions.answer, { ...second, text: 'But' })).rejects.toThrow(
    'closed this question',
  );
  await expect(ada.call(comments.add, { ...answer, kind: 'answer', text: 'But' })).rejects.toThrow(
    'closed this',
  );

  await leila.call(teaching.archive, course);
  await expect(ask('Fourth')).rejects.toThrow('archived');
  expect(await textsOf(leila.call(questions.queue))).toEqual([]);
  expect(await textsOf(ada.call(questions.list, course))).toHaveLength(3);
});

test('files go when they are taken off, or with their question, which can be reported', async () => {
  const { leila, learners, ask } = await setUp();
  const [ada, ben] = learners;
  const files = [await attach(ada), await attach(ada), await attach(ben)];
  const statuses = () => Promise.all(files.map(async ({ url }) => (await fetch(server.url + url)).status));
  const question = await ask('Buy my book', files.slice(0, 2));
  await ada.call(questions.edit, { ...question, text: 'Buy it', files: [files[1]] });
  await ben.call(questions.answer, { ...question, text: 'No.', files: [files[2]] });
  expect(await statuses()).toEqual([404, 200, 200]);

  await ben.call(moderation.report, { kind: 'question', targetId: question.id, reason: 'Spam' });
  expect((await guild.owner.call(moderation.queue)).items).toMatchObject([{ excerpt: 'Buy it' }]);
  await expect(ada.call(questions.remove, question)).rejects.toThrow('before it has an answer');
  await leila.call(questions.remove, question);
  expect(await statuses()).toEqual([404, 404, 404]);
});
