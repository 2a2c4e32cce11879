import type { categories } from '@rollbook/contract/categories';
import type { Input } from '@rollbook/contract/operation';
import { conflict, found, invalid, rowLimit, unindexed, type Member, type Tx } from '#platform';
import { bulkAction } from '../bulk/bulk-action';
import { chooseCategory, moveToCategory } from '../commands/move-people';
import { deletingCategory } from '../facts';
import { checkInNoAudience } from './audiences';

const lockCategory = async ({ db }: Tx, id: string) =>
  found(await db.selectFrom('categories').select('name').where('id', '=', id).forUpdate().executeTakeFirst());

export async function deleteCategory(tx: Tx, { id, intoId }: { id: string; intoId?: string }) {
  const { name } = await lockCategory(tx, id);
  await checkInNoAudience(tx, { id, name });
  if (intoId)
    await tx.db.updateTable('terms').set({ categoryId: intoId }).where('categoryId', '=', id).execute();
  for (const table of ['memberships', 'terms'] as const) {
    const uses = tx.db.selectFrom(table).select('categoryId').where('categoryId', '=', id);
    if (await uses.limit(rowLimit(1)).executeTakeFirst())
      throw conflict(`${name} cannot be deleted, because it is on the record of present or past members.`);
  }
  await deletingCategory.publish(tx, { id, name, intoId });
  await tx.db.deleteFrom('categories').where('id', '=', id).execute();
}

type Merger = Input<typeof categories.merge>;

export const mergingCategory = bulkAction<Merger>('merge a category', {
  duty: 'membership',
  async apply(tx, people, { id, intoId }) {
    // Their past terms go with each batch, which leaves the last step only those of people who had moved on.
    await tx.db
      .updateTable('terms')
      .set({ categoryId: intoId })
      .where(
        'membershipId',
        'in',
        people.map((person) => person.id),
      )
      .where(unindexed('categoryId'), '=', id)
      .execute();
    return moveToCategory(tx, people, intoId);
  },
  finish: deleteCategory,
});

export async function mergeCategory(tx: Tx<Member>, { id, intoId }: Merger) {
  const { name } = await lockCategory(tx, id);
  await checkInNoAudience(tx, { id, name });
  if (intoId === id) throw invalid({ intoId: 'Choose another category.' });
  await chooseCategory(tx, intoId, 'intoId');
  return mergingCategory.start(
    tx,
    `Empty and delete ${name}`,
    { filter: { categoryId: id } },
    { id, intoId },
  );
}
