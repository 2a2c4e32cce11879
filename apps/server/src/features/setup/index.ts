import { importKept } from '#features/imports';
import type { Feature } from '#platform';
import createSetup from './migrations/0031-setup';
import { tickOff } from './progress';
import { routes } from './routes';

export const setupFeature: Feature = {
  migrations: [createSetup],
  routes,
  provides: [importKept.handle((tx) => tickOff(tx, { steps: ['import'] }))],
};

export { setupLink } from './first-run';
export { checkOwner, foundWithOwner } from './found-community';
export { reachOfLinks } from './queries';
