import { addTerm, lockMembership, logActivity } from '#features/members';
import { lockBooks, raiseBills } from '#features/payments';
import { conflict, found, groupBy, insertAll, type Reader, type Tx } from '#platform';
import { calendarOfBill } from '../calendar';
import { planIn, plansOf } from '../plans';
import { quote, spellTerm } from '../quote';
import { renewalOf, type Renewer } from '../renewal';

/** Each person's next term, with its price and its bill's dates. Date arithmetic is slow, and most share theirs. */
export async function offersTo(ctx: Reader, people: Renewer[]) {
  const plans = await plansOf(ctx);
  const alike = groupBy(people, ({ categoryId, expiresOn, graceEndsOn }) =>
    [categoryId, expiresOn, graceEndsOn].join(),
  );
  return [...alike.values()].flatMap((group) => {
    const [first] = group;
    const offer = {
      ...quote(planIn(plans, first.categoryId), 'renewal', ctx.today, first),
      ...calendarOfBill(ctx.today, first),
    };
    return group.map((person) => ({ ...offer, membershipId: person.id, person }));
  });
}

type Offer = Awaited<ReturnType<typeof offersTo>>[number];

export const billedTermOf = (
  { membershipId, startsOn, endsOn, remindOn, cancelOn, person }: Offer,
  billId: string,
) => ({
  ...{ billId, membershipId, startsOn, endsOn, remindOn, cancelOn },
  follows: person.expiresOn,
  activates: false,
});

/** Bills each of these people for their next term, or adds it at once where it is free. The books must be locked. */
export async function billRenewals(tx: Tx, people: Renewer[], mailAt?: string) {
  const offers = await offersTo(tx, people);
  for (const { person, startsOn, endsOn } of offers.filter(({ amount }) => amount === 0)) {
    await addTerm(tx, person.id, { categoryId: found(person.categoryId), startsOn, endsOn });
    await logActivity(tx, person.id, 'Renewed', { detail: spellTerm({ startsOn, endsOn }) });
  }
  const priced = offers.filter(({ amount }) => amount > 0);
  const bills = await raiseBills(
    tx,
    priced.map((offer) => ({ ...offer, purpose: 'dues', covers: offer })),
    mailAt,
  );
  await insertAll(
    tx.db,
    'billedTerms',
    priced.map((offer, at) => billedTermOf(offer, found(bills[at]).id)),
  );
  return bills;
}

export async function renew(tx: Tx, membershipId: string, by: 'member' | 'office') {
  await lockBooks(tx);
  const person = await lockMembership(tx, membershipId);
  const renewal = await renewalOf(tx, person, by);
  if (!renewal) throw conflict('This membership cannot be renewed now.');
  return { billId: renewal.billId ?? (await billRenewals(tx, [person]))[0]?.id ?? null };
}
