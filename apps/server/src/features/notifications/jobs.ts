import { getsMessages } from '#features/members';
import { job, letter } from '#platform';

export const mailNotification = job(
  'mail notification',
  {},
  async (ctx, key: { membershipId: string; id: string }) => {
    const news = await ctx.db
      .selectFrom('notifications')
      .innerJoin('memberships', 'memberships.id', 'notifications.membershipId')
      .select(['title', 'body', 'deepLink', 'email'])
      .where(getsMessages)
      .where('membershipId', '=', key.membershipId)
      .where('notifications.id', '=', key.id)
      .executeTakeFirst();
    const channel = await ctx.mail.channel(ctx);
    if (!channel || !news?.email) return;

    await channel.send(
      letter({
        to: news.email,
        from: ctx.community,
        subject: news.title,
        paragraphs: [news.body],
        link: { label: `Open ${ctx.community.name}`, url: ctx.settings.PUBLIC_URL + news.deepLink },
      }),
    );
  },
);
