import type { Input } from '@rollbook/contract/operation';
import type { records } from '@rollbook/contract/records';
import { conflict, invalid, isOwner, type Member, type Tx } from '#platform';
import { logActivity } from '../activity-log';
import { moveToCategory, moveToChapter } from '../commands/move-people';
import { lockMembership, updateMembership } from '../commands/save-membership';
import { emailReplaced } from '../facts';
import { checkGiven, saveValues } from '../fields/values';
import { claimNumber } from '../set-up/numbering';
import type { MembershipRow } from '../tables';
import { changeOf, spellDay } from '../words';
import { lockRecord, withValues } from './details';

type Edit = Omit<Input<typeof records.update>, 'id'>;

export async function editRecord(
  tx: Tx<Member>,
  { id, categoryId, chapterId, ...edit }: Input<typeof records.update>,
) {
  const { number, joinedOn, email } = edit;
  const row = await lockRecord(
    tx,
    id,
    (categoryId ?? number ?? joinedOn) === undefined ? 'edit' : 'changeStanding',
  );
  // Their invitation would go to that address, and with it their role.
  if (email && email !== row.email && row.role !== 'member' && !row.userId && !isOwner(tx.actor))
    throw invalid({
      email: 'Only an owner can change the address of staff or faculty who have no account yet.',
    });
  if (joinedOn && joinedOn > tx.today) throw invalid({ joinedOn: 'Choose today or an earlier day.' });
  if (number === '') throw invalid({ number: 'A member needs a number.' });
  if (number) await claimNumber(tx, id, number, 'number');

  await saveDetails(tx, row, edit);
  if (categoryId) await moveToCategory(tx, [row], categoryId);
  if (chapterId !== undefined) await moveToChapter(tx, [row], chapterId);
}

export async function correctOwnRecord(tx: Tx<Member>, contact: Input<typeof records.correctMine>) {
  await saveDetails(tx, await lockMembership(tx, tx.actor.membership.id), contact);
}

async function saveDetails(tx: Tx, before: MembershipRow, { version, values = {}, ...given }: Edit) {
  const held = await withValues(tx, before);
  if (held.version !== version)
    throw conflict(
      'Someone else changed this record while you were editing. Look at it again, and then save.',
    );

  const columns = Object.fromEntries(Object.entries(given).map(([column, value]) => [column, value || null]));
  const after = { ...before, ...columns };
  const [ofFields] = await saveValues(tx, [before.id], checkGiven(held.fields, values));
  const changes = [
    ...changeOf('Name', before.name, after.name),
    ...changeOf('Number', before.number, after.number),
    ...changeOf(
      'Member since',
      before.joinedOn && spellDay(before.joinedOn),
      after.joinedOn && spellDay(after.joinedOn),
    ),
    ...changeOf('E-mail', before.email, after.email),
    ...changeOf('Phone', before.phone, after.phone),
    ...changeOf('Address', before.address, after.address),
    ...(ofFields?.changes ?? []),
  ];
  if (changes.length === 0) return;
  await updateMembership(tx, before.id, { name: after.name, ...columns });
  await logActivity(tx, before.id, 'Details changed', { changes });
  if (before.email && before.email !== after.email)
    await emailReplaced.publish(tx, { membershipId: before.id });
}
