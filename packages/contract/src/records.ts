import { z } from 'zod';
import { TermDates } from './dues';
import { FieldDefinition, FieldValues } from './fields';
import { Document } from './files';
import { RollEntry } from './members';
import { operations } from './operation';
import { Created, Email, Id, Instant, line, optionalLine, pageOf, PlausibleDay, prose } from './schemas';

const Contact = z.object({
  email: z
    .union(
      [z.string().trim().length(0, { abort: true }), Email],
      'Enter an e-mail address such as name@example.org.',
    )
    .describe('Where the office writes to. It is not the address that signs in.'),
  phone: optionalLine(40),
  address: prose(500),
});

const Details = Contact.extend({
  name: line(),
  number: optionalLine(40),
  categoryId: Id,
  chapterId: Id.nullable(),
  joinedOn: PlausibleDay,
  values: FieldValues,
});

const Version = z.string().max(64).describe('Changes whenever a detail does.');

/** What the office keeps about someone, and what they see of it themselves. */
export const OwnRecord = z.object({
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  address: z.string().nullable(),
  fields: z.array(FieldDefinition),
  values: FieldValues,
  version: Version,
});
export type OwnRecord = z.infer<typeof OwnRecord>;

export const Term = TermDates.extend({ id: Id, category: z.string() });
export type Term = z.infer<typeof Term>;

export const MemberRecord = RollEntry.extend({
  ...OwnRecord.shape,
  categoryId: Id.nullable(),
  chapterId: Id.nullable(),
  terms: z.array(Term).describe('The latest first.'),
  can: RollEntry.shape.can.extend({
    edit: z.boolean(),
    changeStanding: z.boolean().describe('The number, category, joining day and terms.'),
    admit: z.boolean(),
    recordResignation: z.boolean(),
    recordDeath: z.boolean(),
    takeBackDeparture: z.boolean(),
  }),
});
export type MemberRecord = z.infer<typeof MemberRecord>;

export const RecordDocument = z.object({
  file: Document,
  source: z.string(),
  at: Instant,
  can: z.object({ remove: z.boolean() }),
});
export type RecordDocument = z.infer<typeof RecordDocument>;

const TermInput = z
  .object({ startsOn: PlausibleDay, endsOn: PlausibleDay.nullable().describe('Null for life.') })
  .refine(({ startsOn, endsOn }) => startsOn <= (endsOn ?? startsOn), {
    path: ['endsOn'],
    error: 'A term cannot end before it starts.',
  });

export const Admission = TermInput.safeExtend({
  categoryId: Id,
  number: Details.shape.number.optional().describe('Left out, the one they had or the next free one.'),
  joinedOn: PlausibleDay.optional().describe('Left out, today. Someone who returns keeps theirs.'),
});
export type Admission = z.infer<typeof Admission>;

export const records = operations('records', {
  add: {
    method: 'POST',
    path: '/c/:slug/members',
    summary: 'Add a person by hand: a guest or, with an admission, a member',
    input: Contact.partial().extend({
      name: Details.shape.name,
      chapterId: Id.nullable().default(null),
      values: FieldValues.default({}),
      admission: Admission.nullish(),
      isSomeoneElse: z
        .boolean()
        .default(false)
        .describe('Adds them although others have this name or address.'),
    }),
    output: Created,
  },
  lookalikes: {
    method: 'GET',
    path: '/c/:slug/roll/lookalikes',
    summary: 'Who is already on record under this name or e-mail address',
    input: z.object({ name: Details.shape.name, email: Contact.shape.email.optional() }),
    output: pageOf(RollEntry),
  },
  get: {
    method: 'GET',
    path: '/c/:slug/members/:id/record',
    summary: "A person's details, record fields and terms",
    output: MemberRecord,
  },
  update: {
    method: 'PATCH',
    path: '/c/:slug/members/:id/record',
    summary: 'Change the details given. Refused if the record has changed since `version` was read',
    input: Details.partial().extend({ version: Version }),
  },
  admit: {
    method: 'POST',
    path: '/c/:slug/members/:id/admit',
    summary: 'Put a guest, someone on the team or a former member on the roll',
    input: z.object({ admission: Admission }),
  },
  correctTerm: {
    method: 'PUT',
    path: '/c/:slug/members/:id/terms/:termId',
    summary: "Correct a term's dates",
    input: TermInput,
  },
  depart: {
    method: 'POST',
    path: '/c/:slug/members/:id/departure',
    summary: 'Record a resignation or a death, which ends terms, duties and messages',
    input: z.object({ kind: z.enum(['resigned', 'died']), on: PlausibleDay }),
  },
  takeBackDeparture: {
    method: 'DELETE',
    path: '/c/:slug/members/:id/departure',
    summary: 'Take back a resignation or death recorded by mistake. Terms return, duties do not',
  },
  documents: {
    method: 'GET',
    path: '/c/:slug/members/:id/documents',
    summary: 'What a person has sent in and what the office has attached, newest first',
    output: pageOf(RecordDocument),
  },
  attach: {
    method: 'POST',
    path: '/c/:slug/members/:id/documents',
    summary: 'Attach a document to a record',
    transfer: 'upload',
    output: Created,
  },
  detach: {
    method: 'DELETE',
    path: '/c/:slug/members/:id/documents/:fileId',
    summary: 'Delete a document that the office attached',
  },

  mine: {
    method: 'GET',
    path: '/c/:slug/my-record',
    summary: 'My contact details and record fields',
    output: OwnRecord,
  },
  correctMine: {
    method: 'PATCH',
    path: '/c/:slug/my-record',
    summary: 'Correct my contact details. Refused if the record has changed since `version` was read',
    input: Contact.partial().extend({ version: Version }),
  },
});
