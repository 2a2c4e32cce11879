import { videos, videoTopics } from '@rollbook/contract/videos';
import { takesPart } from '#features/members';
import { read, topic, wholeList, write } from '#platform';
import { createVideoSpace, deleteSpace, updateSpace } from './commands/save-space';
import { editVideo, publishVideo, removeVideo } from './commands/save-video';
import { getVideo, listVideos } from './queries';
import { keepsTheVideos, openSpace, watchableSpaces } from './spaces';

export const routes = [
  read(videos.spaces, takesPart, async (ctx) => wholeList(await watchableSpaces(ctx))),
  write(videos.createSpace, keepsTheVideos, createVideoSpace),
  write(videos.updateSpace, keepsTheVideos, updateSpace),
  write(videos.deleteSpace, keepsTheVideos, deleteSpace),
  read(videos.list, takesPart, listVideos),
  read(videos.get, takesPart, getVideo),
  write(videos.publish, keepsTheVideos, publishVideo),
  write(videos.edit, keepsTheVideos, editVideo),
  write(videos.remove, keepsTheVideos, removeVideo),
];

export const topics = [topic(videoTopics.spaces, takesPart), topic('videoSpace', takesPart, openSpace)];
