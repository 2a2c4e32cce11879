import { fold, invalid, newId, type Tx } from '#platform';

export async function createChapter({ db }: Tx, { name }: { name: string }) {
  const chapter = await db
    .insertInto('chapters')
    .values({ id: newId(), name, sortName: fold(name) })
    .onConflict((existing) => existing.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!chapter) throw invalid({ name: `There is already a chapter called ${name}.` });
  return chapter;
}
