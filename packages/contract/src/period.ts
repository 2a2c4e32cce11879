import { z } from 'zod';
import { CalendarDate } from './schemas';

// How long a term lasts. Apart from `dues`, so that Home loads no more than this.

const Months = z.int('Enter a whole number of months.').min(1).max(120, 'This must be at most 120.');

const DayOfYear = z
  .string()
  .refine((day) => CalendarDate.safeParse(`2001-${day}`).success, 'Choose a day that every year has.')
  .describe('MM-DD');

export const Period = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('rolling'), months: Months }),
  z
    .object({ kind: z.literal('fixed'), months: Months, anchor: DayOfYear, rollover: DayOfYear.optional() })
    .refine(({ anchor, rollover }) => anchor !== rollover, {
      path: ['rollover'],
      error: 'Choose a day other than the first of the term.',
    }),
  z.object({ kind: z.literal('life') }),
]);
export type Period = z.infer<typeof Period>;
