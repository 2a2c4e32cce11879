import { z } from 'zod';
import { TermDates } from './dues';
import { FieldDefinition, FieldValue, Key } from './fields';
import { MemberFilter, MemberOrder, Selection } from './members';
import { operations } from './operation';
import { CalendarDate, Created, Id, line, Named, pageOf } from './schemas';

const Columns = z.string().max(5000).describe('Their keys, with commas between.');

/** All that decides what the list shows. */
export const RollView = MemberFilter.extend({ ...MemberOrder.shape, columns: Columns.optional() });
export type RollView = z.infer<typeof RollView>;

export const SavedList = Named.extend({ view: RollView });
export type SavedList = z.infer<typeof SavedList>;

export const RollChoices = z.object({
  today: CalendarDate,
  categories: z.array(Named.extend({ term: TermDates.describe('Of someone who joins today.') })),
  chapters: z.array(Named).describe("Those within the caller's duty."),
  fields: z.array(FieldDefinition),
  columns: Columns.nullable(),
  can: z.object({ chooseNoChapter: z.boolean() }),
});
export type RollChoices = z.infer<typeof RollChoices>;

export const BulkRun = z.object({
  id: Id,
  title: z.string(),
  state: z.enum(['running', 'finished', 'stopped']),
  total: z.number().describe('How many were selected when it began.'),
  done: z.number(),
  skipped: z.number().describe('Those to whom it did not apply.'),
  problem: z.string().nullable(),
});
export type BulkRun = z.infer<typeof BulkRun>;

/** One person's runs. It is told of each step. */
export const runsTopic = (membershipId: string) => `runs:${membershipId}`;

export const roll = operations('roll', {
  choices: {
    method: 'GET',
    path: '/c/:slug/roll/choices',
    summary: "What the roll's filters, columns and forms offer the caller",
    output: RollChoices,
  },
  count: {
    method: 'GET',
    path: '/c/:slug/roll/count',
    summary: 'How many match a filter',
    input: MemberFilter,
    output: z.object({ count: z.number() }),
  },
  rememberColumns: {
    method: 'PUT',
    path: '/c/:slug/roll/columns',
    summary: 'Remember my choice of columns',
    input: z.object({ columns: Columns }),
  },

  lists: {
    method: 'GET',
    path: '/c/:slug/roll/lists',
    summary: "The office's named lists. A chapter's officer has their own",
    output: pageOf(SavedList),
  },
  saveList: {
    method: 'POST',
    path: '/c/:slug/roll/lists',
    summary: 'Save a filter, with its order and columns, under a name',
    input: z.object({ name: line(80), view: RollView, replacesId: Id.nullish() }),
    output: Created,
  },
  deleteList: { method: 'DELETE', path: '/c/:slug/roll/lists/:id', summary: 'Delete a named list' },

  assignChapter: {
    method: 'POST',
    path: '/c/:slug/roll/assign-chapter',
    summary: 'Start a run that puts people in a chapter, or in none',
    input: z.object({ selection: Selection, chapterId: Id.nullable() }),
    output: Created,
  },
  fillField: {
    method: 'POST',
    path: '/c/:slug/roll/fill-field',
    summary: "Start a run that gives people's records one value in a field. A blank value empties it",
    input: z.object({ selection: Selection, fieldId: Key, value: FieldValue }),
    output: Created,
  },
  runs: {
    method: 'GET',
    path: '/c/:slug/roll/runs',
    summary: 'The progress of my bulk actions',
    output: pageOf(BulkRun),
  },
  stopRun: {
    method: 'POST',
    path: '/c/:slug/roll/runs/:id/stop',
    summary: 'Stop a bulk action. What it has done stays done',
  },
  dismissRun: {
    method: 'DELETE',
    path: '/c/:slug/roll/runs/:id',
    summary: 'Forget a bulk action that has ended',
  },
});
