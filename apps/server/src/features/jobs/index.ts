import { jobs } from '@rollbook/contract/jobs';
import { isOperator, listFailedJobs, read, retryFailedJobs, wholeList, write, type Feature } from '#platform';

export const jobsFeature: Feature = {
  routes: [
    read(jobs.failed, isOperator, async (ctx) => wholeList(await listFailedJobs(ctx))),
    write(jobs.retry, isOperator, retryFailedJobs),
  ],
};
