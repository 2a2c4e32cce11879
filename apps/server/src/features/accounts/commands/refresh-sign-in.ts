import { later, type Tx } from '#platform';
import { rotate } from '../rotation';
import { SIGN_IN_IDLE_DAYS, type HeldToken, type SignIn } from '../tokens';
import { endSignIn } from './end-sign-ins';

/** Answers with nothing instead of refusing, since ending a stolen sign-in must commit. */
export async function refreshSignIn(tx: Tx, held: HeldToken | null): Promise<SignIn | undefined> {
  const signIn =
    held &&
    (await tx.db
      .selectFrom('signIns')
      .selectAll()
      .where('id', '=', held.signInId)
      .forUpdate()
      .executeTakeFirst());
  if (!signIn) return undefined;

  const next =
    signIn.refreshedAt > later(tx.now, { days: -SIGN_IN_IDLE_DAYS }) && rotate(signIn, held.serial, tx.now);
  if (!next) {
    await endSignIn(tx, signIn.id);
    return undefined;
  }
  await tx.db.updateTable('signIns').set(next).where('id', '=', signIn.id).execute();
  return { userId: signIn.userId, signInId: signIn.id, serial: next.serial };
}
