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
  await schema.index('notifications', 'bySubject', ['aboutId']);
  await schema.index('notifications', 'unread', ['membershipId', 'read']);
});
