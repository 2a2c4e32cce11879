import type { Input } from '@rollbook/contract/operation';
import type { team, Teammate } from '@rollbook/contract/team';
import type { InferResult } from 'kysely';
import { dutiesOf, presentStanding, selectStandings } from '#features/members';
import { found, readPage, type Reader } from '#platform';

const selectTeam = ({ db }: Reader) => selectStandings(db).select('memberships.userId');

async function withDuties(
  ctx: Reader,
  rows: InferResult<ReturnType<typeof selectTeam>>,
): Promise<Teammate[]> {
  const duties = await dutiesOf(
    ctx,
    rows.map(({ membershipId }) => membershipId),
  );
  return rows.map((row) => ({
    ...presentStanding(ctx, row),
    hasAccount: row.userId !== null,
    duties: duties
      .filter(({ membershipId }) => membershipId === row.membershipId)
      .map((grant) => ({ ...grant, ended: grant.endsOn !== null && grant.endsOn < ctx.today })),
  }));
}

export async function listTeam(ctx: Reader, input: Input<typeof team.list>) {
  const { items, next } = await readPage(selectTeam(ctx).where('memberships.role', '=', input.role), input, {
    order: ['memberships.sortName', 'memberships.id'],
  });
  return { items: await withDuties(ctx, items), next };
}

export async function getTeammate(ctx: Reader, { id }: { id: string }) {
  const [teammate] = await withDuties(ctx, await selectTeam(ctx).where('memberships.id', '=', id).execute());
  return found(teammate);
}
