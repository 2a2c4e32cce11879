import { hasOptions, holdsValuesOf } from '@rollbook/contract/fields';
import { conflict, invalid, type Reader } from '#platform';
import { changingField, deletingField } from '../facts';
import { spellPeople } from '../words';

async function countHolders({ db }: Reader, field: string, option?: string) {
  const { count } = await db
    .selectFrom('recordValues')
    .select((eb) => eb.fn.count<number>('membershipId').distinct().as('count'))
    .where((eb) => eb.and({ field, key: option }))
    .executeTakeFirstOrThrow();
  return count;
}

/** No change to a record field loses a value, or leaves one that the field could not hold. */
export const recordValueGuards = [
  changingField.handle(async (tx, { before, after }) => {
    if (!holdsValuesOf(after.kind, before.kind)) {
      const count = await countHolders(tx, before.id);
      if (count > 0)
        throw invalid({
          kind: `This is filled in for ${spellPeople(count)}, so its kind must stay. Add a new field instead.`,
        });
    }
    const dropped = hasOptions(before.kind)
      ? before.options.filter((option) => !after.options.includes(option))
      : [];
    for (const option of dropped) {
      const count = await countHolders(tx, before.id, option);
      if (count > 0)
        throw invalid({
          options: `“${option}” is chosen for ${spellPeople(count)}. Keep it until you have given them another, with “Fill a field” under Members.`,
        });
    }
  }),

  deletingField.handle(async (tx, { field, withValues }) => {
    const count = withValues ? 0 : await countHolders(tx, field.id);
    if (count > 0) throw conflict(`${field.label} is filled in for ${spellPeople(count)}.`);
  }),
];
