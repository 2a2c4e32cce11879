import { sql } from 'kysely';
import { migration } from '#platform';

export default migration('0006-notifications', async (schema) => {
  await schema.communityTable(
    'notifications',
    {
      id: 'text',
      membershipId: 'text',
      aboutId: 'text?',
      type: 'text',
      title: 'text',
      body: 'text',
      deepLink: 'text',
      read: 'boolean',
      at: 'text',
    },
    { key: ['membershipId', 'id'], belongsTo: { membershipId: 'memberships' } },
  );
  // Partial, since an announcement adds a row for every member and would otherwise rewrite both whole.
  await schema.run(
    sql`create index notifications_by_subject on notifications (community_id, about_id) where about_id is not null`,
  );
  await schema.run(
    sql`create index notifications_unread on notifications (community_id, membership_id, read) where read = false`,
  );
});
