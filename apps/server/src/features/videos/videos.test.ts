import { EVERYONE } from '@rollbook/contract/audience';
import { comments } from '@rollbook/contract/comments';
import { members } from '@rollbook/contract/members';
import { notifications } from '@rollbook/contract/notifications';
import { privacy } from '@rollbook/contract/privacy';
import { videoFiles } from '@rollbook/contract/video-files';
import { videos } from '@rollbook/contract/videos';
import { expect, test } from 'vitest';
import { PASSWORD, testServer, times } from '#test';
import { uploadVideo } from '../../../test/learning';

const server = await testServer({ now: '2027-03-01T12:00:00Z' });

async function openSpace() {
  const guild = await server.community();
  const [office, ada] = await Promise.all([guild.staff('communications'), guild.member()]);
  const space = { name: 'Lectures', ...(await office.call(videos.createSpace, { name: 'Lectures' })) };
  const details = { spaceId: space.id, title: 'Beams', fileId: await uploadVideo(office) };
  const { id } = await office.call(videos.publish, details);
  return { guild, office, ada, space, details, id, file: { id: details.fileId } };
}

test('a video is published, discussed, moved and deleted', async () => {
  const { guild, office, ada, space, details, id } = await openSpace();
  await ada.call(comments.add, { kind: 'video', id, text: 'Which mode is this?' });
  const [video] = (await ada.call(videos.list)).items;
  expect(video).toMatchObject({ title: 'Beams', durationSec: 20, commentCount: 1, space });
  expect((await office.call(notifications.list)).items[0].title).toBe(`${ada.name} commented on your video`);
  expect(
    (await guild.owner.refusal(videos.publish, { ...details, fileId: await uploadVideo(office) })).status,
  ).toBe(404);
  expect((await office.refusal(videos.publish, details)).status).toBe(404);

  expect((await office.refusal(videos.deleteSpace, space)).message).toMatch(/holds videos/);
  await office.call(videos.edit, {
    id,
    spaceId: (await office.call(videos.createSpace, { name: 'Old' })).id,
  });
  await office.call(videos.deleteSpace, space);
  expect((await ada.download(video.streamUrl)).status).toBe(200);
  await office.call(videos.remove, { id });
  expect((await ada.download(video.streamUrl)).status).toBe(404);
  expect(await guild.context().db.selectFrom('comments').selectAll().execute()).toEqual([]);
});

test("a stream's address is judged again on each request", async () => {
  const { guild, office, ada, space, id } = await openSpace();
  const { streamUrl } = await ada.call(videos.get, { id });
  await guild.owner.call(members.suspend, { id: ada.id });
  expect((await ada.download(streamUrl)).status).toBe(404);
  await guild.owner.call(members.reinstate, { id: ada.id });
  expect((await ada.download(streamUrl)).status).toBe(200);
  await office.call(videos.updateSpace, {
    ...space,
    audience: { ...EVERYONE, chapterIds: [await guild.chapter()] },
  });
  expect((await ada.download(streamUrl)).status).toBe(404);
});

test('a viewer resumes where they were, counts once, and is on record by day until their account goes', async () => {
  const { guild, ada, id, file } = await openSpace();
  const rowsOf = (table) => guild.context().db.selectFrom(table).selectAll().execute();
  await times(3, () => ada.call(videoFiles.watch, { ...file, seconds: 12 }));
  await ada.call(videoFiles.watch, { ...file, seconds: 7 });
  expect((await ada.call(videoFiles.playback, file)).resumeAt).toBe(7);

  server.clock.advance({ days: 8 });
  await server.runJobs();
  await ada.call(videoFiles.watch, { ...file, seconds: 999 });
  expect((await ada.call(videoFiles.playback, file)).resumeAt).toBe(0);
  expect(await ada.call(videos.get, { id })).toMatchObject({ viewerCount: 1, watchedSec: 20 });
  expect(await rowsOf('videoViews')).toMatchObject([
    { membershipId: ada.id, day: '2027-03-01', reachedSec: 12 },
    { membershipId: ada.id, day: '2027-03-09', reachedSec: 20 },
  ]);

  await ada.call(privacy.deleteAccount, { email: ada.email, password: PASSWORD });
  await server.runJobs();
  expect([...(await rowsOf('videoViews')), ...(await rowsOf('videoPositions'))]).toEqual([]);
});
