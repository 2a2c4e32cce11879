import { migration } from '#platform';

export default migration('0050-fields', async (schema) => {
  await schema.communityTable('fields', {
    id: 'text',
    scope: 'text',
    label: 'text',
    hint: 'text',
    kind: 'text',
    required: 'boolean',
    options: 'json',
    position: 'integer',
  });
  await schema.communityTable(
    'recordValues',
    { membershipId: 'text', field: 'text', key: 'text', value: 'text' },
    {
      key: ['membershipId', 'field', 'key'],
      belongsTo: { membershipId: 'memberships', field: 'fields' },
    },
  );
  await schema.index('recordValues', 'byKey', ['field', 'key', 'membershipId']);
  await schema.logChanges('recordValues', 'membershipId');
});
