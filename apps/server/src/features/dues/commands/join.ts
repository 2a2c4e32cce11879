import { addToDay } from '@rollbook/contract/calendar';
import { admitMember, FOR_LIFE, updateMembership, type MembershipRow } from '#features/members';
import { raiseBill } from '#features/payments';
import type { Reader, Tx } from '#platform';
import { planOf } from '../plans';
import { quote } from '../quote';
import { cancelBilledTerms } from './settle';

export async function firstBillOf(ctx: Reader, categoryId: string) {
  const plan = await planOf(ctx, categoryId);
  const { amount } = quote(plan, 'joining', ctx.today);
  return amount > 0 ? { amount, payFirst: plan.payFirst } : null;
}

/** Admits an approved applicant and raises their first bill. Where the plan wants payment first, the bill admits them. */
export async function join(tx: Tx, applicant: MembershipRow, categoryId: string) {
  const membershipId = applicant.id;
  await cancelBilledTerms(tx, membershipId, 'A new application was approved');
  const plan = await planOf(tx, categoryId);
  const { lines, tax, startsOn, endsOn } = quote(plan, 'joining', tx.today, applicant);
  const covers = { startsOn, endsOn };
  const mustWait = plan.payFirst && lines.length > 0;
  await (mustWait
    ? updateMembership(tx, membershipId, { categoryId })
    : admitMember(tx, membershipId, { categoryId, ...covers }));
  if (lines.length === 0) return;

  const bill = await raiseBill(tx, { membershipId, purpose: 'dues', lines, tax, covers });
  const cancelOn = endsOn ? addToDay(endsOn, { days: 1 }) : FOR_LIFE;
  if (mustWait)
    await tx.db
      .insertInto('billedTerms')
      .values({
        billId: bill.id,
        membershipId,
        ...covers,
        follows: applicant.expiresOn,
        activates: true,
        cancelOn,
      })
      .execute();
}
