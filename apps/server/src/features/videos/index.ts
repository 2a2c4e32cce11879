import type { Feature } from '#platform';
import createVideos from './migrations/0142-videos';
import { provisions } from './provisions';
import { routes, topics } from './routes';

export const videosFeature: Feature = {
  section: 'videos',
  migrations: [createVideos],
  routes,
  topics,
  provides: provisions,
};
