import { categories } from '@rollbook/contract/categories';
import { chapters } from '@rollbook/contract/chapters';
import { invitations } from '@rollbook/contract/invitations';
import { members } from '@rollbook/contract/members';
import { records } from '@rollbook/contract/records';
import { roll, runsTopic } from '@rollbook/contract/roll';
import { expect, test } from 'vitest';
import { testServer, times } from '#test';
import { activityOf, countOf, edit, lastRun } from '../../../../test/roll';
import { claimJob, runJob } from '../../../platform/jobs/queue';

const server = await testServer();

test('whoever started a run hears of its steps, and nobody else can listen', async () => {
  const guild = await server.community();
  const { owner } = guild;
  const topic = runsTopic(owner.id);
  const [own, other] = [await owner.listen(topic), await (await guild.staff('owner')).listen(topic)];
  await owner.call(roll.assignChapter, {
    selection: { ids: [await guild.record()] },
    chapterId: await guild.chapter(),
  });
  await server.runJobs();
  await expect.poll(own.hints).not.toEqual([]);
  expect(other.hints()).toEqual([]);
});

test('a run goes in batches that are safe to repeat, can be stopped, and leaves out who came later', async () => {
  const guild = await server.community();
  const { owner } = guild;
  const chapterId = await guild.chapter('North');
  const [spared] = await times(450, () => guild.record({ categoryId: null }));
  const args = { selection: { filter: { chapterId: 'none' }, except: [spared] }, chapterId };

  const { id } = await owner.call(roll.assignChapter, args);
  const batch = await claimJob(server.runtime, 'normal');
  await times(2, () => runJob(server.runtime, batch));
  expect(await lastRun(owner)).toMatchObject({ state: 'running', total: 450, done: 200, skipped: 0 });
  await owner.call(roll.stopRun, { id });
  await server.runJobs();
  expect(await countOf(owner, { chapterId })).toBe(200);

  await owner.call(roll.assignChapter, args);
  await guild.record();
  await server.runJobs();
  expect(await lastRun(owner)).toMatchObject({ state: 'finished', total: 250, done: 250 });
  expect(await countOf(owner, { chapterId: 'none' })).toBe(2);
  expect(await activityOf(guild, owner.id)).toMatchObject([
    { actor: owner.name, changes: [{ field: 'Chapter', from: null, to: 'North' }] },
  ]);
});

test('a filter that cannot be judged selects nobody, and a run that cannot go on says why', async () => {
  const { owner, chapter } = await server.community();
  const chapterId = await chapter();
  for (const selection of [
    {},
    { ids: [] },
    { filter: { staus: 'expired' } },
    { filter: { fields: 'gone:filled:no' } },
  ])
    expect((await owner.refusal(roll.assignChapter, { selection, chapterId })).status).toBe(400);

  await owner.call(roll.assignChapter, { selection: { filter: {} }, chapterId });
  await owner.call(chapters.remove, { id: chapterId });
  await server.runJobs();
  expect(await lastRun(owner)).toMatchObject({ state: 'stopped', problem: 'That chapter no longer exists.' });
});

test('inviting everyone mails only those who need it and whom the caller may invite, once', async () => {
  const guild = await server.community();
  const clerk = await guild.staff('membership');
  await guild.record({ email: 'due@example.org' });
  await guild.record();
  await guild.record({ email: 'tutor@example.org', role: 'faculty' });
  await clerk.call(records.depart, {
    id: await guild.record({ email: 'late@example.org' }),
    kind: 'died',
    on: guild.context().today,
  });
  for (const done of [1, 0]) {
    await clerk.call(invitations.inviteMany, { selection: { filter: {} } });
    await server.runJobs();
    expect(await lastRun(clerk)).toMatchObject({ done, skipped: 6 - done });
  }
  expect(server.smtp.received.map(({ to }) => to)).toEqual(['due@example.org']);
});

test('a chapter or category in use is deleted only by moving its people, past terms included', async () => {
  const guild = await server.community();
  const { owner } = guild;
  const old = { chapterId: await guild.chapter('Old Town'), categoryId: await guild.category('Associate') };
  const [stayed, movedOn] = [await guild.record(old), await guild.record({ ...old, endsInDays: -50 })];
  await edit(owner, movedOn, { categoryId: await guild.category('Fellow') });
  expect((await owner.call(records.get, { id: movedOn })).terms).toMatchObject([{ category: 'Associate' }]);
  expect((await owner.refusal(chapters.remove, { id: old.chapterId })).message).toBe(
    'Old Town has 2 people in it. Move them first.',
  );
  expect((await owner.refusal(categories.remove, { id: old.categoryId })).status).toBe(409);

  await owner.call(chapters.merge, { id: old.chapterId, intoId: null });
  await owner.call(categories.merge, { id: old.categoryId, intoId: guild.categoryId });
  await server.runJobs();
  const terms = [{ category: 'Full Member' }];
  expect(await owner.call(records.get, { id: stayed })).toMatchObject({
    chapter: null,
    category: 'Full Member',
    terms,
  });
  expect(await owner.call(records.get, { id: movedOn })).toMatchObject({ category: 'Fellow', terms });
  expect((await owner.call(members.chapters)).items).toEqual([]);
  expect((await owner.call(members.categories)).items).toHaveLength(2);
});
