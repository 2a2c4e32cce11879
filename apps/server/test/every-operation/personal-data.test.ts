import { privacy } from '@rollbook/contract/privacy';
import { expect, test } from 'vitest';
import { personalData } from '#features/members';
import { onPostgres, PASSWORD, tablesHolding, testServer } from '#test';
import { toCamelCase } from '../../src/platform/database/names';
import { buildWorld } from './world';

const server = await testServer();
const { runtime } = server;

// Both engines have the same tables, so one's catalogue is enough.
test.skipIf(onPostgres)('every table that points at a person has a rule for export and erasure', async () => {
  const { rows } = await runtime.database.engine.read(
    `select t.name from sqlite_schema t, pragma_foreign_key_list(t.name) k where k."table" in ('memberships', 'users')
     union select t.name from sqlite_schema t, pragma_table_info(t.name) c where c.name in ('membership_id', 'user_id', 'owner_id', 'author_id', 'email')`,
    [],
  );
  const pointing = rows.map(({ name }) => toCamelCase(name));
  const ruled = [
    'users',
    ...runtime
      .context()
      .provided(personalData)
      .flatMap(({ tables }) => tables),
  ];
  expect(pointing).toContain('notes');
  expect(pointing.filter((table) => !ruled.includes(table))).toEqual([]);
});

test.skipIf(onPostgres)(
  'every key that points at a person has an index, or undoing an import would take hours',
  async () => {
    const { rows } = await runtime.database.engine.read(
      `select t.name || '.' || k."from" as name, exists (
       select 1 from pragma_index_list(t.name) i, pragma_index_info(i.name) c where c.name = k."from" and c.seqno <= 1
     ) as has_index
     from sqlite_schema t, pragma_foreign_key_list(t.name) k where k."table" = 'memberships'`,
      [],
    );
    expect(rows).toContainEqual({ name: 'notes.author_id', hasIndex: 1 });
    expect(rows.filter(({ hasIndex }) => !hasIndex)).toEqual([]);
  },
);

test("once the member's account is deleted, no table holds a value that was marked as theirs", async () => {
  const { member, secrets } = await buildWorld(server);
  const theirs = secrets.filter(({ erased }) => erased).map(({ text }) => text);
  const whereHeld = async () =>
    (
      await Promise.all(
        theirs.map(async (text) => (await tablesHolding(server, text)).map((table) => `${text} in ${table}`)),
      )
    ).flat();
  expect((await whereHeld()).length).toBeGreaterThan(theirs.length);
  await member.call(privacy.deleteAccount, { email: member.email, password: PASSWORD });
  await server.runJobs();
  expect(await whereHeld()).toEqual([]);
});
