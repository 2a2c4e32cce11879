import { migration } from '#platform';

export default migration('0165-questions', async (schema) => {
  const said = {
    id: 'text',
    authorId: 'text',
    edited: 'boolean',
    createdAt: 'text',
    text: 'text',
    files: 'json',
  } as const;
  const references = { authorId: 'memberships' };
  await schema.communityTable(
    'questions',
    { courseId: 'text', status: 'text', pinned: 'boolean', place: 'text', answerCount: 'integer', ...said },
    { references, belongsTo: { courseId: 'courses' } },
  );
  await schema.index('questions', 'byPlace', ['courseId', 'place']);
  await schema.index('questions', 'byStatus', ['status', 'id']);
  await schema.index('questions', 'byCourse', ['courseId', 'status', 'id']);
  await schema.index('questions', 'byAuthor', ['authorId']);

  await schema.communityTable(
    'answers',
    { questionId: 'text', isFaculty: 'boolean', ...said },
    { references, belongsTo: { questionId: 'questions' } },
  );
  await schema.index('answers', 'byQuestion', ['questionId', 'id']);
  await schema.index('answers', 'byAuthor', ['authorId']);

  await schema.communityTable(
    'questionFollowers',
    { questionId: 'text', membershipId: 'text' },
    {
      key: ['questionId', 'membershipId'],
      belongsTo: { questionId: 'questions', membershipId: 'memberships' },
    },
  );
  await schema.index('questionFollowers', 'byMember', ['membershipId']);
});
