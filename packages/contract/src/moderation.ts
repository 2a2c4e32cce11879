import { z } from 'zod';
import { Picture } from './files';
import { Person } from './members';
import { operations } from './operation';
import { Id, Instant, PageInput, pageOf, prose, Search } from './schemas';

export const ReportKind = z.enum(['post', 'comment', 'question', 'answer', 'message', 'person']);
export type ReportKind = z.infer<typeof ReportKind>;

const Decision = z.object({
  remove: z.boolean().default(false),
  muteDays: z.int().min(0).max(365).default(0),
  reason: prose(1000).min(1),
});
export type Decision = z.infer<typeof Decision>;

export const Report = z.object({
  id: Id,
  kind: ReportKind,
  author: Person,
  excerpt: z.string().describe('As it read when it was reported.'),
  images: z.array(Picture),
  link: z.string().nullable(),
  reporter: z.string(),
  reason: z.string(),
  at: Instant,
  decision: Decision.extend({ by: z.string(), at: Instant }).nullable(),
  mutedUntil: Instant.nullable(),
  can: z.object({ remove: z.boolean() }),
});
export type Report = z.infer<typeof Report>;

const BannedWords = z.object({
  words: prose(20_000).describe('One word or phrase a line. A final `*` takes in longer words.'),
});

export const ReportFilter = z.object({ status: z.enum(['open', 'decided']).default('open') });
export const reportsTopic = 'reports';

export const moderation = operations('moderation', {
  people: {
    method: 'GET',
    path: '/c/:slug/people',
    summary: 'People whom I can mention or write to, by name',
    input: PageInput.extend({ q: Search.default('') }),
    output: pageOf(Person),
  },
  blocked: {
    method: 'GET',
    path: '/c/:slug/blocks',
    summary: 'The people whom I have blocked',
    output: pageOf(Person),
  },
  block: { method: 'PUT', path: '/c/:slug/blocks/:id', summary: 'Block a person; they are not told' },
  unblock: { method: 'DELETE', path: '/c/:slug/blocks/:id', summary: 'Unblock a person' },
  report: {
    method: 'POST',
    path: '/c/:slug/reports',
    summary: 'Report a post, a comment, a message or a person',
    input: z.object({ kind: ReportKind, targetId: Id, reason: prose(1000).min(1) }),
  },
  queue: {
    method: 'GET',
    path: '/c/:slug/reports',
    summary: 'Open reports, oldest first, or decided ones, newest first',
    input: PageInput.extend(ReportFilter.shape),
    output: pageOf(Report),
  },
  decide: {
    method: 'POST',
    path: '/c/:slug/reports/:id/decision',
    summary: 'Remove what was reported, mute its author, or with neither dismiss the report',
    input: Decision,
  },
  unmute: { method: 'DELETE', path: '/c/:slug/mutes/:id', summary: "End a person's mute early" },
  bannedWords: {
    method: 'GET',
    path: '/c/:slug/banned-words',
    summary: 'The words that nobody may post',
    output: BannedWords,
  },
  banWords: {
    method: 'PUT',
    path: '/c/:slug/banned-words',
    summary: 'Replace the words that nobody may post. What is posted already stays',
    input: BannedWords,
  },
});
