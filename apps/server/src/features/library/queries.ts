import type { library, LibraryDocument } from '@rollbook/contract/library';
import type { Input } from '@rollbook/contract/operation';
import type { Named } from '@rollbook/contract/schemas';
import { presentDocument } from '#features/files';
import {
  catalogue,
  found,
  match,
  prefixesIn,
  prepared,
  searchWords,
  type Context,
  type Member,
  type Reader,
} from '#platform';
import { openFolder, readableFolders } from './folders';
import { sortKey } from './sort-key';

const readDocuments = prepared((db, { ids }: { ids: string[] }) =>
  db
    .selectFrom('libraryDocuments')
    .innerJoin('files', 'files.id', 'libraryDocuments.fileId')
    .select(['libraryDocuments.id', 'folderId', 'title', 'description'])
    .select(['fileId', 'name', 'mime', 'sizeBytes', 'uploadedAt'])
    .where('libraryDocuments.id', 'in', ids),
);
type DocumentRow = Awaited<ReturnType<typeof readDocuments>>[number];

const documents = catalogue({
  table: 'libraryDocuments',
  follows: { libraryDocuments: 'id' },
  usualOrder: 'title',
  read: async (db, ids) =>
    (await readDocuments({ db }, { ids })).map(({ id, folderId, title, description, name }) => ({
      id,
      folderId,
      title: sortKey(title),
      words: searchWords(`${title} ${description} ${name}`),
    })),
});

export const findDocument = async (ctx: Reader, id: string) =>
  found((await readDocuments(ctx, { ids: [id] }))[0]);

export const getDocument = async (ctx: Reader<Member>, { id }: { id: string }) =>
  found(present(ctx, await findDocument(ctx, id), await readableFolders(ctx)));

export async function listDocuments(ctx: Context<Member>, input: Input<typeof library.list>) {
  const folders = input.folderId ? [await openFolder(ctx, input.folderId)] : await readableFolders(ctx);
  const inFolders = match.any(...folders.map(({ id }) => match.is('folderId', id)));
  return documents.page(ctx, input, {
    matching: match.all(match.words('words', prefixesIn(input.q)), inFolders),
    read: async (ids) =>
      (await readDocuments(ctx, { ids }))
        .map((row) => present(ctx, row, folders))
        .filter((document) => document !== undefined),
  });
}

/** Nothing for a document that is in none of `folders`. */
function present(ctx: Reader, row: DocumentRow, folders: Named[]): LibraryDocument | undefined {
  const { id, title, description, uploadedAt, name, mime, sizeBytes } = row;
  const folder = folders.find(({ id }) => id === row.folderId);
  const file = presentDocument(ctx, { id: row.fileId, name, mime, sizeBytes });
  return folder && { id, title, description, uploadedAt, folder, file };
}
