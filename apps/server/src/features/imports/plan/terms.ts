import { addToDay } from '@rollbook/contract/calendar';
import { FOR_LIFE } from '#features/members';
import { dayAfter, remembered } from '#platform';
import type { Person } from '../read/person';

export interface PlannedTerm {
  category: string;
  startsOn: string;
  endsOn: string;
}

const startOfYearTo = remembered((day: string) => addToDay(dayAfter(day), { years: -1 }));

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
