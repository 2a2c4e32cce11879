import type { Input } from '@rollbook/contract/operation';
import type { verification, VerificationReview } from '@rollbook/contract/verification';
import { documentWith } from '#features/files';
import {
  dayCell,
  exportTable,
  isWithinReach,
  presentStanding,
  selectStandings,
  withinReach,
} from '#features/members';
import { found, match, prefixesIn, prepared, type Context, type Member, type Reader } from '#platform';
import { permissions } from './access';
import { rounds } from './catalogue';
import { verificationOf } from './queries';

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

const readRows = prepared((db, { ids }: { ids: string[] }) =>
  selectStandings(db)
    .innerJoin('verifications', 'verifications.membershipId', 'memberships.id')
    .select(['status', 'at'])
    .where('memberships.id', 'in', ids),
);

async function readRounds(ctx: Reader, ids: string[]) {
  const rows = await readRows(ctx, { ids });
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

export const exportVerifications = exportTable('Verifications', listVerifications, (ctx) => ({
  Member: ({ member }) => member.name,
  Number: ({ member }) => member.number,
  Category: ({ member }) => member.category,
  Chapter: ({ member }) => member.chapter,
  Status: ({ status }) => status,
  Since: ({ at }) => dayCell(ctx, at),
}));
