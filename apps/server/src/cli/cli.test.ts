import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { accounts } from '@rollbook/contract/accounts';
import { home } from '@rollbook/contract/home';
import { test as base, describe, expect } from 'vitest';
import { clientOf, onPostgres, PASSWORD } from '#test';
import { buildServer } from '../../../../scripts/build-server';
import { installationForCommands } from '../../test/processes';
import { turnOnTwoStep } from '../../test/signing-in';

await buildServer();

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern
  async site({}, provide) {
    const site = await installationForCommands();
    await provide(site);
    await site.close();
  },
});

const email = 'asha@example.org';
const setUp = (site, options = [], input = `${PASSWORD}\n`) =>
  site.rollbook(['setup', '--community', 'Guild', '--slug', 'guild', '--email', email, ...options], { input })
    .ended;
const startDemo = (site) => site.start([process.execPath, '--import', 'tsx', 'apps/server/dev/demo/main.ts']);

async function running(server) {
  await server.printed(/is running at/);
  return server;
}

/** Exit code 1, and one line that names the cause. */
async function expectRefusal(ended, words) {
  const { code, stderr } = await ended;
  expect({ code, lines: stderr.trim().split('\n') }).toEqual({
    code: 1,
    lines: [expect.stringContaining(words)],
  });
}

describe.concurrent('the command line', () => {
  test('has help for every command, and exits 2 for a wrong call', async ({ site }) => {
    for (const command of ['serve', 'setup', 'reset-password', 'reset-two-step']) {
      expect(await site.rollbook([command, '--help']).ended).toMatchObject({
        code: 0,
        stdout: expect.stringContaining(`Usage: rollbook ${command}`),
      });
    }
    for (const call of [[], ['sreve'], ['setup', '--slug', 'guild'], ['reset-password']])
      expect((await site.rollbook(call).ended).code).toBe(2);
  });

  test('sets up communities and resets credentials beside a running server', async ({ site }) => {
    await running(site.rollbook(['serve']));
    const options = ['--name', 'Asha Rao', '--time-zone', 'Asia/Kolkata', '--currency', 'inr'];
    expect((await setUp(site, options, `\uFEFF${PASSWORD}\r\n`)).code).toBe(0);
    expect((await setUp(site, ['--community', 'Second', '--slug', 'second'])).code).toBe(0);

    const visitor = clientOf(site.url);
    const { accessToken } = await visitor.call(accounts.signIn, { email, password: PASSWORD });
    const owner = clientOf(site.url, { token: () => accessToken });
    expect(await owner.call(home.me)).toMatchObject({
      user: { name: 'Asha Rao', isOperator: true },
      memberships: [
        { community: { slug: 'guild', timeZone: 'Asia/Kolkata', currency: 'INR' } },
        { community: { slug: 'second', timeZone: 'UTC', currency: 'USD' } },
      ],
    });

    await turnOnTwoStep({ clock: { read: Date.now } }, owner);
    const password = ' with spaces ';
    expect(
      (await site.rollbook(['reset-password', 'Asha@Example.org'], { input: password }).ended).code,
    ).toBe(0);
    expect((await owner.refusal(home.me)).status).toBe(401);
    expect((await visitor.refusal(accounts.signIn, { email, password })).code).toBe('second_step');
    expect((await site.rollbook(['reset-two-step', email]).ended).code).toBe(0);
    await visitor.call(accounts.signIn, { email, password });
  });

  test('names what is wrong with its input', async ({ site }) => {
    await expectRefusal(setUp(site, [], ''), 'password on standard input');
    await expectRefusal(setUp(site, [], 'short'), 'password: Use at least 8');
    await expectRefusal(setUp(site, ['--time-zone', 'Mars/Olympus']), 'Choose a time zone');
    expect((await setUp(site)).code).toBe(0);
    await expectRefusal(setUp(site), 'already has the address "guild"');
    await expectRefusal(
      site.rollbook(['reset-password', 'who@example.org'], { input: PASSWORD }).ended,
      'No account has the address',
    );
  });
});

describe.concurrent('rotate-secret', () => {
  const opens = async (site, env) => (await site.rollbook(['jobs', 'failed'], { env }).ended).code === 0;

  test.skipIf(onPostgres)(
    'replaces the secret in the data folder, and a kill on either side of its commit does no harm',
    async ({ site }) => {
      const [present, next] = ['secret', 'secret.next'].map((name) => join(site.folder, name));
      await expectRefusal(site.rollbook(['rotate-secret']).ended, 'There is no community here');
      await setUp(site);
      const old = await readFile(present, 'utf8');
      await writeFile(next, 'never committed');
      expect((await site.rollbook(['rotate-secret']).ended).stdout).toContain('It ends every sign-in');
      const fresh = await readFile(present, 'utf8');
      expect(await opens(site, { ROLLBOOK_SECRET: old })).toBe(false);

      await Promise.all([writeFile(present, old), writeFile(next, fresh)]);
      expect(await opens(site)).toBe(true);
      expect(await readFile(present, 'utf8')).toBe(fresh);
    },
  );

  test('takes the next ROLLBOOK_SECRET from standard input, can be repeated, and refuses while a server runs', async ({
    site,
  }) => {
    site.environment.ROLLBOOK_SECRET ??= 'o'.repeat(32);
    const ROLLBOOK_SECRET = 'n'.repeat(32);
    const rotate = (input = `${ROLLBOOK_SECRET}\r\n`) => site.rollbook(['rotate-secret'], { input }).ended;
    await setUp(site);
    await expectRefusal(rotate('short'), 'at least 32');
    const server = await running(site.rollbook(['serve']));
    await expectRefusal(rotate(), 'Stop it first');
    server.signal('SIGTERM');
    await server.ended;
    expect([(await rotate()).code, (await rotate()).code]).toEqual([0, 0]);
    expect([await opens(site), await opens(site, { ROLLBOOK_SECRET })]).toEqual([false, true]);
  });
});

describe.concurrent('serve', () => {
  test('prints the set-up link only while there is no owner, and stops cleanly on SIGTERM', async ({
    site,
  }) => {
    async function startAndStop() {
      const server = await running(site.rollbook(['serve']));
      expect((await fetch(`${site.url}/healthz`)).ok).toBe(true);
      server.signal('SIGTERM');
      const { stdout, ...rest } = await server.ended;
      expect(rest).toEqual({ code: 0, stderr: '' });
      return stdout;
    }
    expect(await startAndStop()).toContain(`${site.url}/setup?token=`);
    await setUp(site);
    expect(await startAndStop()).not.toContain('/setup');
  });

  test('stops when SIGTERM is sent to npm start', async ({ site }) => {
    // The option leaves out only the build that comes before the start.
    const npm = await running(site.start(['npm', 'start', '--ignore-scripts', '--no-update-notifier']));
    npm.signal('SIGTERM');
    await expect
      .poll(() =>
        fetch(`${site.url}/healthz`).then(
          () => 'serving',
          () => 'stopped',
        ),
      )
      .toBe('stopped');
    expect((await npm.ended).code).toBe(0);
  });

  test('refuses a port in use', async ({ site }) => {
    const other = createServer().listen(site.port, '127.0.0.1');
    await once(other, 'listening');
    await expectRefusal(site.rollbook(['serve']).ended, `Port ${site.port} is already in use`).finally(() =>
      other.close(),
    );
  });

  test('refuses a bad setting, from the environment or from .env', async ({ site }) => {
    await expectRefusal(
      site.rollbook(['serve'], { env: { PORT: 'eighty' } }).ended,
      'The setting PORT must be',
    );
    await writeFile(join(site.folder, '.env'), 'PUBLIC_URL=members.example.org\n');
    await expectRefusal(site.rollbook(['serve']).ended, 'The setting PUBLIC_URL must be');
  });

  test.skipIf(onPostgres)('refuses a folder that another server is using', async ({ site }) => {
    await running(site.rollbook(['serve']));
    await expectRefusal(
      site.rollbook(['serve'], { env: { PORT: '0' } }).ended,
      'Another Rollbook server is already using',
    );
  });

  test('refuses a secret that does not fit the database', async ({ site }) => {
    await setUp(site);
    await expectRefusal(
      site.rollbook(['serve'], { env: { ROLLBOOK_SECRET: 'x'.repeat(32) } }).ended,
      'not the one this database was made with',
    );
  });

  test("refuses the demo's data", async ({ site }) => {
    const demo = await running(startDemo(site));
    demo.signal('SIGTERM');
    expect((await demo.ended).code).toBe(0);
    await expectRefusal(site.rollbook(['serve']).ended, "This data is the demo's");
  });

  test('has data that the demo refuses', async ({ site }) => {
    await setUp(site);
    await expectRefusal(startDemo(site).ended, 'holds real data');
  });
});
