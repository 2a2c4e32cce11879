import {
  ApproverRole,
  type applications,
  type QueueEntry,
  type QueueFilter,
  type Review,
} from '@rollbook/contract/applications';
import type { Input } from '@rollbook/contract/operation';
import { expressionBuilder, type InferResult } from 'kysely';
import { fewWithinReach, keepsTheRoll, presentPerson, searchFor, selectPeople } from '#features/members';
import { found, readPage, unindexed, type Member, type Reader, type Tables } from '#platform';
import { mayDecide, mayReject, visibleTo } from './access';
import { contentsOf, logOf } from './contents';
import { incompleteBefore, presentProgress, PROGRESS } from './present';

const selectQueue = ({ db, actor }: Reader<Member>) =>
  selectPeople(db)
    .innerJoin('applications', 'applications.membershipId', 'memberships.id')
    .leftJoin('categories as wanted', 'wanted.id', 'applications.categoryId')
    .select(PROGRESS.map((column) => `applications.${column}` as const))
    .select('wanted.name as wanted')
    .where(visibleTo(actor));

const presentEntry = (ctx: Reader, row: InferResult<ReturnType<typeof selectQueue>>[number]): QueueEntry => ({
  ...presentProgress(row, row.wanted),
  applicant: presentPerson(ctx, row),
  incomplete: row.status === 'draft' && row.createdAt < incompleteBefore(ctx),
});

export async function listApplications(ctx: Reader<Member>, input: Input<typeof applications.list>) {
  // A record's words include its e-mail address, which faculty may not learn.
  const search = await searchFor(ctx, keepsTheRoll(ctx.actor) ? 'record' : 'name', input.q);
  let queue = selectQueue(ctx).where(matches(ctx, input));
  if (search) queue = queue.where(search.condition);
  const few = await fewWithinReach(ctx, search);
  if (few) queue = queue.where('applications.membershipId', 'in', few);
  return readPage(queue, input, {
    order: [few ? unindexed('applications.queuedAt') : 'applications.queuedAt', 'applications.id'],
    descending: input.waiting !== 'true',
    present: (row) => presentEntry(ctx, row),
  });
}

function matches(ctx: Reader<Member>, { status, step, categoryId, incomplete, waiting }: QueueFilter) {
  const eb = expressionBuilder<Tables, 'applications'>();
  const equal = eb.and({
    status,
    currentStep: step,
    'applications.categoryId': categoryId,
    waitingFor: waiting === 'true' ? ApproverRole.parse(ctx.actor.membership.role) : undefined,
  });
  return incomplete === 'true'
    ? equal.and('status', '=', 'draft').and('queuedAt', '<', incompleteBefore(ctx))
    : equal;
}

/** Loads and authorizes in one step. */
export async function findApplication(ctx: Reader<Member>, id: string) {
  return found(
    await selectQueue(ctx)
      .selectAll('applications')
      .select(['email', 'phone', 'address'])
      .where('applications.id', '=', id)
      .executeTakeFirst(),
  );
}

export async function getApplication(ctx: Reader<Member>, { id }: { id: string }): Promise<Review> {
  const row = await findApplication(ctx, id);
  return {
    ...row,
    ...presentEntry(ctx, row),
    ...(await contentsOf(ctx, row)),
    log: await logOf(ctx, id),
    contact: keepsTheRoll(ctx.actor) ? row : null,
    can: { decide: mayDecide(ctx.actor, row), reject: mayReject(ctx.actor, row) },
  };
}
