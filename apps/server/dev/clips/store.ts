import type { Context } from '#platform';
import { reservePlace } from '../../src/features/files/store';
import { prepareVideo } from '../../src/features/files/video/jobs';
import { recordUpload } from '../../src/features/files/video/upload';
import { readClip } from '.';

/** Puts a sample clip in the store as the actor's finished upload, and gives its id. */
export async function storeClip(
  ctx: Context,
  { mode = 1, poster = true }: { mode?: 1 | 2 | 3; poster?: boolean },
) {
  const name = `beam-${mode}.mp4` as const;
  const bytes = readClip(name);
  const file = { ...(await reservePlace(ctx)), name, mime: 'video/mp4', sizeBytes: bytes.length };
  await ctx.adapters.fileStore.put(file.storagePath, bytes);
  await ctx.transaction(async (tx) => {
    const { id } = await recordUpload(tx, file);
    await tx.db
      .updateTable('videoFiles')
      .set({ state: 'ready', durationSec: 20 })
      .where('id', '=', id)
      .execute();
    if (poster) await prepareVideo.enqueue(tx, { id });
  });
  return file.id;
}
