import { videoFiles, type VideoFile } from '@rollbook/contract/video-files';
import { addressWithPass, type Reader, type SignedIn, type Tables } from '#platform';
import { presentPicture } from '../present';

type VideoRow = Omit<Tables['videoFiles'], 'communityId' | 'id' | 'usedAs'>;

export const presentVideo = (
  ctx: Reader<SignedIn>,
  id: string,
  { state, durationSec, hasPoster, hasCaptions }: VideoRow,
): VideoFile => ({
  id,
  state,
  durationSec,
  hasCaptions,
  poster: hasPoster ? presentPicture(ctx, id) : null,
  streamUrl: addressWithPass(ctx, videoFiles.stream, { id }),
});

export async function videosById(ctx: Reader<SignedIn>, ids: (string | null)[]) {
  const given = ids.filter((id) => id !== null);
  const rows =
    given.length > 0
      ? await ctx.db.selectFrom('videoFiles').selectAll().where('id', 'in', given).execute()
      : [];
  return new Map<string | null, VideoFile>(rows.map((row) => [row.id, presentVideo(ctx, row.id, row)]));
}
