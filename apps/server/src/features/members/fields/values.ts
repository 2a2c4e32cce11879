import {
  checkValues,
  valueInWords,
  type FieldDefinition,
  type FieldValue,
  type FieldValues,
} from '@rollbook/contract/fields';
import { conflict, insertAll, invalid, prepared, type Reader, type Tx } from '#platform';
import { changeOf, spellDay } from '../words';
import { keyOf } from './keys';

const readRows = prepared((db, { ids }: { ids: string[] }) =>
  db.selectFrom('recordValues').select(['membershipId', 'field', 'value']).where('membershipId', 'in', ids),
);

/** Reads these people's values of these record fields, and gives a way to look up each person's. */
export async function readValues(ctx: Reader, fields: FieldDefinition[], ids: string[]) {
  const rows = fields.length > 0 && ids.length > 0 ? await readRows(ctx, { ids }) : [];
  const byId = new Map(fields.map((field) => [field.id, field]));
  const held = new Map<string, FieldValues>(ids.map((id) => [id, {}]));
  for (const row of rows) {
    const [field, values] = [byId.get(row.field), held.get(row.membershipId)];
    if (field && values) values[field.id] = withText(field, row.value, values[field.id]);
  }
  return (membershipId: string): FieldValues => held.get(membershipId) ?? {};
}

/** Several choices have a row each, so they add to the `earlier` ones. */
function withText({ kind, options }: FieldDefinition, text: string, earlier: FieldValue = []): FieldValue {
  if (kind === 'choices')
    return options.filter((option) => option === text || (earlier as string[]).includes(option));
  if (kind === 'yesNo') return text === 'true';
  return kind === 'number' ? Number(text) : text;
}

export const valueRowsOf = (
  membershipId: string,
  { id, kind }: Pick<FieldDefinition, 'id' | 'kind'>,
  value?: FieldValue,
) =>
  [value ?? []].flat().map((one) => ({ membershipId, field: id, key: keyOf(kind, one), value: String(one) }));

/** Values for some fields. One of those fields with no value is to be emptied. */
interface Checked {
  fields: FieldDefinition[];
  values: FieldValues;
}

/** The values as they are kept, or a refusal. `placeOf` says beside which input a problem is shown. */
export function acceptValues(
  fields: FieldDefinition[],
  given: FieldValues,
  placeOf = (id: string) => `values.${id}`,
) {
  const { values, problems } = checkValues(fields, given);
  if (problems.length === 0) return values;
  throw invalid(Object.fromEntries(problems.map(([{ id }, message]) => [placeOf(id), message])));
}

/** Checks the fields that `given` names. */
export function checkGiven(
  all: FieldDefinition[],
  given: FieldValues,
  placeOf?: (id: string) => string,
): Checked {
  const fields = all.filter(({ id }) => Object.hasOwn(given, id));
  if (fields.length < Object.keys(given).length)
    throw conflict('One of these record fields no longer exists.');
  return { fields, values: acceptValues(fields, given, placeOf) };
}

/** Gives locked records these values, and says what that changed for each. */
export async function saveValues(tx: Tx, membershipIds: string[], { fields, values }: Checked) {
  const before = await readValues(tx, fields, membershipIds);
  const changed = membershipIds
    .map((membershipId) => {
      const held = before(membershipId);
      const changes = fields.flatMap((field) =>
        changeOf(field.label, valueInWords(field, held, spellDay), valueInWords(field, values, spellDay)),
      );
      return { membershipId, changes };
    })
    .filter(({ changes }) => changes.length > 0);
  if (changed.length === 0) return [];

  const ids = changed.map(({ membershipId }) => membershipId);
  await tx.db
    .deleteFrom('recordValues')
    .where('membershipId', 'in', ids)
    .where(
      'field',
      'in',
      fields.map(({ id }) => id),
    )
    .execute();
  const filled = fields.filter(({ id }) => Object.hasOwn(values, id));
  const rows = ids.flatMap((id) => filled.flatMap((field) => valueRowsOf(id, field, values[field.id])));
  await insertAll(tx.db, 'recordValues', rows);
  return changed;
}
