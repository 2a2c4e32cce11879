import type { AddressInfo } from 'node:net';
import { createHttpServer } from './http/server';
import { Worker } from './jobs/worker';
import { Refusal } from './refusal';
import type { Runtime } from './runtime';

/** How long a stop waits for requests that are under way. */
const STOP_GRACE_MS = 10_000;

const LISTEN_FAILURES: Record<string, (port: number, host: string) => string> = {
  EADDRINUSE: (port) => `Port ${port} is already in use. Stop the other program, or set PORT to a free one.`,
  EACCES: (port) => `This user may not listen on port ${port}. Set PORT to 1024 or higher.`,
  EADDRNOTAVAIL: (_, host) => `The setting HOST (${host}) is not an address of this computer.`,
};

/** Starts answering requests; `worker.start()` starts the jobs. `stop` finishes what is under way, and leaves the runtime open. */
export async function serve(runtime: Runtime, webRoot: string) {
  const { PORT, HOST, DATABASE_URL, ROLLBOOK_DATA } = runtime.settings;
  const folder = DATABASE_URL ? undefined : (await import('./database/sqlite')).claimFolder(ROLLBOOK_DATA);
  const http = await createHttpServer(runtime, webRoot);
  const worker = new Worker(runtime);

  async function stop() {
    const impatience = setTimeout(() => http.server.closeAllConnections(), STOP_GRACE_MS);
    runtime.stopping.abort();
    await Promise.all([http.close(), worker.stop()]);
    clearTimeout(impatience);
    folder?.release();
  }

  try {
    await runtime.hub.listenToOtherServers();
    await http.listen({ port: PORT, host: HOST });
  } catch (error) {
    await stop();
    const explain = LISTEN_FAILURES[(error as NodeJS.ErrnoException).code ?? ''];
    throw explain ? new Refusal('unavailable', explain(PORT, HOST)) : error;
  }
  return { port: (http.server.address() as AddressInfo).port, worker, stop };
}
