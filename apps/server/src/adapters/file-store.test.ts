import { randomBytes } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { hasS3, startS3, unreliableWayTo } from '../../test/storage';
import { diskFileStore } from './disk';
import { s3FileStore } from './s3';

const MB = 1024 * 1024;
const small = Buffer.from('The minutes of the annual meeting');
const large = randomBytes(18 * MB);

let s3, folder;
beforeAll(async () => {
  [s3, folder] = await Promise.all([hasS3 ? startS3() : undefined, mkdtemp(join(tmpdir(), 'rollbook-'))]);
});
afterAll(() => Promise.all([s3?.close(), rm(folder, { recursive: true })]));

const holds = async (store, key, bytes, range) => (await buffer(await store.read(key, range))).equals(bytes);
const append = async (store, key, from, to) =>
  (await store.uploads()).write(Readable.from([large.subarray(from, to)]), key, from);
const received = async (store, key) => (await (await store.uploads()).getUpload(key)).offset;
async function listed(store, within) {
  const all = [];
  for await (const entry of store.list(within)) all.push(entry);
  return all.sort((a, b) => a.key.localeCompare(b.key));
}
const keysIn = async (store, within) => (await listed(store, within)).map(({ key }) => key);

/** Each gives one empty place, as two servers see it. */
const STORES = {
  disk: () =>
    Array(2)
      .fill(join(folder, randomBytes(8).toString('hex')))
      .map(diskFileStore),
  S3: () =>
    Array(2)
      .fill(s3.emptyPlace())
      .map(({ bucket }) => s3FileStore(bucket)),
};

for (const [kind, open] of Object.entries(STORES)) {
  describe.runIf(kind === 'disk' || hasS3)(`the ${kind} store`, () => {
    test('gives back what was put, whole or in part, to any server', async () => {
      const [store, other] = open();
      await store.put('a/1/small', small);
      await store.put('a/1/large', Readable.from([large.subarray(0, MB), large.subarray(MB)]));
      await store.put('a/1/empty', Readable.from([]));
      expect(await holds(other, 'a/1/small', small)).toBe(true);
      expect(await holds(other, 'a/1/large', large)).toBe(true);
      expect(await holds(other, 'a/1/empty', Buffer.alloc(0))).toBe(true);
      expect(await holds(other, 'a/1/small', Buffer.from('minutes'), { start: 4, end: 10 })).toBe(true);
    });

    test('opens a file as a blob, and for another program', async () => {
      const [store] = open();
      await store.put('a/small', small);
      const blob = await store.openAsBlob('a/small');
      expect(blob.size).toBe(small.length);
      expect(String(Buffer.from(await blob.slice(4).slice(0, 7).arrayBuffer()))).toBe('minutes');
      expect(String(await buffer(blob.slice(26, 999).stream()))).toBe('meeting');
      expect((await blob.slice(999).arrayBuffer()).byteLength).toBe(0);

      const place = await store.locate('a/small');
      expect(kind === 'disk' ? await readFile(place) : await buffer((await fetch(place)).body)).toEqual(
        small,
      );
    });

    test('lists a folder or everything, and removes', async () => {
      const [store] = open();
      expect(await keysIn(store)).toEqual([]);
      for (const key of ['a/1/x', 'a/2/y', 'ab/z']) await store.put(key, small);
      expect(await keysIn(store, 'a')).toEqual(['a/1/x', 'a/2/y']);
      const [{ sizeBytes, modifiedAt }] = await listed(store, 'ab/');
      expect(sizeBytes).toBe(small.length);
      expect(Math.abs(Date.now() - Date.parse(modifiedAt))).toBeLessThan(600_000);

      await store.remove('a/1/x');
      await store.remove('a/1/x');
      expect(await keysIn(store)).toEqual(['a/2/y', 'ab/z']);
      await expect(store.read('a/1/x')).rejects.toMatchObject({ code: 'ENOENT' });
    });

    test.each([1, 17])('keeps nothing of a stream that fails after %i MB', async (megabytes) => {
      const [store] = open();
      const failure = new Error('Cut off');
      async function* failing() {
        yield large.subarray(0, megabytes * MB);
        throw failure;
      }
      await expect(store.put('a/cut', Readable.from(failing()))).rejects.toBe(failure);
      expect(await keysIn(store)).toEqual([]);
    });

    test('carries on an upload that another server began, in pieces of any size', async () => {
      const [store, other] = open();
      await store.beginUpload('a/video', large.length);
      await append(other, 'a/video', 0, 1000);
      expect(await received(store, 'a/video')).toBe(1000);
      await append(store, 'a/video', 1000, 9 * MB);
      expect(await received(other, 'a/video')).toBe(9 * MB);
      await append(other, 'a/video', 9 * MB);
      expect(await received(store, 'a/video')).toBe(large.length);
      await store.sealUpload('a/video');
      expect(await received(other, 'a/video')).toBe(large.length);
      await other.sealUpload('a/video');
      expect(await holds(other, 'a/video', large)).toBe(true);
      expect(await keysIn(store)).toEqual(['a/video']);
    });

    test('removes all of an unfinished upload', async () => {
      const [store, other] = open();
      await store.beginUpload('a/video', large.length);
      await append(store, 'a/video', 0, 9 * MB);
      await other.remove('a/video');
      expect(await keysIn(store)).toEqual([]);
      await expect(received(store, 'a/video')).rejects.toBeDefined();
    });
  });
}

describe.runIf(hasS3)('S3 in trouble', () => {
  const PATIENCE_MS = 1500;
  const unavailable = (cause) => ({ code: 'unavailable', message: expect.stringContaining(cause) });
  async function unreliableStore() {
    const way = await unreliableWayTo(s3.endpoint);
    onTestFinished(way.close);
    const { bucket } = s3.emptyPlace(way.url);
    await s3FileStore(bucket).put('large', large);
    return { way, store: s3FileStore(bucket, PATIENCE_MS) };
  }

  test('storage that hangs is refused in words, and works again when it is back', async () => {
    const { way, store } = await unreliableStore();
    await store.beginUpload('video', 10);
    way.hang();
    const calls = [
      store.put('small', small),
      store.read('large'),
      store.openAsBlob('large'),
      store.remove('other'),
      keysIn(store),
      store.beginUpload('another', 10),
      received(store, 'video'),
      append(store, 'video', 0, 10),
    ];
    for (const { reason } of await Promise.allSettled(calls))
      expect(reason).toMatchObject(unavailable('no answer'));

    way.hang(MB);
    await expect(holds(store, 'large', large)).rejects.toMatchObject(unavailable('cut off'));
    way.recover();
    expect(await holds(store, 'large', large)).toBe(true);
  });

  test('a slow reader is not taken for an outage', async () => {
    const { store } = await unreliableStore();
    const bytes = await store.read('large');
    bytes.read();
    await pause(PATIENCE_MS + 300);
    expect((await buffer(bytes)).equals(large)).toBe(true);
  });

  test('wrong keys are named', async () => {
    const store = s3FileStore({ ...s3.emptyPlace().bucket, secretAccessKey: 'mistyped' });
    await expect(store.put('small', small)).rejects.toMatchObject(unavailable('SignatureDoesNotMatch'));
  });

  test('an upload whose server died before joining its parts is joined by the next', async () => {
    const [store, other] = STORES.S3();
    await store.beginUpload('video', 1000);
    vi.spyOn(await store.uploads(), 'finishMultipartUpload').mockRejectedValue(new Error('Killed'));
    await expect(append(store, 'video', 0, 1000)).rejects.toThrow('Killed');
    expect(await received(other, 'video')).toBe(1000);
    expect(await holds(other, 'video', large.subarray(0, 1000))).toBe(true);
  });
});
