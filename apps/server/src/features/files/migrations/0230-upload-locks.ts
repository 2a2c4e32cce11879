import { migration } from '#platform';

export default migration('0230-upload-locks', async (schema) => {
  await schema.communityTable(
    'uploadLocks',
    { id: 'text', holder: 'text', beats: 'integer', isWanted: 'boolean' },
    { belongsTo: { id: 'files' } },
  );
});
