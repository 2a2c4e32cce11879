import { addToDay } from '@rollbook/contract/calendar';
import {
  addTerm,
  admitMember,
  dayOrNull,
  FOR_LIFE,
  lockMembership,
  logActivity,
  removeTerm,
  termsOf,
} from '#features/members';
import { cancelBill, lockBooks, type BillRow } from '#features/payments';
import { found, type Tx } from '#platform';
import { calendarOfBill } from '../calendar';
import { spellTerm } from '../quote';
import { openTermsOf } from '../renewal';
import type { BilledTerm } from '../tables';

const reschedule = ({ db }: Tx, billId: string, days: Pick<BilledTerm, 'remindOn' | 'cancelOn'>) =>
  db.updateTable('billedTerms').set(days).where('billId', '=', billId).returningAll().executeTakeFirst();

const CLOSED = { remindOn: null, cancelOn: null };

/** Staff may have corrected a term since the bill was raised. This is the first stretch of it that no term covers. */
function uncovered(billed: BilledTerm, terms: { startsOn: string; endsOn: string }[]) {
  let [startsOn, endsOn] = [billed.startsOn, billed.endsOn ?? FOR_LIFE];
  for (const term of terms) {
    if (term.endsOn < startsOn || term.startsOn > endsOn) continue;
    if (term.startsOn > startsOn) endsOn = addToDay(term.startsOn, { days: -1 });
    else if (term.endsOn < endsOn) startsOn = addToDay(term.endsOn, { days: 1 });
    else return undefined;
  }
  return { startsOn, endsOn: dayOrNull(endsOn) };
}

export async function grantTerm(tx: Tx, { id, membershipId }: BillRow) {
  const billed = await reschedule(tx, id, CLOSED);
  if (!billed) return;
  const member = await lockMembership(tx, membershipId);
  const dates = uncovered(billed, await termsOf(tx, membershipId));
  if (!dates) return;
  const term = { id, categoryId: found(member.categoryId), ...dates };
  if (billed.activates && member.stage === 'applicant') return admitMember(tx, membershipId, term);
  if (member.departure) return;
  await addTerm(tx, membershipId, term);
  await logActivity(tx, membershipId, 'Renewed', { detail: spellTerm(term) });
}

export async function withdrawTerm(tx: Tx, { id, membershipId, number }: BillRow) {
  if (!(await reschedule(tx, id, CLOSED))) return;
  await removeTerm(tx, membershipId, id);
  const { remindOn, cancelOn } = calendarOfBill(tx.today, await lockMembership(tx, membershipId));
  await reschedule(tx, id, { remindOn, cancelOn });
  await logActivity(tx, membershipId, 'Term withdrawn', { detail: `Bill ${number} is no longer paid` });
}

export async function forgetTerm(tx: Tx, { id }: BillRow) {
  await reschedule(tx, id, CLOSED);
}

export async function cancelBilledTerms(tx: Tx, membershipId: string, reason: string) {
  await lockBooks(tx);
  for (const { billId } of await openTermsOf(tx, membershipId)) {
    await cancelBill(tx, billId, reason);
    // With the row gone, the run bills them afresh should they turn out to stay.
    await tx.db.deleteFrom('billedTerms').where('billId', '=', billId).execute();
  }
}
