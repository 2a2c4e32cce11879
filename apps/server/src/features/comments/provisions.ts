import { personalData } from '#features/members';
import { reportable } from '#features/moderation';
import { dropComment } from './commands/drop-comments';
import { asPlainText } from './present';
import { openComment } from './threads';

export const provisions = [
  reportable.provide({
    kind: 'comment',
    async show(ctx, id) {
      const { comment, thread } = await openComment(ctx, id);
      return { authorId: comment.authorId, excerpt: await asPlainText(ctx, comment.text), path: thread.path };
    },
    remove: dropComment,
  }),

  personalData.provide({
    tables: ['comments', 'reactions'],
    export: async ({ db }, id) => ({
      comments: await db
        .selectFrom('comments')
        .select(['text', 'createdAt'])
        .where('authorId', '=', id)
        .execute(),
      reactions: await db
        .selectFrom('reactions')
        .select(['targetId', 'reaction'])
        .where('reactorId', '=', id)
        .execute(),
    }),
    // Their comments stay, as a former member's, and so do the counts.
    erase: ({ db }, id) => db.deleteFrom('reactions').where('reactorId', '=', id).execute(),
  }),
];
