import type { accounts } from '@rollbook/contract/accounts';
import type { Input } from '@rollbook/contract/operation';
import { newId, unauthenticated, type Context, type Tx } from '#platform';
import { holderOfPassword, passwordTries } from '../passwords';
import type { UserRow } from '../tables';
import type { SignIn } from '../tokens';
import { passSecondStep } from '../two-step/second-step';
import { lockUnchanged } from './lock-account';

export async function checkSignIn(ctx: Context, input: Input<typeof accounts.signIn>) {
  const user = await holderOfPassword(ctx, input);
  if (!user) throw unauthenticated('The e-mail address or the password is wrong.');
  await passSecondStep(ctx, user, input.twoStepCode);
  return user;
}

export async function signInWithPassword(tx: Tx, checked: UserRow) {
  await lockUnchanged(tx, checked);
  await passwordTries.clear(tx, checked.email);
  return startSignIn(tx, checked.id);
}

export async function startSignIn({ db, now, actor }: Tx, userId: string): Promise<SignIn> {
  const signIn = {
    id: newId(),
    userId,
    serial: 1,
    userAgent: actor.userAgent?.slice(0, 300) ?? '',
    refreshedAt: now,
    createdAt: now,
  };
  await db.insertInto('signIns').values(signIn).execute();
  return { userId, signInId: signIn.id, serial: signIn.serial };
}
