import { migration } from '#platform';

export default migration('0051-roll', async (schema) => {
  const belongsTo = { membershipId: 'memberships' };
  await schema.communityTable(
    'recordDocuments',
    { membershipId: 'text', fileId: 'text' },
    { key: ['membershipId', 'fileId'], belongsTo: { ...belongsTo, fileId: 'files' } },
  );
  await schema.index('recordDocuments', 'byFile', ['fileId']);
  await schema.communityTable(
    'departures',
    { membershipId: 'text', kind: 'text', departureBefore: 'text?', termsBefore: 'json' },
    { key: ['membershipId', 'kind'], belongsTo },
  );

  await schema.communityTable(
    'savedLists',
    { id: 'text', membershipId: 'text', name: 'text', sortName: 'text', view: 'json' },
    { belongsTo },
  );
  await schema.communityTable(
    'rollColumns',
    { membershipId: 'text', columns: 'text' },
    { key: ['membershipId'], belongsTo },
  );
  await schema.communityTable(
    'bulkRuns',
    {
      id: 'text',
      membershipId: 'text',
      title: 'text',
      state: 'text',
      total: 'integer',
      done: 'integer',
      skipped: 'integer',
      problem: 'text?',
      reachedId: 'text',
    },
    { belongsTo },
  );
  await schema.index('terms', 'byCategory', ['categoryId']);
});
