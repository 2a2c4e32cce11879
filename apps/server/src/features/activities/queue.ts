import type { evaluation, Submission } from '@rollbook/contract/activities';
import type { Input } from '@rollbook/contract/operation';
import { isTaughtBy } from '#features/courses';
import { dayCell, exportTable, numberCell, presentPerson, selectPeople } from '#features/members';
import { readPage, type Member, type Reader } from '#platform';
import { openSubmission } from './open';
import { presentWork, RESULT } from './work';

export function listSubmissions(
  ctx: Reader<Member>,
  { status, courseId, ...page }: Input<typeof evaluation.list>,
) {
  const isWaiting = status === 'submitted';
  const query = selectPeople(ctx.db)
    .innerJoin('submissions', 'submissions.membershipId', 'memberships.id')
    .innerJoin('activities', 'activities.id', 'activityId')
    .innerJoin('courses', 'courses.id', 'submissions.courseId')
    .select(['submissions.id', 'submissions.status', ...RESULT])
    .select(['activities.title as activity', 'courses.title as course'])
    .where('submissions.status', '=', status)
    .where((eb) => isTaughtBy(ctx.actor, eb.ref('submissions.courseId')))
    .where((eb) => eb.and({ 'submissions.courseId': courseId }))
    .$if(isWaiting, (all) =>
      all.where('courses.status', '!=', 'archived').where('memberships.id', '!=', ctx.actor.membership.id),
    );
  return readPage(query, page, {
    order: ['submissions.id'],
    descending: !isWaiting,
    present: (row) => ({ ...row, learner: presentPerson(ctx, row) }),
  });
}

export const exportSubmissions = exportTable('Submissions', listSubmissions, (ctx) => ({
  Learner: ({ learner }) => learner.name,
  Course: ({ course }) => course,
  Activity: ({ activity }) => activity,
  Attempt: ({ attempt }) => numberCell(attempt),
  Submitted: ({ submittedAt }) => dayCell(ctx, submittedAt),
  Late: ({ late }) => (late ? 'yes' : 'no'),
  Status: ({ status }) => status,
  Score: ({ score }) => numberCell(score),
  'Out of': ({ outOf }) => numberCell(outOf),
}));

export const learnerOf = async (ctx: Reader, id: string) =>
  presentPerson(ctx, await selectPeople(ctx.db).where('memberships.id', '=', id).executeTakeFirstOrThrow());

export async function getSubmission(ctx: Reader<Member>, { id }: { id: string }): Promise<Submission> {
  const opened = await openSubmission(ctx, id);
  const { submission, course, isOwn } = opened;
  return {
    ...(await presentWork(ctx, opened)),
    learner: await learnerOf(ctx, submission.membershipId),
    can: { evaluate: course.can.build && !isOwn && submission.status === 'submitted' },
  };
}
