import { accounts } from '@rollbook/contract/accounts';
import { home } from '@rollbook/contract/home';
import { members, memberTopics } from '@rollbook/contract/members';
import { privacy } from '@rollbook/contract/privacy';
import { security } from '@rollbook/contract/security';
import { team } from '@rollbook/contract/team';
import { describe, expect, test } from 'vitest';
import { PASSWORD, tablesHolding, testServer, times } from '#test';
import { codeShown, turnOnTwoStep } from '../../../../test/signing-in';

const server = await testServer();
const { visitor, clock } = server;
const password = PASSWORD;

async function guarded(user) {
  user ??= await server.user();
  return { ...user, ...(await turnOnTwoStep(server, user)) };
}

async function signIn({ email }, twoStepCode) {
  const { body } = await visitor.send(accounts.signIn, { email, password, twoStepCode });
  return body.accessToken ? 'in' : body.code;
}

async function reset({ email }) {
  await visitor.call(accounts.requestReset, { email });
  await visitor.call(accounts.reset, { email, password, code: await server.codeSentTo(email) });
}

describe('turning it on', () => {
  test('takes the password and a first code, ends the other sign-ins, and stores nothing readable', async () => {
    const [user, stranger] = await times(2, () => server.user());
    expect((await user.refusal(security.beginTwoStep)).fields).toHaveProperty('password');
    const { ticket, secret, uri } = await user.call(security.beginTwoStep, { password });
    expect(new URL(uri).searchParams.get('secret')).toBe(secret);
    expect((await user.refusal(security.turnOnTwoStep, { ticket, code: '１２３456' })).fields).toHaveProperty(
      'code',
    );
    expect(await signIn(user)).toBe('in');

    const input = { ticket, code: codeShown(server, secret) };
    await stranger.refusal(security.turnOnTwoStep, input);
    const turnOn = () => user.call(security.turnOnTwoStep, input, { idempotencyKey: 'its answer was lost' });
    const { codes } = await turnOn();
    expect(new Set(codes).size).toBe(10);
    expect(await turnOn()).toEqual({ codes });
    expect((await user.refusal(security.turnOnTwoStep, input)).status).toBe(409);

    expect((await user.call(security.signIns)).items).toHaveLength(1);
    expect([await signIn(user), await signIn(user, input.code)]).toEqual(['second_step', 'invalid']);
    for (const text of [secret, codes[0], codes[0].replaceAll('-', '')])
      expect(await tablesHolding(server, text)).toEqual([]);
  });

  test('waits until the address is proven', async () => {
    const user = await server.user({ emailProven: false });
    expect((await user.refusal(security.beginTwoStep, { password })).message).toMatch(/Confirm your e-mail/);
  });
});

describe('the second step', () => {
  test('is asked for only after the right password', async () => {
    const { email, next } = await guarded();
    const refusal = await visitor.refusal(accounts.signIn, { email, password: 'wrong', twoStepCode: next() });
    expect(refusal.code).toBe('unauthenticated');
  });

  test.each([
    ["the app's code", (user) => user.next().replace(/^.../, '$& ')],
    ['a recovery code', (user) => user.codes[3].toUpperCase().replaceAll('-', ' ')],
  ])('takes %s once, however it is typed and however many send it at once', async (_, codeOf) => {
    const user = await guarded();
    const code = codeOf(user);
    expect((await times(4, () => signIn(user, code))).sort()).toEqual([
      'in',
      'invalid',
      'invalid',
      'invalid',
    ]);
  });

  test("forgives a clock that is half a minute out, and takes no older code and nobody else's", async () => {
    const [user, other] = [await guarded(), await guarded()];
    const [stale, late] = [user.next(), user.next(), user.next()];
    expect(await signIn(user, stale)).toBe('invalid');
    expect(await signIn(user, other.codes[0])).toBe('invalid');
    expect(await signIn(user, late)).toBe('in');
  });

  test('is throttled for the quarter hour and for the day, after which a recovery code still works', async () => {
    const user = await guarded();
    const wrong = user.next();
    for (let round = 0; round < 3; round++) {
      clock.advance({ minutes: 15 });
      await times(10, () => signIn(user, wrong));
      expect(await signIn(user, user.codes[0])).toBe('throttled');
    }
    clock.advance({ minutes: 15 });
    const { message } = await visitor.refusal(accounts.signIn, {
      ...user,
      password,
      twoStepCode: user.next(),
    });
    expect(message).toBe('Too many tries. Try again in 24 hours.');
    expect(await signIn(user, user.codes[0])).toBe('in');
  });

  test("outlasts a reset, unless that is the address's first proof", async () => {
    const [user, squatter] = [await guarded(), await guarded()];
    await server.runJobs();
    await server.runtime
      .context()
      .transaction(({ db }) =>
        db.updateTable('users').set({ emailProven: false }).where('id', '=', squatter.userId).execute(),
      );
    await reset(user);
    await reset(squatter);
    expect([await signIn(user), await signIn(squatter)]).toEqual(['second_step', 'in']);
  });

  test('guards every change of credentials, and deleting the account', async () => {
    const user = await guarded();
    const input = { password, newPassword: 'another password', email: 'free@example.org' };
    const { changePassword, changeAddress, beginTwoStep, renewRecoveryCodes, turnOffTwoStep } = security;
    for (const operation of [changePassword, changeAddress, beginTwoStep, renewRecoveryCodes, turnOffTwoStep])
      expect((await user.refusal(operation, input)).code).toBe('second_step');
    expect((await user.refusal(privacy.deleteAccount, { password, email: user.email })).code).toBe(
      'second_step',
    );

    const { codes } = await user.call(renewRecoveryCodes, { password, twoStepCode: user.next() });
    expect([await signIn(user, user.codes[0]), await signIn(user, codes[0])]).toEqual(['invalid', 'in']);
    expect((await user.call(security.get)).twoStep).toEqual({ recoveryCodesLeft: 9 });
    await user.call(turnOffTwoStep, { password, twoStepCode: codes[1] });
    expect(await signIn(user)).toBe('in');
  });
});

test('an owner who has it can require it of staff, whose duties wait until they have it too', async () => {
  const [guild, other] = await times(2, () => server.community());
  const clerk = await guild.staff('membership');
  const elsewhere = await other.person({ account: clerk, duties: ['membership'] });
  const member = await guild.member();
  expect((await guild.owner.refusal(team.setTwoStepRule, { required: true })).message).toMatch(
    /yourself first/,
  );

  const owner = await guarded(guild.owner);
  const socket = await clerk.listen(memberTopics.roll);
  await owner.call(team.setTwoStepRule, { required: true });
  await socket.closed;
  expect((await owner.call(team.twoStepRule)).without).toEqual([{ id: clerk.id, name: clerk.name }]);
  expect((await clerk.refusal(members.list)).message).toMatch(/on hold until you set up two-step/);
  expect((await clerk.call(home.visit)).needsTwoStep).toBe(true);
  expect((await member.call(home.visit)).needsTwoStep).toBe(false);
  await elsewhere.call(members.list);

  await guarded(clerk);
  await clerk.call(members.list);
  const refusal = await owner.refusal(security.turnOffTwoStep, { password, twoStepCode: owner.next() });
  expect(refusal.message).toContain(`${guild.name} requires`);
});
