import { DateTime, type DurationLikeObject } from 'luxon';

// A calendar date is `YYYY-MM-DD`. It has no time zone, so no reader's clock can move it.

export function parseDay(day: string): DateTime<true> {
  const parsed = DateTime.fromISO(day, { zone: 'utc' });
  if (!parsed.isValid) throw new RangeError(`Not a calendar date: ${day}`);
  return parsed;
}

export const addToDay = (day: string, duration: DurationLikeObject) =>
  parseDay(day).plus(duration).toISODate();

/** The date that a wall calendar in `timeZone` shows at `instant`. */
export function dayIn(timeZone: string, instant: string): string {
  const day = DateTime.fromISO(instant, { zone: timeZone }).toISODate();
  if (!day) throw new RangeError(`No date for ${instant} in ${timeZone}`);
  return day;
}
