import { migration } from '#platform';

export default migration('0162-certificates', async (schema) => {
  await schema.communityTable(
    'certificates',
    {
      id: 'text',
      code: 'text',
      membershipId: 'text',
      source: 'text',
      sourceId: 'text',
      name: 'text',
      title: 'text',
      issuer: 'text',
      issuedOn: 'text',
      credits: 'json',
      revokedOn: 'text?',
      reason: 'text',
      statement: 'text',
    },
    { references: { membershipId: 'memberships' } },
  );
  await schema.index('certificates', 'byCode', ['code'], { unique: true });
  await schema.index('certificates', 'byMember', ['membershipId', 'sourceId'], { unique: true });
  await schema.logChanges('certificates');
});
