import type { categories } from '@rollbook/contract/categories';
import type { Args } from '@rollbook/contract/operation';
import { fold, newId, type Tx } from '#platform';
import { claimName } from './claim-name';

export async function createCategory(
  tx: Tx,
  { name, description = '', forOrganizations = false }: Args<typeof categories.create>,
) {
  const id = newId();
  await claimName(tx, 'categories', id, name);
  await tx.db
    .insertInto('categories')
    .values({ id, name, sortName: fold(name), description, forOrganizations })
    .execute();
  return { id };
}
