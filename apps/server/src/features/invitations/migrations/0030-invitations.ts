import { migration } from '#platform';

export default migration('0030-invitations', async (schema) => {
  await schema.communityTable(
    'invitations',
    { id: 'text', membershipId: 'text', ownersOnly: 'boolean', mail: 'text', expiresAt: 'text' },
    { belongsTo: { membershipId: 'memberships' } },
  );
  await schema.index('invitations', 'byMember', ['membershipId'], { unique: true });
});
