import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { backups } from '@rollbook/contract/backups';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { describe, expect, onTestFinished, test } from 'vitest';
import { deleteFiles } from '#features/files';
import {
  addDocument,
  asRestored,
  contentsAt,
  emptyPlaces,
  filesUnder,
  flipByte,
  givePassphrase,
  inflate,
  installationAt,
  PASSPHRASE,
  restoreInto,
} from '../../../test/backing-up';
import { startServer } from '../../../test/start-server';
import { hasS3, startS3 } from '../../../test/storage';
import { readSettings } from '../../platform/settings';
import { checkBackup, listCopies, openCopy, takeCopies } from '.';
import { nextNight, watchForNight } from './jobs';

const emptyPlace = emptyPlaces(onTestFinished);

async function openSite(environment, now = '2030-06-01T10:00:00Z') {
  const server = await startServer({ now, environment });
  onTestFinished(() => server.close());
  const guild = await server.community({ timeZone: 'Asia/Kolkata' });
  const operator = await server.user({ isOperator: true });
  const installation = () => installationAt(server.environment, server.clock.read);
  const shelf = await server.runtime.adapters.backupStore('folder');
  const folder = environment?.BACKUP_FOLDER ?? join(server.environment.ROLLBOOK_DATA, 'backups');
  return {
    server,
    guild,
    operator,
    shelf,
    folder,
    installation,
    status: () => operator.call(backups.status),
    pooled: () => filesUnder(join(folder, 'pool')),
    check: async (name) => checkBackup(await installation(), await openCopy(shelf, name, givePassphrase)),
    async wait(duration) {
      server.clock.advance(duration);
      await watchForNight.run(server.runtime.context());
      await server.runJobs();
    },
  };
}

describe('the nightly backup', () => {
  test('waits for the night, catches up after one that was missed, and keeps three', async () => {
    const { wait, status } = await openSite();
    await wait({});
    await wait({ hours: 11 });
    expect(await status()).toMatchObject({ lastAt: null, nextAt: '2030-06-01T21:30:00.000Z', copies: [] });

    await wait({ minutes: 30 });
    await wait({ minutes: 10 });
    expect(await status()).toMatchObject({
      lastAt: '2030-06-01T21:30:00.000Z',
      nextAt: '2030-06-02T21:30:00.000Z',
      copies: [{ place: 'folder', reason: 'nightly', isEncrypted: false }],
      warnings: [{ isGrave: false, text: expect.stringContaining('same disk as the data') }],
    });

    for (const hours of [60, 12, 24]) await wait({ hours });
    expect((await status()).copies.map(({ takenAt }) => takenAt.slice(5, 13))).toEqual([
      '06-05T21',
      '06-04T21',
      '06-04T09',
    ]);
  });

  test('is next due at the hour, between 6 and 31 hours on, in any zone', () => {
    const instants = fc.date({
      min: new Date('2025-01-01'),
      max: new Date('2035-01-01'),
      noInvalidDate: true,
    });
    const zones = fc.constantFrom('UTC', 'Europe/London', 'America/Santiago', 'Asia/Kathmandu');
    fc.assert(
      fc.property(instants, fc.nat(23), zones, (now, hour, zone) => {
        const next = DateTime.fromISO(nextNight(now.toISOString(), hour, zone), { zone });
        expect((next - now) / 3_600_000).toSatisfy((hours) => hours >= 6 && hours <= 31);
        // The hour after, where summer time skips it.
        expect([hour, hour + 1]).toContain(next.hour);
      }),
    );
  });

  test('stores an unchanged file once, for as long as a copy names it, and for its owner alone', async () => {
    const { guild, wait, pooled, check, folder, shelf } = await openSite({ BACKUP_KEEP: '2' });
    const [staying, leaving] = [await addDocument(guild), await addDocument(guild)];
    const stored = async () =>
      (await pooled()).map(({ path, mtimeMs }) => `${path.slice(-36)} ${mtimeMs}`).sort();
    await wait({});
    await wait({ days: 1 });
    const before = await stored();
    expect(before).toEqual([expect.stringContaining(staying.id), expect.stringContaining(leaving.id)]);

    await guild.transaction((tx) => deleteFiles(tx, [leaving.id]));
    await wait({ days: 1 });
    expect(await stored()).toEqual(before);
    for (const { name } of await listCopies(shelf)) await check(name);
    await wait({ days: 1 });
    expect(await stored()).toEqual([before[0]]);
    expect((await filesUnder(folder)).filter(({ mode }) => mode & 0o077)).toEqual([]);
  });

  test('mends a file that has rotted on the shelf, and clears what a killed backup left', async () => {
    const { guild, wait, pooled, check, folder } = await openSite();
    await addDocument(guild);
    await wait({});
    await wait({ days: 1 });
    await flipByte((await pooled())[0].path);
    await expect(check()).rejects.toThrow('damaged');
    await writeFile(join((await filesUnder(join(folder, 'copies')))[0].path, '../killed.rollbook'), 'half');

    await wait({ days: 1 });
    await check();
    expect(await filesUnder(join(folder, 'copies'))).toHaveLength(4);
  });

  test('keeps the old copy if the new one does not read back', async () => {
    const { wait, shelf, installation, check, server, folder } = await openSite({ BACKUP_KEEP: '1' });
    await wait({});
    await wait({ days: 1 });
    const before = await listCopies(shelf);
    server.clock.advance({ days: 1 });
    const today = await installation();
    const lossy = {
      ...shelf,
      put: async (key, bytes) => shelf.put(key, (await buffer(bytes)).subarray(0, -9)),
    };
    const adapters = { ...today.adapters, backupStore: () => Promise.resolve(lossy) };

    await expect(takeCopies({ ...today, adapters }, 'nightly')).rejects.toThrow('damaged');
    expect(await listCopies(shelf)).toEqual(before);
    expect(await filesUnder(folder)).toHaveLength(2);
    await check();
  });

  test('tells the operator when there is no room, and when the last one is old', async () => {
    const { guild, wait, status, operator, server } = await openSite();
    await wait({});
    await wait({ days: 1 });
    const deflate = inflate(server.runtime.adapters.fileStore, await addDocument(guild));
    await wait({ days: 3 });
    expect(await status()).toMatchObject({
      isRunning: false,
      failure: expect.stringMatching(/^This needs about .* free space/),
      copies: [{}],
      warnings: [{ isGrave: true, text: expect.stringContaining('3 days old') }, {}],
    });

    deflate();
    await operator.call(backups.take);
    await server.runJobs();
    expect(await status()).toMatchObject({ failure: null, warnings: [{ isGrave: false }] });
  });

  test('is not pushed out by copies that are asked for, nor by another server on its shelf', async () => {
    const { wait, status, operator, folder, shelf } = await openSite({ BACKUP_KEEP: '1' });
    await wait({});
    await wait({ days: 1 });
    for (let times = 0; times < 3; times++) {
      await operator.call(backups.take);
      await operator.call(backups.take);
      expect((await status()).isRunning).toBe(true);
      await wait({ minutes: 1 });
    }
    const newcomer = await openSite({ BACKUP_FOLDER: folder, BACKUP_KEEP: '1' }, '2031-01-01T00:00:00Z');
    await takeCopies(await newcomer.installation(), 'nightly');

    const reasons = async () => (await status()).copies.map(({ reason }) => reason);
    expect(await reasons()).toEqual(['asked', 'asked', 'nightly']);
    await expect(openCopy(shelf)).rejects.toThrow('More than one server');
    await wait({ days: 31 });
    expect(await reasons()).toEqual(['nightly']);
  });

  test('is encrypted from the night on which a passphrase is set, and restores on another machine', async () => {
    const { guild, server, installation, folder, shelf } = await openSite({ BACKUP_KEEP: '1' });
    await addDocument(guild);
    await takeCopies(await installation(), 'nightly');
    server.environment.BACKUP_PASSPHRASE = PASSPHRASE;
    server.clock.advance({ days: 1 });
    const [{ takenAt }] = await takeCopies(await installation(), 'nightly');

    const stored = (await filesUnder(folder)).filter(({ path }) => !path.endsWith('.json'));
    expect(stored).toHaveLength(3);
    for (const { path } of stored)
      expect(await readFile(path, 'latin1')).toMatch(/^age-encryption.org\/v1\n/);
    await expect(openCopy(shelf, undefined, () => 'another passphrase')).rejects.toThrow(
      'passphrase does not fit',
    );
    const backup = await openCopy(shelf, undefined, givePassphrase);
    const restored = await restoreInto(await emptyPlace('sqlite'), backup);
    expect(await contentsAt(restored)).toEqual(asRestored(await contentsAt(server.environment), takenAt));

    await rm(join(folder, 'pool'), { recursive: true });
    await expect(restoreInto(await emptyPlace('sqlite'), backup)).rejects.toThrow('damaged or incomplete');
  });

  test('that a stop cuts short is taken after the next start', async () => {
    const { wait, server, shelf } = await openSite();
    await wait({});
    server.runtime.adapters.runOwnCommand = async (_, signal) => {
      void server.stopServing();
      signal.throwIfAborted();
    };
    await wait({ days: 1 });
    await server.stopServing();
    expect(await listCopies(shelf)).toEqual([]);

    const next = await startServer({ now: server.runtime.context().now, environment: server.environment });
    await next.runJobs().finally(() => next.close());
    expect(await listCopies(shelf)).toMatchObject([{ reason: 'nightly' }]);
  });

  test('can be turned off, which the operator is told', async () => {
    const { wait, status, operator } = await openSite({ BACKUP_KEEP: '0' });
    await wait({});
    await wait({ days: 1 });
    expect(await status()).toMatchObject({
      lastAt: null,
      warnings: [{ text: expect.stringContaining('turned off') }],
      can: { backUp: false },
    });
    expect((await operator.refusal(backups.take)).status).toBe(409);
  });
});

describe('the off-site copy', () => {
  const asBackup = (settings) =>
    Object.fromEntries(Object.entries(settings).map(([name, value]) => [`BACKUP_${name}`, value]));

  test('needs a passphrase, and a place apart from the uploads', () => {
    const uploads = { S3_BUCKET: 'guild', S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'key' };
    expect(() => readSettings(asBackup(uploads))).toThrow('needs BACKUP_PASSPHRASE');
    const both = {
      ...uploads,
      ...asBackup(uploads),
      BACKUP_PASSPHRASE: PASSPHRASE,
      BACKUP_S3_PREFIX: 'backups',
    };
    expect(() => readSettings(both)).toThrow('must not be the bucket of the uploads');
    expect(readSettings({ ...both, S3_PREFIX: 'files' }).BACKUP_S3_PREFIX).toBe('backups/');
  });

  test.runIf(hasS3)('is encrypted, and restores with nothing but the bucket and the passphrase', async () => {
    const s3 = await startS3();
    onTestFinished(s3.close);
    const offSite = { ...asBackup(s3.emptyPlace().environment), BACKUP_PASSPHRASE: PASSPHRASE };
    const site = await openSite({ ...offSite, ...s3.emptyPlace().environment, BACKUP_S3_KEEP: '1' });
    const [, leaving] = [await addDocument(site.guild), await addDocument(site.guild)];
    expect((await site.status()).warnings).toMatchObject([
      { text: expect.stringContaining('No copy is off-site yet') },
    ]);
    await takeCopies(await site.installation(), 'nightly');
    await site.guild.transaction((tx) => deleteFiles(tx, [leaving.id]));
    await site.wait({ days: 1 });
    const [{ takenAt }] = await takeCopies(await site.installation(), 'nightly');
    const { copies, warnings } = await site.status();
    expect([copies.map(({ place }) => place), warnings]).toEqual([['folder', 'bucket', 'folder'], []]);

    const elsewhere = await emptyPlace('sqlite');
    const bucket = await (await installationAt({ ...elsewhere, ...offSite })).adapters.backupStore('bucket');
    const beginnings = [];
    for await (const { key } of bucket.list())
      if (!key.endsWith('.json')) beginnings.push(String(await buffer(await bucket.read(key))).slice(0, 21));
    expect(beginnings).toEqual(Array(3).fill('age-encryption.org/v1'));

    const backup = await openCopy(bucket, undefined, givePassphrase);
    const restored = await restoreInto({ ...elsewhere, ...s3.emptyPlace().environment }, backup);
    expect(await contentsAt(restored)).toEqual(
      asRestored(await contentsAt(site.server.environment), takenAt),
    );
  });
});
