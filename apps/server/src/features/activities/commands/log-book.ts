import { ACTIVITY_LIMITS, type activities } from '@rollbook/contract/activities';
import { addToDay } from '@rollbook/contract/calendar';
import type { Input } from '@rollbook/contract/operation';
import { attachFiles, deleteFiles, idsOnlyIn, type Attachment } from '#features/files';
import { conflict, found, invalid, newId, type Member, type Tx } from '#platform';
import { openToWork } from '../open';
import type { StoredEntry, WorkKey } from '../tables';
import { entriesOf, hoursIn } from '../work';

async function openLogBook(tx: Tx<Member>, activityId: string) {
  const { activity, key } = await openToWork(tx, activityId);
  if (activity.kind !== 'logbook') throw conflict('Only a log book has entries.');
  return { key, entries: await entriesOf(tx, key) };
}

async function openEntry(tx: Tx<Member>, { activityId, id }: { activityId: string; id: string }) {
  const { key, entries } = await openLogBook(tx, activityId);
  const entry = found(entries.find((each) => each.id === id));
  if (entry.review === 'signed') throw conflict('This entry is signed off, so it cannot change.');
  return { key, entry, others: entries.filter((each) => each !== entry) };
}

function checked(tx: Tx, { day, hours, text }: Input<typeof activities.addEntry>, others: StoredEntry[]) {
  // A learner's own day may be ahead of the community's.
  if (day > addToDay(tx.today, { days: 1 })) throw invalid({ day: 'That day is still to come.' });
  if (hours + hoursIn(others.filter((other) => other.day === day)) > 24)
    throw invalid({ hours: 'With your other entries, that day would have over 24 hours.' });
  return { day, quarters: hours * 4, text, review: null, note: '' };
}

/** A file stays for as long as an earlier attempt shows it. */
async function releaseFiles(tx: Tx, key: WorkKey, before: Attachment[], after: Attachment[]) {
  if (idsOnlyIn(before, after).length === 0) return;
  const attempts = await tx.db
    .selectFrom('submissions')
    .select('entries')
    .where((eb) => eb.and(key))
    .execute();
  const handedIn = attempts.flatMap(({ entries }) => entries).flatMap(({ files }) => files);
  await deleteFiles(tx, idsOnlyIn(before, [...after, ...handedIn]));
}

export async function addEntry(tx: Tx<Member>, input: Input<typeof activities.addEntry>) {
  const { key, entries } = await openLogBook(tx, input.activityId);
  if (entries.length >= ACTIVITY_LIMITS.entries)
    throw conflict(`A log book has at most ${ACTIVITY_LIMITS.entries} entries.`);
  const entry = {
    ...key,
    ...checked(tx, input, entries),
    id: newId(),
    files: await attachFiles(tx, input.files),
  };
  await tx.db.insertInto('logEntries').values(entry).execute();
  return { id: entry.id };
}

export async function updateEntry(tx: Tx<Member>, input: Input<typeof activities.updateEntry>) {
  const { key, entry, others } = await openEntry(tx, input);
  const files = await attachFiles(tx, input.files, entry.files);
  await tx.db
    .updateTable('logEntries')
    .set({ ...checked(tx, input, others), files })
    .where((eb) => eb.and({ ...key, id: entry.id }))
    .execute();
  await releaseFiles(tx, key, entry.files, files);
}

export async function removeEntry(tx: Tx<Member>, which: Input<typeof activities.removeEntry>) {
  const { key, entry } = await openEntry(tx, which);
  await tx.db
    .deleteFrom('logEntries')
    .where((eb) => eb.and({ ...key, id: entry.id }))
    .execute();
  await releaseFiles(tx, key, entry.files, []);
}
