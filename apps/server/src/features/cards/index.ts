import type { Feature } from '#platform';
import createScans from './migrations/0020-scans';
import { routes } from './routes';

export const cardsFeature: Feature = { section: 'cards', migrations: [createScans], routes };
