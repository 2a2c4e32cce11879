import { migration } from '#platform';

export default migration('0083-chat', async (schema) => {
  await schema.communityTable(
    'conversations',
    {
      id: 'text',
      pair: 'text',
      accepted: 'boolean',
      requestedBy: 'text?',
      requestedAt: 'text?',
      declinedAt: 'text?',
      length: 'integer',
    },
    { references: { requestedBy: 'memberships' } },
  );
  await schema.index('conversations', 'byPair', ['pair'], { unique: true });

  await schema.communityTable(
    'messages',
    {
      id: 'text',
      conversationId: 'text',
      position: 'integer',
      senderId: 'text',
      withheld: 'boolean',
      createdAt: 'text',
      text: 'text?',
    },
    {
      key: ['conversationId', 'position'],
      readByKey: true,
      belongsTo: { conversationId: 'conversations' },
      references: { senderId: 'memberships' },
    },
  );
  await schema.index('messages', 'byId', ['id'], { unique: true });

  await schema.communityTable(
    'conversationSides',
    {
      ownerId: 'text',
      otherId: 'text',
      conversationId: 'text',
      box: 'text',
      lastMessageId: 'text',
      lastPosition: 'integer',
      unread: 'integer',
      readUpTo: 'integer',
    },
    {
      key: ['ownerId', 'otherId'],
      references: { ownerId: 'memberships', otherId: 'memberships' },
      readByKey: true,
    },
  );
  await schema.index('conversationSides', 'latest', ['ownerId', 'box', 'lastMessageId']);
});
