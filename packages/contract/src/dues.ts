import { z } from 'zod';
import { operations } from './operation';
import { CalendarDate, Id, pageOf, PlausibleDay } from './schemas';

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

export const TermDates = z.object({
  startsOn: CalendarDate,
  endsOn: CalendarDate.nullable().describe('The last day that counts. Null for life.'),
});
export type TermDates = z.infer<typeof TermDates>;

export const dues = operations('dues', {
  plans: {
    method: 'GET',
    path: '/c/:slug/plans',
    summary: "Each category's plan",
    output: pageOf(z.object({ categoryId: Id, period: Period })),
  },
  savePlan: {
    method: 'PUT',
    path: '/c/:slug/plans/:categoryId',
    summary: "Set a category's plan. Terms that exist keep their dates",
    input: z.object({ period: Period }),
  },
  preview: {
    method: 'POST',
    path: '/c/:slug/plans/preview',
    summary: 'The term of someone who joins on a day or, with `currentEnd`, renews on it',
    input: z.object({ period: Period, on: PlausibleDay, currentEnd: PlausibleDay.nullish() }),
    output: TermDates,
  },
});
