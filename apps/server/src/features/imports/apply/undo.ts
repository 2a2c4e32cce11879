import { takeBackCredits } from '#features/credits';
import { withdrawCarriedBills } from '#features/dues';
import { CARRIED_OVER } from '#features/payments';
import { deleteMemberships, followTerms, logActivity, saveValues, updateMembership } from '#features/members';
import { groupBy, insertAll, type Member, type Tx } from '#platform';
import { readKnown, type Known } from '../records';
import { surroundingsOf, type Surroundings } from '../surroundings';
import { lockPeople, type Step } from './apply';
import { IMPORTED, type Before, type Stored } from './write-people';

export const KEPT = {
  signedIn: 'Kept, since they have signed in.',
  paid: 'Kept, since they have paid or been billed.',
  edited: 'Kept, since their record has been worked on.',
  inUse: 'Kept, since other records now refer to them.',
  numbered: 'Their balance stays, since a later bill has been issued and bill numbers have no gaps.',
  partly: 'What has changed since the import is left as it is.',
};
const HARMLESS = ['Invited', 'Invitation withdrawn', 'Import undone'];

export const keep = ({ db }: Tx, { round, position }: Step, keptBecause: string) =>
  db
    .updateTable('importRows')
    .set({ keptBecause })
    .where((eb) => eb.and({ round, position }))
    .execute();

/** Takes back what these rows did, and says how many people it left, wholly or in part. */
export async function undoRows(tx: Tx<Member>, all: Step[]) {
  const rows = all.filter(({ outcome, before }) => outcome === 'created' || before);
  const around = await surroundingsOf(tx, tx.actor);
  const records = new Map(
    (await readKnown(tx, around, await lockPeople(tx, rows))).map((known) => [known.id, known]),
  );
  const people = rows.flatMap((row) => {
    const known = records.get(row.membershipId ?? '');
    return known ? { row, known } : [];
  });
  const created = people.filter(({ row }) => !row.before);
  const reasons = await reasonsToKeep(tx, created);

  const billed = people.filter(
    ({ row, known }) => known.hasCarriedBalance && !reasons.has(known.id) && row.before?.isBilled !== false,
  );
  for (const { membershipId, isUsed } of await withdrawCarriedBills(
    tx,
    billed.map(({ known }) => known.id),
  ))
    reasons.set(membershipId, isUsed ? KEPT.paid : KEPT.numbered);

  const credited = people.filter(
    ({ row, known }) => known.hasCarriedCredits && (row.before?.isCredited ?? !reasons.has(known.id)),
  );
  await takeBackCredits(
    tx,
    CARRIED_OVER,
    credited.map(({ known }) => known.id),
  );
  await deleteMemberships(
    tx,
    created.map(({ known }) => known.id).filter((id) => !reasons.has(id)),
  );
  for (const { row, known } of people) {
    if (row.before && !(await restore(tx, around, known, row.before))) reasons.set(known.id, KEPT.partly);
    const reason = reasons.get(known.id);
    if (reason) await keep(tx, row, reason);
  }
  return reasons.size;
}

async function reasonsToKeep({ db }: Tx, people: { row: Step; known: Known }[]) {
  const reasons = new Map<string, string>();
  if (people.length === 0) return reasons;
  const ids = people.map(({ known }) => known.id);
  const log = await db
    .selectFrom('activityLog')
    .select(['membershipId', 'action'])
    .where('membershipId', 'in', ids)
    .execute();
  const logs = groupBy(log, ({ membershipId }) => membershipId);
  for (const { row, known } of people) {
    const actions = logs.get(known.id)?.map(({ action }) => action) ?? [];
    const count = (wanted: string) => actions.filter((action) => action === wanted).length;
    const isEdited =
      actions.some((action) => action !== IMPORTED && !HARMLESS.includes(action)) ||
      count(IMPORTED) - count('Import undone') > 1 ||
      known.notes.length > (row.person?.notes?.length ?? 0) ||
      (known.optOuts.length > 0 && !row.person?.optedOut);
    const reason =
      (known.userId && KEPT.signedIn) ??
      (count('Payment') + count('Billed') > 0 ? KEPT.paid : isEdited && KEPT.edited);
    if (reason) reasons.set(known.id, reason);
  }
  return reasons;
}

/** Puts back each thing that is still as the import left it, and says whether that was all of them. */
async function restore(tx: Tx, { fields, categories, chapters }: Surroundings, known: Known, before: Before) {
  const { db } = tx;
  const { id } = known;
  const { was, became, valuesWere, valuesBecame, termsAdded, termsWere, noteIds, optOutsAdded } = before;
  const exists = (named: string | null | undefined) =>
    !named || [...categories, ...chapters].some((one) => one.id === named);
  const isNumberTaken =
    was.number &&
    (await db.selectFrom('memberships').select('id').where('number', '=', was.number).executeTakeFirst());

  // A departure cut the terms short, so then they are told by their ids alone.
  const isStillGone = became.departure !== undefined && became.departure === known.departure;
  const untouched = termsAdded.filter((added) =>
    known.terms.some(
      (term) =>
        term.id === added.id &&
        (isStillGone || (term.startsOn === added.startsOn && term.endsOn === added.endsOn)),
    ),
  );
  const staysAdmitted = became.stage === 'admitted' && known.terms.length > untouched.length;
  const keys = (Object.keys(became) as (keyof Stored)[]).filter((key) => {
    if (staysAdmitted && ['stage', 'number', 'joinedOn', 'categoryId'].includes(key)) return false;
    if (key === 'categoryId' || key === 'chapterId' ? !exists(was[key]) : key === 'number' && isNumberTaken)
      return false;
    return known[key] === became[key];
  });
  if (keys.length > 0) await updateMembership(tx, id, Object.fromEntries(keys.map((key) => [key, was[key]])));

  const restored = isStillGone ? termsWere.filter(({ categoryId }) => exists(categoryId)) : [];
  const termIds = [...untouched, ...restored].map((term) => term.id);
  if (termIds.length > 0) {
    await db.deleteFrom('terms').where('id', 'in', termIds).execute();
    await insertAll(db, 'terms', restored);
    await followTerms(tx, id);
  }

  const changed = fields.filter((field) => Object.hasOwn(valuesBecame, field.id));
  const unedited = changed.filter(
    (field) => String(known.values[field.id]) === String(valuesBecame[field.id]),
  );
  await saveValues(tx, [id], { fields: unedited, values: valuesWere });
  if (noteIds.length > 0)
    await db.deleteFrom('notes').where('membershipId', '=', id).where('id', 'in', noteIds).execute();
  if (optOutsAdded.length > 0)
    await db
      .deleteFrom('optOuts')
      .where('membershipId', '=', id)
      .where('channel', '=', 'email')
      .where('kind', 'in', optOutsAdded)
      .execute();
  await logActivity(tx, id, 'Import undone');
  return (
    keys.length === Object.keys(became).length &&
    untouched.length === termsAdded.length &&
    unedited.length === changed.length
  );
}
