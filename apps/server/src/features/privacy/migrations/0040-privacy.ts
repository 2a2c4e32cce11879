import { migration } from '#platform';

export default migration('0040-privacy', async (schema) => {
  await schema.communityTable('retention', { years: 'integer' }, { key: [] });
  await schema.communityTable(
    'keptRecords',
    { membershipId: 'text', keptUntil: 'text' },
    { key: ['membershipId'], belongsTo: { membershipId: 'memberships' } },
  );
});
