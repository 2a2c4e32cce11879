import type { Input } from '@rollbook/contract/operation';
import type { verification, VerificationReview } from '@rollbook/contract/verification';
import {
  isWithinReach,
  personFields,
  presentStanding,
  selectStandings,
  withinReach,
} from '#features/members';
import { catalogue, found, match, prefixesIn, type Context, type Member, type Reader } from '#platform';
import { permissions } from './access';
import { documentWith, verificationOf } from './queries';

const rounds = catalogue({
  table: 'memberships',
  follows: { memberships: 'id', verifications: 'id' },
  usualOrder: 'at',
  async read(db, ids) {
    const rows = await db
      .selectFrom('memberships')
      .innerJoin('verifications', 'verifications.membershipId', 'memberships.id')
      .select(['id', 'name', 'number', 'email', 'chapterId', 'status', 'at'])
      .where('id', 'in', ids)
      .execute();
    return rows.map((row) => ({ id: row.id, status: row.status, at: row.at, ...personFields(row) }));
  },
});

export const listVerifications = (ctx: Context<Member>, input: Input<typeof verification.list>) =>
  rounds.page(ctx, input, {
    matching: match.all(
      match.words('record', prefixesIn(input.q)),
      match.is('status', input.status),
      match.not(match.is('id', ctx.actor.membership.id)),
      isWithinReach(ctx.actor, 'membership'),
    ),
    descending: input.status !== 'submitted',
    read: (ids) => readRounds(ctx, ids),
  });

async function readRounds(ctx: Reader<Member>, ids: string[]) {
  const rows = await selectStandings(ctx.db)
    .innerJoin('verifications', 'verifications.membershipId', 'memberships.id')
    .select(['status', 'at'])
    .where('memberships.id', 'in', ids)
    .where(withinReach(ctx.actor, 'membership'))
    .execute();
  return rows.map((row) => ({
    id: row.membershipId,
    status: row.status,
    at: row.at,
    member: presentStanding(ctx, row),
  }));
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
