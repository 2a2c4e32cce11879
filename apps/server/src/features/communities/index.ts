import type { Feature } from '#platform';
import createCommunities from './migrations/0002-communities';
import { routes, topics } from './routes';

export const communitiesFeature: Feature = { migrations: [createCommunities], routes, topics };

export { createCommunity } from './commands/create-community';
export { setLogo } from './commands/set-logo';
export { presentCommunity } from './present';
export { loadCommunity } from './queries';
