import { communityPath } from '@rollbook/contract/links';
import { phaseOf, type LearningNews } from '@rollbook/contract/next-step';
import { takesPart } from '#features/members';
import { prepared, unindexed, type Member, type Reader } from '#platform';
import { ENROLLED } from './access';
import { tasksOf } from './coursework';
import { outlinesOf } from './outline';
import { presentNextStep } from './present';

const CLASSES_ON_HOME = 3;

const readOwnCourses = prepared((db, { membershipId }: { membershipId: string }) =>
  db
    .selectFrom('enrolments')
    .innerJoin('courses', 'courses.id', 'courseId')
    .select(['courses.id', 'title', 'revision', 'completedLessonIds', 'completedAt'])
    .where('membershipId', '=', membershipId)
    .where(unindexed('state'), 'in', ENROLLED)
    .where('status', '=', 'published')
    .orderBy('lastActiveAt', 'desc'),
);

export async function learningNews(ctx: Reader<Member>): Promise<LearningNews> {
  const { actor, community, now } = ctx;
  const membershipId = actor.membership.id;
  const isClosed = community.sectionsOff.includes('courses') || !takesPart(actor);
  const own = isClosed ? [] : await readOwnCourses(ctx, { membershipId });

  const outlineOf = await outlinesOf(ctx, own);
  const unfinished = own.filter(({ completedAt }) => !completedAt).map(({ id }) => id);
  const tasks = unfinished.length > 0 ? await tasksOf(ctx, unfinished, membershipId) : [];
  const journeys = own.map((course) => ({
    ...course,
    ...outlineOf(course.id),
    tasks: tasks.filter(({ courseId }) => courseId === course.id),
  }));

  const classes = journeys
    .flatMap((course) =>
      course.classes
        .filter((liveClass) => phaseOf(liveClass, now) !== 'ended')
        .map((liveClass) => ({ liveClass, course })),
    )
    .sort((a, b) => (a.liveClass.startsAt < b.liveClass.startsAt ? -1 : 1))
    .slice(0, CLASSES_ON_HOME)
    .map(({ liveClass, course }) => ({
      ...liveClass,
      course: course.title,
      link: communityPath(community.slug, 'courses', course.id, 'classes', liveClass.id),
    }));
  return { nextStep: presentNextStep(ctx, journeys), classes };
}
