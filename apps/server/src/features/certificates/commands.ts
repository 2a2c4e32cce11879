import { randomInt } from 'node:crypto';
import type { Certificate } from '@rollbook/contract/certificates';
import type { Awards } from '@rollbook/contract/credits';
import { grantCredits, nameAwards, statementOf, takeBackCredits } from '#features/credits';
import { hintAbout, logActivity, nameOf } from '#features/members';
import { notify } from '#features/notifications';
import { asJson, conflict, newId, prepared, type Member, type Tx } from '#platform';
import { findCertificate } from './queries';
import type { CertificateRow } from './tables';

/** No two of these look alike. Twelve of them are beyond guessing. */
const LETTERS = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

const newCode = () => 'xxxx-xxxx-xxxx'.replace(/x/g, () => LETTERS.charAt(randomInt(LETTERS.length)));

interface Achievement extends Pick<Certificate, 'source' | 'title'> {
  sourceId: string;
  membershipId: string;
  awards: Awards;
  on: string;
}

const insertOnce = prepared((db, row: Omit<CertificateRow, 'communityId' | 'revokedOn'>) =>
  db
    .insertInto('certificates')
    .values(row)
    .onConflict((earlier) => earlier.columns(['communityId', 'membershipId', 'sourceId']).doNothing())
    .returning('id'),
);

/** Grants the credits and issues the certificate, once. Gives the certificate if this call made it. */
export async function certify(tx: Tx, { awards, on, source, sourceId, title, membershipId }: Achievement) {
  const credits = (await nameAwards(tx, awards)).map(({ kind, hours }) => ({ kind, hours }));
  const [certificate] = await insertOnce(tx, {
    source,
    sourceId,
    title,
    membershipId,
    id: newId(),
    code: newCode(),
    name: await nameOf(tx, membershipId),
    issuer: tx.community.name,
    issuedOn: on,
    credits: asJson(credits),
    statement: credits.length > 0 ? await statementOf(tx) : '',
    reason: '',
  });
  if (certificate && credits.length > 0)
    await grantCredits(tx, { source, sourceId, title }, [{ membershipId, awards, earnedOn: on }]);
  return certificate;
}

export async function revokeCertificate(tx: Tx<Member>, { id, reason }: { id: string; reason: string }) {
  const { membershipId, sourceId, title } = await findCertificate(tx, id);
  const standing = tx.db
    .updateTable('certificates')
    .set({ revokedOn: tx.today, reason })
    .where('id', '=', id)
    .where('revokedOn', 'is', null);
  if (!(await standing.returning('id').executeTakeFirst()))
    throw conflict('This certificate is already revoked.');
  await takeBackCredits(tx, sourceId, [membershipId]);
  await logActivity(tx, membershipId, 'Certificate revoked', { detail: `${title}: ${reason}` });
  await notify(tx, membershipId, {
    type: 'certificate.revoked',
    title: `Your certificate for ${title} is revoked`,
    body: reason,
    path: ['certificates', id],
    byMail: true,
  });
  hintAbout(tx, membershipId);
}
