import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { PASSWORD } from '#test';
import { installationForCommands } from '../../test/processes';
import { openApp } from '../app';
import { readSettings } from '../platform/settings';

const { folder, environment, rollbook, close } = await installationForCommands();
afterAll(close);

const start = (words) => rollbook([...words.split(' '), '--community', 'guild']);
const run = (words) => start(words).ended;
const json = async (words) => JSON.parse((await run(`${words} --json`)).stdout);
await rollbook('setup --community Guild --slug guild --email owner@example.org'.split(' '), {
  input: PASSWORD,
}).ended;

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
  await expect.poll(async () => (await names()).length, { timeout: 40_000, interval: 200 }).toBe(3000);
  expect(new Set(await names()).size).toBe(3000);
  await runtime.close();
});
