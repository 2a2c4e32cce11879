import {
  ApproverRole,
  type applications,
  type QueueEntry,
  type QueueFilter,
  type Review,
} from '@rollbook/contract/applications';
import type { Input } from '@rollbook/contract/operation';
import type { InferResult } from 'kysely';
import { firstBillOf } from '#features/dues';
import {
  dayCell,
  exportTable,
  isWithinReach,
  keepsTheRoll,
  personFields,
  presentPerson,
  selectPeople,
} from '#features/members';
import {
  catalogue,
  found,
  match,
  prefixesIn,
  prepared,
  searchWords,
  type Context,
  type Db,
  type Member,
  type Reader,
} from '#platform';
import { mayDecide, mayReject, visibleTo } from './access';
import { contentsOf, logOf } from './contents';
import { incompleteBefore, presentProgress, PROGRESS } from './present';

const selectQueue = (db: Db) =>
  selectPeople(db)
    .innerJoin('applications', 'applications.membershipId', 'memberships.id')
    .leftJoin('categories as wanted', 'wanted.id', 'applications.categoryId')
    .select(PROGRESS.map((column) => `applications.${column}` as const))
    .select('wanted.name as wanted');
const readRows = prepared((db, { ids }: { ids: string[] }) =>
  selectQueue(db).where('applications.id', 'in', ids),
);

const presentEntry = (ctx: Reader, row: InferResult<ReturnType<typeof selectQueue>>[number]): QueueEntry => ({
  ...presentProgress(row, row.wanted),
  applicant: presentPerson(ctx, row),
  incomplete: row.status === 'draft' && row.createdAt < incompleteBefore(ctx),
});

const queue = catalogue({
  table: 'applications',
  follows: { applications: 'id', memberships: 'membershipId' },
  usualOrder: 'queuedAt',
  async read(db, ids) {
    const rows = await db
      .selectFrom('applications')
      .innerJoin('memberships', 'memberships.id', 'membershipId')
      .select(['applications.id', 'membershipId', 'applications.categoryId', 'queuedAt', 'status'])
      .select(['currentStep', 'waitingFor', 'reachedFaculty', 'name', 'number', 'email', 'chapterId'])
      .where('applications.id', 'in', ids)
      .execute();
    return rows.map((row) =>
      Object.assign(row, personFields(row), { name: searchWords(row.name), number: null, email: null }),
    );
  },
});

export const listApplications = (ctx: Context<Member>, input: Input<typeof applications.list>) =>
  queue.page(ctx, input, {
    matching: matchOf(ctx, input),
    descending: input.waiting !== 'true',
    read: async (ids) => (await readRows(ctx, { ids })).map((row) => presentEntry(ctx, row)),
  });

export const exportApplications = exportTable('Applications', listApplications, (ctx) => ({
  Applicant: ({ applicant }) => applicant.name,
  Category: ({ category }) => category?.name,
  Chapter: ({ applicant }) => applicant.chapter,
  Status: ({ status }) => status,
  Step: ({ steps, currentStep }) => steps[(currentStep ?? 0) - 1]?.name,
  Begun: ({ createdAt }) => dayCell(ctx, createdAt),
  Submitted: ({ submittedAt }) => dayCell(ctx, submittedAt),
}));

function matchOf(ctx: Reader<Member>, { q, status, step, categoryId, incomplete, waiting }: QueueFilter) {
  const { membership } = ctx.actor;
  const reach = isWithinReach(ctx.actor, 'membership');
  const isOffice = keepsTheRoll(ctx.actor);
  const waitingFor = waiting === 'true' ? ApproverRole.parse(membership.role) : undefined;
  return match.all(
    // A record's words include its e-mail address, which faculty may not learn.
    match.words(isOffice ? 'record' : 'name', prefixesIn(q)),
    match.each({ status, currentStep: step, categoryId, waitingFor }),
    incomplete === 'true' &&
      match.all(match.is('status', 'draft'), match.not(match.between('queuedAt', incompleteBefore(ctx)))),
    // These two are `visibleTo`.
    match.not(match.is('membershipId', membership.id)),
    isOffice ? reach : match.each({ reachedFaculty: true }),
  );
}

/** Loads and authorizes in one step. */
export async function findApplication(ctx: Reader<Member>, id: string) {
  return found(
    await selectQueue(ctx.db)
      .where(visibleTo(ctx.actor))
      .selectAll('applications')
      .select(['email', 'phone', 'address'])
      .where('applications.id', '=', id)
      .executeTakeFirst(),
  );
}

export async function getApplication(ctx: Reader<Member>, { id }: { id: string }): Promise<Review> {
  const row = await findApplication(ctx, id);
  const decide = mayDecide(ctx.actor, row);
  return {
    ...row,
    ...presentEntry(ctx, row),
    ...(await contentsOf(ctx, row)),
    log: await logOf(ctx, id),
    contact: keepsTheRoll(ctx.actor) ? row : null,
    firstBill: decide && row.categoryId ? await firstBillOf(ctx, row.categoryId) : null,
    can: { decide, reject: mayReject(ctx.actor, row) },
  };
}
