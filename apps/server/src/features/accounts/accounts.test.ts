import { accounts } from '@rollbook/contract/accounts';
import { home } from '@rollbook/contract/home';
import { describe, expect, test } from 'vitest';
import { clientOf, PASSWORD, testServer, times } from '#test';

const [server, mailless] = await Promise.all([testServer(), testServer({ mail: false })]);
const { visitor, clock } = server;

const signIn = ({ email }, password = PASSWORD) => visitor.call(accounts.signIn, { email, password });
const holding = ({ accessToken }, on = server) => clientOf(on.url, { token: () => accessToken });
const refresh = ({ refreshToken }) => visitor.call(accounts.refresh, { refreshToken });
const statusWith = async (tokens) => (await holding(tokens).send(home.me)).status;
const otherThan = (code) => (code === '000000' ? '111111' : '000000');

async function resetCodeFor({ email }) {
  await visitor.call(accounts.requestReset, { email });
  return server.codeSentTo(email);
}

describe('signing in', () => {
  test('an address is the same in any case, and a password however its accents are composed', async () => {
    await visitor.call(accounts.signUp, {
      name: 'Zoë',
      email: ' Zoe@Example.ORG ',
      password: 'crème brûlée',
    });
    const { user } = await holding(
      await signIn({ email: 'ZOE@example.org' }, 'crème brûlée'.normalize('NFD')),
    ).call(home.me);
    expect(user).toEqual({
      id: user.id,
      name: 'Zoë',
      email: 'zoe@example.org',
      emailProven: false,
      isOperator: false,
    });
  });

  test('of several sign-ups at once with one address, one succeeds', async () => {
    const answers = await times(5, () =>
      visitor.send(accounts.signUp, { name: 'Twin', email: 'twin@example.org', password: PASSWORD }),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400, 400]);
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const wrong = await visitor.refusal(accounts.signIn, {
      email: (await server.user()).email,
      password: 'wrong',
    });
    expect(wrong.status).toBe(401);
    expect(
      await visitor.refusal(accounts.signIn, { email: 'nobody@example.org', password: 'wrong' }),
    ).toEqual(wrong);
  });

  test('guessing is throttled for that account alone, and only for a while', async () => {
    const [{ email }, neighbour] = await times(2, () => server.user());
    await times(20, () => visitor.refusal(accounts.signIn, { email, password: 'guess' }));
    expect(await visitor.refusal(accounts.signIn, { email, password: PASSWORD })).toMatchObject({
      status: 429,
      message: 'Too many tries. Try again in 15 minutes.',
    });
    expect(await statusWith(await signIn(neighbour))).toBe(200);
    clock.advance({ minutes: 15 });
    expect(await statusWith(await signIn({ email }))).toBe(200);
  });

  test("a browser's refresh token never appears where a script could read it", async () => {
    const { body, headers } = await visitor.send(accounts.signIn, {
      email: (await server.user()).email,
      password: PASSWORD,
      cookie: true,
    });
    expect(body.refreshToken).toBeUndefined();
    expect(headers.get('set-cookie')).toMatch(/HttpOnly; SameSite=Strict/);

    const withCookie = { headers: { cookie: headers.get('set-cookie').split(';')[0] } };
    expect(await visitor.call(accounts.refresh, { cookie: true }, withCookie)).not.toHaveProperty(
      'refreshToken',
    );
    expect((await visitor.refusal(accounts.refresh, { cookie: false }, withCookie)).status).toBe(401);
  });

  test('signing out ends that device at once, and no other', async () => {
    const user = await server.user();
    const [phone, laptop] = await times(2, () => signIn(user));
    await holding(phone).call(accounts.signOut);
    expect([await statusWith(phone), await statusWith(laptop)]).toEqual([401, 200]);
    await expect(refresh(phone)).rejects.toThrow('401');
  });
});

describe('tokens', () => {
  test('an access token lasts 15 minutes, and a changed one never works', async () => {
    const tokens = await signIn(await server.user());
    expect(await statusWith({ accessToken: tokens.accessToken.replace(/\.[^.]+$/, '.') })).toBe(401);
    clock.advance({ minutes: 14 });
    expect(await statusWith(tokens)).toBe(200);
    clock.advance({ minutes: 1 });
    expect(await statusWith(tokens)).toBe(401);
    expect(await statusWith(await refresh(tokens))).toBe(200);
  });

  test('two tabs that refresh at once sign nobody out', async () => {
    const tokens = await signIn(await server.user());
    const [one, other] = await times(2, () => refresh(tokens));
    expect(one.refreshToken).toBe(other.refreshToken);
    expect(one.refreshToken).not.toBe(tokens.refreshToken);
  });

  test('a lost reply signs nobody out, however late the next try', async () => {
    const tokens = await signIn(await server.user());
    await refresh(tokens);
    clock.advance({ days: 2 });
    expect(await statusWith(await refresh(await refresh(tokens)))).toBe(200);
  });

  test('a thief who uses a copy ends the sign-in for both', async () => {
    const stolen = await signIn(await server.user());
    const own = await refresh(stolen);
    clock.advance({ minutes: 5 });
    const thiefs = await refresh(stolen);
    await expect(refresh(own)).rejects.toThrow('401');
    expect(await statusWith(thiefs)).toBe(401);
  });
});

describe('e-mailed codes', () => {
  test('a proof made while signed in keeps that password and sign-in, and ends the others', async () => {
    const user = await server.user({ emailProven: false });
    const elsewhere = await signIn(user);
    await user.call(accounts.requestProof);
    await user.call(accounts.prove, { code: await server.codeSentTo(user.email) });
    expect((await user.call(home.me)).user.emailProven).toBe(true);
    expect([await statusWith(elsewhere), await statusWith(await signIn(user))]).toEqual([401, 200]);
  });

  test('a reset takes an address back from whoever signed up with it', async () => {
    const squatter = await server.user({ emailProven: false });
    await visitor.call(accounts.reset, {
      email: squatter.email,
      code: await resetCodeFor(squatter),
      password: 'mine alone',
    });
    expect((await squatter.refusal(home.me)).status).toBe(401);
    await expect(signIn(squatter)).rejects.toThrow('401');
    expect((await holding(await signIn(squatter, 'mine alone')).call(home.me)).user.emailProven).toBe(true);
  });

  test.each([
    ['is used', (reset) => visitor.call(accounts.reset, reset)],
    ['is ten minutes old', () => clock.advance({ minutes: 10 })],
    [
      'has been missed five times',
      (reset) => times(5, () => visitor.refusal(accounts.reset, { ...reset, code: otherThan(reset.code) })),
    ],
  ])('a code stops working once it %s', async (_, spoil) => {
    const user = await server.user();
    const reset = { email: user.email, code: await resetCodeFor(user), password: 'a new password' };
    await spoil(reset);
    expect((await visitor.refusal(accounts.reset, reset)).fields).toHaveProperty('code');
  });

  test('a code that proves an address resets no password', async () => {
    const user = await server.user({ emailProven: false });
    await user.call(accounts.requestProof);
    const code = await server.codeSentTo(user.email);
    expect(
      (await visitor.refusal(accounts.reset, { email: user.email, code, password: 'a new password' })).status,
    ).toBe(400);
  });

  test('an unknown address is answered alike, and sent nothing', async () => {
    expect(await visitor.call(accounts.requestReset, { email: 'nobody@example.org' })).toEqual({});
    expect(await server.mailTo('nobody@example.org')).toEqual([]);
  });

  test('with no mail server people sign up unproven, and nothing pretends to be sent', async () => {
    const tokens = await mailless.visitor.call(accounts.signUp, {
      name: 'Ada',
      email: 'ada@example.org',
      password: PASSWORD,
    });
    expect((await holding(tokens, mailless).refusal(accounts.requestProof)).message).toMatch(/not set up/);
    expect(
      (await mailless.visitor.refusal(accounts.requestReset, { email: 'ada@example.org' })).message,
    ).toMatch(/not set up/);
  });
});
