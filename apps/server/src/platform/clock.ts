import { dayIn } from '@rollbook/contract/calendar';
import { LRUCache } from 'lru-cache';
import { Duration, type DurationLikeObject } from 'luxon';

/** Milliseconds since 1970. Everywhere else an instant is an ISO string in UTC, which sorts as text. */
export type Clock = () => number;

type ExactDuration = Pick<DurationLikeObject, 'days' | 'hours' | 'minutes' | 'seconds'>;

export const later = (instant: string, duration: ExactDuration) =>
  new Date(Date.parse(instant) + Duration.fromObject(duration).toMillis()).toISOString();

// Requests that are served together begin in the same millisecond.
let last = { milliseconds: NaN, instant: '' };

export function instantAt(milliseconds: number) {
  if (milliseconds !== last.milliseconds)
    last = { milliseconds, instant: new Date(milliseconds).toISOString() };
  return last.instant;
}

// Zone look-ups are slow, every request needs one, and no date changes within a minute.
const days = new LRUCache<string, string>({ max: 1000 });

export function todayIn(timeZone: string, now: string): string {
  const key = now.slice(0, 'YYYY-MM-DDTHH:MM'.length) + timeZone;
  let today = days.get(key);
  if (!today) days.set(key, (today = dayIn(timeZone, now)));
  return today;
}
