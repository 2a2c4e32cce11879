import type { Confirmation } from '@rollbook/contract/accounts';
import { conflict, invalid, later, type Context, type Reader, type SignedIn } from '#platform';
import { holderOfPassword, passwordTries } from './passwords';
import { ownAccount } from './queries';
import type { UserRow } from './tables';
import { passSecondStep } from './two-step/second-step';

const FRESH_MINUTES = 10;

/** "Confirm it is you": the `prepare` step of whatever a borrowed phone or a stolen token must not do. */
export async function confirmHolder(ctx: Context<SignedIn>, { password = '', twoStepCode }: Confirmation) {
  const user = await ownAccount(ctx);
  if (await mustSignInAgain(ctx, user)) throw conflict('To confirm it is you, sign in again first.');
  if (user.passwordHash) await confirmPassword(ctx, { email: user.email, password });
  await passSecondStep(ctx, user, twoStepCode);
  return user;
}

/** Where the account is known to exist, a wrong password is the fault of a field. */
export async function confirmPassword(
  ctx: Context,
  typed: { email: string; password: string },
  ifWrong: Record<string, string> = { password: 'This is not your password.' },
) {
  const user = await holderOfPassword(ctx, typed);
  if (!user) throw invalid(ifWrong);
  await ctx.transaction((tx) => passwordTries.clear(tx, user.email));
  return user;
}

/** Someone who only ever comes through a provider has nothing to type. */
export async function mustSignInAgain({ db, actor, now }: Reader<SignedIn>, user: UserRow) {
  if (user.passwordHash ?? user.authenticatorKey) return false;
  return !(await db
    .selectFrom('signIns')
    .select('id')
    .where('id', '=', actor.user.signInId)
    .where('createdAt', '>', later(now, { minutes: -FRESH_MINUTES }))
    .executeTakeFirst());
}
