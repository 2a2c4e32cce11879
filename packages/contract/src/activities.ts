import { z } from 'zod';
import { exportOf } from './exports';
import { Attached, Document } from './files';
import { Person } from './members';
import { operations } from './operation';
import { markdown, RichText } from './rich-text';
import {
  CalendarDate,
  Created,
  Id,
  Instant,
  line,
  Moment,
  pageOf,
  PageInput,
  PlausibleDay,
  prose,
} from './schemas';

export const ACTIVITY_LIMITS = { inACourse: 100, entries: 1000 };

export const ActivityKind = z.enum(['assignment', 'logbook']);
export type ActivityKind = z.infer<typeof ActivityKind>;

export const SubmissionStatus = z.enum(['submitted', 'passed', 'revise']);
export type SubmissionStatus = z.infer<typeof SubmissionStatus>;

const Outline = z.object({
  id: Id,
  courseId: Id,
  kind: ActivityKind,
  title: z.string(),
  dueAt: Instant.nullable(),
  maxScore: z.number(),
  hoursNeeded: z.number().describe('What a log book must add up to before it can be submitted.'),
  removed: z.boolean().describe('It no longer counts, and is kept for the work done on it.'),
});

export const ListedActivity = Outline.extend({
  status: SubmissionStatus.nullable().describe('Of my latest attempt.'),
});
export type ListedActivity = z.infer<typeof ListedActivity>;

export const PlannedActivity = Outline.extend({ instructions: z.string() });
export type PlannedActivity = z.infer<typeof PlannedActivity>;

export const LogEntry = z.object({
  id: Id,
  day: CalendarDate,
  hours: z.number(),
  text: z.string(),
  files: z.array(Document),
  review: z.enum(['signed', 'queried']).nullable(),
  note: z.string().describe('What the faculty asked about it.'),
});
export type LogEntry = z.infer<typeof LogEntry>;

const Result = z.object({
  id: Id,
  attempt: z.number(),
  status: SubmissionStatus,
  submittedAt: Instant,
  late: z.boolean(),
  score: z.number().nullable(),
  outOf: z.number(),
});

export const Attempt = Result.extend({
  text: z.string(),
  files: z.array(Document),
  feedback: z.string(),
  evaluator: z.string().nullable(),
  evaluatedAt: Instant.nullable(),
});
export type Attempt = z.infer<typeof Attempt>;

/** One learner's work on one activity. */
const Work = z.object({
  activity: Outline.extend({ course: z.string(), instructions: RichText }),
  attempts: z.array(Attempt).describe('The latest first.'),
  entries: z.array(LogEntry).describe('The latest day first.'),
});

export const OwnWork = Work.extend({ can: z.object({ work: z.boolean() }) });
export type OwnWork = z.infer<typeof OwnWork>;

export const Submission = Work.extend({ learner: Person, can: z.object({ evaluate: z.boolean() }) });
export type Submission = z.infer<typeof Submission>;

export const QueuedWork = Result.extend({ learner: Person, activity: z.string(), course: z.string() });
export type QueuedWork = z.infer<typeof QueuedWork>;

export const SubmissionFilter = z.object({
  status: SubmissionStatus.default('submitted'),
  courseId: Id.optional(),
});

const ActivityInput = z.object({
  title: line(),
  instructions: markdown().default(''),
  dueAt: Moment.nullable().default(null),
  maxScore: z.int('Enter a whole number.').min(1).max(1000).default(100),
  hoursNeeded: z.int('Enter a whole number of hours.').min(0).max(10_000).default(0),
});

const EntryInput = z.object({
  day: PlausibleDay,
  hours: z
    .number('Enter a number of hours.')
    .min(0.25)
    .max(24)
    .multipleOf(0.25, 'Use quarter hours, such as 1.25.'),
  text: prose(2000).min(1),
  files: Attached,
});

export const SUBMISSIONS_TOPIC = 'submissions';
export const NOTHING_TO_SUBMIT = 'Add a file or write your answer.';

const ACTIVITY = '/c/:slug/activities/:activityId';

export const activities = operations('activities', {
  list: {
    method: 'GET',
    path: '/c/:slug/courses/:courseId/activities',
    summary: "A course's assignments and log books, the soonest due first",
    output: pageOf(ListedActivity),
  },
  get: { method: 'GET', path: ACTIVITY, summary: 'An activity with all my work on it', output: OwnWork },
  submit: {
    method: 'POST',
    path: `${ACTIVITY}/submissions`,
    summary: 'Hand in an assignment, or my log book as it stands. Late work is accepted and marked',
    input: z.object({ text: prose(20_000).default(''), files: Attached }),
    output: Created,
    queued: true,
  },
  addEntry: {
    method: 'POST',
    path: `${ACTIVITY}/entries`,
    summary: 'Add an entry to my log book',
    input: EntryInput,
    output: Created,
  },
  updateEntry: {
    method: 'PUT',
    path: `${ACTIVITY}/entries/:id`,
    summary: 'Change an entry that is not signed off',
    input: EntryInput,
  },
  removeEntry: { method: 'DELETE', path: `${ACTIVITY}/entries/:id`, summary: 'Delete such an entry' },
  logBook: {
    method: 'GET',
    path: `${ACTIVITY}/log-book`,
    summary: 'My log book as PDF',
    transfer: 'download',
  },
  attemptPdf: {
    method: 'GET',
    path: '/c/:slug/submissions/:id/log-book',
    summary: 'A log book as it was at one attempt, as PDF, for its learner and their faculty',
    transfer: 'download',
  },

  plan: {
    method: 'GET',
    path: '/c/:slug/teaching/courses/:courseId/activities',
    summary: "A course's activities as its faculty wrote them",
    output: pageOf(PlannedActivity),
  },
  create: {
    method: 'POST',
    path: '/c/:slug/teaching/courses/:courseId/activities',
    summary: 'Add an activity to a course',
    input: ActivityInput.extend({ kind: ActivityKind }),
    output: Created,
  },
  update: { method: 'PUT', path: ACTIVITY, summary: 'Change an activity', input: ActivityInput },
  remove: { method: 'DELETE', path: ACTIVITY, summary: 'Remove an activity. Any work on it is kept' },
  restore: { method: 'POST', path: `${ACTIVITY}/restore`, summary: 'Make a removed activity count again' },
});

export const evaluation = operations('evaluation', {
  list: {
    method: 'GET',
    path: '/c/:slug/submissions',
    summary: 'The work in the courses that I teach: the longest waiting first, or else the latest',
    input: PageInput.extend(SubmissionFilter.shape),
    output: pageOf(QueuedWork),
  },
  export: exportOf('/c/:slug/submissions', SubmissionFilter.shape),
  get: {
    method: 'GET',
    path: '/c/:slug/submissions/:id',
    summary: 'One attempt, followed by those before it',
    output: Submission,
  },
  reviewEntry: {
    method: 'PUT',
    path: '/c/:slug/submissions/:id/entries/:entryId',
    summary: 'Sign off or query an entry of a log book that is waiting, or take that back',
    input: z
      .object({ review: LogEntry.shape.review, note: prose(1000).default('') })
      .refine(({ review, note }) => review !== 'queried' || note !== '', {
        path: ['note'],
        error: 'Say what is unclear.',
      }),
  },
  evaluate: {
    method: 'POST',
    path: '/c/:slug/submissions/:id/evaluation',
    summary: 'Pass work, or send it back for revision',
    input: z
      .object({
        status: SubmissionStatus.exclude(['submitted']),
        score: z.int('Enter a whole number.').min(0).nullable().default(null),
        feedback: prose(10_000).default(''),
      })
      .refine(({ status, feedback }) => status === 'passed' || feedback !== '', {
        path: ['feedback'],
        error: 'Say what should change.',
      }),
    output: z.object({ nextId: Id.nullable().describe('The work that has now waited longest.') }),
  },
});
