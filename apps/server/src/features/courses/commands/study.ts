import { forbidden, found, type Member, type Tx } from '#platform';
import type { PartOfCourse } from '../lessons';
import { openToLearn } from '../open';
import { outlineOf } from '../outline';
import { isLocked } from '../progress';
import { lockEnrolment, takeStock, updateEnrolment } from './check-completion';

async function sitDownTo(tx: Tx<Member>, { courseId, id }: PartOfCourse) {
  const { lessons } = await outlineOf(tx, await openToLearn(tx, courseId));
  if (isLocked(found(lessons.find((lesson) => lesson.id === id)), tx.now))
    throw forbidden('This lesson is not available yet.');
  return found(await lockEnrolment(tx, { courseId, membershipId: tx.actor.membership.id }));
}

export async function openLesson(tx: Tx<Member>, lesson: PartOfCourse) {
  const { id } = await sitDownTo(tx, lesson);
  await takeStock(tx, await updateEnrolment(tx, id, { lastLessonId: lesson.id, lastActiveAt: tx.now }));
}

export async function finishLesson(tx: Tx<Member>, lesson: PartOfCourse) {
  const { id, completedLessonIds, lastLessonId } = await sitDownTo(tx, lesson);
  const enrolment = await updateEnrolment(tx, id, {
    completedLessonIds: [...new Set([...completedLessonIds, lesson.id])],
    // There is nothing left to continue in it.
    lastLessonId: lastLessonId === lesson.id ? null : lastLessonId,
    lastActiveAt: tx.now,
  });
  return { completed: await takeStock(tx, enrolment) };
}
