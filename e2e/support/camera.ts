import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { test as base } from './index';

const [WIDTH, HEIGHT] = [640, 480];

/** Journeys whose browser has a camera. Chromium plays it from a video file, which it opens as the camera starts. */
export const test = base.extend({
  film: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const folder = await mkdtemp(join(tmpdir(), 'rollbook-camera-'));
      await provide(join(folder, 'film.y4m'));
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: ({ film }, provide, { project }) =>
    provide({
      ...project.use.launchOptions,
      args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${film}`],
    }),

  /** `holdUp(image)` sets what the camera sees when it next starts. */
  holdUp: ({ film }, provide) =>
    provide(async (image) => {
      const frame = sharp(image).resize(WIDTH, HEIGHT, { fit: 'contain', background: '#555' });
      await writeFile(film, [
        `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
        await frame.removeAlpha().greyscale().raw().toBuffer(),
        Buffer.alloc((WIDTH * HEIGHT) / 2, 128),
      ]);
    }),
});
