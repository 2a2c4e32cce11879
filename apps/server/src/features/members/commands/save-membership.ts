import { memberTopics } from '@rollbook/contract/members';
import { fold, found, insertAll, newId, type Tx } from '#platform';
import { memberMoved, memberRenamed } from '../facts';
import { wordRowsOf } from '../list/search';
import { NO_DAY } from '../status';
import type { MembershipRow } from '../tables';

type Changes = Partial<Omit<MembershipRow, 'id' | 'communityId' | 'sortName' | 'createdAt'>>;

const SEARCHED = ['name', 'number', 'email', 'erased'] as const;
const DECIDES_ACCESS = [
  'userId',
  'role',
  'stage',
  'suspended',
  'departure',
  'categoryId',
  'chapterId',
  'expiresOn',
] as const;
const NEWCOMER = {
  role: 'member',
  stage: 'guest',
  suspended: false,
  erased: false,
  joinedOn: NO_DAY,
  expiresOn: NO_DAY,
  graceEndsOn: NO_DAY,
} as const;

// Every write to a membership goes through these, which keep its keys, its words and its listeners in step.

/** Someone is a guest until they apply or are admitted. */
export async function createMembership(tx: Tx, details: Changes & { name: string }): Promise<string> {
  const row = await tx.db
    .insertInto('memberships')
    .values({ ...NEWCOMER, ...details, id: newId(), sortName: fold(details.name), createdAt: tx.now })
    .returningAll()
    .executeTakeFirstOrThrow();
  await afterChange(tx, row, details);
  return row.id;
}

/** For many people at once, none of whom has an account. */
export async function createMemberships(tx: Tx, people: (Changes & { id: string; name: string })[]) {
  const blank = {
    ...NEWCOMER,
    number: null,
    email: null,
    phone: null,
    address: null,
    categoryId: null,
    chapterId: null,
    departure: null,
  };
  const rows = people.map((person) =>
    Object.assign({ sortName: fold(person.name), createdAt: tx.now }, blank, person),
  );
  await insertAll(tx.db, 'memberships', rows);
  await insertAll(tx.db, 'memberWords', rows.flatMap(wordRowsOf));
  tx.hint(memberTopics.roll);
}

/** Only for people who should never have been added. The database refuses anyone whom a lasting record names. */
export async function deleteMemberships(tx: Tx, ids: string[]) {
  if (ids.length > 0) await tx.db.deleteFrom('memberships').where('id', 'in', ids).execute();
  tx.hint(memberTopics.roll);
}

export async function updateMembership(tx: Tx, ids: string | string[], changes: Changes) {
  const rows = await tx.db
    .updateTable('memberships')
    .set({ ...changes, sortName: changes.name && fold(changes.name) })
    .where('id', 'in', [ids].flat())
    .returningAll()
    .execute();
  for (const row of rows) {
    await afterChange(tx, row, changes);
    if (changes.name) await memberRenamed.publish(tx, { membershipId: row.id });
  }
  const { chapterId } = changes;
  if (chapterId !== undefined) await memberMoved.publish(tx, { membershipIds: [ids].flat(), chapterId });
}

/** Reads a record, and keeps others from changing it until the transaction ends. */
export async function lockMembership({ db }: Tx, id: string): Promise<MembershipRow> {
  return found(
    await db.selectFrom('memberships').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst(),
  );
}

async function afterChange(tx: Tx, row: MembershipRow, changes: Changes) {
  if (SEARCHED.some((column) => column in changes)) {
    const words = wordRowsOf(row);
    await tx.db.deleteFrom('memberWords').where('personId', '=', row.id).execute();
    if (words.length > 0) await tx.db.insertInto('memberWords').values(words).execute();
  }
  if (row.userId && DECIDES_ACCESS.some((column) => column in changes)) tx.disconnect(row.userId);
  hintAbout(tx, row.id);
}

export function hintAbout(tx: Tx, id: string) {
  tx.hint(memberTopics.member(id));
  tx.hint(memberTopics.roll, id);
}
