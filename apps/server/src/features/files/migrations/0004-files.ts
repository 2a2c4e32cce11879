import { migration } from '#platform';

export default migration('0004-files', async (schema) => {
  await schema.communityTable('files', {
    id: 'text',
    ownerId: 'text?',
    byStranger: 'boolean',
    name: 'text',
    mime: 'text',
    sizeBytes: 'integer',
    storagePath: 'text',
    isPublic: 'boolean',
    uploadedAt: 'text',
  });
  await schema.addColumn('files', 'isLoose', 'boolean', false);
  await schema.index('files', 'byOwner', ['ownerId', 'sizeBytes']);
  await schema.index('files', 'byStrangers', ['byStranger', 'uploadedAt', 'sizeBytes']);
});
