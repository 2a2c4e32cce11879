import { Channel } from '@rollbook/contract/channels';
import { expressionBuilder } from 'kysely';
import { personalData } from '#features/members';
import type { Tables } from '#platform';
import { settle } from './delivery/results';

/** Names the whole key, since no index leads from a person to their deliveries. */
function wentTo(membershipId: string) {
  const eb = expressionBuilder<Tables, 'deliveries'>();
  return eb.and([
    eb('announcementId', 'in', eb.selectFrom('announcements').select('announcements.id')),
    eb('channel', 'in', Channel.options),
    eb('membershipId', '=', membershipId),
  ]);
}

export const announcementData = personalData.provide({
  // What someone sent stays with the office, and so do its counts.
  tables: ['announcements', 'deliveries'],
  export: async ({ db }, id) => ({
    deliveries: await db
      .selectFrom('deliveries')
      .select((eb) => [
        eb
          .selectFrom('announcements')
          .select('title')
          .whereRef('id', '=', 'announcementId')
          .as('announcement'),
        'channel',
        'state',
        'reason',
      ])
      .where(wentTo(id))
      .execute(),
  }),
  async erase(tx, membershipId) {
    const waiting = await tx.db
      .selectFrom('deliveries')
      .select(['announcementId', 'channel', 'membershipId', 'state'])
      .where(wentTo(membershipId))
      .execute();
    for (const { state, ...key } of waiting)
      if (state === 'queued') await settle(tx, key, [state], { state: 'skipped' });
    await tx.db.deleteFrom('deliveries').where(wentTo(membershipId)).execute();
  },
});
