import type { Feature } from '#platform';
import createComments from './migrations/0081-comments';
import addReactionDays from './migrations/0210-reaction-days';
import { provisions } from './provisions';
import { routes, topics } from './routes';

export const commentsFeature: Feature = {
  migrations: [createComments, addReactionDays],
  routes,
  topics,
  provides: provisions,
};

export { dropThreads } from './commands/drop-comments';
export { asPlainText, writingPresenter } from './present';
export { COUNTED } from './tallies';
export { tellMentioned, tellReaders } from './tell-readers';
export { commentable } from './threads';
