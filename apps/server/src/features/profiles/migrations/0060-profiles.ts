import { migration } from '#platform';

export default migration('0060-profiles', async (schema) => {
  const ofMember = { membershipId: 'memberships' };
  await schema.communityTable(
    'profiles',
    {
      membershipId: 'text',
      listed: 'boolean',
      onPublicPage: 'boolean',
      membersSummary: 'text',
      publicSummary: 'text',
    },
    { key: ['membershipId'], belongsTo: ofMember },
  );

  await schema.communityTable(
    'profileValues',
    { membershipId: 'text', fieldId: 'text', visibility: 'text', parts: 'json?' },
    { key: ['membershipId', 'fieldId'], belongsTo: ofMember },
  );
  await schema.index('profileValues', 'byField', ['fieldId']);

  await schema.communityTable(
    'profileWords',
    {
      kind: 'text',
      word: 'text',
      personName: 'text',
      personId: 'text',
      wordBefore: 'text',
      allWords: 'text',
    },
    { key: ['kind', 'word', 'personName', 'personId'], belongsTo: { personId: 'memberships' } },
  );
  await schema.index('profileWords', 'byPerson', ['personId', 'kind', 'word']);

  await schema.communityTable('directorySettings', { hasPublicPage: 'boolean' }, { key: [] });
});
