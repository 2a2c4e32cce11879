import type { Feature } from '#platform';
import createSetup from './migrations/0031-setup';
import { routes } from './routes';

export const setupFeature: Feature = { migrations: [createSetup], routes };

export { setupLink } from './first-run';
export { checkOwner, foundWithOwner } from './found-community';
export { reachOfLinks } from './queries';
