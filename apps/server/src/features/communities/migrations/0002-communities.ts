import { migration } from '#platform';

export default migration('0002-communities', async (schema) => {
  await schema.globalTable('communities', {
    id: 'text',
    slug: 'text',
    name: 'text',
    sortName: 'text',
    about: 'text',
    logoId: 'text?',
    brandColor: 'text',
    timeZone: 'text',
    currency: 'text',
    listed: 'boolean',
    sectionsOff: 'json',
    revision: 'text',
    createdAt: 'text',
  });
  await schema.index('communities', 'bySlug', ['slug'], { unique: true });
  await schema.communityTable(
    'changeLog',
    { serial: 'integer', tableName: 'text', id: 'text' },
    { key: ['serial'], readByKey: true },
  );
});
