import type { Feature } from '#platform';
import { rechecking } from './commands/check-completion';
import { cancelUnpaidFees, followBills } from './commands/fees';
import createCourses from './migrations/0141-courses';
import addCourseCredits from './migrations/0163-course-credits';
import { sendNotice } from './notices';
import { provisions } from './provisions';
import { routes, topics } from './routes';

export const coursesFeature: Feature = {
  section: 'courses',
  migrations: [createCourses, addCourseCredits],
  routes,
  topics,
  jobs: [rechecking, sendNotice, cancelUnpaidFees],
  provides: [...provisions, ...followBills],
};

export { learningNews } from './news';

// What the features above build on.
export { ENROLLED, mayTeach } from './access';
export { openToBuild } from './builder/change';
export { checkCompletion, lockEnrolment, recheckCourse } from './commands/check-completion';
export { coursework } from './coursework';
export { courseCompleted, courseCopied, deletingCourse } from './facts';
export { isTaughtBy } from './faculty';
export { checkNotArchived, openToLearn, openToRead, openToTeach, readersAmong, teachersOf } from './open';
