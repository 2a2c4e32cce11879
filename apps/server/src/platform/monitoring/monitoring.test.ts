import { members } from '@rollbook/contract/members';
import { expect, test, vi } from 'vitest';
import { testServer } from '#test';
import { freePort } from '../../../dev/free-port';
import { FinalFailure, job } from '../jobs/job';
import { readSettings } from '../settings';

const port = await freePort();
const server = await testServer({ environment: { METRICS_PORT: String(port), TRUST_PROXY: 'true' } });
const ask = (path) => fetch(`http://127.0.0.1:${port}${path}`);
const metrics = async () => (await ask('/metrics')).text();

test('the public port gives neither, even to this computer', async () => {
  for (const path of ['/metrics', '/readyz', '/api/v1/metrics'])
    expect(await (await fetch(server.url + path)).text()).not.toMatch(/rollbook_|"ok"/);
});

test('their port is off by default, and stays on this computer when the public one does not', () => {
  const { METRICS_PORT, METRICS_HOST } = readSettings({ HOST: '0.0.0.0' });
  expect([METRICS_PORT, METRICS_HOST]).toEqual([undefined, '127.0.0.1']);
  expect(() => readSettings({ METRICS_PORT: '3000' })).toThrow('METRICS_PORT must differ from PORT');
});

test('metrics count requests, sockets and jobs, and name nobody', async () => {
  const guild = await server.community();
  const id = await guild.record();
  await guild.owner.call(members.suspend, { id, reason: 'Arrears' });
  await guild.visitor.refusal(members.suspend, { id, reason: 'Arrears' });
  await guild.owner.listen('anything');
  const doomed = job('doomed', { bulk: true }, () => Promise.reject(new FinalFailure('No')));
  server.runtime.jobs.push(doomed);
  await guild.transaction((tx) => doomed.enqueue(tx, {}));
  await server.runJobs();
  await guild.transaction((tx) => doomed.enqueueAll(tx, [{}, {}]));
  server.clock.advance({ seconds: 90 });

  const text = await metrics();
  expect(text.split('\n')).toEqual(
    expect.arrayContaining([
      'rollbook_http_request_duration_seconds_count{method="POST",route="/api/v1/c/:slug/members/:id/suspend"} 2',
      'rollbook_http_responses_total{status="401"} 1',
      'rollbook_sockets 1',
      'rollbook_database_up 1',
      'rollbook_jobs_due{lane="bulk"} 2',
      'rollbook_jobs_delay_seconds{lane="bulk"} 90',
      'rollbook_jobs_failed 1',
    ]),
  );
  expect(text).toMatch(/^process_resident_memory_bytes \d+$/m);
  expect(text).not.toMatch(new RegExp(`${id}|${guild.slug}`));
});

test('a server is ready while its database answers, and until it is told to stop', async () => {
  expect((await ask('/readyz')).status).toBe(200);
  const read = vi.spyOn(server.runtime.database.engine, 'read').mockReturnValue(new Promise(() => {}));
  const [readiness, text] = await Promise.all([ask('/readyz'), metrics()]);
  expect([readiness.status, (await readiness.json()).message]).toEqual([
    503,
    'The database does not answer.',
  ]);
  expect(text).toContain('rollbook_database_up 0');

  read.mockRestore();
  expect((await ask('/readyz')).status).toBe(200);
  server.runtime.stopping.abort();
  expect((await ask('/readyz')).status).toBe(503);
});
