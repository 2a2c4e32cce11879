import { home } from '@rollbook/contract/home';
import { members, memberTopics } from '@rollbook/contract/members';
import { expect, test } from 'vitest';
import { testServer, times } from '#test';

const server = await testServer({ now: '2027-03-01T00:00:00Z' });

test("the last day counts, until midnight in the community's time zone", async () => {
  const guild = await server.community({ timeZone: 'Pacific/Auckland' });
  const member = await guild.member({ endsInDays: 0 });
  server.clock.set('2027-03-01T23:59:59+13:00');
  expect((await member.call(home.get)).membership).toMatchObject({
    status: 'active',
    expiresAt: '2027-03-01',
  });
  server.clock.advance({ seconds: 1 });
  expect((await member.call(home.get)).membership).toMatchObject({
    status: 'expired',
    expiresAt: '2027-03-01',
  });
});

test('people admitted at once get numbers with no gap, passing over one given by hand', async () => {
  const guild = await server.community();
  await guild.record();
  await guild.record({ number: '00003' });
  await times(4, () => guild.record());
  const { items } = await guild.owner.call(members.list, { status: 'active' });
  expect(items.map(({ number }) => number).sort()).toEqual([
    '00001',
    '00002',
    '00003',
    '00004',
    '00005',
    '00006',
  ]);
});

test('a suspension stops staff on their next request, closes their socket, and is logged and mailed', async () => {
  const guild = await server.community();
  const clerk = await guild.staff('membership');
  const { closed } = await clerk.listen(memberTopics.roll);

  await guild.owner.call(members.suspend, { id: clerk.id, reason: 'Audit' });
  await closed;
  expect((await clerk.refusal(members.list)).status).toBe(403);
  expect((await clerk.listen(memberTopics.roll)).frames).toEqual([{ type: 'refused', topic: 'roll' }]);
  expect((await guild.owner.call(members.activity, { id: clerk.id })).items[0]).toMatchObject({
    action: 'Suspended',
    detail: 'Audit',
    actor: guild.owner.name,
  });
  expect(await server.mailTo(clerk.email)).toMatchObject([{ subject: 'Your membership is suspended' }]);
  expect((await guild.owner.refusal(members.suspend, { id: clerk.id })).message).toMatch(/already suspended/);
});

test('nobody suspends themselves, and only an owner suspends staff', async () => {
  const guild = await server.community();
  const clerk = await guild.staff('membership');
  for (const caller of [guild.owner, clerk])
    expect((await caller.refusal(members.suspend, { id: guild.owner.id })).status).toBe(403);
});

test('two owners who suspend each other at once leave one standing', async () => {
  const guild = await server.community();
  const pair = [guild.owner, await guild.staff('owner')];
  const answers = await times(2, (index) => pair[index].send(members.suspend, { id: pair[1 - index].id }));
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
});
