import type { Claim, credits } from '@rollbook/contract/credits';
import type { Input } from '@rollbook/contract/operation';
import type { PageInput } from '@rollbook/contract/schemas';
import type { InferResult } from 'kysely';
import { presentDocument } from '#features/files';
import { exportTable, numberCell, presentPerson, selectPeople, withinReach } from '#features/members';
import { found, readPage, type Member, type Reader } from '#platform';

const selectClaims = ({ db }: Reader) =>
  selectPeople(db)
    .innerJoin('creditClaims', 'creditClaims.membershipId', 'memberships.id')
    .innerJoin('creditKinds', 'creditKinds.id', 'creditClaims.kindId')
    .select([
      'creditClaims.id',
      'creditKinds.name as kind',
      'kindId',
      'title',
      'provider',
      'quarters',
      'earnedOn',
      'status',
      'reason',
      'fileId',
    ]);

/** Nobody reviews their own. */
export const selectReviewable = (ctx: Reader<Member>) =>
  selectClaims(ctx)
    .where('memberships.id', '!=', ctx.actor.membership.id)
    .where(withinReach(ctx.actor, 'learning'));

const presenter =
  (ctx: Reader) =>
  (row: InferResult<ReturnType<typeof selectClaims>>[number]): Claim => ({
    ...row,
    hours: row.quarters / 4,
    member: presentPerson(ctx, row),
  });

export const listOwnClaims = (ctx: Reader<Member>, page: PageInput) =>
  readPage(
    selectClaims(ctx).where('membershipId', '=', ctx.actor.membership.id).where('status', '!=', 'approved'),
    page,
    {
      order: ['creditClaims.id'],
      descending: true,
      present: presenter(ctx),
    },
  );

export const listClaims = (ctx: Reader<Member>, { status, ...page }: Input<typeof credits.claims>) =>
  readPage(selectReviewable(ctx).where('status', '=', status), page, {
    order: ['creditClaims.id'],
    descending: status !== 'submitted',
    present: presenter(ctx),
  });

export const exportClaims = exportTable('Claims', listClaims, () => ({
  Member: ({ member }) => member.name,
  Title: ({ title }) => title,
  Provider: ({ provider }) => provider,
  Day: ({ earnedOn }) => ({ day: earnedOn }),
  Kind: ({ kind }) => kind,
  'Hours claimed': ({ hours }) => numberCell(hours),
  Status: ({ status }) => status,
  Reason: ({ reason }) => reason,
}));

export async function getClaim(ctx: Reader<Member>, { id }: { id: string }) {
  const row = found(await selectReviewable(ctx).where('creditClaims.id', '=', id).executeTakeFirst());
  const file = await ctx.db
    .selectFrom('files')
    .selectAll()
    .where('id', '=', row.fileId)
    .executeTakeFirstOrThrow();
  return { ...presenter(ctx)(row), proof: presentDocument(ctx, file) };
}
