import { z } from 'zod';
import { Channel, SetUp } from './channels';
import { exportOf } from './exports';
import { Document } from './files';
import { Person } from './members';
import { operations } from './operation';
import { markdown, RichText } from './rich-text';
import { MemberStatus } from './roles';
import { Created, Id, Instant, line, Moment, Named, PageInput, pageOf, Search } from './schemas';

/** Stands for the reader's name, in the title and the body. */
export const NAME_MARK = '{name}';
export const MAX_ATTACHMENTS = 5;

/** Someone must fit every part. An empty part fits everyone. It is strict, since a misspelt key would reach them all. */
export const AnnouncementAudience = z.strictObject({
  statuses: z.array(MemberStatus).max(MemberStatus.options.length).default([]),
  chapterIds: z.array(Id).max(100).default([]),
  categoryIds: z.array(Id).max(100).default([]),
  listId: Id.nullable().default(null),
});
export type AnnouncementAudience = z.infer<typeof AnnouncementAudience>;

const ChosenChannels = z
  .array(Channel)
  .max(Channel.options.length)
  .describe('Every announcement also appears in the app.');

/** What any feature that writes to a group of people asks for. */
export const Composition = z.object({ title: line(150), body: markdown().min(1), channels: ChosenChannels });
export type Composition = z.infer<typeof Composition>;

export const DeliveryState = z.enum(['queued', 'sent', 'delivered', 'failed', 'skipped']);
export type DeliveryState = z.infer<typeof DeliveryState>;

const Counts = z
  .record(DeliveryState, z.number())
  .describe('`sent` becomes `delivered` or `failed` if a messaging gateway reports so.');
export type DeliveryCounts = z.infer<typeof Counts>;

export const Communication = z.object({
  id: Id,
  title: z.string(),
  status: z.enum(['draft', 'scheduled', 'sending', 'sent', 'cancelled']),
  channels: z.array(Channel),
  author: z.string(),
  audienceName: z.string().nullable(),
  sendAt: Instant.nullable(),
  sentAt: Instant.nullable(),
  recipients: z.number(),
  deliveryCounts: Counts,
  byChannel: z.array(z.object({ channel: Channel, counts: Counts })),
  problem: z.string().nullable().describe('Why it did not go out.'),
});
export type Communication = z.infer<typeof Communication>;

export const CommunicationDetails = Communication.extend({
  body: z.string(),
  audience: AnnouncementAudience,
  attachments: z.array(Document),
  preview: z
    .object({ title: z.string(), content: RichText, excerpt: z.string() })
    .describe("With the caller's own name merged in."),
  can: z.object({ edit: z.boolean(), cancel: z.boolean() }),
});
export type CommunicationDetails = z.infer<typeof CommunicationDetails>;

export const CommunicationFilter = z.object({
  box: z.enum(['sent', 'scheduled', 'draft']).default('sent'),
  channel: Channel.optional(),
});

export const Reach = z.object({
  people: z.number(),
  channels: z.array(
    z.object({
      channel: Channel,
      reached: z.number(),
      missed: z.array(z.object({ reason: z.string(), count: z.number() })),
    }),
  ),
});
export type Reach = z.infer<typeof Reach>;

export const Delivery = z.object({
  id: Id,
  person: Person,
  state: DeliveryState,
  reason: z.string().nullable(),
  tries: z.number(),
});
export type Delivery = z.infer<typeof Delivery>;

export const DeliveryFilter = z.object({
  channel: Channel.default('email'),
  state: DeliveryState.optional(),
  q: Search.optional(),
});

export const COMMUNICATIONS_TOPIC = 'communications';

export const announcements = operations('announcements', {
  list: {
    method: 'GET',
    path: '/c/:slug/announcements',
    summary: 'The announcements that were sent to me, newest first',
    input: PageInput,
    output: pageOf(
      z.object({ id: Id, title: z.string(), excerpt: z.string(), sentAt: Instant, read: z.boolean() }),
    ),
  },
  get: {
    method: 'GET',
    path: '/c/:slug/announcements/:id',
    summary: 'One announcement that was sent to me',
    output: z.object({
      id: Id,
      title: z.string(),
      content: RichText,
      attachments: z.array(Document),
      sentAt: Instant,
      read: z.boolean(),
    }),
  },
});

export const communications = operations('communications', {
  list: {
    method: 'GET',
    path: '/c/:slug/communications',
    summary: "The office's announcements, newest first. A chapter's officer has their own",
    input: PageInput.extend(CommunicationFilter.shape),
    output: pageOf(Communication),
  },
  choices: {
    method: 'GET',
    path: '/c/:slug/communications/choices',
    summary: 'The channels, chapters, categories and lists that the caller can choose',
    output: z.object({
      setUp: SetUp,
      chapters: z.array(Named),
      categories: z.array(Named),
      lists: z.array(Named),
    }),
  },
  reach: {
    method: 'POST',
    path: '/c/:slug/communications/reach',
    summary: 'How many of an audience each channel would reach, and why not the rest',
    input: z.object({ audience: AnnouncementAudience }),
    output: Reach,
  },
  create: {
    method: 'POST',
    path: '/c/:slug/communications',
    summary: 'Start a draft. With no audience it is for active members',
    input: Composition.extend({
      body: markdown().default(''),
      channels: ChosenChannels.optional(),
      audience: AnnouncementAudience.prefault({ statuses: ['active'] }),
    }),
    output: Created,
  },
  get: {
    method: 'GET',
    path: '/c/:slug/communications/:id',
    summary: 'One announcement, with its preview and its counts',
    output: CommunicationDetails,
  },
  save: {
    method: 'PUT',
    path: '/c/:slug/communications/:id',
    summary: 'Change a draft',
    input: Composition.extend({ body: markdown(), audience: AnnouncementAudience }),
  },
  remove: { method: 'DELETE', path: '/c/:slug/communications/:id', summary: 'Delete a draft' },
  attach: {
    method: 'POST',
    path: '/c/:slug/communications/:id/attachments',
    summary: 'Attach a file to a draft',
    transfer: 'upload',
    output: Created,
  },
  detach: {
    method: 'DELETE',
    path: '/c/:slug/communications/:id/attachments/:fileId',
    summary: 'Take a file off a draft',
  },
  test: {
    method: 'POST',
    path: '/c/:slug/communications/:id/test',
    summary: 'Send it to myself alone, by each of its channels',
    output: z.object({ results: z.array(z.object({ channel: Channel, problem: z.string().nullable() })) }),
  },
  send: {
    method: 'POST',
    path: '/c/:slug/communications/:id/send',
    summary: 'Send a draft now, or at `sendAt`',
    input: z.object({ sendAt: Moment.optional() }),
  },
  cancel: {
    method: 'POST',
    path: '/c/:slug/communications/:id/cancel',
    summary: 'Make a scheduled announcement a draft again, or stop one that is going out',
  },
  deliveries: {
    method: 'GET',
    path: '/c/:slug/communications/:id/deliveries',
    summary: "Each recipient's result in one channel",
    input: PageInput.extend(DeliveryFilter.shape),
    output: pageOf(Delivery),
  },
  exportDeliveries: exportOf('/c/:slug/communications/:id/deliveries', DeliveryFilter.shape),
});
