import { libraryTopics, type library } from '@rollbook/contract/library';
import type { Input } from '@rollbook/contract/operation';
import { deleteFiles, recordFile, type StoredFile } from '#features/files';
import { newId, type Tx } from '#platform';
import { findDocument } from '../queries';
import { lockLibrary } from './lock-library';

const titleOf = ({ name }: StoredFile) =>
  name
    .replace(/\.[a-z]{3,4}$/i, '')
    .replaceAll('_', ' ')
    .trim() || name;

export async function publishDocument(tx: Tx, { folderId }: { folderId: string }, file: StoredFile) {
  await lockLibrary(tx, folderId);
  const id = newId();
  const fileId = await recordFile(tx, file, { isOwn: false });
  await tx.db
    .insertInto('libraryDocuments')
    .values({ id, folderId, fileId, title: titleOf(file), description: '' })
    .execute();
  tx.hint(libraryTopics.folder(folderId));
  return { id };
}

export async function editDocument(tx: Tx, { id, ...changes }: Input<typeof library.edit>) {
  await lockLibrary(tx, changes.folderId);
  const before = await findDocument(tx, id);
  const { folderId = before.folderId } = changes;
  await tx.db
    .updateTable('libraryDocuments')
    .set({ ...changes, folderId })
    .where('id', '=', id)
    .execute();
  tx.hint(libraryTopics.folder(folderId));
  tx.hint(libraryTopics.folder(before.folderId));
}

export async function replaceFile(tx: Tx, { id }: { id: string }, file: StoredFile) {
  await lockLibrary(tx);
  const before = await findDocument(tx, id);
  const fileId = await recordFile(tx, file, { isOwn: false });
  await tx.db.updateTable('libraryDocuments').set({ fileId }).where('id', '=', id).execute();
  await deleteFiles(tx, [before.fileId]);
  tx.hint(libraryTopics.folder(before.folderId));
}

export async function removeDocument(tx: Tx, { id }: { id: string }) {
  await lockLibrary(tx);
  const { fileId, folderId } = await findDocument(tx, id);
  await tx.db.deleteFrom('libraryDocuments').where('id', '=', id).execute();
  await deleteFiles(tx, [fileId]);
  tx.hint(libraryTopics.folder(folderId));
}
