import { accounts } from '@rollbook/contract/accounts';
import { home } from '@rollbook/contract/home';
import { privacy } from '@rollbook/contract/privacy';
import { security } from '@rollbook/contract/security';
import { sso } from '@rollbook/contract/sso';
import { describe, expect, onTestFinished, test } from 'vitest';
import { clientOf, onPostgres, PASSWORD, testServer, times } from '#test';
import {
  answerIn,
  browseProvider,
  linkProvider,
  turnOnTwoStep,
  visitProvider,
} from '../../../../test/signing-in';
import { startServer } from '../../../../test/start-server';
import { readSettings } from '../../../platform/settings';

const server = await testServer();
const { visitor, clock, identityProvider } = server;
const provider = 'northgate';

const arrive = async (login, caller = visitor) => caller.call(sso.finish, await visitProvider(caller, login));
const holding = ({ accessToken }) => clientOf(server.url, { token: () => accessToken });

async function anotherServer(options) {
  const other = await startServer(options);
  onTestFinished(() => other.close());
  return other;
}

describe('the trip', () => {
  test('makes an unproven account that claims nothing, and finds it again whatever the address becomes', async () => {
    const email = 'ada.quill@example.org';
    await (await server.community()).record({ email });
    const { tokens } = await arrive(email);
    expect(await holding(tokens).call(home.me)).toMatchObject({
      user: { name: 'Ada Quill', email, emailProven: false },
      memberships: [],
    });
    identityProvider.claims.set(email, { email: (await server.user()).email });
    expect((await arrive(email)).tokens.userId).toBe(tokens.userId);
  });

  test('brings a phone only a code, which works once and only with its own verifier', async () => {
    const [own, another] = await times(2, () => visitor.call(sso.start, { provider, returnTo: 'app' }));
    expect(answerIn(own.url)).toMatchObject({ code_challenge_method: 'S256', response_type: 'code' });
    const link = await browseProvider(own.url, 'phone@example.org');
    const answer = answerIn(link);
    expect([link.split('?')[0], ...Object.keys(answer).sort()]).toEqual([
      'rollbook://sso',
      'code',
      'iss',
      'state',
    ]);

    const { state } = answerIn(another.url);
    await visitor.refusal(sso.finish, { ...another, answer });
    await visitor.refusal(sso.finish, { ...another, answer: { ...answer, state } });
    expect((await visitor.refusal(sso.finish, { verifier: 'made up', answer })).status).toBe(409);
    expect(await visitor.call(sso.finish, { ...own, answer })).toHaveProperty('tokens');
    expect((await visitor.refusal(sso.finish, { ...own, answer })).status).toBe(409);
    expect(server.logs.join()).not.toContain(answer.code);
  });

  test("passes on no code that came to another provider's address", async () => {
    const { state } = answerIn((await visitor.call(sso.start, { provider, returnTo: 'app' })).url);
    const { headers } = await visitor.send(sso.callback, { provider: 'another', state, code: 'theirs' });
    expect(headers.get('location')).toBe('/sso');
  });

  test('says so when it is cancelled, takes too long, or brings no address', async () => {
    await expect(arrive(undefined)).rejects.toThrow('Northgate University did not sign you in');
    const slow = await visitProvider(visitor, 'slow@example.org');
    clock.advance({ minutes: 20 });
    expect((await visitor.refusal(sso.finish, slow)).message).toMatch(/took too long/);
    identityProvider.claims.set('nameless', { email: undefined });
    await expect(arrive('nameless')).rejects.toThrow('gave no e-mail address');
  });

  test('lets in only the tenants named, and says when the provider is down', async () => {
    const strict = await anotherServer({ environment: { OIDC_NORTHGATE_TENANTS: 'Ours, theirs' } });
    strict.identityProvider.claims
      .set('a@example.org', { tid: 'ours' })
      .set('b@example.org', { tid: 'other' });
    expect(await arrive('a@example.org', strict.visitor)).toHaveProperty('tokens');
    for (const login of ['b@example.org', 'no.tenant@example.org'])
      await expect(arrive(login, strict.visitor)).rejects.toThrow('not let in here');

    const cutOff = await anotherServer();
    cutOff.identityProvider.close();
    expect((await cutOff.visitor.refusal(sso.start, { provider, returnTo: 'web' })).status).toBe(503);
  });

  test.runIf(onPostgres)('can end on another server than it began on', async () => {
    const second = await anotherServer({ environment: { ...server.environment, PUBLIC_URL: server.url } });
    second.clock.set(server.runtime.context().now);
    const { tokens } = await second.visitor.call(sso.finish, await visitProvider(visitor, 'two@example.org'));
    expect((await holding(tokens).call(home.me)).user.email).toBe('two@example.org');
  });
});

describe('an account that exists', () => {
  test('is joined only with an e-mailed code, and never without its second step', async () => {
    const user = await server.user();
    const { next } = await turnOnTwoStep(server, user);
    await server.runJobs();
    const { hurdle, tokens } = await arrive(user.email);
    expect([hurdle.needs, tokens]).toEqual(['code', undefined]);
    expect((await visitor.refusal(sso.clearHurdle, hurdle)).fields).toHaveProperty('code');
    const withCode = { ...hurdle, code: await server.codeSentTo(user.email) };
    expect((await visitor.refusal(sso.clearHurdle, withCode)).code).toBe('second_step');
    expect((await user.call(security.get)).identities).toEqual([]);
    expect((await visitor.call(sso.clearHurdle, { ...withCode, twoStepCode: next() })).userId).toBe(
      user.userId,
    );
    await visitor.refusal(sso.clearHurdle, { ...withCode, twoStepCode: next() });

    const again = await arrive(user.email);
    expect([again.hurdle.needs, again.tokens]).toEqual(['second step', undefined]);
    expect((await visitor.refusal(sso.clearHurdle, again.hurdle)).code).toBe('second_step');
    await visitor.call(sso.clearHurdle, { ...again.hurdle, twoStepCode: next() });
    await user.call(security.turnOffTwoStep, { password: PASSWORD, twoStepCode: next() });
    expect((await visitor.refusal(sso.clearHurdle, again.hurdle)).status).toBe(409);
  });

  test('loses every earlier credential where that code is the first proof of its address', async () => {
    const squatter = await server.user({ emailProven: false });
    await linkProvider(squatter, 'squatter@example.org');
    const { hurdle } = await arrive(squatter.email);
    expect(hurdle.needs).toBe('code and password');
    const withCode = { ...hurdle, code: await server.codeSentTo(squatter.email) };
    expect((await visitor.refusal(sso.clearHurdle, withCode)).fields).toHaveProperty('newPassword');
    const tokens = await visitor.call(sso.clearHurdle, { ...withCode, newPassword: 'mine alone' });

    expect((await holding(tokens).call(security.get)).identities).toMatchObject([{ email: squatter.email }]);
    await squatter.refusal(home.me);
    await visitor.refusal(accounts.signIn, { email: squatter.email, password: PASSWORD });
    expect((await arrive('squatter@example.org')).tokens.userId).not.toBe(squatter.userId);
  });

  test('with no mail server is joined only from inside', async () => {
    const mailless = await anotherServer({ mail: false });
    const user = await mailless.user();
    await expect(arrive(user.email, mailless.visitor)).rejects.toThrow('Sign in to it, and link');
    await linkProvider(user, user.email);
    expect((await arrive(user.email, mailless.visitor)).tokens.userId).toBe(user.userId);
  });

  test('is linked and unlinked by its holder alone', async () => {
    const [user, other] = await times(2, () => server.user());
    const login = 'at.work@example.org';
    expect((await user.refusal(sso.startLink, { provider, returnTo: 'web' })).fields).toHaveProperty(
      'password',
    );
    const trip = await visitProvider(user, login, sso.startLink);
    for (const caller of [visitor, other]) await caller.refusal(sso.finish, trip);
    expect(await user.call(sso.finish, trip)).toEqual({});
    expect((await arrive(login)).tokens.userId).toBe(user.userId);
    await expect(linkProvider(other, login)).rejects.toThrow('signs in to another account');
    expect((await user.call(privacy.data)).singleSignOn).toMatchObject([{ email: login }]);

    const [{ id }] = (await user.call(security.get)).identities;
    expect((await other.refusal(sso.unlink, { id })).status).toBe(404);
    await user.call(sso.unlink, { id });
    expect((await arrive(login)).tokens.userId).not.toBe(user.userId);
  });
});

test('someone with no password keeps their only way in, and confirms who they are by signing in again', async () => {
  const email = 'only.sso@example.org';
  const stale = holding((await arrive(email)).tokens);
  const [{ id }] = (await stale.call(security.get)).identities;
  expect((await stale.refusal(sso.unlink, { id })).message).toMatch(/only way to sign in/);
  clock.advance({ minutes: 10 });
  expect((await stale.refusal(privacy.deleteAccount, { email })).message).toMatch(/sign in again/);
  expect(answerIn((await stale.call(sso.start, { provider, returnTo: 'web' })).url).prompt).toBe('login');

  const fresh = holding((await arrive(email, stale)).tokens);
  await stale.refusal(home.me);
  await fresh.call(security.changePassword, { newPassword: PASSWORD });
  await fresh.call(sso.unlink, { id });
});

test.each([
  [{ OIDC_WORK_CLIENT_ID: '' }, 'OIDC_WORK_CLIENT_ID is required'],
  [{ OIDC_WORK_ISSUER: 'http://id.example.org' }, 'OIDC_WORK_ISSUER must be an address such as https:'],
  [{ OIDC_WORK_SECRET: 'misnamed' }, 'OIDC_WORK_SECRET must be OIDC_<NAME>_ISSUER'],
  [{ OIDC_WORK_ISSUER: 'https://login.microsoftonline.com/common/v2.0' }, 'OIDC_WORK_TENANTS is required'],
])('the settings %o stop the start', (wrong, message) => {
  const right = {
    OIDC_WORK_ISSUER: 'https://id.example.org',
    OIDC_WORK_CLIENT_ID: 'a',
    OIDC_WORK_CLIENT_SECRET: 'b',
  };
  expect(readSettings(right).identityProviders).toMatchObject([{ id: 'work', name: 'Work' }]);
  expect(() => readSettings({ ...right, ...wrong })).toThrow(message);
});
