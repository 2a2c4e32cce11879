import { OFFICE_DOCUMENTS } from '@rollbook/contract/files';
import { library, libraryTopics } from '@rollbook/contract/library';
import { receiveStaffFile } from '#features/files';
import { takesPart } from '#features/members';
import { read, topic, wholeList, write } from '#platform';
import { keepsTheLibrary } from './access';
import { editDocument, publishDocument, removeDocument, replaceFile } from './commands/save-document';
import { createFolder, deleteFolder, updateFolder } from './commands/save-folder';
import { openFolder, readableFolders } from './folders';
import { getDocument, listDocuments } from './queries';

const prepare = receiveStaffFile({ kinds: OFFICE_DOCUMENTS });

export const routes = [
  read(library.folders, takesPart, async (ctx) => wholeList(await readableFolders(ctx))),
  read(library.folder, takesPart, (ctx, { id }) => openFolder(ctx, id)),
  write(library.createFolder, keepsTheLibrary, createFolder),
  write(library.updateFolder, keepsTheLibrary, updateFolder),
  write(library.deleteFolder, keepsTheLibrary, deleteFolder),
  read(library.list, takesPart, listDocuments),
  read(library.get, takesPart, getDocument),
  write(library.publish, keepsTheLibrary, { prepare, run: publishDocument }),
  write(library.edit, keepsTheLibrary, editDocument),
  write(library.replaceFile, keepsTheLibrary, { prepare, run: replaceFile }),
  write(library.remove, keepsTheLibrary, removeDocument),
];

export const topics = [topic(libraryTopics.folders, takesPart), topic('folder', takesPart, openFolder)];
