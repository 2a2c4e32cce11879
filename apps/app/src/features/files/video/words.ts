import type { VideoFile } from '@rollbook/contract/video-files';
import { Duration } from 'luxon';

export const formatDuration = (seconds: number) =>
  Duration.fromObject({ seconds }).toFormat(seconds < 3600 ? 'm:ss' : 'h:mm:ss');

export const NOT_READY: Partial<Record<VideoFile['state'], string>> = {
  converting: 'This video is being converted, and will play once that is done.',
  failed: 'This video could not be converted. It needs to be uploaded again, as an MP4 with H.264 video.',
};
