import { z } from 'zod';
import { CourseStatus, EnrolmentState, LessonContent, LessonType, Ratings, Steps } from './courses';
import { Awards } from './credits';
import { exportOf } from './exports';
import { Person } from './members';
import { Amount } from './money';
import { operations } from './operation';
import { markdown } from './rich-text';
import {
  Created,
  Id,
  Instant,
  line,
  Moment,
  Named,
  optionalLine,
  PageInput,
  pageOf,
  prose,
  Search,
} from './schemas';

export const COURSE_LIMITS = { lessons: 300, classes: 200, faculty: 50, enrolledAtOnce: 200 };
export const STUCK_AFTER_DAYS = 14;

export const CourseDetails = z.object({
  title: line(200),
  summary: optionalLine(300),
  description: prose(5000),
  terms: prose(20_000).min(1),
  price: Amount,
  credits: Awards.describe('Granted on completion.'),
  categoryIds: z.array(Id).max(500).describe('Who may enrol. Empty for everyone.'),
  facultyIds: z.array(Id).max(COURSE_LIMITS.faculty),
});

const PlannedLesson = z.object({
  id: Id,
  title: z.string(),
  type: LessonType,
  accessibleFrom: Instant.nullable(),
  empty: z.boolean().describe('It lacks its text, file or video, so learners do not see it.'),
  removed: z.boolean(),
});
export type PlannedLesson = z.infer<typeof PlannedLesson>;

export const CoursePlan = CourseDetails.extend({
  id: Id,
  status: CourseStatus,
  faculty: z.array(Person),
  lessons: z.array(PlannedLesson),
  can: z.object({ edit: z.boolean(), publish: z.boolean(), archive: z.boolean(), remove: z.boolean() }),
});
export type CoursePlan = z.infer<typeof CoursePlan>;

export const LessonPlan = PlannedLesson.extend({ ...LessonContent.shape, text: z.string() });
export type LessonPlan = z.infer<typeof LessonPlan>;

const LessonChanges = z
  .object({ title: line(200), text: markdown(50_000), accessibleFrom: Moment.nullable(), videoId: Id })
  .partial();

const ClassInput = z
  .object({
    title: line(200),
    startsAt: Moment,
    endsAt: Moment,
    joinUrl: line(2000).pipe(
      z.url({ protocol: /^https?$/, error: 'Enter a link that starts with https:// or http://.' }),
    ),
  })
  .refine(({ startsAt, endsAt }) => startsAt < endsAt, {
    path: ['endsAt'],
    error: 'A class must end after it starts.',
  });

export const CourseFigures = z.object({
  id: Id,
  title: z.string(),
  status: CourseStatus,
  enrolled: z.number(),
  completed: z.number(),
  progress: z.number().describe('The mean share of the course that its learners have done, from 0 to 1.'),
  stuck: z.number(),
  waiting: z.number().describe('Learners whose work waits for evaluation.'),
  ratings: Ratings,
});
export type CourseFigures = z.infer<typeof CourseFigures>;

export const Learner = z.object({
  id: Id.describe('Of the enrolment.'),
  person: Person,
  course: z.object({ id: Id, title: z.string() }),
  state: EnrolmentState,
  progress: Steps,
  stuck: z.boolean(),
  waiting: z.number(),
  stars: z.number().nullable(),
  enrolledAt: Instant,
  lastActiveAt: Instant,
  can: z.object({ withdraw: z.boolean() }),
});
export type Learner = z.infer<typeof Learner>;

export const LearnerFilter = z.object({
  courseId: Id.optional(),
  membershipId: Id.optional(),
  q: Search.optional(),
  only: z
    .enum([...EnrolmentState.options, 'enrolled', 'stuck', 'waiting'])
    .optional()
    .describe('`enrolled` is those learning and those who have completed.'),
});
export type LearnerFilter = z.infer<typeof LearnerFilter>;

const COURSE = '/c/:slug/teaching/courses/:courseId';

export const teaching = operations('teaching', {
  overview: {
    method: 'GET',
    path: '/c/:slug/teaching/courses',
    summary: 'The courses that I teach, newest first, with their figures',
    input: PageInput.extend({ status: CourseStatus.optional() }),
    output: pageOf(CourseFigures),
  },
  titles: {
    method: 'GET',
    path: '/c/:slug/teaching/titles',
    summary: 'The courses that I teach, by title',
    output: pageOf(Named),
  },
  exportOverview: exportOf('/c/:slug/teaching/courses', { status: CourseStatus.optional() }),
  exportLearners: exportOf('/c/:slug/teaching/learners', LearnerFilter.shape),
  learners: {
    method: 'GET',
    path: '/c/:slug/teaching/learners',
    summary: 'The enrolments in the courses that I teach: the newest first, or the longest stuck',
    input: PageInput.extend(LearnerFilter.shape),
    output: pageOf(Learner),
  },
  teachers: {
    method: 'GET',
    path: '/c/:slug/teaching/teachers',
    summary: "Those who can be named as a course's faculty",
    output: pageOf(Person),
  },
  candidates: {
    method: 'GET',
    path: '/c/:slug/teaching/candidates',
    summary: 'Members who can be enrolled by hand, by name',
    input: PageInput.extend({ q: Search.default('') }),
    output: pageOf(Person),
  },
  create: {
    method: 'POST',
    path: '/c/:slug/teaching/courses',
    summary: 'Start a course, as a draft',
    input: CourseDetails.partial().required({ title: true }),
    output: Created,
  },
  get: { method: 'GET', path: COURSE, summary: 'A course as its builder shows it', output: CoursePlan },
  update: {
    method: 'PATCH',
    path: COURSE,
    summary: "Change a course's details",
    input: CourseDetails.partial(),
  },
  remove: { method: 'DELETE', path: COURSE, summary: 'Delete a draft' },
  publish: { method: 'POST', path: `${COURSE}/publish`, summary: 'Open a draft or an archived course' },
  archive: { method: 'POST', path: `${COURSE}/archive`, summary: 'Make a course read-only, and close it' },
  copy: {
    method: 'POST',
    path: `${COURSE}/copy`,
    summary: 'Copy a course as a draft, without its learners and with its dates moved on',
    input: z.object({ title: line(200), shiftDays: z.int().min(0).max(3660).default(364) }),
    output: Created,
  },
  addLesson: {
    method: 'POST',
    path: `${COURSE}/lessons`,
    summary: 'Add a lesson at the end',
    input: LessonChanges.extend({ title: line(200), type: LessonType }),
    output: Created,
  },
  lesson: {
    method: 'GET',
    path: `${COURSE}/lessons/:id`,
    summary: 'A lesson as its editor shows it',
    output: LessonPlan,
  },
  updateLesson: {
    method: 'PATCH',
    path: `${COURSE}/lessons/:id`,
    summary: 'Change a lesson',
    input: LessonChanges,
  },
  attachFile: {
    method: 'PUT',
    path: `${COURSE}/lessons/:id/file`,
    summary: "Set or replace a file lesson's file",
    transfer: 'upload',
  },
  moveLesson: {
    method: 'PUT',
    path: `${COURSE}/lessons/:id/position`,
    summary: 'Move a lesson to a place in the order, counted from 0',
    input: z.object({ position: z.int().min(0) }),
  },
  removeLesson: {
    method: 'DELETE',
    path: `${COURSE}/lessons/:id`,
    summary: 'Remove a lesson; where the course has learners it can be restored',
  },
  restoreLesson: {
    method: 'POST',
    path: `${COURSE}/lessons/:id/restore`,
    summary: 'Bring a removed lesson back',
  },
  addClass: {
    method: 'POST',
    path: `${COURSE}/classes`,
    summary: 'Schedule a live class',
    input: ClassInput,
    output: Created,
  },
  updateClass: {
    method: 'PUT',
    path: `${COURSE}/classes/:id`,
    summary: 'Change a live class; learners are told if it moves',
    input: ClassInput,
  },
  removeClass: { method: 'DELETE', path: `${COURSE}/classes/:id`, summary: 'Cancel a live class' },
  setRecording: {
    method: 'PUT',
    path: `${COURSE}/classes/:id/recording`,
    summary: "Set, replace or remove a class's recording",
    input: z.object({ videoId: Id.nullable() }),
  },
  enrol: {
    method: 'POST',
    path: `${COURSE}/learners`,
    summary: 'Enrol members free of charge, whatever their category',
    input: z.object({
      membershipIds: z.array(Id).min(1, 'Choose someone.').max(COURSE_LIMITS.enrolledAtOnce),
    }),
    output: z.object({ enrolled: z.number() }),
  },
  withdraw: {
    method: 'DELETE',
    path: `${COURSE}/learners/:membershipId`,
    summary: 'Take a learner off a course; their work is kept',
  },
  removeReview: {
    method: 'DELETE',
    path: `${COURSE}/reviews/:id`,
    summary: "Remove a review's words; its stars still count",
  },
});
