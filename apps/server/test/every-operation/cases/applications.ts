import { applications } from '@rollbook/contract/applications';
import { drawPdf, times } from '#test';
import { designCategory, draftApplication, ownApplication, sendApplication, TWO_STEPS } from '../../applying';
import { DUTY_HOLDERS, EVERYONE, SIGNED_IN } from '../personas';

const OFFICE = ['owner', 'membership'];
const REVIEWERS = [...OFFICE, 'officer', 'faculty'];
const NOT_ADMITTED = [
  ...['applicant', 'guest', 'newcomer', 'outsider', 'operator'],
  ...['faculty', 'owner', 'officer', 'retired', 'suspendedOwner', ...DUTY_HOLDERS],
];
const file = { name: 'diploma.pdf', bytes: drawPdf('Diploma') };

/** Only the applicant is given a draft. The others have none, and must not reach that one. */
const onOwnDraft = (operation, input) => ({
  operation,
  allowed: ['applicant'],
  async input(world, caller) {
    const { applicant, owner, guild } = world;
    if (caller !== applicant) return input(world);
    const { id, status } = await ownApplication(applicant);
    if (status === 'submitted') await owner.call(applications.reject, { id, step: 1, note: 'Start again.' });
    return input({ ...world, draft: await draftApplication(applicant, guild.categoryId) });
  },
});

const declarationOf = ({ draft }) => ({ declaration: draft?.declaration ?? '', agreed: true });

const onSubmitted = (operation) => ({
  operation,
  allowed: OFFICE,
  async input({ guild, secret, owner, membership, submittedId }, caller) {
    const usesItUp = caller === owner || caller === membership;
    return {
      id: usesItUp ? await sendApplication(await guild.applicant(), guild.categoryId) : submittedId,
      step: 1,
      note: operation === applications.approve ? secret('approval', OFFICE) : 'Which university?',
    };
  },
});

export const cases = [
  { operation: applications.offers, allowed: EVERYONE },
  { operation: applications.forms, allowed: REVIEWERS },
  {
    operation: applications.saveForm,
    allowed: OFFICE,
    input: ({ guild }) => ({ categoryId: guild.categoryId, open: true }),
  },

  { operation: applications.list, allowed: REVIEWERS },
  { operation: applications.export, allowed: REVIEWERS },
  { operation: applications.get, allowed: OFFICE, input: ({ submittedId }) => ({ id: submittedId }) },
  {
    operation: applications.get,
    allowed: [...OFFICE, 'faculty'],
    input: ({ atFacultyId }) => ({ id: atFacultyId }),
  },
  ...[applications.startReview, applications.approve, applications.reject, applications.requestInfo].map(
    onSubmitted,
  ),

  { operation: applications.mine, allowed: SIGNED_IN },
  {
    operation: applications.saveDetails,
    allowed: NOT_ADMITTED,
    damages: true,
    input: () => ({ name: 'Ada' }),
  },
  onOwnDraft(applications.saveAnswers, ({ guild }) => ({ categoryId: guild.categoryId })),
  onOwnDraft(applications.attach, () => ({ slotId: 'supporting', file })),
  onOwnDraft(applications.detach, () => ({ slotId: 'supporting' })),
  onOwnDraft(applications.turnTo, () => ({ formStep: 4 })),
  onOwnDraft(applications.submit, declarationOf),
  onOwnDraft(applications.reply, async ({ owner, applicant, draft }) => {
    if (!draft) return;
    await applicant.call(applications.submit, declarationOf({ draft }));
    await owner.call(applications.requestInfo, { id: draft.id, step: 1, note: 'Which university?' });
  }),
];

export async function seed(world) {
  const { guild, owner, applicant, secret } = world;
  world.submittedId = await sendApplication(await guild.applicant(), guild.categoryId, {
    answers: { background: secret('answer', OFFICE) },
  });

  const involved = ['applicant', 'faculty', ...OFFICE];
  world.atFacultyId = await sendApplication(applicant, await designCategory(guild, { steps: TWO_STEPS }), {
    details: { phone: secret('phone', ['applicant', ...OFFICE]) },
    answers: { background: secret('answer', involved) },
    files: { supporting: { ...file, name: `${secret('document', involved)}.pdf` } },
  });
  const id = world.atFacultyId;
  await owner.call(applications.approve, { id, step: 1, note: secret('approval', ['faculty', ...OFFICE]) });
  await world.faculty.call(applications.reject, { id, step: 2, note: secret('rejection', involved) });
}

export const grow = ({ guild }, rows) =>
  times(rows, async () => (await guild.applicant()).call(applications.saveDetails, { name: 'Ada' }));
