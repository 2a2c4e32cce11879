import { addToDay } from '@rollbook/contract/calendar';
import { dayAfter, remembered } from '#platform';

const endOfMonths = remembered((from: string, months: number) => addToDay(from, { months, days: -1 }));

/** Counted from the first day out of term, so that a month of grace after 28 February is all of March. */
export const lastDayOfGrace = (endsOn: string, months = 1) => endOfMonths(dayAfter(endsOn), months);
