import type { Lesson } from '@rollbook/contract/courses';
import { documentWith, videosById } from '#features/files';
import { found, notFound, prepared, toRichText, type Member, type Reader } from '#platform';
import { openToRead } from './open';
import { isLocked } from './progress';
import type { LessonRow } from './tables';

/** Names a lesson or a class. */
export interface PartOfCourse {
  courseId: string;
  id: string;
}

const readLesson = prepared((db, { courseId, id }: { courseId: string; id: string }) =>
  db.selectFrom('lessons').selectAll().where('courseId', '=', courseId).where('id', '=', id),
);

export const findLesson = async (ctx: Reader, { courseId, id }: PartOfCourse) =>
  found((await readLesson(ctx, { courseId, id }))[0]);

export async function attachmentsOf(ctx: Reader<Member>, { type, fileId }: LessonRow) {
  if (!fileId) return { file: null, video: null };
  if (type === 'video') return { file: null, video: found((await videosById(ctx, [fileId])).get(fileId)) };
  return { file: await documentWith(ctx, fileId), video: null };
}

/** It is locked for those who teach it too, so that they see what a learner sees. Their editor shows its content. */
export async function getLesson(ctx: Reader<Member>, which: PartOfCourse): Promise<Lesson> {
  const { completedLessonIds } = await openToRead(ctx, which.courseId);
  const lesson = await findLesson(ctx, which);
  if (lesson.empty || lesson.removed) throw notFound();
  const { id, title, type, accessibleFrom } = lesson;
  const locked = isLocked(lesson, ctx.now);
  const content = locked ? null : { text: toRichText(lesson.text), ...(await attachmentsOf(ctx, lesson)) };
  return {
    id,
    title,
    type,
    accessibleFrom,
    locked,
    content,
    done: completedLessonIds?.includes(id) ?? false,
  };
}
