import type { Tx } from '#platform';
import { spendCode, type CheckedCode } from '../codes';
import { passwordTries } from '../passwords';
import { endAllSignIns } from './end-sign-ins';
import { markProven } from './prove-address';

export async function resetPasswordByCode(
  tx: Tx,
  { code, passwordHash }: { code: CheckedCode; passwordHash: string },
) {
  await spendCode(tx, code);
  await resetPassword(tx, code.userId, passwordHash);
  await markProven(tx, code.userId);
}

export async function resetPassword(tx: Tx, userId: string, passwordHash: string) {
  const { email } = await tx.db
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', userId)
    .returning('email')
    .executeTakeFirstOrThrow();
  await passwordTries.clear(tx, email);
  await endAllSignIns(tx, userId);
}
