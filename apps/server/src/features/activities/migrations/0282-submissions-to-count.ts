import { migration } from '#platform';

export default migration('0282-submissions-to-count', async (schema) => {
  await schema.index('submissions', 'toCount', ['status', 'courseId', 'membershipId']);
});
