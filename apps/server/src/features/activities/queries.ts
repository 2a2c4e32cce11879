import type { OwnWork } from '@rollbook/contract/activities';
import { openToRead, openToTeach } from '#features/courses';
import { notFound, prepared, rowLimit, wholeList, type Member, type Reader } from '#platform';
import { openOwnWork } from './open';
import { entriesOf, presentWork } from './work';

/** The activities of these courses, each with the status of one learner's latest attempt. */
export const readStandings = prepared(
  (db, { courseIds, membershipId }: { courseIds: string[]; membershipId: string }) =>
    db
      .selectFrom('activities')
      .select(['id', 'courseId', 'kind', 'title', 'dueAt', 'maxScore', 'hoursNeeded', 'removed'])
      .select((eb) =>
        eb
          .selectFrom('submissions')
          .select('status')
          .whereRef('activityId', '=', 'activities.id')
          .where('membershipId', '=', membershipId)
          .orderBy('attempt', 'desc')
          .limit(rowLimit(1))
          .as('status'),
      )
      .where('courseId', 'in', courseIds),
);

function soonestFirst<Row extends { id: string; dueAt: string | null }>(rows: Row[]) {
  const place = ({ dueAt, id }: Row) => (dueAt ?? 'never') + id;
  return wholeList(rows.sort((a, b) => (place(a) < place(b) ? -1 : 1)));
}

export async function listActivities(ctx: Reader<Member>, { courseId }: { courseId: string }) {
  await openToRead(ctx, courseId);
  const membershipId = ctx.actor.membership.id;
  const shown = [];
  for (const row of await readStandings(ctx, { courseIds: [courseId], membershipId })) {
    if (!row.removed || row.status || (await entriesOf(ctx, { activityId: row.id, membershipId })).length > 0)
      shown.push(row);
  }
  return soonestFirst(shown);
}

export async function getOwnWork(
  ctx: Reader<Member>,
  { activityId }: { activityId: string },
): Promise<OwnWork> {
  const opened = await openOwnWork(ctx, activityId);
  const { activity, attempts, entries } = await presentWork(ctx, opened);
  if (activity.removed && attempts.length + entries.length === 0) throw notFound();
  const work = opened.course.can.learn && !activity.removed && (attempts[0]?.status ?? 'revise') === 'revise';
  return { activity, attempts, entries, can: { work } };
}

export const activitiesOf = ({ db }: Reader, courseId: string) =>
  db.selectFrom('activities').selectAll().where('courseId', '=', courseId).orderBy('id').execute();

export async function listPlanned(ctx: Reader<Member>, { courseId }: { courseId: string }) {
  await openToTeach(ctx, courseId);
  return soonestFirst(await activitiesOf(ctx, courseId));
}
