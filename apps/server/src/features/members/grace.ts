import { addToDay } from '@rollbook/contract/calendar';

/** Counted from the first day out of term, so that a month of grace after 28 February is all of March. */
export const lastDayOfGrace = (endsOn: string, months = 1) =>
  addToDay(addToDay(endsOn, { days: 1 }), { months, days: -1 });
