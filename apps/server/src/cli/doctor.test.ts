import { open, readdir, readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { operator } from '@rollbook/contract/setup';
import { describe, expect, test } from 'vitest';
import { takeCopies } from '#features/backups';
import { testServer } from '#test';
import { listenOnLoopback } from '../../dev/stand-ins/loopback';
import {
  addDocument,
  digestOf,
  filesUnder,
  installationAt,
  keptReleases,
  unpackRelease,
} from '../../test/backing-up';
import { testSites } from '../../test/sites';
import { openDatabase } from '../platform/database/database';

const [healthy, ailing] = [await testServer({ mail: false }), await testServer()];
const emptySite = testSites();

async function newSite() {
  const site = await emptySite();
  async function doctor(env) {
    const { code, stdout } = await site.rollbook(['doctor'], { env }).ended;
    return { code, lines: stdout.trim().replace(/ +/g, ' ').split('\n') };
  }
  return { ...site, doctor };
}

const saying = (...starts) => starts.map((start) => expect.stringMatching(`^${start}`));
const among = (...starts) => expect.arrayContaining(saying(...starts));
const onSqlite = { DATABASE_URL: '', ROLLBOOK_SECRET: '' };

describe.concurrent('doctor', () => {
  test('finds a running server well, and sends no mail', async () => {
    await addDocument(await healthy.community());
    const mail = { host: '127.0.0.1', port: healthy.smtp.port, sender: 'office@example.org' };
    await (await healthy.user({ isOperator: true })).call(operator.setMail, mail);
    await takeCopies(await installationAt(healthy.environment), 'nightly');
    const behindProxy = { PUBLIC_URL: 'https://members.example.org', TRUST_PROXY: '127.0.0.1' };

    expect(await (await newSite()).doctor({ ...healthy.environment, ...behindProxy })).toEqual({
      code: 0,
      lines: saying(
        'ok Settings',
        '(ok|warning) Disk .* free',
        'ok Database',
        'ok Mail 127.0.0.1',
        'ok Storage .* has the uploads',
        'ok Backups The last backup was taken',
        'warning Backups Every backup is on the same disk',
      ),
    });
    expect(healthy.smtp.attempts).toEqual([]);
  });

  test('fails for a lost file, an old backup, a wrong secret and a wrong setting', async () => {
    const { storagePath } = await addDocument(await ailing.community());
    await ailing.runtime.adapters.fileStore.remove(storagePath);
    await takeCopies(await installationAt(ailing.environment, () => Date.now() - 5 * 86_400_000), 'nightly');
    const { doctor } = await newSite();

    expect(await doctor(ailing.environment)).toEqual({
      code: 1,
      lines: among(
        `FAILED Storage .* lacks ${storagePath}`,
        'FAILED Backups The last backup is 5 days old. Run',
      ),
    });
    expect(await doctor({ ...ailing.environment, ROLLBOOK_SECRET: 'x'.repeat(32) })).toEqual({
      code: 1,
      lines: among('FAILED Database ROLLBOOK_SECRET .* is not the one'),
    });
    expect(await doctor({ BACKUP_HOUR: '25' })).toEqual({
      code: 1,
      lines: saying('FAILED Settings The setting BACKUP_HOUR must be'),
    });
  });

  test('gives up on services that hang', async () => {
    const silent = await listenOnLoopback(createServer((socket) => socket.on('error', () => {})));
    const { host } = new URL(silent.url);
    const { doctor } = await newSite();
    const bucket = {
      S3_ENDPOINT: silent.url,
      S3_BUCKET: 'guild',
      S3_ACCESS_KEY_ID: 'id',
      S3_SECRET_ACCESS_KEY: 'key',
    };
    const answers = await Promise.all([
      doctor({ ...bucket, SMTP_URL: `smtp://${host}`, MAIL_FROM: 'office@example.org' }),
      doctor({ DATABASE_URL: `postgres://guild@${host}/guild`, ROLLBOOK_SECRET: 'x'.repeat(32) }),
    ]).finally(silent.close);
    expect(answers).toEqual([
      { code: 1, lines: among('FAILED Mail .* SMTP_URL', 'FAILED Storage .* S3_') },
      { code: 1, lines: among('FAILED Database .* that PostgreSQL is running') },
    ]);
  });

  test('makes nothing where there is no data, and migrates none that is older', async () => {
    const { doctor, folder, environment } = await newSite();
    expect(await doctor()).toEqual({ code: 0, lines: among('warning Database There is no data yet') });
    expect(await readdir(folder)).toEqual([]);

    const { settings, migrations, log } = await installationAt(environment);
    const older = migrations.toSorted((a, b) => a.name.localeCompare(b.name)).slice(0, -1);
    const openAsOlder = async () => (await openDatabase(settings, older, log)).engine.close();
    await openAsOlder();
    expect(await doctor()).toEqual({
      code: 0,
      lines: among('warning Database An older release wrote this data'),
    });
    await openAsOlder();
  });

  test('changes no file, and finds a damaged page', async () => {
    const { doctor, folder } = await newSite();
    await unpackRelease(keptReleases()[0], folder);
    await writeFile(join(folder, 'last-backup'), new Date().toISOString());
    const database = await open(join(folder, 'rollbook.sqlite'), 'r+');
    await database.write(Buffer.alloc(8192, 0xff), 0, 8192, (await database.stat()).size / 2);
    await database.close();
    const digests = async () =>
      Promise.all((await filesUnder(folder)).map(async ({ path }) => path + digestOf(await readFile(path))));
    const before = await digests();

    expect(await doctor(onSqlite)).toEqual({ code: 1, lines: among('FAILED Database .*damaged') });
    expect(await digests()).toEqual(before);
  });
});
