import { migration } from '#platform';

export default migration('0160-marks', async (schema) => {
  await schema.communityTable(
    'memberMarks',
    { membershipId: 'text', mark: 'text', value: 'text' },
    { key: ['membershipId', 'mark', 'value'], belongsTo: { membershipId: 'memberships' } },
  );
  await schema.logChanges('memberMarks', 'membershipId');
});
