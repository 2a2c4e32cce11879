import type { Input } from '@rollbook/contract/operation';
import { videoTopics, type videos } from '@rollbook/contract/videos';
import { revise } from '#features/communities';
import { conflict, found, newId, refuseNamesake, rowLimit, type Tx } from '#platform';
import { allSpaces } from '../spaces';

const MAX_SPACES = 150;

export async function createVideoSpace(tx: Tx, input: Input<typeof videos.createSpace>) {
  const space = { ...input, id: newId() };
  const spaces = await lockSpaces(tx);
  if (spaces.length >= MAX_SPACES) throw conflict(`A community has at most ${MAX_SPACES} video spaces.`);
  refuseNamesake('video space', space, spaces);
  await tx.db.insertInto('videoSpaces').values(space).execute();
  return { id: space.id };
}

export async function updateSpace(tx: Tx, { id, ...changes }: Input<typeof videos.updateSpace>) {
  const spaces = await lockSpaces(tx);
  refuseNamesake('video space', { ...found(spaces.find((space) => space.id === id)), ...changes }, spaces);
  await tx.db.updateTable('videoSpaces').set(changes).where('id', '=', id).execute();
}

export async function deleteSpace(tx: Tx, { id }: { id: string }) {
  const { name } = found((await lockSpaces(tx)).find((space) => space.id === id));
  if (
    await tx.db
      .selectFrom('videos')
      .select('id')
      .where('spaceId', '=', id)
      .limit(rowLimit(1))
      .executeTakeFirst()
  )
    throw conflict(`${name} holds videos. Move or delete them first.`);
  await tx.db.deleteFrom('videoSpaces').where('id', '=', id).execute();
}

/** Revising makes changes take turns, and has each server read the spaces again. */
async function lockSpaces(tx: Tx) {
  await revise(tx);
  tx.hint(videoTopics.spaces);
  return allSpaces(tx);
}
