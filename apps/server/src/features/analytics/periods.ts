import { MAX_YEARS, type Overview, type Period, type Scope } from '@rollbook/contract/analytics';
import { addToDay, parseDay } from '@rollbook/contract/calendar';
import { invalid } from '#platform';

/** Nothing has happened after today, and the year before is only a fair match for the days so far. */
export function periodOf(today: string, asked: Scope): Period {
  if (asked.from && asked.to && asked.to < asked.from)
    throw invalid({ to: 'The period ends before it starts.' });
  const to = asked.to && asked.to < today ? asked.to : today;
  const from = asked.from ?? parseDay(to).minus({ months: 11 }).startOf('month').toISODate();
  if (from > today) throw invalid({ from: 'This period has not begun yet.' });
  if ((asked.to ?? to) >= addToDay(from, { years: MAX_YEARS }))
    throw invalid({ from: `A period can be at most ${MAX_YEARS} years long.` });
  return { from, to };
}

/** Each end is moved by way of the day that follows it, so that no 29 February falls between two periods. */
export function yearBefore({ from, to }: Period): Period {
  const back = (day: string) => addToDay(day, { years: -1, days: day.endsWith('02-29') ? 1 : 0 });
  return { from: back(from), to: addToDay(back(addToDay(to, { days: 1 })), { days: -1 }) };
}

/** The period in calendar days, weeks, months or years: few enough to draw on a phone. */
export function stepsOf({ from, to }: Period): Pick<Overview, 'step' | 'steps'> {
  const { days } = parseDay(to).diff(parseDay(from), 'days');
  const step = days < 31 ? 'day' : days < 120 ? 'week' : days < 4 * 365 ? 'month' : 'year';
  const steps = [];
  for (let first = from; first <= to;) {
    const last = parseDay(first).endOf(step).toISODate();
    steps.push({ from: first, to: last < to ? last : to });
    first = addToDay(last, { days: 1 });
  }
  return { step, steps };
}
