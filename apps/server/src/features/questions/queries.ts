import type { Input } from '@rollbook/contract/operation';
import type { Question, questions } from '@rollbook/contract/questions';
import { isTaughtBy, openToRead } from '#features/courses';
import { presentDocument } from '#features/files';
import { dayCell, exportTable, numberCell, presentPerson, selectPeople } from '#features/members';
import { hasNotBlocked } from '#features/moderation';
import {
  found,
  prepared,
  readNewestFirst,
  readPage,
  rowLimit,
  type Db,
  type Member,
  type Reader,
} from '#platform';

const selectQuestions = (db: Db) =>
  selectPeople(db)
    .innerJoin('questions', 'questions.authorId', 'memberships.id')
    .select([
      'questions.id',
      'courseId',
      'text',
      'questions.status',
      'pinned',
      'answerCount',
      'questions.createdAt',
    ]);

const readListed = prepared(
  (db, range: { courseId: string; viewerId: string; before: string; limit: number }) =>
    selectQuestions(db)
      .select('place')
      .where('courseId', '=', range.courseId)
      .where('place', '<', range.before)
      .where((eb) => hasNotBlocked(range.viewerId, eb.ref('authorId')))
      .orderBy('place', 'desc')
      .limit(rowLimit(range.limit)),
);

export async function listQuestions(ctx: Reader<Member>, input: Input<typeof questions.list>) {
  await openToRead(ctx, input.courseId);
  const { items, next } = await readNewestFirst(input, 'place', (range) =>
    readListed(ctx, { ...range, courseId: input.courseId, viewerId: ctx.actor.membership.id }),
  );
  return { items: items.map((row) => Object.assign(row, { author: presentPerson(ctx, row) })), next };
}

const readQuestion = prepared((db, { id, viewerId }: { id: string; viewerId: string }) =>
  selectQuestions(db)
    .leftJoin('questionFollowers as follower', (join) =>
      join.on('follower.questionId', '=', id).on('follower.membershipId', '=', viewerId),
    )
    .select(['authorId', 'files', 'edited', 'follower.membershipId as followerId'])
    .where('questions.id', '=', id),
);

export type OpenedQuestion = Awaited<ReturnType<typeof openQuestion>>;

/** Loads and authorizes in one step. */
export async function openQuestion(ctx: Reader<Member>, id: string) {
  const viewerId = ctx.actor.membership.id;
  const question = found((await readQuestion(ctx, { id, viewerId }))[0]);
  const course = await openToRead(ctx, question.courseId);
  const closedBecause =
    course.status === 'archived'
      ? 'This course is archived.'
      : question.status === 'closed'
        ? 'The faculty have closed this question.'
        : undefined;
  const edit = !closedBecause && question.authorId === viewerId;
  const manage = course.can.build;
  const can = {
    answer: !closedBecause,
    edit,
    manage,
    remove: manage || (edit && question.answerCount === 0),
  };
  return { question, course, closedBecause, can };
}

export async function getQuestion(ctx: Reader<Member>, { id }: { id: string }): Promise<Question> {
  const { question, course, can } = await openQuestion(ctx, id);
  return {
    ...question,
    author: presentPerson(ctx, question),
    files: question.files.map((file) => presentDocument(ctx, file)),
    course: course.title,
    following: question.followerId !== null,
    can,
  };
}

export const listQueue = (
  ctx: Reader<Member>,
  { status, courseId, ...page }: Input<typeof questions.queue>,
) =>
  readPage(
    selectQuestions(ctx.db)
      .innerJoin('courses', 'courses.id', 'courseId')
      .select('courses.title as course')
      .where((eb) => eb.and({ 'questions.status': status, courseId }))
      .where((eb) => isTaughtBy(ctx.actor, eb.ref('questions.courseId')))
      .$if(status === 'open', (all) => all.where('courses.status', '!=', 'archived')),
    page,
    {
      order: ['questions.id'],
      descending: status !== 'open',
      present: (row) => ({ ...row, author: presentPerson(ctx, row) }),
    },
  );

export const exportQuestions = exportTable('Questions', listQueue, (ctx) => ({
  Course: ({ course }) => course,
  'Asked by': ({ author }) => author.name,
  Asked: ({ createdAt }) => dayCell(ctx, createdAt),
  Question: ({ text }) => text,
  Status: ({ status }) => status,
  Answers: ({ answerCount }) => numberCell(answerCount),
}));
