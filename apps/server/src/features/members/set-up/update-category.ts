import type { categories } from '@rollbook/contract/categories';
import { memberTopics } from '@rollbook/contract/members';
import type { Input } from '@rollbook/contract/operation';
import { fold, found, type Tx } from '#platform';
import { claimName } from './claim-name';

export async function updateCategory(tx: Tx, { id, name, ...rest }: Input<typeof categories.update>) {
  await claimName(tx, 'categories', id, name);
  found(
    await tx.db
      .updateTable('categories')
      .set({ name, sortName: fold(name), ...rest })
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirst(),
  );
  tx.hint(memberTopics.roll);
}
