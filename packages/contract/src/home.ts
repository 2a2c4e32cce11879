import { z } from 'zod';
import { User } from './accounts';
import { ApplicationStatus } from './applications';
import { Community } from './communities';
import { Renewal } from './dues';
import { EventSummary } from './event-summary';
import { Post } from './feed';
import { Standing } from './members';
import { LearningNews } from './next-step';
import { operations } from './operation';
import { Instant } from './schemas';
import { VerificationStatus } from './verification';

export const home = operations('home', {
  me: {
    method: 'GET',
    path: '/me',
    summary: 'My account and my memberships',
    output: z.object({
      user: User,
      memberships: z.array(Standing.extend({ community: Community })),
      restoreWaits: z.literal(true).optional().describe('I am the operator, and have a restore to confirm.'),
    }),
  },
  visit: {
    method: 'GET',
    path: '/c/:slug',
    summary: 'A community, my place in it, and what I may do there',
    output: z.object({
      community: Community,
      membership: Standing.nullable(),
      verification: VerificationStatus.nullable(),
      mutedUntil: Instant.nullable().describe('Until then I may not post, comment or chat.'),
      needsTwoStep: z.boolean().describe('My duties are on hold until I set up two-step sign-in.'),
      can: z.array(z.string()).describe('The ids of the operations whose access rule admits the caller.'),
    }),
  },
  get: {
    method: 'GET',
    path: '/c/:slug/home',
    summary: 'Everything on my Home screen, in one request',
    output: z.object({
      membership: Standing,
      renewal: Renewal.nullable(),
      debt: z
        .object({ bills: z.number(), owed: z.number(), oldestId: z.string(), isOverdue: z.boolean() })
        .nullable()
        .describe('My unpaid bills, apart from that of `renewal`.'),
      posts: z.array(Post),
      learning: LearningNews,
      events: z.array(EventSummary),
      application: z.object({ status: z.enum(['not_started', ...ApplicationStatus.options]) }).nullable(),
    }),
  },
});
