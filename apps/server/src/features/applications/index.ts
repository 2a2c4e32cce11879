import { deletingCategory, memberDeparted } from '#features/members';
import type { Feature } from '#platform';
import { releaseCategory } from './commands/release-category';
import createApplications from './migrations/0011-applications';
import indexWaiting from './migrations/0211-waiting';
import { applicationData, withdrawApplication } from './personal-data';
import { routes, topics } from './routes';
import { applicationDocuments } from './sent-documents';

export const applicationsFeature: Feature = {
  section: 'applications',
  migrations: [createApplications, indexWaiting],
  routes,
  topics,
  provides: [
    deletingCategory.handle(releaseCategory),
    memberDeparted.handle(withdrawApplication),
    applicationData,
    applicationDocuments,
  ],
};

export { applicationNews } from './own';
export { visibleTo } from './access';
