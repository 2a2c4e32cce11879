import { questionsTopic } from '@rollbook/contract/questions';
import { commentable } from '#features/comments';
import { deletingCourse } from '#features/courses';
import type { Attachment } from '#features/files';
import { personalData } from '#features/members';
import { reportable } from '#features/moderation';
import type { Reader } from '#platform';
import { openAnswer } from './answers';
import { deleteFilesOf, dropAnswer, dropQuestion } from './commands/manage';
import { openQuestion } from './queries';
import { settingIn } from './setting';

/** With no link, since a moderator need not be in the course. */
const asReported = ({ authorId, text, files }: { authorId: string; text: string; files: Attachment[] }) => ({
  authorId,
  excerpt: text,
  imageIds: files.filter(({ mime }) => mime.startsWith('image/')).map(({ id }) => id),
});

const writtenBy = ({ db }: Reader, table: 'questions' | 'answers', authorId: string) =>
  db.selectFrom(table).select(['text', 'files', 'createdAt']).where('authorId', '=', authorId).execute();

export const provisions = [
  commentable.provide({
    kind: 'answer',
    async open(ctx, id) {
      const { answer, opened } = await openAnswer(ctx, id);
      return {
        ...settingIn(ctx, opened.course, 'an answer', { path: ['courses', opened.course.id, 'answers', id] }),
        authorId: answer.authorId,
        topic: questionsTopic(opened.course.id),
        closedBecause: opened.closedBecause,
      };
    },
  }),

  reportable.provide({
    kind: 'question',
    show: async (ctx, id) => asReported((await openQuestion(ctx, id)).question),
    remove: dropQuestion,
  }),
  reportable.provide({
    kind: 'answer',
    show: async (ctx, id) => asReported((await openAnswer(ctx, id)).answer),
    remove: dropAnswer,
  }),

  deletingCourse.handle(async (tx, { courseId }) => {
    const asked = await tx.db.selectFrom('questions').select('id').where('courseId', '=', courseId).execute();
    for (const { id } of asked) await dropQuestion(tx, id);
  }),

  personalData.provide({
    tables: ['questions', 'answers', 'questionFollowers'],
    export: async (ctx, id) => ({
      questions: await writtenBy(ctx, 'questions', id),
      answers: await writtenBy(ctx, 'answers', id),
    }),
    // Like their posts, what they wrote stays as a former member's, without the files.
    async erase(tx, id) {
      for (const table of ['questions', 'answers'] as const) {
        await deleteFilesOf(tx, await writtenBy(tx, table, id));
        await tx.db.updateTable(table).set({ files: [] }).where('authorId', '=', id).execute();
      }
      await tx.db.deleteFrom('questionFollowers').where('membershipId', '=', id).execute();
    },
  }),
];
