import { DOCUMENTS } from '@rollbook/contract/files';
import { savePlan } from '#features/dues';
import { storeFile } from '#features/files';
import { fold, type Context, type Member } from '#platform';
import { attachDocument } from '../../src/features/applications/commands/attach-document';
import { decide } from '../../src/features/applications/commands/decide-step';
import { saveAnswers } from '../../src/features/applications/commands/save-answers';
import { saveDetails } from '../../src/features/applications/commands/save-details';
import { submitApplication } from '../../src/features/applications/commands/submit-application';
import { saveForm } from '../../src/features/applications/forms';
import { getOwnApplication } from '../../src/features/applications/own';
import type { Runtime } from '../../src/platform/runtime';
import { addUser } from '../builders';
import { nameOf } from '../names';
import { drawPdf, drawPortrait } from '../pictures';
import { ANSWERS, CHARTERED_FORM, STUDENT_FORM } from './application-forms';
import type { Demo } from './roll';
import { visitsTo } from './visit';

interface Story {
  daysAgo: number;
  category: 'chartered' | 'student';
  /** One for each step, a day apart. Left out, the application stays a draft. */
  decisions?: Parameters<typeof decide>[0][];
}

/** The first is that of `applicant@`. */
const STORIES: Story[] = [
  { daysAgo: 4, category: 'chartered', decisions: ['approved'] },
  { daysAgo: 0.1, category: 'chartered', decisions: [] },
  { daysAgo: 1, category: 'student', decisions: [] },
  { daysAgo: 2, category: 'chartered', decisions: [] },
  { daysAgo: 3, category: 'student' },
  { daysAgo: 6, category: 'chartered', decisions: ['approved'] },
  { daysAgo: 8, category: 'chartered', decisions: ['info_requested'] },
  { daysAgo: 11, category: 'chartered' },
  { daysAgo: 13, category: 'student', decisions: ['approved'] },
  { daysAgo: 17, category: 'chartered', decisions: ['approved', 'approved'] },
  { daysAgo: 22, category: 'chartered', decisions: ['approved', 'rejected'] },
  { daysAgo: 26, category: 'student' },
];

const NOTES = {
  approved: 'Documents seen and in order.',
  info_requested: 'Please send a letter from your employer that confirms your years in practice.',
  rejected: 'We need to see more work for which you were responsible. Do apply again next year.',
};

export async function seedApplications({ ctx, categories, people }: Demo, runtime: Runtime) {
  await ctx.transaction(async (tx) => {
    await saveForm(tx, { categoryId: categories.chartered, ...CHARTERED_FORM });
    await saveForm(tx, { categoryId: categories.student, ...STUDENT_FORM });
    await saveForm(tx, { categoryId: categories.fellow, open: false });
    const academicYear = { kind: 'fixed', months: 12, anchor: '09-01', rollover: '06-01' } as const;
    await savePlan(tx, { categoryId: categories.student, period: academicYear });
  });

  const visit = visitsTo(ctx, runtime);
  for (const [index, { daysAgo, category, decisions }] of STORIES.entries()) {
    const userId = index === 0 ? people.applicant.userId : await addApplicant(ctx, nameOf(300 + index));
    await start(await visit(userId, daysAgo), index);
    const own = await visit(userId, daysAgo);
    await own.transaction((tx) =>
      saveAnswers(tx, { categoryId: categories[category], answers: ANSWERS, unfinished: false }),
    );
    if (!decisions) continue;

    const id = await submit(own, index);
    for (const [at, decision] of decisions.entries()) {
      const approver = await visit((at === 0 ? people.staff : people.faculty).userId, daysAgo - at - 1);
      await approver.transaction((tx) => decide(decision)(tx, { id, step: at + 1, note: NOTES[decision] }));
    }
  }
}

const addApplicant = (ctx: Context, name: string) =>
  ctx.transaction((tx) => addUser(tx, { name, email: `${fold(name).replace(/[^a-z]+/g, '.')}@example.org` }));

const start = (ctx: Context<Member>, index: number) =>
  ctx.transaction((tx) =>
    saveDetails(tx, {
      name: tx.actor.user.name,
      phone: `+44 20 7946 0${100 + index}`,
      address: `${12 + index} Viaduct Road\nNorthgate`,
    }),
  );

async function submit(ctx: Context<Member>, index: number) {
  const { application } = await getOwnApplication(ctx);
  if (!application) throw new Error('There is no draft to submit');
  for (const { id: slotId, label, required } of application.documents) {
    const [name, bytes] = required
      ? [
          'certificate.pdf',
          drawPdf('University of Northgate', label, 'Master of Engineering, Civil Engineering'),
        ]
      : ['passport.jpg', await drawPortrait(8 + index)];
    const file = await storeFile(ctx, name, bytes, { kinds: DOCUMENTS });
    await ctx.transaction((tx) => attachDocument(tx, { slotId }, file));
  }
  await ctx.transaction((tx) => submitApplication(tx, application));
  return application.id;
}
