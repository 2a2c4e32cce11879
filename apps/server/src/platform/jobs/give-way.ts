import { setTimeout } from 'node:timers/promises';
import type { Context } from '../context';

const WAIT_MS = 250;
/** Long enough for another process to find the database free. */
const PAUSE_MS = 4;
const LONGEST_PAUSE_MS = 150;

/** Call between the long transactions of long work. It waits for a lull, so that a request of many turns can finish. */
export async function giveWayToRequests() {
  for (const end = performance.now() + LONGEST_PAUSE_MS; performance.now() < end;) {
    const before = performance.eventLoopUtilization();
    await setTimeout(PAUSE_MS);
    if (performance.eventLoopUtilization(before).idle > 1) return;
  }
}

/** Call between the steps of long work. Mailing a code takes many turns of the event loop, and each would wait a step. */
export async function giveWayToUrgentJobs({ db }: Context) {
  const urgent = await db
    .selectFrom('jobs')
    .select('id')
    .where('lane', '=', 'urgent')
    .where('runAt', 'is not', null)
    .where('lastError', 'is', null)
    .executeTakeFirst();
  await setTimeout(urgent ? WAIT_MS : 1);
}
