import type { Feature } from '#platform';
import { sendScheduled } from './commands/send';
import { deliverBatch } from './delivery/deliver';
import { queueRecipients } from './delivery/queue';
import { followReports, skipTheRest } from './delivery/results';
import createAnnouncements from './migrations/0121-announcements';
import { announcementData } from './personal-data';
import { routes, topics } from './routes';

export const announcementsFeature: Feature = {
  migrations: [createAnnouncements],
  routes,
  topics,
  jobs: [sendScheduled, queueRecipients, deliverBatch, skipTheRest],
  provides: [followReports, announcementData],
};

export { announceTo } from './commands/send';
export { isManagedBy } from './access';
