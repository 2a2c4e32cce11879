import { threadTopic, type comments } from '@rollbook/contract/comments';
import type { Input } from '@rollbook/contract/operation';
import { checkMaySay } from '#features/moderation';
import { conflict, forbidden, newId, type Member, type Tx } from '#platform';
import { addToTally } from '../tallies';
import { tellMentioned, tellReaders } from '../tell-readers';
import { openComment, openThread } from '../threads';
import { dropComment } from './drop-comments';

export async function addComment(tx: Tx<Member>, { text, ...target }: Input<typeof comments.add>) {
  await checkMaySay(tx, { text });
  const thread = await openThread(tx, target);
  if (thread.closedBecause) throw conflict(thread.closedBecause);
  const id = newId();
  await tx.db
    .insertInto('comments')
    .values({
      id,
      text,
      targetKind: target.kind,
      targetId: target.id,
      authorId: tx.actor.membership.id,
      edited: false,
      createdAt: tx.now,
    })
    .execute();
  await addToTally(tx, target.id, { commentCount: 1 });
  tx.hint(threadTopic(target), id);
  tx.hint(thread.topic, target.id);

  await tellMentioned(tx, thread, text);
  if (thread.authorId && !text.includes(thread.authorId)) {
    await tellReaders(tx, [thread.authorId], thread, {
      type: 'comment.added',
      burst: 'new comments',
      deed: `commented on your ${target.kind}`,
    });
  }
  return { id };
}

export async function editComment(tx: Tx<Member>, { id, text }: Input<typeof comments.edit>) {
  await checkMaySay(tx, { text });
  const { comment, target, thread } = await openOwnComment(tx, id);
  await tx.db.updateTable('comments').set({ text, edited: true }).where('id', '=', id).execute();
  tx.hint(threadTopic(target), id);
  await tellMentioned(tx, thread, text, comment.text);
}

export async function removeComment(tx: Tx<Member>, { id }: { id: string }) {
  const { target, thread } = await openOwnComment(tx, id);
  await dropComment(tx, id);
  tx.hint(thread.topic, target.id);
}

async function openOwnComment(tx: Tx<Member>, id: string) {
  const opened = await openComment(tx, id);
  if (opened.comment.authorId !== tx.actor.membership.id)
    throw forbidden('Only its author can change a comment.');
  return opened;
}
