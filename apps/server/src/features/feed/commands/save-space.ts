import { feedTopics, type feed } from '@rollbook/contract/feed';
import type { Input } from '@rollbook/contract/operation';
import { revise } from '#features/communities';
import { conflict, newId, refuseNamesake, rowLimit, type Member, type Tx } from '#platform';
import { emptySpace } from '../jobs';
import { allSpaces, openSpace } from '../spaces';

/** An app listens to each space that it shows, and a socket has room for only so many topics. */
const MAX_SPACES = 150;

export async function createSpace(tx: Tx, input: Input<typeof feed.createSpace>) {
  const space = { ...input, id: newId(), deleted: false };
  const spaces = await lockSpaces(tx);
  if (spaces.length >= MAX_SPACES) throw conflict(`A community has at most ${MAX_SPACES} spaces.`);
  refuseNamesake('space', space, spaces);
  await tx.db.insertInto('spaces').values(space).execute();
  return { id: space.id };
}

export async function updateSpace(tx: Tx<Member>, { id, ...changes }: Input<typeof feed.updateSpace>) {
  await openSpace(tx, id);
  refuseNamesake('space', { id, ...changes }, await lockSpaces(tx));
  await tx.db.updateTable('spaces').set(changes).where('id', '=', id).execute();
}

export async function deleteSpace(tx: Tx<Member>, { id, withPosts }: Input<typeof feed.deleteSpace>) {
  const { name } = await openSpace(tx, id);
  await lockSpaces(tx);
  const hasPosts = await tx.db
    .selectFrom('posts')
    .select('id')
    .where('spaceId', '=', id)
    .limit(rowLimit(1))
    .executeTakeFirst();
  if (hasPosts && !withPosts)
    throw conflict(`${name} has posts. Close it to all but staff, or delete it with its posts.`);
  await tx.db.updateTable('spaces').set({ deleted: true }).where('id', '=', id).execute();
  await emptySpace.enqueue(tx, { id });
}

/** Revising makes changes take turns, and has each server read the spaces again. */
async function lockSpaces(tx: Tx) {
  await revise(tx);
  tx.hint(feedTopics.spaces);
  return allSpaces(tx, {});
}
