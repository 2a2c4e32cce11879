import type { Audience } from '@rollbook/contract/audience';
import type { Target } from '@rollbook/contract/comments';
import { found, slot, type Member, type Reader } from '#platform';

/** Where something was said. */
export interface Setting {
  /** "a post in General" */
  description: string;
  path: string[];
  audience: Audience;
  /** Where not all of the audience may read it: those of some people who may. */
  narrow?: (ids: string[]) => Promise<string[]>;
}

export interface Thread extends Setting {
  authorId: string | null;
  /** Told the thread's id whenever its counts change. */
  topic: string;
  /** Why it takes no more comments. */
  closedBecause?: string | undefined;
}

/** What can be commented on and reacted to. `open` refuses unless the actor may read it. */
export const commentable = slot<{ kind: string; open: (ctx: Reader<Member>, id: string) => Promise<Thread> }>(
  'commentable',
);

export const openThread = (ctx: Reader<Member>, { kind, id }: Target) =>
  found(ctx.provided(commentable).find((known) => known.kind === kind)).open(ctx, id);

/** Loads and authorizes in one step. */
export async function openComment(ctx: Reader<Member>, id: string) {
  const comment = found(
    await ctx.db.selectFrom('comments').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  const target = { kind: comment.targetKind, id: comment.targetId };
  return { comment, target, thread: await openThread(ctx, target) };
}
