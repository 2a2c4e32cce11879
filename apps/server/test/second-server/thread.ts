import { parentPort } from 'node:worker_threads';
import { pino } from 'pino';
import { WEB_ROOT } from '../../dev/web-root';
import { openApp } from '../../src/app';
import { serve } from '../../src/platform/serve';
import { readSettings } from '../../src/platform/settings';

const servers = new Map();

const orders = {
  async open(id, { environment, time, gatewayOrigins }) {
    const runtime = await openApp(readSettings(environment), {
      clock: () => time[0],
      gatewayOrigins,
      log: pino({ level: 'error' }, { write: console.error }),
    });
    servers.set(id, { runtime, ...(await serve(runtime, WEB_ROOT)) });
    return servers.get(id).port;
  },
  startWorker: (id) => servers.get(id).worker.start(),
  runJobs: (id) => servers.get(id).worker.drain(),
  async close(id) {
    const { stop, runtime } = servers.get(id);
    servers.delete(id);
    await stop();
    await runtime.close();
  },
};

parentPort.on('message', ({ order, id, details, replyTo }) =>
  orders[order](id, details).then(
    (value) => replyTo.postMessage({ value }),
    (error) => replyTo.postMessage({ error }),
  ),
);
