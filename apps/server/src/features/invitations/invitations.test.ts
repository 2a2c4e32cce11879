import { accounts } from '@rollbook/contract/accounts';
import { home } from '@rollbook/contract/home';
import { invitations } from '@rollbook/contract/invitations';
import { members, memberTopics } from '@rollbook/contract/members';
import { team } from '@rollbook/contract/team';
import { describe, expect, test } from 'vitest';
import { testServer, times } from '#test';

const server = await testServer();
const guild = await server.community();
const { owner } = guild;
const office = await guild.staff('membership');
const DOOR = { role: 'staff', duties: [{ duty: 'door' }] };

const newcomer = async (details) => (await server.user({ emailProven: false, ...details })).in(guild);
const invitationOf = async (id, viewer = owner) => (await viewer.call(invitations.claim, { id })).invitation;
const linkOf = async (id) => ({ token: (await invitationOf(id)).url.split('/').at(-1) });
const logOf = async (id) => (await owner.call(members.activity, { id })).items.map(({ action }) => action);
const recordOf = async (person) => (await person.call(home.visit)).membership;

async function invited(details) {
  const id = await guild.record(details);
  await office.call(invitations.invite, { id });
  return { id, link: await linkOf(id) };
}

test('an invitation is mailed, names its person but not their address to anyone who holds it, and attaches their record', async () => {
  const { id, link } = await invited({ name: 'Ada Quill', email: 'ada@example.org' });
  expect((await invitationOf(id)).mail).toBe('queued');
  const [mail] = await server.mailTo('ada@example.org');
  expect(mail.text).toContain(`${server.url}/invitation/${guild.slug}/${link.token}`);
  expect((await invitationOf(id)).mail).toBe('sent');
  expect(await guild.visitor.call(invitations.open, link)).toEqual({
    name: 'Ada Quill',
    maskedEmail: 'a•••@e•••.org',
    role: 'member',
    obstacle: null,
  });

  const ada = await newcomer({ email: 'ada@example.org' });
  await ada.call(invitations.accept, link);
  expect(await recordOf(ada)).toMatchObject({ id, status: 'active' });
  expect((await ada.call(home.me)).user.emailProven).toBe(false);
  expect(await logOf(id)).toEqual(['Account attached', 'Invited', 'Admitted']);
});

test('it says so when it was not mailed', async () => {
  server.smtp.refusals.set('gone@example.org', 550);
  const [bounced, unwritable] = [await invited({ email: 'gone@example.org' }), await invited()];
  await server.runJobs();
  expect((await invitationOf(bounced.id)).mail).toBe('failed');
  expect((await invitationOf(unwritable.id)).mail).toBe('no address');
});

test('of several who accept at once one succeeds, and a claimed record cannot be invited again', async () => {
  const { id, link } = await invited();
  const rivals = await times(4, () => newcomer());
  const answers = await Promise.all(rivals.map((rival) => rival.send(invitations.accept, link)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 404, 404, 404]);
  expect((await office.refusal(invitations.invite, { id })).status).toBe(409);
});

test('one account that accepts two at once gets one record and a refusal in words', async () => {
  const [person, both] = [await newcomer(), await times(2, () => invited())];
  const answers = await Promise.all(both.map(({ link }) => person.send(invitations.accept, link)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test.each([
  ['replaced', (id) => office.call(invitations.invite, { id })],
  ['withdrawn', (id) => office.call(invitations.withdraw, { id })],
  ['two weeks old', () => server.clock.advance({ days: 14 })],
  ['for someone who has since been given a duty', (id) => owner.call(team.appoint, { id, ...DOOR })],
])('a link stops working once it is %s', async (_, spoil) => {
  const { id, link } = await invited();
  await spoil(id);
  expect((await (await newcomer()).refusal(invitations.accept, link)).status).toBe(404);
});

test('a link that is cut short, or opened in another community, is not found', async () => {
  const { link } = await invited();
  expect((await guild.visitor.refusal(invitations.open, { token: link.token.slice(1) })).status).toBe(404);
  expect((await (await server.community()).visitor.refusal(invitations.open, link)).status).toBe(404);
});

test('only owners see, make or withdraw an invitation that carries a role', async () => {
  const { id } = await owner.call(team.invite, { name: 'Sam', email: 'sam@example.org', role: 'faculty' });
  expect(await invitationOf(id)).not.toBeNull();
  expect(await invitationOf(id, office)).toBeNull();
  for (const operation of [invitations.invite, invitations.withdraw])
    expect((await office.refusal(operation, { id })).status).toBe(403);
});

describe('an account that already has a record', () => {
  test('takes a role onto that record', async () => {
    const member = await guild.member();
    const { id } = await owner.call(team.invite, { name: 'At work', email: 'work@example.org', ...DOOR });
    const link = await linkOf(id);
    await member.call(invitations.accept, link);
    expect(await owner.call(team.get, { id: member.id })).toMatchObject({ status: 'active', ...DOOR });
    expect(await owner.call(team.get, { id })).toMatchObject({ role: 'member', duties: [] });
    expect((await guild.visitor.refusal(invitations.open, link)).status).toBe(404);
  });

  test('cannot take a second membership or a second role, and the link stays good', async () => {
    const { id } = await owner.call(team.invite, { name: 'Kim', email: 'kim@example.org', ...DOOR });
    for (const link of [(await invited()).link, await linkOf(id)]) {
      expect((await owner.refusal(invitations.accept, link)).message).toContain('already');
      await (await newcomer()).call(invitations.accept, link);
    }
  });
});

describe('a proven address', () => {
  async function prove(person) {
    await person.call(accounts.requestProof);
    await person.call(accounts.prove, { code: await server.codeSentTo(person.email) });
    return (await person.call(home.me)).memberships.map(({ id }) => id).sort();
  }

  test('attaches its one record in each community, and not before it is proven', async () => {
    const person = await newcomer();
    const { email } = person;
    const ids = [await guild.record({ email }), await (await server.community()).record({ email })];
    expect(await recordOf(person)).toBeNull();
    expect(await prove(person)).toEqual(ids);
    expect(await logOf(ids[0])).toContain('Account attached');
  });

  test.each([
    ['that shares it with another', (email) => times(2, () => guild.record({ email }))],
    ['with a duty', (email) => guild.record({ email, duties: ['door'] })],
    ['with a role', (email) => guild.record({ email, role: 'faculty' })],
    ['that is claimed', async (email) => guild.record({ email, userId: (await newcomer()).userId })],
  ])('leaves alone a record %s', async (_, make) => {
    const person = await newcomer();
    await make(person.email);
    expect(await prove(person)).toEqual([]);
  });
});

test('a wrong claim is detached at once, and the record can be invited again', async () => {
  const wrong = await guild.member();
  const { id } = wrong;
  const { closed } = await wrong.listen(memberTopics.member(id));
  await office.call(invitations.detach, { id });
  await closed;
  expect(await recordOf(wrong)).toBeNull();
  await office.call(invitations.invite, { id });
  expect(await logOf(id)).toEqual(['Invited', 'Account detached', 'Admitted']);
});

test('only an owner detaches staff, and nobody themselves', async () => {
  expect((await office.refusal(invitations.detach, { id: owner.id })).status).toBe(403);
  expect((await owner.refusal(invitations.detach, { id: owner.id })).status).toBe(403);
});
