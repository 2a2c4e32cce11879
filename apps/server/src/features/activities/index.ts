import type { Feature } from '#platform';
import createActivities from './migrations/0164-activities';
import indexToCount from './migrations/0282-submissions-to-count';
import { provisions } from './provisions';
import { routes, topics } from './routes';

export const activitiesFeature: Feature = {
  section: 'courses',
  migrations: [createActivities, indexToCount],
  routes,
  topics,
  provides: provisions,
};
