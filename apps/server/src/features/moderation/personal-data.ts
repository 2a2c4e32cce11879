import { personalData } from '#features/members';
import { blockedBy } from './blocks';

export const moderationData = personalData.provide({
  tables: ['blocks', 'mutes', 'reports'],
  export: async (ctx, id) => ({
    blocked: (await blockedBy(ctx, id)).items.map(({ name }) => name),
    reportsMade: await ctx.db
      .selectFrom('reports')
      .select(['kind', 'reason', 'at'])
      .where('reporterId', '=', id)
      .execute(),
  }),
  async erase({ db }, id) {
    await db.deleteFrom('blocks').where('blockerId', '=', id).execute();
    await db.deleteFrom('mutes').where('mutedId', '=', id).execute();
    await db.deleteFrom('reports').where('authorId', '=', id).execute();
    await db.updateTable('reports').set({ reason: '' }).where('reporterId', '=', id).execute();
  },
});
