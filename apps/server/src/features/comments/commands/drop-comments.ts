import { threadTopic } from '@rollbook/contract/comments';
import type { Tx } from '#platform';
import { addToTally } from '../tallies';

export async function dropComment(tx: Tx, id: string) {
  const target = await tx.db
    .deleteFrom('comments')
    .where('id', '=', id)
    .returning(['targetKind as kind', 'targetId as id'])
    .executeTakeFirst();
  if (!target) return;
  await dropThreads(tx, [id]);
  await addToTally(tx, target.id, { commentCount: -1 });
  tx.hint(threadTopic(target), id);
}

/** For whoever deletes things that could be commented on: deletes all that was said about them. */
export async function dropThreads({ db }: Tx, targetIds: string[]) {
  const theirComments = db.selectFrom('comments').select('id').where('comments.targetId', 'in', targetIds);
  for (const table of ['reactions', 'tallies'] as const) {
    for (const ids of [targetIds, theirComments])
      await db.deleteFrom(table).where('targetId', 'in', ids).execute();
  }
  await db.deleteFrom('comments').where('targetId', 'in', targetIds).execute();
}
