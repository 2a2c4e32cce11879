import type { library, LibraryDocument } from '@rollbook/contract/library';
import type { Input } from '@rollbook/contract/operation';
import type { Named } from '@rollbook/contract/schemas';
import type { InferResult } from 'kysely';
import { presentDocument } from '#features/files';
import {
  afterPrefix,
  MAX_SEARCH_WORDS,
  found,
  readPage,
  searchWords,
  unindexed,
  wholeList,
  type Db,
  type Member,
  type Reader,
} from '#platform';
import { openFolder, readableFolders } from './folders';

const selectDocuments = (db: Db) =>
  db
    .selectFrom('libraryDocuments')
    .innerJoin('files', 'files.id', 'libraryDocuments.fileId')
    .select(['libraryDocuments.id', 'folderId', 'title', 'description'])
    .select(['fileId', 'name', 'mime', 'sizeBytes', 'uploadedAt']);

export const findDocument = async ({ db }: Reader, id: string) =>
  found(await selectDocuments(db).where('libraryDocuments.id', '=', id).executeTakeFirst());

export const getDocument = async (ctx: Reader<Member>, { id }: { id: string }) =>
  present(ctx, await findDocument(ctx, id), await readableFolders(ctx));

export async function listDocuments(
  ctx: Reader<Member>,
  { folderId, q = '', ...page }: Input<typeof library.list>,
) {
  const folders = folderId ? [await openFolder(ctx, folderId)] : await readableFolders(ctx);
  const words = searchWords(q).slice(0, MAX_SEARCH_WORDS);
  if (folders.length === 0) return wholeList<LibraryDocument>([]);

  // A search starts from its words, and not from every document of the folders.
  let matches = selectDocuments(ctx.db).where(
    words.length > 0 ? unindexed('folderId') : 'folderId',
    'in',
    folders.map(({ id }) => id),
  );
  for (const prefix of words) {
    const withWord = ctx.db
      .selectFrom('libraryWords')
      .select('documentId')
      .where('word', '>=', prefix)
      .where('word', '<', afterPrefix(prefix));
    matches = matches.where('libraryDocuments.id', 'in', withWord);
  }
  return readPage(matches, page, {
    order: ['sortTitle', 'libraryDocuments.id'],
    present: (row) => present(ctx, row, folders),
  });
}

/** A document that is in none of `folders` is refused. */
const present = (
  ctx: Reader,
  row: InferResult<ReturnType<typeof selectDocuments>>[number],
  folders: Named[],
): LibraryDocument => ({
  ...row,
  folder: found(folders.find(({ id }) => id === row.folderId)),
  file: presentDocument(ctx, { ...row, id: row.fileId }),
});
