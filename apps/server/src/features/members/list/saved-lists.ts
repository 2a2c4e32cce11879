import type { Input } from '@rollbook/contract/operation';
import type { roll } from '@rollbook/contract/roll';
import {
  conflict,
  fold,
  found,
  invalid,
  newId,
  reachOf,
  wholeList,
  type Member,
  type Reader,
  type Tx,
} from '#platform';
import { lockCommunity } from '../commands/lock-community';
import { criteriaOf } from './filter';

const MAX_LISTS = 200;

/** The office shares its lists. A filter can hold a name, so a chapter's officer has only those they saved. */
export async function listSavedLists({ db, actor: { membership } }: Reader<Member>) {
  return wholeList(
    await db
      .selectFrom('savedLists')
      .selectAll()
      .$if(reachOf(membership, 'membership') !== 'everywhere', (all) =>
        all.where('membershipId', '=', membership.id),
      )
      .orderBy('sortName')
      .execute(),
  );
}

export async function saveList(tx: Tx<Member>, { name, view, replacesId }: Input<typeof roll.saveList>) {
  await criteriaOf(tx, view);
  await lockCommunity(tx);
  const { items } = await listSavedLists(tx);
  const id = replacesId ? found(items.find((list) => list.id === replacesId)).id : newId();
  const others = items.filter((list) => list.id !== id);
  const list = { name, sortName: fold(name), view };
  if (others.some(({ sortName }) => sortName === list.sortName))
    throw invalid({ name: `There is already a list called ${name}.` });
  if (others.length >= MAX_LISTS)
    throw conflict(`There can be at most ${MAX_LISTS} lists. Delete one first.`);

  await tx.db
    .insertInto('savedLists')
    .values({ ...list, id, membershipId: tx.actor.membership.id })
    .onConflict((existing) => existing.columns(['communityId', 'id']).doUpdateSet(list))
    .execute();
  return { id };
}

export async function deleteList(tx: Tx<Member>, { id }: { id: string }) {
  found((await listSavedLists(tx)).items.find((list) => list.id === id));
  await tx.db.deleteFrom('savedLists').where('id', '=', id).execute();
}
