import { migration } from '#platform';

export default migration('0161-credits', async (schema) => {
  await schema.communityTable('creditKinds', { id: 'text', name: 'text', sortName: 'text' });
  await schema.index('creditKinds', 'byName', ['sortName'], { unique: true });
  await schema.communityTable(
    'creditRequirements',
    { categoryId: 'text', years: 'integer', startsOn: 'text', needs: 'json' },
    { key: ['categoryId'], belongsTo: { categoryId: 'categories' } },
  );
  await schema.communityTable('accreditation', { statement: 'text' }, { key: [] });

  const earned = {
    membershipId: 'text',
    kindId: 'text',
    title: 'text',
    quarters: 'integer',
    earnedOn: 'text',
  } as const;
  const references = { membershipId: 'memberships', kindId: 'creditKinds' };
  await schema.communityTable(
    'credits',
    { ...earned, sourceId: 'text', source: 'text' },
    { key: ['membershipId', 'sourceId', 'kindId'], references },
  );
  await schema.index('credits', 'byKind', ['kindId', 'earnedOn', 'quarters']);
  await schema.communityTable(
    'creditClaims',
    { id: 'text', ...earned, provider: 'text', fileId: 'text', status: 'text', reason: 'text' },
    { references: { ...references, fileId: 'files' } },
  );
  await schema.index('creditClaims', 'byStatus', ['status', 'id']);
  await schema.index('creditClaims', 'byMember', ['membershipId', 'id']);
  await schema.index('creditClaims', 'byFile', ['fileId']);
});
