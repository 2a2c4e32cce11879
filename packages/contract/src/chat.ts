import { z } from 'zod';
import { Person } from './members';
import { operations } from './operation';
import { Created, Id, Instant, pageOf, PageInput, prose } from './schemas';

// Two people have one conversation, so each knows it by the other's membership id.

export const Message = z.object({
  id: Id,
  position: z.number(),
  mine: z.boolean(),
  text: z
    .string()
    .nullable()
    .describe('Null once a moderator has removed it, or its writer has deleted their account.'),
  createdAt: Instant,
});
export type Message = z.infer<typeof Message>;

const ConversationRow = z.object({
  id: Id,
  person: Person,
  last: Message.pick({ mine: true, text: true, createdAt: true }),
  unread: z.number(),
});
export type ConversationRow = z.infer<typeof ConversationRow>;

const Conversation = z.object({
  id: Id,
  person: Person,
  status: z.enum(['new', 'requested', 'accepted']),
  unread: z.number(),
  readUpTo: z.number().describe('The position of the last message that the other person has read.'),
  blocked: z.boolean().describe('Whether I have blocked them.'),
  cannotWrite: z.string().nullable().describe('Why a message would be refused.'),
  can: z.object({ answer: z.boolean() }),
});
export type Conversation = z.infer<typeof Conversation>;

export const ChatBox = z.object({ box: z.enum(['messages', 'requests']).default('messages') });

export const chatTopic = (membershipId: string) => `chat:${membershipId}`;

export const chat = operations('chat', {
  list: {
    method: 'GET',
    path: '/c/:slug/conversations',
    summary: 'My conversations, or the requests made to me, latest first',
    input: PageInput.extend(ChatBox.shape),
    output: pageOf(ConversationRow),
  },
  waiting: {
    method: 'GET',
    path: '/c/:slug/conversations/waiting',
    summary: 'How many conversations are unread, and how many requests unanswered',
    output: z.object({ messages: z.number(), requests: z.number() }),
  },
  get: {
    method: 'GET',
    path: '/c/:slug/conversations/:id',
    summary: 'How my conversation with a person stands',
    output: Conversation,
  },
  messages: {
    method: 'GET',
    path: '/c/:slug/conversations/:id/messages',
    summary: 'Its messages, newest first',
    input: PageInput,
    output: pageOf(Message),
  },
  send: {
    method: 'POST',
    path: '/c/:slug/conversations/:id/messages',
    summary: 'Send a message; the first to someone who is not a contact is a request',
    input: z.object({ text: prose(5000).min(1) }),
    output: Created,
    queued: true,
  },
  markRead: {
    method: 'POST',
    path: '/c/:slug/conversations/:id/read',
    summary: 'Say how far I have read',
    input: z.object({ position: z.int().min(0) }),
  },
  accept: { method: 'POST', path: '/c/:slug/conversations/:id/accept', summary: 'Accept a request' },
  decline: {
    method: 'POST',
    path: '/c/:slug/conversations/:id/decline',
    summary: 'Decline a request; its sender is not told',
  },
});
