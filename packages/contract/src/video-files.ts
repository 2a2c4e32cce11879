import { z } from 'zod';
import { Picture } from './files';
import { operations } from './operation';
import { Id, line } from './schemas';

export const VIDEO_LIMITS = { bytes: 2 * 1024 ** 3, captionCharacters: 500_000 };
export const VIDEO_TOO_LARGE = 'Video too large (max 2 GB)';

export const VideoFile = z.object({
  id: Id,
  state: z.enum(['uploading', 'converting', 'ready', 'failed']),
  durationSec: z.number(),
  poster: Picture.nullable(),
  hasCaptions: z.boolean(),
  streamUrl: z.string().describe('Works for at least 12 hours, while its viewer stays signed in.'),
});
export type VideoFile = z.infer<typeof VideoFile>;

export const Cue = z.object({ from: z.number(), to: z.number(), text: z.string() });
export type Cue = z.infer<typeof Cue>;

const Upload = z.object({ id: Id, uploadUrl: z.string(), receivedBytes: z.number() });

export const videoFiles = operations('videoFiles', {
  begin: {
    method: 'POST',
    path: '/c/:slug/video-uploads',
    summary: 'Begin an upload; send its bytes to `uploadUrl` with any tus client',
    input: z.object({ name: line(500), sizeBytes: z.int().min(0) }),
    output: Upload,
  },
  progress: {
    method: 'GET',
    path: '/c/:slug/video-uploads/:id',
    summary: 'How far my upload has got; HEAD answers as tus does',
    output: Upload,
  },
  append: {
    method: 'PATCH',
    path: '/c/:slug/video-uploads/:id',
    summary: 'Add bytes to my upload, by the tus protocol',
  },
  finish: {
    method: 'POST',
    path: '/c/:slug/video-uploads/:id/finish',
    summary: 'Have a complete upload checked; then give its id to a video, lesson or class within a week',
  },
  stream: {
    method: 'GET',
    path: '/c/:slug/video-files/:id/stream',
    summary: 'A video as MP4, whole or by Range',
    transfer: 'download',
    takesPass: 'lasting',
  },
  playback: {
    method: 'GET',
    path: '/c/:slug/video-files/:id',
    summary: 'A video with its captions, and where I left off',
    output: VideoFile.extend({ resumeAt: z.number(), captions: z.array(Cue) }),
  },
  watch: {
    method: 'PUT',
    path: '/c/:slug/video-files/:id/position',
    summary: 'Say how far I have watched',
    input: z.object({ seconds: z.int().min(0).max(1_000_000) }),
  },
  setCaptions: {
    method: 'PUT',
    path: '/c/:slug/video-files/:id/captions',
    summary: "Set a video's captions from the text of a WebVTT or SRT file, or remove them",
    input: z.object({ text: z.string().max(VIDEO_LIMITS.captionCharacters).nullable() }),
  },
});
