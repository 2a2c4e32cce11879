import { execFile, execFileSync } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { glob } from 'tinyglobby';
import { freePort } from '../../dev/free-port';
import type { Trial } from '../trial';

export const NO_POSTGRES = 'PostgreSQL is not installed: there is no pg_ctl.';

/** A PostgreSQL server of this trial's own, or nothing where none is installed. */
export async function startCluster(trial: Trial) {
  const places = ['/usr/lib/postgresql/*/bin', ...(process.env.PATH ?? '').split(delimiter)];
  const found = await Promise.all(places.map((place) => glob(`${place}/pg_ctl`, { absolute: true })));
  const [program] = found.flat();
  if (!program) return undefined;

  const [folder, port] = [await mkdtemp(join(tmpdir(), 'rollbook-cluster-')), await freePort()];
  // It refuses to run as root.
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  const user = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
  if (user) await chown(folder, user.uid, user.gid);
  trial.atEnd(() => rm(folder, { recursive: true }));

  const control = (...words: string[]) =>
    promisify(execFile)(program, ['-D', folder, ...words], { ...user, cwd: dirname(folder) });
  const settings = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=`;
  const start = () => control('start', '-l', join(folder, 'log'), '-o', settings);
  /** `immediate` is a crash, from which it must recover. */
  const stop = (mode: 'fast' | 'immediate') => control('stop', '-m', mode);

  await control('init', '-o', '--no-sync --username=postgres --auth=trust --encoding=UTF8 --locale=C');
  await start();
  trial.atEnd(() => stop('immediate'));
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, start, stop };
}
