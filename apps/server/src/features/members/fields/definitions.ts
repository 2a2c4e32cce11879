import {
  MAX_FIELDS,
  type FieldScope,
  type MemberField,
  type memberFields,
} from '@rollbook/contract/member-fields';
import type { Input } from '@rollbook/contract/operation';
import { BUILT_IN_FIELDS } from '@rollbook/contract/profiles';
import { conflict, fold, found, invalid, prepared, type Db, type Reader, type Tx } from '#platform';
import { lockCommunity } from '../commands/lock-community';
import { changingField, deletingField } from '../facts';

const selectFields = (db: Db) =>
  db.selectFrom('fields').select(['id', 'scope', 'label', 'hint', 'kind', 'required', 'options']);

const readFields = prepared((db, { scope }: { scope: FieldScope }) =>
  selectFields(db).where('scope', '=', scope).orderBy('position').orderBy('id'),
);

/** The community's own fields of one scope, in order. */
export const fieldsOf = (ctx: Reader, scope: FieldScope): Promise<MemberField[]> =>
  readFields(ctx, { scope });

export async function createField(tx: Tx, field: MemberField) {
  const fields = await lockFields(tx);
  if (fields.some(({ id }) => id === field.id)) throw invalid({ id: 'Another field has this id.' });
  if (fields.filter(({ scope }) => scope === field.scope).length >= MAX_FIELDS)
    throw conflict(`There can be at most ${MAX_FIELDS} ${field.scope} fields. Delete one first.`);
  refuseSameLabel(fields, field);
  const position = Math.max(0, ...fields.map((other) => other.position + 1));
  await tx.db
    .insertInto('fields')
    .values({ ...field, position })
    .execute();
}

export async function updateField(tx: Tx, { id, ...settings }: Input<typeof memberFields.update>) {
  const fields = await lockFields(tx);
  const before = found(fields.find((field) => field.id === id));
  const after = { ...before, ...settings };
  refuseSameLabel(fields, after);
  await changingField.publish(tx, { before, after });
  await tx.db.updateTable('fields').set(settings).where('id', '=', id).execute();
}

export async function reorderFields(tx: Tx, { ids }: { ids: string[] }) {
  await lockCommunity(tx);
  for (const [position, id] of ids.entries())
    await tx.db.updateTable('fields').set({ position }).where('id', '=', id).execute();
}

export async function deleteField(tx: Tx, { id, values }: Input<typeof memberFields.remove>) {
  const field = found((await lockFields(tx)).find((each) => each.id === id));
  await deletingField.publish(tx, { field, withValues: values === 'delete' });
  await tx.db.deleteFrom('fields').where('id', '=', id).execute();
}

async function lockFields(tx: Tx) {
  await lockCommunity(tx);
  return selectFields(tx.db).select('position').forUpdate().execute();
}

function refuseSameLabel(fields: MemberField[], { id, scope, label }: MemberField) {
  const builtIn = BUILT_IN_FIELDS.find((other) => other.id === id || fold(other.label) === fold(label));
  if (builtIn && scope === 'profile') throw invalid({ label: `Every profile already has ${builtIn.label}.` });
  if (fields.some((other) => other.id !== id && other.scope === scope && fold(other.label) === fold(label)))
    throw invalid({ label: `There is already a ${scope} field called ${label}.` });
}
