import { execFile } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { promisify } from 'node:util';
import type { VideoConverter } from '#platform';

/** No playlists: they would have ffmpeg read whatever files and addresses they name. */
const CONTAINERS = 'mov,matroska,avi,asf,flv,mpeg,mpegts,ogg';
const MAX_OUTPUT_BYTES = 20 * 1024 * 1024;

const SILENCE_MICROSECONDS = '20000000';

const from = (source: string) => [
  '-format_whitelist',
  CONTAINERS,
  '-rw_timeout',
  SILENCE_MICROSECONDS,
  '-i',
  source,
];
const noLargerThan = (side: number) => [
  '-vf',
  `scale='min(${side},iw)':'min(${side},ih)':force_original_aspect_ratio=decrease:force_divisible_by=2`,
];

async function ffmpeg(args: string[], signal?: AbortSignal) {
  const running = promisify(execFile)('ffmpeg', ['-nostdin', '-v', 'fatal', ...args], {
    encoding: 'buffer',
    maxBuffer: MAX_OUTPUT_BYTES,
    killSignal: 'SIGKILL',
    signal,
  });
  // Members' requests come first.
  if (running.child.pid) setPriority(running.child.pid, constants.priority.PRIORITY_LOW);
  return (await running).stdout;
}

const converter: VideoConverter = {
  async frameAt(source, seconds) {
    const oneJpeg = '-frames:v 1 -q:v 4 -pix_fmt yuvj420p -f mjpeg -'.split(' ');
    const frame = await ffmpeg(['-ss', String(seconds), ...from(source), ...noLargerThan(960), ...oneJpeg]);
    if (frame.length === 0) throw new Error('There is no frame at that time');
    return frame;
  },

  async convert(source, target, signal) {
    const picture = '-map 0:v:0 -c:v libx264 -preset veryfast -crf 23 -pix_fmt yuv420p'.split(' ');
    const sound = '-map 0:a:0? -c:a aac -ac 2'.split(' ');
    const container = '-map_metadata -1 -movflags +faststart -f mp4 -y'.split(' ');
    await ffmpeg(
      [...from(source), ...noLargerThan(1920), ...picture, ...sound, ...container, target],
      signal,
    );
  },
};

export const findFfmpeg = () =>
  ffmpeg(['-version']).then(
    () => converter,
    () => null,
  );
