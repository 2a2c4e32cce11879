import { COMMUNICATIONS_TOPIC } from '@rollbook/contract/announcements';
import type { Updateable } from 'kysely';
import { newId, type Tables, type Tx } from '#platform';

export async function updateAnnouncement(tx: Tx, id: string, changes: Updateable<Tables['announcements']>) {
  await tx.db
    .updateTable('announcements')
    .set(changes.box ? { ...changes, noticeId: newId() } : changes)
    .where('id', '=', id)
    .execute();
  tx.hint(COMMUNICATIONS_TOPIC);
}

export const returnToDrafts = (tx: Tx, id: string, problem: string | null) =>
  updateAnnouncement(tx, id, { box: 'draft', target: null, sendAt: null, problem });
