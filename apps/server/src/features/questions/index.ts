import type { Feature } from '#platform';
import createQuestions from './migrations/0165-questions';
import { provisions } from './provisions';
import { routes, topics } from './routes';

export const questionsFeature: Feature = {
  section: 'courses',
  migrations: [createQuestions],
  routes,
  topics,
  provides: provisions,
};
