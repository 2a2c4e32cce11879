import { holdersOf, takesPart } from '#features/members';
import { conflict, forbidden, found, notFound, prepared, type Member, type Reader } from '#platform';
import { ENROLLED, permissionsIn } from './access';
import { readFaculty } from './faculty';
import type { CourseRow } from './tables';

const readCourse = prepared((db, { id, actorId }: { id: string; actorId: string }) =>
  db
    .selectFrom('courses')
    .leftJoin('enrolments', (join) =>
      join.on('enrolments.courseId', '=', id).on('enrolments.membershipId', '=', actorId),
    )
    .leftJoin('courseFaculty', (join) =>
      join.on('courseFaculty.courseId', '=', id).on('courseFaculty.membershipId', '=', actorId),
    )
    .selectAll('courses')
    .select(['state', 'billId', 'completedAt', 'lastLessonId', 'completedLessonIds'])
    .select([
      'enrolments.termsId as acceptedTermsId',
      'termsAcceptedAt',
      'courseFaculty.membershipId as facultyId',
    ])
    .where('courses.id', '=', id),
);

/** The course with the actor's enrolment and what they `can` do in it, unless they may not even see it. */
export async function findCourse(ctx: Reader<Member>, id: string) {
  const { actor, community } = ctx;
  if (community.sectionsOff.includes('courses') || !takesPart(actor)) return undefined;
  const [row] = await readCourse(ctx, { id, actorId: actor.membership.id });
  const course = row && Object.assign(row, { can: permissionsIn(actor, row) });
  return course?.can.see ? course : undefined;
}

// Every way into a course leads through one of these. Each loads and authorizes in one step.

/** For anyone who may see its front page. */
export const openCourse = async (ctx: Reader<Member>, id: string) => found(await findCourse(ctx, id));

/** For those enrolled in it and those who teach it. Add `checkNotArchived` before a write. */
export async function openToRead(ctx: Reader<Member>, id: string) {
  const course = await openCourse(ctx, id);
  if (!course.can.read) throw forbidden('Enrol in this course first.');
  return course;
}

/** For a learner who is about to change something. */
export async function openToLearn(ctx: Reader<Member>, id: string) {
  const course = checkNotArchived(await openCourse(ctx, id));
  if (!course.can.learn) throw forbidden('Enrol in this course first.');
  return course;
}

/** For those who teach it. Add `checkNotArchived` before a write. */
export async function openToTeach(ctx: Reader<Member>, id: string) {
  const course = await openCourse(ctx, id);
  if (!course.can.teach) throw notFound();
  return course;
}

export function checkNotArchived<Course extends Pick<CourseRow, 'status'>>(course: Course) {
  if (course.status === 'archived') throw conflict('This course is archived, so nothing in it can change.');
  return course;
}

/** Those of these people who are enrolled in the course, or teach it. */
export async function readersAmong(ctx: Reader, courseId: string, ids: string[]) {
  const learners = await ctx.db
    .selectFrom('enrolments')
    .select('membershipId')
    .where('courseId', '=', courseId)
    .where('membershipId', 'in', ids)
    .where('state', 'in', ENROLLED)
    .execute();
  const teachers = [...(await teachersOf(ctx, courseId)), ...(await holdersOf(ctx, 'learning', null))];
  return ids.filter(
    (id) => teachers.includes(id) || learners.some(({ membershipId }) => membershipId === id),
  );
}

/** Whom to tell of work in a course: its faculty or, where it has none, the staff who run learning. */
export async function teachersOf(ctx: Reader, courseId: string) {
  const faculty = await readFaculty(ctx, { courseId, today: ctx.today });
  return faculty.length > 0
    ? faculty.map(({ membershipId }) => membershipId)
    : holdersOf(ctx, 'learning', null);
}
