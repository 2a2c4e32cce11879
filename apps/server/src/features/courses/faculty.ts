import { expressionBuilder, type Expression } from 'kysely';
import { presentPerson, selectPeople } from '#features/members';
import { prepared, unindexed, wholeList, type Member, type Reader, type Tables } from '#platform';
import { runsLearning } from './access';

/** `mayTeach` as a condition on `memberships`. */
function mayTeachOn(today: string) {
  const eb = expressionBuilder<Tables, 'memberships'>();
  const dutiesInForce = eb
    .selectFrom('duties')
    .select('duties.id')
    .whereRef('duties.membershipId', '=', 'memberships.id')
    .where('duty', 'in', ['owner', 'learning'])
    .where((duty) => duty('duties.endsOn', 'is', null).or('duties.endsOn', '>=', today));
  return eb('memberships.suspended', '!=', true).and(
    eb(unindexed('memberships.role'), '=', 'faculty').or(eb.exists(dutiesInForce)),
  );
}

export const selectTeachers = ({ db, today }: Reader) =>
  selectPeople(db).where('memberships.role', 'in', ['faculty', 'staff']).where(mayTeachOn(today));

export async function listTeachers(ctx: Reader) {
  const rows = await selectTeachers(ctx).orderBy(unindexed('memberships.sortName')).execute();
  return wholeList(rows.map((row) => presentPerson(ctx, row)));
}

/** Those whom the course names, for as long as they may teach. */
export const readFaculty = prepared((db, { courseId, today }: { courseId: string; today: string }) =>
  selectPeople(db)
    .innerJoin('courseFaculty', 'courseFaculty.membershipId', 'memberships.id')
    .where('courseId', '=', courseId)
    .where(mayTeachOn(today)),
);

export const facultyOf = async (ctx: Reader, courseId: string) =>
  (await readFaculty(ctx, { courseId, today: ctx.today })).map((row) => presentPerson(ctx, row));

/** A condition for a list behind `mayTeach`: the actor teaches the course with this id. */
export function isTaughtBy(actor: Member, courseId: Expression<string>) {
  const eb = expressionBuilder<Tables>();
  const own = eb.selectFrom('courseFaculty').select('courseFaculty.courseId');
  return runsLearning(actor)
    ? eb.lit(true)
    : eb(courseId, 'in', own.where('courseFaculty.membershipId', '=', actor.membership.id));
}

export async function listTaught({ db, actor }: Reader<Member>) {
  const taught = db.selectFrom('courses').where((eb) => isTaughtBy(actor, eb.ref('courses.id')));
  return wholeList(await taught.select(['id', 'title as name']).orderBy('sortTitle').execute());
}
