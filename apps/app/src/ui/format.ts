import { parseDay } from '@rollbook/contract/calendar';
import { DateTime } from 'luxon';

// All in the device's locale. A calendar date reads the same everywhere; an instant is shown in the device's time.

export const formatDay = (day: string) => parseDay(day).toLocaleString(DateTime.DATE_MED);

export const formatInstant = (instant: string) =>
  DateTime.fromISO(instant).toLocaleString(DateTime.DATETIME_MED);

export const formatDayOf = (instant: string) =>
  DateTime.fromISO(instant).toLocaleString(DateTime.DATE_MED_WITH_WEEKDAY);
export const formatTime = (instant: string) => DateTime.fromISO(instant).toLocaleString(DateTime.TIME_SIMPLE);

/** As short as its age allows: the time today, the day this year, and the whole date before that. */
export function formatWhen(instant: string) {
  const [then, now] = [DateTime.fromISO(instant), DateTime.now()];
  if (then.year !== now.year) return then.toLocaleString(DateTime.DATE_MED);
  return then.toLocaleString(
    then.ordinal === now.ordinal ? DateTime.TIME_SIMPLE : { day: 'numeric', month: 'short' },
  );
}

export const formatCount = (count: number, one: string, many = `${one}s`) =>
  `${count.toLocaleString()} ${count === 1 ? one : many}`;

export function formatSize(bytes: number) {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000
    ? `${kilobytes} kB`
    : `${(kilobytes / 1024).toLocaleString(undefined, { maximumFractionDigits: 1 })} MB`;
}

export const formatWebsite = (url: string) => url.replace(/^https?:\/\/|\/$/g, '');

const AFTER_RIGHT_TO_LEFT = /([\u0590-\u08ff]) · /g;

/** The parts that are there, with a dot between them. A mark keeps a name in Arabic from pulling the next part into it. */
export const dotted = (...parts: (string | null | undefined | false)[]) =>
  parts.filter(Boolean).join(' · ').replace(AFTER_RIGHT_TO_LEFT, '$1\u200e · ');
