import type { dues, Period } from '@rollbook/contract/dues';
import type { Input } from '@rollbook/contract/operation';
import { found, wholeList, type Db, type Reader, type Tx } from '#platform';
import { termOf } from './term-dates';

const DEFAULT_PERIOD: Period = { kind: 'rolling', months: 12 };

const selectPlans = (db: Db) =>
  db
    .selectFrom('categories')
    .leftJoin('plans', 'plans.categoryId', 'categories.id')
    .select(['id as categoryId', 'period']);

const withDefaults = ({ categoryId, period }: { categoryId: string; period: Period | null }) => ({
  categoryId,
  period: period ?? DEFAULT_PERIOD,
});

export async function listPlans({ db }: Reader) {
  return wholeList((await selectPlans(db).orderBy('id').execute()).map(withDefaults));
}

async function planOf({ db }: Reader, categoryId: string) {
  return withDefaults(found(await selectPlans(db).where('id', '=', categoryId).executeTakeFirst()));
}

/** The term of someone who joins a category today. */
export async function firstTerm(ctx: Reader, categoryId: string) {
  return { categoryId, ...termOf((await planOf(ctx, categoryId)).period, ctx.today) };
}

export const everyFirstTerm = async (ctx: Reader) =>
  (await listPlans(ctx)).items.map(({ categoryId, period }) => ({
    categoryId,
    ...termOf(period, ctx.today),
  }));

export async function savePlan(tx: Tx, { categoryId, period }: Input<typeof dues.savePlan>) {
  await planOf(tx, categoryId);
  await tx.db
    .insertInto('plans')
    .values({ categoryId, period })
    .onConflict((existing) => existing.columns(['communityId', 'categoryId']).doUpdateSet({ period }))
    .execute();
}
