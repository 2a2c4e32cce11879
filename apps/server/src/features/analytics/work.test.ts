import { activities } from '@rollbook/contract/activities';
import { analytics } from '@rollbook/contract/analytics';
import { Queue } from '@rollbook/contract/todays-work';
import { communications } from '@rollbook/contract/announcements';
import { credits } from '@rollbook/contract/credits';
import { dues } from '@rollbook/contract/dues';
import { moderation } from '@rollbook/contract/moderation';
import { questions } from '@rollbook/contract/questions';
import { expect, test } from 'vitest';
import { testServer } from '#test';
import { sendApplication } from '../../../test/applying';
import { aClaim, creditKind } from '../../../test/earning';
import { addActivity, publishCourse } from '../../../test/learning';
import { billFor, payOffline } from '../../../test/paying';
import { awaitingReview } from '../../../test/verifying';

const server = await testServer();

const workOf = async (viewer) =>
  Object.fromEntries((await viewer.call(analytics.work)).items.map(({ id, count }) => [id, count]));
const each = (count) => Object.fromEntries(Queue.options.map((id) => [id, count]));

test('today’s work counts what waits for the viewer’s duties and chapters', async () => {
  const guild = await server.community();
  const { owner } = guild;
  expect(await workOf(owner)).toEqual(each(0));

  const [teacher, ada, bo] = [await guild.faculty(), await guild.member(), await guild.member()];
  const course = await publishCourse(teacher, { learners: [ada, bo] });
  const { courseId } = course;
  await ada.call(activities.submit, { ...(await addActivity(teacher, course)), text: 'My answer' });
  const question = await ada.call(questions.ask, { courseId, text: 'Why?' });
  await bo.call(moderation.report, { kind: 'question', targetId: question.id, reason: 'Rude' });
  await ada.call(credits.claim, aClaim(await creditKind(guild)));
  await awaitingReview(guild, bo);
  await sendApplication((await server.user()).in(guild), guild.categoryId);
  await billFor(guild, ada, 1000, { dueOn: guild.context().today });
  await billFor(guild, bo);
  await payOffline(guild, await billFor(guild, bo, 1000), { amount: 1500 });
  await owner.call(dues.savePlan, { categoryId: guild.categoryId, price: 12_000 });
  await guild.record({ endsInDays: 20 });
  const draft = await owner.call(communications.create, { title: 'News', body: 'News', channels: ['email'] });
  await owner.call(communications.send, draft);
  await server.runJobs();
  await guild.transaction(({ db }) => db.updateTable('announcementChannels').set({ failed: 1 }).execute());
  server.clock.advance({ days: 1 });

  expect(await workOf(owner)).toEqual(each(1));
  expect(await workOf(teacher)).toEqual({ applications: 0, submissions: 1, questions: 1 });
  expect(await workOf(await guild.staff('finance'))).toEqual({ bills: 1, overpayments: 1, renewals: 1 });
  const chapterId = await guild.chapter();
  const duties = ['membership', 'finance', 'learning', 'moderation', 'communications'];
  expect(await workOf(await guild.staff(...duties.map((duty) => ({ duty, chapterId }))))).toEqual({
    ...each(0),
    renewals: undefined,
  });
  server.clock.advance({ days: 7 });
  await owner.call(dues.switchRun, { isOn: true });
  expect(await workOf(owner)).toMatchObject({ deliveries: 0, renewals: 0 });
});
