import type { Tx } from '#platform';
import { sendCode } from '../codes';
import { createUser } from './create-user';
import { startSignIn } from './sign-in';

export async function signUp(
  tx: Tx,
  { name, email }: { name: string; email: string },
  passwordHash: string | null,
) {
  const userId = await createUser(tx, { name, email, passwordHash });
  if (await tx.mail.isSetUp(tx)) await sendCode.enqueue(tx, { email, purpose: 'prove' });
  return startSignIn(tx, userId);
}
