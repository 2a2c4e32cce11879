import { migration } from '#platform';

export default migration('0200-imports', async (schema) => {
  await schema.communityTable(
    'imports',
    {
      id: 'text',
      membershipId: 'text',
      fileId: 'text?',
      fileName: 'text',
      state: 'text',
      at: 'text',
      round: 'text',
      done: 'integer',
      total: 'integer',
      kept: 'integer',
      settings: 'json',
      survey: 'json?',
      newFields: 'json',
      obstacle: 'json?',
      summary: 'json?',
    },
    { references: { membershipId: 'memberships', fileId: 'files' } },
  );
  await schema.communityTable(
    'importRows',
    {
      round: 'text',
      position: 'integer',
      line: 'integer',
      outcome: 'text',
      membershipId: 'text?',
      name: 'text',
      notes: 'json',
      isRemarked: 'boolean',
      keptBecause: 'text?',
      person: 'json?',
      changes: 'json?',
      cells: 'json?',
      before: 'json?',
    },
    { key: ['round', 'position'] },
  );
  await schema.index('importRows', 'byLine', ['round', 'line', 'outcome', 'isRemarked', 'keptBecause']);
  await schema.index('importRows', 'byMember', ['membershipId']);

  // An undo deletes people, and for each the database looks through every column that may point at them.
  for (const table of ['activityLog', 'applicationLog', 'entries', 'cardRefunds'])
    await schema.index(table, 'byActor', ['actorId'], { sparse: true });
  for (const table of ['notes', 'reports', 'videos']) await schema.index(table, 'byAuthor', ['authorId']);
  for (const table of ['savedLists', 'bulkRuns', 'imports'])
    await schema.index(table, 'byPerson', ['membershipId']);
  await schema.index('reports', 'byReporter', ['reporterId']);
  await schema.index('blocks', 'byBlocked', ['blockedId']);
});
