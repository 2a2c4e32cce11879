import type { Feature } from '#platform';
import { asking, withdrawing } from './commands/ask-many';
import createVerification from './migrations/0072-verification';
import indexByStatus from './migrations/0281-verifications-by-status';
import { verificationData } from './personal-data';
import { routes, topics } from './routes';
import { askOverdue, startRounds } from './schedule';

export const verificationFeature: Feature = {
  migrations: [createVerification, indexByStatus],
  routes,
  topics,
  jobs: [asking, withdrawing, askOverdue, startRounds],
  provides: verificationData,
};

export { requireVerified } from './access';
export { verificationOf } from './queries';
