import type { OneOffBill } from '@rollbook/contract/payments';
import { bulkAction, lockMembership, type MembershipRow } from '#features/members';
import { conflict, invalid, notFound, type Member, type Reader, type Tx } from '#platform';
import { handles } from '../access';
import { raiseBill, raiseBills } from './raise-bills';

const mayBeBilled = ({ departure, erased }: MembershipRow) => !departure && !erased;

export function checkDueDate({ today }: Reader, { dueOn }: OneOffBill) {
  if (dueOn < today) throw invalid({ dueOn: 'Choose today or a later day.' });
}

export async function raiseOneOff(tx: Tx<Member>, bill: OneOffBill & { membershipId: string }) {
  const payer = await lockMembership(tx, bill.membershipId);
  if (!handles(tx.actor, payer)) throw notFound();
  if (!mayBeBilled(payer)) throw conflict(`${payer.name} has left the roll, and gets no more bills.`);
  checkDueDate(tx, bill);
  return { id: (await raiseBill(tx, { ...bill, purpose: 'other' })).id };
}

export const billingMany = bulkAction<OneOffBill>('bill many', {
  duty: 'finance',
  async apply(tx, people, bill) {
    const drafts = people
      .filter(mayBeBilled)
      .map(({ id }) => ({ ...bill, membershipId: id, purpose: 'other' as const }));
    return (await raiseBills(tx, drafts)).length;
  },
});
