import { migration } from '#platform';

export default migration('0010-plans', async (schema) => {
  await schema.communityTable(
    'plans',
    { categoryId: 'text', period: 'json' },
    { key: ['categoryId'], belongsTo: { categoryId: 'categories' } },
  );
});
