import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { cards } from '@rollbook/contract/cards';
import { LIMITS } from '@rollbook/contract/limits';
import { toRequest } from '@rollbook/contract/request';
import contentDisposition from 'content-disposition';
import sharp from 'sharp';
import { glob } from 'tinyglobby';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { Refusal } from '#platform';
import { drawPdf, drawPortrait, testServer } from '#test';
import { HEIC, quartersOf, turnedPhoto, UPRIGHT } from '../../../test/photos';

// Every upload passes through `receiveFile`. The photo on a card stands for them all.

const server = await testServer();
const guild = await server.community();
const member = await guild.member();
const jpeg = await drawPortrait();

const progressive = await sharp(jpeg).jpeg({ progressive: true }).toBuffer();

/** The same JPEG, with another size in its header. */
function claiming(original, width, height) {
  const bytes = Buffer.from(original);
  const frame = bytes.toString('latin1').search(/\xff[\xc0\xc2]/);
  bytes.writeUInt16BE(height, frame + 5);
  bytes.writeUInt16BE(width, frame + 7);
  return bytes;
}

const padded = (size) => Buffer.concat([jpeg], size);
const upload = (bytes, name = 'photo.jpg', options = {}) =>
  member.send(cards.setPhoto, { file: { name, bytes } }, options);
const photoAddress = async (person = member) => new URL((await person.call(cards.get)).photo.url, server.url);

async function stored() {
  await server.runJobs();
  const rows = await guild.context().db.selectFrom('files').select('storagePath').execute();
  return {
    named: rows.flatMap(({ storagePath }) => [storagePath, `${storagePath}.thumb`]).sort(),
    onDisk: (await glob('**', { cwd: join(server.environment.ROLLBOOK_DATA, 'files'), dot: true })).sort(),
  };
}

describe('an upload that fails leaves the database, the disk and the photo as they were', () => {
  beforeEach(async () => {
    await upload(jpeg);
    const before = [await stored(), await photoAddress()];
    return async () => expect([await stored(), await photoAddress()]).toEqual(before);
  });

  const WRONG_TYPE = 'Choose a JPG, PNG or WebP file.';
  const DAMAGED = 'This image is damaged or incomplete. Save it again, or choose another.';
  test.for([
    ['a PDF', drawPdf('Diploma'), 415, WRONG_TYPE],
    ['an SVG named .jpg', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 415, WRONG_TYPE],
    ['a HEIC named .jpg', HEIC, 415, `This photo is in the HEIC format. ${WRONG_TYPE}`],
    ['an empty file', Buffer.alloc(0), 400, 'This file is empty.'],
    ['one byte over the limit', padded(LIMITS.uploadBytes + 1), 413, 'File too large (max 10 MB)'],
    ['three times the limit', padded(LIMITS.uploadBytes * 3), 413, 'File too large (max 10 MB)'],
    ['over 100 megapixels', claiming(jpeg, 10_001, 10_000), 413, 'Image too large (max 100 megapixels)'],
    [
      'over 25 megapixels that must be held whole',
      claiming(progressive, 5001, 5000),
      413,
      'Image too large (max 25 megapixels when saved as progressive or interlaced)',
    ],
    ['half an image', jpeg.subarray(0, jpeg.length / 2), 400, DAMAGED],
    ['noise after the first bytes', Buffer.from(jpeg).fill(7, 4), 400, DAMAGED],
  ])('%s', async ([, bytes, status, message]) => {
    expect(await upload(bytes)).toMatchObject({ status, body: { message } });
  });

  const { path, init } = toRequest(cards.setPhoto, {}, { slug: guild.slug, accessToken: member.token() });
  const multipart = {
    ...init,
    headers: { ...init.headers, 'content-type': 'multipart/form-data; boundary=edge' },
  };
  const opening = (size) =>
    Buffer.concat([
      Buffer.from('--edge\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'),
      padded(size),
    ]);

  test('a body that ends before its last boundary', async () => {
    const response = await fetch(server.url + path, { ...multipart, body: opening(200_000) });
    expect(await response.json()).toMatchObject({ message: 'The upload was cut off. Try again.' });
  });

  test('a file that pauses at exactly the limit, and then goes on', async () => {
    async function* body() {
      yield opening(LIMITS.uploadBytes);
      await setTimeout(200);
      yield Buffer.from('more\r\n--edge--\r\n');
    }
    const response = await fetch(server.url + path, { ...multipart, body: body(), duplex: 'half' });
    expect(await response.json()).toMatchObject({ message: 'File too large (max 10 MB)' });
  });

  test('a connection that drops midway', async () => {
    server.logs.length = 0;
    const sending = request(server.url + path, multipart);
    sending.write(opening(200_000));
    // The quota is the last thing read before the body.
    await expect.poll(() => server.logs.join()).toMatch('sum(');
    await once(sending.destroy(), 'error');
    await member.call(cards.get);
    expect(server.logs.filter((line) => line.startsWith('{"level":50'))).toEqual([]);
  });

  test('a request with no file', async () => {
    expect((await member.refusal(cards.setPhoto)).message).toMatch('in a part named "file"');
  });

  test('storage that does not answer, and is not waited for a second time', async () => {
    const { fileStore } = guild.context().adapters;
    const put = vi.spyOn(fileStore, 'put').mockRejectedValueOnce(new Refusal('unavailable', 'No answer'));
    const remove = vi.spyOn(fileStore, 'remove');
    onTestFinished(() => [put, remove].forEach((spy) => spy.mockRestore()));
    expect((await upload(jpeg)).status).toBe(503);
    expect(remove).not.toHaveBeenCalled();
  });

  test('a disk that fills between the image and its thumbnail', async () => {
    const { fileStore } = guild.context().adapters;
    const { put } = fileStore;
    const spy = vi.spyOn(fileStore, 'put').mockImplementationOnce(put);
    spy.mockRejectedValueOnce(new Refusal('storage_full', 'Full'));
    onTestFinished(() => spy.mockRestore());
    expect((await upload(jpeg)).status).toBe(507);
  });
});

test('a file of exactly the limit is taken', async () => {
  expect((await upload(padded(LIMITS.uploadBytes))).status).toBe(200);
});

test('uploads at once, repeated or not, leave one file and no stray bytes', async () => {
  const answers = await Promise.all(
    ['a', 'a', 'a', 'b', 'c'].map((idempotencyKey) => upload(jpeg, 'me.jpg', { idempotencyKey })),
  );
  expect(answers.map(({ status }) => status)).toEqual(Array(5).fill(200));
  const { named, onDisk } = await stored();
  expect(named).toHaveLength(2);
  expect(onDisk).toEqual(named);
});

test('a photo and its thumbnail come out square and upright, with no location', async () => {
  const original = await turnedPhoto();
  expect(original.includes('WGS-84')).toBe(true);
  expect(await quartersOf(original)).not.toEqual(UPRIGHT);
  await upload(original);

  const { url, thumbUrl } = (await member.call(cards.get)).photo;
  for (const address of [url, thumbUrl]) {
    const { bytes } = await member.download(address);
    const { width, height, exif } = await sharp(bytes).metadata();
    expect({ width, exif, quarters: await quartersOf(bytes) }).toEqual({ width: height, quarters: UPRIGHT });
  }
});

test.each(['תעודת חבר.jpg', 'my "best" side; it\'s 100%.jpg'])(
  'a file named %s downloads under that name',
  async (name) => {
    await upload(jpeg, name);
    const { headers } = await member.download(await photoAddress());
    expect(contentDisposition.parse(headers.get('content-disposition')).parameters.filename).toBe(name);
  },
);

test('an address opens only its own file, unaltered, for 15 to 30 minutes', async () => {
  const colleague = await guild.member();
  await colleague.call(cards.setPhoto, { file: { name: 'c.jpg', bytes: jpeg } });
  await upload(jpeg);
  const [own, other] = [await photoAddress(), await photoAddress(colleague)];
  const statusOf = async (address) => (await server.visitor.download(address)).status;

  const forged = [
    own.pathname,
    other.pathname + own.search,
    own.href.replace('expires=', 'expires=1'),
    own.href.replace(/signature=.*/, `signature=${'A'.repeat(22)}`),
  ];
  for (const address of forged) expect(await statusOf(address), address).toBe(403);
  server.clock.advance({ minutes: 15 });
  expect(await statusOf(own)).toBe(200);
  server.clock.advance({ minutes: 15 });
  expect(await statusOf(own)).toBe(403);
  expect(await statusOf(await photoAddress())).toBe(200);
});
