import { migration } from '#platform';

// Both people own a side, whose key holds them on the roll. A key from each message would need an index that slows sending.
export default migration('0083-chat', async (schema) => {
  await schema.communityTable('conversations', {
    id: 'text',
    pair: 'text',
    accepted: 'boolean',
    requestedBy: 'text?',
    requestedAt: 'text?',
    declinedAt: 'text?',
    length: 'integer',
  });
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
      references: { ownerId: 'memberships' },
      readByKey: true,
    },
  );
});
