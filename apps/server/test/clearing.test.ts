import { accounts } from '@rollbook/contract/accounts';
import { cards } from '@rollbook/contract/cards';
import { invitations } from '@rollbook/contract/invitations';
import { describe, expect, onTestFinished, test } from 'vitest';
import { recordFile, storeFile } from '#features/files';
import { drawPortrait } from '#test';
import { scheduleRecurringJobs } from '../src/platform/jobs/queue';
import { startServer } from './start-server';

const jpeg = await drawPortrait();

async function openSite() {
  const server = await startServer();
  onTestFinished(server.close);
  await scheduleRecurringJobs(server.runtime);
  const guild = await server.community();
  return {
    server,
    guild,
    async pass(duration) {
      server.clock.advance(duration);
      await server.runJobs();
    },
    rowsIn: async (table) =>
      (await guild.context().dbAcrossCommunities.selectFrom(table).selectAll().execute()).length,
    async stored() {
      const keys = [];
      for await (const { key } of server.runtime.adapters.fileStore.list()) keys.push(key);
      return keys.sort();
    },
    upload: async () =>
      (await guild.member()).call(cards.setPhoto, { file: { name: 'me.jpg', bytes: jpeg } }),
    /** As far as an upload gets when its server dies before the commit. */
    storeOnly: () => storeFile(guild.context(), 'me.jpg', jpeg, { kinds: { mimes: ['image/jpeg'] } }),
  };
}

test('codes, throttles, keys, sign-ins and invitations go when they are of no more use, and no sooner', async () => {
  const { server, guild, pass, rowsIn } = await openSite();
  const member = await guild.member();
  await guild.visitor.call(accounts.requestReset, { email: member.email });
  await member.call(cards.setPhoto, { file: { name: 'me.jpg', bytes: jpeg } }, { idempotencyKey: 'once' });
  const id = await guild.record({ email: 'invited@example.org' });
  await guild.owner.call(invitations.invite, { id });
  await server.runJobs();

  async function kept() {
    const tables = ['codes', 'throttles', 'idempotencyKeys', 'signIns', 'invitations'];
    const counts = await Promise.all(tables.map(rowsIn));
    return tables.filter((_, index) => counts[index] > 0);
  }
  expect(await kept()).toHaveLength(5);
  await pass({ days: 2 });
  expect(await kept()).toEqual(['idempotencyKeys', 'signIns', 'invitations']);
  await pass({ days: 100 });
  expect(await kept()).toEqual(['signIns', 'invitations']);
  await pass({ days: 77 });
  expect(await kept()).toEqual(['signIns']);
  await pass({ days: 2 });
  expect(await kept()).toEqual([]);
});

describe('stored bytes without a row', () => {
  test('are cleared a day after the crash that left them, and nothing else is', async () => {
    const { pass, stored, upload, storeOnly, rowsIn } = await openSite();
    await upload();
    const { storagePath } = await storeOnly();
    await upload();
    const all = await stored();
    await pass({ hours: 23 });
    expect(await stored()).toHaveLength(6);
    await pass({ days: 1 });
    expect(await stored()).toEqual(all.filter((key) => !key.startsWith(storagePath)));
    expect([(await stored()).length, await rowsIn('arrivingFiles')]).toEqual([4, 0]);
  });

  test('stay when an empty database is pointed at them', async () => {
    const [full, empty] = [await openSite(), await openSite()];
    await full.upload();
    const before = await full.stored();
    empty.server.runtime.adapters.fileStore = full.server.runtime.adapters.fileStore;
    await empty.storeOnly();
    for (const days of [2, 40, 400]) await empty.pass({ days });
    expect(await full.stored()).toEqual(before);
  });

  test('stay when the database is an older copy, even one made in mid-upload', async () => {
    const { guild, pass, stored, storeOnly, rowsIn } = await openSite();
    const underWay = await storeOnly();
    const copied = await guild.context().db.selectFrom('arrivingFiles').selectAll().execute();
    for (const file of [underWay, await storeOnly()]) await guild.transaction((tx) => recordFile(tx, file));
    await guild.transaction(async ({ db }) => {
      await db.deleteFrom('files').execute();
      await db.insertInto('arrivingFiles').values(copied).execute();
    });
    for (const days of [2, 40, 400]) await pass({ days });
    expect([(await stored()).length, await rowsIn('arrivingFiles')]).toEqual([4, 0]);
  });
});
