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
    { membershipId: 'text', fieldId: 'text', key: 'text', value: 'text' },
    {
      key: ['membershipId', 'fieldId', 'key'],
      belongsTo: { membershipId: 'memberships', fieldId: 'fields' },
    },
  );
  await schema.index('recordValues', 'byKey', ['fieldId', 'key', 'membershipId']);
});
