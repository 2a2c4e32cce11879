import { isInAudience } from '@rollbook/contract/audience';
import type { EnrolmentState } from '@rollbook/contract/courses';
import { either, hasDuty, hasDutyEverywhere, isFaculty, type Member } from '#platform';
import type { CourseRow } from './tables';

/** They build and teach every course. */
export const runsLearning = hasDutyEverywhere('learning');
/** They may start a course, and teach those that name them. */
export const mayTeach = either(isFaculty, hasDuty('learning'));

export const ENROLLED: EnrolmentState[] = ['learning', 'completed'];

type Place = Pick<CourseRow, 'status' | 'categoryIds'> & {
  /** Of the actor's enrolment. */
  state: EnrolmentState | null;
  /** The actor's id, if the course names them. */
  facultyId: string | null;
};

export const audienceOf = ({ categoryIds }: Pick<CourseRow, 'categoryIds'>) => ({
  categoryIds,
  chapterIds: [],
});

export function permissionsIn(actor: Member, course: Place) {
  const { status, state } = course;
  const teach = runsLearning(actor) || (course.facultyId !== null && mayTeach(actor));
  const isEnrolled = state !== null && ENROLLED.includes(state);
  const isOpen = status === 'published';
  const isAwaited = state === 'invited' || state === 'unpaid';
  const isWelcome = isOpen && (isAwaited || isInAudience(audienceOf(course), actor.membership));
  return {
    teach,
    build: teach && status !== 'archived',
    see: teach || isEnrolled || isWelcome,
    enrol: isWelcome && !isEnrolled && state !== 'unpaid',
    read: teach || isEnrolled,
    learn: isOpen && isEnrolled,
    leave: isOpen && (isAwaited || state === 'learning'),
    rate: isOpen && state === 'completed',
  };
}
