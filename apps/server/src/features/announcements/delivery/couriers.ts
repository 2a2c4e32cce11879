import { buffer } from 'node:stream/consumers';
import type { Channel } from '@rollbook/contract/channels';
import { communityPath } from '@rollbook/contract/links';
import { brandForMail } from '#features/communities';
import { excerptOf, messagingChannel, pushChannel, unsubscribeLink } from '#features/notifications';
import { letter, type Context } from '#platform';
import { mergeName } from '../merge';
import { attachmentsOf } from '../queries';
import type { AnnouncementRow } from '../tables';
import { referenceOf } from './results';

export const NOTICE_TYPE = 'announcement.sent';

/** With the screen that its links open. */
type Parcel = Pick<AnnouncementRow, 'id' | 'title' | 'content'> & { path: string[] };
type Courier = (recipient: {
  membershipId: string;
  name: string;
  userId: string | null;
  to: string;
}) => Promise<void>;

export const asParcel = (row: AnnouncementRow) => ({ ...row, path: ['announcements', row.id] });

/** How an announcement is put for each channel. */
const COURIERS: Record<
  Channel,
  (ctx: Context, parcel: Parcel, deepLink: string) => Courier | Promise<Courier>
> = {
  push:
    (ctx, parcel, deepLink) =>
    ({ to, name }) => {
      const { title, excerpt } = mergeName(parcel, name);
      return pushChannel(ctx).send({ to, type: NOTICE_TYPE, title, body: excerpt, deepLink });
    },

  async email(ctx, parcel, deepLink) {
    const channel = await ctx.mail.channel(ctx, 'bulk');
    if (!channel) throw new Error('E-mail is not set up.');
    const attachments = await Promise.all(
      (await attachmentsOf(ctx, { id: parcel.id })).map(async ({ name, mime, storagePath }) => ({
        filename: name,
        contentType: mime,
        content: await buffer(await ctx.adapters.fileStore.read(storagePath)),
      })),
    );
    const link = { label: 'Open in the app', url: ctx.settings.PUBLIC_URL + deepLink };
    return ({ to, name, membershipId, userId }) => {
      const { title: subject, content } = mergeName(parcel, name);
      const unsubscribe = unsubscribeLink(ctx, membershipId, 'announcements');
      const words = { subject, content, unsubscribe, link: userId ? link : undefined };
      return channel.send({ ...letter({ to, from: brandForMail(ctx), ...words }), attachments });
    };
  },

  async messaging(ctx, parcel, deepLink) {
    const channel = await messagingChannel(ctx);
    if (!channel) throw new Error('Messaging is not set up.');
    return ({ to, name, membershipId }) => {
      const { title, excerpt } = mergeName(parcel, name);
      return channel.send({
        to,
        senderName: ctx.community.name,
        subject: excerptOf(title, 200),
        text: excerptOf(excerpt, 300),
        link: ctx.settings.PUBLIC_URL + deepLink,
        reference: referenceOf(parcel.id, membershipId),
      });
    };
  },
};

export const openCourier = async (ctx: Context, channel: Channel, parcel: Parcel) =>
  COURIERS[channel](ctx, parcel, communityPath(ctx.community.slug, ...parcel.path));
