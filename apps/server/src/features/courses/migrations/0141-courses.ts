import { migration } from '#platform';

export default migration('0141-courses', async (schema) => {
  await schema.communityTable('courses', {
    id: 'text',
    title: 'text',
    sortTitle: 'text',
    summary: 'text',
    status: 'text',
    categoryIds: 'json',
    price: 'integer',
    termsId: 'text',
    revision: 'text',
    recheckId: 'text',
    lessonCount: 'integer',
    ratingCount: 'integer',
    ratingSum: 'integer',
    description: 'text',
  });
  await schema.index('courses', 'byTitle', ['sortTitle', 'id', 'status']);

  const ofCourse = { courseId: 'courses' };
  await schema.communityTable(
    'courseTerms',
    { id: 'text', courseId: 'text', text: 'text' },
    { key: ['courseId', 'id'], belongsTo: ofCourse },
  );
  await schema.communityTable(
    'courseFaculty',
    { courseId: 'text', membershipId: 'text' },
    { key: ['courseId', 'membershipId'], belongsTo: { ...ofCourse, membershipId: 'memberships' } },
  );
  await schema.index('courseFaculty', 'byMember', ['membershipId']);

  await schema.communityTable(
    'lessons',
    {
      id: 'text',
      courseId: 'text',
      position: 'integer',
      type: 'text',
      title: 'text',
      accessibleFrom: 'text?',
      fileId: 'text?',
      empty: 'boolean',
      removed: 'boolean',
      text: 'text',
    },
    { key: ['courseId', 'id'], belongsTo: ofCourse, references: { fileId: 'files' } },
  );
  await schema.index('lessons', 'byFile', ['fileId']);

  await schema.communityTable(
    'liveClasses',
    {
      id: 'text',
      courseId: 'text',
      title: 'text',
      startsAt: 'text',
      endsAt: 'text',
      joinUrl: 'text',
      sequence: 'integer',
      fileId: 'text?',
    },
    { key: ['courseId', 'id'], belongsTo: ofCourse, references: { fileId: 'files' } },
  );
  await schema.index('liveClasses', 'byFile', ['fileId']);
  await schema.communityTable(
    'classNotices',
    { id: 'text', courseId: 'text', classId: 'text', news: 'json', lapsesAt: 'text?', reachedId: 'text' },
    { key: ['courseId', 'id'], belongsTo: ofCourse },
  );

  await schema.communityTable(
    'enrolments',
    {
      id: 'text',
      courseId: 'text',
      membershipId: 'text',
      state: 'text',
      termsId: 'text?',
      termsAcceptedAt: 'text?',
      billId: 'text?',
      enrolledAt: 'text',
      completedAt: 'text?',
      lastActiveAt: 'text',
      lastLessonId: 'text?',
      stepsDone: 'integer',
      stepsTotal: 'integer',
      waiting: 'integer',
      stuckFrom: 'text?',
      completedLessonIds: 'json',
    },
    { references: { ...ofCourse, membershipId: 'memberships' } },
  );
  await schema.index('enrolments', 'byMember', ['membershipId', 'courseId'], { unique: true });
  await schema.index('enrolments', 'byCourse', ['courseId', 'id']);
  await schema.index('enrolments', 'byWaiting', ['waiting', 'id']);
  // These carry what the overview counts and filters by, so that it reads no row that it does not show.
  const counted = ['stuckFrom', 'waiting', 'stepsDone', 'stepsTotal'];
  await schema.index('enrolments', 'byCourseAndState', ['courseId', 'state', 'id', ...counted]);
  await schema.index('enrolments', 'byState', ['state', 'id', 'courseId']);
  await schema.index('enrolments', 'byStuck', ['stuckFrom', 'id', 'state', 'courseId']);

  await schema.communityTable(
    'ratings',
    { id: 'text', courseId: 'text', membershipId: 'text', stars: 'integer', comment: 'text', at: 'text' },
    { key: ['courseId', 'id'], belongsTo: ofCourse, references: { membershipId: 'memberships' } },
  );
  await schema.index('ratings', 'byMember', ['membershipId', 'courseId'], { unique: true });
});
