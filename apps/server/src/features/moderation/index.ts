import type { Feature } from '#platform';
import createModeration from './migrations/0080-moderation';
import createBannedWords from './migrations/0280-banned-words';
import { moderationData } from './personal-data';
import { reportablePerson } from './reportable';
import { routes, topics } from './routes';

export const moderationFeature: Feature = {
  migrations: [createModeration, createBannedWords],
  routes,
  topics,
  provides: [reportablePerson, moderationData],
};

export { checkMaySay } from './banned-words';
export { hasNotBlocked } from './blocks';
export { endOfMute, requireVoice } from './mutes';
export { reportable } from './reportable';
export { selectReports } from './queries';
