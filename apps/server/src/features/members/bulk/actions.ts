import type { FieldValues } from '@rollbook/contract/fields';
import type { Input } from '@rollbook/contract/operation';
import type { roll } from '@rollbook/contract/roll';
import type { Member, Reader, Tx } from '#platform';
import { logActivities } from '../activity-log';
import { chooseChapter, moveToChapter } from '../commands/move-people';
import { hintAbout } from '../commands/save-membership';
import { fieldsOf } from '../fields/definitions';
import { checkGiven, saveValues } from '../fields/values';
import { bulkAction } from './bulk-action';

export const assigningChapter = bulkAction<{ chapterId: string | null }>('assign a chapter', {
  duty: 'membership',
  apply: (tx, people, { chapterId }) => moveToChapter(tx, people, chapterId),
});

export async function assignChapter(
  tx: Tx<Member>,
  { selection, chapterId }: Input<typeof roll.assignChapter>,
) {
  const nameOf = await chooseChapter(tx, chapterId);
  return assigningChapter.start(tx, `Assign to ${nameOf(chapterId) ?? 'no chapter'}`, selection, {
    chapterId,
  });
}

const check = async (ctx: Reader, given: FieldValues) =>
  checkGiven(await fieldsOf(ctx, 'record'), given, () => 'value');

export const fillingField = bulkAction<FieldValues>('fill a field', {
  duty: 'membership',
  async apply(tx, people, given) {
    const ids = people.filter(({ erased }) => !erased).map(({ id }) => id);
    const changed = await saveValues(tx, ids, await check(tx, given));
    await logActivities(tx, 'Details changed', changed);
    for (const { membershipId } of changed) hintAbout(tx, membershipId);
    return changed.length;
  },
});

export async function fillField(tx: Tx<Member>, { selection, fieldId, value }: Input<typeof roll.fillField>) {
  const given = { [fieldId]: value };
  const { fields } = await check(tx, given);
  return fillingField.start(tx, `Fill ${fields.map(({ label }) => label).join()}`, selection, given);
}
