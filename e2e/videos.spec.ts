import { videos } from '@rollbook/contract/videos';
import { CAPTIONS, readClip } from '../apps/server/dev/clips';
import {
  button,
  checkpoint,
  chooseFile,
  dialog,
  drawPdf,
  expect,
  fill,
  link,
  see,
  test,
  text,
} from './support';

/** The clip with an empty box after it, so that it takes more than one request to upload. */
function paddedClip(size) {
  const box = Buffer.alloc(size);
  box.writeUInt32BE(size);
  box.write('free', 4);
  return Buffer.concat([readClip(), box]);
}

test('a video is uploaded through a broken connection, and plays, seeks, goes fullscreen, floats and resumes @two-servers', async ({
  guild,
  open,
}) => {
  const office = await open('/c/guild/videos', guild.owner);
  await button(office, 'New space').click();
  await fill(office, { Name: 'Lectures' });
  await button(office, 'Create space').click();
  await link(office, 'Upload a video').click();
  const picker = button(office, 'Choose a file: Video');
  await chooseFile(picker, { name: 'Talk.mp4', bytes: drawPdf('Talk') });
  await see(office, 'This file is not a video. Upload an MP4 with H.264 video and AAC sound.');

  const offsets = [];
  let isBroken = true;
  await office.route('**/video-uploads/*', (route) => {
    const offset = route.request().headers()['upload-offset'];
    if (offset) offsets.push(offset);
    return isBroken && offset > 0 ? route.abort() : route.continue();
  });
  await chooseFile(picker, { name: 'How_a_beam_sways.mp4', bytes: paddedClip(10 * 1024 * 1024) });
  await see(office, '79% of 10 MB');

  await expect.poll(() => offsets.length).toBeGreaterThan(1);
  isBroken = false;
  await see(office, 'How_a_beam_sways.mp4 is uploaded.');
  expect(offsets.lastIndexOf('0')).toBe(0);
  await button(office, 'Publish').click();
  await button(office, 'Options for How a beam sways').click();
  await text(dialog(office), 'Captions').click();
  await chooseFile(button(office, 'Choose a file: Captions'), {
    name: 'Beam.vtt',
    bytes: Buffer.from(CAPTIONS),
  });
  await see(office, 'It has captions');

  const member = await guild.member();
  const ada = await open('/c/guild', member);
  await link(ada, 'Videos').click();
  await expect(link(ada, 'How a beam sways')).toContainText('0:20');
  await checkpoint(ada, 'videos');
  await link(ada, 'How a beam sways').click();
  const video = ada.locator('video');
  const expectOf = (read) => expect.poll(() => video.evaluate(read));

  await button(ada, 'Play').click();
  await expectOf((video) => video.currentTime).toBeGreaterThan(0.3);
  await expectOf((video) => video.getVideoPlaybackQuality().totalVideoFrames).toBeGreaterThan(2);
  await expectOf((video) => video.textTracks[0].activeCues[0].text).toBe('A beam rests on two supports.');
  await ada.getByRole('combobox', { name: 'Speed' }).selectOption({ label: '0.75×' });
  await expectOf((video) => video.playbackRate).toBe(0.75);
  await video.evaluate((video) => {
    video.currentTime = 12;
    video.pause();
  });
  await expectOf((video) => !video.seeking && video.textTracks[0].activeCues[0].text).toMatch(/^Each mode/);

  await button(ada, 'Fullscreen').click();
  await expectOf((video) => video.ownerDocument.fullscreenElement === video).toBe(true);
  await video.evaluate((video) => video.ownerDocument.exitFullscreen());
  await button(ada, 'Picture in picture').click();
  await expectOf((video) => video.ownerDocument.pictureInPictureElement === video).toBe(true);
  await video.evaluate((video) => video.ownerDocument.exitPictureInPicture());

  await fill(ada, { 'Add a comment': 'Which mode is this?' });
  await button(ada, 'Send').click();
  await button(office, 'Close').click();
  await see(office, 'Which mode is this?');
  await checkpoint(ada, 'video');

  await expect
    .poll(async () => (await member.call(videos.list)).items[0])
    .toMatchObject({ watchedSec: 12, viewerCount: 1 });
  await ada.reload();
  await button(ada, 'Resume from 0:12').click();
  expect(await video.evaluate((video) => video.currentTime)).toBeGreaterThanOrEqual(12);
});
