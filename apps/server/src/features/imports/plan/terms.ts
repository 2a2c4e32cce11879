import { addToDay } from '@rollbook/contract/calendar';
import { LRUCache } from 'lru-cache';
import { FOR_LIFE } from '#features/members';
import type { Person } from '../read/person';

export interface PlannedTerm {
  category: string;
  startsOn: string;
  endsOn: string;
}

// Date arithmetic is slow, and a roll has few distinct dates.
const remembered = (work: (day: string) => string) => {
  const days = new LRUCache<string, string>({ max: 5000, memoMethod: (day) => work(day) });
  return (day: string) => days.memo(day);
};
const dayAfter = remembered((day) => addToDay(day, { days: 1 }));
const startOfYearTo = remembered((day) => addToDay(dayAfter(day), { years: -1 }));

/**
 * The terms to add to those that someone holds. None overlaps another, and none that is held is shortened. A term with
 * no first day starts at joining, or after the one before, or a year before it ends.
 */
export function termsToAdd(
  wanted: Person['terms'],
  held: { startsOn: string; endsOn: string }[],
  { category, joinedOn, today }: { category: string; joinedOn: string | undefined; today: string },
) {
  const added: PlannedTerm[] = [];
  let lastDay = held.at(-1)?.endsOn;
  for (const term of wanted) {
    const { endsOn } = term;
    let { startsOn } = term;
    if (lastDay && endsOn <= lastDay) {
      const from = startsOn;
      if (!from || [...held, ...added].some((other) => other.startsOn <= endsOn && from <= other.endsOn))
        continue;
    } else {
      if (lastDay && !(startsOn && startsOn > lastDay)) startsOn = dayAfter(lastDay);
      lastDay = endsOn;
    }
    startsOn ??=
      joinedOn ?? (endsOn === FOR_LIFE || startOfYearTo(endsOn) > today ? today : startOfYearTo(endsOn));
    if (startsOn <= endsOn) added.push({ category: term.category ?? category, startsOn, endsOn });
  }
  return added;
}
