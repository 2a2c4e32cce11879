import { accounts } from '@rollbook/contract/accounts';
import { home } from '@rollbook/contract/home';
import { members } from '@rollbook/contract/members';
import { security } from '@rollbook/contract/security';
import { describe, expect, test } from 'vitest';
import { clientOf, PASSWORD, testServer, times } from '#test';

const [server, mailless] = await Promise.all([testServer(), testServer({ mail: false })]);
const password = PASSWORD;

async function signIn({ email }, typed = PASSWORD, userAgent = 'test') {
  const options = { headers: { 'user-agent': userAgent } };
  const { accessToken } = await server.visitor.call(accounts.signIn, { email, password: typed }, options);
  return clientOf(server.url, { token: () => accessToken });
}

test('a new password takes the old one, ends the other sign-ins, and is told to the holder', async () => {
  const user = await server.user();
  const elsewhere = await signIn(user);
  const newPassword = 'a better password';
  expect((await user.refusal(security.changePassword, { newPassword })).fields).toHaveProperty('password');
  await user.call(security.changePassword, { password, newPassword });

  await user.call(home.me);
  expect((await elsewhere.refusal(home.me)).status).toBe(401);
  await expect(signIn(user)).rejects.toThrow('401');
  await signIn(user, newPassword);
  expect((await server.mailTo(user.email)).at(-1).text).toContain('Your password was changed.');
});

test('a borrowed sign-in cannot be used to guess the password', async () => {
  const user = await server.user();
  const guess = (typed) =>
    user.refusal(security.changePassword, { password: typed, newPassword: 'mine now!' });
  await times(20, () => guess('guess'));
  expect((await guess(PASSWORD)).status).toBe(429);
});

describe('changing the address', () => {
  test('waits for a code sent to the new one, and moves the records that stood on the old one', async () => {
    const [guild, other, waiting] = await times(3, () => server.community());
    const member = await guild.member();
    const atWork = await other.member({ account: { ...member, email: 'work@example.org' } });
    const email = 'moved@example.org';
    await waiting.record({ email });

    expect(await member.call(security.changeAddress, { email, password })).toEqual({ needsCode: true });
    const code = await server.codeSentTo(email);
    expect((await member.call(home.me)).user.email).toBe(member.email);
    expect(
      (await member.refusal(security.proveNewAddress, { email: 'not.mine@example.org', code })).fields,
    ).toHaveProperty('code');

    await member.call(security.proveNewAddress, { email, code });
    const me = await member.call(home.me);
    expect(me.user).toMatchObject({ email, emailProven: true });
    expect(me.memberships).toHaveLength(3);
    expect((await guild.owner.call(members.get, { id: member.id })).email).toBe(email);
    expect((await other.owner.call(members.get, { id: atWork.id })).email).toBe('work@example.org');
    expect((await server.mailTo(member.email)).at(-1).text).toContain(`You now sign in as ${email}`);
    await expect(signIn(member)).rejects.toThrow('401');
  });

  test('needs the password and a free address, also when the code is entered', async () => {
    const [user, other] = await times(2, () => server.user());
    const email = 'contested@example.org';
    expect((await user.refusal(security.changeAddress, { email })).fields).toHaveProperty('password');
    expect((await user.refusal(security.changeAddress, { email: other.email, password })).message).toBe(
      'Another account has this address.',
    );
    await user.call(security.changeAddress, { email, password });
    const code = await server.codeSentTo(email);
    await server.user({ email });
    expect((await user.refusal(security.proveNewAddress, { email, code })).fields).toHaveProperty('email');
  });

  test('with no mail server is done at once, and the new address claims nothing', async () => {
    const email = 'unclaimed@example.org';
    await (await mailless.community()).record({ email });
    const user = await mailless.user();
    expect(await user.call(security.changeAddress, { email, password })).toEqual({ needsCode: false });
    expect(await user.call(home.me)).toMatchObject({ user: { email, emailProven: false }, memberships: [] });
  });
});

test('sign-ins are named in words, and only their holder ends them', async () => {
  const [user, stranger] = await times(2, () => server.user());
  const agents = {
    'Firefox on Windows': 'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0',
    'Safari on iOS':
      'Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.5 Mobile/15E148 Safari/604.1',
    'The app on iPhone or iPad': 'Rollbook/1 CFNetwork/3826.500.131 Darwin/24.5.0',
    'The app on Android': 'okhttp/4.12.0',
  };
  const [firefox, safari] = await Promise.all(
    Object.values(agents).map((agent) => signIn(user, PASSWORD, agent)),
  );
  const { items } = await firefox.call(security.signIns);
  expect(items.map(({ device }) => device).sort()).toEqual(
    ['Another program', ...Object.keys(agents)].sort(),
  );
  const [{ id, device }, ...rest] = items.filter(({ isCurrent }) => isCurrent);
  expect([device, rest]).toEqual(['Firefox on Windows', []]);

  await stranger.call(security.endSignIn, { id });
  await firefox.call(home.me);
  await user.call(security.endSignIn, { id });
  expect((await firefox.refusal(home.me)).status).toBe(401);
  await safari.call(security.endOtherSignIns);
  expect((await safari.call(security.signIns)).items).toMatchObject([{ isCurrent: true, isHandheld: true }]);
});
