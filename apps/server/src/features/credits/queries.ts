import type { CreditProgress, credits } from '@rollbook/contract/credits';
import type { Input } from '@rollbook/contract/operation';
import { listCategories } from '#features/members';
import { readPage, type Member, type Reader } from '#platform';
import { findHolder } from './access';
import { cycleOn, measure } from './cycle';
import { nameAwards, readKinds, requirementsOf, statementOf } from './kinds';

export async function getScheme(ctx: Reader) {
  const requirements = await requirementsOf(ctx);
  return {
    kinds: await readKinds(ctx),
    statement: await statementOf(ctx),
    categories: (await listCategories(ctx)).items.map((category) => ({
      ...category,
      requirement: requirements.find(({ categoryId }) => categoryId === category.id) ?? null,
    })),
  };
}

export const selectCredits = ({ db }: Reader, membershipId: string) =>
  db
    .selectFrom('credits')
    .innerJoin('creditKinds', 'creditKinds.id', 'credits.kindId')
    .selectAll('credits')
    .select('name as kind')
    .where('membershipId', '=', membershipId);

export async function listCredits(
  ctx: Reader<Member>,
  { membershipId, ...page }: Input<typeof credits.list>,
) {
  return readPage(selectCredits(ctx, (await findHolder(ctx, membershipId)).id), page, {
    order: ['earnedOn', 'sourceId', 'kindId'],
    descending: true,
    present: (row) => ({ ...row, id: row.sourceId + row.kindId.slice(-12), hours: row.quarters / 4 }),
  });
}

export async function getProgress(
  ctx: Reader<Member>,
  { membershipId }: { membershipId?: string },
): Promise<{ progress: CreditProgress | null }> {
  const holder = await findHolder(ctx, membershipId);
  const requirement = (await requirementsOf(ctx)).find(({ categoryId }) => categoryId === holder.categoryId);
  if (!requirement || holder.stage !== 'admitted') return { progress: null };
  const cycle = cycleOn(ctx.today, requirement);
  const { needs, standing } = measure(
    requirement.needs,
    cycle,
    await selectCredits(ctx, holder.id).execute(),
  );
  return { progress: { ...cycle, standing, needs: await nameAwards(ctx, needs) } };
}
