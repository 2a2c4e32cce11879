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

/** For news that went to too many people to hint each. */
export const EVERY_INBOX = 'inboxes';

/** What a push carries beside its words. */
export interface PushData {
  type: string;
  deepLink: string;
  communityId: string;
}

export const ANDROID_CHANNEL = 'default';

const Device = z.discriminatedUnion('service', [
  z.object({ service: z.literal('apns'), token: z.hex().min(64).max(400) }),
  z.object({ service: z.literal('fcm'), token: z.string().regex(/^[\w:.-]{20,1000}$/) }),
  z.object({
    service: z.literal('web'),
    token: z
      .string()
      .regex(/^[!-~]{1,2000}$/)
      .describe("The subscription's endpoint."),
    keys: z.object({ p256dh: z.base64url().length(87), auth: z.base64url().length(22) }),
  }),
]);
export type Device = z.infer<typeof Device>;
export type PushService = Device['service'];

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
    summary: 'Mark as read one notification, those that open one screen, or all',
    input: z.object({ id: Id.optional(), deepLink: z.string().max(500).optional() }),
  },
  webPushKey: {
    method: 'GET',
    path: '/push/key',
    summary: 'The key that a browser subscribes with',
    output: z.object({ publicKey: z.string() }),
  },
  registerDevice: {
    method: 'PUT',
    path: '/push/device',
    summary: 'Send my pushes to this device, until this sign-in ends',
    input: z.object({ device: Device }),
  },
});
