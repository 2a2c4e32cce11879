import { fold, invalid, newId, type Tx } from '#platform';
import { lockCommunity } from './lock-community';

export async function createCategory(
  tx: Tx,
  { name, description = '' }: { name: string; description?: string },
) {
  const id = newId();
  await claimCategoryName(tx, id, name);
  await tx.db
    .insertInto('categories')
    .values({ id, name, sortName: fold(name), description })
    .execute();
  return { id };
}

/** Refuses a name that another category has, and keeps it free until the transaction ends. */
export async function claimCategoryName(tx: Tx, id: string, name: string) {
  await lockCommunity(tx);
  const namesake = await tx.db
    .selectFrom('categories')
    .select('name')
    .where('sortName', '=', fold(name))
    .where('id', '!=', id)
    .executeTakeFirst();
  if (namesake) throw invalid({ name: `There is already a category called ${namesake.name}.` });
}
