import { migration } from '#platform';

export default migration('0160-marks', async (schema) => {
  await schema.communityTable(
    'memberMarks',
    { membershipId: 'text', mark: 'text', value: 'text' },
    { key: ['membershipId', 'mark'], belongsTo: { membershipId: 'memberships' } },
  );
  await schema.logChanges('memberMarks', 'membershipId');
});
