import type { Feature } from '#platform';
import createScans from './migrations/0020-scans';
import { scanData } from './personal-data';
import { photoRoutes, routes } from './routes';

/** A photo stands beside its owner's name everywhere, so it is not switched off with the cards. */
export const photoFeature: Feature = { routes: photoRoutes };

export const cardsFeature: Feature = {
  section: 'cards',
  migrations: [createScans],
  routes,
  provides: [scanData],
};

export { readCode } from './code';
