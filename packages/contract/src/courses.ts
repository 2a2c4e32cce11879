import { z } from 'zod';
import { Document } from './files';
import { Person } from './members';
import { NextStep } from './next-step';
import { operations } from './operation';
import { RichText } from './rich-text';
import { Id, Instant, pageOf, PageInput, prose } from './schemas';
import { VideoFile } from './video-files';

export const CourseStatus = z.enum(['draft', 'published', 'archived']);
export type CourseStatus = z.infer<typeof CourseStatus>;

/** `invited`: enrolled by staff, and yet to accept the terms. */
export const EnrolmentState = z.enum(['invited', 'unpaid', 'learning', 'completed', 'withdrawn']);
export type EnrolmentState = z.infer<typeof EnrolmentState>;

export const LessonType = z.enum(['video', 'text', 'file']);
export type LessonType = z.infer<typeof LessonType>;

/** Lessons and activities together. */
export const Steps = z.object({ done: z.number(), total: z.number() });
export type Steps = z.infer<typeof Steps>;

export const Ratings = z.object({ count: z.number(), average: z.number().nullable() });
export type Ratings = z.infer<typeof Ratings>;

const Enrolment = z.object({
  state: EnrolmentState,
  progress: Steps,
  completedAt: Instant.nullable(),
  billId: Id.nullable(),
});

export const CourseSummary = z.object({
  id: Id,
  title: z.string(),
  summary: z.string(),
  status: CourseStatus,
  price: z.number().describe("In minor units of the community's currency."),
  lessonCount: z.number(),
  ratings: Ratings,
  enrolment: Enrolment.nullable(),
});
export type CourseSummary = z.infer<typeof CourseSummary>;

export const LessonSummary = z.object({
  id: Id,
  title: z.string(),
  type: LessonType,
  accessibleFrom: Instant.nullable(),
  locked: z.boolean(),
  done: z.boolean(),
});
export type LessonSummary = z.infer<typeof LessonSummary>;

const STARS = 'Choose from 1 to 5 stars.';
const Rating = z.object({
  stars: z.int(STARS).min(1, STARS).max(5, STARS),
  comment: prose(2000).default(''),
});

export const Course = CourseSummary.extend({
  description: z.string(),
  credits: z.array(z.object({ kind: z.string(), hours: z.number() })),
  faculty: z.array(Person),
  lessons: z.array(LessonSummary),
  continueWith: Id.nullable().describe('The lesson that Continue opens.'),
  nextStep: NextStep.nullable(),
  myRating: Rating.nullable(),
  can: z.object({
    enrol: z.boolean(),
    read: z.boolean().describe('Open its lessons and classes.'),
    learn: z.boolean().describe('Enrolled, and the course is not archived.'),
    rate: z.boolean(),
    leave: z.boolean(),
    teach: z.boolean(),
    build: z.boolean().describe('Teach it, and it is not archived.'),
  }),
});
export type Course = z.infer<typeof Course>;

export const LessonContent = z.object({
  text: RichText,
  file: Document.nullable(),
  video: VideoFile.nullable(),
});

export const Lesson = LessonSummary.extend({
  content: LessonContent.nullable().describe('Null while the lesson is locked.'),
});
export type Lesson = z.infer<typeof Lesson>;

export const LiveClass = z.object({
  id: Id,
  title: z.string(),
  startsAt: Instant,
  endsAt: Instant,
  joinUrl: z.string(),
  calendarUrl: z.string(),
  recording: VideoFile.nullable(),
});
export type LiveClass = z.infer<typeof LiveClass>;

export const Review = Rating.extend({ id: Id, author: Person, at: Instant });
export type Review = z.infer<typeof Review>;

export const CourseTab = z.enum(['enrolled', 'available', 'archived']);
export type CourseTab = z.infer<typeof CourseTab>;

export const courseTopic = (id: string) => `course:${id}`;

export const courses = operations('courses', {
  list: {
    method: 'GET',
    path: '/c/:slug/courses',
    summary: 'The courses that I am in or may join, by title',
    input: PageInput.extend({ tab: CourseTab.optional() }),
    output: pageOf(CourseSummary),
  },
  get: {
    method: 'GET',
    path: '/c/:slug/courses/:id',
    summary: 'A course, and my place in it',
    output: Course,
  },
  terms: {
    method: 'GET',
    path: '/c/:slug/courses/:id/terms',
    summary: 'The terms that I accepted, or else those that I would accept',
    output: z.object({ id: Id, text: z.string(), acceptedAt: Instant.nullable() }),
  },
  enrol: {
    method: 'POST',
    path: '/c/:slug/courses/:id/enrolment',
    summary: 'Accept the terms and enrol; a course with a price opens once its bill is settled',
    input: z.object({
      acceptTerms: z.boolean().refine(Boolean, 'Tick the box to accept the terms.'),
      termsId: Id.optional().describe('Refuses if the terms have changed since these were read.'),
    }),
    output: z.object({ billId: Id.nullable() }),
  },
  leave: {
    method: 'DELETE',
    path: '/c/:slug/courses/:id/enrolment',
    summary: 'Leave a course that I have not completed; my progress is kept',
  },
  lesson: {
    method: 'GET',
    path: '/c/:slug/courses/:courseId/lessons/:id',
    summary: 'A lesson, with its content unless it is locked',
    output: Lesson,
  },
  openLesson: {
    method: 'POST',
    path: '/c/:slug/courses/:courseId/lessons/:id/opened',
    summary: 'Make this the lesson that Continue opens',
  },
  finishLesson: {
    method: 'POST',
    path: '/c/:slug/courses/:courseId/lessons/:id/done',
    summary: 'Mark a lesson as done',
    output: z.object({ completed: z.boolean().describe('This completed the course.') }),
  },
  classes: {
    method: 'GET',
    path: '/c/:slug/courses/:courseId/classes',
    summary: "A course's live classes, by their start",
    output: pageOf(LiveClass),
  },
  calendar: {
    method: 'GET',
    path: '/c/:slug/courses/:courseId/classes/:id/calendar',
    summary: 'A live class as an iCalendar file',
    transfer: 'download',
    takesPass: 'lasting',
  },
  upload: {
    method: 'POST',
    path: '/c/:slug/course-files',
    summary: 'Upload a file for work, a question or an answer. It is deleted unless it is used within a week',
    transfer: 'upload',
    output: Document,
  },
  reviews: {
    method: 'GET',
    path: '/c/:slug/courses/:courseId/reviews',
    summary: "A course's ratings, newest first",
    input: PageInput,
    output: pageOf(Review),
  },
  rate: {
    method: 'PUT',
    path: '/c/:slug/courses/:id/rating',
    summary: 'Give or change my rating of a course that I have completed',
    input: Rating,
  },
});
