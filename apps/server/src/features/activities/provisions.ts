import { courseCopied, coursework } from '#features/courses';
import { deleteFiles } from '#features/files';
import { personalData } from '#features/members';
import { newId, type Reader } from '#platform';
import { activitiesOf, readStandings } from './queries';

const TASK_STATES = { submitted: 'waiting', passed: 'passed', revise: 'todo' } as const;

const workOf = async ({ db }: Reader, id: string) => ({
  submissions: await db.selectFrom('submissions').selectAll().where('membershipId', '=', id).execute(),
  logEntries: await db.selectFrom('logEntries').selectAll().where('membershipId', '=', id).execute(),
});

export const provisions = [
  coursework.provide(async (ctx, courseIds, membershipId) =>
    (courseIds.length > 0 ? await readStandings(ctx, { courseIds, membershipId }) : [])
      .filter(({ removed }) => !removed)
      .map(({ id, courseId, title, dueAt, status }) => ({
        courseId,
        title,
        dueAt,
        state: TASK_STATES[status ?? 'revise'],
        path: ['courses', courseId, 'activities', id],
      })),
  ),

  courseCopied.handle(async (tx, { fromId, toId, shift }) => {
    for (const { communityId: _, dueAt, ...activity } of await activitiesOf(tx, fromId)) {
      const copy = { ...activity, id: newId(), courseId: toId, dueAt: dueAt && shift(dueAt) };
      if (!copy.removed) await tx.db.insertInto('activities').values(copy).execute();
    }
  }),

  personalData.provide({
    tables: ['submissions', 'logEntries'],
    export: workOf,
    async erase(tx, id) {
      const { submissions, logEntries } = await workOf(tx, id);
      await tx.db.deleteFrom('submissions').where('membershipId', '=', id).execute();
      await tx.db.deleteFrom('logEntries').where('membershipId', '=', id).execute();
      const holders = [...submissions, ...submissions.flatMap(({ entries }) => entries), ...logEntries];
      await deleteFiles(tx, [...new Set(holders.flatMap(({ files }) => files.map((file) => file.id)))]);
    },
  }),
];
