import { deletingCategory } from '#features/members';
import type { Feature } from '#platform';
import { releaseCategory } from './commands/release-category';
import createApplications from './migrations/0011-applications';
import { routes, topics } from './routes';

export const applicationsFeature: Feature = {
  section: 'applications',
  migrations: [createApplications],
  routes,
  topics,
  provides: [deletingCategory.handle(releaseCategory)],
};

export { applicationNews } from './own';
