import { migration } from '#platform';

export default migration('0082-feed', async (schema) => {
  await schema.communityTable('spaces', {
    id: 'text',
    name: 'text',
    description: 'text',
    audience: 'json',
    staffPostsOnly: 'boolean',
    deleted: 'boolean',
  });
  await schema.communityTable(
    'posts',
    {
      id: 'text',
      spaceId: 'text',
      authorId: 'text',
      pinned: 'boolean',
      edited: 'boolean',
      createdAt: 'text',
      images: 'json',
      poll: 'json?',
      text: 'text',
    },
    { references: { spaceId: 'spaces', authorId: 'memberships' } },
  );
  await schema.index('posts', 'bySpace', ['spaceId', 'id', 'authorId']);
  await schema.index('posts', 'byAuthor', ['authorId']);
  await schema.index('posts', 'byPin', ['pinned', 'spaceId', 'id', 'authorId']);

  // No foreign key, which would need a second index as large as the table: a post's text says which rows are its.
  await schema.communityTable('postWords', { word: 'text', postId: 'text' }, { key: ['word', 'postId'] });
  await schema.communityTable('unfiledWords', { postId: 'text', words: 'text' }, { key: ['postId'] });

  await schema.communityTable(
    'pollVotes',
    { postId: 'text', voterId: 'text', option: 'integer' },
    { key: ['postId', 'voterId'], belongsTo: { postId: 'posts', voterId: 'memberships' } },
  );
  await schema.index('pollVotes', 'byVoter', ['voterId']);
});
