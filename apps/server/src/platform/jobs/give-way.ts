import { setTimeout } from 'node:timers/promises';
import type { Context } from '../context';

const WAIT_MS = 250;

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
