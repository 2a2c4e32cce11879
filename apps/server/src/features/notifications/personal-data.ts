import { personalData } from '#features/members';
import { choicesOf, optOutsOf } from './preferences';

const OF_ONE_MEMBER = ['notifications', 'optOuts', 'chatTextShown', 'messagingNumbers'] as const;

export const notificationData = personalData.provide({
  // Devices go with their sign-ins.
  tables: [...OF_ONE_MEMBER, 'pushDevices'],
  async export(ctx, id) {
    const { number, stopped, optedInAt, shown } = await choicesOf(ctx, id);
    return {
      notifications: await ctx.db
        .selectFrom('notifications')
        .select(['title', 'body', 'read', 'at'])
        .where('membershipId', '=', id)
        .orderBy('id')
        .execute(),
      notificationSettings: {
        optOuts: await optOutsOf(ctx, { membershipId: id }),
        showChatText: shown !== null,
        messaging: number && { number, optedInAt, stopped },
      },
    };
  },
  async erase({ db }, id) {
    await db.deleteFrom('notifications').where('aboutId', '=', id).execute();
    for (const table of OF_ONE_MEMBER) await db.deleteFrom(table).where('membershipId', '=', id).execute();
  },
});
