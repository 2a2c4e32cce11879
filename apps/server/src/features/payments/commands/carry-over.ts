import { NO_TAX } from '@rollbook/contract/money';
import type { Tx } from '#platform';
import { lockBooks } from '../books';
import { storeBills } from './raise-bills';

/** The subject of a bill for what someone owed before the community came here. */
export const CARRIED_OVER = 'carried over';

/** Nobody is told, since the old system has billed them already. */
export const carryOverBalances = (tx: Tx, balances: { membershipId: string; amount: number }[]) =>
  storeBills(
    tx,
    balances.map(({ membershipId, amount }) => ({
      membershipId,
      purpose: 'dues',
      subjectId: CARRIED_OVER,
      tax: NO_TAX,
      lines: [{ description: 'Balance brought forward', price: amount }],
    })),
  );

/** These people's carried bills. One can be removed only while nothing has happened to it and no later bill stays. */
export async function carriedBillsOf(tx: Tx, membershipIds: string[]) {
  if (membershipIds.length === 0) return [];
  const books = await lockBooks(tx);
  const bills = await tx.db
    .selectFrom('bills')
    .select(['id', 'membershipId', 'number', 'issuedOn', 'remindedAt'])
    .select((eb) => [
      eb
        .exists(
          eb
            .selectFrom('entries')
            .select('kind')
            .whereRef('billId', '=', 'bills.id')
            .where('kind', '!=', 'bill'),
        )
        .as('hasMoved'),
      eb
        .exists(eb.selectFrom('checkouts').select('ref').whereRef('billId', '=', 'bills.id'))
        .as('hasCheckout'),
    ])
    .where('membershipId', 'in', membershipIds)
    .where('subjectId', '=', CARRIED_OVER)
    .execute();
  let last = books.lastBill;
  return bills
    .sort((a, b) => b.number - a.number)
    .map((bill) => {
      const isUsed =
        Boolean(bill.hasMoved || bill.hasCheckout || bill.remindedAt) ||
        bill.issuedOn <= (books.closedThrough ?? '');
      const isRemovable = !isUsed && bill.number === last;
      if (isRemovable) last--;
      return { ...bill, isUsed, isRemovable };
    });
}

export async function removeCarriedBills({ db }: Tx, removableIds: string[]) {
  await db.deleteFrom('entries').where('billId', 'in', removableIds).execute();
  await db.deleteFrom('bills').where('id', 'in', removableIds).execute();
  await db
    .updateTable('books')
    .set((eb) => ({ lastBill: eb('lastBill', '-', removableIds.length) }))
    .execute();
}
