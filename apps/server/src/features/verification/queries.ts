import type { OwnVerification } from '@rollbook/contract/verification';
import { documentWith } from '#features/files';
import { prepared, type Member, type Reader } from '#platform';
import { isDue } from './moves';

const readVerification = prepared((db, { id }: { id: string }) =>
  db.selectFrom('verifications').selectAll().where('membershipId', '=', id),
);

export const verificationOf = async (ctx: Reader, id: string) => (await readVerification(ctx, { id }))[0];

export async function getPolicy({ db }: Reader) {
  const policy = await db.selectFrom('verificationPolicy').selectAll().executeTakeFirst();
  return policy ?? { instructions: '', everyMonths: null };
}

export async function getOwnVerification(ctx: Reader<Member>): Promise<OwnVerification> {
  const verification = await verificationOf(ctx, ctx.actor.membership.id);
  return {
    verification: verification ?? null,
    verifyDue: isDue(verification?.status),
    instructions: (await getPolicy(ctx)).instructions,
    draft: await documentWith(ctx, verification?.draftId),
  };
}
