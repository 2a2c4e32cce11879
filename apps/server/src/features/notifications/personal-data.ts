import { personalData } from '#features/members';

export const notificationData = personalData.provide({
  tables: ['notifications'],
  export: async ({ db }, id) => ({
    notifications: await db
      .selectFrom('notifications')
      .select(['title', 'body', 'read', 'at'])
      .where('membershipId', '=', id)
      .orderBy('id')
      .execute(),
  }),
  async erase({ db }, id) {
    for (const column of ['membershipId', 'aboutId'] as const)
      await db.deleteFrom('notifications').where(column, '=', id).execute();
  },
});
