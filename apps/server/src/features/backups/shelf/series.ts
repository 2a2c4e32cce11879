import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import type { FileStore } from '#platform';
import { identityCipher, newIdentity, passphraseCipher, type Cipher } from '../format/cipher';
import { Damaged } from '../format/damaged';
import { gather } from '../format/tar';
import type { Copy } from './copies';

// The copies of a series share a pool of files and a key. The key is on the shelf too, encrypted with the passphrase.

export const UNENCRYPTED = 'plain';

export interface Series extends Pick<Copy, 'owner' | 'series'> {
  cipher: Cipher | undefined;
}

export const keyOf = ({ owner, series }: Omit<Series, 'cipher'>) => `keys/${owner}/${series}.age`;

export async function cipherOfSeries(store: FileStore, series: Omit<Series, 'cipher'>, passphrase: string) {
  const sealed = Readable.from([await gather(await store.read(keyOf(series)))]);
  return identityCipher((await text((await passphraseCipher(passphrase)).decrypt(sealed))).trim());
}

export async function* encryptedSeriesOf(store: FileStore, owner: string) {
  for await (const { key } of store.list(`keys/${owner}`)) {
    const [, series] = /\/(\w+)\.age$/.exec(key) ?? [];
    if (series) yield { owner, series };
  }
}

/** The series that this passphrase opens. A new passphrase begins a new one. */
export async function currentSeries(store: FileStore, owner: string, passphrase?: string): Promise<Series> {
  if (!passphrase) return { owner, series: UNENCRYPTED, cipher: undefined };
  for await (const earlier of encryptedSeriesOf(store, owner)) {
    try {
      return { ...earlier, cipher: await cipherOfSeries(store, earlier, passphrase) };
    } catch (error) {
      if (!(error instanceof Damaged)) throw error;
    }
  }
  const fresh = { owner, series: randomBytes(6).toString('hex') };
  const identity = Readable.from([Buffer.from(`${await newIdentity()}\n`)]);
  await store.put(keyOf(fresh), await gather((await passphraseCipher(passphrase)).encrypt(identity)));
  // Read back, since without it no copy could be opened.
  return { ...fresh, cipher: await cipherOfSeries(store, fresh, passphrase) };
}
