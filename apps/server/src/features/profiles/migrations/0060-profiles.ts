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
      membersWords: 'json',
      publicWords: 'json',
    },
    { key: ['membershipId'], belongsTo: ofMember },
  );
  await schema.logChanges('profiles', 'membershipId');

  await schema.communityTable(
    'profileValues',
    { membershipId: 'text', fieldId: 'text', visibility: 'text', parts: 'json?' },
    { key: ['membershipId', 'fieldId'], belongsTo: ofMember },
  );
  await schema.index('profileValues', 'byField', ['fieldId']);

  await schema.communityTable('directorySettings', { hasPublicPage: 'boolean' }, { key: [] });
});
