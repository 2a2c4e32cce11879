import { z } from 'zod';
import { operations } from './operation';
import { Id } from './schemas';

/** What an upload may be. The server judges by content; the app uses the list to narrow its picker. */
export interface FileKinds {
  mimes: readonly string[];
  words: string;
}

export const DOCUMENTS: FileKinds = {
  mimes: ['application/pdf', 'image/jpeg', 'image/png'],
  words: 'PDF, JPG or PNG',
};
export const OFFICE_DOCUMENTS: FileKinds = {
  mimes: [
    ...DOCUMENTS.mimes,
    'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    'application/vnd.openxmlformats-officedocument.presentationml.presentation',
    'application/vnd.oasis.opendocument.text',
    'application/vnd.oasis.opendocument.spreadsheet',
    'application/vnd.oasis.opendocument.presentation',
  ],
  words: 'PDF, JPG, PNG, DOCX, XLSX, PPTX, ODT, ODS or ODP',
};
export const PICTURES: FileKinds = {
  mimes: ['image/jpeg', 'image/png', 'image/webp'],
  words: 'JPG, PNG or WebP',
};

/** Only images, which the server has encoded afresh, and PDF. All else is saved, and cannot run. */
export const showsInPlace = (mime: string) => mime.startsWith('image/') || mime === 'application/pdf';

/** Addresses are paths on this server and expire; cache by `id`. */
export const Picture = z.object({ id: Id, url: z.string(), thumbUrl: z.string() });
export type Picture = z.infer<typeof Picture>;

export const Document = z.object({
  id: Id,
  name: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
  url: z.string(),
});
export type Document = z.infer<typeof Document>;

export const MOST_ATTACHED = 10;
/** Files that were uploaded beforehand, or that it has already. */
export const Attached = z
  .array(z.object({ id: Id }))
  .max(MOST_ATTACHED)
  .default([]);

export const files = operations('files', {
  download: {
    method: 'GET',
    path: '/c/:slug/files/:id/:variant',
    summary: 'Fetch a file by the address that another operation gave',
    input: z.object({ expires: z.coerce.number<number>().optional(), signature: z.string().optional() }),
    transfer: 'download',
  },
});
