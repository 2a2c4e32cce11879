import { z } from 'zod';
import { Writing } from './comments';
import { exportOf } from './exports';
import { Attached, Document } from './files';
import { Person } from './members';
import { operations } from './operation';
import { Created, Id, Instant, pageOf, PageInput, prose } from './schemas';

export const QuestionStatus = z
  .enum(['open', 'answered', 'closed'])
  .describe('Only an answer by the faculty makes a question `answered`.');
export type QuestionStatus = z.infer<typeof QuestionStatus>;

export const ListedQuestion = z.object({
  id: Id,
  courseId: Id,
  author: Person,
  text: z.string(),
  status: QuestionStatus,
  pinned: z.boolean(),
  answerCount: z.number(),
  createdAt: Instant,
});
export type ListedQuestion = z.infer<typeof ListedQuestion>;

export const ManagedQuestion = ListedQuestion.extend({ course: z.string() });
export type ManagedQuestion = z.infer<typeof ManagedQuestion>;

const Changes = z.object({ edit: z.boolean(), remove: z.boolean() });

export const Question = ManagedQuestion.extend({
  files: z.array(Document),
  edited: z.boolean(),
  following: z.boolean(),
  can: Changes.extend({ answer: z.boolean(), manage: z.boolean() }),
});
export type Question = z.infer<typeof Question>;

export const Answer = Writing.extend({
  questionId: Id,
  files: z.array(Document),
  isFaculty: z.boolean(),
  commentCount: z.number(),
  can: Changes,
});
export type Answer = z.infer<typeof Answer>;

export const QuestionFilter = z.object({ status: QuestionStatus.default('open'), courseId: Id.optional() });

const Said = z.object({ text: prose().min(1), files: Attached });

export const MANAGER_TOPIC = 'questionManager';
export const questionsTopic = (courseId: string) => `questions:${courseId}`;

const QUESTION = '/c/:slug/questions/:id';
const ANSWER = '/c/:slug/answers/:id';

export const questions = operations('questions', {
  list: {
    method: 'GET',
    path: '/c/:slug/courses/:courseId/questions',
    summary: "A course's questions: those pinned, and then the newest",
    input: PageInput,
    output: pageOf(ListedQuestion),
  },
  ask: {
    method: 'POST',
    path: '/c/:slug/courses/:courseId/questions',
    summary: 'Ask a question, and follow it',
    input: Said,
    output: Created,
  },
  get: { method: 'GET', path: QUESTION, summary: 'A question', output: Question },
  edit: { method: 'PUT', path: QUESTION, summary: 'Change my question', input: Said },
  remove: {
    method: 'DELETE',
    path: QUESTION,
    summary: 'Delete my question before it has an answer or, as faculty, any question with its answers',
  },
  follow: {
    method: 'PUT',
    path: `${QUESTION}/following`,
    summary: 'Choose whether I am told of its answers',
    input: z.object({ following: z.boolean() }),
  },
  answers: {
    method: 'GET',
    path: `${QUESTION}/answers`,
    summary: 'Its answers, the oldest first',
    input: PageInput,
    output: pageOf(Answer),
  },
  answer: {
    method: 'POST',
    path: `${QUESTION}/answers`,
    summary: 'Answer a question, and follow it',
    input: Said,
    output: Created,
  },
  getAnswer: {
    method: 'GET',
    path: ANSWER,
    summary: 'An answer. Its thread has the kind `answer`',
    output: Answer,
  },
  editAnswer: { method: 'PUT', path: ANSWER, summary: 'Change my answer', input: Said },
  removeAnswer: { method: 'DELETE', path: ANSWER, summary: 'Delete my answer or, as faculty, any answer' },

  queue: {
    method: 'GET',
    path: '/c/:slug/questions',
    summary: 'The questions in the courses that I teach: the longest unanswered first, or else the latest',
    input: PageInput.extend(QuestionFilter.shape),
    output: pageOf(ManagedQuestion),
  },
  export: exportOf('/c/:slug/questions', QuestionFilter.shape),
  manage: {
    method: 'PATCH',
    path: QUESTION,
    summary: 'Pin or close a question, or take that back',
    input: z.object({ pinned: z.boolean(), closed: z.boolean() }).partial(),
  },
});
