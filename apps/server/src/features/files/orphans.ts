import { posix } from 'node:path';
import { later, recurringJob, rowLimit, type Context } from '#platform';
import { releasePlace, removeBytes } from './store';

// A crash between storing bytes and recording them leaves an orphan. Only places that this database itself reserved are
// ever cleared, so an empty or an older database cannot harm the files that it has never heard of.

const ARRIVES_WITHIN = { days: -1 };
const DOUBTED_FOR = { days: -30 };
const MOST_IN_A_ROUND = 5000;
const KEYS_IN_A_QUERY = 500;

/** Thumbnails and what tus keeps are named after their file. */
const placeOf = (key: string) => key.replace(/\.\w+$/, '');
/** A place is named by an id, and ids sort by time. */
const isAfter = (place: string, other: string) => posix.basename(place) > posix.basename(other);

export const clearOrphans = recurringJob('clear orphaned files', { everyMinutes: 24 * 60 }, async (ctx) => {
  const overdue = await ctx.db
    .selectFrom('arrivingFiles')
    .selectAll()
    .where('begunAt', '<', later(ctx.now, ARRIVES_WITHIN))
    .orderBy('begunAt')
    .limit(rowLimit(MOST_IN_A_ROUND))
    .execute();

  let isBehind: boolean | undefined;
  for (const { storagePath, begunAt } of overdue) {
    if (ctx.stopping.aborted) return;
    if ((await holdsBytes(ctx, storagePath)) && (await recorded(ctx, [storagePath])).length === 0) {
      isBehind ??= await storeHasMovedOn(ctx, storagePath);
      if (!isBehind) await removeBytes(ctx, storagePath);
      else if (begunAt > later(ctx.now, DOUBTED_FOR)) continue;
    }
    await ctx.transaction((tx) => releasePlace(tx, storagePath));
  }
  if (isBehind)
    ctx.log.warn('The file storage holds newer files than the database knows, so none was cleared');
});

async function holdsBytes({ adapters }: Context, place: string) {
  for await (const { key } of adapters.fileStore.list(posix.dirname(place)))
    if (placeOf(key) === place) return true;
  return false;
}

const recorded = ({ dbAcrossCommunities }: Context, places: string[]) =>
  dbAcrossCommunities.selectFrom('files').select('storagePath').where('storagePath', 'in', places).execute();

/** A copy of the database made in mid-upload takes a real file for an orphan. Later files that it lacks give it away. */
async function storeHasMovedOn(ctx: Context, since: string) {
  const newer = new Set<string>();
  for await (const { key } of ctx.adapters.fileStore.list())
    if (/\/[\da-f]{2}\/[\da-f-]{36}$/.test(placeOf(key)) && isAfter(placeOf(key), since))
      newer.add(placeOf(key));

  for (const unchecked = [...newer]; unchecked.length > 0;) {
    const places = unchecked.splice(0, KEYS_IN_A_QUERY);
    // In this order, so that one which arrives meanwhile is found by either.
    const arriving = await ctx.db
      .selectFrom('arrivingFiles')
      .select('storagePath')
      .where('storagePath', 'in', places)
      .execute();
    const known = new Set([...arriving, ...(await recorded(ctx, places))].map((row) => row.storagePath));
    if (known.size < places.length) return true;
  }
  return false;
}
