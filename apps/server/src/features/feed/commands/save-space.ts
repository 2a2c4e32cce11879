import { feedTopics, type feed } from '@rollbook/contract/feed';
import type { Input } from '@rollbook/contract/operation';
import { revise } from '#features/communities';
import { conflict, fold, invalid, newId, rowLimit, type Member, type Tx } from '#platform';
import { emptySpace } from '../jobs';
import { allSpaces, openSpace } from '../spaces';

/** An app listens to each space that it shows, and a socket has room for only so many topics. */
const MAX_SPACES = 150;

export async function createSpace(tx: Tx, input: Input<typeof feed.createSpace>) {
  const space = { ...input, id: newId(), deleted: false };
  if ((await othersThan(tx, space)).length >= MAX_SPACES)
    throw conflict(`A community has at most ${MAX_SPACES} spaces.`);
  await tx.db.insertInto('spaces').values(space).execute();
  await announceChange(tx);
  return { id: space.id };
}

export async function updateSpace(tx: Tx<Member>, { id, ...changes }: Input<typeof feed.updateSpace>) {
  await openSpace(tx, id);
  await othersThan(tx, { id, ...changes });
  await tx.db.updateTable('spaces').set(changes).where('id', '=', id).execute();
  await announceChange(tx);
}

export async function deleteSpace(tx: Tx<Member>, { id, withPosts }: Input<typeof feed.deleteSpace>) {
  const { name } = await openSpace(tx, id);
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
  await announceChange(tx);
}

/** Refuses a name that one of them has. */
async function othersThan(tx: Tx, { id, name }: { id: string; name: string }) {
  const others = (await allSpaces(tx, {})).filter((space) => space.id !== id);
  if (others.some((space) => fold(space.name) === fold(name)))
    throw invalid({ name: `There is already a space called ${name}.` });
  return others;
}

async function announceChange(tx: Tx) {
  await revise(tx);
  tx.hint(feedTopics.spaces);
}
