import type { EnrolmentState } from '@rollbook/contract/courses';
import type { Input } from '@rollbook/contract/operation';
import type { CourseFigures, Learner, LearnerFilter, teaching } from '@rollbook/contract/teaching';
import { expressionBuilder } from 'kysely';
import { presentPerson, searchFor, selectPeople } from '#features/members';
import { prepared, readPage, unindexed, type Member, type Reader, type Tables } from '#platform';
import { ENROLLED } from './access';
import { isTaughtBy } from './faculty';
import { openToTeach } from './open';
import { presentRatings } from './present';

function isAmong(group: NonNullable<LearnerFilter['only']>, now: string) {
  const eb = expressionBuilder<Tables, 'enrolments'>();
  const isEnrolled = eb(unindexed('state'), 'in', ENROLLED);
  if (group === 'enrolled') return isEnrolled;
  if (group === 'stuck') return eb(unindexed('state'), '=', 'learning').and('stuckFrom', '<=', now);
  if (group !== 'waiting') return eb('state', '=', group);
  const theFew = eb.selectFrom('enrolments as few').select('few.id').where('few.waiting', '>', 0);
  return isEnrolled.and('enrolments.id', 'in', theFew);
}

const readTallies = prepared((db, { courseIds, now }: { courseIds: string[]; now: string }) =>
  db
    .selectFrom('enrolments')
    .select(({ fn }) => [
      'courseId',
      'state',
      fn.countAll<number>().as('count'),
      fn.countAll<number>().filterWhere('stuckFrom', '<=', now).as('stuck'),
      fn.countAll<number>().filterWhere('waiting', '>', 0).as('waiting'),
      fn.sum<number>('stepsDone').as('done'),
      fn.max('stepsTotal').as('steps'),
    ])
    .where('courseId', 'in', courseIds)
    .groupBy(['courseId', 'state']),
);

const NOBODY = { count: 0, stuck: 0, waiting: 0, done: 0, steps: 0 };

export async function listFigures(ctx: Reader<Member>, { status, ...page }: Input<typeof teaching.overview>) {
  const { db, actor, now } = ctx;
  const taught = db
    .selectFrom('courses')
    .select(['id', 'title', 'status', 'ratingCount', 'ratingSum'])
    .where((eb) => isTaughtBy(actor, eb.ref('courses.id')))
    .where((eb) => eb.and({ status }));
  const { items, next } = await readPage(taught, page, { order: ['id'], descending: true });

  const tallies =
    items.length > 0 ? await readTallies(ctx, { courseIds: items.map(({ id }) => id), now }) : [];

  function present(course: (typeof items)[number]): CourseFigures {
    const tallyOf = (wanted: EnrolmentState) =>
      tallies.find(({ courseId, state }) => courseId === course.id && state === wanted) ?? NOBODY;
    const [learning, completed] = [tallyOf('learning'), tallyOf('completed')];
    const enrolled = learning.count + completed.count;
    const wholeCourses = completed.count + (learning.done && learning.done / learning.steps);
    return {
      ...course,
      enrolled,
      completed: completed.count,
      stuck: learning.stuck,
      waiting: learning.waiting + completed.waiting,
      progress: wholeCourses && wholeCourses / enrolled,
      ratings: presentRatings(course),
    };
  }
  return { items: items.map(present), next };
}

export async function listLearners(ctx: Reader<Member>, input: Input<typeof teaching.learners>) {
  const { db, actor, now } = ctx;
  const { courseId, membershipId, only } = input;
  if (courseId) await openToTeach(ctx, courseId);

  // These two lists have an order of their own, whose index must lead.
  const itsCourse = only === 'stuck' || input.q ? unindexed('courseId') : 'courseId';
  const matches = db
    .selectFrom('enrolments')
    .select('id')
    .where(isTaughtBy(actor, unindexed('enrolments.courseId')))
    .where((eb) => eb.and({ membershipId }))
    .where((eb) => (courseId ? eb(itsCourse, '=', courseId) : eb.lit(true)))
    .where((eb) => (only ? isAmong(only, now) : eb('state', '!=', 'withdrawn')));
  const hits = (await searchFor(ctx, input.q))?.hits.select(['word', 'personName', 'personId']);
  // A search goes in the order of its index, so that a page costs the same however many match.
  const { items, next } = hits
    ? await readPage(matches.innerJoin(hits.as('hits'), 'personId', 'membershipId'), input, {
        order: ['word', 'personName', 'personId', 'courseId'],
      })
    : await readPage(
        matches,
        input,
        only === 'stuck' ? { order: ['stuckFrom', 'id'] } : { order: ['id'], descending: true },
      );

  const rows = await selectPeople(db)
    .innerJoin('enrolments', 'enrolments.membershipId', 'memberships.id')
    .innerJoin('courses', 'courses.id', 'enrolments.courseId')
    .leftJoin('ratings', (join) =>
      join.onRef('ratings.membershipId', '=', 'memberships.id').onRef('ratings.courseId', '=', 'courses.id'),
    )
    .select(['enrolments.id', 'enrolments.courseId', 'title', 'status', 'state', 'stars'])
    .select(['stepsDone', 'stepsTotal', 'waiting', 'stuckFrom', 'enrolledAt', 'lastActiveAt'])
    .where('enrolments.id', 'in', ['', ...items.map(({ id }) => id)])
    .execute();

  const present = (row: (typeof rows)[number]): Learner => ({
    ...row,
    person: presentPerson(ctx, row),
    course: { id: row.courseId, title: row.title },
    progress: { done: row.stepsDone, total: row.stepsTotal },
    stuck: row.state === 'learning' && row.stuckFrom !== null && row.stuckFrom <= now,
    can: { withdraw: row.status !== 'archived' && row.state !== 'completed' && row.state !== 'withdrawn' },
  });
  return { items: items.flatMap(({ id }) => rows.filter((row) => row.id === id)).map(present), next };
}
