import type { SignedIn, Tx } from '#platform';
import { tellHolder } from '../notices';
import { lockOwnAccount } from './lock-account';
import { resetPassword } from './reset-password';

export async function changePassword(tx: Tx<SignedIn>, passwordHash: string) {
  const user = await lockOwnAccount(tx);
  await resetPassword(tx, user.id, passwordHash, { except: tx.actor.user.signInId });
  await tellHolder(tx, user, 'Your password was changed.');
}
