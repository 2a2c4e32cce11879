import { AnnouncementAudience } from '@rollbook/contract/announcements';
import { communityPath } from '@rollbook/contract/links';
import { found, toRichText } from '#platform';
import { insertRows } from './insert-rows';
import type { Part } from './roll';
import { inventSentence } from './sentences';

const ANNOUNCEMENTS = 500;
/** Each member has been sent this many of them. */
const RECEIVED = 4;
const CHANNELS = ['push', 'email'] as const;

/** Past announcements, without their delivery rows, and the members' choices. */
export const generateAnnouncements: Part = async ({ ctx, random, people, owners, instantIn }) => {
  const announcements = Array.from({ length: ANNOUNCEMENTS }, (_, index) => {
    const sentAt = instantIn(index - ANNOUNCEMENTS);
    const [id, body] = [random.idAt(sentAt), inventSentence(random, 120)];
    const words = { title: inventSentence(random, 6), body, content: toRichText(body) };
    const audience = AnnouncementAudience.parse({});
    const sent = { box: 'sent' as const, sentAt, recipients: 0, cancelled: false };
    return { ...words, ...sent, id, noticeId: id, authorId: found(owners[0]).id, audience };
  });
  await insertRows(ctx, 'announcements', announcements);
  const counts = { turn: 0, queued: 0, sent: 0, delivered: 0, failed: 0, skipped: 0 };
  await insertRows(
    ctx,
    'announcementChannels',
    announcements.flatMap(({ id }) =>
      CHANNELS.map((channel) => ({ ...counts, announcementId: id, channel })),
    ),
  );

  const notices = announcements.map(({ id, title, body, sentAt }) => ({
    id,
    type: 'announcement.sent',
    title,
    body: body.slice(0, 160),
    deepLink: communityPath(ctx.community.slug, 'announcements', id),
    read: true,
    at: sentAt,
  }));
  const step = ANNOUNCEMENTS / RECEIVED;
  await insertRows(
    ctx,
    'notifications',
    Array.from({ length: RECEIVED }).flatMap((_, round) =>
      people.map(({ id }, index) => ({ ...found(notices[round * step + (index % step)]), membershipId: id })),
    ),
  );

  const oneIn = (count: number) => people.filter((_, index) => index % count === 1);
  await insertRows(
    ctx,
    'optOuts',
    oneIn(20).map(({ id }) => ({
      membershipId: id,
      kind: 'announcements' as const,
      channel: 'email' as const,
    })),
  );
};
