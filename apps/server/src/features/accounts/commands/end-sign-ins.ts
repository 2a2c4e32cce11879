import type { Tx } from '#platform';

export async function endSignIn(tx: Tx, signInId: string | undefined) {
  if (!signInId) return;
  const ended = await tx.db
    .deleteFrom('signIns')
    .where('id', '=', signInId)
    .returning('userId')
    .executeTakeFirst();
  if (ended) tx.disconnect(ended.userId);
}

export async function endAllSignIns(tx: Tx, userId: string, { except = '' } = {}) {
  await tx.db.deleteFrom('signIns').where('userId', '=', userId).where('id', '!=', except).execute();
  tx.disconnect(userId);
}
