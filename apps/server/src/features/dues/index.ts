import type { Feature } from '#platform';
import createPlans from './migrations/0010-plans';
import { routes } from './routes';

export const duesFeature: Feature = { migrations: [createPlans], routes };

export { firstTerm, savePlan } from './plans';
