import { deleteFiles, recordFile, type StoredFile } from '#features/files';
import { conflict, type Member, type Tx } from '#platform';
import { contentsOf } from '../contents';
import { hintChange, lockOwnApplication } from './save-application';

export async function attachDocument(tx: Tx<Member>, { slotId }: { slotId: string }, file: StoredFile) {
  const application = await lockOwnApplication(tx);
  const { documents } = await contentsOf(tx, application);
  if (!documents.some(({ id }) => id === slotId)) throw conflict('The form does not ask for this document.');

  await removeDocuments(tx, application.id, (held) => held === slotId);
  await tx.db
    .insertInto('applicationDocuments')
    .values({ applicationId: application.id, slotId, fileId: await recordFile(tx, file) })
    .execute();
  hintChange(tx, application);
}

export async function detachDocument(tx: Tx<Member>, { slotId }: { slotId: string }) {
  const application = await lockOwnApplication(tx);
  await removeDocuments(tx, application.id, (held) => held === slotId);
  hintChange(tx, application);
}

export async function removeDocuments(
  tx: Tx,
  applicationId: string,
  isUnwanted: (slotId: string) => boolean,
) {
  const held = await tx.db
    .selectFrom('applicationDocuments')
    .select(['slotId', 'fileId'])
    .where('applicationId', '=', applicationId)
    .execute();
  const fileIds = held.filter(({ slotId }) => isUnwanted(slotId)).map(({ fileId }) => fileId);
  if (fileIds.length === 0) return;
  await tx.db.deleteFrom('applicationDocuments').where('fileId', 'in', fileIds).execute();
  await deleteFiles(tx, fileIds);
}
