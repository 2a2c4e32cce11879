import { expressionBuilder } from 'kysely';
import { covers, hasDuty, hasDutyEverywhere, later, reachOf, type Member, type Tables } from '#platform';
import { creditable } from './position';
import type { BillRow } from './tables';

export const handlesBills = hasDuty('finance');
/** Settings, closing and reports hold for the whole community. */
export const keepsTheBooks = hasDutyEverywhere('finance');

export const handles = ({ membership }: Member, { chapterId }: { chapterId: string | null }) =>
  covers(reachOf(membership, 'finance'), chapterId);

/** `handles` as a condition on `bills`. */
export function handledBy({ membership }: Member) {
  const eb = expressionBuilder<Tables, 'bills'>();
  const reach = reachOf(membership, 'finance');
  return reach === 'everywhere' ? eb.lit(true) : eb.or(reach.map((id) => eb('bills.chapterId', '=', id)));
}

export const maySee = (actor: Member, bill: BillRow) =>
  bill.membershipId === actor.membership.id || handles(actor, bill);

export const lastReminderAllowed = (now: string) => later(now, { hours: -24 });

/** Why someone who handles a bill may not do each of these now. Null where they may. */
export function whyNot(actor: Member, bill: BillRow, now: string) {
  const closed = bill.state === 'open' ? null : `This bill is ${bill.state}.`;
  const own =
    bill.membershipId === actor.membership.id ? 'Someone else must do this for your own bill.' : null;
  const isJustReminded = (bill.remindedAt ?? '') > lastReminderAllowed(now);
  return {
    remind: closed ?? (isJustReminded ? 'A reminder went out less than 24 hours ago.' : null),
    waive: closed ?? own,
    credit: creditable(bill) > 0 ? own : closed,
  };
}
