import { memberTopics } from '@rollbook/contract/members';
import { fold, found, insertAll, newId, type Tx } from '#platform';
import { memberMoved, memberRenamed } from '../facts';
import { fileWords, unfileWords, wordsOf } from '../list/words';
import { NO_DAY } from '../status';
import type { MembershipRow } from '../tables';

type Changes = Partial<Omit<MembershipRow, 'id' | 'communityId' | 'sortName' | 'words' | 'createdAt'>>;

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
const FILED = ['id', 'sortName', 'words'] as const;

// Every write to a membership goes through these, which keep its keys, its words and its listeners in step.

/** Someone is a guest until they apply or are admitted. */
function newRow(tx: Tx, id: string, details: Changes & { name: string }) {
  const { name, number = null, email = null, erased = false } = details;
  return {
    id,
    name,
    number,
    email,
    erased,
    sortName: fold(name),
    words: wordsOf({ name, number, email, erased }),
    userId: details.userId ?? null,
    role: details.role ?? 'member',
    stage: details.stage ?? 'guest',
    suspended: details.suspended ?? false,
    invited: details.invited ?? false,
    departure: details.departure ?? null,
    phone: details.phone ?? null,
    address: details.address ?? null,
    photoId: details.photoId ?? null,
    categoryId: details.categoryId ?? null,
    chapterId: details.chapterId ?? null,
    joinedOn: details.joinedOn ?? NO_DAY,
    expiresOn: details.expiresOn ?? NO_DAY,
    graceEndsOn: details.graceEndsOn ?? NO_DAY,
    createdAt: tx.now,
  } satisfies Omit<MembershipRow, 'communityId'>;
}

async function insertWithWords(tx: Tx, rows: ReturnType<typeof newRow>[]) {
  await insertAll(tx.db, 'memberships', rows);
  await fileWords(tx, rows);
}

/** For many people at once, none of whom has an account. */
export async function createMemberships(tx: Tx, people: (Changes & { id: string; name: string })[]) {
  const rows = people.map((person) => newRow(tx, person.id, person));
  await insertWithWords(tx, rows);
  tx.hint(memberTopics.roll);
}

export async function createMembership(tx: Tx, details: Changes & { name: string }): Promise<string> {
  const row = newRow(tx, newId(), details);
  await insertWithWords(tx, [row]);
  afterChange(tx, row, details);
  return row.id;
}

/** Only for people who should never have been added. The database refuses anyone whom a lasting record names. */
export async function deleteMemberships(tx: Tx, ids: string[]) {
  const deleting = tx.db.deleteFrom('memberships').where('id', 'in', ids).returning(FILED);
  if (ids.length > 0) await unfileWords(tx, await deleting.execute());
  tx.hint(memberTopics.roll);
}

export async function updateMembership(tx: Tx, ids: string | string[], changes: Changes) {
  const rows = await tx.db
    .updateTable('memberships')
    .set(changes)
    .where('id', 'in', [ids].flat())
    .returningAll()
    .execute();
  for (const row of rows) {
    if (SEARCHED.some((column) => column in changes)) await refile(tx, row);
    afterChange(tx, row, changes);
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

/** Brings a changed record's keys up to date. Until then they say what it was filed under. */
async function refile(tx: Tx, row: MembershipRow) {
  const keys = { sortName: fold(row.name), words: wordsOf(row) };
  if (keys.sortName === row.sortName && keys.words === row.words) return;
  await unfileWords(tx, [row]);
  await tx.db.updateTable('memberships').set(keys).where('id', '=', row.id).execute();
  await fileWords(tx, [{ id: row.id, ...keys }]);
}

function afterChange(tx: Tx, row: Pick<MembershipRow, 'id' | 'userId'>, changes: Changes) {
  if (row.userId && DECIDES_ACCESS.some((column) => column in changes)) tx.disconnect(row.userId);
  hintAbout(tx, row.id);
}

export function hintAbout(tx: Tx, id: string) {
  tx.hint(memberTopics.member(id));
  tx.hint(memberTopics.roll, id);
}
