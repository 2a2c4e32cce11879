import { fold, later } from '#platform';
import { insertRows } from './insert-rows';
import type { Association, Part } from './roll';
import { inventSentence } from './sentences';

const COURSES = 200;
const ENROLMENTS = 100_000;
const LESSONS = 12;
const CLASSES = 4;
/** So that a page of courses is full at every size. */
const FEWEST_COURSES = 40;

function inventCourse({ random, instantIn }: Association, index: number) {
  const newId = () => random.idAt(instantIn(-index));
  const id = newId();
  const title = inventSentence(random, 4);
  const lessons = Array.from({ length: LESSONS }, (_, position) => ({
    id: newId(),
    courseId: id,
    position,
    type: 'text' as const,
    title: inventSentence(random, 4),
    text: Array.from({ length: 8 }, () => inventSentence(random, 60)).join('\n\n'),
    accessibleFrom: position === LESSONS - 1 ? instantIn(7) : null,
    empty: false,
    removed: false,
  }));
  const classes = Array.from({ length: CLASSES }, () => instantIn(random.below(60) - 40)).map((startsAt) => ({
    id: newId(),
    courseId: id,
    title: inventSentence(random, 3),
    startsAt,
    endsAt: later(startsAt, { hours: 1 }),
    joinUrl: 'https://example.org/meet',
    sequence: 0,
  }));
  const row = {
    ...{ id, termsId: id, revision: id, recheckId: id },
    ...{
      title,
      sortTitle: fold(title),
      summary: inventSentence(random, 12),
      description: inventSentence(random, 80),
    },
    ...{ categoryIds: [], price: 0, lessonCount: LESSONS, ratingCount: 0, ratingSum: 0 },
    status: index % 4 === 3 ? ('archived' as const) : ('published' as const),
  };
  return { row, lessons, classes };
}

export const generateCourses: Part = async (association) => {
  const { ctx, random, scaled, instantIn, active } = association;
  const courses = Array.from({ length: Math.max(FEWEST_COURSES, scaled(COURSES)) }, (_, index) =>
    inventCourse(association, index),
  );
  const published = courses.filter(({ row }) => row.status === 'published');

  // Every active member is in one course that is open, and some are in more.
  const pairs = new Map<string, { membershipId: string; course: (typeof courses)[number] }>();
  for (let index = 0; pairs.size < scaled(ENROLMENTS); index++) {
    const membershipId = (active[index] ?? random.popular(active)).id;
    const course = random.popular(active[index] ? published : courses);
    pairs.set(membershipId + course.row.id, { membershipId, course });
  }

  const ratings: Parameters<typeof insertRows<'ratings'>>[2] = [];
  const enrolments = [...pairs.values()].map(({ membershipId, course: { row, lessons } }) => {
    const at = instantIn(-random.below(20));
    const key = { id: random.idAt(at), courseId: row.id, membershipId };
    const isComplete = random.chance(0.4);
    const stepsDone = isComplete ? LESSONS : random.below(LESSONS - 1);
    if (isComplete && random.chance(0.3)) {
      const stars = 3 + random.below(3);
      ratings.push({ ...key, stars, at, comment: inventSentence(random, 15) });
      Object.assign(row, { ratingCount: row.ratingCount + 1, ratingSum: row.ratingSum + stars });
    }
    return {
      ...key,
      ...{ termsId: row.id, termsAcceptedAt: at, enrolledAt: at, lastActiveAt: at },
      ...{ stepsDone, stepsTotal: LESSONS, waiting: 0 },
      ...(isComplete
        ? { state: 'completed' as const, completedAt: at, stuckFrom: null }
        : { state: 'learning' as const, completedAt: null, stuckFrom: later(at, { days: 14 }) }),
      completedLessonIds: lessons.slice(0, stepsDone).map(({ id }) => id),
    };
  });

  const rows = courses.map(({ row }) => row);
  const terms = rows.map(({ id }) => ({ id, courseId: id, text: inventSentence(random, 100) }));
  const lessons = courses.flatMap((course) => course.lessons);
  const classes = courses.flatMap((course) => course.classes);
  await insertRows(ctx, 'courses', rows);
  await insertRows(ctx, 'courseTerms', terms);
  await insertRows(ctx, 'lessons', lessons);
  await insertRows(ctx, 'liveClasses', classes);
  await insertRows(ctx, 'enrolments', enrolments);
  await insertRows(ctx, 'ratings', ratings);
};
