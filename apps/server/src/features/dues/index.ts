import { firstTerms } from '#features/members';
import type { Feature } from '#platform';
import createPlans from './migrations/0010-plans';
import { everyFirstTerm } from './plans';
import { routes } from './routes';

export const duesFeature: Feature = {
  migrations: [createPlans],
  routes,
  provides: [firstTerms.provide(everyFirstTerm)],
};

export { firstTerm, savePlan } from './plans';
