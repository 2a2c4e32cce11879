import type { Feature } from '#platform';
import createScans from './migrations/0020-scans';
import { scanData } from './personal-data';
import { routes } from './routes';

export const cardsFeature: Feature = {
  section: 'cards',
  migrations: [createScans],
  routes,
  provides: [scanData],
};
