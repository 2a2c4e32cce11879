import { brandForMail } from '#features/communities';
import { getsMessages } from '#features/members';
import { job, letter, prepared, slot, Unreachable, type Reader } from '#platform';
import { kindOf, mailIsAChoice } from './kinds';
import { isOptedOut } from './preferences';
import { presentNotification } from './present';
import { pushChannel } from './push/channel';
import { unsubscribeLink } from './unsubscribe';

type Key = Record<'membershipId' | 'id', string>;

/** The latest words that `fromId` wrote to `toId`. They are read as the push goes, so no notification keeps a copy. */
export const chatText =
  slot<(ctx: Reader, toId: string, fromId: string) => Promise<string | null>>('chatText');

const readNews = prepared((db, { membershipId, id }: Key) =>
  db
    .selectFrom('notifications')
    .innerJoin('memberships', 'memberships.id', 'notifications.membershipId')
    .leftJoin('chatTextShown', 'chatTextShown.membershipId', 'memberships.id')
    .select(['type', 'title', 'body', 'burst', 'count', 'deepLink', 'aboutId', 'read', 'email', 'userId'])
    .select('chatTextShown.membershipId as showsChatText')
    .where(getsMessages)
    .where('notifications.membershipId', '=', membershipId)
    .where('notifications.id', '=', id),
);

export const pushNotification = job('push notification', { needs: 'push' }, async (ctx, key: Key) => {
  const [news] = (await readNews(ctx, key)).map(presentNotification);
  if (!news?.userId || news.read) return;
  if (await isOptedOut(ctx, key.membershipId, kindOf(news.type), 'push')) return;

  const quoted =
    news.type === 'chat.message' && news.showsChatText && news.aboutId
      ? await ctx.provided(chatText)[0]?.(ctx, key.membershipId, news.aboutId)
      : null;
  try {
    await pushChannel(ctx).send({ ...news, to: news.userId, body: quoted ?? news.body });
  } catch (error) {
    if (!(error instanceof Unreachable)) throw error;
  }
});

export const mailNotification = job('mail notification', { needs: 'mail' }, async (ctx, key: Key) => {
  const [news] = (await readNews(ctx, key)).map(presentNotification);
  const channel = await ctx.mail.channel(ctx);
  if (!channel || !news?.email) return;
  const kind = kindOf(news.type);
  if (await isOptedOut(ctx, key.membershipId, kind, 'email')) return;

  await channel.send(
    letter({
      to: news.email,
      from: brandForMail(ctx),
      subject: news.title,
      paragraphs: [news.body],
      link: { label: `Open ${ctx.community.name}`, url: ctx.settings.PUBLIC_URL + news.deepLink },
      unsubscribe: mailIsAChoice(kind) ? unsubscribeLink(ctx, key.membershipId, kind) : undefined,
    }),
  );
});
