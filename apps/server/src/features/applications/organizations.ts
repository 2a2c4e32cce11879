import { LOGO_SLOT } from '@rollbook/contract/applications';
import { builtInField } from '@rollbook/contract/fields';
import { becomeOrganization } from '#features/profiles';
import type { Tx } from '#platform';
import type { ApplicationRow, Asked } from './tables';

const QUESTIONS = [
  builtInField('organizationName', 'Name of the organization', {
    required: true,
    format: 'name',
    hint: 'As it should stand on the card.',
  }),
  builtInField('organizationContact', 'Contact person', { required: true, format: 'name' }),
  builtInField('organizationWebsite', 'Website', { format: 'url' }),
];
const LOGO = { id: LOGO_SLOT, label: 'Logo', hint: 'For the card and the directory.', required: false };

/** A category for organizations asks these first, whatever else its form asks. */
export const askedOfOrganizations = <Form extends Asked>(form: Form): Form => ({
  ...form,
  questions: [...QUESTIONS, ...form.questions.filter(({ id }) => !QUESTIONS.some((own) => own.id === id))],
  documents: [LOGO, ...form.documents],
});

/** Where an approved application was an organization's, its answers and its logo move to the membership. */
export async function admitOrganization(tx: Tx, { id, membershipId, form, answers }: ApplicationRow) {
  if (!form?.documents.some((slot) => slot.id === LOGO_SLOT)) return;
  const logo = await tx.db
    .deleteFrom('applicationDocuments')
    .where((eb) => eb.and({ applicationId: id, slotId: LOGO_SLOT }))
    .returning('fileId')
    .executeTakeFirst();
  const documents = form.documents.filter((slot) => slot.id !== LOGO_SLOT);
  await tx.db
    .updateTable('applications')
    .set({ form: { ...form, documents } })
    .where('id', '=', id)
    .execute();
  await becomeOrganization(tx, membershipId, {
    name: String(answers.organizationName),
    contactPerson: String(answers.organizationContact),
    website: String(answers.organizationWebsite ?? ''),
    logoId: logo?.fileId,
  });
}
