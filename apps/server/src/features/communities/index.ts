import type { Feature } from '#platform';
import createCommunities from './migrations/0002-communities';
import addStaffTwoStep from './migrations/0071-staff-two-step';
import addStaffFileLimit from './migrations/0091-staff-file-limit';
import addSellingInApps from './migrations/0102-selling-in-apps';
import { routes, topics } from './routes';

export const communitiesFeature: Feature = {
  migrations: [createCommunities, addStaffTwoStep, addStaffFileLimit, addSellingInApps],
  routes,
  topics,
};

export { createCommunity } from './commands/create-community';
export { requireTwoStep } from './commands/require-two-step';
export { setLogo } from './commands/set-logo';
export { currencyChanging } from './facts';
export { brandForMail, brandForPages, brandForPrint } from './brand';
export { presentCommunity } from './present';
export { inEachCommunity, loadCommunity } from './queries';
export { perRevision, revise } from './revision';
