import type { CourseStatus } from '@rollbook/contract/courses';
import type { Input } from '@rollbook/contract/operation';
import type { teaching } from '@rollbook/contract/teaching';
import { listCategories } from '#features/members';
import { checkAwards } from '#features/credits';
import { notify } from '#features/notifications';
import { conflict, fold, invalid, newId, type Member, type Tx } from '#platform';
import { runsLearning } from '../access';
import { classesOf } from '../classes';
import { recheckCourse } from '../commands/check-completion';
import { cancelUnpaidFees } from '../commands/fees';
import { deletingCourse } from '../facts';
import { selectTeachers } from '../faculty';
import { termsWith } from '../queries';
import { announceChange, lockCourse, openToBuild, releaseFiles } from './change';
import { plannedLessons } from './queries';

const USUAL_TERMS = 'The work that I hand in will be my own. I will not share the materials of this course.';

export async function createCourse(
  tx: Tx<Member>,
  { terms = USUAL_TERMS, ...details }: Input<typeof teaching.create>,
) {
  const id = newId();
  const termsId = newId();
  const blank = { title: '', sortTitle: '', summary: '', description: '', categoryIds: [], price: 0 };
  const counts = { lessonCount: 0, ratingCount: 0, ratingSum: 0 };
  await tx.db
    .insertInto('courses')
    .values({ ...blank, ...counts, id, termsId, status: 'draft', revision: id, recheckId: id })
    .execute();
  await tx.db.insertInto('courseTerms').values({ id: termsId, courseId: id, text: terms }).execute();

  const own = runsLearning(tx.actor) ? [] : [tx.actor.membership.id];
  await nameFaculty(tx, { id, title: details.title }, [...own, ...(details.facultyIds ?? [])]);
  await updateCourse(tx, { ...details, courseId: id, facultyIds: undefined });
  return { id };
}

export async function updateCourse(
  tx: Tx<Member>,
  { courseId, terms, facultyIds, ...changes }: Input<typeof teaching.update>,
) {
  const course = await openToBuild(tx, courseId);
  const title = changes.title ?? course.title;
  if (changes.categoryIds?.length) await checkCategories(tx, changes.categoryIds);
  await checkAwards(tx, changes.credits ?? []);
  if (facultyIds) await nameFaculty(tx, { id: courseId, title }, facultyIds);

  let { termsId } = course;
  if (terms && terms !== (await termsWith(tx, course)).text) {
    termsId = newId();
    await tx.db.insertInto('courseTerms').values({ id: termsId, courseId, text: terms }).execute();
  }
  await tx.db
    .updateTable('courses')
    .set({ ...changes, termsId, sortTitle: fold(title) })
    .where('id', '=', courseId)
    .execute();
  await announceChange(tx, courseId);
}

async function checkCategories(tx: Tx, ids: string[]) {
  const { items } = await listCategories(tx);
  if (!ids.every((id) => items.some((category) => category.id === id)))
    throw invalid({ categoryIds: 'One of these categories no longer exists.' });
}

async function nameFaculty(
  tx: Tx<Member>,
  { id: courseId, title }: { id: string; title: string },
  named: string[],
) {
  const ids = [...new Set(named)];
  const actorId = tx.actor.membership.id;
  const teachers = await selectTeachers(tx).execute();
  if (!ids.every((id) => teachers.some(({ membershipId }) => membershipId === id)))
    throw invalid({ facultyIds: 'Only faculty, and staff with the learning duty, can teach a course.' });
  if (!runsLearning(tx.actor) && !ids.includes(actorId))
    throw invalid({ facultyIds: 'Ask a colleague or the office to take you off this course.' });

  const before = await tx.db
    .deleteFrom('courseFaculty')
    .where('courseId', '=', courseId)
    .returning('membershipId')
    .execute();
  if (ids.length === 0) return;
  await tx.db
    .insertInto('courseFaculty')
    .values(ids.map((membershipId) => ({ courseId, membershipId })))
    .execute();
  const newcomers = ids.filter(
    (id) => id !== actorId && !before.some(({ membershipId }) => membershipId === id),
  );
  await notify(tx, newcomers, {
    type: 'course.teaching',
    title: `You now teach ${title}`,
    body: 'You can build it and follow its learners.',
    path: ['admin', 'learning', courseId],
  });
}

async function setStatus(tx: Tx, courseId: string, status: CourseStatus) {
  await tx.db.updateTable('courses').set({ status }).where('id', '=', courseId).execute();
  await announceChange(tx, courseId);
}

export async function publishCourse(tx: Tx<Member>, { courseId }: { courseId: string }) {
  await lockCourse(tx, courseId);
  await setStatus(tx, courseId, 'published');
  await recheckCourse(tx, courseId);
}

export async function archiveCourse(tx: Tx<Member>, { courseId }: { courseId: string }) {
  if ((await lockCourse(tx, courseId)).status === 'draft')
    throw conflict('A draft can be deleted, but not archived.');
  await setStatus(tx, courseId, 'archived');
  await cancelUnpaidFees.enqueue(tx, { courseId });
}

export async function deleteDraft(tx: Tx<Member>, { courseId }: { courseId: string }) {
  if ((await lockCourse(tx, courseId)).status !== 'draft')
    throw conflict('Only a draft can be deleted. Archive this course instead.');
  await deletingCourse.publish(tx, { courseId });
  const parts = [...(await plannedLessons(tx, courseId)), ...(await classesOf(tx, { courseId }))];
  await tx.db.deleteFrom('courses').where('id', '=', courseId).execute();
  await releaseFiles(
    tx,
    parts.map(({ fileId }) => fileId),
  );
}
