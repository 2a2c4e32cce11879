import { FORM_STEP, type applications } from '@rollbook/contract/applications';
import type { FieldDefinition, FieldValues } from '@rollbook/contract/fields';
import type { Input } from '@rollbook/contract/operation';
import { acceptValues } from '#features/members';
import { invalid, type Member, type Tx } from '#platform';
import { formOfCategory } from '../forms';
import { lockOwnApplication, updateApplication } from './save-application';

export async function saveAnswers(
  tx: Tx<Member>,
  { categoryId, answers, unfinished }: Input<typeof applications.saveAnswers>,
) {
  const application = await lockOwnApplication(tx);
  if (application.form) {
    if (categoryId !== application.categoryId)
      throw invalid({ categoryId: 'The category cannot change once an application is submitted.' });
    await updateApplication(tx, application, { answers: checked(application.form.questions, answers) });
    return;
  }

  const form = await formOfCategory(tx, categoryId);
  if (!form?.open) throw invalid({ categoryId: 'This category is not open to applications.' });
  if (!unfinished) {
    const finished = { answers: checked(form.questions, answers), formStep: FORM_STEP.documents };
    await updateApplication(tx, application, { categoryId, ...finished });
    return;
  }
  // One that arrives late, after the applicant has moved on, must not undo what they saved since.
  if (application.formStep > FORM_STEP.category) return;
  const typed = Object.entries(answers).filter(([key]) => form.questions.some(({ id }) => id === key));
  await updateApplication(tx, application, { categoryId, answers: Object.fromEntries(typed) });
}

const checked = (questions: FieldDefinition[], answers: FieldValues) =>
  acceptValues(questions, answers, (id) => `answers.${id}`);
