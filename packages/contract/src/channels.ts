import { z } from 'zod';
import { operations } from './operation';
import { line } from './schemas';

export const Channel = z.enum(['push', 'email', 'messaging']);
export type Channel = z.infer<typeof Channel>;

export const CHANNELS: Record<Channel, { label: string }> = {
  push: { label: 'Push' },
  email: { label: 'E-mail' },
  messaging: { label: 'Messaging' },
};

/** What members choose between. Each notification is of one kind. */
export const KINDS = {
  announcements: { label: 'Announcements', hint: 'News from the office' },
  membership: { label: 'My membership', hint: 'Applications, verification and my standing' },
  payments: { label: 'Bills and receipts', hint: 'These are always e-mailed' },
  chat: { label: 'Chat', hint: 'Messages and requests' },
  comments: { label: 'Comments', hint: 'Mentions, and comments on what I wrote' },
  events: { label: 'Events', hint: 'Tickets, reminders and changes' },
  learning: { label: 'Learning', hint: 'Courses, certificates and credits' },
  work: { label: 'Work waiting for me', hint: 'Whatever I am asked to review' },
} as const;
export type Kind = keyof typeof KINDS;
export const Kind = z.enum(Object.keys(KINDS) as Kind[]);

/** Messaging is not among them, since people opt in to it. */
export const OptOutChannel = Channel.exclude(['messaging']);
export type OptOutChannel = z.infer<typeof OptOutChannel>;

const credential = line(1000).regex(/^[!-~]*$/, 'Copy this again: it holds no spaces or accents.');

export const MessagingAccount = z.discriminatedUnion('provider', [
  z.object({
    provider: z.literal('twilio'),
    accountSid: line().regex(/^AC[\da-f]{32}$/i, 'This starts with AC, and has 34 characters.'),
    authToken: credential,
    sender: line().regex(
      /^(\+\d{6,15}|\d{4,6}|MG[\da-f]{32})$/i,
      'Enter a number with no spaces, such as +15005550006, or the SID of a messaging service.',
    ),
  }),
  z.object({
    provider: z.literal('whatsapp'),
    sender: line().regex(/^\d+$/, 'Enter the ID that Meta shows under the number, in digits.'),
    accessToken: credential,
    appSecret: credential,
    template: line(512).regex(/^[a-z\d_]+$/, 'Use small letters, digits and underscores.'),
    language: line().regex(/^[a-z]{2,3}(_[A-Z]{2})?$/, 'Enter a code such as en or pt_BR.'),
  }),
]);
export type MessagingAccount = z.infer<typeof MessagingAccount>;

export const PROVIDERS = {
  twilio: { label: 'Twilio SMS', medium: 'SMS' },
  whatsapp: { label: 'WhatsApp Cloud', medium: 'WhatsApp' },
} as const;
const Provider = z.enum(['twilio', 'whatsapp']);

export const SetUp = z.record(Channel, z.boolean());

export const Preferences = z.object({
  kinds: z.array(
    z
      .object({ kind: Kind, push: z.boolean(), email: z.boolean().nullable() })
      .describe('`email` is null where there is no choice.'),
  ),
  showChatText: z.boolean(),
  messaging: z.object({ provider: Provider, number: z.string().nullable(), on: z.boolean() }).nullable(),
});
export type Preferences = z.infer<typeof Preferences>;

export const preferences = operations('preferences', {
  get: {
    method: 'GET',
    path: '/c/:slug/preferences',
    summary: 'What reaches me, and how',
    output: Preferences,
  },
  choose: {
    method: 'PUT',
    path: '/c/:slug/preferences/kinds',
    summary: 'Turn one kind of notification on or off in one channel',
    input: z.object({ kind: Kind, channel: OptOutChannel, on: z.boolean() }),
  },
  showChatText: {
    method: 'PUT',
    path: '/c/:slug/preferences/chat-text',
    summary: 'Whether a push quotes the chat message',
    input: z.object({ on: z.boolean() }),
  },
  optIn: {
    method: 'PUT',
    path: '/c/:slug/preferences/messaging',
    summary: 'Get announcements by SMS or WhatsApp at this number',
    input: z.object({ number: line(40) }),
  },
  optOut: {
    method: 'DELETE',
    path: '/c/:slug/preferences/messaging',
    summary: 'Stop announcements by SMS or WhatsApp, and forget the number',
  },
});

export const channels = operations('channels', {
  get: {
    method: 'GET',
    path: '/c/:slug/channels',
    summary: 'How push, e-mail and messaging are set up',
    output: z.object({
      setUp: SetUp,
      phones: z.object({ ios: z.boolean(), android: z.boolean() }),
      mailPerMinute: z.number().nullable(),
      gateway: z.object({ provider: Provider, sender: z.string() }).nullable(),
      webhook: z.object({ url: z.string(), verifyToken: z.string() }),
      can: z.object({ runServer: z.boolean() }),
    }),
  },
  connect: {
    method: 'PUT',
    path: '/c/:slug/channels/gateway',
    summary: 'Connect Twilio or WhatsApp Cloud. Its secrets are never shown again',
    input: z.object({ gateway: MessagingAccount }),
  },
  disconnect: { method: 'DELETE', path: '/c/:slug/channels/gateway', summary: 'Disconnect messaging' },
  test: {
    method: 'POST',
    path: '/c/:slug/channels/test',
    summary: 'Send a test to my devices, to my address, or to a number',
    input: z.object({ channel: Channel, number: line(40).optional() }),
  },
});
