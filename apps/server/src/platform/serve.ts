import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { createHttpServer } from './http/server';
import { Worker } from './jobs/worker';
import { Refusal } from './refusal';
import type { Runtime } from './runtime';

/** How long a stop waits for requests that are under way. */
const STOP_GRACE_MS = 10_000;

/** `prefix` begins the names of the settings that chose the port and the host. */
async function listen(server: FastifyInstance, port: number, host: string, prefix = '') {
  const failures: Record<string, string> = {
    EADDRINUSE: `Port ${port} is already in use. Stop the other program, or set ${prefix}PORT to a free one.`,
    EACCES: `This user may not listen on port ${port}. Set ${prefix}PORT to 1024 or higher.`,
    EADDRNOTAVAIL: `The setting ${prefix}HOST (${host}) is not an address of this computer.`,
  };
  await server.listen({ port, host }).catch((error: unknown) => {
    const explanation = failures[(error as NodeJS.ErrnoException).code ?? ''];
    throw explanation ? new Refusal('unavailable', explanation) : error;
  });
}

/** Starts answering requests; `worker.start()` starts the jobs. `stop` finishes what is under way, and leaves the runtime open. */
export async function serve(runtime: Runtime, webRoot: string) {
  const { PORT, HOST, METRICS_PORT, METRICS_HOST, DATABASE_URL, ROLLBOOK_DATA } = runtime.settings;
  const folder = DATABASE_URL ? undefined : (await import('./database/sqlite')).claimFolder(ROLLBOOK_DATA);
  const http = await createHttpServer(runtime, webRoot);
  const monitor = METRICS_PORT
    ? (await import('./monitoring/listener')).createMonitor(runtime, http)
    : undefined;
  const worker = new Worker(runtime);

  async function stop() {
    const impatience = setTimeout(() => http.server.closeAllConnections(), STOP_GRACE_MS);
    runtime.stopping.abort();
    await Promise.all([http.close(), worker.stop()]);
    clearTimeout(impatience);
    await monitor?.close();
    folder?.release();
  }

  try {
    runtime.isServing = true;
    await runtime.hub.listenToOtherServers(runtime.database.engine);
    await listen(http, PORT, HOST);
    if (monitor && METRICS_PORT) await listen(monitor, METRICS_PORT, METRICS_HOST, 'METRICS_');
  } catch (error) {
    await stop();
    throw error;
  }
  return { port: (http.server.address() as AddressInfo).port, worker, stop };
}
