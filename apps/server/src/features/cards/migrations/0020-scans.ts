import { migration } from '#platform';

export default migration('0020-scans', async (schema) => {
  await schema.communityTable(
    'scans',
    { id: 'text', scannerId: 'text', membershipId: 'text?', method: 'text', finding: 'text', at: 'text' },
    { references: { scannerId: 'memberships' }, belongsTo: { membershipId: 'memberships' } },
  );
  await schema.index('scans', 'byScanner', ['scannerId', 'id']);
  await schema.index('scans', 'byMember', ['membershipId']);
});
