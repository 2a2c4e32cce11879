import type { SignedIn, Tx } from '#platform';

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
