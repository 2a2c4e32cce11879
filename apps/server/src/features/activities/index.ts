import type { Feature } from '#platform';
import createActivities from './migrations/0164-activities';
import { provisions } from './provisions';
import { routes, topics } from './routes';

export const activitiesFeature: Feature = {
  section: 'courses',
  migrations: [createActivities],
  routes,
  topics,
  provides: provisions,
};
