import { newId, unauthenticated, type Tx } from '#platform';
import { passwordTries } from '../passwords';
import type { SignIn } from '../tokens';

export async function signInWithPassword(
  tx: Tx,
  checked: { id: string; email: string; passwordHash: string | null },
) {
  const user = await tx.db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', checked.id)
    .forShare()
    .executeTakeFirst();
  if (user?.passwordHash !== checked.passwordHash)
    throw unauthenticated('The password has just been changed.');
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
