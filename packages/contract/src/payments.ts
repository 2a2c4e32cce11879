import { z } from 'zod';
import { exportOf } from './exports';
import { MAX_SELECTED, Selection } from './members';
import { NO_TAX, PositiveAmount, Tax } from './money';
import { operations } from './operation';
import {
  CalendarDate,
  Created,
  Id,
  Instant,
  line,
  Named,
  optionalLine,
  PageInput,
  pageOf,
  PlausibleDay,
  Search,
} from './schemas';

export const Purpose = z.enum(['dues', 'course', 'event', 'other']);
export type Purpose = z.infer<typeof Purpose>;

export const BillStatus = z.enum(['due', 'overdue', 'paid', 'waived', 'cancelled']);
export type BillStatus = z.infer<typeof BillStatus>;

export const OfflineMethod = z.enum(['transfer', 'cheque', 'cash', 'other']);
export const Method = z.enum(['card', ...OfflineMethod.options]);
export type Method = z.infer<typeof Method>;

export const METHOD_NAMES: Record<Method, string> = {
  card: 'Card',
  transfer: 'Bank transfer',
  cheque: 'Cheque',
  cash: 'Cash',
  other: 'Other',
};

export const EntryKind = z.enum([
  'bill',
  'receipt',
  'reversal',
  'credit',
  'waiver',
  'refund',
  'refund_failed',
]);
export type EntryKind = z.infer<typeof EntryKind>;

export const ENTRY_NAMES: Record<EntryKind, string> = {
  bill: 'Bill',
  receipt: 'Payment',
  reversal: 'Payment reversed',
  credit: 'Credit note',
  waiver: 'Waiver',
  refund: 'Refund',
  refund_failed: 'Refund failed',
};

export const BillLine = z.object({
  description: z.string(),
  taxPercent: z.number(),
  net: z.number(),
  tax: z.number(),
  total: z.number(),
});
export type BillLine = z.infer<typeof BillLine>;

export const Bill = z.object({
  id: Id,
  number: z.number(),
  payer: Named,
  purpose: Purpose,
  title: z.string(),
  status: BillStatus,
  currency: z.string(),
  amount: z.number().describe('The total with tax, in minor units.'),
  balance: z.number().describe('What is still owed or, below zero, is to be refunded.'),
  issuedOn: CalendarDate,
  dueOn: CalendarDate,
});
export type Bill = z.infer<typeof Bill>;

const Entry = z.object({
  id: Id,
  kind: EntryKind,
  amount: z.number().describe('What it added to the balance.'),
  on: CalendarDate,
  method: Method.nullable(),
  reference: z.string().nullable(),
  reason: z.string().nullable().describe('For the office alone.'),
  by: z.string().nullable(),
  hasPdf: z.boolean(),
  refundable: z.number().describe('How much of it the caller may refund.'),
  canReverse: z.boolean(),
});

export const BillDetail = Bill.extend({
  lines: z.array(BillLine),
  tax: z.number(),
  taxName: z.string(),
  entries: z.array(Entry),
  refundsUnderWay: z.number(),
  howToPay: z.string().describe('The community’s words on paying without a card.'),
  payUrl: z.string().nullable().describe('The checkout page, where cards are taken and something is owed.'),
  isDigital: z.boolean(),
  subjectId: z.string().nullable().describe('The course or the event that it buys.'),
  checkout: z.enum(['processing', 'not_completed']).nullable(),
  remindedAt: Instant.nullable(),
  office: z
    .object({
      today: CalendarDate,
      creditable: z.number(),
      whyNot: z
        .object({
          remind: z.string().nullable(),
          waive: z.string().nullable(),
          credit: z.string().nullable(),
        })
        .describe('Null where the caller may.'),
    })
    .nullable(),
});
export type BillDetail = z.infer<typeof BillDetail>;

export const BillFilter = z.object({
  q: Search.optional().describe('A name, or the number of a bill or a member.'),
  status: z.enum([...BillStatus.options, 'unpaid', 'to_refund']).optional(),
  purpose: Purpose.optional(),
  chapterId: Id.optional(),
  membershipId: Id.optional(),
  from: CalendarDate.optional().describe('Issued on or after.'),
  to: CalendarDate.optional(),
});
export type BillFilter = z.infer<typeof BillFilter>;

export const BillSelection = z.union([
  z.strictObject({ ids: z.array(Id).min(1).max(MAX_SELECTED) }),
  z.strictObject({
    filter: z.strictObject(BillFilter.shape),
    except: z.array(Id).max(MAX_SELECTED).optional(),
  }),
]);
export type BillSelection = z.infer<typeof BillSelection>;

export const MAX_BILL_LINES = 20;

export const OneOffBill = z.object({
  lines: z
    .array(z.object({ description: line(200), price: PositiveAmount }))
    .min(1)
    .max(MAX_BILL_LINES),
  tax: Tax.default(NO_TAX),
  dueOn: PlausibleDay,
});
export type OneOffBill = z.infer<typeof OneOffBill>;

const reason = line(300);

export const BILLS_TOPIC = 'bills';
export const NOT_COMPLETED = 'Payment not completed.';

export const payments = operations('payments', {
  list: {
    method: 'GET',
    path: '/c/:slug/payments',
    summary: 'Bills, newest first: those that my finance duty covers or, with none, my own',
    input: PageInput.extend(BillFilter.shape),
    output: pageOf(Bill),
  },
  mine: {
    method: 'GET',
    path: '/c/:slug/payments/mine',
    summary: 'My own bills, newest first',
    input: PageInput,
    output: pageOf(Bill),
  },
  get: {
    method: 'GET',
    path: '/c/:slug/payments/:id',
    summary: 'A bill, and all that has happened to it',
    output: BillDetail,
  },
  pdf: {
    method: 'GET',
    path: '/c/:slug/payments/:id/pdf',
    summary: 'A bill as a PDF or, with `entryId`, one of its receipts or credit notes',
    input: z.object({ entryId: Id.optional() }),
    transfer: 'download',
  },

  export: exportOf('/c/:slug/payments', BillFilter.shape),
  choices: {
    method: 'GET',
    path: '/c/:slug/payments/choices',
    summary: 'What the office’s forms choose from',
    output: z.object({
      today: CalendarDate,
      tax: Tax,
      chapters: z.array(Named),
      categories: z.array(Named),
    }),
  },
  payers: {
    method: 'GET',
    path: '/c/:slug/payments/payers',
    summary: 'Find someone to bill, by name or number',
    input: z.object({ q: Search }),
    output: pageOf(Named.extend({ number: z.string().nullable() })),
  },
  countPayers: {
    method: 'POST',
    path: '/c/:slug/payments/payers/count',
    summary: 'How many people a selection holds',
    input: z.object({ selection: Selection }),
    output: z.object({ count: z.number() }),
  },
  raise: {
    method: 'POST',
    path: '/c/:slug/payments',
    summary: 'Raise a one-off bill',
    input: OneOffBill.extend({ membershipId: Id }),
    output: Created,
  },
  raiseMany: {
    method: 'POST',
    path: '/c/:slug/payments/bulk',
    summary: 'Start raising the same one-off bill for many people',
    input: OneOffBill.extend({ selection: Selection }),
    output: Created,
  },
  record: {
    method: 'POST',
    path: '/c/:slug/payments/:id/receipts',
    summary: 'Record an offline payment',
    input: z.object({
      amount: PositiveAmount,
      reference: line(100),
      method: OfflineMethod.default('other'),
      on: PlausibleDay.optional().describe('The day it arrived. Left out, today.'),
    }),
    output: Created,
  },
  remind: {
    method: 'POST',
    path: '/c/:slug/payments/:id/reminders',
    summary: 'Send a reminder: never for a settled bill, and at most one in 24 hours',
  },
  countReminders: {
    method: 'POST',
    path: '/c/:slug/payments/reminders/count',
    summary: 'For how many of these bills a reminder can be sent now',
    input: z.object({ selection: BillSelection }),
    output: z.object({ count: z.number() }),
  },
  remindMany: {
    method: 'POST',
    path: '/c/:slug/payments/reminders',
    summary: 'Start sending a reminder for each of these bills that can have one',
    input: z.object({ selection: BillSelection }),
  },
  waive: {
    method: 'POST',
    path: '/c/:slug/payments/:id/waiver',
    summary: 'Waive what is owed. The payer gets what the bill was for',
    input: z.object({ reason }),
  },
  credit: {
    method: 'POST',
    path: '/c/:slug/payments/:id/credit-notes',
    summary: 'Issue a credit note. One for the whole amount cancels the bill',
    input: z.object({ amount: PositiveAmount, reason }),
  },
  refund: {
    method: 'POST',
    path: '/c/:slug/payments/:id/receipts/:entryId/refunds',
    summary: 'Refund a card payment through its gateway, or record that an offline one was paid back',
    input: z.object({
      amount: PositiveAmount,
      reason,
      reference: optionalLine(100).optional(),
      method: OfflineMethod.optional().describe('How an offline payment went back. Left out, as it came.'),
      on: PlausibleDay.optional().describe('The day an offline payment went back. Left out, today.'),
    }),
  },
  reverse: {
    method: 'POST',
    path: '/c/:slug/payments/:id/receipts/:entryId/reversal',
    summary: 'Reverse an offline payment that was recorded by mistake',
    input: z.object({ reason }),
  },
});
