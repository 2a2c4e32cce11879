import { videoUses } from '#features/files';
import { personalData, withAudiences } from '#features/members';
import { found, notFound, prepared } from '#platform';
import { audienceOf } from './access';
import { findCourse, openToRead } from './open';
import { isLocked } from './progress';

const readLessonsWith = prepared((db, { fileId }: { fileId: string }) =>
  db.selectFrom('lessons').select(['courseId', 'accessibleFrom', 'removed']).where('fileId', '=', fileId),
);
const readClassWith = prepared((db, { fileId }: { fileId: string }) =>
  db.selectFrom('liveClasses').select('courseId').where('fileId', '=', fileId),
);

export const provisions = [
  videoUses.provide({
    kind: 'lesson',
    async open(ctx, fileId) {
      let mayWatch = false;
      for (const lesson of await readLessonsWith(ctx, { fileId })) {
        const course = await findCourse(ctx, lesson.courseId);
        if (course?.can.build) return { mayEdit: true };
        if (course?.can.teach || (course?.can.read && !lesson.removed && !isLocked(lesson, ctx.now)))
          mayWatch = true;
      }
      if (!mayWatch) throw notFound();
      return { mayEdit: false };
    },
  }),

  videoUses.provide({
    kind: 'recording',
    async open(ctx, fileId) {
      const { can } = await openToRead(ctx, found((await readClassWith(ctx, { fileId }))[0]).courseId);
      return { mayEdit: can.build };
    },
  }),

  withAudiences.provide({
    noun: 'course',
    async list({ db }) {
      const open = await db
        .selectFrom('courses')
        .select(['title', 'categoryIds'])
        .where('status', '!=', 'archived')
        .execute();
      return open.map((course) => ({ name: course.title, audience: audienceOf(course) }));
    },
  }),

  personalData.provide({
    tables: ['enrolments', 'ratings', 'courseFaculty'],
    export: async ({ db }, id) => ({
      courses: await db
        .selectFrom('enrolments')
        .innerJoin('courses', 'courses.id', 'enrolments.courseId')
        .leftJoin('courseTerms', (join) =>
          join
            .onRef('courseTerms.courseId', '=', 'courses.id')
            .onRef('courseTerms.id', '=', 'enrolments.termsId'),
        )
        .leftJoin('ratings', (join) =>
          join.on('ratings.membershipId', '=', id).onRef('ratings.courseId', '=', 'courses.id'),
        )
        .select([
          'title',
          'state',
          'enrolledAt',
          'text as terms',
          'termsAcceptedAt',
          'stepsDone',
          'stepsTotal',
        ])
        .select(['completedAt', 'stars', 'comment'])
        .where('enrolments.membershipId', '=', id)
        .execute(),
    }),
    // What they completed stays with the office, like their credits, and their stars still count.
    async erase({ db }, id) {
      await db
        .updateTable('enrolments')
        .set({ state: 'withdrawn', completedLessonIds: [], lastLessonId: null, stepsDone: 0, waiting: 0 })
        .where('membershipId', '=', id)
        .where('state', '!=', 'completed')
        .execute();
      await db.updateTable('ratings').set({ comment: '' }).where('membershipId', '=', id).execute();
      await db.deleteFrom('courseFaculty').where('membershipId', '=', id).execute();
    },
  }),
];
