import { courseTopic } from '@rollbook/contract/courses';
import { deleteFiles } from '#features/files';
import { newId, type Member, type Tx } from '#platform';
import { checkNotArchived, openToTeach } from '../open';
import { selectShownLessons } from '../outline';

/** Changes to one course take turns. */
export async function lockCourse(tx: Tx<Member>, courseId: string) {
  await tx.db.selectFrom('courses').select('id').where('id', '=', courseId).forNoKeyUpdate().execute();
  return openToTeach(tx, courseId);
}

/** For a teacher who is about to change what the course holds. */
export const openToBuild = async (tx: Tx<Member>, courseId: string) =>
  checkNotArchived(await lockCourse(tx, courseId));

/** Every change ends here. */
export async function announceChange(tx: Tx, courseId: string) {
  const lessonCount = selectShownLessons(tx.db)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('courseId', '=', courseId);
  await tx.db
    .updateTable('courses')
    .set({ revision: newId(), lessonCount })
    .where('id', '=', courseId)
    .execute();
  tx.hint(courseTopic(courseId));
}

/** Deletes those of these files that no lesson or class uses any more, in any copy of the course. */
export async function releaseFiles(tx: Tx, fileIds: (string | null)[]) {
  const ids = fileIds.filter((id) => id !== null);
  if (ids.length === 0) return;
  const using = (table: 'lessons' | 'liveClasses') =>
    tx.db.selectFrom(table).select('fileId').where('fileId', 'in', ids);
  const used = await using('lessons').union(using('liveClasses')).execute();
  await deleteFiles(
    tx,
    ids.filter((id) => !used.some(({ fileId }) => fileId === id)),
  );
}
