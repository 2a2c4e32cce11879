import type { Course, courses, CourseTab } from '@rollbook/contract/courses';
import type { Input } from '@rollbook/contract/operation';
import { nameAwards } from '#features/credits';
import { sql, type SqlBool } from 'kysely';
import {
  decodeCursor,
  encodeCursor,
  prepared,
  rowLimit,
  unindexed,
  type Db,
  type Member,
  type Reader,
} from '#platform';
import { ENROLLED } from './access';
import { tasksOf } from './coursework';
import { facultyOf } from './faculty';
import { openCourse } from './open';
import { outlineOf } from './outline';
import { presentNextStep, presentSummary, SUMMARY } from './present';
import { isLocked, lessonToContinue, stepsOf } from './progress';
import { ratingBy } from './ratings';

type Seeker = {
  actorId: string;
  categoryPattern: string;
  afterTitle: string;
  afterId: string;
  limit: number;
};

function selectTab(db: Db, seeker: Seeker, tab: CourseTab | 'all') {
  // Someone's own few courses are found from their enrolments, and not by walking all courses in order.
  const title = tab === 'enrolled' || tab === 'archived' ? unindexed('sortTitle') : sql.ref('sortTitle');
  return db
    .selectFrom('courses')
    .leftJoin('enrolments', (join) =>
      join.onRef('courseId', '=', 'courses.id').on('membershipId', '=', seeker.actorId),
    )
    .select([...SUMMARY, 'sortTitle', 'state', 'completedAt', 'billId', 'stepsDone', 'stepsTotal'])
    .where((eb) => {
      const state = unindexed('state');
      const categories = eb.cast<string>('categoryIds', 'text');
      const isForMe = eb(categories, '=', '[]').or(categories, 'like', seeker.categoryPattern);
      const isNotIn = eb(state, 'is', null).or(state, '=', 'withdrawn');
      const isIn = eb('membershipId', '=', seeker.actorId);
      const conditions = {
        enrolled: eb.and([eb('status', '=', 'published'), isIn, eb(state, '!=', 'withdrawn')]),
        available: eb.and([eb('status', '=', 'published'), isNotIn, isForMe]),
        archived: eb.and([eb('status', '=', 'archived'), isIn, eb(state, 'in', ENROLLED)]),
      };
      return tab === 'all' ? eb.or(Object.values(conditions)) : conditions[tab];
    })
    .where(sql<SqlBool>`(${title}, ${sql.ref('courses.id')}) > (${seeker.afterTitle}, ${seeker.afterId})`)
    .orderBy(title)
    .orderBy('courses.id')
    .limit(rowLimit(seeker.limit));
}

const readerOf = (tab: CourseTab | 'all') => prepared((db, seeker: Seeker) => selectTab(db, seeker, tab));
const TABS = {
  all: readerOf('all'),
  enrolled: readerOf('enrolled'),
  available: readerOf('available'),
  archived: readerOf('archived'),
};

export async function listCourses(ctx: Reader<Member>, { tab, limit, after }: Input<typeof courses.list>) {
  const { id: actorId, categoryId } = ctx.actor.membership;
  const [afterTitle = '', afterId = ''] = after ? decodeCursor(after, 2).map(String) : [];
  const categoryPattern = `%"${categoryId ?? ''}"%`;
  const rows = await TABS[tab ?? 'all'](ctx, {
    actorId,
    categoryPattern,
    afterTitle,
    afterId,
    limit: limit + 1,
  });
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows
      .slice(0, limit)
      .map((row) => presentSummary(row, { done: row.stepsDone ?? 0, total: row.stepsTotal ?? 0 })),
    next: last ? encodeCursor([last.sortTitle, last.id]) : null,
  };
}

export async function getCourse(ctx: Reader<Member>, { id }: { id: string }): Promise<Course> {
  const actorId = ctx.actor.membership.id;
  const course = await openCourse(ctx, id);
  const { title, can, completedAt } = course;
  const completedLessonIds = course.completedLessonIds ?? [];
  const tasks = can.read ? await tasksOf(ctx, [id], actorId) : [];
  const journey = { ...(await outlineOf(ctx, course)), id, title, tasks, completedLessonIds, completedAt };
  return {
    ...presentSummary(course, stepsOf(journey)),
    can,
    description: course.description,
    credits: await nameAwards(ctx, course.credits),
    faculty: await facultyOf(ctx, id),
    lessons: journey.lessons.map((lesson) => ({
      ...lesson,
      locked: isLocked(lesson, ctx.now),
      done: completedLessonIds.includes(lesson.id),
    })),
    continueWith: can.read ? lessonToContinue(journey, course.lastLessonId, ctx.now) : null,
    nextStep: can.learn ? presentNextStep(ctx, [journey]) : null,
    myRating: (completedAt && (await ratingBy(ctx, id, actorId))) || null,
  };
}

export async function getTerms(ctx: Reader<Member>, { id }: { id: string }) {
  const { can, termsId, acceptedTermsId, termsAcceptedAt } = await openCourse(ctx, id);
  const accepted = can.enrol ? null : acceptedTermsId;
  const terms = await termsWith(ctx, { id, termsId: accepted ?? termsId });
  return { ...terms, acceptedAt: accepted && termsAcceptedAt };
}

export const termsWith = ({ db }: Reader, course: { id: string; termsId: string }) =>
  db
    .selectFrom('courseTerms')
    .select(['id', 'text'])
    .where('courseId', '=', course.id)
    .where('id', '=', course.termsId)
    .executeTakeFirstOrThrow();
