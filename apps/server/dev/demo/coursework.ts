import { addToDay } from '@rollbook/contract/calendar';
import { DOCUMENTS } from '@rollbook/contract/files';
import { keepLoose, storeFile } from '#features/files';
import { later, type Context, type Member } from '#platform';
import { evaluate } from '../../src/features/activities/commands/evaluate';
import { addEntry } from '../../src/features/activities/commands/log-book';
import { createActivity } from '../../src/features/activities/commands/plan';
import { submit } from '../../src/features/activities/commands/submit';
import { answer, ask } from '../../src/features/questions/commands/write';
import { drawPdf } from '../pictures';

const SITE_VISITS = [
  { daysAgo: 30, hours: 3.5, text: 'Walked the deck of Mill Lane bridge, and photographed both joints.' },
  {
    daysAgo: 16,
    hours: 6,
    text: 'Sounded the soffit from the platform. Two hollow patches near the north pier.',
  },
  { daysAgo: 4, hours: 2.25, text: 'Measured the movement of the bearings at dawn and at noon.' },
];
const QUESTIONS = [
  {
    text: 'How wide must a crack be before I record it?',
    reply:
      'Record all that you can see from arm’s length, and measure those over 0.3 mm. Change matters more than width.',
  },
  { text: 'May drone photographs stand in for a close look at the bearings?' },
  { text: 'Do hours on a culvert count toward the site log?' },
];

/** Gives a course work in every state, and some talk. `keeper` has a log book under way. */
export async function seedCoursework(
  teacher: Context<Member>,
  courseId: string,
  keeper: Context<Member>,
  others: Context<Member>[],
) {
  const shared = { courseId, maxScore: 100 };
  const { report, log } = await teacher.transaction(async (tx) => ({
    report: await createActivity(tx, {
      ...shared,
      kind: 'assignment',
      title: 'Report on one defect',
      instructions:
        'Choose a defect that you have seen yourself. In **two pages**, give:\n\n- its place and extent\n- its likely cause\n- what you would do, and when',
      dueAt: later(tx.now, { days: 17 }).replace(/:.*/, ':00:00.000Z'),
      hoursNeeded: 0,
    }),
    log: await createActivity(tx, {
      ...shared,
      kind: 'logbook',
      title: 'Site log',
      instructions: 'Note each supervised inspection on the day.',
      dueAt: null,
      hoursNeeded: 20,
    }),
  }));

  for (const { daysAgo, ...entry } of SITE_VISITS) {
    const day = addToDay(keeper.today, { days: -daysAgo });
    await keeper.transaction((tx) => addEntry(tx, { ...entry, day, activityId: log.id, files: [] }));
  }
  for (const [index, { text, reply }] of QUESTIONS.entries()) {
    const learner = others[index];
    if (!learner) return;
    const file = await storeFile(learner, 'Report.pdf', drawPdf('A seized bearing', 'Mill Lane bridge'), {
      kinds: DOCUMENTS,
    });
    const { work, question } = await learner.transaction(async (tx) => ({
      work: await submit(tx, { activityId: report.id, text: '', files: [await keepLoose(tx, file)] }),
      question: await ask(tx, { courseId, text, files: [] }),
    }));
    if (!reply) continue;
    await teacher.transaction(async (tx) => {
      await answer(tx, { ...question, text: reply, files: [] });
      await evaluate(tx, {
        ...work,
        status: 'passed',
        score: 84,
        feedback: 'Clear, and the cause is well argued.',
      });
    });
  }
}
