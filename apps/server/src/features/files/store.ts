import { Readable } from 'node:stream';
import type { FileKinds } from '@rollbook/contract/files';
import { fileTooLarge, LIMITS } from '@rollbook/contract/limits';
import { fileTypeFromBlob, fileTypeFromBuffer } from 'file-type';
import { newId, Refusal, unlessOutage, type Context, type Tx } from '#platform';
import { reencode, type ImageShape } from './images';

export interface FileRules {
  kinds: FileKinds;
  shape?: ImageShape;
}

/** Bytes in the store that no row names yet. `recordFile` completes it. */
export interface StoredFile {
  id: string;
  name: string;
  mime: string;
  sizeBytes: number;
  storagePath: string;
}

const PDF_END = '%%EOF';

export const thumbPath = (storagePath: string) => `${storagePath}.thumb`;
export const isImage = (mime: string) => mime.startsWith('image/');

/** Judges a file by its content and puts it in the store. */
export async function storeFile(
  ctx: Context,
  name: string,
  bytes: Buffer,
  { kinds, shape = 'page' }: FileRules,
): Promise<StoredFile> {
  if (bytes.length === 0) throw new Refusal('invalid', 'This file is empty.');
  const mime = await judge(fileTypeFromBuffer(bytes), kinds, bytes.includes(PDF_END));
  const { full, thumb } = isImage(mime) ? await reencode(bytes, shape) : { full: bytes, thumb: null };
  const { id, storagePath } = await reservePlace(ctx);
  await ctx.adapters.fileStore.put(storagePath, full);
  try {
    if (thumb) await ctx.adapters.fileStore.put(thumbPath(storagePath), thumb);
  } catch (error) {
    await removeBytes(ctx, storagePath);
    throw error;
  }
  return { id, name: tidyName(name), mime, sizeBytes: full.length, storagePath };
}

/** The same for a file that is still arriving. No more of it than the usual upload limit is ever in memory. */
export async function storeStream(
  ctx: Context,
  name: string,
  chunks: AsyncGenerator<Buffer>,
  rules: FileRules,
) {
  const start: Buffer[] = [];
  for (let size = 0; size <= LIMITS.uploadBytes;) {
    const next = await chunks.next();
    if (next.done) return storeFile(ctx, name, Buffer.concat(start), rules);
    start.push(next.value);
    size += next.value.length;
  }
  return storeLargeFile(ctx, name, [start, chunks], rules);
}

/** It is judged once it is in the store, since an office document may name its kind only at its end. */
async function storeLargeFile(
  ctx: Context,
  name: string,
  parts: (Iterable<Buffer> | AsyncIterable<Buffer>)[],
  { kinds }: FileRules,
): Promise<StoredFile> {
  const { id, storagePath } = await reservePlace(ctx);
  const seen = { sizeBytes: 0, pdfEnd: false };
  async function* watched() {
    let recent = Buffer.alloc(0);
    for (const part of parts) {
      for await (const chunk of part) {
        recent = Buffer.concat([recent.subarray(-PDF_END.length), chunk]);
        seen.pdfEnd ||= recent.includes(PDF_END);
        seen.sizeBytes += chunk.length;
        yield chunk;
      }
    }
  }
  await ctx.adapters.fileStore.put(storagePath, Readable.from(watched()));
  try {
    const stored = await ctx.adapters.fileStore.openAsBlob(storagePath);
    const mime = await judge(fileTypeFromBlob(stored), kinds, seen.pdfEnd);
    // Encoding an image afresh needs all of it in memory.
    if (isImage(mime)) throw new Refusal('too_large', `${fileTooLarge(LIMITS.uploadBytes)} for an image`);
    return { id, name: tidyName(name), mime, sizeBytes: seen.sizeBytes, storagePath };
  } catch (error) {
    await removeBytes(ctx, storagePath);
    throw error;
  }
}

/** Notes a new place before any bytes go there, so that they can be cleared should no row ever name them. */
export async function reservePlace(ctx: Context) {
  const id = newId();
  const storagePath = `${ctx.community.id}/${id.slice(-2)}/${id}`;
  await ctx.transaction(({ db, now }) =>
    db.insertInto('arrivingFiles').values({ storagePath, begunAt: now }).execute(),
  );
  return { id, storagePath };
}

export async function releasePlace({ db }: Tx, storagePath: string) {
  await db.deleteFrom('arrivingFiles').where('storagePath', '=', storagePath).execute();
}

export async function removeBytes({ adapters }: Context, storagePath: string) {
  await Promise.all([storagePath, thumbPath(storagePath)].map((key) => adapters.fileStore.remove(key)));
}

async function judge(detecting: Promise<{ mime: string } | undefined>, kinds: FileKinds, hasPdfEnd: boolean) {
  const mime = (await detecting.catch(unlessOutage))?.mime;
  if (!mime || !kinds.mimes.includes(mime)) {
    // It is often named .jpg, and then the advice alone would make no sense.
    const cause = mime?.startsWith('image/hei') ? 'This photo is in the HEIC format. ' : '';
    throw new Refusal('unsupported_type', `${cause}Choose a ${kinds.words} file.`);
  }
  if (mime === 'application/pdf' && !hasPdfEnd) {
    throw new Refusal('invalid', 'This PDF is damaged or incomplete. Save it again, or choose another.');
  }
  return mime;
}

export const tidyName = (name: string) =>
  name
    .replace(/\p{Cc}/gu, '')
    .trim()
    .slice(-200)
    .toWellFormed() || 'file';
