import { SETTINGS_TOPIC } from '@rollbook/contract/communities';
import { IN_ALL, MAX_KINDS, type Requirement } from '@rollbook/contract/credits';
import { revise } from '#features/communities';
import { listCategories } from '#features/members';
import { conflict, fold, found, newId, refuseNamesake, rowLimit, type Tx } from '#platform';
import { checkAwards, readKinds, requirementsOf } from '../kinds';
import { markingEveryone } from '../standings';

/** Revising also locks the community, so changes to the scheme take turns. */
async function changeKinds(tx: Tx, { id, name }: { id?: string; name?: string }) {
  await revise(tx);
  tx.hint(SETTINGS_TOPIC);
  const kinds = await readKinds(tx);
  if (id) found(kinds.find((kind) => kind.id === id));
  if (name) refuseNamesake('kind', { id: id ?? '', name }, kinds);
  return kinds;
}

export async function createKind(tx: Tx, { name }: { name: string }) {
  if ((await changeKinds(tx, { name })).length >= MAX_KINDS)
    throw conflict(`There can be at most ${MAX_KINDS} kinds of credit.`);
  const id = newId();
  await tx.db
    .insertInto('creditKinds')
    .values({ id, name, sortName: fold(name) })
    .execute();
  return { id };
}

export async function renameKind(tx: Tx, { id, name }: { id: string; name: string }) {
  await changeKinds(tx, { id, name });
  await tx.db
    .updateTable('creditKinds')
    .set({ name, sortName: fold(name) })
    .where('id', '=', id)
    .execute();
}

export async function removeKind(tx: Tx, { id }: { id: string }) {
  await changeKinds(tx, { id });
  for (const table of ['credits', 'creditClaims'] as const)
    if (
      await tx.db
        .selectFrom(table)
        .select('kindId')
        .where('kindId', '=', id)
        .limit(rowLimit(1))
        .executeTakeFirst()
    )
      throw conflict('Members have earned or claimed this kind, so it must stay. You can rename it.');
  if ((await requirementsOf(tx)).some(({ needs }) => needs.some(({ kindId }) => kindId === id)))
    throw conflict('A category needs this kind. Change its requirement first.');
  await tx.db.deleteFrom('creditKinds').where('id', '=', id).execute();
}

export async function setRequirement(tx: Tx, requirement: Requirement & { categoryId: string }) {
  const { categoryId, needs } = requirement;
  await changeKinds(tx, {});
  found((await listCategories(tx)).items.find(({ id }) => id === categoryId));
  await checkAwards(
    tx,
    needs.filter(({ kindId }) => kindId !== IN_ALL),
    'needs',
  );
  await tx.db.deleteFrom('creditRequirements').where('categoryId', '=', categoryId).execute();
  if (needs.length === 0) return;
  await tx.db.insertInto('creditRequirements').values(requirement).execute();
  await markingEveryone.enqueue(tx, { afterId: '' });
}

export async function setStatement({ db }: Tx, { statement }: { statement: string }) {
  await db
    .insertInto('accreditation')
    .values({ statement })
    .onConflict((existing) => existing.column('communityId').doUpdateSet({ statement }))
    .execute();
}
