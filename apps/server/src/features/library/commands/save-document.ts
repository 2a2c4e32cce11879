import { libraryTopics, type library } from '@rollbook/contract/library';
import type { Input } from '@rollbook/contract/operation';
import { deleteFiles, recordFile, type StoredFile } from '#features/files';
import { newId, searchWords, type Tx } from '#platform';
import { findDocument } from '../queries';
import { sortKey } from '../sort-key';
import { lockLibrary } from './lock-library';

const titleOf = ({ name }: StoredFile) =>
  name
    .replace(/\.[a-z]{3,4}$/i, '')
    .replaceAll('_', ' ')
    .trim() || name;

export async function publishDocument(tx: Tx, { folderId }: { folderId: string }, file: StoredFile) {
  await lockLibrary(tx, folderId);
  const id = newId();
  const title = titleOf(file);
  const fileId = await recordFile(tx, file, { isOwn: false });
  await tx.db
    .insertInto('libraryDocuments')
    .values({ id, folderId, fileId, title, sortTitle: sortKey(title), description: '' })
    .execute();
  await indexAndAnnounce(tx, id);
  return { id };
}

export async function editDocument(tx: Tx, { id, ...changes }: Input<typeof library.edit>) {
  await lockLibrary(tx, changes.folderId);
  const before = await findDocument(tx, id);
  await tx.db
    .updateTable('libraryDocuments')
    .set({ ...changes, sortTitle: sortKey(changes.title ?? before.title) })
    .where('id', '=', id)
    .execute();
  await indexAndAnnounce(tx, id);
  tx.hint(libraryTopics.folder(before.folderId));
}

export async function replaceFile(tx: Tx, { id }: { id: string }, file: StoredFile) {
  await lockLibrary(tx);
  const before = await findDocument(tx, id);
  const fileId = await recordFile(tx, file, { isOwn: false });
  await tx.db.updateTable('libraryDocuments').set({ fileId }).where('id', '=', id).execute();
  await deleteFiles(tx, [before.fileId]);
  await indexAndAnnounce(tx, id);
}

export async function removeDocument(tx: Tx, { id }: { id: string }) {
  await lockLibrary(tx);
  const { fileId, folderId } = await findDocument(tx, id);
  await tx.db.deleteFrom('libraryDocuments').where('id', '=', id).execute();
  await deleteFiles(tx, [fileId]);
  tx.hint(libraryTopics.folder(folderId));
}

async function indexAndAnnounce(tx: Tx, documentId: string) {
  const { title, description, name, folderId } = await findDocument(tx, documentId);
  const words = searchWords(`${title} ${description} ${name}`).map((word) => ({ word, documentId }));
  await tx.db.deleteFrom('libraryWords').where('documentId', '=', documentId).execute();
  if (words.length > 0) await tx.db.insertInto('libraryWords').values(words).execute();
  tx.hint(libraryTopics.folder(folderId));
}
