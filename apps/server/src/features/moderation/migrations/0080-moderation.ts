import { migration } from '#platform';

export default migration('0080-moderation', async (schema) => {
  await schema.communityTable(
    'blocks',
    { blockerId: 'text', blockedId: 'text' },
    { key: ['blockerId', 'blockedId'], belongsTo: { blockerId: 'memberships', blockedId: 'memberships' } },
  );
  await schema.communityTable(
    'mutes',
    { mutedId: 'text', mutedUntil: 'text' },
    { key: ['mutedId'], belongsTo: { mutedId: 'memberships' } },
  );
  await schema.communityTable(
    'reports',
    {
      id: 'text',
      kind: 'text',
      targetId: 'text',
      authorId: 'text',
      reporterId: 'text',
      reason: 'text',
      excerpt: 'text',
      imageIds: 'json',
      link: 'text?',
      at: 'text',
      open: 'boolean',
      decision: 'json?',
    },
    { belongsTo: { authorId: 'memberships', reporterId: 'memberships' } },
  );
  await schema.index('reports', 'queue', ['open', 'id']);
  await schema.index('reports', 'byTarget', ['targetId']);
});
