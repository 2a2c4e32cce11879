import type { Bytes } from './cipher';
import { Damaged } from './damaged';

// The library packs files from a disk, and these entries come from a database and a file store. So it makes the headers.

const BLOCK = 512;

export interface Entry {
  path: string;
  size: number;
  bytes: Bytes | Uint8Array[];
}

const paddingAfter = (size: number) => (BLOCK - (size % BLOCK)) % BLOCK;

export async function* pack(entries: AsyncIterable<Entry>, mtime: Date): Bytes {
  const { Header } = await import('tar/header');
  for await (const { path, size, bytes } of entries) {
    const block = Buffer.alloc(BLOCK);
    new Header({ path, size, mtime, type: 'File', mode: 0o600, uid: 0, gid: 0 }).encode(block);
    yield block;
    yield* bytes;
    if (paddingAfter(size) > 0) yield Buffer.alloc(paddingAfter(size));
  }
  yield Buffer.alloc(2 * BLOCK);
}

/** An entry's bytes can be read until the next entry is asked for. */
export async function* unpack(source: AsyncGenerator<Buffer, void>) {
  const { Header } = await import('tar/header');
  let held: Buffer = Buffer.alloc(0);
  let position = 0;

  async function* upTo(end: number) {
    while (position < end) {
      if (held.length === 0) {
        const next = await source.next();
        if (next.done) throw new Damaged();
        held = next.value;
      }
      const chunk = held.subarray(0, end - position);
      held = held.subarray(chunk.length);
      position += chunk.length;
      yield chunk;
    }
  }

  try {
    for (;;) {
      const { nullBlock, cksumValid, path = '', size = 0 } = new Header(await gather(upTo(position + BLOCK)));
      if (position === BLOCK && !cksumValid) throw new Damaged('This is not a Rollbook backup.');
      if (nullBlock) break;
      if (!cksumValid) throw new Damaged();
      const end = position + size;
      yield { path, size, bytes: upTo(end) };
      await drain(upTo(end + paddingAfter(size)));
    }
    await drain(source);
  } finally {
    await source.return();
  }
}

export async function gather(bytes: Bytes) {
  const chunks = [];
  for await (const chunk of bytes) chunks.push(chunk);
  return Buffer.concat(chunks);
}

export async function drain(items: AsyncIterator<unknown>) {
  while (!(await items.next()).done);
}
