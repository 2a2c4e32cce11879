import { conflict, found, newId, type Reader, type SignedIn, type Tx } from '#platform';
import { lockOwnAccount } from '../commands/lock-account';
import { tellHolder } from '../notices';
import { identitiesOf } from '../queries';
import type { UserRow } from '../tables';
import { findProvider, nameOfProvider } from './providers';
import type { Arrival } from './trip';

export const findLinkedUser = ({ db }: Reader, { issuer, subject }: Arrival) =>
  db
    .selectFrom('identities')
    .innerJoin('users', 'users.id', 'identities.userId')
    .selectAll('users')
    .where((eb) => eb.and({ issuer, subject }))
    .executeTakeFirst();

export async function link(tx: Tx, user: Pick<UserRow, 'id' | 'email' | 'emailProven'>, arrival: Arrival) {
  const name = nameOfProvider(tx, arrival);
  const holder = await findLinkedUser(tx, arrival);
  if (holder?.id === user.id) return;
  if (holder) throw conflict(`This ${name} account signs in to another account here. Unlink it there first.`);

  const { provider, issuer, subject, email } = arrival;
  await tx.db
    .insertInto('identities')
    .values({ id: newId(), userId: user.id, provider, issuer, subject, email })
    .execute();
  await tellHolder(tx, user, `${name} was linked to your account, and can now sign you in.`);
}

export async function unlink(tx: Tx<SignedIn>, { id }: { id: string }) {
  const user = await lockOwnAccount(tx);
  const removed = found(
    await tx.db
      .deleteFrom('identities')
      .where((eb) => eb.and({ id, userId: user.id }))
      .returning('provider')
      .executeTakeFirst(),
  );
  const others = await identitiesOf(tx, user.id);
  if (!user.passwordHash && !others.some((identity) => findProvider(tx, identity)))
    throw conflict('This is your only way to sign in. Set a password first.');
  await tellHolder(tx, user, `${nameOfProvider(tx, removed)} was unlinked from your account.`);
}
