import { conflict, type Reader, type Tx } from '#platform';
import { lockCommunity } from './lock-community';

/** The ids of the owners who can sign in and have no end date. */
export async function lastingOwners({ db }: Reader) {
  const owners = await db
    .selectFrom('memberships')
    .select('id')
    .where(
      'id',
      'in',
      db.selectFrom('duties').select('membershipId').where('duty', '=', 'owner').where('endsOn', 'is', null),
    )
    .where('suspended', '!=', true)
    .where('userId', 'is not', null)
    .execute();
  return owners.map(({ id }) => id);
}

/** Call after any change that could remove an owner. It undoes the transaction if no lasting one is left. */
export async function keepAnOwner(tx: Tx) {
  // Two owners removing each other at once would otherwise each see the other still there.
  await lockCommunity(tx);
  if ((await lastingOwners(tx)).length > 0) return;
  throw conflict(
    `${tx.community.name} must keep one owner with no end date. Make someone else an owner first.`,
  );
}
