import { setTimeout as pause } from 'node:timers/promises';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Runtime } from '../runtime';
import { measure } from './metrics';

const PATIENCE_MS = 2000;

/**
 * Readiness and metrics have a port of their own, so that no proxy passes them on by mistake. Mail and file storage are
 * no part of readiness: every server shares them, and their outage must not take all servers out of service.
 */
export function createMonitor(runtime: Runtime, http: FastifyInstance) {
  const databaseAnswers = () =>
    Promise.race([
      runtime.database.engine.read('select 1', []).then(Boolean, () => false),
      pause(PATIENCE_MS, false, { ref: false }),
    ]);
  const metrics = measure(runtime, http);
  const monitor = Fastify({ forceCloseConnections: true });

  monitor.get('/readyz', async (_, reply) => {
    const notReady = (message: string) => reply.status(503).send({ code: 'unavailable', message });
    if (runtime.stopping.signal.aborted) return notReady('This server is stopping.');
    return (await databaseAnswers()) ? { ok: true } : notReady('The database does not answer.');
  });
  monitor.get('/metrics', async (_, reply) =>
    reply.type(metrics.contentType).send(await metrics.report(await databaseAnswers())),
  );
  return monitor;
}
