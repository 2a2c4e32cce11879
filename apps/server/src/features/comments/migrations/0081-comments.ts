import { migration } from '#platform';

export default migration('0081-comments', async (schema) => {
  await schema.communityTable(
    'comments',
    {
      id: 'text',
      targetKind: 'text',
      targetId: 'text',
      authorId: 'text',
      edited: 'boolean',
      createdAt: 'text',
      text: 'text',
    },
    { references: { authorId: 'memberships' } },
  );
  await schema.index('comments', 'byTarget', ['targetId', 'id']);
  await schema.index('comments', 'byAuthor', ['authorId']);

  await schema.communityTable(
    'reactions',
    { targetId: 'text', reactorId: 'text', reaction: 'text' },
    { key: ['targetId', 'reactorId'], references: { reactorId: 'memberships' } },
  );
  await schema.index('reactions', 'byReactor', ['reactorId']);

  await schema.communityTable(
    'tallies',
    {
      targetId: 'text',
      commentCount: 'integer',
      like: 'integer',
      love: 'integer',
      insight: 'integer',
      celebrate: 'integer',
      support: 'integer',
    },
    { key: ['targetId'], readByKey: true },
  );
});
