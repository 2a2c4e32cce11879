import type { Input } from '@rollbook/contract/operation';
import type { verification, VerificationReview } from '@rollbook/contract/verification';
import { fewWithinReach, presentStanding, searchFor, selectStandings, withinReach } from '#features/members';
import { found, readPage, unindexed, type Member, type Reader } from '#platform';
import { permissions } from './access';
import { documentWith, verificationOf } from './queries';

export async function listVerifications(ctx: Reader<Member>, input: Input<typeof verification.list>) {
  const search = await searchFor(ctx, 'record', input.q);
  const few = await fewWithinReach(ctx, search);
  let queue = selectStandings(ctx.db)
    .innerJoin('verifications', 'verifications.membershipId', 'memberships.id')
    .select(['status', 'at'])
    .where(few ? unindexed('status') : 'status', '=', input.status)
    .where('membershipId', '!=', ctx.actor.membership.id)
    .where(withinReach(ctx.actor, 'membership'));
  if (search) queue = queue.where(search.condition);
  if (few) queue = queue.where('membershipId', 'in', few);
  return readPage(queue, input, {
    order: ['at', 'verifications.membershipId'],
    descending: input.status !== 'submitted',
    present: (row) => ({
      id: row.membershipId,
      status: row.status,
      at: row.at,
      member: presentStanding(ctx, row),
    }),
  });
}

/** Someone outside the actor's chapters is not there. */
export const selectPerson = ({ db, actor }: Reader<Member>, id: string) =>
  db.selectFrom('memberships').selectAll().where('id', '=', id).where(withinReach(actor, 'membership'));

export async function getReview(ctx: Reader<Member>, { id }: { id: string }): Promise<VerificationReview> {
  const person = found(await selectPerson(ctx, id).executeTakeFirst());
  const row = await verificationOf(ctx, id);
  return {
    verification: row ?? null,
    document: await documentWith(ctx, row?.documentId),
    can: permissions(ctx.actor, person, row?.status),
  };
}
