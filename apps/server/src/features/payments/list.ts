import type { Input } from '@rollbook/contract/operation';
import type { Bill, BillFilter, payments } from '@rollbook/contract/payments';
import type { PageInput } from '@rollbook/contract/schemas';
import { expressionBuilder } from 'kysely';
import { listCategories, listChapters, searchFor, withinReach } from '#features/members';
import {
  prepared,
  readNewestFirst,
  readPage,
  rowLimit,
  unindexed,
  wholeList,
  type Member,
  type Reader,
  type Tables,
} from '#platform';
import { handledBy, handles, handlesBills } from './access';
import { getBooks } from './books';
import { statusOn } from './position';
import type { BillRow } from './tables';

/** Below this many people, sorting their bills beats walking all bills until a page is full. */
const FEW_PAYERS = 1000;
const PAYERS_SHOWN = 8;

export const LISTED = [
  'bills.id',
  'bills.number',
  'bills.membershipId',
  'bills.payerName',
  'bills.purpose',
  'bills.title',
  'bills.state',
  'bills.currency',
  'bills.total',
  'bills.balance',
  'bills.issuedOn',
  'bills.dueOn',
] as const;

type Column<Name> = Name extends `bills.${infer Short}` ? Short : never;

export const presentBill = (today: string, row: Pick<BillRow, Column<(typeof LISTED)[number]>>): Bill => ({
  payer: { id: row.membershipId, name: row.payerName },
  status: statusOn(today, row),
  ...row,
  amount: row.total,
});

/** The bills that a filter finds among those that the actor handles. In an object, since a query cannot be awaited. */
export async function selectBills(ctx: Reader<Member>, filter: BillFilter) {
  const { q, status, purpose, chapterId, membershipId, from, to } = filter;
  let bills = ctx.db.selectFrom('bills');
  bills = handlesBills(ctx.actor)
    ? bills.where(handledBy(ctx.actor))
    : bills.where('membershipId', '=', ctx.actor.membership.id);
  if (q?.trim()) bills = bills.where(await isFoundBy(ctx, q.trim()));
  if (status) bills = bills.where(hasStatus(ctx, status));
  if (purpose)
    bills = bills.where(status && status !== 'paid' ? unindexed('purpose') : 'purpose', '=', purpose);
  if (chapterId) bills = bills.where('bills.chapterId', '=', chapterId);
  if (membershipId) bills = bills.where('membershipId', '=', membershipId);
  if (from) bills = bills.where('issuedOn', '>=', from);
  if (to) bills = bills.where('issuedOn', '<=', to);
  return { bills };
}

function hasStatus({ today }: Reader, status: NonNullable<BillFilter['status']>) {
  const eb = expressionBuilder<Tables, 'bills'>();
  const isOpen = eb('state', '=', 'open');
  if (status === 'unpaid') return isOpen;
  if (status === 'due' || status === 'overdue')
    return isOpen.and('dueOn', status === 'due' ? '>=' : '<', today);
  return status === 'to_refund' ? eb('isOverpaid', '=', true) : eb('state', '=', status);
}

async function isFoundBy(ctx: Reader, q: string) {
  const eb = expressionBuilder<Tables, 'bills'>();
  const search = await searchFor(ctx, q);
  const people = ctx.db.selectFrom('memberships').select('memberships.id');
  const named = (await search?.candidates?.limit(rowLimit(FEW_PAYERS)).execute()) ?? [];
  if (search && named.length === FEW_PAYERS)
    return eb.exists(
      people.where('memberships.id', '=', eb.ref('bills.membershipId')).where(search.condition),
    );

  const payerIds = [...named, ...(await people.where('number', '=', q).execute())].map(({ id }) => id);
  return eb.or([
    ...(payerIds.length > 0 ? [eb('membershipId', 'in', payerIds)] : []),
    ...(/^[1-9]\d{0,11}$/.test(q) ? [eb('bills.number', '=', Number(q))] : []),
  ]);
}

export async function listBills(ctx: Reader<Member>, input: Input<typeof payments.list>) {
  const [{ bills }, { today }] = [await selectBills(ctx, input), ctx];
  return readPage(bills.select(LISTED), input, {
    order: ['issuedOn', 'number'],
    descending: true,
    present: (row) => presentBill(today, row),
  });
}

const readOwn = prepared((db, { id, before, limit }: { id: string; before: string; limit: number }) =>
  db
    .selectFrom('bills')
    .select(LISTED)
    .where('membershipId', '=', id)
    .where(unindexed('bills.id'), '<', before)
    .orderBy(unindexed('bills.id'), 'desc')
    .limit(rowLimit(limit)),
);

export async function listOwnBills(ctx: Reader<Member>, input: PageInput) {
  const { today, actor } = ctx;
  const page = await readNewestFirst(input, 'id', (range) =>
    readOwn(ctx, { ...range, id: actor.membership.id }),
  );
  return { ...page, items: page.items.map((row) => presentBill(today, row)) };
}

export async function findPayers(ctx: Reader<Member>, { q }: { q: string }) {
  const people = ctx.db
    .selectFrom('memberships')
    .select(['memberships.id', 'name', 'number'])
    .where(withinReach(ctx.actor, 'finance'))
    .where('departure', 'is', null)
    .limit(rowLimit(PAYERS_SHOWN));
  const numbered = await people.where('number', '=', q.trim()).execute();
  const hits = (await searchFor(ctx, q))?.candidates;
  if (numbered.length > 0 || !hits) return wholeList(numbered);
  return wholeList(await people.innerJoin(hits.as('hits'), 'hits.id', 'memberships.id').execute());
}

export const getChoices = async (ctx: Reader<Member>) => ({
  today: ctx.today,
  tax: (await getBooks(ctx)).tax,
  categories: (await listCategories(ctx)).items,
  chapters: (await listChapters(ctx)).items.filter(({ id }) => handles(ctx.actor, { chapterId: id })),
});
