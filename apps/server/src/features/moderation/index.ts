import type { Feature } from '#platform';
import createModeration from './migrations/0080-moderation';
import { moderationData } from './personal-data';
import { reportablePerson } from './reportable';
import { routes, topics } from './routes';

export const moderationFeature: Feature = {
  migrations: [createModeration],
  routes,
  topics,
  provides: [reportablePerson, moderationData],
};

export { hasNotBlocked } from './blocks';
export { requireVoice } from './mutes';
export { reportable } from './reportable';
export { selectReports } from './queries';
