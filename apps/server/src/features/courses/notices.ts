import { takesPartOn } from '#features/members';
import { notify } from '#features/notifications';
import { job, newId, rowLimit, unindexed, type Tx } from '#platform';
import { ENROLLED } from './access';
import type { PartOfCourse } from './lessons';

const LEARNERS_A_BATCH = 200;

/** Sends news of a class to whoever is enrolled `at` that time, once each, unless it has lapsed by then. */
export async function tellLearners(
  tx: Tx,
  { courseId, id: classId }: PartOfCourse,
  news: Parameters<typeof notify>[2],
  { at = tx.now, lapsesAt }: { at?: string; lapsesAt?: string } = {},
) {
  const id = newId();
  await tx.db
    .insertInto('classNotices')
    .values({ id, courseId, classId, news, lapsesAt, reachedId: '' })
    .execute();
  await sendNotice.enqueue(tx, { courseId, id }, at);
}

/** Takes back whatever about the class has not gone out yet, its reminder above all. */
export const recallNotices = ({ db }: Tx, { courseId, id: classId }: PartOfCourse) =>
  db
    .deleteFrom('classNotices')
    .where((eb) => eb.and({ courseId, classId }))
    .execute();

export const sendNotice = job('tell the learners of a course', {}, async (ctx, notice: PartOfCourse) => {
  await ctx.transaction(async (tx) => {
    if (await tellSome(tx, notice)) await sendNotice.enqueue(tx, notice);
  });
});

/** Says whether there is more to do. */
async function tellSome(tx: Tx, { courseId, id }: PartOfCourse) {
  const key = { courseId, id };
  const notice = await tx.db
    .selectFrom('classNotices')
    .selectAll()
    .where((eb) => eb.and(key))
    .forUpdate()
    .executeTakeFirst();
  if (!notice) return false;

  const learners = await tx.db
    .selectFrom('enrolments')
    .innerJoin('courses', 'courses.id', 'courseId')
    .innerJoin('memberships', 'memberships.id', 'membershipId')
    .select(['enrolments.id', 'membershipId'])
    .where('courseId', '=', courseId)
    .where('courses.status', '=', 'published')
    .where(unindexed('state'), 'in', ENROLLED)
    .where(takesPartOn(tx.today))
    .where('enrolments.id', '>', notice.reachedId)
    .orderBy('enrolments.id')
    .limit(rowLimit(LEARNERS_A_BATCH))
    .execute();
  const reachedId = learners.at(-1)?.id;
  if (!reachedId || (notice.lapsesAt && notice.lapsesAt <= tx.now)) {
    await tx.db
      .deleteFrom('classNotices')
      .where((eb) => eb.and(key))
      .execute();
    return false;
  }
  await notify(
    tx,
    learners.map(({ membershipId }) => membershipId),
    notice.news,
  );
  await tx.db
    .updateTable('classNotices')
    .set({ reachedId })
    .where((eb) => eb.and(key))
    .execute();
  return true;
}
