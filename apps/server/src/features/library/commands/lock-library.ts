import { revise } from '#features/communities';
import { found, type Tx } from '#platform';

/**
 * Every change starts here. Revising makes changes take turns, and has each server read the folders and their counts
 * again. Gives the folders as they now stand, and refuses unless `folderId` is among them.
 */
export async function lockLibrary(tx: Tx, folderId?: string) {
  await revise(tx);
  const folders = await tx.db.selectFrom('libraryFolders').select(['id', 'name']).execute();
  if (folderId !== undefined) found(folders.find(({ id }) => id === folderId));
  return folders;
}
