import { spawnSync } from 'node:child_process';
import { videoFiles } from '@rollbook/contract/video-files';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { Refusal } from '#platform';
import { onPostgres, testServer } from '#test';
import { readClip } from '../../../dev/clips';
import { sendVideo, uploadVideo } from '../../../test/learning';
import { hasS3, startS3 } from '../../../test/storage';
import { stallUpload } from '../../../test/uploading';

const clip = readClip();
const hasFfmpeg = spawnSync('ffmpeg', ['-version']).status === 0;
const s3 = hasS3 ? await startS3() : undefined;
afterAll(() => s3?.close());
const server = s3 && (await testServer({ environment: s3.emptyPlace().environment }));
const second = s3 && onPostgres ? await testServer({ environment: server.environment }) : server;
const newTeacher = async () => (await server.community()).faculty();

describe.runIf(hasS3)('a video in a bucket', () => {
  test('resumes on one server while its stalled request is still open on another', async () => {
    const teacher = await newTeacher();
    const { id, uploadUrl } = await teacher.call(videoFiles.begin, { name: 'a.mp4', sizeBytes: clip.length });
    const headers = { authorization: `Bearer ${teacher.token()}`, 'tus-resumable': '1.0.0' };
    const stalled = stallUpload(server.url + uploadUrl, headers, clip, 9000);
    const locks = server.runtime.context().dbAcrossCommunities.selectFrom('uploadLocks').select('id');
    await expect.poll(() => locks.execute()).toEqual([{ id }]);

    const head = await fetch(second.url + uploadUrl, { method: 'HEAD', headers });
    expect(head.headers.get('upload-offset')).toBe('9000');
    stalled.destroy();
    const rest = { offset: 9000, bytes: clip.subarray(9000) };
    await teacher.on(second).call(videoFiles.append, { id, chunk: rest });
    await teacher.call(videoFiles.finish, { id });

    const { streamUrl } = await teacher.call(videoFiles.playback, { id });
    expect((await teacher.on(second).download(streamUrl)).bytes.equals(clip)).toBe(true);
    expect(await locks.execute()).toEqual([]);
  });

  test('resumes after the server that held it has died', async () => {
    const guild = await server.community();
    const { id } = await guild.owner.call(videoFiles.begin, { name: 'a.mp4', sizeBytes: clip.length });
    await guild.transaction(({ db }) =>
      db.insertInto('uploadLocks').values({ id, holder: 'dead', beats: 3, isWanted: false }).execute(),
    );
    await guild.owner.call(videoFiles.append, { id, chunk: { offset: 0, bytes: clip } });
    expect((await guild.owner.call(videoFiles.progress, { id })).receivedBytes).toBe(clip.length);
  });

  test('is not thrown away because the storage failed while it was judged', async () => {
    const teacher = await newTeacher();
    const id = await sendVideo(teacher, clip);
    const failing = new Blob([clip]);
    failing.slice = () => {
      throw new Refusal('unavailable', 'No answer');
    };
    vi.spyOn(server.runtime.adapters.fileStore, 'openAsBlob').mockResolvedValueOnce(failing);
    expect((await teacher.refusal(videoFiles.finish, { id })).status).toBe(503);
    await teacher.call(videoFiles.finish, { id });
    expect((await teacher.call(videoFiles.playback, { id })).state).toBe('ready');
  });

  test.runIf(hasFfmpeg)('is converted, and gets a poster', async () => {
    const teacher = await newTeacher();
    const id = await uploadVideo(teacher, readClip('beam.webm'));
    await server.runJobs();
    const { state, durationSec, poster } = await teacher.call(videoFiles.playback, { id });
    expect([state, durationSec]).toEqual(['ready', 2]);
    expect((await teacher.download(poster.url)).bytes.toString('hex', 0, 2)).toBe('ffd8');
  });
});
