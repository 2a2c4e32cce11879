import { chapters } from '@rollbook/contract/chapters';
import { invitations } from '@rollbook/contract/invitations';
import { members } from '@rollbook/contract/members';
import { records } from '@rollbook/contract/records';
import { roll } from '@rollbook/contract/roll';
import { expect, test } from 'vitest';
import { testServer } from '#test';
import { activityOf, addField, countOf, edit, lastRun, namesMatching } from '../../../test/roll';

const server = await testServer();

async function twoChapters() {
  const guild = await server.community();
  const [north, south] = [await guild.chapter('North'), await guild.chapter('South')];
  await addField(guild, 'grade', 'text');
  const add = (name, chapterId) =>
    guild.record({ name, chapterId, email: `${crypto.randomUUID()}@example.org` });
  return {
    guild,
    north,
    south,
    ours: await add('Ann North', north),
    others: [await add('Ann South', south), await add('Ann Nowhere')],
    officer: await guild.staff({ duty: 'membership', chapterId: north, endsOn: guild.context().today }),
  };
}

test("a chapter's officer lists, counts and finds only that chapter", async () => {
  const { guild, officer, south } = await twoChapters();
  for (const filter of [
    {},
    { q: 'ann' },
    { q: 'ann', sort: 'expiry' },
    { status: 'active' },
    { fields: 'grade:filled:no' },
  ]) {
    expect(await namesMatching(officer, filter)).toEqual(['Ann North']);
    expect(await countOf(officer, filter)).toBe(1);
  }
  for (const filter of [{ chapterId: south }, { chapterId: 'none' }, { q: 'south' }])
    expect([await namesMatching(officer, filter), await countOf(officer, filter)]).toEqual([[], 0]);

  await guild.owner.call(roll.saveList, { name: 'Southerners', view: { q: 'Ann South' } });
  await officer.call(roll.saveList, { name: 'Ours', view: {} });
  expect((await officer.call(roll.lists)).items).toMatchObject([{ name: 'Ours' }]);
  expect((await officer.call(records.lookalikes, { name: 'Ann South' })).items).toEqual([]);
  expect(await officer.call(roll.choices)).toMatchObject({
    chapters: [{ name: 'North' }],
    can: { chooseNoChapter: false },
  });
});

test('by id they reach only that chapter, and put nobody outside it', async () => {
  const { guild, officer, ours, others, south } = await twoChapters();
  for (const id of others) {
    const { version, terms } = await guild.owner.call(records.get, { id });
    for (const operation of [records.get, records.update, records.documents, members.activity])
      expect((await officer.refusal(operation, { id, version, phone: '1' })).status).toBe(404);
    const theirTerm = { ...terms[0], termId: terms[0].id, id: ours, endsOn: null };
    expect((await officer.refusal(records.correctTerm, theirTerm)).status).toBe(404);
  }
  for (const chapterId of [south, null]) {
    expect((await edit(officer, ours, { chapterId })).body.fields).toHaveProperty('chapterId');
    expect((await officer.refusal(records.add, { name: 'Bo', chapterId })).fields).toHaveProperty(
      'chapterId',
    );
    expect(
      (await officer.refusal(roll.assignChapter, { selection: { ids: [ours] }, chapterId })).fields,
    ).toHaveProperty('chapterId');
  }
  expect((await edit(officer, ours, { number: '00002' })).body.message).toMatch(/^Someone else already has/);
  expect((await edit(officer, ours, { phone: '1' })).status).toBe(200);
});

test.each(['ids', 'filter'])('in bulk, by %s, they change only that chapter', async (way) => {
  const { guild, officer, ours, others, north } = await twoChapters();
  const selection = way === 'ids' ? { ids: [ours, ...others] } : { filter: {} };
  await officer.call(roll.assignChapter, { selection, chapterId: north });
  await officer.call(roll.fillField, { selection, fieldId: 'grade', value: 'A' });
  await officer.call(invitations.inviteMany, { selection });
  await server.runJobs();

  const actionsOn = async (id) => (await activityOf(guild, id)).map(({ action }) => action).sort();
  expect(await actionsOn(ours)).toEqual(['Admitted', 'Details changed', 'Invited']);
  for (const id of others) expect(await actionsOn(id)).toEqual(['Admitted']);
  expect(await lastRun(officer)).toMatchObject({ total: 1, done: 1, skipped: 0 });
  expect((await guild.owner.refusal(roll.stopRun, await lastRun(officer))).status).toBe(404);
});

test('once the last day of their duty has passed they can do nothing, and what they started stops', async () => {
  const { guild, officer, ours, north } = await twoChapters();
  const args = { id: ours, selection: { filter: {} }, fieldId: 'grade', value: 'A' };
  await officer.call(roll.fillField, args);
  server.clock.advance({ days: 1 });
  await server.runJobs();

  expect(await countOf(guild.owner, { fields: 'grade:filled:yes' })).toBe(0);
  const ownRecord = [records.mine, records.correctMine];
  for (const operation of [members.list, ...Object.values(roll), ...Object.values(records)].filter(
    (each) => !ownRecord.includes(each),
  ))
    expect((await officer.refusal(operation, args)).status).toBe(403);
  expect((await guild.owner.refusal(chapters.merge, { id: north, intoId: null })).message).toContain(
    `${officer.name} has a duty in North`,
  );
});
