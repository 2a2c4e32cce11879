import { channels, preferences } from '@rollbook/contract/channels';
import { EVERY_INBOX, notifications } from '@rollbook/contract/notifications';
import { isOwner, onRecord, ownTopic, read, signedIn, topic, webPushKeys, write } from '#platform';
import { describeChannels, testChannel } from './channel-settings';
import { markRead } from './commands/mark-read';
import { connectGateway, disconnectGateway } from './messaging/gateway';
import { optInToMessaging, optOutOfMessaging, readNumber } from './messaging/numbers';
import { getPreferences, setPreference, showChatText } from './preferences';
import { registerDevice } from './push/devices';
import { countUnread, listNotifications } from './queries';

export const routes = [
  read(notifications.list, onRecord, listNotifications),
  read(notifications.unread, onRecord, countUnread),
  write(notifications.markRead, onRecord, markRead),
  read(notifications.webPushKey, signedIn, ({ keys }) => ({ publicKey: webPushKeys(keys).publicKey })),
  write(notifications.registerDevice, signedIn, registerDevice),

  read(preferences.get, onRecord, getPreferences),
  write(preferences.choose, onRecord, (tx, choice) => setPreference(tx, [tx.actor.membership.id], choice)),
  write(preferences.showChatText, onRecord, showChatText),
  write(preferences.optIn, onRecord, {
    prepare: (_, { number }) => readNumber(number),
    run: (tx, _, number) => optInToMessaging(tx, tx.actor.membership.id, number),
  }),
  write(preferences.optOut, onRecord, (tx) => optOutOfMessaging(tx, tx.actor.membership.id)),

  read(channels.get, isOwner, describeChannels),
  write(channels.connect, isOwner, connectGateway),
  write(channels.disconnect, isOwner, disconnectGateway),
  read(channels.test, isOwner, testChannel),
];

export const topics = [ownTopic('inbox', onRecord), topic(EVERY_INBOX, onRecord)];
