import { spawnSync } from 'node:child_process';
import { readFile, realpath } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { feed } from '@rollbook/contract/feed';
import { library } from '@rollbook/contract/library';
import { drawPdf } from '../../dev/pictures';
import { setUp } from '../rig/rig';
import { fromTests, type Person } from '../../dev/test-support';
import { prepareWrites } from '../rig/writes';
import { within, type Trial } from '../trial';

const CALLS = '/^(openat|mkdir|mkdirat|unlink|unlinkat|read|write|writev|pwrite64|pwritev|fsync|fdatasync)$';
/** Follows threads, names the file of each descriptor, and prints each call once it has succeeded. */
const STRACE = [
  'strace',
  '--daemonize',
  '--seccomp-bpf',
  '-f',
  '-y',
  '-z',
  '-s',
  '24',
  '-e',
  `trace=${CALLS}`,
];
const BETWEEN_STEPS = 'HTTP/1.1 404';

export async function traceSyncs(trial: Trial) {
  const probe = spawnSync('strace', ['-o', '/dev/null', 'true'], { encoding: 'utf8' });
  if (probe.status !== 0) return trial.skip(`strace cannot run: ${probe.error?.message ?? probe.stderr}`);

  const { uploadVideo } = await fromTests<{ uploadVideo: (by: Person) => Promise<string> }>('learning');
  const rig = await setUp(trial);
  const traceFile = join(rig.folder, 'trace');
  await rig.start({ jobs: 'when asked', under: [...STRACE, '-o', traceFile] });
  const { guild, photo, folderId, message } = await prepareWrites(trial, await rig.community(), 1);
  const pdf = { name: 'Minutes.pdf', bytes: drawPdf('Minutes') };

  const steps: [what: string, files: number, send: () => Promise<unknown>][] = [
    ['The first image', 2, () => guild.owner.call(feed.uploadImage, { file: photo })],
    ['A document', 1, () => guild.owner.call(library.publish, { folderId, file: pdf })],
    ['A video sent in pieces', 1, () => uploadVideo(guild.owner)],
    ['A message', 0, message],
  ];
  const mark = () => rig.visitor.download('/api/v1/nothing');
  for (const [, , send] of steps) await mark().then(() => send());
  await mark();

  const readParts = async () => (await readFile(traceFile, 'utf8')).split(BETWEEN_STEPS).slice(1);
  await within(10, async () => (await readParts()).length > steps.length);
  const [parts, store] = [await readParts(), join(await realpath(rig.folder), 'files')];
  for (const [index, [what, files]] of steps.entries()) {
    const { synced, faults } = replay(parts[index] ?? '', store);
    if (synced.filter((one) => one === 'file').length < files) faults.push('Too few files were synced.');
    trial.checkNone(`${what} is synced before its reply: ${synced.join(', ')}`, faults);
  }

  if (!trial.options.postgres) return;
  const { rows } = await rig.runtime.database.engine.read(
    `select name from pg_settings where name in ('fsync', 'synchronous_commit') and setting = 'off'`,
    [],
  );
  if (rows.length > 0) trial.skip('This PostgreSQL is set not to sync, so its commits prove nothing.');
}

/** Follows what a power cut would lose, up to the last reply of a trace. */
function replay(trace: string, store: string) {
  const [unsynced, files] = [new Set<string>(), new Set<string>()];
  let synced: ('file' | 'folder' | 'commit')[] = [];
  let unsyncedAtCommit: string[] = [];

  for (const line of trace.slice(0, trace.lastIndexOf('HTTP/1.1 2')).split('\n')) {
    const [, call = '', descriptor = ''] = /^\d+ +(\w+)\((?:\w+<([^>]*)>)?/.exec(line) ?? [];
    const named = /"([^"]*)"/.exec(line)?.[1] ?? '';
    const isLog = descriptor.endsWith('-wal');

    if (named.startsWith('HTTP/1.1 2')) synced = [];
    else if (call.startsWith('unlink')) unsynced.delete(named);
    else if ((call.startsWith('mkdir') || line.includes('O_CREAT')) && named.startsWith(store))
      unsynced.add(dirname(named));
    else if (call.includes('write') && (isLog || descriptor.startsWith(store))) {
      unsynced.add(descriptor);
      files.add(descriptor);
    } else if ((call.endsWith('sync') && isLog) || (call === 'read' && named.includes('COMMIT'))) {
      unsynced.delete(descriptor);
      unsyncedAtCommit = [...unsynced];
      synced.push('commit');
    } else if (call.endsWith('sync') && unsynced.delete(descriptor))
      synced.push(files.has(descriptor) ? 'file' : 'folder');
  }

  const faults = [
    ...unsyncedAtCommit.map((path) => `Not synced before the commit: ${path}`),
    ...[...unsynced].map((path) => `Not synced before the reply: ${path}`),
  ];
  if (synced.at(-1) !== 'commit') faults.push('The commit was not the last thing synced.');
  return { synced, faults };
}
