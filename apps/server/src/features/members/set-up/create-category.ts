import { fold, newId, type Tx } from '#platform';
import { claimName } from './claim-name';

export async function createCategory(
  tx: Tx,
  { name, description = '' }: { name: string; description?: string },
) {
  const id = newId();
  await claimName(tx, 'categories', id, name);
  await tx.db
    .insertInto('categories')
    .values({ id, name, sortName: fold(name), description })
    .execute();
  return { id };
}
