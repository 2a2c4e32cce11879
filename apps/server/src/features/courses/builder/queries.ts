import type { Input } from '@rollbook/contract/operation';
import type { CoursePlan, LessonPlan, teaching } from '@rollbook/contract/teaching';
import {
  isCurrentOn,
  presentPerson,
  readFound,
  searchFor,
  selectPeople,
  takesPartOn,
} from '#features/members';
import { wholeList, type Member, type Reader } from '#platform';
import { runsLearning } from '../access';
import { facultyOf } from '../faculty';
import { attachmentsOf, findLesson, type PartOfCourse } from '../lessons';
import { openToTeach } from '../open';
import { termsWith } from '../queries';

export const plannedLessons = ({ db }: Reader, courseId: string) =>
  db
    .selectFrom('lessons')
    .select(['id', 'title', 'type', 'accessibleFrom', 'empty', 'removed', 'position', 'fileId'])
    .where('courseId', '=', courseId)
    .orderBy('position')
    .execute();

export async function getPlan(ctx: Reader<Member>, { courseId }: { courseId: string }): Promise<CoursePlan> {
  const course = await openToTeach(ctx, courseId);
  const { status } = course;
  const faculty = await facultyOf(ctx, courseId);
  return {
    ...course,
    faculty,
    facultyIds: faculty.map(({ id }) => id),
    terms: (await termsWith(ctx, course)).text,
    lessons: await plannedLessons(ctx, courseId),
    can: {
      edit: status !== 'archived',
      publish: status !== 'published',
      archive: status === 'published',
      remove: status === 'draft',
    },
  };
}

export async function getLessonPlan(ctx: Reader<Member>, which: PartOfCourse): Promise<LessonPlan> {
  await openToTeach(ctx, which.courseId);
  const lesson = await findLesson(ctx, which);
  return { ...lesson, ...(await attachmentsOf(ctx, lesson)) };
}

export async function findCandidates(ctx: Reader<Member>, input: Input<typeof teaching.candidates>) {
  const people = selectPeople(ctx.db)
    .leftJoin('profiles', 'profiles.membershipId', 'memberships.id')
    .where((eb) => eb.or([isCurrentOn(ctx.today), takesPartOn(ctx.today)]))
    // Only the office finds those who opted out of the directory.
    .where((eb) =>
      runsLearning(ctx.actor) ? eb.lit(true) : eb('profiles.listed', 'is distinct from', false),
    );
  const search = await searchFor(ctx, input.q);
  return search
    ? readFound(people, input, { search, present: (row) => presentPerson(ctx, row) })
    : wholeList([]);
}
