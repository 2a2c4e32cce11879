import { ApproverRole, type ApplicationForm, type applications } from '@rollbook/contract/applications';
import type { Input } from '@rollbook/contract/operation';
import { found, wholeList, type Db, type Reader, type Tx } from '#platform';
import { approversOf } from './approvers';
import { askedOfOrganizations } from './organizations';

/** For a category that nobody has designed yet. */
export const DEFAULT_FORM: ApplicationForm = {
  open: true,
  questions: [
    {
      id: 'background',
      label: 'Your work and qualifications',
      hint: 'A few lines are enough.',
      kind: 'longText',
      required: false,
      options: [],
    },
  ],
  documents: [
    {
      id: 'supporting',
      label: 'Supporting document',
      hint: 'A certificate, a licence or your CV.',
      required: false,
    },
  ],
  declaration:
    'The information I have given is true and complete. If I am admitted, I will keep to the rules of the association.',
  steps: [{ name: 'Office review', approverRole: 'staff' }],
};

const selectCategories = (db: Db) =>
  db
    .selectFrom('categories')
    .leftJoin('applicationForms', 'applicationForms.categoryId', 'categories.id')
    .select(['id', 'name', 'description', 'forOrganizations', 'form']);

export async function categoriesWithForms({ db }: Reader) {
  const rows = await selectCategories(db).orderBy('id').execute();
  return rows.map(({ form, ...category }) => ({ ...category, ...(form ?? DEFAULT_FORM) }));
}

const findCategory = ({ db }: Reader, id: string | null) =>
  selectCategories(db).where('id', '=', id).executeTakeFirst();

/** As an applicant gets it. */
export async function formOfCategory(ctx: Reader, categoryId: string | null) {
  const category = await findCategory(ctx, categoryId);
  const form = category?.form ?? DEFAULT_FORM;
  return category && (category.forOrganizations ? askedOfOrganizations(form) : form);
}

export async function listForms(ctx: Reader) {
  const vacantRoles: ApproverRole[] = [];
  for (const role of ApproverRole.options)
    if ((await approversOf(ctx, role)).length === 0) vacantRoles.push(role);
  const categories = await categoriesWithForms(ctx);
  return { ...wholeList(categories.map((form) => ({ ...form, categoryId: form.id }))), vacantRoles };
}

export async function saveForm(tx: Tx, { categoryId, ...changes }: Input<typeof applications.saveForm>) {
  // Two people who change different parts at once both keep their change.
  await tx.db.selectFrom('categories').select('id').where('id', '=', categoryId).forNoKeyUpdate().execute();
  const form = { ...(found(await findCategory(tx, categoryId)).form ?? DEFAULT_FORM), ...changes };
  await tx.db
    .insertInto('applicationForms')
    .values({ categoryId, form })
    .onConflict((existing) => existing.columns(['communityId', 'categoryId']).doUpdateSet({ form }))
    .execute();
}
