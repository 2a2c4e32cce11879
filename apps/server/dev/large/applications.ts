import type { ApplicationStatus } from '@rollbook/contract/applications';
import { updateMembership } from '#features/members';
import { ANSWERS, CHARTERED_FORM } from '../demo/application-forms';
import { insertRows } from './insert-rows';
import type { Association, Part } from './roll';

const UNFINISHED: ApplicationStatus[] = ['draft', 'submitted', 'in_review', 'rejected', 'info_requested'];

export const facultyOf = ({ active }: Association) => active.slice(0, 30);

/** Everyone on the roll once applied. Among the latest, and here and there before, some are not approved. */
export const generateApplications: Part = async (association) => {
  const { ctx, random, people } = association;
  const { steps, questions, documents, declaration } = CHARTERED_FORM;
  const form = { questions, documents, declaration };
  const applications = people.map(({ id, categoryId, createdAt }, index) => {
    const status = random.chance(index > people.length * 0.9 ? 0.8 : 0.15)
      ? random.pick(UNFINISHED)
      : 'approved';
    const currentStep = { submitted: 1, info_requested: 1, in_review: 2 }[status as string] ?? null;
    return {
      id,
      membershipId: id,
      categoryId,
      status,
      formStep: 3,
      currentStep,
      waitingFor: currentStep && status !== 'info_requested' ? steps[currentStep - 1]?.approverRole : null,
      reachedFaculty: status === 'approved' || currentStep === 2,
      createdAt,
      queuedAt: createdAt,
      decidedAt: status === 'approved' || status === 'rejected' ? createdAt : null,
      answers: ANSWERS,
      ...(status === 'draft' ? { steps: [], form: null } : { steps, form }),
    };
  });
  await insertRows(ctx, 'applications', applications);
  for (const { id } of facultyOf(association))
    await ctx.transaction((tx) => updateMembership(tx, id, { role: 'faculty' }));
};
