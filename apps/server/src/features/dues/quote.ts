import { addToDay } from '@rollbook/contract/calendar';
import type { Plan, TermDates } from '@rollbook/contract/dues';
import { shareOf, sumOf, withTax } from '@rollbook/contract/money';
import { NO_DAY, spellDay } from '#features/members';
import { monthsLeft, termOf } from './term-dates';

export const spellTerm = ({ startsOn, endsOn }: TermDates) =>
  endsOn ? `${spellDay(startsOn)} to ${spellDay(endsOn)}` : `for life from ${spellDay(startsOn)}`;

const priceFrom = ({ period, price, prorate }: Plan, firstDay: () => string) =>
  prorate && period.kind === 'fixed'
    ? shareOf(price ?? 0, monthsLeft(period, firstDay()), period.months)
    : (price ?? 0);

/** With tax, for someone who renews in time. */
export const priceOfRenewal = (plan: Plan, lastDay: string) =>
  withTax(
    priceFrom(plan, () => addToDay(lastDay, { days: 1 })),
    plan.tax,
  ).total;

/** The next term, and its price, of someone who joins or renews on a day. */
export function quote(
  plan: Plan & { category?: string },
  occasion: 'joining' | 'renewal',
  on: string,
  { expiresOn, graceEndsOn } = { expiresOn: NO_DAY, graceEndsOn: NO_DAY },
) {
  const { period, joiningFee, tax, category } = plan;
  const term = termOf(period, on, expiresOn, graceEndsOn);
  const price = priceFrom(plan, () => (on <= graceEndsOn ? term.startsOn : on));
  const lines = [
    { description: `${category ?? 'Membership'} dues, ${spellTerm(term)}`, price },
    { description: 'Joining fee', price: occasion === 'joining' ? (joiningFee ?? 0) : 0 },
  ]
    .filter((line) => line.price > 0)
    .map((line) => ({ ...line, ...withTax(line.price, tax) }));
  return { ...term, lines, tax, amount: sumOf(lines, 'total') };
}
