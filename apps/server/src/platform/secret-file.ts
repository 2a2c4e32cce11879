import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { syncFolders } from './database/whole';

// A file and a database cannot change together. So the next secret waits beside the present one until the database has
// taken it, and after a kill the database says which of the two is right.

const [PRESENT, NEXT] = ['secret', 'secret.next'];

const read = (path: string) => readFileSync(path, 'utf8').trim();

function generate(path: string, flag: 'w' | 'wx') {
  writeFileSync(path, randomBytes(32).toString('base64url'), { mode: 0o600, flag, flush: true });
  return read(path);
}

/** Makes one where there is none. */
export function secretIn(folder: string) {
  const path = join(folder, PRESENT);
  if (existsSync(path)) return read(path);
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return generate(path, 'wx');
}

export const candidatesIn = (folder: string) =>
  [PRESENT, NEXT]
    .map((name) => join(folder, name))
    .filter(existsSync)
    .map(read);

export async function makeNextSecret(folder: string) {
  const secret = generate(join(folder, NEXT), 'w');
  await syncFolders(folder);
  return secret;
}

/** Takes the candidate that fits the database. */
export function settleOn(folder: string, secret: string) {
  if (secretIn(folder) !== secret) renameSync(join(folder, NEXT), join(folder, PRESENT));
}
