import { z } from 'zod';
import { Audience, EVERYONE } from './audience';
import { operations } from './operation';
import { Created, Id, Instant, line, Named, pageOf, PageInput, prose } from './schemas';
import { VideoFile } from './video-files';

const SpaceInput = z.object({ name: line(80), audience: Audience });

export const VideoSpace = Named.extend({ audience: Audience });
export type VideoSpace = z.infer<typeof VideoSpace>;

export const Video = VideoFile.extend({
  fileId: Id,
  space: Named,
  title: z.string(),
  description: z.string(),
  publishedAt: Instant,
  viewerCount: z.number(),
  commentCount: z.number(),
  watchedSec: z.number().describe('Where I last was in it.'),
});
export type Video = z.infer<typeof Video>;

export const VideoFilter = z.object({ spaceId: Id.optional() });

export const videoTopics = { spaces: 'videoSpaces', space: (id: string) => `videoSpace:${id}` };

export const videos = operations('videos', {
  spaces: {
    method: 'GET',
    path: '/c/:slug/video-spaces',
    summary: 'The video spaces that I may watch',
    output: pageOf(VideoSpace),
  },
  createSpace: {
    method: 'POST',
    path: '/c/:slug/video-spaces',
    summary: 'Create a video space',
    input: SpaceInput.extend({ audience: Audience.default(EVERYONE) }),
    output: Created,
  },
  updateSpace: {
    method: 'PUT',
    path: '/c/:slug/video-spaces/:id',
    summary: "Change a video space's name and audience",
    input: SpaceInput,
  },
  deleteSpace: {
    method: 'DELETE',
    path: '/c/:slug/video-spaces/:id',
    summary: 'Delete an empty video space',
  },
  list: {
    method: 'GET',
    path: '/c/:slug/videos',
    summary: 'The videos of all my spaces or of one, newest first',
    input: PageInput.extend(VideoFilter.shape),
    output: pageOf(Video),
  },
  get: { method: 'GET', path: '/c/:slug/videos/:id', summary: 'One video', output: Video },
  publish: {
    method: 'POST',
    path: '/c/:slug/videos',
    summary: 'Publish a finished upload in a space',
    input: z.object({
      spaceId: Id,
      fileId: z.string('Upload a video first.').min(1, 'Upload a video first.').max(64),
      title: line(200),
      description: prose(5000).default(''),
    }),
    output: Created,
  },
  edit: {
    method: 'PATCH',
    path: '/c/:slug/videos/:id',
    summary: 'Retitle, describe or move a video',
    input: z.object({ spaceId: Id, title: line(200), description: prose(5000) }).partial(),
  },
  remove: { method: 'DELETE', path: '/c/:slug/videos/:id', summary: 'Delete a video, with its comments' },
});
