import { migration } from '#platform';

export default migration('0011-applications', async (schema) => {
  await schema.communityTable(
    'applicationForms',
    { categoryId: 'text', form: 'json' },
    { key: ['categoryId'], belongsTo: { categoryId: 'categories' } },
  );

  await schema.communityTable(
    'applications',
    {
      id: 'text',
      membershipId: 'text',
      categoryId: 'text?',
      status: 'text',
      formStep: 'integer',
      currentStep: 'integer?',
      waitingFor: 'text?',
      reachedFaculty: 'boolean',
      createdAt: 'text',
      queuedAt: 'text',
      decidedAt: 'text?',
      steps: 'json',
      form: 'json?',
      answers: 'json',
    },
    { belongsTo: { membershipId: 'memberships' }, references: { categoryId: 'categories' } },
  );
  await schema.index('applications', 'byMember', ['membershipId', 'id']);
  await schema.index('applications', 'byCategory', ['categoryId', 'status']);
  await schema.logChanges('applications');

  const ofApplication = { applicationId: 'applications' };
  await schema.communityTable(
    'applicationDocuments',
    { applicationId: 'text', slotId: 'text', fileId: 'text' },
    { key: ['applicationId', 'slotId'], belongsTo: ofApplication, references: { fileId: 'files' } },
  );
  await schema.index('applicationDocuments', 'byFile', ['fileId']);

  await schema.communityTable(
    'applicationLog',
    {
      id: 'text',
      applicationId: 'text',
      event: 'text',
      step: 'integer',
      actorId: 'text',
      note: 'text',
      at: 'text',
    },
    { key: ['applicationId', 'id'], belongsTo: ofApplication, references: { actorId: 'memberships' } },
  );
});
