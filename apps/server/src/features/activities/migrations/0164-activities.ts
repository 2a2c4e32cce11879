import { migration } from '#platform';

export default migration('0164-activities', async (schema) => {
  await schema.communityTable(
    'activities',
    {
      id: 'text',
      courseId: 'text',
      kind: 'text',
      title: 'text',
      dueAt: 'text?',
      maxScore: 'integer',
      hoursNeeded: 'integer',
      removed: 'boolean',
      instructions: 'text',
    },
    { belongsTo: { courseId: 'courses' } },
  );
  await schema.index('activities', 'byCourse', ['courseId']);

  const work = { id: 'text', activityId: 'text', membershipId: 'text' } as const;
  const references = { activityId: 'activities', membershipId: 'memberships' };
  await schema.communityTable(
    'submissions',
    {
      ...work,
      courseId: 'text',
      attempt: 'integer',
      status: 'text',
      submittedAt: 'text',
      late: 'boolean',
      score: 'integer?',
      outOf: 'integer',
      evaluatorId: 'text?',
      evaluatedAt: 'text?',
      feedback: 'text',
      text: 'text',
      files: 'json',
      entries: 'json',
    },
    { references },
  );
  await schema.index('submissions', 'byWork', ['activityId', 'membershipId', 'attempt'], { unique: true });
  await schema.index('submissions', 'byMember', ['membershipId']);
  await schema.index('submissions', 'byStatus', ['status', 'id']);
  await schema.index('submissions', 'byCourse', ['courseId', 'status', 'id']);

  await schema.communityTable(
    'logEntries',
    { ...work, day: 'text', quarters: 'integer', review: 'text?', note: 'text', text: 'text', files: 'json' },
    { key: ['activityId', 'membershipId', 'id'], references },
  );
  await schema.index('logEntries', 'byMember', ['membershipId']);
});
