import { addTerm, lockMembership, logActivity } from '#features/members';
import { lockBooks, raiseBills } from '#features/payments';
import { conflict, found, type Tx } from '#platform';
import { calendarOfBill } from '../calendar';
import { planIn, plansOf } from '../plans';
import { quote, spellTerm } from '../quote';
import { renewalOf, type Renewer } from '../renewal';

/** Bills each of these people for their next term, or adds it at once where it is free. The books must be locked. */
export async function billRenewals(tx: Tx, people: Renewer[], mailAt?: string) {
  const plans = await plansOf(tx);
  const offerTo = (person: Renewer) => ({
    ...quote(planIn(plans, person.categoryId), 'renewal', tx.today, person),
    ...calendarOfBill(tx.today, person),
  });
  // Date arithmetic is slow, and most of a batch share their dates.
  const offers = new Map<string, ReturnType<typeof offerTo>>();
  const renewals = people.map((person) => {
    const key = [person.categoryId, person.expiresOn, person.graceEndsOn].join();
    if (!offers.has(key)) offers.set(key, offerTo(person));
    return { ...found(offers.get(key)), membershipId: person.id, person };
  });

  for (const { person, startsOn, endsOn } of renewals.filter(({ amount }) => amount === 0)) {
    await addTerm(tx, person.id, { categoryId: found(person.categoryId), startsOn, endsOn });
    await logActivity(tx, person.id, 'Renewed', { detail: spellTerm({ startsOn, endsOn }) });
  }
  const priced = renewals.filter(({ amount }) => amount > 0);
  if (priced.length === 0) return [];
  const drafts = priced.map((renewal) => ({ ...renewal, purpose: 'dues' as const, covers: renewal }));
  const bills = await raiseBills(tx, drafts, mailAt);
  await tx.db
    .insertInto('billedTerms')
    .values(
      priced.map(({ membershipId, startsOn, endsOn, remindOn, cancelOn, person }, index) => ({
        ...{ membershipId, startsOn, endsOn, remindOn, cancelOn },
        billId: found(bills[index]).id,
        follows: person.expiresOn,
        activates: false,
      })),
    )
    .execute();
  return bills;
}

export async function renew(tx: Tx, membershipId: string, by: 'member' | 'office') {
  await lockBooks(tx);
  const person = await lockMembership(tx, membershipId);
  const renewal = await renewalOf(tx, person, by);
  if (!renewal) throw conflict('This membership cannot be renewed now.');
  return { billId: renewal.billId ?? (await billRenewals(tx, [person]))[0]?.id ?? null };
}
