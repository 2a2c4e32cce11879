import { sql } from 'kysely';
import { migration } from '#platform';

export default migration('0120-channels', async (schema) => {
  await schema.addColumn('notifications', 'burst', 'text?');
  await schema.addColumn('notifications', 'count', 'integer', 1);
  await schema.run(
    sql`create unique index notifications_open_bursts on notifications (community_id, membership_id, deep_link, burst)
      where burst is not null and not read`,
  );

  await schema.globalTable(
    'pushDevices',
    { token: 'text', userId: 'text', signInId: 'text', service: 'text', keys: 'json?' },
    { key: ['token'], belongsTo: { signInId: 'signIns' } },
  );
  await schema.index('pushDevices', 'byUser', ['userId', 'service']);
  await schema.index('pushDevices', 'bySignIn', ['signInId']);

  const ofMember = { belongsTo: { membershipId: 'memberships' } };
  await schema.communityTable(
    'optOuts',
    { membershipId: 'text', kind: 'text', channel: 'text' },
    { ...ofMember, key: ['membershipId', 'kind', 'channel'] },
  );
  await schema.communityTable(
    'chatTextShown',
    { membershipId: 'text' },
    { ...ofMember, key: ['membershipId'] },
  );
  await schema.communityTable(
    'messagingNumbers',
    { membershipId: 'text', number: 'text', stopped: 'boolean', optedInAt: 'text' },
    { ...ofMember, key: ['membershipId'] },
  );
  await schema.index('messagingNumbers', 'byNumber', ['number']);
  await schema.communityTable('messagingGateways', { sealed: 'text' }, { key: [] });
});
