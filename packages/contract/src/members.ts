import { z } from 'zod';
import { FieldValues } from './fields';
import { Picture } from './files';
import { FieldConditions } from './member-fields';
import { operations } from './operation';
import { MemberStatus, Role } from './roles';
import { CalendarDate, Created, Id, Instant, Named, PageInput, pageOf, prose, Search } from './schemas';

/** How a person appears to others: an author line, an approver, a name in a list. */
export const Person = z.object({
  id: Id,
  name: z.string(),
  photo: Picture.nullable(),
  role: Role,
  category: z.string().nullable(),
  chapter: z.string().nullable(),
});
export type Person = z.infer<typeof Person>;

/** A person with their place on the roll: for themselves, the office and the door. */
export const Standing = Person.extend({
  number: z.string().nullable(),
  status: MemberStatus,
  joinedOn: CalendarDate.nullable(),
  expiresAt: CalendarDate.nullable().describe('The last day that counts. Null for life, or with no term.'),
});
export type Standing = z.infer<typeof Standing>;

export const RollEntry = Standing.extend({
  email: z.string().nullable(),
  departure: z.enum(['resigned', 'left', 'died']).nullable(),
  can: z.object({ suspend: z.boolean(), reinstate: z.boolean() }),
});
export type RollEntry = z.infer<typeof RollEntry>;

export const ListedMember = RollEntry.extend({
  phone: z.string().nullable(),
  address: z.string().nullable(),
  hasAccount: z.boolean(),
  values: FieldValues,
});
export type ListedMember = z.infer<typeof ListedMember>;

export const Note = z.object({ id: Id, text: z.string(), author: z.string(), at: Instant });
export type Note = z.infer<typeof Note>;

export const Change = z.object({ field: z.string(), from: z.string().nullable(), to: z.string().nullable() });
export type Change = z.infer<typeof Change>;

export const Activity = z.object({
  id: Id,
  action: z.string(),
  detail: z.string().nullable(),
  changes: z.array(Change),
  actor: z.string().nullable(),
  at: Instant,
});
export type Activity = z.infer<typeof Activity>;

export const NO_CHAPTER = 'none';

/** A feature that adds a key here judges it through the server's `filterCriteria` slot. */
export const MemberFilter = z.object({
  q: Search.optional(),
  status: MemberStatus.optional(),
  categoryId: Id.optional(),
  chapterId: Id.optional().describe(`\`${NO_CHAPTER}\` finds those in no chapter.`),
  expiresFrom: CalendarDate.optional(),
  expiresTo: CalendarDate.optional(),
  expiresWithin: z.coerce
    .number<number>()
    .int()
    .min(-3660)
    .max(3660)
    .optional()
    .describe('Between today and this many days on or, below zero, back.'),
  account: z.enum(['not_invited', 'invited', 'signed_in']).optional(),
  address: z.enum(['known', 'missing']).optional().describe('Whether the record has an e-mail address.'),
  credits: z
    .enum(['met', 'on_track', 'short'])
    .optional()
    .describe('Active members, by this cycle’s requirement.'),
  owes: z.enum(['unpaid', 'overdue']).optional().describe('Those who have such a bill.'),
  eventId: Id.optional().describe('Those who have a seat at this event, and its speakers.'),
  risk: z
    .enum(['may_leave'])
    .optional()
    .describe('Active members whose term ends soon, and who have not taken part.'),
  fields: FieldConditions.optional(),
});
export type MemberFilter = z.infer<typeof MemberFilter>;

export const MAX_SELECTED = 5000;

/** People picked one by one, or everyone who matches. It is strict, since a misspelt key would select the whole roll. */
export const Selection = z.union([
  z.strictObject({ ids: z.array(Id).min(1).max(MAX_SELECTED) }),
  z.strictObject({
    filter: z.strictObject(MemberFilter.shape),
    except: z.array(Id).max(MAX_SELECTED).optional(),
  }),
]);
export type Selection = z.infer<typeof Selection>;

export const MemberOrder = z.object({
  sort: z
    .enum(['name', 'joined', 'expiry'])
    .optional()
    .describe('Left out: by name, or in a search by best match.'),
  direction: z.enum(['asc', 'desc']).optional(),
});

export const memberTopics = {
  roll: 'roll',
  /** Anything about one person that their own screens show. */
  member: (id: string) => `member:${id}`,
};

export const members = operations('members', {
  list: {
    method: 'GET',
    path: '/c/:slug/members',
    summary: 'The roll, for the office',
    input: PageInput.extend({ ...MemberFilter.shape, ...MemberOrder.shape }),
    output: pageOf(ListedMember),
  },
  get: {
    method: 'GET',
    path: '/c/:slug/members/:id',
    summary: "One person's entry on the roll",
    output: RollEntry,
  },
  suspend: {
    method: 'POST',
    path: '/c/:slug/members/:id/suspend',
    summary: 'Suspend someone, from their next request on',
    input: z.object({ reason: prose(500).default('') }),
  },
  reinstate: {
    method: 'POST',
    path: '/c/:slug/members/:id/reinstate',
    summary: 'Lift a suspension',
  },
  activity: {
    method: 'GET',
    path: '/c/:slug/members/:id/activity',
    summary: "A person's activity log, newest first",
    input: PageInput,
    output: pageOf(Activity),
  },
  notes: {
    method: 'GET',
    path: '/c/:slug/members/:id/notes',
    summary: "The office's notes on a person, newest first",
    input: PageInput,
    output: pageOf(Note),
  },
  addNote: {
    method: 'POST',
    path: '/c/:slug/members/:id/notes',
    summary: 'Add a note that the person never sees',
    input: z.object({ text: prose().min(1) }),
    output: Created,
  },
  chapters: {
    method: 'GET',
    path: '/c/:slug/chapters',
    summary: "A community's chapters",
    output: pageOf(Named),
  },
  categories: {
    method: 'GET',
    path: '/c/:slug/categories',
    summary: "A community's categories of membership",
    output: pageOf(Named.extend({ description: z.string(), forOrganizations: z.boolean() })),
  },
});
