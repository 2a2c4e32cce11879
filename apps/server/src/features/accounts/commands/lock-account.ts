import { unauthenticated, type SignedIn, type Tx } from '#platform';
import type { UserRow } from '../tables';

// Credentials are checked before the transaction. These make sure that no reset came in between.

const lockUser = ({ db }: Tx, id: string) =>
  db.selectFrom('users').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst();

export async function lockOwnAccount(tx: Tx<SignedIn>): Promise<UserRow> {
  const { id, signInId } = tx.actor.user;
  const user = await lockUser(tx, id);
  const signIn = await tx.db.selectFrom('signIns').select('id').where('id', '=', signInId).executeTakeFirst();
  if (!user || !signIn) throw unauthenticated();
  return user;
}

export async function lockUnchanged(tx: Tx, checked: UserRow) {
  const user = await lockUser(tx, checked.id);
  if (user?.passwordHash !== checked.passwordHash || user.authenticatorKey !== checked.authenticatorKey)
    throw unauthenticated('This account has just been changed. Sign in again.');
}
