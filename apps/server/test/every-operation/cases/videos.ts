import { EVERYONE } from '@rollbook/contract/audience';
import { comments } from '@rollbook/contract/comments';
import { videoFiles } from '@rollbook/contract/video-files';
import { videos } from '@rollbook/contract/videos';
import { times } from '#test';
import { CAPTIONS } from '../../../dev/clips';
import { storeClip } from '../../../dev/clips/store';
import { sendVideo } from '../../learning';
import { TAKING_PART } from '../personas';

const KEEPERS = ['owner', 'communications', 'learning'];

const lazily = (name, make) => (world) => (world[name] ??= make(world));
const details = (audience = EVERYONE) => ({ name: crypto.randomUUID(), audience });
const newSpace = async ({ owner }) => ({
  ...(await owner.call(videos.createSpace, details())),
  ...details(),
});
const space = lazily('videoSpace', newSpace);

async function unpublished(world, { userId }) {
  const ctx = world.guild.context().as({ user: userId ? { id: userId } : null, membership: null });
  return {
    spaceId: (await space(world)).id,
    title: 'Beams',
    fileId: await storeClip(ctx, { poster: false }),
  };
}
const newVideo = async (world, more) =>
  world.owner.call(videos.publish, { ...(await unpublished(world, world.owner)), ...more });

const open = lazily('openVideo', async (world) => world.owner.call(videos.get, await newVideo(world)));
const closed = lazily('closedVideo', async (world) => {
  const { owner, guild, secret } = world;
  const { id } = await owner.call(
    videos.createSpace,
    details({ ...EVERYONE, chapterIds: [await guild.chapter()] }),
  );
  return owner.call(videos.get, await newVideo(world, { spaceId: id, title: secret('video', KEEPERS) }));
});
const idOf = (video, key) => async (world) => ({ id: (await video(world))[key], kind: 'video', seconds: 3 });

const upload = { name: 'Beam.mp4', sizeBytes: 10 };
const begun = ({ faculty }) => faculty.call(videoFiles.begin, upload);

export const cases = [
  { operation: videoFiles.begin, allowed: [...KEEPERS, 'faculty', 'officer'], input: () => upload },
  { operation: videoFiles.progress, allowed: ['faculty'], input: lazily('begunUpload', begun) },
  {
    operation: videoFiles.append,
    allowed: ['faculty'],
    input: lazily('emptyUpload', async (world) => ({
      ...(await begun(world)),
      chunk: { offset: 0, bytes: Buffer.alloc(5) },
    })),
  },
  {
    operation: videoFiles.finish,
    allowed: ['faculty'],
    input: lazily('sentUpload', async ({ faculty }) => ({ id: await sendVideo(faculty) })),
  },
  ...[videoFiles.stream, videoFiles.playback, videoFiles.watch].flatMap((operation) => [
    { operation, allowed: TAKING_PART, input: idOf(open, 'fileId') },
    { operation, allowed: KEEPERS, input: idOf(closed, 'fileId') },
  ]),
  {
    operation: videoFiles.setCaptions,
    allowed: KEEPERS,
    input: async (world) => ({ id: (await open(world)).fileId, text: CAPTIONS }),
  },
  { operation: videos.spaces, allowed: TAKING_PART },
  { operation: videos.createSpace, allowed: KEEPERS, input: () => details() },
  { operation: videos.updateSpace, allowed: KEEPERS, input: space },
  { operation: videos.deleteSpace, allowed: KEEPERS, input: newSpace },
  { operation: videos.list, allowed: TAKING_PART },
  { operation: videos.get, allowed: TAKING_PART, input: idOf(open, 'id') },
  { operation: videos.get, allowed: KEEPERS, input: idOf(closed, 'id') },
  { operation: comments.list, allowed: KEEPERS, input: idOf(closed, 'id') },
  { operation: videos.publish, allowed: KEEPERS, input: unpublished },
  { operation: videos.edit, allowed: KEEPERS, input: idOf(open, 'id') },
  { operation: videos.remove, allowed: KEEPERS, input: (world) => newVideo(world) },
];

export const grow = (world, rows) => times(rows, () => newVideo(world));
