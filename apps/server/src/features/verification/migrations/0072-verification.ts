import { migration } from '#platform';

export default migration('0072-verification', async (schema) => {
  await schema.communityTable(
    'verifications',
    {
      membershipId: 'text',
      status: 'text',
      at: 'text',
      note: 'text',
      verifiedAt: 'text?',
      draftId: 'text?',
      documentId: 'text?',
    },
    {
      key: ['membershipId'],
      readByKey: true,
      belongsTo: { membershipId: 'memberships' },
      references: { draftId: 'files', documentId: 'files' },
    },
  );
  await schema.index('verifications', 'byDraft', ['draftId']);
  await schema.index('verifications', 'byDocument', ['documentId']);
  await schema.logChanges('verifications', 'membershipId');

  await schema.communityTable(
    'verificationPolicy',
    { instructions: 'text', everyMonths: 'integer?' },
    { key: [] },
  );
});
