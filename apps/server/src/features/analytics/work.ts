import { evaluation } from '@rollbook/contract/activities';
import { Queue } from '@rollbook/contract/todays-work';
import { communications } from '@rollbook/contract/announcements';
import { applications, ApproverRole } from '@rollbook/contract/applications';
import { credits } from '@rollbook/contract/credits';
import { dues } from '@rollbook/contract/dues';
import { moderation } from '@rollbook/contract/moderation';
import type { Operation } from '@rollbook/contract/operation';
import { payments } from '@rollbook/contract/payments';
import { questions } from '@rollbook/contract/questions';
import { verification } from '@rollbook/contract/verification';
import { sql } from 'kysely';
import { isManagedBy } from '#features/announcements';
import { visibleTo } from '#features/applications';
import { isTaughtBy } from '#features/courses';
import { selectReviewable } from '#features/credits';
import { countAwaitingRun } from '#features/dues';
import { withinReach } from '#features/members';
import { selectReports } from '#features/moderation';
import { handledBy } from '#features/payments';
import { hasDutyEverywhere, later, wholeList, type Member, type Reader } from '#platform';

const DAYS_A_FAILURE_SHOWS = 7;
const COUNT = sql<number>`count(*)`.as('count');

interface Counter {
  /** It shows to those who may call this. */
  needs: Operation;
  count: (ctx: Reader<Member>) => { execute(): Promise<{ count: number | null }[]> };
}

const QUEUES: Record<Queue, Counter> = {
  applications: {
    needs: applications.list,
    count: ({ db, actor }) =>
      db
        .selectFrom('applications')
        .innerJoin('memberships', 'memberships.id', 'membershipId')
        .where('waitingFor', '=', ApproverRole.parse(actor.membership.role))
        .where(visibleTo(actor))
        .select(COUNT),
  },
  verifications: {
    needs: verification.list,
    count: ({ db, actor }) =>
      db
        .selectFrom('verifications')
        .where('status', '=', 'submitted')
        .where('membershipId', '!=', actor.membership.id)
        .$if(!hasDutyEverywhere('membership')(actor), (all) =>
          all
            .innerJoin('memberships', 'memberships.id', 'membershipId')
            .where(withinReach(actor, 'membership')),
        )
        .select(COUNT),
  },
  submissions: {
    needs: evaluation.list,
    count: ({ db, actor }) =>
      db
        .selectFrom('submissions')
        .innerJoin('courses', 'courses.id', 'courseId')
        .where('submissions.status', '=', 'submitted')
        .where('courses.status', '!=', 'archived')
        .where('membershipId', '!=', actor.membership.id)
        .where((eb) => isTaughtBy(actor, eb.ref('courses.id')))
        .select(COUNT),
  },
  questions: {
    needs: questions.queue,
    count: ({ db, actor }) =>
      db
        .selectFrom('questions')
        .innerJoin('courses', 'courses.id', 'courseId')
        .where('questions.status', '=', 'open')
        .where('courses.status', '!=', 'archived')
        .where((eb) => isTaughtBy(actor, eb.ref('courses.id')))
        .select(COUNT),
  },
  reports: {
    needs: moderation.queue,
    count: (ctx) => selectReports(ctx).where('open', '=', true).clearSelect().select(COUNT),
  },
  claims: {
    needs: credits.claims,
    count: (ctx) => selectReviewable(ctx).where('status', '=', 'submitted').clearSelect().select(COUNT),
  },
  bills: {
    needs: payments.record,
    count: ({ db, actor, today }) =>
      db
        .selectFrom('bills')
        .where('state', '=', 'open')
        .where('dueOn', '<', today)
        .where(handledBy(actor))
        .select(COUNT),
  },
  overpayments: {
    needs: payments.record,
    count: ({ db, actor }) =>
      db.selectFrom('bills').where('isOverpaid', '=', true).where(handledBy(actor)).select(COUNT),
  },
  renewals: { needs: dues.switchRun, count: (ctx) => ({ execute: () => countAwaitingRun(ctx) }) },
  deliveries: {
    needs: communications.list,
    count: ({ db, actor, now }) =>
      db
        .selectFrom('announcements')
        .innerJoin('announcementChannels', 'announcementId', 'announcements.id')
        .where('sentAt', '>', later(now, { days: -DAYS_A_FAILURE_SHOWS }))
        .where(isManagedBy(actor))
        .select(db.fn.sum<number | null>('failed').as('count')),
  },
};

export async function countWork(ctx: Reader<Member>) {
  const permitted = ctx.permittedOperations();
  const items = [];
  for (const id of Queue.options.filter((queue) => permitted.includes(QUEUES[queue].needs.id)))
    items.push({ id, count: (await QUEUES[id].count(ctx).execute())[0]?.count ?? 0 });
  return wholeList(items);
}
