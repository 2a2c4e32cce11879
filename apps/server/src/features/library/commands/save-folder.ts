import { libraryTopics, type library } from '@rollbook/contract/library';
import type { Input } from '@rollbook/contract/operation';
import { deleteFiles } from '#features/files';
import { conflict, found, newId, refuseNamesake, type Tx } from '#platform';
import { sortKey } from '../sort-key';
import { lockLibrary } from './lock-library';

/** An app listens to each folder that it shows, and a socket has room for only so many topics. */
const MAX_FOLDERS = 150;
const FILES_A_STATEMENT = 500;

export async function createFolder(tx: Tx, input: Input<typeof library.createFolder>) {
  const folder = { ...input, id: newId(), sortName: sortKey(input.name) };
  const folders = await lockLibrary(tx);
  if (folders.length >= MAX_FOLDERS) throw conflict(`A library has at most ${MAX_FOLDERS} folders.`);
  refuseNamesake('folder', folder, folders);
  await tx.db.insertInto('libraryFolders').values(folder).execute();
  tx.hint(libraryTopics.folders);
  return { id: folder.id };
}

export async function updateFolder(tx: Tx, { id, name, audience }: Input<typeof library.updateFolder>) {
  refuseNamesake('folder', { id, name }, await lockLibrary(tx, id));
  await tx.db
    .updateTable('libraryFolders')
    .set({ name, audience, sortName: sortKey(name) })
    .where('id', '=', id)
    .execute();
  tx.hint(libraryTopics.folders);
}

export async function deleteFolder(tx: Tx, { id, withDocuments }: Input<typeof library.deleteFolder>) {
  const { name } = found((await lockLibrary(tx)).find((folder) => folder.id === id));
  const documents = await tx.db
    .deleteFrom('libraryDocuments')
    .where('folderId', '=', id)
    .returning('fileId')
    .execute();
  if (documents.length > 0 && !withDocuments)
    throw conflict(`${name} holds documents. Move them first, or delete it with its documents.`);
  const fileIds = documents.map(({ fileId }) => fileId);
  while (fileIds.length > 0) await deleteFiles(tx, fileIds.splice(0, FILES_A_STATEMENT));
  await tx.db.deleteFrom('libraryFolders').where('id', '=', id).execute();
  tx.hint(libraryTopics.folders);
}
