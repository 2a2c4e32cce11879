import type { Feature } from '#platform';
import { mailNotification } from './jobs';
import createNotifications from './migrations/0006-notifications';
import { notificationData } from './personal-data';
import { reactions } from './reactions';
import { routes, topics } from './routes';

export const notificationsFeature: Feature = {
  migrations: [createNotifications],
  routes,
  topics,
  jobs: [mailNotification],
  provides: [...reactions, notificationData],
};

export { markReadAbout } from './commands/mark-read';
export { notify } from './commands/notify';
