import { asPlainText, commentable } from '#features/comments';
import { deleteFiles } from '#features/files';
import { personalData, withAudiences } from '#features/members';
import { reportable } from '#features/moderation';
import { dropPosts } from './commands/drop-posts';
import { openPost, threadOf } from './queries';
import { allSpaces } from './spaces';

export const provisions = [
  withAudiences.provide({ noun: 'space', list: (ctx) => allSpaces(ctx, {}) }),

  commentable.provide({
    kind: 'post',
    open: (ctx, id) => openPost(ctx, id).then(({ post, space }) => threadOf(post, space)),
  }),

  reportable.provide({
    kind: 'post',
    async show(ctx, id) {
      const { authorId, text, poll, images } = (await openPost(ctx, id)).post;
      const lines = [
        await asPlainText(ctx, text),
        ...(poll?.options ?? []).map((option) => `• ${option.text}`),
      ];
      return {
        authorId,
        excerpt: lines.join('\n'),
        imageIds: images.map((image) => image.id),
        path: ['feed', id],
      };
    },
    remove: (tx, id) => dropPosts(tx, [id]),
  }),

  personalData.provide({
    tables: ['posts', 'pollVotes'],
    export: async ({ db }, id) => ({
      posts: await db
        .selectFrom('posts')
        .select(['id', 'text', 'createdAt'])
        .where('authorId', '=', id)
        .execute(),
      votes: await db
        .selectFrom('pollVotes')
        .select(['postId', 'option'])
        .where('voterId', '=', id)
        .execute(),
    }),
    // Their posts stay, as a former member's, without the pictures.
    async erase(tx, id) {
      const posts = await tx.db.selectFrom('posts').select('images').where('authorId', '=', id).execute();
      await tx.db.updateTable('posts').set({ images: [] }).where('authorId', '=', id).execute();
      await deleteFiles(
        tx,
        posts.flatMap(({ images }) => images).map((file) => file.id),
      );
      await tx.db.deleteFrom('pollVotes').where('voterId', '=', id).execute();
    },
  }),
];
