import { FORM_STEP, type applications } from '@rollbook/contract/applications';
import { checkValues } from '@rollbook/contract/fields';
import type { Input } from '@rollbook/contract/operation';
import { conflict, invalid, type Member, type Tx } from '#platform';
import { contentsOf } from '../contents';
import { formOfCategory } from '../forms';
import type { ApplicationRow } from '../tables';
import { removeDocuments } from './attach-document';
import { lockOwnApplication, recordEvent, updateApplication } from './save-application';

export async function turnToStep(tx: Tx<Member>, { formStep }: Input<typeof applications.turnTo>) {
  const application = await lockOwnApplication(tx);
  if (formStep > application.formStep) await checkComplete(tx, application, formStep);
  await updateApplication(tx, application, { formStep });
}

/** Staff may have changed the form since the draft was saved, so all of it is checked again. */
export async function submitApplication(tx: Tx<Member>, shown: { declaration: string }) {
  const draft = await lockOwnApplication(tx);
  const form = await formOfCategory(tx, draft.categoryId);
  if (!form?.open) throw conflict('Go back and choose a category that is open to applications.');
  const { steps, questions, documents, declaration } = form;
  if (shown.declaration !== declaration) throw conflict('The declaration has changed. Please read it again.');

  const application = await updateApplication(tx, draft, {
    answers: await checkComplete(tx, draft),
    form: { questions, documents, declaration },
    steps,
    queuedAt: tx.now,
  });
  await recordEvent(tx, application, 'submitted');
  // Those uploaded for another category were kept until now, in case the applicant went back to it.
  await removeDocuments(tx, application.id, (slotId) => !documents.some(({ id }) => id === slotId));
}

export async function replyToRequest(tx: Tx<Member>, { note }: { note: string }) {
  const application = await lockOwnApplication(tx);
  await checkComplete(tx, application);
  await recordEvent(tx, application, 'replied', note);
}

/** Refuses unless every step before this one is complete. Gives the checked answers. */
async function checkComplete(tx: Tx, application: ApplicationRow, before: number = FORM_STEP.declaration) {
  const { questions, documents } = await contentsOf(tx, application);
  const { values, problems } = checkValues(questions, application.answers);
  if (before > FORM_STEP.category) {
    if (!application.categoryId) throw invalid({ categoryId: 'Go back and choose a category.' });
    if (problems.length > 0)
      throw invalid({ answers: `Go back and answer: ${problems.map(([{ label }]) => label).join('; ')}` });
  }
  const missing = documents.filter(({ required, file }) => required && !file).map(({ label }) => label);
  if (before > FORM_STEP.documents && missing.length > 0)
    throw invalid({ documents: `Still to upload: ${missing.join('; ')}` });
  return values;
}
