import { migration } from '#platform';

export default migration('0140-video-files', async (schema) => {
  const ofFile = { belongsTo: { id: 'files' } };
  await schema.communityTable(
    'videoFiles',
    {
      id: 'text',
      state: 'text',
      usedAs: 'text?',
      durationSec: 'integer',
      hasPoster: 'boolean',
      hasCaptions: 'boolean',
    },
    ofFile,
  );
  await schema.communityTable('videoCaptions', { id: 'text', cues: 'json' }, ofFile);
  await schema.communityTable(
    'videoPositions',
    { fileId: 'text', userId: 'text', seconds: 'integer' },
    { key: ['fileId', 'userId'], belongsTo: { fileId: 'files', userId: 'users' } },
  );
  await schema.index('videoPositions', 'byUser', ['userId'], { acrossCommunities: true });
});
