import { migration } from '#platform';

export default migration('0103-renewals', async (schema) => {
  await schema.addColumn('plans', 'pricing', 'json?');
  await schema.communityTable('renewalRun', { isOn: 'boolean', finishedAt: 'text?' }, { key: [] });
  await schema.communityTable(
    'billedTerms',
    {
      billId: 'text',
      membershipId: 'text',
      startsOn: 'text',
      endsOn: 'text?',
      follows: 'text',
      activates: 'boolean',
      remindOn: 'text?',
      cancelOn: 'text?',
    },
    { key: ['billId'], references: { billId: 'bills', membershipId: 'memberships' } },
  );
  await schema.index('billedTerms', 'byMember', ['membershipId', 'follows']);
  await schema.index('billedTerms', 'byReminder', ['remindOn', 'billId']);
  await schema.index('billedTerms', 'byCancelling', ['cancelOn', 'billId']);
});
