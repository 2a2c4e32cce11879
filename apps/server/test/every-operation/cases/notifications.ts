import { channels, preferences } from '@rollbook/contract/channels';
import { notifications } from '@rollbook/contract/notifications';
import { notify } from '#features/notifications';
import { times } from '#test';
import { ON_RECORD, SIGNED_IN } from '../personas';

export const cases = [
  { operation: notifications.webPushKey, allowed: SIGNED_IN },
  {
    operation: notifications.registerDevice,
    allowed: SIGNED_IN,
    input: ({ server }, caller) => ({ device: (caller.device ??= server.fcm.newDevice()) }),
  },
  { operation: preferences.get, allowed: ON_RECORD },
  {
    operation: preferences.choose,
    allowed: ON_RECORD,
    input: () => ({ kind: 'events', channel: 'push', on: true }),
  },
  { operation: preferences.showChatText, allowed: ON_RECORD, input: () => ({ on: true }) },
  { operation: preferences.optIn, allowed: ON_RECORD, input: () => ({ number: '+447700900123' }) },
  { operation: preferences.optOut, allowed: ON_RECORD },
  {
    operation: channels.connect,
    allowed: ['owner'],
    input: ({ server, secret }) => ({
      gateway: { ...server.twilio.account, authToken: secret('twilio', []) },
    }),
  },
  { operation: channels.get, allowed: ['owner'] },
  { operation: channels.disconnect, allowed: ['owner'] },
  { operation: channels.test, allowed: ['owner'], input: () => ({ channel: 'email' }) },
  { operation: notifications.list, allowed: ON_RECORD },
  { operation: notifications.unread, allowed: ON_RECORD },
  { operation: notifications.markRead, allowed: ON_RECORD },
];

const tellMember = ({ guild, member }, body) =>
  guild.transaction((tx) => notify(tx, member.id, { type: 'news', title: 'News', body, path: [] }));

export const seed = (world) => tellMember(world, world.secret('notification', ['member'], { erased: true }));
export const grow = (world, rows) => times(rows, () => tellMember(world, 'More news'));
