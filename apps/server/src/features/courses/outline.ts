import { LRUCache } from 'lru-cache';
import type { Db, Reader } from '#platform';
import type { ClassRow, CourseRow, LessonRow } from './tables';

/** A course's lessons and classes in their order, without their content. */
export interface Outline {
  lessons: Pick<LessonRow, 'id' | 'title' | 'type' | 'accessibleFrom'>[];
  classes: Pick<ClassRow, 'id' | 'title' | 'startsAt' | 'endsAt'>[];
}

type Revised = Pick<CourseRow, 'id' | 'revision'>;

const NOTHING: Outline = { lessons: [], classes: [] };
const known = new LRUCache<string, Outline>({
  maxSize: 20_000,
  sizeCalculation: ({ lessons, classes }) => 1 + lessons.length + classes.length,
});

/** Those that learners see. */
export const selectShownLessons = (db: Db) =>
  db.selectFrom('lessons').where('empty', '=', false).where('removed', '=', false);

/**
 * Every learner's request needs these and few change them, so they are remembered by the revision in the course's row.
 * Whoever changes a lesson or a class calls `announceChange` last, and reads around this.
 */
export async function outlinesOf({ db }: Reader, courses: Revised[]) {
  const outlines = new Map(courses.map(({ id, revision }) => [id, known.get(revision)]));
  const missing = courses.filter(({ id }) => !outlines.get(id));
  if (missing.length > 0) {
    const ids = missing.map(({ id }) => id);
    const lessons = await selectShownLessons(db)
      .select(['courseId', 'id', 'title', 'type', 'accessibleFrom'])
      .where('courseId', 'in', ids)
      .orderBy('position')
      .execute();
    const classes = await db
      .selectFrom('liveClasses')
      .select(['courseId', 'id', 'title', 'startsAt', 'endsAt'])
      .where('courseId', 'in', ids)
      .orderBy('startsAt')
      .execute();
    for (const { id, revision } of missing) {
      const isIts = ({ courseId }: { courseId: string }) => courseId === id;
      const outline = { lessons: lessons.filter(isIts), classes: classes.filter(isIts) };
      known.set(revision, outline);
      outlines.set(id, outline);
    }
  }
  return (courseId: string) => outlines.get(courseId) ?? NOTHING;
}

export const outlineOf = async (ctx: Reader, course: Revised) => (await outlinesOf(ctx, [course]))(course.id);
