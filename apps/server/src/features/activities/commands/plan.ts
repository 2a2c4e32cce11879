import { ACTIVITY_LIMITS, type activities, type PlannedActivity } from '@rollbook/contract/activities';
import { courseTopic } from '@rollbook/contract/courses';
import type { Input } from '@rollbook/contract/operation';
import { openToBuild, recheckCourse } from '#features/courses';
import { conflict, newId, rowLimit, type Member, type Tx } from '#platform';
import { findActivity } from '../open';
import { activitiesOf } from '../queries';

async function announce(tx: Tx, courseId: string) {
  await recheckCourse(tx, courseId);
  tx.hint(courseTopic(courseId));
}

export async function createActivity(tx: Tx<Member>, details: Input<typeof activities.create>) {
  await openToBuild(tx, details.courseId);
  if ((await activitiesOf(tx, details.courseId)).length >= ACTIVITY_LIMITS.inACourse)
    throw conflict(`A course has at most ${ACTIVITY_LIMITS.inACourse} activities.`);
  const id = newId();
  await tx.db
    .insertInto('activities')
    .values({ ...details, id, removed: false })
    .execute();
  await announce(tx, details.courseId);
  return { id };
}

export async function changeActivity(
  tx: Tx<Member>,
  { activityId, ...changes }: { activityId: string } & Partial<PlannedActivity>,
) {
  const { courseId } = await findActivity(tx, activityId);
  await openToBuild(tx, courseId);
  await tx.db.updateTable('activities').set(changes).where('id', '=', activityId).execute();
  await announce(tx, courseId);
}

/** It is deleted only where nobody has begun any work on it. */
export async function removeActivity(tx: Tx<Member>, { activityId }: { activityId: string }) {
  await changeActivity(tx, { activityId, removed: true });
  for (const table of ['submissions', 'logEntries'] as const) {
    const work = tx.db.selectFrom(table).select('id').where('activityId', '=', activityId);
    if (await work.limit(rowLimit(1)).executeTakeFirst()) return;
  }
  await tx.db.deleteFrom('activities').where('id', '=', activityId).execute();
}
