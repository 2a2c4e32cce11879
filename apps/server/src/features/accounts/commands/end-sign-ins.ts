import type { Db, SignedIn, Tx } from '#platform';

/** For restored data, in which a sign-in that was ended, or a code that was used, would work again. */
export async function endEverySignIn(db: Db) {
  await db.deleteFrom('signIns').execute();
  await db.deleteFrom('codes').execute();
}

export async function endSignIn(tx: Tx, signInId: string | undefined) {
  if (!signInId) return;
  const ended = await tx.db
    .deleteFrom('signIns')
    .where('id', '=', signInId)
    .returning('userId')
    .executeTakeFirst();
  if (ended) tx.disconnect(ended.userId);
}

export async function endOwnSignIn(tx: Tx<SignedIn>, { id }: { id: string }) {
  const userId = tx.actor.user.id;
  const own = await tx.db
    .selectFrom('signIns')
    .select('id')
    .where((eb) => eb.and({ id, userId }))
    .executeTakeFirst();
  await endSignIn(tx, own?.id);
}

export const endOtherSignIns = (tx: Tx<SignedIn>) =>
  endAllSignIns(tx, tx.actor.user.id, { except: tx.actor.user.signInId });

export async function endAllSignIns(tx: Tx, userId: string, { except = '' } = {}) {
  await tx.db.deleteFrom('signIns').where('userId', '=', userId).where('id', '!=', except).execute();
  tx.disconnect(userId);
}
