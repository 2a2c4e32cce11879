import { z } from 'zod';
import { Composition } from './announcements';
import { Channel } from './channels';
import { CommunitySettings } from './communities';
import { Awards } from './credits';
import { OfficeEvent, RegistrationStatus } from './event-summary';
import { Answers, Declaration, EventDetail, PartId, Question } from './events';
import { exportOf } from './exports';
import { Person } from './members';
import { Amount } from './money';
import { operations } from './operation';
import { Created, Email, Id, Instant, line, optionalLine, PageInput, pageOf, prose, Search } from './schemas';

export const EVENT_LIMITS = { days: 31, tickets: 20, codes: 50, questions: 20, badgesInAFile: 400 };
/** A longer event has its hours declared, unless its organizer chooses otherwise. */
export const HOURS_GRANTED_AT_THE_DOOR = 4;

const VenueTime = z.iso
  .datetime({ local: true, offset: true, error: 'Enter a date and time.', abort: true })
  .refine((time) => time >= '1900' && time < '3000', 'Enter a date between 1900 and 2999.')
  .describe('With no offset, as the clocks in `timeZone` show it.');

export const TicketKind = z.object({
  id: PartId,
  name: line(80),
  price: Amount,
  earlyPrice: Amount.nullable().default(null),
  forGuests: z
    .boolean()
    .default(false)
    .describe('Open to anyone who has no members’ ticket as cheap, whatever `categoryIds` says.'),
  categoryIds: z.array(Id).max(100).default([]).describe('Empty, it is for every member.'),
});
export type TicketKind = z.infer<typeof TicketKind>;
export const FREE_TICKET = TicketKind.parse({ id: 'member', name: 'Member', price: 0 });

export const DiscountCode = z.object({
  code: line(40).toUpperCase(),
  percent: z.int('Enter a whole number.').min(1).max(100),
  uses: z.int('Enter a whole number.').min(1).max(1_000_000).nullable().default(null),
});
export type DiscountCode = z.infer<typeof DiscountCode>;

const differIn =
  <Key extends string>(key: Key) =>
  (items: Record<Key, string>[]) =>
    new Set(items.map((item) => item[key])).size === items.length;

export const EventPlan = z.object({
  title: line(150),
  description: prose(10_000).default(''),
  timeZone: CommunitySettings.shape.timeZone.optional().describe('Left out, the community’s.'),
  startsAt: VenueTime,
  endsAt: VenueTime,
  isOnline: z.boolean().default(false),
  location: optionalLine(300).default(''),
  joinUrl: optionalLine(2000)
    .refine((url) => !url || z.httpUrl().safeParse(url).success, 'Enter a link that starts with https://.')
    .default(''),
  chapterId: Id.nullable().default(null),
  isPublic: z.boolean().default(false),
  capacity: z.int('Enter a whole number.').min(1).max(1_000_000).nullable().default(null),
  opensAt: VenueTime.nullable().default(null),
  closesAt: VenueTime.nullable().default(null),
  earlyUntil: VenueTime.nullable().default(null),
  refundUntil: VenueTime.nullable().default(null),
  tickets: z
    .array(TicketKind)
    .min(1, 'Add a kind of ticket.')
    .max(EVENT_LIMITS.tickets)
    .refine(differIn('id'), 'Two tickets have the same id.')
    .default([FREE_TICKET]),
  codes: z
    .array(DiscountCode)
    .max(EVENT_LIMITS.codes)
    .refine(differIn('code'), 'Two codes are the same.')
    .default([]),
  questions: z
    .array(Question)
    .max(EVENT_LIMITS.questions)
    .refine((all) => differIn('id')(all) && differIn('label')(all), 'Two questions are the same.')
    .default([]),
  credits: Awards.default([]),
  creditRule: z
    .enum(['by_length', 'at_check_in', 'declared'])
    .default('by_length')
    .describe(`\`by_length\` is \`declared\` for an event of over ${HOURS_GRANTED_AT_THE_DOOR} hours.`),
});
export type EventPlan = z.infer<typeof EventPlan>;

export const ManagedEvent = OfficeEvent.extend({
  plan: EventPlan,
  credits: EventDetail.shape.credits,
  publicUrl: z.string().nullable(),
  channels: z.array(Channel).describe('Those that are set up, for writing to its attendees.'),
  can: z.object({ cancel: z.boolean(), checkIn: z.boolean(), scan: z.boolean() }),
});
export type ManagedEvent = z.infer<typeof ManagedEvent>;

export const Attendee = z.object({
  id: Id,
  person: Person,
  email: z.string().nullable().describe('Of a guest. A member’s address is for the membership duty.'),
  status: RegistrationStatus,
  ticket: z.string(),
  price: z.number(),
  discountCode: z.string(),
  answers: Answers,
  registeredAt: Instant,
  checkedInAt: Instant.nullable(),
  can: z.object({ declare: z.boolean() }),
});
export type Attendee = z.infer<typeof Attendee>;

export const OfficeFilter = z.object({ when: z.enum(['upcoming', 'past']).default('upcoming') });
export const AttendeeFilter = z.object({
  q: Search.optional(),
  only: z.enum([...RegistrationStatus.options, 'checked_in']).optional(),
});

/** Someone on record, or the name of a new guest. */
export const Newcomer = z.object({
  membershipId: Id.optional(),
  name: optionalLine().default(''),
  email: z.union([z.literal(''), Email], 'Enter an e-mail address such as name@example.org.').default(''),
});
export type Newcomer = z.infer<typeof Newcomer>;

const ALL = '/c/:slug/organizing';
const ONE = `${ALL}/:id`;

export const organizing = operations('organizing', {
  list: {
    method: 'GET',
    path: ALL,
    summary: 'The events that I run, drafts included',
    input: PageInput.extend(OfficeFilter.shape),
    output: pageOf(OfficeEvent),
  },
  export: exportOf(ALL, OfficeFilter.shape),
  create: { method: 'POST', path: ALL, summary: 'Draft an event', input: EventPlan, output: Created },
  get: {
    method: 'GET',
    path: ONE,
    summary: 'An event’s figures and its plan',
    output: ManagedEvent,
  },
  update: {
    method: 'PUT',
    path: ONE,
    summary: 'Change an event. A new time or place is told to everyone who is registered or waiting',
    input: EventPlan,
  },
  remove: { method: 'DELETE', path: ONE, summary: 'Delete a draft' },
  copy: { method: 'POST', path: `${ONE}/copy`, summary: 'Copy an event as a draft', output: Created },
  publish: { method: 'POST', path: `${ONE}/publish`, summary: 'Publish a draft' },
  cancel: {
    method: 'POST',
    path: `${ONE}/cancel`,
    summary: 'Cancel an event and its bills, and tell everyone',
    input: z.object({ reason: line(500) }),
  },
  refunds: {
    method: 'GET',
    path: `${ONE}/refunds`,
    summary: 'The refunds that are owed for an event',
    input: PageInput,
    output: pageOf(z.object({ id: Id, number: z.number(), name: z.string(), amount: z.number() })),
  },
  attendees: {
    method: 'GET',
    path: `${ONE}/attendees`,
    summary: 'Who is registered or waiting, in the order in which they asked',
    input: PageInput.extend(AttendeeFilter.shape),
    output: pageOf(Attendee),
  },
  exportAttendees: exportOf(`${ONE}/attendees`, AttendeeFilter.shape),
  badges: {
    method: 'GET',
    path: `${ONE}/badges`,
    summary: `Name badges as a PDF, by name, in parts of ${EVENT_LIMITS.badgesInAFile}`,
    input: z.object({ part: z.coerce.number<number>().int().min(1).max(10_000).default(1) }),
    transfer: 'download',
  },
  add: {
    method: 'POST',
    path: `${ONE}/attendees`,
    summary: 'Add someone by hand, whether or not registration is open',
    input: Newcomer.extend({
      as: z.enum(['free', 'speaker', 'ticket']).default('free'),
      ticketId: Id.optional(),
    }),
    output: z.object({ membershipId: Id, status: RegistrationStatus }),
  },
  withdraw: {
    method: 'DELETE',
    path: `${ONE}/attendees/:membershipId`,
    summary: 'Cancel someone’s registration and its bill',
  },
  declare: {
    method: 'POST',
    path: `${ONE}/attendees/:membershipId/hours`,
    summary: 'Declare the hours that someone attended, in their place',
    input: Declaration,
  },
  write: {
    method: 'POST',
    path: `${ONE}/messages`,
    summary: 'Send an announcement to those who have a seat',
    input: Composition,
    output: Created,
  },
});
