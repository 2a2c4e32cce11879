import { fold, invalid, newId, type Tx } from '#platform';

export async function createCategory(
  { db }: Tx,
  { name, description = '' }: { name: string; description?: string },
) {
  const category = await db
    .insertInto('categories')
    .values({ id: newId(), name, sortName: fold(name), description })
    .onConflict((existing) => existing.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!category) throw invalid({ name: `There is already a category called ${name}.` });
  return category;
}
