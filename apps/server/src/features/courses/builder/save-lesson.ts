import type { Input } from '@rollbook/contract/operation';
import { COURSE_LIMITS, type teaching } from '@rollbook/contract/teaching';
import { claimVideo, recordFile, type StoredFile } from '#features/files';
import { conflict, found, invalid, newId, rowLimit, type Member, type Tx } from '#platform';
import { recheckCourse } from '../commands/check-completion';
import { findLesson, type PartOfCourse } from '../lessons';
import type { LessonRow } from '../tables';
import { announceChange, openToBuild, releaseFiles } from './change';
import { plannedLessons } from './queries';

type Changes = Partial<Pick<LessonRow, 'title' | 'text' | 'accessibleFrom' | 'fileId' | 'removed'>>;

async function openLessonToBuild(tx: Tx<Member>, which: PartOfCourse) {
  await openToBuild(tx, which.courseId);
  return findLesson(tx, which);
}

async function change(tx: Tx, before: LessonRow, changes: Changes) {
  const { courseId, id, type, text, fileId, removed, accessibleFrom } = { ...before, ...changes };
  const empty = type === 'text' ? text === '' : fileId === null;
  await tx.db
    .updateTable('lessons')
    .set({ ...changes, empty })
    .where((eb) => eb.and({ courseId, id }))
    .execute();
  if (fileId !== before.fileId) await releaseFiles(tx, [before.fileId]);
  if (empty !== before.empty || removed !== before.removed || accessibleFrom !== before.accessibleFrom)
    await recheckCourse(tx, courseId);
  await announceChange(tx, courseId);
}

export async function addLesson(tx: Tx<Member>, { type, ...details }: Input<typeof teaching.addLesson>) {
  const { courseId, title } = details;
  await openToBuild(tx, courseId);
  const others = await plannedLessons(tx, courseId);
  if (others.length >= COURSE_LIMITS.lessons)
    throw conflict(`A course has at most ${COURSE_LIMITS.lessons} lessons.`);
  const id = newId();
  const position = (others.at(-1)?.position ?? -1) + 1;
  await tx.db
    .insertInto('lessons')
    .values({ id, courseId, position, type, title, text: '', empty: true, removed: false })
    .execute();
  await updateLesson(tx, { ...details, id });
  return { id };
}

export async function updateLesson(
  tx: Tx<Member>,
  { courseId, id, videoId, ...changes }: Input<typeof teaching.updateLesson>,
) {
  const lesson = await openLessonToBuild(tx, { courseId, id });
  if (!videoId || videoId === lesson.fileId) return change(tx, lesson, changes);
  if (lesson.type !== 'video') throw invalid({ videoId: 'Only a video lesson takes a video.' });
  await change(tx, lesson, { ...changes, fileId: await claimVideo(tx, videoId, 'lesson') });
}

export async function attachFile(tx: Tx<Member>, which: PartOfCourse, file: StoredFile) {
  const lesson = await openLessonToBuild(tx, which);
  if (lesson.type !== 'file') throw conflict('Only a file lesson takes a file.');
  await change(tx, lesson, { fileId: await recordFile(tx, file, { isOwn: false }) });
}

/** It takes the place of the lesson that is now at `position`, and those in between close up. */
export async function moveLesson(
  tx: Tx<Member>,
  { courseId, id, position }: Input<typeof teaching.moveLesson>,
) {
  await openToBuild(tx, courseId);
  const listed = (await plannedLessons(tx, courseId)).filter(({ removed }) => !removed);
  const from = found(listed.find((lesson) => lesson.id === id)).position;
  const to = found(listed[position] ?? listed.at(-1)).position;
  const lessons = tx.db.updateTable('lessons').where('courseId', '=', courseId);
  await lessons
    .set((eb) => ({ position: eb('position', '+', Math.sign(from - to)) }))
    .where((eb) => eb.between('position', Math.min(from, to), Math.max(from, to)))
    .execute();
  await lessons.set({ position: to }).where('id', '=', id).execute();
  await announceChange(tx, courseId);
}

/** Where anyone may have done it, it is only put away, so that restoring it brings their ticks back. */
export async function removeLesson(tx: Tx<Member>, { courseId, id }: PartOfCourse) {
  const lesson = await openLessonToBuild(tx, { courseId, id });
  const learners = tx.db.selectFrom('enrolments').select('id').where('courseId', '=', courseId);
  if (await learners.limit(rowLimit(1)).executeTakeFirst()) return change(tx, lesson, { removed: true });

  await tx.db
    .deleteFrom('lessons')
    .where((eb) => eb.and({ courseId, id }))
    .execute();
  await releaseFiles(tx, [lesson.fileId]);
  await announceChange(tx, courseId);
}

export const restoreLesson = async (tx: Tx<Member>, which: PartOfCourse) =>
  change(tx, await openLessonToBuild(tx, which), { removed: false });
