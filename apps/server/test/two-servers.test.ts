import { accounts } from '@rollbook/contract/accounts';
import { home } from '@rollbook/contract/home';
import { members } from '@rollbook/contract/members';
import { describe, expect, onTestFinished, test } from 'vitest';
import { later, recurringJob } from '#platform';
import { onPostgres, PASSWORD, testServer, times } from '#test';
import { scheduleRecurringJobs } from '../src/platform/jobs/queue';
import { announce } from './reaching';
import { startServer } from './start-server';

const server = onPostgres && (await testServer({ twoServers: true, environment: { MAIL_PER_MINUTE: '12' } }));

describe.runIf(onPostgres)('two servers that take turns', () => {
  test('allow 20 wrong passwords between them, and then neither takes the right one', async () => {
    const { email } = await server.user();
    const signIn = (password) => server.visitor.send(accounts.signIn, { email, password });
    const statuses = (await times(30, () => signIn('not the password'))).map(({ status }) => status);
    expect(statuses.sort()).toEqual([...Array(20).fill(401), ...Array(10).fill(429)]);
    expect(await times(2, () => signIn(PASSWORD))).toMatchObject([{ status: 429 }, { status: 429 }]);
    server.clock.advance({ minutes: 15 });
    expect(await times(2, () => signIn(PASSWORD))).toMatchObject([{ status: 200 }, { status: 200 }]);
  });

  test('send six codes an hour between them', async () => {
    const { email } = await server.user();
    await times(10, () => server.visitor.send(accounts.requestReset, { email }));
    expect(await server.mailTo(email)).toHaveLength(6);
  });

  test('both refuse a token as soon as either has signed it out', async () => {
    const user = await server.user();
    await times(2, () => user.call(home.me));
    await user.call(accounts.signOut);
    expect(await times(2, () => user.send(home.me))).toMatchObject([{ status: 401 }, { status: 401 }]);
  });

  test('both find a member at once by a name that either was given', async () => {
    const guild = await server.community();
    const found = () =>
      times(2, async () => (await guild.owner.call(members.list, { q: 'Okonkwo' })).items.length);
    expect(await found()).toEqual([0, 0]);
    await guild.record({ name: 'Ada Okonkwo' });
    expect(await found()).toEqual([1, 1]);
  });

  test('send a scheduled announcement once, at the pace that they share', async () => {
    const guild = await server.community();
    await times(5, () => guild.member());
    const sendAt = later(guild.context().now, { hours: 1 });
    await announce(guild.owner, { title: 'Scheduled', channels: ['email'], audience: {}, sendAt });
    async function sentAfter(duration) {
      server.clock.advance(duration);
      await server.runJobs();
      return server.smtp.received.filter(({ subject }) => subject === 'Scheduled').map(({ to }) => to);
    }
    expect(await sentAfter({ minutes: 59 })).toHaveLength(0);
    expect(await sentAfter({ minutes: 1 })).toHaveLength(2);
    expect(await sentAfter({ seconds: 10 })).toHaveLength(4);
    expect(new Set(await sentAfter({ seconds: 10 })).size).toBe(6);
    expect(await sentAfter({ hours: 1 })).toHaveLength(6);
  });
});

test.runIf(onPostgres)(
  'a recurring job runs once a round on two servers, and goes on when one stops',
  async () => {
    const first = await startServer();
    onTestFinished(first.close);
    const second = await startServer({ environment: first.environment, now: first.runtime.context().now });
    onTestFinished(second.close);
    const rounds = [];
    for (const { runtime } of [first, second]) {
      runtime.jobs.push(
        recurringJob('chime', { everyMinutes: 60 }, async ({ now }) => void rounds.push(now)),
      );
      await scheduleRecurringJobs(runtime);
    }
    for (let hour = 1; hour <= 6; hour++) {
      if (hour === 5) await first.stopServing();
      for (const { clock } of [first, second]) clock.advance({ hours: 1 });
      await Promise.all([first.runJobs(), second.runJobs()]);
      expect(rounds).toHaveLength(hour);
    }
  },
);
