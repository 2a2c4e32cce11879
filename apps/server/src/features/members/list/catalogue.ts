import { NO_CHAPTER } from '@rollbook/contract/members';
import type { Duty } from '@rollbook/contract/roles';
import { catalogue, match, prepared, reachOf, searchWords, type Entry, type Member } from '#platform';
import { NO_DAY, statusOn } from '../status';
import type { MembershipRow } from '../tables';

export const recordField = (id: string) => `field ${id}`;

/** What any of the office's catalogues holds of a person. */
export const personFields = (row: Pick<MembershipRow, 'name' | 'number' | 'email' | 'chapterId'>) => ({
  record: searchWords([row.name, row.number, row.email].join(' ')),
  chapterId: row.chapterId ?? NO_CHAPTER,
});

/** `withinReach` for a catalogue. */
export function isWithinReach({ membership }: Member, duty: Duty) {
  const reach = reachOf(membership, duty);
  return reach !== 'everywhere' && match.oneOf('chapterId', reach);
}

const readKeys = prepared((db, { ids }: { ids: string[] }) =>
  db.selectFrom('recordValues').select(['membershipId', 'field', 'key']).where('membershipId', 'in', ids),
);

export const rollCatalogue = catalogue({
  table: 'memberships',
  follows: { memberships: 'id', recordValues: 'id', memberMarks: 'id' },
  usualOrder: 'sortName',
  async read(db, ids) {
    const people = await db
      .selectFrom('memberships')
      .select(['id', 'name', 'sortName', 'number', 'email', 'chapterId', 'categoryId'])
      .select(['stage', 'suspended', 'departure', 'joinedOn', 'expiresOn', 'userId', 'invited'])
      .where('id', 'in', ids)
      .execute();
    const fields = await db.selectFrom('fields').select('id').where('scope', '=', 'record').execute();

    const entries = new Map<string, Entry>();
    for (const row of people) {
      const { id, sortName, categoryId, joinedOn, expiresOn } = row;
      // An entry must not change with the date, so whether a term has run out is left to `expiresOn`.
      const statusInTerm = statusOn(NO_DAY, row);
      const account = row.userId ? 'signed_in' : row.invited ? 'invited' : 'not_invited';
      entries.set(id, {
        id,
        sortName,
        categoryId,
        joinedOn,
        expiresOn,
        statusInTerm,
        account,
        address: row.email === null ? 'missing' : 'known',
        ...personFields(row),
      });
    }
    const names = new Map(fields.map(({ id }) => [id, recordField(id)]));
    for (const { membershipId, field, key } of await readKeys({ db }, { ids })) {
      const [entry, name] = [entries.get(membershipId), names.get(field)];
      if (entry && name) ((entry[name] ??= []) as string[]).push(key);
    }
    const marks = db
      .selectFrom('memberMarks')
      .select(['membershipId', 'mark', 'value'])
      .where('membershipId', 'in', ids);
    for (const { membershipId, mark, value } of await marks.execute()) {
      const entry = entries.get(membershipId);
      if (entry) entry[mark] = value;
    }
    return [...entries.values()];
  },
});
