import { z } from 'zod';
import { exportOf } from './exports';
import { Amount, NO_TAX, Tax } from './money';
import { operations } from './operation';
import { Period } from './period';
import { CalendarDate, Id, Instant, Named, pageOf, PageInput, PlausibleDay } from './schemas';

export const MAX_GRACE_MONTHS = 12;

export const TermDates = z.object({
  startsOn: CalendarDate,
  endsOn: CalendarDate.nullable().describe('The last day that counts. Null for life.'),
});
export type TermDates = z.infer<typeof TermDates>;

export const Plan = z.object({
  period: Period,
  price: Amount.nullable().describe('Of a term. Null where dues are not collected here; 0 renews for free.'),
  joiningFee: Amount.nullable(),
  tax: Tax,
  prorate: z
    .boolean()
    .describe('With a fixed period: charge for the months left, the joining month included.'),
  graceMonths: z.int('Enter a whole number of months.').min(0).max(MAX_GRACE_MONTHS),
  payFirst: z
    .boolean()
    .describe('An approved applicant becomes a member only once the first bill is settled.'),
});
export type Plan = z.infer<typeof Plan>;

export const CategoryPlan = Plan.extend({ categoryId: Id, category: z.string() });
export type CategoryPlan = z.infer<typeof CategoryPlan>;

export const DEFAULT_PLAN: Plan = {
  period: { kind: 'rolling', months: 12 },
  price: null,
  joiningFee: null,
  tax: NO_TAX,
  prorate: false,
  graceMonths: 1,
  payFirst: false,
};

export const Renewal = TermDates.extend({
  amount: z.number().describe('What is left to pay for it.'),
  billId: Id.nullable().describe('Its bill, once there is one.'),
  activates: z.boolean().describe('It is a first term, which waits for payment.'),
});
export type Renewal = z.infer<typeof Renewal>;

export const RunStep = z.enum(['billed', 'reminded', 'lapsed']);
export type RunStep = z.infer<typeof RunStep>;

export const dues = operations('dues', {
  plans: {
    method: 'GET',
    path: '/c/:slug/plans',
    summary: "Each category's plan",
    output: pageOf(CategoryPlan),
  },
  savePlan: {
    method: 'PUT',
    path: '/c/:slug/plans/:categoryId',
    summary: "Change a category's plan. Terms and bills that exist stay as they are",
    input: Plan.partial(),
  },
  preview: {
    method: 'POST',
    path: '/c/:slug/plans/preview',
    summary: 'The term of someone who joins on a day or, with `currentEnd`, renews on it',
    input: z.object({ period: Period, on: PlausibleDay, currentEnd: PlausibleDay.nullish() }),
    output: TermDates,
  },
  quote: {
    method: 'POST',
    path: '/c/:slug/plans/quote',
    summary: 'The term and the first bill of someone who joins on a day',
    input: z.object({ plan: Plan, on: PlausibleDay }),
    output: TermDates.extend({
      lines: z.array(z.object({ description: z.string(), total: z.number(), tax: z.number() })),
    }),
  },

  renewal: {
    method: 'GET',
    path: '/c/:slug/renewal',
    summary: 'My next term, if I can renew now',
    output: z.object({ renewal: Renewal.nullable() }),
  },
  renew: {
    method: 'POST',
    path: '/c/:slug/renewal',
    summary: 'Raise the bill for my next term, unless it exists. A free term is added at once',
    output: z.object({ billId: Id.nullable(), payUrl: z.string().nullable() }),
  },
  renewalOf: {
    method: 'GET',
    path: '/c/:slug/members/:id/renewal',
    summary: 'A member’s next term',
    output: z.object({ renewal: Renewal.nullable() }),
  },
  renewFor: {
    method: 'POST',
    path: '/c/:slug/members/:id/renewal',
    summary: 'Raise the bill for a member’s next term, unless it exists',
    output: z.object({ billId: Id.nullable() }),
  },

  run: {
    method: 'GET',
    path: '/c/:slug/renewal-run',
    summary: 'Whether renewal bills and reminders go out by themselves',
    output: z.object({ isOn: z.boolean(), finishedAt: Instant.nullable(), today: CalendarDate }),
  },
  switchRun: {
    method: 'PUT',
    path: '/c/:slug/renewal-run',
    summary: 'Switch the renewal run on, which starts it at once, or off',
    input: z.object({ isOn: z.boolean() }),
  },
  rehearse: {
    method: 'GET',
    path: '/c/:slug/renewal-run/rehearsal',
    summary: 'What the run would do on a day, if nothing else happened before then',
    input: z.object({ on: PlausibleDay }),
    output: z.record(RunStep, z.object({ people: z.number(), amount: z.number() })),
  },
  rehearsed: {
    method: 'GET',
    path: '/c/:slug/renewal-run/rehearsal/people',
    summary: 'The people behind one of those figures',
    input: PageInput.extend({ on: PlausibleDay, step: RunStep }),
    output: pageOf(
      Named.extend({
        number: z.string().nullable(),
        category: z.string(),
        expiresOn: CalendarDate,
        amount: z.number(),
      }),
    ),
  },
  exportRehearsed: exportOf('/c/:slug/renewal-run/rehearsal/people', { on: PlausibleDay, step: RunStep }),
});
