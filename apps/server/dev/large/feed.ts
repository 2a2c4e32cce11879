import { EVERYONE } from '@rollbook/contract/audience';
import { ReactionKind } from '@rollbook/contract/comments';
import { mentionOf } from '@rollbook/contract/mentions';
import { wordsOf } from '#features/feed';
import { insertRows } from './insert-rows';
import type { Association } from './roll';
import { inventSentence } from './sentences';

/** Five spaces for everyone, which hold most posts, and one for each chapter. The newest post has 5,000 comments. */
export async function generateFeed({ ctx, random, scaled, instantIn, active, chapterIds }: Association) {
  const audiences = [
    ...Array.from({ length: 5 }, () => EVERYONE),
    ...chapterIds.map((id) => ({ ...EVERYONE, chapterIds: [id] })),
  ];
  const spaces = audiences.map((audience, index) => ({
    id: random.idAt(instantIn(index - 2000)),
    name: `Space ${index + 1}`,
    description: '',
    audience,
    staffPostsOnly: false,
    deleted: false,
  }));
  await insertRows(ctx, 'spaces', spaces);

  const count = scaled(200_000);
  const posts = Array.from({ length: count }, (_, index) => {
    const createdAt = instantIn((1000 * index) / count - 1001);
    const id = random.idAt(createdAt);
    return {
      id,
      spaceId: random.popular(index === count - 1 ? spaces.slice(0, 1) : spaces).id,
      authorId: random.popular(active).id,
      text:
        inventSentence(random, 5 + random.below(30)) +
        (random.chance(0.1) ? ` ${mentionOf(random.pick(active).id)}` : ''),
      images: random.chance(0.2) ? [{ id, alt: 'A site photograph' }] : [],
      poll: random.chance(0.05)
        ? { options: ['Yes', 'No'].map((text) => ({ text, votes: 0 })), closesAt: instantIn(30) }
        : null,
      pinned: index < 3,
      edited: false,
      createdAt,
    };
  });
  await insertRows(ctx, 'posts', posts);

  const postsByWord = new Map<string, string[]>();
  for (const { id, text } of posts) {
    for (const word of wordsOf(text)) if (!postsByWord.get(word)?.push(id)) postsByWord.set(word, [id]);
  }
  await insertRows(
    ctx,
    'postWords',
    [...postsByWord.keys()]
      .sort()
      .flatMap((word) => (postsByWord.get(word) ?? []).map((postId) => ({ word, postId }))),
  );

  const tallies = posts.map(({ id }, index) => ({
    targetId: id,
    commentCount: index === count - 1 ? scaled(5000) : random.below(6),
    like: 0,
    love: 0,
    insight: 0,
    celebrate: 0,
    support: 0,
  }));
  const comments = tallies.flatMap(({ targetId, commentCount }, index) =>
    Array.from({ length: commentCount }, () => {
      const createdAt = posts[index]?.createdAt ?? '';
      return {
        id: random.idAt(createdAt),
        targetKind: 'post',
        targetId,
        authorId: random.popular(active).id,
        text: inventSentence(random, 12),
        edited: false,
        createdAt,
      };
    }),
  );
  await insertRows(ctx, 'comments', comments);

  const reactions = tallies.flatMap((tally, index) =>
    [...new Set(Array.from({ length: random.below(11) }, () => random.popular(active).id))].map(
      (reactorId) => {
        const reaction = random.popular(ReactionKind.options);
        tally[reaction]++;
        return {
          targetId: tally.targetId,
          reactorId,
          reaction,
          givenOn: posts[index]?.createdAt.slice(0, 10) ?? '',
        };
      },
    ),
  );
  await insertRows(ctx, 'reactions', reactions);
  await insertRows(ctx, 'tallies', tallies);
}
