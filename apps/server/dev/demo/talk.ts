import { EVERYONE } from '@rollbook/contract/audience';
import type { PostContent } from '@rollbook/contract/feed';
import { PICTURES } from '@rollbook/contract/files';
import { mentionOf } from '@rollbook/contract/mentions';
import { createSpace } from '#features/feed';
import { storeFile } from '#features/files';
import { later, type Member, type Tx } from '#platform';
import { markRead } from '../../src/features/chat/commands/mark-read';
import { sendMessage } from '../../src/features/chat/commands/send-message';
import { react } from '../../src/features/comments/commands/react';
import { addComment } from '../../src/features/comments/commands/write-comment';
import { vote } from '../../src/features/feed/commands/vote';
import { keepImage, pinPost, publishPost } from '../../src/features/feed/commands/write-post';
import { fileReport } from '../../src/features/moderation/commands/file-report';
import type { Runtime } from '../../src/platform/runtime';
import { drawBridge } from '../pictures';
import type { Demo } from './roll';
import { visitsTo } from './visit';

/** A week of posts, comments and chat, and one report. */
export async function seedTalk({ ctx, people, chapters }: Demo, runtime: Runtime) {
  const visit = visitsTo(ctx, runtime);
  let daysAgo = 7;
  async function as<Input, Result>(
    who: keyof typeof people,
    command: (tx: Tx<Member>, input: Input) => Promise<Result>,
    input: Input,
  ) {
    return (await visit(people[who].userId, (daysAgo *= 0.88))).transaction((tx) => command(tx, input));
  }
  const space = async (name: string, description: string, rest = {}) =>
    (
      await as('staff', createSpace, {
        name,
        description,
        audience: EVERYONE,
        staffPostsOnly: false,
        ...rest,
      })
    ).id;
  const post = async (
    who: keyof typeof people,
    spaceId: string,
    text: string,
    rest: Partial<PostContent> = {},
  ) => ({
    kind: 'post',
    ...(await as(who, publishPost, { spaceId, text, images: [], poll: null, ...rest })),
  });

  const news = await space('News', 'From the office and the council.', { staffPostsOnly: true });
  const practice = await space('Practice', 'Questions and lessons from site and drawing office.');
  const north = await space('North', 'For members of the North chapter.', {
    audience: { ...EVERYONE, chapterIds: [chapters.north] },
  });

  const meeting = await post(
    'owner',
    news,
    'Nominations for the council are open until the end of next month. Any Chartered Member or Fellow may stand.',
  );
  await as('staff', pinPost, { ...meeting, pinned: true });
  await post(
    'colleague',
    north,
    'Six places are left for the walk through the Tees viaduct. Bring boots and a head for heights.',
  );
  const advert = await post(
    'colleague',
    practice,
    'My cousin sells very reasonable used vans. Tell him I sent you.',
  );
  await as('faculty', fileReport, { kind: 'post', targetId: advert.id, reason: 'This is an advertisement.' });
  await post('staff', news, 'The minutes of the last council meeting are now in the library.');

  const options = ['Drone survey', 'Rope access', 'Under-bridge unit', 'Scaffold'];
  const poll = await post(
    'faculty',
    practice,
    'For a lecture next term: how did you reach the soffit on your last principal inspection?',
    { poll: { options, closesAt: later(ctx.now, { days: 14 }) } },
  );
  for (const [who, option] of [
    ['owner', 1],
    ['staff', 0],
    ['colleague', 0],
  ] as const)
    await as(who, vote, { ...poll, option });

  const image = await as(
    'member',
    keepImage,
    await storeFile(ctx, 'footbridge.jpg', await drawBridge(), { kinds: PICTURES, shape: 'photo' }),
  );
  const opening = await post(
    'member',
    practice,
    `The Mill Reach footbridge opened this morning, three weeks early. Thank you, ${mentionOf(people.faculty.id)}, for talking me out of the first damper design.`,
    {
      images: [{ ...image, alt: 'A cable-stayed footbridge at sunrise' }],
    },
  );
  for (const [who, reaction] of [
    ['owner', 'celebrate'],
    ['staff', 'like'],
    ['colleague', 'celebrate'],
  ] as const)
    await as(who, react, { ...opening, reaction });
  await as('faculty', addComment, {
    ...opening,
    text: 'The second one was all your own. What did the footfall test give?',
  });
  await as('member', addComment, {
    ...opening,
    text: '0.31 m/s² with forty people in step, so well inside the limit.',
  });

  const exchange = [
    'Would you look over my abstract for the spring conference?',
    'Gladly. Is it about Mill Reach?',
    'Yes: the dampers, and what the footfall test taught us.',
    'Put the first design in too. People learn most from the one that did not work.',
    'Painful, but fair.',
    'Send it before Friday and I will read it on the train.',
  ];
  for (const [position, text] of exchange.entries()) {
    const [from, to] =
      position % 2 === 0 ? (['member', 'faculty'] as const) : (['faculty', 'member'] as const);
    if (position > 0) await as(from, markRead, { id: people[to].id, position });
    await as(from, sendMessage, { id: people[to].id, text });
  }
  await as('owner', sendMessage, {
    id: people.member.id,
    text: 'Congratulations on Mill Reach. Have you thought of standing for the council?',
  });
}
