import { migration } from '#platform';

export default migration('0142-videos', async (schema) => {
  await schema.communityTable('videoSpaces', { id: 'text', name: 'text', audience: 'json' });
  await schema.communityTable(
    'videos',
    {
      id: 'text',
      spaceId: 'text',
      fileId: 'text',
      authorId: 'text',
      title: 'text',
      description: 'text',
      viewerCount: 'integer',
      publishedAt: 'text',
    },
    { references: { spaceId: 'videoSpaces', fileId: 'files', authorId: 'memberships' } },
  );
  await schema.index('videos', 'bySpace', ['spaceId', 'id']);
  await schema.index('videos', 'byFile', ['fileId'], { unique: true });
  await schema.communityTable(
    'videoViews',
    { videoId: 'text', membershipId: 'text', day: 'text', reachedSec: 'integer' },
    {
      key: ['videoId', 'membershipId', 'day'],
      belongsTo: { videoId: 'videos', membershipId: 'memberships' },
    },
  );
  await schema.index('videoViews', 'byDay', ['day', 'membershipId']);
  await schema.index('videoViews', 'byViewer', ['membershipId']);
});
