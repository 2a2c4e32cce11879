import type { Input, Output } from '@rollbook/contract/operation';
import type { Hurdle, sso } from '@rollbook/contract/sso';
import {
  conflict,
  found,
  invalid,
  type Context,
  type RequestContext,
  type SignedIn,
  type Tx,
} from '#platform';
import { checkCanSendCode, checkCode, sendCode, spendCode } from '../codes';
import { endSignIn } from '../commands/end-sign-ins';
import { lockOwnAccount, lockUnchanged } from '../commands/lock-account';
import { resetPasswordByCode } from '../commands/reset-password';
import { startSignIn } from '../commands/sign-in';
import { signUp } from '../commands/sign-up';
import { hashPassword } from '../passwords';
import { findUserByEmail } from '../queries';
import type { UserRow } from '../tables';
import { ticketFor } from '../tickets';
import { issueTokens } from '../tokens';
import { passSecondStep } from '../two-step/second-step';
import { findLinkedUser, link } from './links';
import { nameOfProvider } from './providers';
import { endTrip, type Arrival } from './trip';

type Answers = Input<typeof sso.clearHurdle>;

/** A hurdle signs nobody in by itself: each use of it spends a code. `joins` is the address of an account to link to. */
const hurdles = ticketFor<{ arrival: Arrival; joins?: string }>('single sign-on hurdle');

const changedMeanwhile = () => conflict('This account has just been changed. Start again.');

export async function arrive(
  ctx: RequestContext,
  input: Input<typeof sso.finish>,
): Promise<Output<typeof sso.finish>> {
  const { arrival, isLinking } = await endTrip(ctx, input);
  if (isLinking) {
    await ctx.transaction(async (tx) => link(tx, await lockOwnAccount(tx as Tx<SignedIn>), arrival));
    return {};
  }

  const user = await findLinkedUser(ctx, arrival);
  if (user?.authenticatorKey)
    return { hurdle: { needs: 'second step', email: user.email, ticket: hurdles.issue(ctx, { arrival }) } };
  const namesake = !user && arrival.email && (await findUserByEmail(ctx, arrival.email));
  if (namesake) return { hurdle: await offerToJoin(ctx, arrival, namesake) };

  const signIn = await ctx.transaction((tx) => (user ? enter(tx, user, arrival) : enrol(tx, arrival)));
  return { tokens: issueTokens(ctx, signIn, input) };
}

export async function clearHurdle(ctx: RequestContext, answers: Answers) {
  const { arrival, joins } = hurdles.open(ctx, answers.ticket);
  const signIn = await (joins ? join(ctx, arrival, joins, answers) : takeSecondStep(ctx, arrival, answers));
  return issueTokens(ctx, signIn, answers);
}

export async function resendCode(ctx: Context, { ticket }: { ticket: string }) {
  await mailCode(ctx, found(hurdles.open(ctx, ticket).joins));
  return {};
}

/** The provider's word proves no address, so the new account is as unproven as any other. */
async function enrol(tx: Tx, arrival: Arrival) {
  const { email, name } = arrival;
  if (!email) {
    throw conflict(
      `${nameOfProvider(tx, arrival)} gave no e-mail address. Sign in another way, and link it under Account.`,
    );
  }
  const signIn = await signUp(tx, { email, name: name ?? email.replace(/@.*/, '') }, null);
  await link(tx, { id: signIn.userId, email, emailProven: false }, arrival);
  return signIn;
}

async function enter(tx: Tx, user: UserRow, arrival: Arrival) {
  await lockUnchanged(tx, user);
  if ((await findLinkedUser(tx, arrival))?.id !== user.id) throw changedMeanwhile();
  // Whoever signs in again to confirm who they are gives up the sign-in that they came with.
  await endSignIn(tx, tx.actor.user?.signInId);
  return startSignIn(tx, user.id);
}

async function takeSecondStep(ctx: Context, arrival: Arrival, { twoStepCode }: Answers) {
  const user = await findLinkedUser(ctx, arrival);
  if (!user?.authenticatorKey) throw changedMeanwhile();
  await passSecondStep(ctx, user, twoStepCode);
  return ctx.transaction((tx) => enter(tx, user, arrival));
}

async function offerToJoin(ctx: Context, arrival: Arrival, { email, emailProven }: UserRow): Promise<Hurdle> {
  if (!(await ctx.mail.isSetUp(ctx))) {
    throw conflict(
      `${email} already has an account. Sign in to it, and link ${nameOfProvider(ctx, arrival)} under Account.`,
    );
  }
  await mailCode(ctx, email);
  const ticket = hurdles.issue(ctx, { arrival, joins: email });
  return { needs: emailProven ? 'code' : 'code and password', email, ticket };
}

async function mailCode(ctx: Context, email: string) {
  await checkCanSendCode(ctx, email);
  await ctx.transaction((tx) => sendCode.enqueue(tx, { email, purpose: 'link' }));
}

async function join(ctx: Context, arrival: Arrival, email: string, answers: Answers) {
  const code = await checkCode(ctx, 'link', { email, code: answers.code ?? '' });
  const user = await findUserByEmail(ctx, email);
  if (user?.id !== code.userId) throw changedMeanwhile();

  let passwordHash: string | undefined;
  if (user.emailProven) await passSecondStep(ctx, user, answers.twoStepCode);
  else if (answers.newPassword) passwordHash = await hashPassword(answers.newPassword);
  else throw invalid({ newPassword: 'Choose a new password.' });

  return ctx.transaction(async (tx) => {
    await lockUnchanged(tx, user);
    await (passwordHash ? resetPasswordByCode(tx, { code, passwordHash }) : spendCode(tx, code));
    await link(tx, user, arrival);
    return startSignIn(tx, user.id);
  });
}
