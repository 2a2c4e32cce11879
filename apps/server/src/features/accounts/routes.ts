import { accounts } from '@rollbook/contract/accounts';
import { security } from '@rollbook/contract/security';
import { anyone, read, signedIn, unauthenticated, write } from '#platform';
import { checkCanSendCode, checkCode, sendCode } from './codes';
import { changeAddress, checkNewAddress, proveNewAddress } from './commands/change-address';
import { changePassword } from './commands/change-password';
import { endOtherSignIns, endOwnSignIn, endSignIn } from './commands/end-sign-ins';
import { proveOwnAddress } from './commands/prove-address';
import { refreshSignIn } from './commands/refresh-sign-in';
import { resetPasswordByCode } from './commands/reset-password';
import { checkSignIn, signInWithPassword } from './commands/sign-in';
import { signUp } from './commands/sign-up';
import { confirmHolder } from './confirm';
import { getSecurity, listSignIns } from './overview';
import { hashPassword } from './passwords';
import { signInOptions } from './queries';
import { clearCookie, heldToken, issueTokens } from './tokens';

export const routes = [
  read(accounts.options, anyone, signInOptions),
  write(accounts.signUp, anyone, {
    prepare: (_, { password }) => hashPassword(password),
    run: signUp,
    reply: issueTokens,
  }),
  write(accounts.signIn, anyone, {
    prepare: checkSignIn,
    run: (tx, _, user) => signInWithPassword(tx, user),
    reply: issueTokens,
  }),
  write(accounts.refresh, anyone, {
    prepare: heldToken,
    run: (tx, _, held) => refreshSignIn(tx, held),
    reply(ctx, signIn, input) {
      if (!signIn) throw unauthenticated('You have been signed out. Sign in again.');
      return issueTokens(ctx, signIn, input);
    },
  }),
  write(accounts.signOut, anyone, {
    prepare: heldToken,
    run: (tx, _, held) => endSignIn(tx, held?.signInId ?? tx.actor.user?.signInId),
    reply: clearCookie,
  }),
  write(accounts.requestProof, signedIn, {
    prepare: (ctx) => checkCanSendCode(ctx, ctx.actor.user.email),
    run: (tx) => sendCode.enqueue(tx, { email: tx.actor.user.email, purpose: 'prove' }),
  }),
  write(accounts.prove, signedIn, {
    prepare: (ctx, { code }) => checkCode(ctx, 'prove', { email: ctx.actor.user.email, code }),
    run: (tx, _, code) => proveOwnAddress(tx, code),
  }),
  write(accounts.requestReset, anyone, {
    prepare: (ctx, { email }) => checkCanSendCode(ctx, email),
    run: (tx, { email }) => sendCode.enqueue(tx, { email, purpose: 'reset' }),
  }),
  write(accounts.reset, anyone, {
    prepare: async (ctx, input) => ({
      code: await checkCode(ctx, 'reset', input),
      passwordHash: await hashPassword(input.password),
    }),
    run: (tx, _, checked) => resetPasswordByCode(tx, checked),
  }),

  read(security.get, signedIn, getSecurity),
  write(security.changePassword, signedIn, {
    prepare: (ctx, input) => confirmHolder(ctx, input).then(() => hashPassword(input.newPassword)),
    run: (tx, _, passwordHash) => changePassword(tx, passwordHash),
  }),
  write(security.changeAddress, signedIn, { prepare: checkNewAddress, run: changeAddress }),
  write(security.proveNewAddress, signedIn, {
    prepare: (ctx, { email, code }) =>
      checkCode(ctx, 'move', { email: ctx.actor.user.email, sentTo: email, code }),
    run: proveNewAddress,
  }),
  read(security.signIns, signedIn, listSignIns),
  write(security.endSignIn, signedIn, endOwnSignIn),
  write(security.endOtherSignIns, signedIn, endOtherSignIns),
];
