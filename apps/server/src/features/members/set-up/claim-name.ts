import { fold, refuseNamesake, type Tx } from '#platform';
import { lockCommunity } from '../commands/lock-community';

const NOUNS = { categories: 'category', chapters: 'chapter' };

/** Refuses a name that another of its kind has, and keeps it free until the transaction ends. */
export async function claimName(tx: Tx, table: keyof typeof NOUNS, id: string, name: string) {
  await lockCommunity(tx);
  const alike = await tx.db
    .selectFrom(table)
    .select(['id', 'name'])
    .where('sortName', '=', fold(name))
    .execute();
  refuseNamesake(NOUNS[table], { id, name }, alike);
}
