import type { CourseStatus, EnrolmentState, LessonType } from '@rollbook/contract/courses';
import type { Awards } from '@rollbook/contract/credits';
import type { ColumnType, Selectable } from 'kysely';
import type { notify } from '#features/notifications';
import type { CommunityRow, Json, Tables } from '#platform';

export type CourseRow = Selectable<Tables['courses']>;
export type LessonRow = Selectable<Tables['lessons']>;
export type ClassRow = Selectable<Tables['liveClasses']>;
export type EnrolmentRow = Selectable<Tables['enrolments']>;

declare module '#platform' {
  interface Tables {
    courses: CommunityRow & {
      id: string;
      title: string;
      sortTitle: string;
      summary: string;
      description: string;
      status: CourseStatus;
      categoryIds: Json<string[]>;
      price: number;
      credits: ColumnType<Awards, Awards | undefined, Awards>;
      termsId: string;
      /** Changes with its lessons and classes. See `outlinesOf`. */
      revision: string;
      /** The latest run of `recheckCourse`. Earlier ones stop. */
      recheckId: string;
      lessonCount: number;
      ratingCount: number;
      ratingSum: number;
    };
    /** Every wording that a course's terms have had. */
    courseTerms: CommunityRow & { id: string; courseId: string; text: string };
    courseFaculty: CommunityRow & { courseId: string; membershipId: string };
    /** Copies of a course share their files. */
    lessons: CommunityRow & {
      id: string;
      courseId: string;
      position: number;
      type: LessonType;
      title: string;
      text: string;
      accessibleFrom: string | null;
      fileId: string | null;
      empty: boolean;
      removed: boolean;
    };
    liveClasses: CommunityRow & {
      id: string;
      courseId: string;
      title: string;
      startsAt: string;
      endsAt: string;
      joinUrl: string;
      sequence: number;
      /** Its recording. */
      fileId: string | null;
    };
    /** News on its way to a course's learners. It has reached the enrolments up to `reachedId`. */
    classNotices: CommunityRow & {
      id: string;
      courseId: string;
      classId: string;
      news: Json<Parameters<typeof notify>[2]>;
      lapsesAt: string | null;
      reachedId: string;
    };
    /** One for each person and course, kept for good: leaving and coming back use the same row. */
    enrolments: CommunityRow & {
      id: string;
      courseId: string;
      membershipId: string;
      state: EnrolmentState;
      termsId: string | null;
      termsAcceptedAt: string | null;
      billId: string | null;
      enrolledAt: string;
      completedAt: string | null;
      lastActiveAt: string;
      lastLessonId: string | null;
      completedLessonIds: Json<string[]>;
      /** These four follow from the lessons and the coursework, and are kept here to count and filter by. */
      stepsDone: number;
      stepsTotal: number;
      waiting: number;
      stuckFrom: string | null;
    };
    ratings: CommunityRow & {
      id: string;
      courseId: string;
      membershipId: string;
      stars: number;
      comment: string;
      at: string;
    };
  }
}
