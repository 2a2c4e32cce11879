import { z } from 'zod';
import { exportOf } from './exports';
import { Area, FigureId } from './figures';
import { MemberFilter } from './members';
import { operations } from './operation';
import { CalendarDate, Id, Instant, Named, pageOf, PageInput, PlausibleDay } from './schemas';
import { waitingWork } from './todays-work';

export const MAX_YEARS = 20;

/** Someone may leave whose term ends within `endsWithin` days, and who has not taken part for `quietFor` days. */
export const MAY_LEAVE = { endsWithin: 60, quietFor: 180 };

export const Scope = MemberFilter.pick({ chapterId: true, categoryId: true }).extend({
  from: PlausibleDay.optional().describe('Left out, the period is twelve months.'),
  to: PlausibleDay.optional().describe('Left out or still to come, today.'),
});
export type Scope = z.infer<typeof Scope>;

const Period = z.object({ from: CalendarDate, to: CalendarDate });
export type Period = z.infer<typeof Period>;

const Value = z
  .number()
  .nullable()
  .describe('Money is in minor units. A share or a mean of nothing is null.');
const Compared = z.object({ value: Value, before: Value.describe('The same, a year before.') });
export type Compared = z.infer<typeof Compared>;

const Part = Compared.extend({ key: z.string(), name: z.string() });
export type Part = z.infer<typeof Part>;

const Figure = Compared.extend({
  id: FigureId,
  opens: z.boolean().describe('The caller may list its records.'),
  series: z.array(Compared).describe('One for each of `steps`.'),
  byGroup: z.array(Part),
  byChapter: z.array(Part),
  byCategory: z.array(Part),
});
export type Figure = z.infer<typeof Figure>;

const Overview = z.object({
  period: Period,
  yearBefore: Period,
  step: z.enum(['day', 'week', 'month', 'year']),
  steps: z.array(Period),
  asOf: Instant,
  isUpdating: z.boolean().describe('Newer figures are being worked out. Ask again in a few seconds.'),
  areas: z.array(Area),
  chapters: z.array(Named),
  categories: z.array(Named),
  figures: z.array(Figure),
});
export type Overview = z.infer<typeof Overview>;

export const RecordFilter = Scope.extend({
  figure: FigureId,
  group: z.string().max(400).optional().describe('The `key` of one of its `byGroup`.'),
});
export type RecordFilter = z.infer<typeof RecordFilter>;

const FigureRecord = z.object({
  id: Id,
  day: CalendarDate,
  person: Named.extend({ number: z.string().nullable() }),
  group: z.string(),
  value: z.number(),
  subjectId: Id.nullable().describe('The bill, post or application.'),
});
export type FigureRecord = z.infer<typeof FigureRecord>;

const AtRisk = Named.extend({
  number: z.string().nullable(),
  expiresOn: CalendarDate,
  tookPartOn: CalendarDate.nullable(),
  reasons: z.array(z.string()),
});
export type AtRisk = z.infer<typeof AtRisk>;

export const analytics = operations('analytics', {
  work: waitingWork,
  get: {
    method: 'GET',
    path: '/c/:slug/analytics',
    summary: 'The figures of my duties and chapters for a period, beside the year before',
    input: Scope.extend({ area: Area.optional() }),
    output: Overview,
  },
  records: {
    method: 'GET',
    path: '/c/:slug/analytics/records',
    summary: 'The records behind a figure, the latest first',
    input: PageInput.extend(RecordFilter.shape),
    output: pageOf(FigureRecord),
  },
  total: {
    method: 'GET',
    path: '/c/:slug/analytics/records/total',
    summary: 'How many records are behind a figure, and what they come to',
    input: RecordFilter,
    output: z.object({
      period: Period,
      within: z.array(z.string()).describe('The names of the chapter and category asked for.'),
      count: z.number(),
      value: Value,
    }),
  },
  exportRecords: exportOf('/c/:slug/analytics/records', RecordFilter.shape),
  mayLeave: {
    method: 'GET',
    path: '/c/:slug/analytics/may-leave',
    summary: 'Members whose term ends soon and who have not taken part, with the reasons',
    input: PageInput,
    output: pageOf(AtRisk),
  },
  exportMayLeave: exportOf('/c/:slug/analytics/may-leave', {}),
  report: {
    method: 'GET',
    path: '/c/:slug/analytics/report',
    summary: 'The board’s report: my figures and their charts as a PDF',
    input: Scope,
    transfer: 'download',
  },
});
