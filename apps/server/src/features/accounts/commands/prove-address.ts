import type { SignedIn, Tx } from '#platform';
import { spendCode, type CheckedCode } from '../codes';
import { addressProven } from '../facts';
import { endOtherSignIns } from './end-sign-ins';

/** A proof made while signed in keeps that password and that sign-in. */
export async function proveOwnAddress(tx: Tx<SignedIn>, code: CheckedCode) {
  await spendCode(tx, code);
  if (await markProven(tx, code.userId)) await endOtherSignIns(tx);
}

/** Says whether this was the address's first proof. */
export async function markProven(tx: Tx, userId: string): Promise<boolean> {
  const user = await tx.db
    .updateTable('users')
    .set({ emailProven: true })
    .where('id', '=', userId)
    .where('emailProven', '=', false)
    .returning('email')
    .executeTakeFirst();
  if (user) await addressProven.publish(tx, { userId, email: user.email });
  return user !== undefined;
}
