import { expect, onTestFinished, test, vi } from 'vitest';
import { notify } from '#features/notifications';
import { testServer, times } from '#test';
import { job, recurringJob } from './job';
import { claimJob } from './queue';
import { Worker } from './worker';

const server = await testServer();
const guild = await server.community({ name: 'Guild <b>\u202e"of" Surveyors' });

function register(...definition) {
  const defined = job(...definition);
  server.runtime.jobs.push(defined);
  return defined;
}

async function runForADay() {
  for (let hour = 0; hour < 24; hour += 4) {
    await server.runJobs();
    server.clock.advance({ hours: 4 });
  }
}

test('a job exists only if its transaction commits, and runs once, in its community', async () => {
  const runs = [];
  const note = register('note', {}, async (ctx, { n }) => void runs.push([ctx.community.id, n]));
  await guild
    .transaction((tx) => note.enqueue(tx, { n: 99 }).then(() => Promise.reject(new Error('No'))))
    .catch(() => undefined);
  await times(10, (n) => guild.transaction((tx) => note.enqueue(tx, { n })));
  await runForADay();
  expect(runs.sort()).toEqual(await times(10, (n) => [guild.id, n]));
});

test('a heavy job is handed to another process, and is tried again if that dies', async () => {
  const [here, handed] = [[], []];
  const isHeavy = async (_, { rows }) => rows > 10;
  const sort = register('sort', { isHeavy }, async (_, { rows }) => void here.push(rows));
  server.runtime.adapters.runOwnCommand = async (words) => {
    if (words[0] === 'jobs' && handed.push(words) === 1) throw new Error('Killed');
  };
  await guild.transaction((tx) => sort.enqueueAll(tx, [{ rows: 1 }, { rows: 99 }]));
  await runForADay();
  server.runtime.adapters.runOwnCommand = undefined;
  expect(here).toEqual([1]);
  expect(handed).toEqual([['jobs', 'perform', expect.any(String)], handed[0]]);
});

test('a job that keeps failing gets one try and three retries', async () => {
  let tries = 0;
  const doomed = register('doomed', {}, () => Promise.reject(new Error(`Try ${++tries}`)));
  await guild.transaction((tx) => doomed.enqueue(tx, {}));
  await server.runJobs();
  expect(tries).toBe(1);
  await runForADay();
  expect(tries).toBe(4);
});

test("a dead server's job is taken over once its lease ends", async () => {
  let runs = 0;
  const orphan = register('orphan', {}, async () => void runs++);
  await guild.transaction((tx) => orphan.enqueue(tx, {}));
  await claimJob(server.runtime, 'normal');
  await server.runJobs();
  expect(runs).toBe(0);
  server.clock.advance({ minutes: 1 });
  await server.runJobs();
  expect(runs).toBe(1);
});

test('an urgent job does not wait behind slow ones', async () => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const finished = [];
  const slow = register('slow', {}, () => released.then(() => void finished.push('slow')));
  const code = register('code', { urgent: true }, async () => release(finished.push('code')));
  await times(10, () => guild.transaction((tx) => slow.enqueue(tx, {})));
  await guild.transaction((tx) => code.enqueue(tx, {}));
  await server.runJobs();
  expect(finished).toEqual(['code', ...Array(10).fill('slow')]);
});

test('a service that hangs holds up only the jobs that need it', async () => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const finished = [];
  const hanging = register('hanging', { needs: 'mail' }, () => released);
  await times(10, () => guild.transaction((tx) => hanging.enqueue(tx, {})));
  server.clock.advance({ seconds: 1 });
  for (const needs of [undefined, 'push', 'gateway', 'storage']) {
    const other = register(`needs ${needs}`, { needs }, async () => void finished.push(needs));
    await guild.transaction((tx) => other.enqueue(tx, {}));
  }
  const running = server.runJobs();
  onTestFinished(() => (release(), running));
  await expect.poll(() => finished).toHaveLength(4);
});

test('a job that keeps ending its server is given up', async () => {
  let runs = 0;
  const deadly = register('deadly', {}, async () => void runs++);
  await guild.transaction((tx) => deadly.enqueue(tx, {}));
  for (let deaths = 0; deaths < 10; deaths++) {
    await claimJob(server.runtime, 'normal');
    server.clock.advance({ minutes: 1 });
  }
  await server.runJobs();
  const row = await guild
    .context()
    .db.selectFrom('jobs')
    .selectAll()
    .where('name', '=', 'deadly')
    .executeTakeFirst();
  expect([runs, row.runAt, row.lastError]).toEqual([0, null, expect.stringContaining('server stopped')]);
});

test('a server that cannot write when it starts schedules its recurring jobs once it can', async () => {
  const runs = [];
  const jobs = [recurringJob('hourly', { everyMinutes: 60 }, async () => void runs.push('ran'))];
  const worker = new Worker({ ...server.runtime, jobs });
  const writing = vi
    .spyOn(server.runtime.database.engine, 'transaction')
    .mockRejectedValueOnce(new Error('Full'));
  const complaints = vi.spyOn(server.runtime.log, 'error').mockReturnValue();
  onTestFinished(() => (writing.mockRestore(), complaints.mockRestore(), worker.stop()));
  await worker.start();
  await expect.poll(() => runs).toEqual(['ran']);
  expect(complaints).toHaveBeenCalledOnce();
});

const mail = ({ id }, title = 'News') =>
  guild.transaction((tx) =>
    notify(tx, id, { type: 'news', title, body: '<script>1</script>', path: [], byMail: true }),
  );

test.each([
  ['is tried again after a passing refusal', 451, 1],
  ['is given up after a final refusal', 550, 0],
])('mail %s', async (_, code, delivered) => {
  const member = await guild.member();
  server.smtp.refusals.set(member.email, code);
  await mail(member);
  expect(await server.mailTo(member.email)).toEqual([]);
  server.smtp.refusals.clear();
  await runForADay();
  expect(await server.mailTo(member.email)).toHaveLength(delivered);
});

test('text stays text in the headers and the body of a mail', async () => {
  const member = await guild.member();
  await mail(member, 'Hello\r\nBcc: thief@example.org');
  const [{ html, text }] = await server.mailTo(member.email);
  expect(await server.mailTo('thief@example.org')).toEqual([]);
  expect(text).toContain('<script>1</script>');
  expect(html).not.toMatch(/<script>|<b>/);
});
