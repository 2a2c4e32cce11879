import type { Tx } from '#platform';

/** Their sign-ins and every other credential go with the row. */
export async function deleteUser(tx: Tx, id: string) {
  await tx.db.deleteFrom('idempotencyKeys').where('userId', '=', id).execute();
  await tx.db.deleteFrom('users').where('id', '=', id).execute();
  tx.disconnect(id);
}
