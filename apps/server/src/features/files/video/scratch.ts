import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { recurringJob, type Reader } from '#platform';

const scratchOf = ({ settings }: Reader) => join(settings.ROLLBOOK_DATA, 'converting');

const remove = (folder: string) => rm(folder, { recursive: true, force: true });

/** Lends a video an empty folder on this server's disk. */
export async function withScratch(ctx: Reader, id: string, work: (folder: string) => Promise<void>) {
  const folder = join(scratchOf(ctx), id);
  await remove(folder);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await work(folder).finally(() => remove(folder));
}

/** After a crash, the video may be deleted or be converted by another server. */
export const clearScratch = recurringJob('clear what conversions left', { everyMinutes: 60 }, async (ctx) => {
  if (!existsSync(scratchOf(ctx))) return;
  for (const id of await readdir(scratchOf(ctx))) {
    const isConverting = await ctx.dbAcrossCommunities
      .selectFrom('videoFiles')
      .select('id')
      .where((eb) => eb.and({ id, state: 'converting' }))
      .executeTakeFirst();
    if (!isConverting) await remove(join(scratchOf(ctx), id));
  }
});
