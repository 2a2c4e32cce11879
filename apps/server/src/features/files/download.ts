import { showsInPlace, type files } from '@rollbook/contract/files';
import type { Input } from '@rollbook/contract/operation';
import contentDisposition from 'content-disposition';
import { forbidden, found, type RequestContext } from '#platform';
import { isSigned } from './present';
import { isImage, thumbPath } from './store';

export async function downloadFile(ctx: RequestContext, input: Input<typeof files.download>) {
  const file = found(
    await ctx.db.selectFrom('files').selectAll().where('id', '=', input.id).executeTakeFirst(),
  );
  if (!file.isPublic && !isSigned(ctx, input))
    throw forbidden('This link has expired. Open the file again from its page.');

  // This address is bound to no viewer, so of a video it gives only the poster.
  const isVideo = file.mime.startsWith('video/');
  const wantsThumb = isVideo || (input.variant === 'thumb' && isImage(file.mime));
  const bytes = await ctx.adapters.fileStore.read(
    wantsThumb ? thumbPath(file.storagePath) : file.storagePath,
  );
  describeDownload(ctx, isVideo ? { name: 'poster.jpg', mime: 'image/jpeg' } : file);
  ctx.http.reply.header(
    'cache-control',
    file.isPublic ? 'public, max-age=31536000, immutable' : 'private, max-age=900',
  );
  return bytes;
}

/** Sets the headers of a download. */
export function describeDownload(
  { http }: RequestContext,
  { name: given, mime }: { name: string; mime: string },
) {
  // Whatever stood before a slash would be taken for a folder, and dropped.
  const name = given.replace(/[/\\]/g, '-');
  http.reply.headers({
    'content-type': mime,
    'content-disposition': contentDisposition(name, {
      type: showsInPlace(mime) ? 'inline' : 'attachment',
      fallback: name.replace(/[^\x20-\x7e]/g, '_'),
    }),
    'content-security-policy': showsInPlace(mime) ? "frame-ancestors 'self'" : "sandbox; default-src 'none'",
  });
}
