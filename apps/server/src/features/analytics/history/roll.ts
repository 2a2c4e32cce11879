import { addToDay } from '@rollbook/contract/calendar';
import { RENEWALS_AHEAD_DAYS } from '@rollbook/contract/figures';
import { withTax } from '@rollbook/contract/money';
import { plansOf } from '#features/dues';
import { FOR_LIFE, type MembershipRow } from '#features/members';
import { dayAfter, everyPage, groupBy, readPage, type Reader } from '#platform';
import type { History } from './history';

const PEOPLE_AT_ONCE = 1000;
const DAYS_A_BAND = 30;
const DEPARTURES = { resigned: 'Resigned', left: 'Left', died: 'Died' };

type Person = Pick<MembershipRow, 'id' | 'joinedOn' | 'departure'>;
type Term = Awaited<ReturnType<typeof termsBetween>>[number];

const termsBetween = ({ db }: Reader, firstId: string, lastId: string) =>
  db
    .selectFrom('terms')
    .leftJoin('bills', 'bills.id', 'terms.id')
    .select(['terms.membershipId', 'startsOn', 'endsOn', 'graceEndsOn', 'issuedOn as billedOn'])
    .where((eb) => eb.between('terms.membershipId', firstId, lastId))
    .orderBy('terms.membershipId')
    .orderBy('startsOn')
    .execute();

export async function readRoll(ctx: Reader, history: History) {
  const addRenewal = await renewalsInto(ctx, history);
  const people = ctx.db
    .selectFrom('memberships')
    .select(['id', 'chapterId', 'categoryId', 'stage', 'departure', 'joinedOn', 'expiresOn']);
  const pageAfter = (after?: string) => readPage(people, { limit: PEOPLE_AT_ONCE, after }, { order: ['id'] });
  for await (const page of everyPage(pageAfter)) {
    const terms = await termsBetween(ctx, page[0]?.id ?? '', page.at(-1)?.id ?? '');
    const termsOf = groupBy(terms, ({ membershipId }) => membershipId);
    for (const person of page) {
      history.addPerson(person);
      const counted = termsOf.get(person.id)?.filter(({ endsOn }) => endsOn >= person.joinedOn);
      if (person.joinedOn && counted?.length) addTerms(history, person, counted);
      if (person.stage === 'admitted' && !person.departure) addRenewal(person);
    }
  }
}

/** A fixed term starts on its anchor day however late it is bought. Its bill tells when its member came back. */
function resumesOn({ startsOn, endsOn, billedOn }: Term, before: Term) {
  const isLate = billedOn && billedOn > before.graceEndsOn && billedOn > startsOn && billedOn <= endsOn;
  return isLate ? billedOn : startsOn;
}

/** Terms that follow one another make one spell on the roll, which begins with a join or a return and ends in a lapse. */
function addTerms(history: History, { id: personId, joinedOn, departure }: Person, terms: Term[]) {
  const { today } = history;
  let since = joinedOn;
  let until = joinedOn;
  history.add('joined', { personId, day: since });
  for (const [at, term] of terms.entries()) {
    const next = terms[at + 1];
    const backOn = next && resumesOn(next, term);
    if (term.endsOn >= until) until = term.endsOn === FOR_LIFE ? FOR_LIFE : dayAfter(term.endsOn);
    const isUnbroken = backOn !== undefined && backOn <= until;
    const isRenewed = isUnbroken || (backOn !== undefined && backOn <= term.graceEndsOn);
    const isInGrace = !isRenewed && !departure && term.graceEndsOn >= today;

    if (term.endsOn < today) {
      const ended = { personId, day: term.endsOn };
      if (isInGrace) history.add('inGrace', ended);
      else history.add('termEnded', { ...ended, value: Number(isRenewed), group: joinedOn.slice(0, 4) });
    }
    if (isUnbroken) continue;

    history.add('onRoll', { personId, day: since, until });
    const reason = departure && !next ? DEPARTURES[departure] : isInGrace ? 'Still in grace' : 'Not renewed';
    if (until <= today) history.add('lapsed', { personId, day: until, group: reason });
    if (backOn) history.add('returned', { personId, day: (since = backOn) });
  }
}

async function renewalsInto(ctx: Reader, history: History) {
  const prices = new Map<string | null, number>();
  for (const { categoryId, price, tax } of await plansOf(ctx)) {
    const billed = withTax(price ?? 0, tax);
    prices.set(categoryId, billed.total - billed.tax);
  }
  const bands = Array.from({ length: RENEWALS_AHEAD_DAYS / DAYS_A_BAND }, (_, at) => ({
    group: `${at && at * DAYS_A_BAND + 1}–${(at + 1) * DAYS_A_BAND} days`,
    lastDay: addToDay(ctx.today, { days: (at + 1) * DAYS_A_BAND }),
  }));
  return ({ id, categoryId, expiresOn }: Pick<MembershipRow, 'id' | 'categoryId' | 'expiresOn'>) => {
    const group = expiresOn >= ctx.today && bands.find(({ lastDay }) => expiresOn <= lastDay)?.group;
    if (group)
      history.add('renewalDue', { personId: id, day: expiresOn, value: prices.get(categoryId), group });
  };
}
