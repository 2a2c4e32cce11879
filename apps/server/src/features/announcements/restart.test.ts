import { accounts } from '@rollbook/contract/accounts';
import { communications } from '@rollbook/contract/announcements';
import { expect, onTestFinished, test } from 'vitest';
import { newId } from '#platform';
import { testServer } from '#test';
import { insertRows } from '../../../dev/large/insert-rows';
import { installationForCommands } from '../../../test/processes';
import { announce } from '../../../test/reaching';
import { startServer } from '../../../test/start-server';
import { IN_FLIGHT } from './delivery/deliver';

/** CI sends to 10,000, which takes longer than all of this feature's other tests. */
const RECIPIENTS = Number(process.env.TEST_RECIPIENTS ?? 1200);
const first = await testServer();

test(
  'a code overtakes an announcement, and a server killed midway misses nobody',
  { timeout: 600_000 },
  async () => {
    const guild = await first.community();
    const { communityId, ...record } = await guild
      .context()
      .db.selectFrom('memberships')
      .selectAll()
      .executeTakeFirst();
    const others = Array.from({ length: RECIPIENTS - 1 }, (_, index) => ({
      id: newId(),
      email: `${index}@example.org`,
    }));
    await insertRows(
      guild.context(),
      'memberships',
      others.map((own) => ({ ...record, ...own, userId: null })),
    );
    await first.stopServing();

    const commands = await installationForCommands();
    onTestFinished(() => commands.close());
    const doomed = commands.rollbook(['serve'], {
      env: { ...first.environment, PORT: String(commands.port) },
    });
    await doomed.printed(/http/);
    const { attempts, envelopesOnly } = first.smtp;
    const taken = envelopesOnly();
    const id = await announce(guild.owner.on(commands), { channels: ['email'], audience: {} });

    await expect.poll(() => taken.length, { timeout: 60_000 }).toBeGreaterThan(100);
    await first.visitor.on(commands).call(accounts.requestReset, { email: guild.owner.email });
    const askedAt = attempts.length;
    await expect.poll(() => taken.length, { timeout: 120_000 }).toBeGreaterThan(RECIPIENTS / 2);
    doomed.killWithChildren();
    await doomed.ended;
    expect(taken.length).toBeLessThan(RECIPIENTS);
    expect(taken.filter((to) => to === guild.owner.email)).toHaveLength(2);
    expect(attempts.lastIndexOf(guild.owner.email)).toBeLessThan(askedAt + 500);

    // Once the dead server's lease on its job has ended.
    const restarted = await startServer({ environment: first.environment });
    onTestFinished(() => restarted.close());
    restarted.clock.advance({ minutes: 2 });
    await restarted.runJobs();
    expect(new Set(taken).size).toBe(RECIPIENTS);
    expect(taken.length - 1 - RECIPIENTS).toBeLessThanOrEqual(IN_FLIGHT.email);
    expect(await guild.owner.on(restarted).call(communications.get, { id })).toMatchObject({
      status: 'sent',
      deliveryCounts: { queued: 0, sent: RECIPIENTS, failed: 0 },
    });
  },
);
