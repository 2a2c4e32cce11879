import { checkNotArchived, lockEnrolment, openToLearn, openToRead, openToTeach } from '#features/courses';
import { conflict, forbidden, found, prepared, type Member, type Reader, type Tx } from '#platform';
import { attemptsOf } from './work';

const readActivity = prepared((db, { id }: { id: string }) =>
  db.selectFrom('activities').selectAll().where('id', '=', id),
);

export const findActivity = async (ctx: Reader, id: string) => found((await readActivity(ctx, { id }))[0]);

// Each of these loads and authorizes in one step.

export async function openOwnWork(ctx: Reader<Member>, activityId: string, openCourse = openToRead) {
  const activity = await findActivity(ctx, activityId);
  const course = await openCourse(ctx, activity.courseId);
  return { activity, course, key: { activityId, membershipId: ctx.actor.membership.id } };
}

/** For a learner who is about to write in their log book, or to hand something in. */
export async function openToWork(tx: Tx<Member>, activityId: string) {
  const opened = await openOwnWork(tx, activityId, openToLearn);
  await lockEnrolment(tx, { courseId: opened.course.id, membershipId: opened.key.membershipId });
  const attempts = await attemptsOf(tx, opened.key);
  if (opened.activity.removed) throw conflict('This activity is no longer part of the course.');
  if (attempts[0]?.status === 'submitted')
    throw conflict('Your work is with the faculty. Wait for their answer.');
  if (attempts[0]?.status === 'passed') throw conflict('You have passed this activity already.');
  return { ...opened, attempts };
}

const selectSubmission = ({ db }: Reader, id: string) =>
  db.selectFrom('submissions').selectAll().where('id', '=', id);

/** For the faculty of its course or, with `orOwn`, its learner too. */
export async function openSubmission(ctx: Reader<Member>, id: string, { orOwn = false } = {}) {
  const submission = found(await selectSubmission(ctx, id).executeTakeFirst());
  const { activityId, membershipId, courseId } = submission;
  const isOwn = membershipId === ctx.actor.membership.id;
  const course = await (orOwn && isOwn ? openToRead : openToTeach)(ctx, courseId);
  const activity = await findActivity(ctx, activityId);
  return { submission, activity, course, isOwn, key: { activityId, membershipId } };
}

export async function openToEvaluate(tx: Tx<Member>, id: string) {
  await selectSubmission(tx, id).clearSelect().select('id').forNoKeyUpdate().execute();
  const opened = await openSubmission(tx, id);
  checkNotArchived(opened.course);
  if (opened.isOwn) throw forbidden('Someone else must evaluate your own work.');
  if (opened.submission.status !== 'submitted') throw conflict('This work has been evaluated already.');
  return opened;
}
