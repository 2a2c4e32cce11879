import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import { listFailedJobs } from '../jobs/failed';
import { LANES } from '../jobs/job';
import type { Runtime } from '../runtime';

/** Starts measuring. No label comes from a request's own text, so none names a person and their number is bounded. */
export function measure(runtime: Runtime, http: FastifyInstance) {
  const register = new Registry();
  collectDefaultMetrics({ register });
  const named = (name: string, help: string, ...labelNames: string[]) => ({
    name: `rollbook_${name}`,
    help,
    labelNames,
    registers: [register],
  });

  const answers = new Counter(named('http_responses_total', 'Answers, by status', 'status'));
  const durations = new Histogram({
    ...named('http_request_duration_seconds', 'The time to answer, by route', 'method', 'route'),
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 5],
  });
  http.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    answers.inc({ status: statusCode });
    durations.observe({ method, route: routeOptions.url ?? '/*' }, elapsedTime / 1000);
    done();
  });

  const sockets = new Gauge(named('sockets', 'Open sockets on this server'));
  const databaseUp = new Gauge(named('database_up', 'Whether the database answers'));
  const due = new Gauge(named('jobs_due', 'Jobs that wait for a worker, on any server', 'lane'));
  const delay = new Gauge(named('jobs_delay_seconds', 'How long the oldest due job has waited', 'lane'));
  const failed = new Gauge(named('jobs_failed', 'Jobs that have run out of tries, on any server'));

  async function countJobs() {
    const ctx = runtime.context();
    for (const lane of LANES) {
      const { count, oldest } = await ctx.db
        .selectFrom('jobs')
        .select((eb) => [eb.fn.countAll<number>().as('count'), eb.fn.min('runAt').as('oldest')])
        .where('lane', '=', lane)
        .where('runAt', '<=', ctx.now)
        .executeTakeFirstOrThrow();
      due.set({ lane }, count);
      delay.set({ lane }, (Date.parse(ctx.now) - Date.parse(oldest ?? ctx.now)) / 1000);
    }
    failed.set((await listFailedJobs(ctx)).reduce((sum, { count }) => sum + count, 0));
  }

  return {
    contentType: register.contentType,
    async report(databaseAnswers: boolean) {
      sockets.set(http.websocketServer.clients.size);
      databaseUp.set(Number(databaseAnswers));
      if (databaseAnswers) await countJobs();
      return register.metrics();
    },
  };
}
