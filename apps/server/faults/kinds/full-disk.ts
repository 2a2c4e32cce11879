import { execFileSync, spawnSync } from 'node:child_process';
import { appendFile, mkdtemp, open, rm, statfs } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { feed } from '@rollbook/contract/feed';
import { home } from '@rollbook/contract/home';
import { library } from '@rollbook/contract/library';
import { LIMITS } from '@rollbook/contract/limits';
import { payments } from '@rollbook/contract/payments';
import { audit } from '../rig/audit';
import { setUp } from '../rig/rig';
import { prepareWrites } from '../rig/writes';
import { within, type Trial } from '../trial';

const MB = 1024 ** 2;
const DISK_BYTES = LIMITS.diskReserveBytes + 60 * MB;

export async function fillDisk(trial: Trial) {
  const disk = await mkdtemp(join(tmpdir(), 'rollbook-disk-'));
  trial.atEnd(() => rm(disk, { recursive: true }));
  const mount = spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${DISK_BYTES}`, 'tmpfs', disk]);
  if (mount.status !== 0)
    return trial.skip(`Mounting a small disk takes root on Linux: ${String(mount.error ?? mount.stderr)}`);
  trial.atEnd(() => execFileSync('umount', [disk]));

  // An operator's log is most often on the same disk. At this level, each request adds to it.
  const rig = await setUp(trial, {
    prepare: () => Promise.resolve({ ROLLBOOK_DATA: disk, LOG_LEVEL: 'debug' }),
  });
  const log = await open(join(disk, 'log'), 'a');
  trial.atEnd(() => log.close());
  const server = await rig.start({ log: log.fd });
  const writes = await prepareWrites(trial, await rig.community());
  const { owner } = writes.guild;
  const upload = () => owner.send(feed.uploadImage, { file: writes.photo });
  await writes.keepWriting()();

  const ballast = join(disk, 'ballast');
  async function leaveFree(bytes: number) {
    const { bavail, bsize } = await statfs(disk);
    await appendFile(ballast, Buffer.alloc(bavail * bsize - bytes)).catch((error: unknown) => {
      if ((error as NodeJS.ErrnoException).code !== 'ENOSPC') throw error;
    });
  }
  async function failingReads() {
    const reads = [home.get, feed.list, library.list, payments.list];
    const answers = await Promise.all(reads.map((operation) => owner.send(operation)));
    return answers.filter(({ status }) => status !== 200).map(({ body }) => JSON.stringify(body));
  }

  await leaveFree(LIMITS.diskReserveBytes - MB);
  const refused = await upload();
  trial.check('Just inside the reserve, an upload is refused', refused.status === 507, refused.body);
  await writes.message();
  trial.checkNone('Messages are still saved', writes.failures);

  // So that the log's last page has no room either.
  await log.write(' '.repeat(MB - (await log.stat()).size));
  await leaveFree(0);
  const messages = Promise.allSettled(Array.from({ length: 20 }, () => writes.message()));
  const stopWriting = writes.keepWriting();
  // With PostgreSQL only the files are on this disk.
  const words = trial.options.postgres ? 'disk is nearly full' : 'disk is full';
  const wasRefused = await within(30, () => [...writes.failures].join().includes(words));
  trial.checkNone('With no byte free, reading works', await failingReads());

  await server.kill();
  await leaveFree(0);
  await rig.start({ log: log.fd });
  trial.checkNone('It starts on the full disk, and reading works', await failingReads());

  await rm(ballast);
  await Promise.all([messages, stopWriting()]);
  const failures = [...writes.failures];
  trial.check(
    `Writes are told why, and work once there is room: ${failures.join(' ')}`,
    wasRefused && failures.every((failure) => failure.startsWith('507')),
  );
  trial.check('The log goes on too', (await log.stat()).size > MB);
  await audit(trial, rig, writes);
}
