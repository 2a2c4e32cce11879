import { sql } from 'kysely';
import { migration } from '../database/migrate';

export default migration('0231-failed-jobs', async (schema) => {
  await schema.addColumn('jobs', 'failedAt', 'text?');
  // Partial, so that the jobs that succeed pay nothing for it.
  await schema.run(sql`create index jobs_failed on jobs (name, failed_at) where failed_at is not null`);
});
