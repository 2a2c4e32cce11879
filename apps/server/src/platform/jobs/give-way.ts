import { setTimeout } from 'node:timers/promises';
import type { Context } from '../context';
import { rowLimit } from '../database/paging';
import { prepared } from '../database/prepared';

/** Long enough for another process to find the database free. */
const PAUSE_MS = 4;
const LONGEST_PAUSE_MS = 250;

const readUrgent = prepared((db) =>
  db
    .selectFrom('jobs')
    .select('id')
    .where('lane', '=', 'urgent')
    .where('runAt', 'is not', null)
    .where('lastError', 'is', null)
    .limit(rowLimit(1)),
);

/**
 * Call between the long transactions of long work. It waits for a lull, since a request or the mailing of a code takes
 * many turns of the event loop, and each of them would otherwise wait for a whole step.
 */
export async function giveWay(ctx: Context) {
  for (const end = performance.now() + LONGEST_PAUSE_MS; performance.now() < end;) {
    const before = performance.eventLoopUtilization();
    await setTimeout(PAUSE_MS);
    if (!ctx.isServing) return;
    if (performance.eventLoopUtilization(before).idle > 1 && (await readUrgent(ctx, {})).length === 0) return;
  }
}
