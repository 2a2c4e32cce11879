import { notifications } from '@rollbook/contract/notifications';
import { onRecord, read, topic, write } from '#platform';
import { markRead } from './commands/mark-read';
import { countUnread, listNotifications } from './queries';

export const routes = [
  read(notifications.list, onRecord, listNotifications),
  read(notifications.unread, onRecord, countUnread),
  write(notifications.markRead, onRecord, markRead),
];

export const topics = [topic('inbox', onRecord, ({ actor }, id) => id === actor.membership.id)];
