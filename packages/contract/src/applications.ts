import { z } from 'zod';
import { exportOf } from './exports';
import { FieldDefinition, FieldValues, FormattedField, Key, keyedList } from './fields';
import { Document } from './files';
import { Person } from './members';
import { operations } from './operation';
import { Period } from './period';
import { Role } from './roles';
import { Id, Instant, line, Named, optionalLine, PageInput, pageOf, prose, Search } from './schemas';

export const INCOMPLETE_AFTER_DAYS = 7;

/** The steps of the applicant's form. */
export const FORM_STEP = { details: 1, category: 2, documents: 3, declaration: 4 } as const;

/** The place among an organization's documents that takes its logo. No designed place can have this id. */
export const LOGO_SLOT = 'organization-logo';

export const queueTopic = 'applications';

export const ApplicationStatus = z.enum([
  'draft',
  'submitted',
  'in_review',
  'info_requested',
  'approved',
  'rejected',
]);
export type ApplicationStatus = z.infer<typeof ApplicationStatus>;

export const ApproverRole = Role.exclude(['member']);
export type ApproverRole = z.infer<typeof ApproverRole>;

const ApprovalStep = z.object({ name: line(80), approverRole: ApproverRole });
const StepNumber = z.coerce.number<number>().int().min(1).max(10);

const DocumentSlot = z.object({
  id: Key,
  label: line(120),
  hint: optionalLine(300).default(''),
  required: z.boolean().default(false),
});

/** What a category asks of its applicants, and who approves them. */
export const ApplicationForm = z.object({
  open: z.boolean(),
  questions: keyedList(FieldDefinition, 50),
  documents: keyedList(DocumentSlot, 20),
  declaration: prose(10_000).min(1),
  steps: z.array(ApprovalStep).min(1, 'Keep at least one approval step.').max(10),
});
export type ApplicationForm = z.infer<typeof ApplicationForm>;

const Details = z.object({
  name: line(120),
  phone: optionalLine(40).default(''),
  address: prose(500).default(''),
});

export const LogEntry = z.object({
  event: z.enum(['submitted', 'replied', 'approved', 'rejected', 'info_requested']),
  step: z.number(),
  by: z.string().nullable().describe('Not told to the applicant.'),
  note: z.string().describe("An approval's note is not told to the applicant."),
  at: Instant,
});
export type LogEntry = z.infer<typeof LogEntry>;

const Progress = z.object({
  id: Id,
  status: ApplicationStatus,
  category: Named.nullable(),
  steps: z.array(ApprovalStep).describe('Those it was submitted under. A draft has none.'),
  currentStep: z.number().nullable().describe('Counts from 1. Null for a draft, and once it is decided.'),
  createdAt: Instant,
  submittedAt: Instant.nullable(),
});

export const Application = Progress.extend({
  formStep: z.number().describe('Where a draft resumes, from 1 to 4.'),
  questions: z.array(FormattedField),
  answers: FieldValues,
  documents: z.array(DocumentSlot.extend({ id: Id, file: Document.nullable() })),
  declaration: z.string(),
  log: z.array(LogEntry),
});
export type Application = z.infer<typeof Application>;

export const OwnApplication = z.object({
  application: Application.nullable(),
  details: z.object({ name: z.string(), phone: z.string(), address: z.string() }),
  categories: z.array(Named.extend({ description: z.string(), questions: z.array(FormattedField) })),
  can: z.object({ apply: z.boolean() }),
});
export type OwnApplication = z.infer<typeof OwnApplication>;

export const QueueEntry = Progress.extend({ applicant: Person, incomplete: z.boolean() });
export type QueueEntry = z.infer<typeof QueueEntry>;

export const Review = Application.extend({
  ...QueueEntry.shape,
  contact: z
    .object({ email: z.string().nullable(), phone: z.string().nullable(), address: z.string().nullable() })
    .nullable()
    .describe('Only for staff with the membership duty.'),
  firstBill: z
    .object({ amount: z.number(), payFirst: z.boolean() })
    .nullable()
    .describe('What the last approval would bill today. Only for someone who can decide.'),
  can: z.object({ decide: z.boolean(), reject: z.boolean() }),
});
export type Review = z.infer<typeof Review>;

const Flag = z.enum(['true', 'false']).optional();

export const QueueFilter = z.object({
  q: Search.optional(),
  status: ApplicationStatus.optional(),
  step: StepNumber.optional(),
  categoryId: Id.optional(),
  incomplete: Flag.describe(`Only drafts begun over ${INCOMPLETE_AFTER_DAYS} days ago.`),
  waiting: Flag.describe('Only those that the caller can decide, the longest waiting first.'),
});
export type QueueFilter = z.infer<typeof QueueFilter>;

const decision = <Note extends z.ZodType<string>>(note: Note) =>
  z.object({
    step: StepNumber.describe('The step being decided. Refused if it is no longer current.'),
    note,
  });

export const Offer = Named.extend({
  description: z.string(),
  period: Period,
  price: z.number().nullable().describe('Of a whole term, with tax. Null where dues are not collected here.'),
  joiningFee: z.number().describe('With tax.'),
});
export type Offer = z.infer<typeof Offer>;

export const applications = operations('applications', {
  offers: {
    method: 'GET',
    path: '/c/:slug/open-categories',
    summary: 'The categories that take applications, with what each costs',
    output: pageOf(Offer),
  },
  forms: {
    method: 'GET',
    path: '/c/:slug/application-forms',
    summary: "Each category's form",
    output: pageOf(ApplicationForm.extend({ categoryId: Id })).extend({
      vacantRoles: z.array(ApproverRole).describe('The roles in which nobody can approve today.'),
    }),
  },
  saveForm: {
    method: 'PATCH',
    path: '/c/:slug/application-forms/:categoryId',
    summary: "Change a category's form. Submitted applications keep the one they had",
    input: ApplicationForm.partial(),
  },

  mine: {
    method: 'GET',
    path: '/c/:slug/application',
    summary: 'My latest application, and what I can apply for',
    output: OwnApplication,
  },
  saveDetails: {
    method: 'PUT',
    path: '/c/:slug/application/details',
    summary: 'Save my personal details, starting an application if I have none under way',
    input: Details,
  },
  saveAnswers: {
    method: 'PUT',
    path: '/c/:slug/application/answers',
    summary: 'Save my category and my answers',
    input: z.object({
      categoryId: z.string('Choose a category.').max(64),
      answers: FieldValues.default({}),
      unfinished: z
        .boolean()
        .default(false)
        .describe('Keep them as typed, and stay at this step of the draft.'),
    }),
  },
  attach: {
    method: 'PUT',
    path: '/c/:slug/application/documents/:slotId',
    summary: 'Upload one of my documents',
    transfer: 'upload',
  },
  detach: {
    method: 'DELETE',
    path: '/c/:slug/application/documents/:slotId',
    summary: 'Remove one of my documents',
  },
  turnTo: {
    method: 'PUT',
    path: '/c/:slug/application/step',
    summary: 'Go to a step of my draft. Those before it must be complete',
    input: z.object({ formStep: z.int().min(FORM_STEP.details).max(FORM_STEP.declaration) }),
  },
  submit: {
    method: 'POST',
    path: '/c/:slug/application/submit',
    summary: 'Make the declaration and submit my draft',
    input: z.object({
      declaration: z.string().describe('The text that the applicant was shown.'),
      agreed: z.boolean().refine(Boolean, 'Tick this to submit your application.'),
    }),
  },
  reply: {
    method: 'POST',
    path: '/c/:slug/application/reply',
    summary: 'Answer a request for information, and return to the step that asked',
    input: z.object({ note: prose().default('') }),
  },

  export: exportOf('/c/:slug/applications', QueueFilter.shape),
  list: {
    method: 'GET',
    path: '/c/:slug/applications',
    summary: 'The queue, newest first',
    input: PageInput.extend(QueueFilter.shape),
    output: pageOf(QueueEntry),
  },
  get: {
    method: 'GET',
    path: '/c/:slug/applications/:id',
    summary: 'An application with its answers, documents and approval log',
    output: Review,
  },
  startReview: {
    method: 'POST',
    path: '/c/:slug/applications/:id/review',
    summary: 'Mark a submitted application as in review',
  },
  approve: {
    method: 'POST',
    path: '/c/:slug/applications/:id/approve',
    summary: 'Approve a step. The last one admits the applicant',
    input: decision(prose().default('')),
  },
  reject: {
    method: 'POST',
    path: '/c/:slug/applications/:id/reject',
    summary: 'Reject an application, and tell the applicant why',
    input: decision(prose().min(1)),
  },
  requestInfo: {
    method: 'POST',
    path: '/c/:slug/applications/:id/request-info',
    summary: 'Ask the applicant for more',
    input: decision(prose().min(1)),
  },
});
