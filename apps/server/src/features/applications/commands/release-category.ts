import { FORM_STEP } from '@rollbook/contract/applications';
import { conflict, rowLimit, type Tx } from '#platform';
import { hintChange } from './save-application';

/** A submitted application holds on to its category, or follows a merger. Drafts let go of it, and choose again. */
export async function releaseCategory(tx: Tx, category: { id: string; name: string; intoId?: string }) {
  if (category.intoId)
    await tx.db
      .updateTable('applications')
      .set({ categoryId: category.intoId })
      .where('categoryId', '=', category.id)
      .where('status', '!=', 'draft')
      .execute();
  const submitted = await tx.db
    .selectFrom('applications')
    .select('id')
    .where('categoryId', '=', category.id)
    .where('status', '!=', 'draft')
    .limit(rowLimit(1))
    .executeTakeFirst();
  if (submitted) throw conflict(`${category.name} cannot be deleted, because people have applied for it.`);

  const drafts = await tx.db
    .updateTable('applications')
    .set({ categoryId: null, formStep: FORM_STEP.category })
    .where('categoryId', '=', category.id)
    .returningAll()
    .execute();
  for (const draft of drafts) hintChange(tx, draft);
}
