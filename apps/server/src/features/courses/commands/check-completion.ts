import type { Updateable } from 'kysely';
import { hintAbout, logActivity } from '#features/members';
import { notify } from '#features/notifications';
import { asJson, found, job, newId, prepared, rowLimit, type Tables, type Tx } from '#platform';
import { tasksOf } from '../coursework';
import { courseCompleted } from '../facts';
import { outlineOf } from '../outline';
import { figuresOf } from '../progress';
import type { EnrolmentRow } from '../tables';

const ENROLMENTS_A_BATCH = 100;

export interface LearnerInCourse {
  courseId: string;
  membershipId: string;
}

const readLocked = prepared((db, key: { courseId: string; membershipId: string }) =>
  db
    .selectFrom('enrolments')
    .selectAll()
    .where('membershipId', '=', key.membershipId)
    .where('courseId', '=', key.courseId)
    .forNoKeyUpdate(),
);

/** Whatever changes a learner's progress takes turns here. */
export const lockEnrolment = async (tx: Tx, { courseId, membershipId }: LearnerInCourse) =>
  (await readLocked(tx, { courseId, membershipId }))[0];

export const updateEnrolment = ({ db }: Tx, id: string, changes: Updateable<Tables['enrolments']>) =>
  db.updateTable('enrolments').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();

/**
 * Call after writing any change to one learner's coursework: a submission, a pass, a revision. It brings their progress
 * up to date, and says whether this completed the course. Of two transactions that finish it together, the second waits
 * for the first here and then sees its work, so exactly one of them completes it.
 */
export async function checkCompletion(tx: Tx, learner: LearnerInCourse) {
  const enrolment = await lockEnrolment(tx, learner);
  return enrolment ? takeStock(tx, { ...enrolment, lastActiveAt: tx.now }) : false;
}

const readCourse = prepared((db, { id }: { id: string }) =>
  db.selectFrom('courses').select(['id', 'title', 'status', 'revision', 'credits']).where('id', '=', id),
);

type Stock = Pick<EnrolmentRow, 'id' | 'lastActiveAt' | 'lastLessonId' | 'completedLessonIds'> &
  ReturnType<typeof figuresOf>;

const saveStock = prepared((db, { id, ...stock }: Stock) =>
  db.updateTable('enrolments').set(stock).where('id', '=', id),
);

/** The same for an enrolment that is already locked. It also saves what the learner has opened and done. */
export async function takeStock(tx: Tx, enrolment: EnrolmentRow) {
  const { id, courseId, membershipId, completedLessonIds, lastLessonId, lastActiveAt, state } = enrolment;
  const course = found((await readCourse(tx, { id: courseId }))[0]);
  const { lessons } = await outlineOf(tx, course);
  const tasks = await tasksOf(tx, [courseId], membershipId);
  const figures = figuresOf({ lessons, tasks, completedLessonIds }, lastActiveAt);
  await saveStock(tx, {
    id,
    lastActiveAt,
    lastLessonId,
    completedLessonIds: asJson(completedLessonIds),
    ...figures,
  });

  const hasDoneAll = figures.stepsTotal > 0 && figures.stepsDone === figures.stepsTotal;
  if (!hasDoneAll || state !== 'learning' || course.status !== 'published') return false;
  await updateEnrolment(tx, id, { state: 'completed', completedAt: tx.now });
  await logActivity(tx, membershipId, 'Completed a course', { detail: course.title });
  await courseCompleted.publish(tx, {
    enrolmentId: id,
    courseId,
    title: course.title,
    awards: course.credits,
    membershipId,
  });
  await notify(tx, membershipId, {
    type: 'course.completed',
    title: `You completed ${course.title}`,
    body: 'Well done. How would you rate it?',
    path: ['courses', courseId],
  });
  hintAbout(tx, membershipId);
  return true;
}

/** Call once a course asks for more or less than it did. A job takes stock of every learner who has not completed it. */
export async function recheckCourse(tx: Tx, courseId: string) {
  const recheckId = newId();
  await tx.db.updateTable('courses').set({ recheckId }).where('id', '=', courseId).execute();
  await rechecking.enqueue(tx, { courseId, recheckId, afterId: '' });
}

interface Batch {
  courseId: string;
  recheckId: string;
  afterId: string;
}

export const rechecking = job("take stock of a course's learners", {}, (ctx, batch: Batch) =>
  ctx.transaction((tx) => recheckSome(tx, batch)),
);

async function recheckSome(tx: Tx, { courseId, recheckId, afterId }: Batch): Promise<void> {
  const isLatest = await tx.db
    .selectFrom('courses')
    .select('id')
    .where((eb) => eb.and({ id: courseId, recheckId }))
    .executeTakeFirst();
  if (!isLatest) return;
  const enrolments = await tx.db
    .selectFrom('enrolments')
    .selectAll()
    .where('courseId', '=', courseId)
    .where('id', '>', afterId)
    .where((eb) => eb('state', 'not in', ['completed', 'withdrawn']).or('waiting', '>', 0))
    .orderBy('id')
    .limit(rowLimit(ENROLMENTS_A_BATCH))
    .forNoKeyUpdate()
    .execute();
  for (const enrolment of enrolments) await takeStock(tx, enrolment);
  const last = enrolments.at(-1);
  if (last) await rechecking.enqueue(tx, { courseId, recheckId, afterId: last.id });
}
