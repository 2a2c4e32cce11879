import { fold, invalid, type Tx } from '#platform';
import { lockCommunity } from '../commands/lock-community';

const NOUNS = { categories: 'category', chapters: 'chapter' };

/** Refuses a name that another of its kind has, and keeps it free until the transaction ends. */
export async function claimName(tx: Tx, table: keyof typeof NOUNS, id: string, name: string) {
  await lockCommunity(tx);
  const namesake = await tx.db
    .selectFrom(table)
    .select('name')
    .where('sortName', '=', fold(name))
    .where('id', '!=', id)
    .executeTakeFirst();
  if (namesake) throw invalid({ name: `There is already a ${NOUNS[table]} called ${namesake.name}.` });
}
