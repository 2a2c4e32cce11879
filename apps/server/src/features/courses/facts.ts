import type { Awards } from '@rollbook/contract/credits';
import { fact } from '#platform';

/** Published once for an enrolment, perhaps by a job, in which there is no actor. */
export const courseCompleted = fact<{
  enrolmentId: string;
  courseId: string;
  title: string;
  awards: Awards;
  membershipId: string;
}>('courseCompleted');

/** Whatever belongs to a course copies itself. `shift` moves an instant on by `shiftDays`, keeping its local time. */
export const courseCopied = fact<{
  fromId: string;
  toId: string;
  shiftDays: number;
  shift: (instant: string) => string;
}>('courseCopied');

/** A draft is about to go. It never had a learner. */
export const deletingCourse = fact<{ courseId: string }>('deletingCourse');
