import type { Confirmation } from '@rollbook/contract/accounts';
import { conflict, invalid, notFound, type Context, type Reader, type SignedIn, type Tx } from '#platform';
import { endAllSignIns, endOtherSignIns } from '../commands/end-sign-ins';
import { lockOwnAccount } from '../commands/lock-account';
import { confirmHolder } from '../confirm';
import { turningOffTwoStep } from '../facts';
import { tellHolder } from '../notices';
import type { UserRow } from '../tables';
import { ticketFor } from '../tickets';
import { newAuthenticatorKey, sealKey, stepOf } from './authenticator';
import { replaceRecoveryCodes } from './recovery-codes';
import { forgetTries } from './second-step';

/** `replaces` is the key that was in force, which makes the ticket useless once it has been used. */
const enrolment = ticketFor<{ signInId: string; key: string; replaces: string | null }>('two-step enrolment');

/** An address's first proof can remove two-step sign-in, so wherever it can be proven, it is proven first. */
export const mayBeginTwoStep = async (ctx: Reader<SignedIn>) =>
  ctx.actor.user.emailProven || !(await ctx.mail.isSetUp(ctx));

export async function beginTwoStep(ctx: Context<SignedIn>, confirmation: Confirmation) {
  if (!(await mayBeginTwoStep(ctx))) throw conflict('Confirm your e-mail address first.');
  const { email, authenticatorKey: replaces } = await confirmHolder(ctx, confirmation);
  const { key, uri } = newAuthenticatorKey(email);
  return {
    secret: key,
    uri,
    ticket: enrolment.issue(ctx, { signInId: ctx.actor.user.signInId, key, replaces }),
  };
}

export async function turnOnTwoStep(tx: Tx<SignedIn>, { ticket, code }: { ticket: string; code: string }) {
  const { signInId, key, replaces } = enrolment.open(tx, ticket);
  if (signInId !== tx.actor.user.signInId) throw notFound('This key was made for another sign-in.');
  const user = await lockOwnAccount(tx);
  if (user.authenticatorKey !== replaces) throw conflict('Two-step sign-in has just changed. Start again.');
  const step = stepOf(key, code, tx.now);
  if (step === null)
    throw invalid({ code: 'This is not the code for this key. Check it, and the time on your phone.' });

  await tx.db
    .updateTable('users')
    .set({ authenticatorKey: sealKey(tx, key), authenticatorStep: step })
    .where('id', '=', user.id)
    .execute();
  await endOtherSignIns(tx);
  await tellHolder(tx, user, 'Two-step sign-in was set up with a new authenticator app.');
  return replaceRecoveryCodes(tx, user.id);
}

export async function renewRecoveryCodes(tx: Tx<SignedIn>) {
  const user = await lockWithTwoStep(tx);
  await tellHolder(tx, user, 'Your recovery codes were replaced.');
  return replaceRecoveryCodes(tx, user.id);
}

export async function turnOffTwoStep(tx: Tx<SignedIn>) {
  const user = await lockWithTwoStep(tx);
  await turningOffTwoStep.publish(tx, { userId: user.id });
  await removeTwoStep(tx, user.id);
  await tellHolder(tx, user, 'Two-step sign-in was turned off.');
}

/** The operator's way back for someone who has lost both the app and the recovery codes. */
export async function resetTwoStep(tx: Tx, user: UserRow) {
  await removeTwoStep(tx, user.id);
  await endAllSignIns(tx, user.id);
  await tellHolder(tx, user, 'Two-step sign-in was turned off by whoever runs this server.');
}

export async function removeTwoStep(tx: Tx, userId: string) {
  await tx.db
    .updateTable('users')
    .set({ authenticatorKey: null, authenticatorStep: null })
    .where('id', '=', userId)
    .execute();
  await tx.db.deleteFrom('recoveryCodes').where('userId', '=', userId).execute();
  await forgetTries(tx, userId);
}

async function lockWithTwoStep(tx: Tx<SignedIn>) {
  const user = await lockOwnAccount(tx);
  if (!user.authenticatorKey) throw conflict('Two-step sign-in is off.');
  return user;
}
