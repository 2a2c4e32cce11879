import { migration } from '#platform';

export default migration('0090-library', async (schema) => {
  await schema.communityTable('libraryFolders', {
    id: 'text',
    name: 'text',
    sortName: 'text',
    audience: 'json',
  });
  await schema.communityTable(
    'libraryDocuments',
    { id: 'text', folderId: 'text', fileId: 'text', title: 'text', description: 'text' },
    { references: { folderId: 'libraryFolders', fileId: 'files' } },
  );
  await schema.index('libraryDocuments', 'byFolder', ['folderId']);
  await schema.index('libraryDocuments', 'byFile', ['fileId']);
  await schema.logChanges('libraryDocuments');
});
