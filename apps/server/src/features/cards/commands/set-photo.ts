import { deleteFiles, recordFile, type StoredFile } from '#features/files';
import { lockMembership, logActivity, updateMembership } from '#features/members';
import type { Member, Tx } from '#platform';

export async function setPhoto(tx: Tx<Member>, file: StoredFile | null) {
  const before = await lockMembership(tx, tx.actor.membership.id);
  if (!file && !before.photoId) return;
  await updateMembership(tx, before.id, { photoId: file && (await recordFile(tx, file)) });
  await deleteFiles(tx, [before.photoId]);
  await logActivity(tx, before.id, file ? 'Photo changed' : 'Photo removed');
}
