import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { accounts } from '@rollbook/contract/accounts';
import { backups } from '@rollbook/contract/backups';
import pg from 'pg';
import { describe, expect, test, vi } from 'vitest';
import { clientOf, onPostgres, PASSWORD } from '#test';
import { contentsAt, flipByte, PASSPHRASE, restoreInto } from '../../test/backing-up';
import { testSites } from '../../test/sites';

const newSite = testSites();

const done = (words) => ({ code: 0, stdout: expect.stringContaining(words), stderr: '' });
const refused = (words) => ({ code: 1, stdout: '', stderr: expect.stringContaining(words) });

const email = 'asha@example.org';
const live = await newSite();
await live.run(`setup --community Guild --slug guild --email ${email}`, { input: PASSWORD });
await live.rollbook(['serve']).printed(/is running at.*\nEvery backup is on the same disk/);
const file = join(live.folder, 'guild.rollbook');
const written = await live.run(`backup ${file}`);
const secret = live.environment.ROLLBOOK_SECRET ?? (await readFile(join(live.folder, 'secret'), 'utf8'));
const env = onPostgres ? { ROLLBOOK_SECRET: secret } : {};

describe.concurrent('backup and restore', () => {
  test('move a running server to a new one, which waits to be confirmed', async () => {
    expect(written).toEqual(done('not encrypted'));
    const site = await newSite();
    expect(await site.run(`restore ${file}`, { env })).toEqual(done('sends and bills nothing'));
    await site.rollbook(['serve'], { env }).printed(/sends and bills nothing/);
    expect(await site.run(`restore ${file}`, { env })).toEqual(refused('add --replace'));
    expect(await site.run(`restore ${file} --replace`, { env })).toEqual(refused('running on this data'));

    expect(await site.run('confirm-restore', { env })).toEqual(refused('rollbook confirm-restore guild=1:1'));
    expect(await site.run('confirm-restore guild=50', { env })).toEqual(done('sends and bills again'));
    expect(JSON.parse((await contentsAt({ ...site.environment, ...env })).rows.books).lastBill).toBe(49);
  });

  test('take a passphrase on standard input, and name what is wrong', async () => {
    const locked = join(live.folder, 'locked.rollbook');
    expect(await live.run(`backup ${locked} --encrypt`, { input: `${PASSPHRASE}\r\n` })).toEqual(
      done(', encrypted'),
    );
    expect(await live.run(`restore ${locked} --check`, { input: PASSPHRASE })).toEqual(done('is whole'));
    await flipByte(locked);
    expect(await live.run(`restore ${locked} --check`, { input: PASSPHRASE })).toEqual(refused('damaged'));
    expect((await live.run('restore')).code).toBe(2);
  });

  test('say how PostgreSQL gets the secret', async () => {
    const unset = { env: { DATABASE_URL: 'postgres://', ROLLBOOK_SECRET: '' } };
    expect(await live.run(`restore ${file}`, unset)).toEqual(refused('add --show-secret'));
    expect((await live.run(`restore ${file} --show-secret`, unset)).stdout).toBe(`${secret}\n`);
  });

  test('work for the copy that a server takes, in a process of its own', async () => {
    const { accessToken } = await clientOf(live.url).call(accounts.signIn, { email, password: PASSWORD });
    const operator = clientOf(live.url, { token: () => accessToken });
    await operator.call(backups.take);
    const status = () => operator.call(backups.status);
    await vi.waitUntil(async () => !(await status()).isRunning, { timeout: 120_000, interval: 200 });
    expect(await status()).toMatchObject({ failure: null, copies: [{ reason: 'asked' }] });

    const site = await newSite();
    const [name] = (await site.run(`restore ${join(live.folder, 'backups')} --list`)).stdout.split(' ');
    expect(await site.run(`restore ${join(live.folder, 'backups')} --copy ${name}`, { env })).toEqual(
      done('Restored'),
    );
  });

  test('leave the old data whole when a restore is killed', async () => {
    const site = await newSite();
    const environment = await restoreInto(site.environment, file);
    await site.run(`setup --community Later --slug later --email ${email}`, { env, input: PASSWORD });
    const before = await contentsAt(environment);

    const restoring = site.rollbook(['restore', file, '--replace'], {
      env: { ...env, PGAPPNAME: `port ${site.port}` },
    });
    const watcher = onPostgres && new pg.Client(environment.DATABASE_URL);
    if (watcher) await watcher.connect();
    const hasDropped = `select from pg_stat_activity where application_name = 'port ${site.port}' and backend_xid is not null`;
    const isHalfway = async () =>
      watcher
        ? (await watcher.query(hasDropped)).rowCount > 0
        : existsSync(join(site.folder, 'restoring/new'));
    await vi.waitUntil(isHalfway, { timeout: 120_000, interval: 10 });
    restoring.signal('SIGKILL');
    expect((await restoring.ended).code).toBeNull();
    if (watcher) await watcher.end();

    expect(await contentsAt(environment)).toEqual(before);
    await restoreInto(environment, file, { replace: true });
    expect((await contentsAt(environment)).rows.communities).toHaveLength(1);
  });
});
