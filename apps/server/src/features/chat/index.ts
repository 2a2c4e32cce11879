import type { Feature } from '#platform';
import createChat from './migrations/0083-chat';
import { provisions } from './provisions';
import { routes, topics } from './routes';

export const chatFeature: Feature = {
  section: 'chat',
  migrations: [createChat],
  routes,
  topics,
  provides: provisions,
};
