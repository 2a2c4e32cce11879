import type { Input } from '@rollbook/contract/operation';
import type { Admission, records } from '@rollbook/contract/records';
import { conflict, invalid, rowLimit, wholeList, type Member, type Reader, type Tx } from '#platform';
import { logActivity } from '../activity-log';
import { admitMember } from '../commands/admit-member';
import { chooseCategory, chooseChapter } from '../commands/move-people';
import { createMembership, updateMembership } from '../commands/save-membership';
import { fieldsOf } from '../fields/definitions';
import { checkGiven, saveValues } from '../fields/values';
import { selectNamesakes } from '../list/search';
import { presentRollEntry } from '../present';
import { selectRoll } from '../queries';
import { claimNumber } from '../set-up/numbering';
import { spellDay } from '../words';
import { lockRecord } from './details';

const LOOKALIKES_SHOWN = 5;

export async function findLookalikes(ctx: Reader<Member>, { name, email }: Input<typeof records.lookalikes>) {
  const namesakes = selectNamesakes(ctx, name);
  const ids = email
    ? namesakes.unionAll(ctx.db.selectFrom('memberships').select('id').where('email', '=', email))
    : namesakes;
  const rows = await selectRoll(ctx)
    .where('memberships.id', 'in', ids)
    .limit(rowLimit(LOOKALIKES_SHOWN))
    .execute();
  return wholeList(rows.map((row) => presentRollEntry(ctx, row)));
}

export async function addPerson(tx: Tx<Member>, input: Input<typeof records.add>) {
  const { name, email, phone, address, chapterId, admission } = input;
  await chooseChapter(tx, chapterId);
  // What the office must know about a member, it need not know about a guest.
  const fields = (await fieldsOf(tx, 'record')).map((field) =>
    admission ? field : { ...field, required: false },
  );
  const values = checkGiven(fields, {
    ...Object.fromEntries(fields.map(({ id }) => [id, ''])),
    ...input.values,
  });
  const [lookalike] = input.isSomeoneElse ? [] : (await findLookalikes(tx, input)).items;
  if (lookalike)
    throw conflict(
      `${lookalike.name} is already on record with this name or e-mail address. Open that record, or confirm that this is someone else.`,
    );

  const id = await createMembership(tx, {
    name,
    chapterId,
    email: email || null,
    phone: phone || null,
    address: address || null,
  });
  await saveValues(tx, [id], values);
  await logActivity(tx, id, 'Added by hand');
  if (admission) await admitByHand(tx, { id, admission });
  return { id };
}

export async function admitByHand(tx: Tx<Member>, { id, admission }: { id: string; admission: Admission }) {
  const { number, joinedOn = tx.today, ...term } = admission;
  const { expiresOn } = await lockRecord(tx, id, 'admit');
  await chooseCategory(tx, term.categoryId, 'admission.categoryId');
  if (joinedOn > tx.today) throw invalid({ 'admission.joinedOn': 'Choose today or an earlier day.' });
  if (term.startsOn > tx.today) throw invalid({ 'admission.startsOn': 'Choose today or an earlier day.' });
  if (term.endsOn && term.endsOn <= expiresOn)
    throw invalid({
      'admission.endsOn': `Choose a day after ${spellDay(expiresOn)}, when their last term ended.`,
    });

  if (number) {
    await claimNumber(tx, id, number, 'admission.number');
    await updateMembership(tx, id, { number });
  }
  await admitMember(tx, id, term, joinedOn);
}
