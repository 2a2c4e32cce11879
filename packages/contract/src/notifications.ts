import { z } from 'zod';
import { operations } from './operation';
import { Id, Instant, pageOf, PageInput } from './schemas';

export const Notification = z.object({
  id: Id,
  type: z.string(),
  title: z.string(),
  body: z.string(),
  deepLink: z.string(),
  read: z.boolean(),
  at: Instant,
});
export type Notification = z.infer<typeof Notification>;

export const inboxTopic = (membershipId: string) => `inbox:${membershipId}`;

/** The bell stops counting here. */
export const MAX_UNREAD = 100;

export const notifications = operations('notifications', {
  list: {
    method: 'GET',
    path: '/c/:slug/notifications',
    summary: 'My notifications, newest first',
    input: PageInput,
    output: pageOf(Notification),
  },
  unread: {
    method: 'GET',
    path: '/c/:slug/notifications/unread',
    summary: `How many I have not read, up to ${MAX_UNREAD}`,
    output: z.object({ count: z.number() }),
  },
  markRead: {
    method: 'POST',
    path: '/c/:slug/notifications/read',
    summary: 'Mark one notification as read or, with no id, all of them',
    input: z.object({ id: Id.optional() }),
  },
});
