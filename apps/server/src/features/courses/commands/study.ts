import { forbidden, found, type Member, type Tx } from '#platform';
import type { PartOfCourse } from '../lessons';
import { openToLearn } from '../open';
import { outlineOf } from '../outline';
import { isLocked } from '../progress';
import { lockEnrolment, takeStock } from './check-completion';

async function sitDownTo(tx: Tx<Member>, { courseId, id }: PartOfCourse) {
  const { lessons } = await outlineOf(tx, await openToLearn(tx, courseId));
  if (isLocked(found(lessons.find((lesson) => lesson.id === id)), tx.now))
    throw forbidden('This lesson is not available yet.');
  return found(await lockEnrolment(tx, { courseId, membershipId: tx.actor.membership.id }));
}

export async function openLesson(tx: Tx<Member>, lesson: PartOfCourse) {
  await takeStock(tx, { ...(await sitDownTo(tx, lesson)), lastLessonId: lesson.id, lastActiveAt: tx.now });
}

export async function finishLesson(tx: Tx<Member>, lesson: PartOfCourse) {
  const enrolment = await sitDownTo(tx, lesson);
  const completedLessonIds = [...new Set([...enrolment.completedLessonIds, lesson.id])];
  // There is nothing left to continue in it.
  const lastLessonId = enrolment.lastLessonId === lesson.id ? null : enrolment.lastLessonId;
  return {
    completed: await takeStock(tx, { ...enrolment, completedLessonIds, lastLessonId, lastActiveAt: tx.now }),
  };
}
