import { parseDay } from '@rollbook/contract/calendar';
import { IN_ALL, type CreditStanding, type Requirement } from '@rollbook/contract/credits';
import { remembered } from '#platform';

/** Shares are in thousandths. */
export const WHOLE = 1000;

export type Cycle = ReturnType<typeof findCycle>;

const knownCycle = remembered(findCycle);

/** The cycle that holds a day, and the share of the requirement that its whole months so far call for. */
export const cycleOn = (today: string, { years, startsOn }: Requirement) =>
  knownCycle(today, years, startsOn);

function findCycle(today: string, years: number, startsOn: string) {
  const [anchor, day] = [parseDay(startsOn), parseDay(today)];
  const startOf = (cycles: number) => anchor.plus({ years: cycles * years });
  let cycles = Math.floor((day.year - anchor.year) / years);
  if (startOf(cycles) > day) cycles--;
  const monthsGone = Math.floor(day.diff(startOf(cycles), 'months').months);
  return {
    startsOn: startOf(cycles).toISODate(),
    endsOn: startOf(cycles + 1)
      .minus({ days: 1 })
      .toISODate(),
    expected: Math.floor((WHOLE * monthsGone) / (12 * years)),
  };
}

/** Someone is as far as their least met need. */
export function measure(
  needs: Requirement['needs'],
  cycle: Cycle,
  credits: { kindId: string; quarters: number; earnedOn: string }[],
) {
  const counted = credits.filter(({ earnedOn }) => cycle.startsOn <= earnedOn && earnedOn <= cycle.endsOn);
  const met = needs.map((need) => ({
    earned: counted.reduce(
      (sum, { kindId, quarters }) =>
        sum + (need.kindId === kindId || need.kindId === IN_ALL ? quarters / 4 : 0),
      0,
    ),
    ...need,
  }));
  const share = Math.min(WHOLE, ...met.map(({ earned, hours }) => Math.floor((WHOLE * earned) / hours)));
  const standing: CreditStanding = share === WHOLE ? 'met' : share >= cycle.expected ? 'on_track' : 'short';
  return { needs: met, share, standing };
}
