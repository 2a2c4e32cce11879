import { job } from '../jobs/job';
import type { Runtime } from '../runtime';
import { Hub, type Signal } from './hub';

/** SQLite cannot tell another process anything, so there a command leaves its hints for the server as a job. */
export function relayedHub(
  { database: { engine }, log }: Pick<Runtime, 'database' | 'log'>,
  runtime: () => Runtime,
) {
  const relaying = job(
    'pass on a command’s hints',
    { global: true },
    (_, { signals }: { signals: Signal[] }) => Promise.resolve(hub.deliver(signals)),
  );
  async function leaveForServer(signals: Signal[]) {
    const ctx = runtime().context();
    if (!ctx.isServing) await ctx.transaction((tx) => relaying.enqueue(tx, { signals }));
  }
  const hub: Hub = new Hub(engine.channel?.broadcast ?? leaveForServer, log);
  return { hub, relaying };
}
