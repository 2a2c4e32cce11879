import { DEFAULT_PLAN, type CategoryPlan, type dues } from '@rollbook/contract/dues';
import type { Input } from '@rollbook/contract/operation';
import { found, type Reader, type Tx } from '#platform';
import { termOf } from './term-dates';

export async function plansOf({ db }: Reader): Promise<CategoryPlan[]> {
  const rows = await db
    .selectFrom('categories')
    .leftJoin('plans', 'plans.categoryId', 'categories.id')
    .select(['id as categoryId', 'name as category', 'period', 'pricing'])
    .orderBy('id')
    .execute();
  return rows.map(({ period, pricing, ...category }) => ({
    ...DEFAULT_PLAN,
    ...(period && { period }),
    ...pricing,
    ...category,
  }));
}

export const planIn = (plans: CategoryPlan[], id: string | null) =>
  found(plans.find(({ categoryId }) => categoryId === id));

export const planOf = async (ctx: Reader, categoryId: string | null) =>
  planIn(await plansOf(ctx), categoryId);

export const everyFirstTerm = async (ctx: Reader) =>
  (await plansOf(ctx)).map(({ categoryId, period }) => ({ categoryId, ...termOf(period, ctx.today) }));

export async function savePlan(tx: Tx, changes: Input<typeof dues.savePlan>) {
  const {
    categoryId,
    category: _name,
    period,
    ...pricing
  } = { ...(await planOf(tx, changes.categoryId)), ...changes };
  await tx.db
    .insertInto('plans')
    .values({ categoryId, period, pricing })
    .onConflict((existing) =>
      existing.columns(['communityId', 'categoryId']).doUpdateSet({ period, pricing }),
    )
    .execute();
}
