import { migration } from '#platform';

export default migration('0281-verifications-by-status', async (schema) => {
  await schema.index('verifications', 'byStatus', ['status', 'membershipId']);
});
