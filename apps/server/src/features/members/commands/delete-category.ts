import { conflict, found, rowLimit, type Tx } from '#platform';
import { deletingCategory } from '../facts';

export async function deleteCategory(tx: Tx, { id }: { id: string }) {
  const { name } = found(
    await tx.db.selectFrom('categories').select('name').where('id', '=', id).forUpdate().executeTakeFirst(),
  );
  for (const table of ['memberships', 'terms'] as const) {
    const uses = tx.db.selectFrom(table).select('categoryId').where('categoryId', '=', id);
    if (await uses.limit(rowLimit(1)).executeTakeFirst())
      throw conflict(`${name} cannot be deleted, because it is on the record of present or past members.`);
  }
  await deletingCategory.publish(tx, { id, name });
  await tx.db.deleteFrom('categories').where('id', '=', id).execute();
}
