import { invalid, newId, type Tx } from '#platform';

interface NewUser {
  name: string;
  email: string;
  passwordHash: string | null;
  emailProven?: boolean;
  isOperator?: boolean;
}

export async function createUser(
  { db, now }: Tx,
  { name, email, passwordHash, emailProven = false, isOperator = false }: NewUser,
): Promise<string> {
  const user = await db
    .insertInto('users')
    .values({ id: newId(), name, email, passwordHash, emailProven, isOperator, createdAt: now })
    .onConflict((existing) => existing.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!user) throw invalid({ email: 'This address already has an account. Sign in, or reset its password.' });
  return user.id;
}
