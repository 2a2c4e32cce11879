import { z } from 'zod';
import { operations } from './operation';
import { line, pageOf } from './schemas';

export const FAILED_JOB_DAYS = 30;

export const FailedJobs = z.object({
  name: z.string(),
  count: z.number(),
  failedAt: z.string().describe('When the last of them failed.'),
  cause: z.string().describe('Why it did, without addresses or numbers.'),
  retriesByItself: z.boolean(),
});
export type FailedJobs = z.infer<typeof FailedJobs>;

export const jobs = operations('jobs', {
  failed: {
    method: 'GET',
    path: '/server/failed-jobs',
    summary: 'The background work that has run out of tries, by kind',
    output: pageOf(FailedJobs),
  },
  retry: {
    method: 'POST',
    path: '/server/failed-jobs/retry',
    summary: 'Try the failed jobs of one kind again, or all of them',
    input: z.object({ name: line(200).optional() }),
    output: z.object({ count: z.number() }),
  },
});
