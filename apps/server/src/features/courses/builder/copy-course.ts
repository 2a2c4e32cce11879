import type { Input } from '@rollbook/contract/operation';
import { CourseDetails, type teaching } from '@rollbook/contract/teaching';
import { DateTime } from 'luxon';
import { listCategories } from '#features/members';
import { newId, type Member, type Tx } from '#platform';
import { classesOf } from '../classes';
import { courseCopied } from '../facts';
import { announceChange, lockCourse } from './change';
import { getPlan } from './queries';
import { scheduleClass } from './save-class';
import { createCourse } from './save-course';

export async function copyCourse(
  tx: Tx<Member>,
  { courseId: fromId, title, shiftDays }: Input<typeof teaching.copy>,
) {
  await lockCourse(tx, fromId);
  const details = CourseDetails.parse(await getPlan(tx, { courseId: fromId }));
  const categories = (await listCategories(tx)).items.map(({ id }) => id);
  // An archived course may name a category that has since been deleted.
  const categoryIds = details.categoryIds.filter((id) => categories.includes(id));
  const { id: toId } = await createCourse(tx, { ...details, title, categoryIds });
  const shift = (instant: string) =>
    DateTime.fromISO(instant, { zone: tx.community.timeZone })
      .plus({ days: shiftDays })
      .toJSDate()
      .toISOString();

  const lessons = await tx.db
    .selectFrom('lessons')
    .select(['position', 'type', 'title', 'text', 'accessibleFrom', 'fileId', 'empty', 'removed'])
    .where('courseId', '=', fromId)
    .where('removed', '=', false)
    .execute();
  const copies = lessons.map(({ accessibleFrom, ...lesson }) => ({
    ...lesson,
    id: newId(),
    courseId: toId,
    accessibleFrom: accessibleFrom && shift(accessibleFrom),
  }));
  if (copies.length > 0) await tx.db.insertInto('lessons').values(copies).execute();

  for (const held of await classesOf(tx, { courseId: fromId })) {
    const times = { startsAt: shift(held.startsAt), endsAt: shift(held.endsAt) };
    await scheduleClass(tx, { ...times, courseId: toId, title: held.title, joinUrl: held.joinUrl });
  }
  await courseCopied.publish(tx, { fromId, toId, shiftDays, shift });
  await announceChange(tx, toId);
  return { id: toId };
}
