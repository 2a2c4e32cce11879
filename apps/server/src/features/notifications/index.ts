import type { Feature } from '#platform';
import { appLinkRoutes } from './app-links';
import { mailNotification, pushNotification } from './jobs';
import { webhookRoutes } from './messaging/webhook';
import createNotifications from './migrations/0006-notifications';
import createChannels from './migrations/0120-channels';
import { notificationData } from './personal-data';
import { reactions } from './reactions';
import { routes, topics } from './routes';
import { unsubscribeRoutes } from './unsubscribe';

export const notificationsFeature: Feature = {
  migrations: [createNotifications, createChannels],
  routes,
  plainRoutes: [...appLinkRoutes, ...unsubscribeRoutes, ...webhookRoutes],
  topics,
  jobs: [mailNotification, pushNotification],
  provides: [...reactions, notificationData],
};

export { testMessages } from './channel-settings';
export { markReadAbout } from './commands/mark-read';
export { listForEach, notify } from './commands/notify';
export { chatText } from './jobs';
export { messagingChannel } from './messaging/gateway';
export { deliveryReported } from './messaging/webhook';
export { mailIsAChoice } from './kinds';
export { setPreference } from './preferences';
export { excerptOf } from './present';
export { pushChannel } from './push/channel';
export { addressIn, channelsSetUp, obstacleTo } from './reach';
export { unsubscribeLink } from './unsubscribe';
