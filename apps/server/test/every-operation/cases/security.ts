import { security } from '@rollbook/contract/security';
import { sso } from '@rollbook/contract/sso';
import { team } from '@rollbook/contract/team';
import { PASSWORD } from '#test';
import { answerIn, linkProvider, codeShown, turnOnTwoStep, visitProvider } from '../../signing-in';
import { EVERYONE, SIGNED_IN } from '../personas';

const password = PASSWORD;
const newAddress = () => `${crypto.randomUUID()}@example.org`;
const departure = () => ({ provider: 'northgate', returnTo: 'web', password });

/** A visitor has no account, and so sends what someone else would. */
const ofOwnAccount = (input) => async (world, caller) =>
  input(world, caller.userId ? caller : await world.server.user());

const withSecondStep = ofOwnAccount(async ({ server }, user) => ({
  password,
  twoStepCode: (await turnOnTwoStep(server, user)).codes[0],
}));

const hurdleFor = async ({ visitor }, { email }) =>
  (await visitor.call(sso.finish, await visitProvider(visitor, email))).hurdle;

const forTheSignedIn = [
  { operation: security.get },
  { operation: security.changePassword, damages: true, input: () => ({ password, newPassword: password }) },
  { operation: security.changeAddress, input: () => ({ password, email: newAddress() }) },
  {
    operation: security.proveNewAddress,
    damages: true,
    input: ofOwnAccount(async ({ server }, user) => {
      const email = newAddress();
      await user.call(security.changeAddress, { password, email });
      return { email, code: await server.codeSentTo(email) };
    }),
  },
  { operation: security.signIns },
  { operation: security.endSignIn, input: () => ({ id: 'already-ended' }) },
  { operation: security.endOtherSignIns, damages: true },
  { operation: security.beginTwoStep, input: () => ({ password }) },
  {
    operation: security.turnOnTwoStep,
    damages: true,
    input: ofOwnAccount(async ({ server }, user) => {
      const { ticket, secret } = await user.call(security.beginTwoStep, { password });
      return { ticket, code: codeShown(server, secret) };
    }),
  },
  { operation: security.renewRecoveryCodes, damages: true, input: withSecondStep },
  { operation: security.turnOffTwoStep, damages: true, input: withSecondStep },
  { operation: sso.startLink, input: departure },
  {
    operation: sso.unlink,
    input: ofOwnAccount(async (_, user) => {
      await linkProvider(user, newAddress());
      return (await user.call(security.get)).identities[0];
    }),
  },
];

const forEveryone = [
  { operation: sso.start, input: departure },
  {
    operation: sso.callback,
    input: async ({ visitor }) => ({
      provider: 'northgate',
      state: answerIn((await visitor.call(sso.start, departure())).url).state,
    }),
  },
  { operation: sso.finish, input: ({ visitor }) => visitProvider(visitor, newAddress()) },
  { operation: sso.resendCode, input: async (world) => hurdleFor(world, await world.server.user()) },
  {
    operation: sso.clearHurdle,
    async input(world) {
      const hurdle = await hurdleFor(world, await world.server.user());
      return { ...hurdle, code: await world.server.codeSentTo(hurdle.email) };
    },
  },
];

export const cases = [
  ...forTheSignedIn.map((entry) => ({ ...entry, allowed: SIGNED_IN })),
  ...forEveryone.map((entry) => ({ ...entry, allowed: EVERYONE })),
  { operation: team.twoStepRule, allowed: ['owner'] },
  { operation: team.setTwoStepRule, allowed: ['owner'], input: () => ({ required: false }) },
];
