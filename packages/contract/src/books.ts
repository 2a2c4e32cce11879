import { z } from 'zod';
import { exportOf } from './exports';
import { Tax } from './money';
import { operations } from './operation';
import { Bill, Method } from './payments';
import {
  CalendarDate,
  Id,
  Instant,
  line,
  optionalLine,
  pageOf,
  PageInput,
  PlausibleDay,
  prose,
} from './schemas';

export const GatewayName = z.enum(['stripe', 'razorpay']);
export type GatewayName = z.infer<typeof GatewayName>;

const key = line(300).regex(/^[!-~]*$/, 'Paste the key alone, with no spaces.');

export const GatewayKeys = z
  .object({
    name: GatewayName,
    keyId: key.or(z.literal('')).default('').describe('Razorpay’s key id.'),
    secretKey: key,
    webhookSecret: line(300),
  })
  .refine(({ name, keyId }) => name !== 'razorpay' || keyId, { path: ['keyId'], error: 'This is required.' });
export type GatewayKeys = z.infer<typeof GatewayKeys>;

export const Account = z.enum([
  'dues',
  'course',
  'event',
  'other',
  'card',
  'bank',
  'cash',
  'tax',
  'receivable',
]);
export type Account = z.infer<typeof Account>;

export const MoneySettings = z.object({
  address: prose(300),
  taxName: line(20),
  taxNumber: optionalLine(60),
  tax: Tax.describe('On courses and tickets, and what a one-off bill starts with.'),
  howToPay: prose(600),
  basis: z.enum(['cash', 'accrual']),
  accounts: z.record(Account, z.object({ code: line(10), name: line(100) })),
  xeroTaxRate: line(60),
});
export type MoneySettings = z.infer<typeof MoneySettings>;

export const BookSettings = MoneySettings.extend({
  today: CalendarDate,
  closedThrough: CalendarDate.nullable(),
  gateway: z.object({ name: GatewayName, keyEnding: z.string() }).nullable(),
  webhookUrls: z.record(GatewayName, z.string()),
});
export type BookSettings = z.infer<typeof BookSettings>;

const Period = z
  .object({ from: PlausibleDay, to: PlausibleDay })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The period ends before it starts.' });

/** Days past the due date at which each band after "not yet due" begins. */
export const AGE_BANDS = [1, 31, 61, 91];

export const books = operations('books', {
  settings: {
    method: 'GET',
    path: '/c/:slug/books',
    summary: 'The settings for bills, the journal and the gateway. Keys are never shown',
    output: BookSettings,
  },
  saveSettings: {
    method: 'PATCH',
    path: '/c/:slug/books',
    summary: 'Change the settings. Bills that exist stay as they were issued',
    input: MoneySettings.partial(),
  },
  connectGateway: {
    method: 'PUT',
    path: '/c/:slug/books/gateway',
    summary: 'Take cards through a gateway. The keys are checked with it first',
    input: GatewayKeys,
  },
  checkGateway: {
    method: 'POST',
    path: '/c/:slug/books/gateway/check',
    summary: 'Ask the gateway whether the saved keys still work',
  },
  disconnectGateway: {
    method: 'DELETE',
    path: '/c/:slug/books/gateway',
    summary: 'Stop taking cards. Earlier payments can still be refunded',
  },
  close: {
    method: 'PUT',
    path: '/c/:slug/books/closing',
    summary: 'Close the books through a past day. Only an owner may move that day back',
    input: z.object({ through: PlausibleDay }),
  },

  ageing: {
    method: 'GET',
    path: '/c/:slug/books/ageing',
    summary: 'What was owed at the end of a day, by how long it was overdue',
    input: z.object({ on: PlausibleDay }),
    output: z.object({ bands: z.array(z.object({ bills: z.number(), owed: z.number() })) }),
  },
  debts: {
    method: 'GET',
    path: '/c/:slug/books/debts',
    summary: 'Who owed what at the end of a day, the oldest debt first',
    input: PageInput.extend({ on: PlausibleDay }),
    output: pageOf(Bill.extend({ owed: z.number(), daysOverdue: z.number() })),
  },
  takings: {
    method: 'GET',
    path: '/c/:slug/books/takings',
    summary: 'Receipts and refunds by day and method',
    input: Period,
    output: pageOf(
      z.object({ on: CalendarDate, method: Method, received: z.number(), refunded: z.number() }),
    ),
  },
  movements: {
    method: 'GET',
    path: '/c/:slug/books/movements',
    summary: 'The receipts and refunds of a period',
    input: Period.safeExtend({ ...PageInput.shape, method: Method.optional() }),
    output: pageOf(
      z.object({
        id: Id,
        on: CalendarDate,
        method: Method,
        reference: z.string().nullable(),
        received: z.number().describe('Below zero for money that went out.'),
        bill: Bill,
      }),
    ),
  },
  exportDebts: exportOf('/c/:slug/books/debts', { on: PlausibleDay }),
  exportMovements: exportOf('/c/:slug/books/movements', Period.shape),
  journal: {
    method: 'GET',
    path: '/c/:slug/books/journal',
    summary: 'A balanced journal as CSV',
    input: Period.safeExtend({ format: z.enum(['quickbooks', 'xero']) }),
    transfer: 'download',
  },

  strays: {
    method: 'GET',
    path: '/c/:slug/books/strays',
    summary: 'Money that the gateway took in this community’s name, and that fits no bill',
    output: pageOf(
      z.object({
        id: z.string(),
        amount: z.number(),
        currency: z.string(),
        problem: z.string(),
        at: Instant,
      }),
    ),
  },
  dismissStray: {
    method: 'DELETE',
    path: '/c/:slug/books/strays/:id',
    summary: 'Mark such money as dealt with',
  },
});
