import {
  hasOptions,
  type FieldValue,
  type FieldValues,
  type FormattedField,
} from '@rollbook/contract/fields';
import { BUILT_IN_FIELDS, type Visibility } from '@rollbook/contract/profiles';
import { fieldsOf } from '#features/members';
import { prepared, type Reader } from '#platform';
import { maySee } from './access';
import type { Audience } from './tables';

const HIDDEN_AT_FIRST = ['email', 'phone', 'address'];

/** One field of one person's profile. */
export interface Entry {
  field: FormattedField;
  value: FieldValue | undefined;
  visibility: Visibility;
}

export const defaultVisibility = ({ id }: FormattedField): Visibility =>
  HIDDEN_AT_FIRST.includes(id) ? 'hidden' : 'members';

const readValues = prepared((db, { id }: { id: string }) =>
  db.selectFrom('profileValues').select(['fieldId', 'visibility', 'parts']).where('membershipId', '=', id),
);

/** All of them, hidden ones included. What someone filled in stays theirs when their category or the options change. */
export async function entriesOf(ctx: Reader, id: string, isOrganization: boolean): Promise<Entry[]> {
  const rows = new Map((await readValues(ctx, { id })).map((row) => [row.fieldId, row]));
  const notAsked = isOrganization ? 'employer' : 'contactPerson';
  return [...BUILT_IN_FIELDS, ...(await fieldsOf(ctx, 'profile'))]
    .map((field) => {
      const { parts, visibility = defaultVisibility(field) } = rows.get(field.id) ?? {};
      const chosen = hasOptions(field.kind) ? parts?.map(String) : undefined;
      return {
        field: chosen ? { ...field, options: [...new Set([...field.options, ...chosen])] } : field,
        value: field.kind === 'choices' ? chosen : parts?.[0],
        visibility,
      };
    })
    .filter(({ field, value }) => field.id !== notAsked || value !== undefined);
}

/** Pages, summaries, search words and filters are all made from what this lets through. */
export const shownTo = (audience: Audience, entries: Entry[]) =>
  entries.filter(({ value, visibility }) => value !== undefined && maySee(audience, visibility));

export const valuesOf = (entries: Entry[]): FieldValues =>
  Object.fromEntries(entries.map(({ field, value }) => [field.id, value]));

export const entryRowsOf = (membershipId: string, entries: Entry[]) =>
  entries
    .filter(({ field, value, visibility }) => value !== undefined || visibility !== defaultVisibility(field))
    .map(({ field, value, visibility }) => ({
      membershipId,
      fieldId: field.id,
      visibility,
      parts: value === undefined ? null : [value].flat(),
    }));
