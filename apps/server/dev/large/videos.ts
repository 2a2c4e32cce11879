import { createVideoSpace } from '../../src/features/videos/commands/save-space';
import { insertRows } from './insert-rows';
import type { Part } from './roll';
import { inventSentence } from './sentences';

const VIDEOS = 5000;
const VIEWS = 300_000;
const SPACES = 8;

/** Rows alone: no bytes stand behind these videos. */
export const generateVideos: Part = async ({
  ctx,
  random,
  scaled,
  instantIn,
  dayIn,
  chapterIds,
  owners,
  active,
}) => {
  const spaceIds: string[] = [];
  for (let index = 0; index < SPACES; index++) {
    const audience = { chapterIds: index < SPACES / 2 ? [] : [random.pick(chapterIds)], categoryIds: [] };
    spaceIds.push(
      (await ctx.transaction((tx) => createVideoSpace(tx, { name: `Space ${index}`, audience }))).id,
    );
  }
  const videos = Array.from({ length: scaled(VIDEOS) }, () => {
    const publishedAt = instantIn(-random.below(1000));
    const id = random.idAt(publishedAt);
    return {
      id,
      fileId: random.idAt(publishedAt),
      spaceId: random.popular(spaceIds),
      authorId: random.pick(owners).id,
      title: inventSentence(random, 6),
      description: inventSentence(random, 30),
      viewerCount: 0,
      publishedAt,
    };
  });
  const days = Array.from({ length: 365 }, (_, index) => dayIn(-index));
  const views = new Map<string, Parameters<typeof insertRows<'videoViews'>>[2][number]>();
  while (views.size < scaled(VIEWS)) {
    const [video, { id: membershipId }] = [random.popular(videos), random.pick(active)];
    if (!views.has(video.id + membershipId)) video.viewerCount++;
    const view = { videoId: video.id, membershipId, day: random.pick(days), reachedSec: random.below(1800) };
    views.set(video.id + membershipId, view);
  }

  const file = {
    mime: 'video/mp4',
    sizeBytes: 2e8,
    byStranger: false,
    isPublic: false,
    uploadedAt: instantIn(-30),
  };
  const facts = {
    state: 'ready' as const,
    usedAs: 'video',
    durationSec: 1800,
    hasPoster: true,
    hasCaptions: false,
  };
  const files = videos.map(({ fileId: id, title }) => ({ ...file, id, name: title, storagePath: id }));
  const videoFiles = files.map(({ id }) => ({ ...facts, id }));
  await insertRows(ctx, 'files', files);
  await insertRows(ctx, 'videoFiles', videoFiles);
  await insertRows(ctx, 'videos', videos);
  await insertRows(ctx, 'videoViews', [...views.values()]);
};
