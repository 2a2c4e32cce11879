import { ENROLLED } from '#features/courses';
import { unindexed, type Db, type Reader } from '#platform';
import type { History } from './history';
import { daysIn, eachRow } from './reading';

/** The places that were taken up, whether or not their learners stayed. */
export const placesTaken = (db: Db) =>
  db
    .selectFrom('enrolments')
    .where((eb) =>
      eb(unindexed('enrolments.state'), 'in', ENROLLED).or(
        eb(unindexed('enrolments.state'), '=', 'withdrawn').and('termsAcceptedAt', 'is not', null),
      ),
    );

export async function readLearning({ db, community }: Reader, history: History) {
  const dayOf = daysIn(community.timeZone);
  const names = new Map(
    [
      ...(await db.selectFrom('courses').select(['id', 'title as name']).execute()),
      ...(await db.selectFrom('creditKinds').select(['id', 'name']).execute()),
    ].map(({ id, name }) => [id, name]),
  );

  await eachRow(
    placesTaken(db).select(['id', 'courseId', 'membershipId', 'enrolledAt', 'completedAt', 'lastActiveAt']),
    ['id'],
    ({ membershipId: personId, courseId, enrolledAt, completedAt, lastActiveAt }) => {
      const group = names.get(courseId);
      history.add('enrolled', { day: dayOf(enrolledAt), personId, group, value: completedAt ? 1 : 0 });
      history.add('studied', { day: dayOf(lastActiveAt), personId });
      if (completedAt) history.add('completed', { day: dayOf(completedAt), personId, group });
    },
  );
  await eachRow(
    db.selectFrom('ratings').select(['courseId', 'id', 'membershipId', 'stars', 'at']),
    ['courseId', 'id'],
    ({ at, membershipId: personId, courseId, stars }) =>
      history.add('rated', { day: dayOf(at), personId, group: names.get(courseId), value: stars }),
  );
  await eachRow(
    db
      .selectFrom('credits')
      .select(['membershipId', 'sourceId', 'kindId', 'quarters', 'earnedOn'])
      .where('source', '!=', 'import'),
    ['membershipId', 'sourceId', 'kindId'],
    ({ earnedOn: day, membershipId: personId, kindId, quarters }) =>
      history.add('credited', { day, personId, group: names.get(kindId), value: quarters / 4 }),
  );
}
