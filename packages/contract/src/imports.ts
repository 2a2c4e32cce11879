import { z } from 'zod';
import { exportOf } from './exports';
import { FieldKind } from './fields';
import { Document } from './files';
import { Change, MemberFilter, MemberOrder } from './members';
import { operations } from './operation';
import { Created, Id, Instant, Named, optionalLine, pageOf, PageInput, PlausibleDay } from './schemas';

export const IMPORT_LIMITS = {
  bytes: 100 * 1024 ** 2,
  unpackedBytes: 1024 ** 3,
  rows: 500_000,
  columns: 500,
};
export const DAYS_TO_UNDO = 30;

export const TARGET_NAMES = {
  skip: 'Leave out',
  name: 'Name',
  firstName: 'First name',
  middleName: 'Middle name',
  lastName: 'Last name',
  email: 'E-mail',
  phone: 'Phone',
  address: 'Address',
  number: 'Number',
  rowKey: 'Only to tell whose rows belong together',
  category: 'Category',
  chapter: 'Chapter',
  status: 'Status',
  joinedOn: 'Joined',
  startsOn: 'Term starts',
  expiresOn: 'Expires',
  optedOut: 'Opted out',
  optedIn: 'Accepts e-mail',
  deceased: 'Deceased',
  notes: 'Notes',
  balance: 'Balance owed',
  creditsOn: 'Credits earned on',
};
export type BuiltInTarget = keyof typeof TARGET_NAMES;

/** What a column holds: something built in, a record field that exists, a new one, or a kind of credit. */
export const Target = z.union([
  z.enum(Object.keys(TARGET_NAMES) as BuiltInTarget[]),
  z.templateLiteral([z.enum(['field:', 'credits:']), Id]),
  z.templateLiteral(['new:', FieldKind]),
]);
export type Target = z.infer<typeof Target>;

export const Meaning = z.enum(['active', 'expired', 'applicant', 'suspended', 'resigned', 'died', 'guest']);
export type Meaning = z.infer<typeof Meaning>;

const renames = z.array(z.object({ word: z.string().max(200), name: optionalLine(80).min(1) })).max(1000);

export const ImportSettings = z.object({
  encoding: optionalLine(40).default('utf-8'),
  dates: z.enum(['dmy', 'mdy']).nullish(),
  targets: z
    .array(Target)
    .max(IMPORT_LIMITS.columns)
    .optional()
    .describe('One for each column. Left out, guessed.'),
  statuses: z
    .array(z.object({ word: z.string().max(200), meaning: Meaning.nullable() }))
    .max(200)
    .default([]),
  categories: renames.default([]).describe('The name to use for a word in the file.'),
  chapters: renames.default([]),
  category: optionalLine(80).nullish().describe('For rows that have none.'),
  expires: PlausibleDay.or(z.literal('')).nullish().describe('For rows that have none.'),
  balanceIsRenewal: z
    .boolean()
    .default(true)
    .describe('Where a renewal is due, a balance that covers it is its bill.'),
});
export type ImportSettings = z.infer<typeof ImportSettings>;

export const Outcome = z.enum(['created', 'updated', 'unchanged', 'refused']);
export type Outcome = z.infer<typeof Outcome>;

export const REMARKS = {
  duplicate: 'May be a duplicate',
  datesWin: 'The dates win over the status',
  unknownStatus: 'The status is not known, so the dates decide',
  openTerm: 'Active with no expiry, so the term never ends',
  guest: 'No status or expiry, so a guest and not a member',
  keepsTerm: 'Keeps the later expiry that is on the roll',
  renewalBilled: 'The balance is the bill for the next term',
  inCredit: 'A balance below zero is left out',
};
export const Remark = z.enum(Object.keys(REMARKS) as (keyof typeof REMARKS)[]);
export type Remark = z.infer<typeof Remark>;

const wordsInFile = z.array(z.object({ word: z.string(), name: z.string() }));

export const Survey = z.object({
  sheet: z.string().nullable().describe('The one that was read, where there are several.'),
  columns: z.array(z.object({ header: z.string(), samples: z.array(z.string()), target: z.string() })),
  statuses: z.array(z.object({ word: z.string(), meaning: Meaning.nullable() })),
  categories: wordsInFile,
  chapters: wordsInFile,
});
export type Survey = z.infer<typeof Survey>;

export const Summary = z.object({
  counts: z.record(Outcome, z.number()),
  remarks: z.array(z.object({ remark: Remark, people: z.number() })),
  newCategories: z.array(z.string()),
  newChapters: z.array(z.string()),
  newFields: z.array(z.string()),
  owed: z.number(),
});
export type Summary = z.infer<typeof Summary>;

export const Obstacle = z.object({
  about: z.enum(['file', 'encoding', 'dates', 'targets']),
  message: z.string(),
});
export type Obstacle = z.infer<typeof Obstacle>;

const ImportEntry = z.object({
  id: Id,
  fileName: z.string(),
  state: z.enum(['rehearsing', 'blocked', 'ready', 'applying', 'applied', 'undoing', 'undone']),
  at: Instant,
  summary: Summary.nullable(),
});

export const Import = ImportEntry.extend({
  settings: ImportSettings,
  survey: Survey.nullable(),
  obstacle: Obstacle.nullable(),
  done: z.number().describe('How far the present step has come, out of `total`.'),
  total: z.number(),
  kept: z.number().describe('How many people an undo left, wholly or in part.'),
  choices: z.array(Named).describe('The targets that the caller may give a column.'),
});
export type Import = z.infer<typeof Import>;

export const RowList = z.enum([...Outcome.options, 'remarked', 'kept']);
export type RowList = z.infer<typeof RowList>;

export const imports = operations('imports', {
  list: {
    method: 'GET',
    path: '/c/:slug/imports',
    summary: `The imports of the last ${DAYS_TO_UNDO} days`,
    input: PageInput,
    output: pageOf(ImportEntry),
  },
  upload: {
    method: 'POST',
    path: '/c/:slug/imports',
    summary: 'Upload a member list as CSV, TSV or .xlsx, and start its rehearsal',
    transfer: 'upload',
    output: Created,
  },
  get: {
    method: 'GET',
    path: '/c/:slug/imports/:id',
    summary: 'An import and how far it has come',
    output: Import,
  },
  rehearse: {
    method: 'PUT',
    path: '/c/:slug/imports/:id/settings',
    summary: 'Change how the file is read, and rehearse again',
    input: ImportSettings,
  },
  rows: {
    method: 'GET',
    path: '/c/:slug/imports/:id/rows',
    summary: 'What an import does to each person',
    input: PageInput.extend({ list: RowList }),
    output: pageOf(
      z.object({
        id: z.string(),
        row: z.number(),
        name: z.string(),
        changes: z.array(Change),
        notes: z.array(z.string()),
      }),
    ),
  },
  refused: {
    method: 'GET',
    path: '/c/:slug/imports/:id/refused',
    summary: 'The refused rows with their causes, as CSV to mend and import',
    transfer: 'download',
  },
  apply: {
    method: 'POST',
    path: '/c/:slug/imports/:id/apply',
    summary: 'Start applying a rehearsed import. It sends nothing, and switches the renewal run off',
  },
  undo: { method: 'POST', path: '/c/:slug/imports/:id/undo', summary: 'Start undoing an import' },
  exportRoll: exportOf('/c/:slug/members', { ...MemberFilter.shape, ...MemberOrder.shape }),
  prepareCommunity: {
    method: 'POST',
    path: '/c/:slug/archive',
    summary: 'A short-lived address for the download of the whole community',
    output: Document.pick({ url: true, name: true, mime: true }),
  },
  community: {
    method: 'GET',
    path: '/c/:slug/archive',
    summary: 'The whole community, records and files, as a ZIP archive. The download is logged',
    transfer: 'download',
    takesPass: 'brief',
  },
  discard: {
    method: 'DELETE',
    path: '/c/:slug/imports/:id',
    summary: 'Discard an import that was not applied',
  },
});
