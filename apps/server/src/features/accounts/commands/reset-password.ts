import type { Tx } from '#platform';
import { spendCode, type CheckedCode } from '../codes';
import { passwordTries } from '../passwords';
import { removeTwoStep } from '../two-step/commands';
import { endAllSignIns } from './end-sign-ins';
import { markProven } from './prove-address';

/** A first proof takes the account from whoever signed up with the address, so nothing of theirs may open it again. */
export async function resetPasswordByCode(
  tx: Tx,
  { code, passwordHash }: { code: CheckedCode; passwordHash: string },
) {
  const { userId } = code;
  await spendCode(tx, code);
  await resetPassword(tx, userId, passwordHash);
  if (!(await markProven(tx, userId))) return;
  await removeTwoStep(tx, userId);
  await tx.db.deleteFrom('identities').where('userId', '=', userId).execute();
}

export async function resetPassword(tx: Tx, userId: string, passwordHash: string, kept?: { except: string }) {
  const { email } = await tx.db
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', userId)
    .returning('email')
    .executeTakeFirstOrThrow();
  await passwordTries.clear(tx, email);
  await endAllSignIns(tx, userId, kept);
}
