import { addToDay } from '@rollbook/contract/calendar';
import { LRUCache } from 'lru-cache';

// Date arithmetic is slow, and an import asks this of every row.
const known = new LRUCache<string, string, { endsOn: string; months: number }>({
  max: 5000,
  memoMethod: (_key, _stale, { context: { endsOn, months } }) =>
    addToDay(addToDay(endsOn, { days: 1 }), { months, days: -1 }),
});

/** Counted from the first day out of term, so that a month of grace after 28 February is all of March. */
export const lastDayOfGrace = (endsOn: string, months = 1) =>
  known.memo(`${endsOn} ${months}`, { context: { endsOn, months } });
