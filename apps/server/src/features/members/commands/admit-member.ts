import { addToDay } from '@rollbook/contract/calendar';
import type { Tx } from '#platform';
import { logActivity } from '../activity-log';
import { nextNumber } from '../set-up/numbering';
import { NO_DAY } from '../status';
import { lockMembership, updateMembership } from './save-membership';
import { addTerm, type Term } from './terms';

/** Puts someone on the roll with a number and a term. Someone who returns keeps their number and "member since". */
export async function admitMember(tx: Tx, id: string, term: Term, admittedOn = tx.today) {
  const member = await lockMembership(tx, id);
  const number = member.number ?? (await nextNumber(tx));
  const joinedOn = member.joinedOn === NO_DAY ? admittedOn : member.joinedOn;
  await updateMembership(tx, id, {
    stage: 'admitted',
    departure: null,
    categoryId: term.categoryId,
    number,
    joinedOn,
  });
  const startsOn = term.startsOn > member.expiresOn ? term.startsOn : addToDay(member.expiresOn, { days: 1 });
  await addTerm(tx, id, { ...term, startsOn });
  await logActivity(tx, id, 'Admitted', { detail: `Number ${number}` });
}
