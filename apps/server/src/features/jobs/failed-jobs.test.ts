import { jobs } from '@rollbook/contract/jobs';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { job, recurringJob } from '#platform';
import { testServer } from '#test';
import { installationForCommands } from '../../../test/processes';
import { scheduleRecurringJobs } from '../../platform/jobs/queue';

const server = await testServer();
const operator = await server.user({ isOperator: true });
const failed = async () => (await operator.call(jobs.failed)).items;

let isBroken, done;
beforeEach(() => void ([isBroken, done] = [true, []]));

async function work(_, { to = 'nobody@example.org' }) {
  if (isBroken) throw new Error(`No way to ${to} at https://example.org/file?signature=secret`);
  done.push(to);
}
const [post, call, erase] = [
  job('post', { global: true }, work),
  job('call', { global: true }, work),
  job('erase', { global: true, insistent: true }, work),
];
server.runtime.jobs.push(post, call, erase);
await scheduleRecurringJobs(server.runtime);

async function pass(duration) {
  server.clock.advance(duration);
  await server.runJobs();
}
async function exhaust(...enqueued) {
  for (const [kind, to] of enqueued)
    await server.runtime.context().transaction((tx) => kind.enqueue(tx, { to }));
  for (let tries = 0; tries < 4; tries++) await pass({ minutes: 15 });
}

test('failed jobs are listed by kind, with nothing about a person, and retried by kind or together', async () => {
  await exhaust([post, 'asha@example.org'], [post, 'ben@example.org'], [call, '+447700900123']);
  const rest = {
    cause: 'No way to … at https://example.org/file…',
    failedAt: server.runtime.context().now,
    retriesByItself: false,
  };
  expect(await failed()).toEqual([
    { name: 'call', count: 1, ...rest },
    { name: 'post', count: 2, ...rest },
  ]);

  isBroken = false;
  expect(await operator.call(jobs.retry, { name: 'call' })).toEqual({ count: 1 });
  await server.runJobs();
  expect(done).toEqual(['+447700900123']);
  expect(await operator.call(jobs.retry)).toEqual({ count: 2 });
  await server.runJobs();
  expect([done.length, await failed()]).toEqual([3, []]);
});

test('the command line does the same, beside a running server', async () => {
  const site = await installationForCommands();
  onTestFinished(site.close);
  const rollbook = (...args) => site.rollbook(['jobs', ...args], { env: server.environment }).ended;
  await exhaust([post, 'asha@example.org']);
  const [listed, unknown] = await Promise.all([rollbook('failed'), rollbook('retry', 'other')]);
  expect(listed.stdout).toMatch(/^post: 1 failed, .*\n {2}No way to … at/);
  expect(unknown).toMatchObject({ code: 1, stderr: 'No job called "other" has failed.\n' });

  isBroken = false;
  expect((await rollbook('retry', 'post')).stdout).toBe('1 job will be tried again.\n');
  await server.runJobs();
  expect(done).toEqual(['asha@example.org']);
});

test('a failed job is forgotten after 30 days, but an insistent one is tried until it is done', async () => {
  await exhaust([post, 'asha@example.org'], [erase, 'ben@example.org']);
  for (let day = 0; day < 29; day++) await pass({ days: 1 });
  expect(await failed()).toHaveLength(2);
  await pass({ days: 2 });
  expect(await failed()).toMatchObject([{ name: 'erase', retriesByItself: true }]);
  isBroken = false;
  await pass({ days: 1 });
  expect([done, await failed()]).toEqual([['ben@example.org'], []]);
});

test('a schedule that keeps failing is listed until it works', async () => {
  server.runtime.jobs.push(recurringJob('wind the clock', { everyMinutes: 60 }, (ctx) => work(ctx, {})));
  await scheduleRecurringJobs(server.runtime);
  await exhaust();
  expect(await failed()).toMatchObject([{ name: 'wind the clock', retriesByItself: true }]);
  isBroken = false;
  await pass({ hours: 1 });
  expect(await failed()).toEqual([]);
});
