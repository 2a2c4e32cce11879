import type { Input } from '@rollbook/contract/operation';
import type { roll } from '@rollbook/contract/roll';
import {
  conflict,
  fold,
  found,
  newId,
  reachOf,
  refuseNamesake,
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
  refuseNamesake('list', { id, name }, items);
  if (!replacesId && items.length >= MAX_LISTS)
    throw conflict(`There can be at most ${MAX_LISTS} lists. Delete one first.`);

  const list = { name, sortName: fold(name), view };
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
