import { fold, invalid, newId, type Tx } from '#platform';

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
export async function claimCategoryName({ db, community }: Tx, id: string, name: string) {
  await db.selectFrom('communities').select('id').where('id', '=', community.id).forNoKeyUpdate().execute();
  const namesake = await db
    .selectFrom('categories')
    .select('name')
    .where('sortName', '=', fold(name))
    .where('id', '!=', id)
    .executeTakeFirst();
  if (namesake) throw invalid({ name: `There is already a category called ${namesake.name}.` });
}
