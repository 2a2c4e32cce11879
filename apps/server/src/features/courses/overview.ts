import type { Input } from '@rollbook/contract/operation';
import type { CourseFigures, Learner, LearnerFilter, teaching } from '@rollbook/contract/teaching';
import { expressionBuilder, sql } from 'kysely';
import { presentPerson, searchFor, selectPeople } from '#features/members';
import { readPage, unindexed, type Member, type Reader, type Tables } from '#platform';
import { ENROLLED } from './access';
import { isTaughtBy } from './faculty';
import { openToTeach } from './open';
import { presentRatings } from './present';

/** Each figure counts, and each list filters, by the same condition, so the two agree. */
function isAmong(group: NonNullable<LearnerFilter['only']>, now: string) {
  const eb = expressionBuilder<Tables, 'enrolments'>();
  const isEnrolled = eb(unindexed('state'), 'in', ENROLLED);
  if (group === 'enrolled') return isEnrolled;
  if (group === 'waiting') return eb('state', 'in', ENROLLED).and('waiting', '>', 0);
  if (group === 'stuck') return eb('state', '=', 'learning').and('stuckFrom', '<=', now);
  return eb('state', '=', group);
}

/** In thousandths, since both engines divide whole numbers alike. */
const shareDone = sql<number>`case when state = 'completed' then 1000 when steps_total > 0 then 1000 * steps_done / steps_total else 0 end`;

export async function listFigures(ctx: Reader<Member>, { status, ...page }: Input<typeof teaching.overview>) {
  const { db, actor, now } = ctx;
  const taught = db
    .selectFrom('courses')
    .select(['id', 'title', 'status', 'ratingCount', 'ratingSum'])
    .where((eb) => isTaughtBy(actor, eb.ref('courses.id')))
    .where((eb) => eb.and({ status }));
  const { items, next } = await readPage(taught, page, { order: ['id'], descending: true });

  const counts = await db
    .selectFrom('enrolments')
    .select(({ fn }) => [
      'courseId',
      fn.sum<number | null>(shareDone).filterWhere(isAmong('enrolled', now)).as('done'),
      ...(['enrolled', 'completed', 'stuck', 'waiting'] as const).map((group) =>
        fn.countAll<number>().filterWhere(isAmong(group, now)).as(group),
      ),
    ])
    .where('courseId', 'in', ['', ...items.map(({ id }) => id)])
    .groupBy('courseId')
    .execute();

  const present = (course: (typeof items)[number]): CourseFigures => {
    const own = counts.find(({ courseId }) => courseId === course.id);
    const { enrolled = 0, completed = 0, stuck = 0, waiting = 0, done } = own ?? {};
    const progress = done ? Math.round(done / enrolled) / 1000 : 0;
    return { ...course, enrolled, completed, stuck, waiting, progress, ratings: presentRatings(course) };
  };
  return { items: items.map(present), next };
}

export async function listLearners(ctx: Reader<Member>, input: Input<typeof teaching.learners>) {
  const { db, actor, now } = ctx;
  const { courseId, membershipId, only } = input;
  if (courseId) await openToTeach(ctx, courseId);

  let matches = db
    .selectFrom('enrolments')
    .select('id')
    .where(isTaughtBy(actor, unindexed('enrolments.courseId')))
    .where((eb) => eb.and({ courseId, membershipId }))
    .where((eb) => (only ? isAmong(only, now) : eb('state', '!=', 'withdrawn')));
  const named = (await searchFor(ctx, 'name', input.q))?.candidates;
  if (named) matches = matches.where('membershipId', 'in', named);
  const { items, next } = await readPage(matches, input, { order: ['id'], descending: true });

  const rows = await selectPeople(db)
    .innerJoin('enrolments', 'enrolments.membershipId', 'memberships.id')
    .innerJoin('courses', 'courses.id', 'enrolments.courseId')
    .leftJoin('ratings', (join) =>
      join.onRef('ratings.membershipId', '=', 'memberships.id').onRef('ratings.courseId', '=', 'courses.id'),
    )
    .select(['enrolments.id', 'enrolments.courseId', 'title', 'status', 'state', 'stars'])
    .select(['stepsDone', 'stepsTotal', 'waiting', 'stuckFrom', 'enrolledAt', 'lastActiveAt'])
    .where('enrolments.id', 'in', ['', ...items.map(({ id }) => id)])
    .orderBy('enrolments.id', 'desc')
    .execute();

  const present = (row: (typeof rows)[number]): Learner => ({
    ...row,
    person: presentPerson(ctx, row),
    course: { id: row.courseId, title: row.title },
    progress: { done: row.stepsDone, total: row.stepsTotal },
    stuck: row.state === 'learning' && row.stuckFrom !== null && row.stuckFrom <= now,
    can: { withdraw: row.status !== 'archived' && row.state !== 'completed' && row.state !== 'withdrawn' },
  });
  return { items: rows.map(present), next };
}
