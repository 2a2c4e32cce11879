import { sumOf } from '@rollbook/contract/money';
import { found, prepared, rowLimit, unindexed, type Reader } from '#platform';

const readBill = prepared((db, { id }: { id: string }) =>
  db.selectFrom('bills').selectAll().where('id', '=', id),
);

export const findBill = async (ctx: Reader, id: string) => found((await readBill(ctx, { id }))[0]);

const readEntries = prepared((db, { billId }: { billId: string }) =>
  db
    .selectFrom('entries')
    .leftJoin('memberships', 'memberships.id', 'entries.actorId')
    .selectAll('entries')
    .select('memberships.name as by')
    .where('billId', '=', billId)
    .orderBy(unindexed('entries.id')),
);

export const entriesOf = (ctx: Reader, billId: string) => readEntries(ctx, { billId });

const readCheckouts = prepared((db, { billId }: { billId: string }) =>
  db
    .selectFrom('checkouts')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('cardRefunds')
        .select(({ fn }) => fn.sum<number | null>('cardRefunds.amount').as('sum'))
        .whereRef('checkoutId', '=', 'checkouts.id')
        .where('cardRefunds.state', 'in', ['asked', 'pending'])
        .as('underWay'),
    )
    .where('billId', '=', billId)
    .orderBy('id'),
);

/** The oldest first, each with the sum of its refunds that are under way. */
export const checkoutsOf = async (ctx: Reader, billId: string) =>
  (await readCheckouts(ctx, { billId })).map((row) => ({ ...row, underWay: row.underWay ?? 0 }));

const readOpenBills = prepared((db, { membershipId }: { membershipId: string }) =>
  db
    .selectFrom('bills')
    .select(['id', 'purpose', 'subjectId', 'balance', 'dueOn', 'coversTo'])
    .where('membershipId', '=', membershipId)
    .where(unindexed('state'), '=', 'open')
    .orderBy('issuedOn')
    .orderBy('number')
    .limit(rowLimit(1000)),
);

/** The oldest first. */
export const openBillsOf = (ctx: Reader, membershipId: string) => readOpenBills(ctx, { membershipId });
export type OpenBill = Awaited<ReturnType<typeof openBillsOf>>[number];

export const summarizeDebt = ({ today }: Reader, bills: OpenBill[]) =>
  bills[0]
    ? {
        bills: bills.length,
        owed: sumOf(bills, 'balance'),
        oldestId: bills[0].id,
        isOverdue: bills.some(({ dueOn }) => dueOn < today),
      }
    : null;

/** Whether someone is at the gateway with this bill now, or their bank has yet to answer. */
export const isBeingPaid = async (ctx: Reader, billId: string) =>
  (await checkoutsOf(ctx, billId)).some(({ state }) => state === 'open' || state === 'processing');
