import { hash, verify } from '@node-rs/argon2';
import { throttle, type Context } from '#platform';
import { findUserByEmail } from './queries';

export const passwordTries = throttle('password', { tries: 20, minutes: 15 });

// Keyboards differ in how they compose an accented letter.
const normalized = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string) => hash(normalized(password));

/** The user whose password this is, if any. An unknown address takes as long as a wrong password. */
export async function holderOfPassword(
  ctx: Context,
  { email, password }: { email: string; password: string },
) {
  await passwordTries.spend(ctx, email);
  const user = await findUserByEmail(ctx, email);
  const matches = user?.passwordHash
    ? await verify(user.passwordHash, normalized(password))
    : await hashPassword(password).then(() => false);
  return matches ? user : undefined;
}
