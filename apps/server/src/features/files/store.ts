import type { FileKinds } from '@rollbook/contract/files';
import { fileTypeFromBuffer } from 'file-type';
import { newId, Refusal, type Context } from '#platform';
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

export const thumbPath = (storagePath: string) => `${storagePath}.thumb`;
export const isImage = (mime: string) => mime.startsWith('image/');

/** Judges a file by its content and puts it in the store. */
export async function storeFile(
  ctx: Context,
  name: string,
  bytes: Buffer,
  { kinds, shape = 'page' }: FileRules,
): Promise<StoredFile> {
  const mime = await judge(bytes, kinds);
  const { full, thumb } = isImage(mime) ? await reencode(bytes, shape) : { full: bytes, thumb: null };
  const id = newId();
  const storagePath = `${ctx.community.id}/${id.slice(-2)}/${id}`;
  try {
    await ctx.adapters.fileStore.put(storagePath, full);
    if (thumb) await ctx.adapters.fileStore.put(thumbPath(storagePath), thumb);
  } catch (error) {
    await removeBytes(ctx, storagePath);
    throw error;
  }
  return { id, name: tidyName(name), mime, sizeBytes: full.length, storagePath };
}

export async function removeBytes({ adapters }: Context, storagePath: string) {
  await Promise.all([storagePath, thumbPath(storagePath)].map((key) => adapters.fileStore.remove(key)));
}

async function judge(bytes: Buffer, kinds: FileKinds): Promise<string> {
  if (bytes.length === 0) throw new Refusal('invalid', 'This file is empty.');
  const mime = (await fileTypeFromBuffer(bytes).catch(() => undefined))?.mime;
  if (!mime || !kinds.mimes.includes(mime)) {
    // It is often named .jpg, and then the advice alone would make no sense.
    const cause = mime?.startsWith('image/hei') ? 'This photo is in the HEIC format. ' : '';
    throw new Refusal('unsupported_type', `${cause}Choose a ${kinds.words} file.`);
  }
  if (mime === 'application/pdf' && !bytes.includes('%%EOF')) {
    throw new Refusal('invalid', 'This PDF is damaged or incomplete. Save it again, or choose another.');
  }
  return mime;
}

const tidyName = (name: string) =>
  name
    .replace(/\p{Cc}/gu, '')
    .trim()
    .slice(-200)
    .toWellFormed() || 'file';
