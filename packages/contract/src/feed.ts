import { z } from 'zod';
import { Audience, EVERYONE } from './audience';
import { Writing } from './comments';
import { Picture } from './files';
import { textWithMentions } from './mentions';
import { operations } from './operation';
import {
  Created,
  Id,
  Instant,
  line,
  Moment,
  Named,
  optionalLine,
  PageInput,
  pageOf,
  Search,
} from './schemas';

export const POST_LIMITS = { characters: 10_000, images: 10, fewestOptions: 2, mostOptions: 6 };

const SpaceInput = z.object({
  name: line(80),
  description: optionalLine(300).default(''),
  audience: Audience.default(EVERYONE),
  staffPostsOnly: z.boolean().default(false),
});

export const Space = Named.extend({
  description: z.string(),
  audience: Audience,
  staffPostsOnly: z.boolean(),
  can: z.object({ post: z.boolean() }),
});
export type Space = z.infer<typeof Space>;

const PollInput = z.object({
  options: z
    .array(line(120))
    .min(POST_LIMITS.fewestOptions)
    .max(POST_LIMITS.mostOptions)
    .refine((options) => new Set(options).size === options.length, 'Make each option different.'),
  closesAt: Moment,
});

const PostContent = z
  .object({
    text: textWithMentions(POST_LIMITS.characters),
    images: z
      .array(z.object({ id: Id, alt: optionalLine(500).default('') }))
      .max(POST_LIMITS.images)
      .default([]),
    poll: PollInput.nullable().default(null),
  })
  .refine(({ text, images, poll }) => text || (images.length > 0 && !poll), {
    path: ['text'],
    error: 'Write something first.',
  });
export type PostContent = z.infer<typeof PostContent>;

export const Post = Writing.extend({
  space: Named,
  images: z.array(Picture.extend({ alt: z.string() })),
  poll: z
    .object({
      options: z.array(z.object({ text: z.string(), votes: z.number() })),
      closesAt: Instant,
      closed: z.boolean(),
      myVote: z.number().nullable(),
    })
    .nullable(),
  commentCount: z.number(),
  pinned: z.boolean(),
  can: z.object({ change: z.boolean(), pin: z.boolean() }),
});
export type Post = z.infer<typeof Post>;

export const feedTopics = { spaces: 'spaces', space: (id: string) => `space:${id}` };

export const FeedFilter = z.object({ spaceId: Id.optional(), q: Search.optional() });

export const feed = operations('feed', {
  spaces: {
    method: 'GET',
    path: '/c/:slug/spaces',
    summary: 'The spaces that I may read',
    output: pageOf(Space),
  },
  createSpace: {
    method: 'POST',
    path: '/c/:slug/spaces',
    summary: 'Create a space',
    input: SpaceInput,
    output: Created,
  },
  updateSpace: { method: 'PUT', path: '/c/:slug/spaces/:id', summary: 'Change a space', input: SpaceInput },
  deleteSpace: {
    method: 'DELETE',
    path: '/c/:slug/spaces/:id',
    summary: 'Delete a space; one that has posts only with `withPosts`',
    input: z.object({ withPosts: z.literal('true').optional() }),
  },
  list: {
    method: 'GET',
    path: '/c/:slug/feed',
    summary: 'The posts of all my spaces or of one, newest first',
    input: PageInput.extend({ ...FeedFilter.shape, pinned: z.literal('true').optional() }),
    output: pageOf(Post),
  },
  get: { method: 'GET', path: '/c/:slug/feed/:id', summary: 'One post', output: Post },
  uploadImage: {
    method: 'POST',
    path: '/c/:slug/feed/images',
    summary: 'Upload an image for a post, to be used within a week',
    transfer: 'upload',
    output: Created,
  },
  post: {
    method: 'POST',
    path: '/c/:slug/spaces/:spaceId/posts',
    summary: 'Publish a post',
    input: PostContent,
    output: Created,
    queued: true,
  },
  edit: { method: 'PUT', path: '/c/:slug/feed/:id', summary: 'Change my post', input: PostContent },
  remove: { method: 'DELETE', path: '/c/:slug/feed/:id', summary: 'Delete my post, with its comments' },
  pin: {
    method: 'PUT',
    path: '/c/:slug/feed/:id/pin',
    summary: 'Pin or unpin a post',
    input: z.object({ pinned: z.boolean() }),
  },
  vote: {
    method: 'PUT',
    path: '/c/:slug/feed/:id/vote',
    summary: 'Cast or change my vote',
    input: z.object({ option: z.int().min(0) }),
  },
});
