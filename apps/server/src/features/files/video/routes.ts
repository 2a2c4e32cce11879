import { videoFiles } from '@rollbook/contract/video-files';
import { onRecord, read, write } from '#platform';
import { uploadsVideo } from './access';
import { setCaptions } from './captions';
import { getPlayback, notePosition, streamVideo } from './playback';
import { describeUpload, finishUpload, judgeUpload, makeRoom, recordUpload, speakTus } from './upload';

export const videoRoutes = [
  write(videoFiles.begin, uploadsVideo, {
    prepare: makeRoom,
    run: (tx, _, file) => recordUpload(tx, file),
    reply: describeUpload,
  }),
  read(videoFiles.progress, uploadsVideo, async (ctx, upload) => {
    if (ctx.http.request.method === 'HEAD') await speakTus(ctx, upload);
    return describeUpload(ctx, upload);
  }),
  // The bytes go to the store alone, so this needs no transaction.
  read(videoFiles.append, uploadsVideo, speakTus),
  write(videoFiles.finish, uploadsVideo, { prepare: judgeUpload, run: finishUpload }),
  read(videoFiles.stream, onRecord, streamVideo),
  read(videoFiles.playback, onRecord, getPlayback),
  write(videoFiles.watch, onRecord, notePosition),
  write(videoFiles.setCaptions, uploadsVideo, setCaptions),
];
