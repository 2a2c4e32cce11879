import { EVENT_LIMITS, type EventPlan } from '@rollbook/contract/organizing';
import { DateTime } from 'luxon';
import { invalid, later, spellTimeIn } from '#platform';
import type { EventRow } from './tables';

const TIMES = ['startsAt', 'endsAt', 'opensAt', 'closesAt', 'earlyUntil', 'refundUntil'] as const;
const ON_THE_CLOCK = "yyyy-MM-dd'T'HH:mm";
const HAS_OFFSET = /(Z|[+-]\d\d:\d\d)$/;

type Times = Pick<EventPlan, (typeof TIMES)[number]>;

/** No event that began before this is still on, which lets the index of starts find those that are. */
export const earliestStartOfCurrent = (now: string) => later(now, { days: -EVENT_LIMITS.days });

export const spellTime = ({ timeZone }: Pick<EventRow, 'timeZone'>, instant: string) =>
  spellTimeIn(timeZone, instant);

const mapTimes = (times: Times, change: (time: string, name: string) => string) =>
  Object.fromEntries(TIMES.map((name) => [name, times[name] && change(times[name], name)])) as Times;

export const toVenueTimes = (event: EventRow) =>
  mapTimes(event, (instant) => DateTime.fromISO(instant, { zone: event.timeZone }).toFormat(ON_THE_CLOCK));

export function toInstants(plan: Times, zone: string) {
  const times = mapTimes(plan, (written, name) => {
    const time = DateTime.fromISO(written, { zone });
    if (!time.isValid) throw invalid({ [name]: 'Enter a date and time.' });
    if (!HAS_OFFSET.test(written) && !written.startsWith(time.toFormat(ON_THE_CLOCK)))
      throw invalid({
        [name]: `The clocks in ${zone} skip ${written.slice(11, 16)} on that day. Choose another time.`,
      });
    return time.toJSDate().toISOString();
  });
  checkOrder(times);
  return times;
}

function checkOrder({ startsAt, endsAt, opensAt, closesAt, refundUntil }: Times) {
  if (endsAt <= startsAt) throw invalid({ endsAt: 'The event must end after it starts.' });
  if (startsAt < earliestStartOfCurrent(endsAt))
    throw invalid({ endsAt: `An event lasts at most ${EVENT_LIMITS.days} days.` });
  if (closesAt && closesAt > endsAt) throw invalid({ closesAt: 'Registration must close by the end.' });
  if (opensAt && opensAt >= (closesAt ?? startsAt))
    throw invalid({ opensAt: 'Registration must open before it closes.' });
  if (refundUntil && refundUntil > startsAt) throw invalid({ refundUntil: 'Refunds must end by the start.' });
}
