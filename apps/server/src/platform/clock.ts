import { addToDay, dayIn } from '@rollbook/contract/calendar';
import { DateTime } from 'luxon';
import { remembered } from './remembered';

/** Milliseconds since 1970. Everywhere else an instant is an ISO string in UTC, which sorts as text. */
export type Clock = () => number;

/** In UTC, where every day has 24 hours. */
export const later = (instant: string, { days = 0, hours = 0, minutes = 0, seconds = 0 }) =>
  new Date(Date.parse(instant) + (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000).toISOString();

// Requests that are served together begin in the same millisecond.
let last = { milliseconds: NaN, instant: '' };

export function instantAt(milliseconds: number) {
  if (milliseconds !== last.milliseconds)
    last = { milliseconds, instant: new Date(milliseconds).toISOString() };
  return last.instant;
}

// Zone look-ups are slow, every request needs one, and no date changes within a minute.
const dayAtMinute = remembered((timeZone: string, minute: string) => dayIn(timeZone, `${minute}Z`));

export const todayIn = (timeZone: string, now: string) =>
  dayAtMinute(timeZone, now.slice(0, 'YYYY-MM-DDTHH:MM'.length));

export const dayAfter = remembered((day: string) => addToDay(day, { days: 1 }));

export const spellTimeIn = remembered((zone: string, instant: string) =>
  DateTime.fromISO(instant, { zone, locale: 'en-GB' }).toFormat("cccc d MMMM 'at' HH:mm ZZZZ"),
);
