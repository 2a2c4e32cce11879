import { feed, type Post } from '@rollbook/contract/feed';
import type { Picture } from '@rollbook/contract/files';
import { asStored, asTyped, type Typed } from '@/features/comments/typing';

/** Either already on the server, or kept on this device under `key`. */
export interface DraftImage {
  key: string;
  name: string;
  alt: string;
  uploaded?: Picture;
}

export interface PostDraft extends Typed {
  spaceId: string | undefined;
  images: DraftImage[];
  poll: { options: string[]; closesAt: string } | null;
}

export const blankDraft = (spaceId: string | undefined): PostDraft => ({
  spaceId,
  text: '',
  mentions: [],
  images: [],
  poll: null,
});

export const draftOf = ({ space, images, poll, ...post }: Post): PostDraft => ({
  ...asTyped(post),
  spaceId: space.id,
  images: images.map(({ alt, ...uploaded }) => ({ key: uploaded.id, name: '', alt, uploaded })),
  poll: poll && { closesAt: poll.closesAt, options: poll.options.map(({ text }) => text) },
});

export const contentOf = (draft: PostDraft) => ({
  text: asStored(draft),
  poll: draft.poll,
  images: draft.images.map(({ key, alt }) => ({ id: key, alt })),
});

/** What the server would object to, by field. A post may wait for hours, so this is asked before it is queued. */
export function problemsWith(draft: PostDraft, { isNew }: { isNew: boolean }): Record<string, string> {
  const issues = feed.post.input.safeParse(contentOf(draft)).error?.issues ?? [];
  const problems = Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
  if (!draft.spaceId) problems.spaceId = 'Choose where to post.';
  if (isNew && draft.poll && Date.parse(draft.poll.closesAt) <= Date.now())
    problems['poll.closesAt'] = 'Choose a closing date that is still to come.';
  return problems;
}
