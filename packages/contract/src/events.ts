import { z } from 'zod';
import { Awards } from './credits';
import { EventStatus, EventSummary, RegistrationStatus } from './event-summary';
import { operations } from './operation';
import { Email, Id, Instant, line, optionalLine, pageOf, PageInput, prose } from './schemas';

export const eventTopic = (id: string) => `event:${id}`;
export const publicEventPath = (slug: string, id: string) => `/event/${slug}/${id}`;
export const ticketPath = (slug: string, { id, key }: { id: string; key: string }) =>
  `/ticket/${slug}/${id}?key=${key}`;

export { EventStatus };
export const EventTab = z.enum(['upcoming', 'mine', 'past']);

/** Names a ticket kind or a question within its event. Whoever writes the event makes it up. */
export const PartId = z.string().regex(/^[a-z][\w-]{0,39}$/, 'Use a letter, then letters or digits.');
export const Question = z.object({ id: PartId, label: line(), required: z.boolean().default(false) });
export type Question = z.infer<typeof Question>;
export const Answers = z.array(z.object({ question: z.string(), answer: z.string() }));
export type Answers = z.infer<typeof Answers>;

export const EventDetail = EventSummary.omit({ myStatus: true }).extend({
  status: EventStatus,
  description: z.string(),
  joinUrl: z.string().nullable().describe('Only for those who are registered.'),
  calendarUrl: z.string().nullable(),
  closesAt: Instant,
  earlyUntil: Instant.nullable(),
  refundUntil: Instant,
  tickets: z
    .array(z.object({ id: Id, name: z.string(), price: z.number(), isEarly: z.boolean() }))
    .describe('Those open to the caller, at today’s prices.'),
  takesCodes: z.boolean(),
  questions: z.array(Question),
  credits: z.array(z.object({ kindId: Id, kind: z.string(), hours: z.number() })),
  declaresHours: z.boolean(),
  closedBecause: z.string().nullable().describe('Why the caller cannot register.'),
  registration: z
    .object({
      status: RegistrationStatus,
      place: z.number().nullable().describe('On the waitlist, from 1. A guest is not told.'),
      ticket: z.string(),
      answers: Answers,
      code: z.string().nullable().describe('What the ticket’s QR code holds.'),
      billId: Id.nullable(),
      heldUntil: Instant.nullable(),
      checkedInAt: Instant.nullable(),
    })
    .nullable(),
  can: z.object({ register: z.boolean(), cancel: z.boolean(), declare: z.boolean(), manage: z.boolean() }),
});
export type EventDetail = z.infer<typeof EventDetail>;

export const Request = z.object({
  ticketId: Id.optional().describe('Left out, the cheapest that is open to the caller.'),
  code: optionalLine(40).default('').describe('A discount code.'),
  answers: z.record(PartId, prose(500).optional()).default({}).describe('By the id of the question.'),
});
export type Request = z.infer<typeof Request>;

export const Declaration = z.object({
  credits: Awards.refine((awards) => awards.length > 0, 'Enter the hours that you attended.'),
});

export const events = operations('events', {
  list: {
    method: 'GET',
    path: '/c/:slug/events',
    summary: 'The events that I may see',
    input: PageInput.extend({ tab: EventTab.default('upcoming') }),
    output: pageOf(EventSummary),
  },
  get: {
    method: 'GET',
    path: '/c/:slug/events/:id',
    summary: 'An event, with my registration',
    output: EventDetail,
  },
  calendar: {
    method: 'GET',
    path: '/c/:slug/events/:id/calendar',
    summary: 'An event as a calendar file',
    transfer: 'download',
    takesPass: 'lasting',
  },
  register: {
    method: 'POST',
    path: '/c/:slug/events/:id/registration',
    summary: 'Take a seat or, when there is none, join the waitlist',
    input: Request,
    output: z.object({ status: RegistrationStatus, billId: Id.nullable() }),
  },
  cancel: {
    method: 'DELETE',
    path: '/c/:slug/events/:id/registration',
    summary: 'Give up my seat, or my place on the waitlist',
  },
  declare: {
    method: 'POST',
    path: '/c/:slug/events/:id/hours',
    summary: 'Declare the hours that I attended, once',
    input: Declaration,
  },
});

const Key = z.object({ key: z.string().max(64).describe('From the ticket’s link.') });

/** For people who are not signed in. */
export const guests = operations('guests', {
  event: {
    method: 'GET',
    path: '/c/:slug/public-events/:id',
    summary: 'An event that has a public page',
    output: EventDetail,
  },
  register: {
    method: 'POST',
    path: '/c/:slug/public-events/:id/registration',
    summary: 'Register as a guest. A repeat has its ticket mailed again or, with no mail server, is refused',
    input: Request.extend({ name: line(), email: Email }),
    output: z.object({
      id: Id.nullable(),
      key: z.string().nullable().describe('Both are null where mail is set up, since the ticket is mailed.'),
    }),
  },
  ticket: {
    method: 'GET',
    path: '/c/:slug/tickets/:id',
    summary: 'A guest’s ticket, with its event',
    input: Key,
    output: z.object({ name: z.string(), payUrl: z.string().nullable(), event: EventDetail }),
  },
  calendar: {
    method: 'GET',
    path: '/c/:slug/tickets/:id/calendar',
    summary: 'A ticket’s event as a calendar file',
    input: Key,
    transfer: 'download',
  },
  cancel: { method: 'POST', path: '/c/:slug/tickets/:id/cancel', summary: 'Give up a ticket', input: Key },
  declare: {
    method: 'POST',
    path: '/c/:slug/tickets/:id/hours',
    summary: 'Declare the hours that a ticket’s holder attended, once',
    input: Declaration.extend(Key.shape),
  },
});
