import type { Feature } from '#platform';
import { emptySpace } from './jobs';
import createFeed from './migrations/0082-feed';
import { provisions } from './provisions';
import { routes, topics } from './routes';
import { fileWords } from './search';

export const feedFeature: Feature = {
  section: 'feed',
  migrations: [createFeed],
  routes,
  topics,
  jobs: [emptySpace, fileWords],
  provides: provisions,
};

export { createSpace } from './commands/save-space';
export { listPosts } from './queries';
export { wordsOf } from './search';
