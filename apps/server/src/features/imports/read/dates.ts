import { DateTime, Info } from 'luxon';

export type DateOrder = 'dmy' | 'mdy';

const MONTHS = Info.months('long', { locale: 'en' }).map((name) => name.toLowerCase());
const TIME_OF_DAY = /(t|,?\s+)\d{1,2}:\d\d.*$/;
const ORNAMENTS = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th)\b|\bof\b/g;
/** A year of two digits is taken to be at most this far ahead. */
const YEARS_AHEAD = { past: 0, any: 40 };

/** The days that a text can mean, if read day first and if read month first. Most spellings give the same for both. */
export function readDate(
  text: string,
  today: string,
  lies: keyof typeof YEARS_AHEAD,
): Record<DateOrder, string | null> {
  const bare = text.slice(0, 60).toLowerCase().replace(TIME_OF_DAY, '').replace(ORNAMENTS, '');
  const parts = /^(\d{4})(\d\d)(\d\d)$/.exec(bare)?.slice(1) ?? bare.match(/\d+|[a-z]+/g) ?? [];
  const [first = '', second = '', third = ''] = parts.length === 3 ? parts : [];

  function dayOf(year: string, month: string, day: string) {
    if (!/^(\d\d){1,2}$/.test(year) || !/^\d\d?$/.test(day)) return null;
    const latest = Number(today.slice(0, 4)) + YEARS_AHEAD[lies];
    const fullYear = year.length === 4 ? Number(year) : latest - ((latest - Number(year)) % 100);
    const named = MONTHS.findIndex((name) => month.length >= 3 && name.startsWith(month)) + 1;
    return DateTime.utc(fullYear, Number(month) || named, Number(day)).toISODate();
  }

  const [dmy, mdy] = [dayOf(third, second, first), dayOf(third, first, second)];
  if (/^\d\d?$/.test(first) && /^\d\d?$/.test(second)) return { dmy, mdy };
  const day = /^\d{4}$/.test(first) ? dayOf(first, second, third) : (dmy ?? mdy);
  return { dmy: day, mdy: day };
}

/** Old rolls often know only the year of joining, or the month of an expiry. A year alone does not say when a term ends. */
export function readRoughDate(text: string, today: string, edge: 'start' | 'end') {
  const [, year, month = edge === 'start' ? '1' : ''] =
    /^(\d{4})(?:[-/. ]+(\w+))?$/.exec(text.replace(/^(\w+)[-/., ]+(\d{4})$/, '$2 $1')) ?? [];
  const first = year && readDate(`${year} ${month} 1`, today, 'any').dmy;
  if (!first) return undefined;
  const day = edge === 'start' ? first : DateTime.fromISO(first).endOf('month').toISODate();
  return { dmy: day, mdy: day };
}

/** Reads one column's dates, and gathers what they show of their order. */
export class DateColumn {
  readonly proven = new Set<DateOrder>();
  doubtful: { line: number; text: string } | undefined;
  order: DateOrder | undefined;
  readonly #known = new Map<string, ReturnType<typeof readDate>>();

  constructor(private readonly read: (text: string) => ReturnType<typeof readDate>) {}

  see(text: string, line: number) {
    if (this.#known.has(text)) return;
    const { dmy, mdy } = this.read(text);
    this.#known.set(text, { dmy, mdy });
    if (dmy && mdy && dmy !== mdy) this.doubtful ??= { line, text };
    else if (dmy !== mdy) this.proven.add(dmy ? 'dmy' : 'mdy');
  }

  dayOf(text: string) {
    const days = this.#known.get(text);
    return this.order ? days?.[this.order] : (days?.dmy ?? days?.mdy);
  }
}
