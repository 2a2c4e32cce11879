import type { Plan } from '@rollbook/contract/dues';
import { lastDayOfGrace } from '#features/members';
import { carriedBillsOf, removeCarriedBills, type BillRow } from '#features/payments';
import { found, insertAll, type Tx } from '#platform';
import { BILLED_DAYS_AHEAD } from '../calendar';
import { priceOfRenewal } from '../quote';
import { daysUntil, RENEWER } from '../renewal';
import { billedTermOf, offersTo } from './renew';

/** Whether a balance from another system is, to all appearances, the renewal that the run would bill again. */
export const isRenewalOf = (plan: Plan | undefined, expiresOn: string, balance: number, today: string) =>
  daysUntil({ today }, expiresOn) <= BILLED_DAYS_AHEAD &&
  today <= lastDayOfGrace(expiresOn, plan?.graceMonths) &&
  balance >= (plan ? priceOfRenewal(plan, expiresOn) : 0);

/** Makes each of these bills buy its payer's next term. */
export async function adoptRenewalBills(tx: Tx, bills: BillRow[]) {
  if (bills.length === 0) return;
  const billIds = new Map(bills.map(({ membershipId, id }) => [membershipId, id]));
  const people = await tx.db
    .selectFrom('memberships')
    .select(RENEWER)
    .where('id', 'in', [...billIds.keys()])
    .execute();
  const offers = await offersTo(tx, people);
  await insertAll(
    tx.db,
    'billedTerms',
    offers.map((offer) => billedTermOf(offer, found(billIds.get(offer.membershipId)))),
  );
}

/** Removes these people's carried bills, and gives those that must stay. */
export async function withdrawCarriedBills(tx: Tx, membershipIds: string[]) {
  const bills = await carriedBillsOf(tx, membershipIds);
  const ids = bills.filter(({ isRemovable }) => isRemovable).map(({ id }) => id);
  if (ids.length > 0) {
    await tx.db.deleteFrom('billedTerms').where('billId', 'in', ids).execute();
    await removeCarriedBills(tx, ids);
  }
  return bills.filter(({ isRemovable }) => !isRemovable);
}
