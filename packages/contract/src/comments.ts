import { z } from 'zod';
import { Person } from './members';
import { textWithMentions } from './mentions';
import { operations } from './operation';
import { Created, Id, Instant, Named, pageOf, PageInput } from './schemas';

export const ReactionKind = z.enum(['like', 'love', 'insight', 'celebrate', 'support']);
export type ReactionKind = z.infer<typeof ReactionKind>;

/** What posts and comments have in common. */
export const Writing = z.object({
  id: Id,
  author: Person,
  text: z.string(),
  mentions: z.array(Named),
  createdAt: Instant,
  edited: z.boolean(),
  reactionCounts: z.object({
    like: z.number(),
    love: z.number(),
    insight: z.number(),
    celebrate: z.number(),
    support: z.number(),
  }),
  myReaction: ReactionKind.nullable(),
});
export type Writing = z.infer<typeof Writing>;

export const Comment = Writing.extend({ can: z.object({ change: z.boolean() }) });
export type Comment = z.infer<typeof Comment>;

export const CommentInput = z.object({ text: textWithMentions(5000).min(1) });

/** What is commented on or reacted to, such as `{ kind: 'post', id }`. */
export interface Target {
  kind: string;
  id: string;
}

export const threadTopic = ({ kind, id }: Target) => `thread:${kind}/${id}`;

export const comments = operations('comments', {
  list: {
    method: 'GET',
    path: '/c/:slug/threads/:kind/:id',
    summary: 'The comments on something, newest first',
    input: PageInput,
    output: pageOf(Comment),
  },
  add: {
    method: 'POST',
    path: '/c/:slug/threads/:kind/:id',
    summary: 'Comment on something',
    input: CommentInput,
    output: Created,
  },
  edit: { method: 'PUT', path: '/c/:slug/comments/:id', summary: 'Change my comment', input: CommentInput },
  remove: { method: 'DELETE', path: '/c/:slug/comments/:id', summary: 'Delete my comment' },
  react: {
    method: 'PUT',
    path: '/c/:slug/reactions/:kind/:id',
    summary: 'Set, change or take back my reaction to something, or to a comment',
    input: z.object({ reaction: ReactionKind.nullable() }),
  },
});
