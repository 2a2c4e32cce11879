import { invitations } from '@rollbook/contract/invitations';
import { members, memberTopics } from '@rollbook/contract/members';
import { notifications } from '@rollbook/contract/notifications';
import { team } from '@rollbook/contract/team';
import { expect, test } from 'vitest';
import { testServer, times } from '#test';

const server = await testServer({ now: '2030-03-10T12:00:00Z' });
const guild = await server.community();
const { owner } = guild;
const chapterId = await guild.chapter('North');
const staff = (id, ...duties) => ({ id, role: 'staff', duties });

test('a duty for a chapter and a time is logged and told, works at once, and ends after its last day', async () => {
  const member = await guild.member();
  const northerner = await guild.record({ chapterId });
  const position = staff(member.id, { duty: 'membership', chapterId, endsOn: '2030-03-11' });
  await owner.call(team.appoint, position);
  await owner.call(team.appoint, position);

  const words = 'membership in North until 11 March 2030';
  expect((await owner.call(members.activity, { id: member.id })).items[0]).toMatchObject({
    action: 'Added to the team',
    actor: owner.name,
    changes: [
      { from: 'member', to: 'staff' },
      { from: null, to: words },
    ],
  });
  expect((await member.call(notifications.list)).items).toMatchObject([{ body: `Your duties: ${words}.` }]);
  expect(await server.mailTo(member.email)).toMatchObject([{ subject: 'You are now on the staff' }]);

  server.clock.set('2030-03-11T23:59:00Z');
  expect((await member.call(members.list)).items).toMatchObject([{ id: northerner }]);
  server.clock.advance({ minutes: 1 });
  expect((await member.refusal(members.list)).status).toBe(403);
  await owner.call(team.appoint, staff(member.id, ...position.duties, { duty: 'door' }));
  expect((await owner.call(team.get, { id: member.id })).duties).toMatchObject([
    { chapter: 'North', ended: true },
    { ended: false },
  ]);
});

test('someone removed loses their rights and their socket at once, and stays a member', async () => {
  const person = await guild.member({ duties: ['membership'] });
  const { closed } = await person.listen(memberTopics.roll);
  await owner.call(team.remove, { id: person.id });
  await closed;
  expect((await person.refusal(members.list)).status).toBe(403);
  expect(await owner.call(team.get, { id: person.id })).toMatchObject({
    role: 'member',
    status: 'active',
    duties: [],
  });
  expect((await person.call(notifications.list)).items).toMatchObject([{ type: 'team.removed' }]);
});

test('someone invited is listed, is not invited twice, and loses the link when removed', async () => {
  const lecturer = { name: 'Hana Novak', email: 'hana@example.org', role: 'faculty' };
  const { id } = await owner.call(team.invite, lecturer);
  expect((await owner.call(team.list, { role: 'faculty' })).items).toMatchObject([{ id, hasAccount: false }]);
  expect((await owner.refusal(team.invite, lecturer)).fields.email).toContain(
    'Hana Novak is already on record',
  );
  await owner.call(team.remove, { id });
  expect((await owner.call(invitations.claim, { id })).invitation).toBeNull();
});

test.each([
  ['Choose at least one duty', { duties: [] }],
  ['Only staff hold duties', { role: 'faculty', duties: [{ duty: 'door' }] }],
  ['An owner cannot be limited', { duties: [{ duty: 'owner', chapterId }] }],
  ['does not exist', { duties: [{ duty: 'door', chapterId: await (await server.community()).chapter() }] }],
  ['given twice', { duties: [{ duty: 'door' }, { duty: 'door' }] }],
  ['has already passed', { duties: [{ duty: 'door', endsOn: '2030-03-09' }] }],
])('"%s" leaves nobody half invited', async (message, position) => {
  const refusal = await owner.refusal(team.invite, {
    name: 'Nobody',
    email: 'nobody@example.org',
    role: 'staff',
    ...position,
  });
  expect(refusal.fields.duties).toContain(message);
  expect((await owner.call(members.list, { q: 'nobody' })).items).toEqual([]);
});

test('the last lasting owner stays: one who is invited, suspended or leaving does not count', async () => {
  const club = await server.community();
  const { id } = club.owner;
  await club.record({ duties: ['owner'] });
  await club.person({ duties: ['owner'], suspended: true });
  const leaving = await club.staff({ duty: 'owner', endsOn: '2040-01-01' });
  for (const [operation, input] of [
    [team.remove, { id }],
    [team.appoint, staff(id, { duty: 'door' })],
    [team.appoint, staff(id, { duty: 'owner', endsOn: '2040-01-01' })],
    [invitations.detach, { id }],
  ])
    expect((await leaving.refusal(operation, input)).message).toContain('must keep one owner');

  await club.staff('owner');
  await club.owner.call(team.remove, { id });
});

test('of two owners who step down at once, one stays', async () => {
  const pairs = await times(12, async () => {
    const club = await server.community();
    return [club.owner, await club.staff('owner')];
  });
  for (const owners of pairs) {
    const answers = await Promise.all(owners.map((one) => one.send(team.remove, { id: one.id })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  }
});
