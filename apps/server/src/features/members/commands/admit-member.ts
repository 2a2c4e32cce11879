import { addToDay } from '@rollbook/contract/calendar';
import { newId, type Tx } from '#platform';
import { logActivity } from '../activity-log';
import { lastDayOfGrace } from '../grace';
import { FOR_LIFE, NO_DAY } from '../status';
import { lockMembership, updateMembership } from './save-membership';

interface Term {
  categoryId: string;
  startsOn: string;
  /** Null for life. */
  endsOn: string | null;
  graceMonths?: number;
}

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

async function addTerm(tx: Tx, membershipId: string, { categoryId, startsOn, endsOn, graceMonths }: Term) {
  const graceEndsOn = endsOn ? lastDayOfGrace(endsOn, graceMonths) : FOR_LIFE;
  await tx.db
    .insertInto('terms')
    .values({ id: newId(), membershipId, categoryId, startsOn, endsOn: endsOn ?? FOR_LIFE, graceEndsOn })
    .execute();
  const last = await tx.db
    .selectFrom('terms')
    .select(['endsOn as expiresOn', 'graceEndsOn'])
    .where('membershipId', '=', membershipId)
    .orderBy('startsOn', 'desc')
    .executeTakeFirstOrThrow();
  await updateMembership(tx, membershipId, last);
}

/** Numbers given by hand or by an import are passed over. */
async function nextNumber({ db }: Tx): Promise<string> {
  for (;;) {
    const { prefix, digits, last } = await db
      .insertInto('numbering')
      .values({ prefix: '', digits: 5, last: 1 })
      .onConflict((existing) =>
        existing.column('communityId').doUpdateSet((eb) => ({ last: eb('numbering.last', '+', 1) })),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    const number = prefix + String(last).padStart(digits, '0');
    if (!(await db.selectFrom('memberships').select('id').where('number', '=', number).executeTakeFirst()))
      return number;
  }
}
