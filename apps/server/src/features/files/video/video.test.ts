import { spawnSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { videoFiles } from '@rollbook/contract/video-files';
import { glob } from 'tinyglobby';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { drawPdf, testServer } from '#test';
import { readClip } from '../../../../dev/clips';
import { sendVideo, uploadVideo } from '../../../../test/learning';
import { stallUpload } from '../../../../test/uploading';
import { clearScratch } from './scratch';

const server = await testServer();
const clip = readClip();
const hasFfmpeg = spawnSync('ffmpeg', ['-version']).status === 0;
const hideFfmpeg = () => vi.stubEnv('PATH', server.environment.ROLLBOOK_DATA);
afterEach(() => vi.unstubAllEnvs());

async function openStudio() {
  const guild = await server.community();
  const teacher = await guild.faculty();
  async function onDisk() {
    await server.runJobs();
    return glob('**', { cwd: join(server.environment.ROLLBOOK_DATA, 'files', guild.id) });
  }
  return { guild, teacher, onDisk, playback: (id) => teacher.call(videoFiles.playback, { id }) };
}

describe('an upload', () => {
  test('that is cut off midway resumes, and an H.264 MP4 plays with nothing else installed', async () => {
    hideFfmpeg();
    const { teacher, playback, onDisk } = await openStudio();
    const { id, uploadUrl } = await teacher.call(videoFiles.begin, {
      name: 'Talk.mp4',
      sizeBytes: clip.length,
    });
    const headers = { authorization: `Bearer ${teacher.token()}`, 'tus-resumable': '1.0.0' };
    const sending = stallUpload(server.url + uploadUrl, headers, clip, 9000);
    await vi.waitFor(
      async () => expect((await teacher.call(videoFiles.progress, { id })).receivedBytes).toBe(9000),
      5000,
    );
    sending.destroy();
    expect((await teacher.refusal(videoFiles.finish, { id })).message).toMatch(/has not arrived/);

    const head = await fetch(server.url + uploadUrl, { method: 'HEAD', headers });
    expect(head.headers.get('upload-offset')).toBe('9000');
    expect((await teacher.send(videoFiles.append, { id, chunk: { offset: 9000, bytes: clip } })).status).toBe(
      413,
    );
    await teacher.call(videoFiles.append, { id, chunk: { offset: 9000, bytes: clip.subarray(9000) } });
    await teacher.call(videoFiles.finish, { id });

    expect(await onDisk()).toHaveLength(1);
    const video = await playback(id);
    expect(video).toMatchObject({ state: 'ready', durationSec: 20, poster: null });
    expect((await teacher.download(video.streamUrl)).bytes.equals(clip)).toBe(true);
    expect(server.logs.filter((line) => /^{"level":[456]0/.test(line))).toEqual([]);
  });

  test.each([
    ['a PDF', drawPdf('Talk'), 'This file is not a video.'],
    ['a playlist', Buffer.from('#EXTM3U\n#EXTINF:1,\nother.mp4\n'), 'This file is not a video.'],
    ['a WebM', readClip('beam.webm'), 'in a format that this server cannot convert.'],
    ['half an MP4', clip.subarray(0, clip.length / 2), 'This video is incomplete'],
  ])('of %s is refused without ffmpeg, and leaves nothing', async (_, bytes, cause) => {
    hideFfmpeg();
    const { teacher, onDisk } = await openStudio();
    const { message } = await teacher.refusal(videoFiles.finish, { id: await sendVideo(teacher, bytes) });
    expect(message).toContain(cause);
    expect(message).toContain('Upload an MP4 with H.264 video and AAC sound.');
    expect(await onDisk()).toEqual([]);
  });

  test.skipIf(!hasFfmpeg)('in another format is converted by ffmpeg, and gets a poster', async () => {
    const { teacher, playback, onDisk } = await openStudio();
    const webm = readClip('beam.webm');
    const damaged = await sendVideo(teacher, webm.subarray(0, 100));
    expect((await teacher.refusal(videoFiles.finish, { id: damaged })).message).toMatch(/damaged/);
    const id = await uploadVideo(teacher, webm);
    expect((await teacher.refusal(videoFiles.stream, { id })).message).toMatch(/not ready/);

    expect(await onDisk()).toHaveLength(2);
    const { state, durationSec, streamUrl, poster } = await playback(id);
    expect([state, durationSec]).toEqual(['ready', 2]);
    expect((await teacher.download(streamUrl)).bytes.includes('avc1')).toBe(true);
    // A poster's address is bound to no viewer, so it must never lead to the video.
    for (const address of [poster.url, poster.url.replace('/image', '/document')])
      expect((await teacher.download(address)).bytes.toString('hex', 0, 2)).toBe('ffd8');
  });

  test('is refused at once when empty or over 2 GB, and is dropped after a week unused', async () => {
    const { teacher, onDisk } = await openStudio();
    const begin = (sizeBytes) => teacher.send(videoFiles.begin, { name: 'Talk.mp4', sizeBytes });
    expect((await begin(0)).body.message).toBe('This file is empty.');
    expect((await begin(2 ** 31 + 1)).body.message).toBe('Video too large (max 2 GB)');
    await begin(1000);
    expect(await onDisk()).not.toEqual([]);
    server.clock.advance({ days: 7 });
    expect(await onDisk()).toEqual([]);
  });
});

test('what a crash left of a conversion is cleared, unless its video is still being converted', async () => {
  const { guild, teacher } = await openStudio();
  const id = await uploadVideo(teacher);
  await server.runJobs();
  await guild.transaction(({ db }) => db.updateTable('videoFiles').set({ state: 'converting' }).execute());
  const cwd = join(server.environment.ROLLBOOK_DATA, 'converting');
  for (const name of [id, 'deleted']) {
    await mkdir(join(cwd, name), { recursive: true });
    await writeFile(join(cwd, name, 'converted'), 'half');
  }
  await clearScratch.run(server.runtime.context());
  expect(await glob('**', { cwd })).toEqual([`${id}/converted`]);
});

describe('a stream', async () => {
  const { guild, teacher, playback } = await openStudio();
  const size = clip.length;

  test('answers each kind of Range', async () => {
    const { streamUrl } = await playback(await uploadVideo(teacher));
    async function ask(range) {
      const response = await fetch(server.url + streamUrl, { headers: { range } });
      return [
        response.status,
        response.headers.get('content-range'),
        Buffer.from(await response.arrayBuffer()),
      ];
    }
    const tail = [206, `bytes ${size - 5}-${size - 1}/${size}`, clip.subarray(-5)];
    expect(await ask('bytes=0-1')).toEqual([206, `bytes 0-1/${size}`, clip.subarray(0, 2)]);
    for (const range of ['-5', `${size - 5}-`, `${size - 5}-${size + 9}`])
      expect(await ask(`bytes=${range}`)).toEqual(tail);
    expect(await ask(`bytes=${size}-`)).toEqual([416, `bytes */${size}`, Buffer.alloc(0)]);
    expect((await ask('nonsense'))[0]).toBe(200);
    expect((await fetch(server.url + streamUrl, { method: 'HEAD' })).headers.get('content-length')).toBe(
      `${size}`,
    );
  });

  test('lasts a long viewing, opens no other video, and ends with its sign-in', async () => {
    const [id, other] = [await uploadVideo(teacher), await uploadVideo(teacher)];
    const statusOf = async (address) => (await guild.visitor.download(address)).status;
    const { streamUrl } = await playback(id);
    expect(await statusOf(streamUrl.replace(id, other))).toBe(403);
    expect(await statusOf(streamUrl.split('?')[0])).toBe(401);
    server.clock.advance({ hours: 11, minutes: 59 });
    expect(await statusOf(streamUrl)).toBe(200);
    server.clock.advance({ hours: 13 });
    expect(await statusOf(streamUrl)).toBe(403);

    const fresh = await playback(id);
    await guild.transaction(({ db }) =>
      db.deleteFrom('signIns').where('id', '=', teacher.signInId).execute(),
    );
    expect(await statusOf(fresh.streamUrl)).toBe(401);
  });
});

test('captions are read from WebVTT or SRT, however they were saved', async () => {
  const { teacher, playback } = await openStudio();
  const id = await uploadVideo(teacher);
  for (const text of [
    '\uFEFFWEBVTT\n\nNOTE made by hand\n\nintro\n00:01.500 --> 01:00:02.000 line:0\n<v Ada>Load &amp; span\n<i>łuk</i>\n',
    '1\r\n00:00:01,500 --> 01:00:02,000\r\nLoad & span \r\nłuk\r\n\r\n\r\n',
  ]) {
    await teacher.call(videoFiles.setCaptions, { id, text });
    expect((await playback(id)).captions).toEqual([{ from: 1.5, to: 3602, text: 'Load & span\nłuk' }]);
  }
  expect((await teacher.refusal(videoFiles.setCaptions, { id, text: 'Hello' })).message).toMatch(
    /no captions/,
  );
  await teacher.call(videoFiles.setCaptions, { id, text: null });
  expect(await playback(id)).toMatchObject({ hasCaptions: false, captions: [] });
});
