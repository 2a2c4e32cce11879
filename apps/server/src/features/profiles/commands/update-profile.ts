import { memberTopics } from '@rollbook/contract/members';
import type { Input } from '@rollbook/contract/operation';
import type { profiles } from '@rollbook/contract/profiles';
import { acceptValues, lockMembership } from '#features/members';
import type { Tx } from '#platform';
import { saveListing } from '../directory/listing';
import { entryRowsOf } from '../entries';
import { loadSubject } from '../queries';

/** It writes nothing to the activity log, which staff read. */
export async function updateProfile(
  tx: Tx,
  id: string,
  { values = {}, visibility = {}, listed, onPublicPage }: Input<typeof profiles.update>,
) {
  await lockMembership(tx, id);
  const before = await loadSubject(tx, id);
  const given = before.entries.map(({ field }) => field).filter((field) => Object.hasOwn(values, field.id));
  const newValues = new Map(Object.entries(acceptValues(given, values)));
  const newVisibility = new Map(Object.entries(visibility));
  const entries = before.entries.map(({ field, ...old }) => ({
    field,
    value: given.includes(field) ? newValues.get(field.id) : old.value,
    visibility: newVisibility.get(field.id) ?? old.visibility,
  }));
  const rows = entryRowsOf(id, entries);
  await tx.db.deleteFrom('profileValues').where('membershipId', '=', id).execute();
  if (rows.length > 0) await tx.db.insertInto('profileValues').values(rows).execute();
  await saveListing(tx, {
    ...before,
    entries,
    listed: listed ?? before.listed,
    onPublicPage: onPublicPage ?? before.onPublicPage,
  });
  tx.hint(memberTopics.member(id));
}
