import type { TermDates } from '@rollbook/contract/dues';
import type { RollChoices } from '@rollbook/contract/roll';
import { covers, found, reachOf, slot, type Member, type Reader, type Tx } from '#platform';
import { fieldsOf } from '../fields/definitions';
import { listCategories, listChapters } from '../queries';

/** For each category, the term of someone who joins it today. */
export const firstTerms =
  slot<(ctx: Reader) => Promise<(TermDates & { categoryId: string })[]>>('firstTerms');

export async function getChoices(ctx: Reader<Member>): Promise<RollChoices> {
  const { membership } = ctx.actor;
  const reach = reachOf(membership, 'membership');
  const categories = await listCategories(ctx);
  const terms = await found(ctx.provided(firstTerms)[0])(ctx);
  const remembered = await ctx.db
    .selectFrom('rollColumns')
    .select('columns')
    .where('membershipId', '=', membership.id)
    .executeTakeFirst();
  return {
    today: ctx.today,
    categories: categories.items.flatMap((category) =>
      terms.filter(({ categoryId }) => categoryId === category.id).map((term) => ({ ...category, term })),
    ),
    chapters: (await listChapters(ctx)).items.filter(({ id }) => covers(reach, id)),
    fields: await fieldsOf(ctx, 'record'),
    columns: remembered?.columns ?? null,
    can: { chooseNoChapter: reach === 'everywhere' },
  };
}

export async function rememberColumns({ db, actor }: Tx<Member>, { columns }: { columns: string }) {
  await db
    .insertInto('rollColumns')
    .values({ membershipId: actor.membership.id, columns })
    .onConflict((existing) => existing.columns(['communityId', 'membershipId']).doUpdateSet({ columns }))
    .execute();
}
