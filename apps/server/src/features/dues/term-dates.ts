import { addToDay, parseDay } from '@rollbook/contract/calendar';
import type { TermDates } from '@rollbook/contract/dues';
import type { Period } from '@rollbook/contract/period';
import { lastDayOfGrace } from '#features/members';
import { dayAfter } from '#platform';

/** The term of someone who joins on a day or, where they have a term that ends on `currentEnd`, renews on it. */
export function termOf(period: Period, on: string, currentEnd?: string | null, graceEnd?: string): TermDates {
  if (!currentEnd) return termOnJoining(period, on);
  const firstFreeDay = dayAfter(currentEnd);
  const term = termOnJoining(period, on <= (graceEnd ?? lastDayOfGrace(currentEnd)) ? firstFreeDay : on);
  return term.startsOn < firstFreeDay ? { ...term, startsOn: firstFreeDay } : term;
}

/** How many months of a fixed term are left on a day, counting the one that it falls in. */
export function monthsLeft({ months, anchor }: Extract<Period, { kind: 'fixed' }>, on: string) {
  let monthsPassed = 0;
  while (lastDayOf(latest(anchor, on), monthsPassed + 1) < on) monthsPassed++;
  return months - (monthsPassed % months);
}

function termOnJoining(period: Period, on: string): TermDates {
  switch (period.kind) {
    case 'life':
      return { startsOn: on, endsOn: null };
    case 'rolling':
      return { startsOn: on, endsOn: lastDayOf(on, period.months) };
    case 'fixed':
      return fixedTerm(period, on);
  }
}

function fixedTerm({ months, anchor, rollover }: Extract<Period, { kind: 'fixed' }>, on: string): TermDates {
  const anchorDay = latest(anchor, on);
  // Terms shorter than a year follow one another from the anchor day.
  let monthsPassed = 0;
  while (lastDayOf(anchorDay, monthsPassed + months) < on) monthsPassed += months;

  const startsOn = dayAfter(lastDayOf(anchorDay, monthsPassed));
  const freeMonths = rollover && latest(rollover, on) >= startsOn ? Math.min(months, 12) : 0;
  return { startsOn, endsOn: lastDayOf(anchorDay, monthsPassed + months + freeMonths) };
}

/** The day before the anniversary or, where that month has no such day, the month's last day. */
function lastDayOf(startsOn: string, months: number) {
  const start = parseDay(startsOn);
  const anniversary = start.plus({ months });
  return anniversary.minus({ days: anniversary.day === start.day ? 1 : 0 }).toISODate();
}

/** The latest `MM-DD` on or before a day. */
function latest(dayOfYear: string, on: string) {
  const thisYear = `${parseDay(on).year}-${dayOfYear}`;
  return thisYear <= on ? thisYear : addToDay(thisYear, { years: -1 });
}
