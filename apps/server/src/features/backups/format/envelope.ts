import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import type { Bytes, Cipher } from './cipher';
import { Damaged } from './damaged';

// Whatever a backup stores is its content and then the content's SHA-256 as a line of hex, encrypted together or not.

const CHECKSUM_BYTES = 65;

export const toStream = (bytes: Bytes) => Readable.from(bytes, { objectMode: false });

async function* withChecksum(bytes: Bytes) {
  const hash = createHash('sha256');
  for await (const chunk of bytes) {
    hash.update(chunk);
    yield chunk;
  }
  yield Buffer.from(`${hash.digest('hex')}\n`);
}

export const seal = (bytes: Bytes, cipher: Cipher | undefined) =>
  toStream(cipher?.encrypt(withChecksum(bytes)) ?? withChecksum(bytes));

/** Throws at the end if anything was changed or cut off. */
export async function* unseal(stored: Readable, cipher: Cipher | undefined) {
  const hash = createHash('sha256');
  let tail = Buffer.alloc(0);
  try {
    for await (const chunk of cipher?.decrypt(stored) ?? (stored as Bytes)) {
      const seen = Buffer.concat([tail, chunk]);
      const content = seen.subarray(0, -CHECKSUM_BYTES);
      tail = seen.subarray(content.length);
      hash.update(content);
      if (content.length > 0) yield content;
    }
  } finally {
    stored.destroy();
  }
  if (tail.toString() !== `${hash.digest('hex')}\n`) throw new Damaged();
}

export async function measure(bytes: Bytes) {
  const hash = createHash('sha256');
  let size = 0;
  for await (const chunk of bytes) {
    hash.update(chunk);
    size += chunk.length;
  }
  return { size, digest: hash.digest('hex') };
}
