import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { MessageChannel, Worker } from 'node:worker_threads';

const ENTRY = JSON.stringify(new URL('thread.ts', import.meta.url));
const LOADER = `import('tsx/esm/api').then(({ register }) => register() && import(${ENTRY}))`;

let thread;

/** A server in another thread, where it shares no module's memory with this one's. `time` is the shared clock. */
export async function startSecondServer({ environment, time, gatewayOrigins }) {
  (thread ??= new Worker(LOADER, { eval: true, execArgv: [] })).unref();
  const id = randomUUID();

  async function tell(order, details) {
    const { port1: replies, port2: replyTo } = new MessageChannel();
    thread.postMessage({ order, id, details, replyTo }, [replyTo]);
    const [{ value, error }] = await once(replies, 'message');
    replies.close();
    if (error) throw error;
    return value;
  }

  const port = await tell('open', { environment, time, gatewayOrigins });
  return {
    port,
    url: `http://localhost:${port}`,
    startWorker: () => tell('startWorker'),
    runJobs: () => tell('runJobs'),
    close: () => tell('close'),
  };
}
