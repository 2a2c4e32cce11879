import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { accounts } from '@rollbook/contract/accounts';
import { imports } from '@rollbook/contract/imports';
import { memberTopics } from '@rollbook/contract/members';
import { roll } from '@rollbook/contract/roll';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { clientOf, PASSWORD } from '#test';
import { installationForCommands } from '../../test/processes';
import { openApp } from '../app';
import { readSettings } from '../platform/settings';

const { folder, environment, rollbook, close } = await installationForCommands();
afterAll(close);

const start = (words) => rollbook([...words.split(' '), '--community', 'guild']);
const run = (words) => start(words).ended;
const json = async (words) => JSON.parse((await run(`${words} --json`)).stdout);
const SET_UP = 'setup --community Guild --slug guild --email owner@example.org'.split(' ');
const PATIENTLY = { timeout: 60_000, interval: 200 };
await rollbook(SET_UP, { input: PASSWORD }).ended;

test('a list is rehearsed, imported and exported by command', async () => {
  await writeFile(join(folder, 'a.csv'), 'Name,Email,Joined\nAda,ada@example.org,01/02/2020\nBo,bo\n');
  expect(await run('import members a.csv')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('--dates dmy'),
  });
  const words = 'import members a.csv --dates dmy --category Fellow --expires 2999-12-31';
  const result = {
    created: 1,
    updated: 0,
    unchanged: 0,
    refused: [{ row: 3, message: '"bo" is not an e-mail address. Mend it, or empty the cell.' }],
  };
  expect([await json(`${words} --dry-run`), await json(words)]).toEqual([result, result]);
  expect(await json('export members')).toMatchObject([
    { email: 'owner@example.org', status: 'guest' },
    {
      number: '00001',
      name: 'Ada',
      category: 'Fellow',
      chapter: null,
      status: 'active',
      joinedOn: '2020-02-01',
      expiresAt: '2999-12-31',
    },
  ]);
});

test('an import that is killed midway is finished by the server, with nobody twice', async () => {
  const rows = Array.from({ length: 3000 }, (_, index) => `Member ${index},2999-01-01`);
  await writeFile(join(folder, 'b.csv'), ['Name,Expires', ...rows].join('\n'));
  const runtime = await openApp(readSettings(environment));
  const people = runtime
    .context()
    .dbAcrossCommunities.selectFrom('memberships')
    .where('name', 'like', 'Member %');
  const names = async () => (await people.select('name').execute()).map(({ name }) => name);

  const importing = start('import members b.csv');
  await expect.poll(async () => (await names()).length, { timeout: 40_000 }).toBeGreaterThan(0);
  importing.killWithChildren();
  await importing.ended;
  expect((await names()).length).toBeLessThan(3000);

  // As if its lease had run out.
  await runtime.context().transaction(({ db, now }) => db.updateTable('jobs').set({ runAt: now }).execute());
  rollbook(['serve']);
  await expect.poll(async () => (await names()).length, PATIENTLY).toBe(3000);
  expect(new Set(await names()).size).toBe(3000);
  await runtime.close();
});

test('the server has a long list imported by a process of its own, and open screens hear of it', async () => {
  const site = await installationForCommands();
  onTestFinished(site.close);
  await site.rollbook(SET_UP, { input: PASSWORD }).ended;
  await site.rollbook(['serve']).printed(/running/);
  const { accessToken } = await clientOf(site.url).call(accounts.signIn, {
    email: 'owner@example.org',
    password: PASSWORD,
  });
  const owner = clientOf(site.url, { token: () => accessToken, slug: 'guild' });

  const rows = Array.from({ length: 5100 }, (_, index) => `Member ${index},2999-01-01,${'x'.repeat(100)}`);
  const file = { name: 'long.csv', bytes: ['Name,Expires,Notes', ...rows].join('\n') };
  const { id } = await owner.call(imports.upload, { file });
  const state = async () => (await owner.call(imports.get, { id })).state;
  await expect.poll(state, PATIENTLY).toBe('ready');
  const { hints } = await owner.listen(memberTopics.roll);
  await owner.call(imports.apply, { id });
  await expect.poll(state, PATIENTLY).toBe('applied');
  expect(await owner.call(roll.count, { q: 'member' })).toEqual({ count: 5100 });
  await expect.poll(hints, PATIENTLY).not.toEqual([]);
}, 120_000);
