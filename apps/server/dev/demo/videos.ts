import { EVERYONE } from '@rollbook/contract/audience';
import { addComment } from '../../src/features/comments/commands/write-comment';
import { setCaptions } from '../../src/features/files/video/captions';
import { createVideoSpace } from '../../src/features/videos/commands/save-space';
import { publishVideo } from '../../src/features/videos/commands/save-video';
import type { Runtime } from '../../src/platform/runtime';
import { CAPTIONS } from '../clips';
import { storeClip } from '../clips/store';
import type { Demo } from './roll';
import { visitsTo } from './visit';

const SPACES = {
  'Evening lectures': [
    { mode: 3, daysAgo: 64, title: 'Why footbridges wobble' },
    { mode: 2, daysAgo: 35, title: 'Dampers: what forty years of retrofits have taught us' },
  ],
  'In brief': [
    { mode: 1, daysAgo: 16, title: 'The first mode of a beam' },
    { mode: 2, daysAgo: 9, title: 'The second mode, and its node' },
    { mode: 3, daysAgo: 2, title: 'The third mode' },
  ],
} as const;

export async function seedVideos({ ctx, people }: Demo, runtime: Runtime) {
  const visit = visitsTo(ctx, runtime);
  for (const [name, videos] of Object.entries(SPACES)) {
    const { id: spaceId } = await ctx.transaction((tx) => createVideoSpace(tx, { name, audience: EVERYONE }));
    for (const { mode, daysAgo, title } of videos) {
      const office = await visit(people.staff.userId, daysAgo);
      const fileId = await storeClip(office, { mode });
      const { id } = await office.transaction(async (tx) => {
        await setCaptions(tx, { id: fileId, text: CAPTIONS });
        return publishVideo(tx, {
          spaceId,
          fileId,
          title,
          description: 'A simply supported beam, slowed down.',
        });
      });
      if (mode !== 2) continue;
      const viewer = await visit(people.colleague.userId, daysAgo - 1);
      const text = 'So a damper at midspan would do nothing for this mode?';
      await viewer.transaction((tx) => addComment(tx, { kind: 'video', id, text }));
    }
  }
}
