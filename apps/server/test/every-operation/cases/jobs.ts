import { jobs } from '@rollbook/contract/jobs';

export const cases = [
  { operation: jobs.failed, allowed: ['operator'] },
  { operation: jobs.retry, allowed: ['operator'] },
];
