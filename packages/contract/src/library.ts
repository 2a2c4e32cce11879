import { z } from 'zod';
import { Audience, EVERYONE } from './audience';
import { Document } from './files';
import { operations } from './operation';
import { Created, Id, Instant, line, Named, PageInput, pageOf, prose, Search } from './schemas';

const FolderInput = z.object({ name: line(80), audience: Audience });

export const Folder = Named.extend({ audience: Audience, documentCount: z.number() });
export type Folder = z.infer<typeof Folder>;

export const LibraryDocument = z.object({
  id: Id,
  folder: Named,
  title: z.string(),
  description: z.string(),
  file: Document,
  uploadedAt: Instant,
});
export type LibraryDocument = z.infer<typeof LibraryDocument>;

export const LibrarySearch = z.object({ q: Search.optional() });

export const libraryTopics = { folders: 'folders', folder: (id: string) => `folder:${id}` };

export const library = operations('library', {
  folders: {
    method: 'GET',
    path: '/c/:slug/library/folders',
    summary: 'The folders that I may read, by name',
    output: pageOf(Folder),
  },
  folder: { method: 'GET', path: '/c/:slug/library/folders/:id', summary: 'One folder', output: Folder },
  createFolder: {
    method: 'POST',
    path: '/c/:slug/library/folders',
    summary: 'Create a folder',
    input: FolderInput.extend({ audience: Audience.default(EVERYONE) }),
    output: Created,
  },
  updateFolder: {
    method: 'PUT',
    path: '/c/:slug/library/folders/:id',
    summary: "Change a folder's name and audience",
    input: FolderInput,
  },
  deleteFolder: {
    method: 'DELETE',
    path: '/c/:slug/library/folders/:id',
    summary: 'Delete a folder; one that holds documents only with `withDocuments`',
    input: z.object({ withDocuments: z.literal('true').optional() }),
  },
  list: {
    method: 'GET',
    path: '/c/:slug/library/documents',
    summary: 'The documents of all my folders or of one, by title',
    input: PageInput.extend({ ...LibrarySearch.shape, folderId: Id.optional() }),
    output: pageOf(LibraryDocument),
  },
  get: {
    method: 'GET',
    path: '/c/:slug/library/documents/:id',
    summary: 'One document, with a fresh address for its file',
    output: LibraryDocument,
  },
  publish: {
    method: 'POST',
    path: '/c/:slug/library/folders/:folderId/documents',
    summary: 'Publish a file, titled after its name',
    transfer: 'upload',
    output: Created,
  },
  edit: {
    method: 'PATCH',
    path: '/c/:slug/library/documents/:id',
    summary: 'Retitle, describe or move a document',
    input: z.object({ title: line(200), description: prose(2000), folderId: Id }).partial(),
  },
  replaceFile: {
    method: 'PUT',
    path: '/c/:slug/library/documents/:id/file',
    summary: "Replace a document's file, keeping its title and its link",
    transfer: 'upload',
  },
  remove: { method: 'DELETE', path: '/c/:slug/library/documents/:id', summary: 'Remove a document' },
});
