import { newId, type Reader, type Tx } from '#platform';
import { bare } from './authenticator';

const CODES_IN_A_SET = 10;

const hashOf = ({ keys }: Reader, code: string) => keys.sign('recovery code hash', bare(code));

/** They follow from the set's id and the server's secret, so a lost answer can be repeated though no code is stored. */
export function spellRecoveryCodes({ keys }: Reader, { setId }: { setId: string }) {
  const codes = Array.from({ length: CODES_IN_A_SET }, (_, index) =>
    Buffer.from(keys.sign('recovery code', `${setId}:${index}`), 'base64url')
      .toString('hex', 0, 8)
      .replace(/.{4}\B/g, '$&-'),
  );
  return { codes };
}

export async function replaceRecoveryCodes(tx: Tx, userId: string) {
  const set = { setId: newId() };
  await tx.db.deleteFrom('recoveryCodes').where('userId', '=', userId).execute();
  await tx.db
    .insertInto('recoveryCodes')
    .values(spellRecoveryCodes(tx, set).codes.map((code) => ({ userId, hash: hashOf(tx, code) })))
    .execute();
  return set;
}

export async function spendRecoveryCode(tx: Tx, userId: string, typed: string) {
  const { numDeletedRows } = await tx.db
    .deleteFrom('recoveryCodes')
    .where((eb) => eb.and({ userId, hash: hashOf(tx, typed) }))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}

export const countRecoveryCodes = async ({ db }: Reader, userId: string) =>
  (await db.selectFrom('recoveryCodes').select('userId').where('userId', '=', userId).execute()).length;
