import { threadTopic, type comments, type ReactionKind } from '@rollbook/contract/comments';
import type { Input } from '@rollbook/contract/operation';
import { prepared, type Member, type Tx } from '#platform';
import { addToTally } from '../tallies';
import { openComment, openThread } from '../threads';

type Key = Record<'targetId' | 'reactorId', string>;

const takeBack = prepared((db, key: Key) =>
  db
    .deleteFrom('reactions')
    .where((eb) => eb.and(key))
    .returning('reaction'),
);
const give = prepared((db, row: Key & { reaction: ReactionKind; givenOn: string }) =>
  db
    .insertInto('reactions')
    .values(row)
    .onConflict((existing) => existing.doNothing())
    .returning('reaction'),
);

export async function react(tx: Tx<Member>, { reaction, ...target }: Input<typeof comments.react>) {
  const topic =
    target.kind === 'comment'
      ? threadTopic((await openComment(tx, target.id)).target)
      : (await openThread(tx, target)).topic;
  const key = { targetId: target.id, reactorId: tx.actor.membership.id };

  // Counted from what each statement really did, so two requests at once cannot count twice.
  const [old] = await takeBack(tx, key);
  const [given] = reaction ? await give(tx, { ...key, reaction, givenOn: tx.today }) : [];
  if (old?.reaction === given?.reaction) return;
  await addToTally(tx, target.id, {
    ...(old && { [old.reaction]: -1 }),
    ...(given && { [given.reaction]: 1 }),
  });
  tx.hint(topic, target.id);
}
