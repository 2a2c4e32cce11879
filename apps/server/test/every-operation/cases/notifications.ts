import { notifications } from '@rollbook/contract/notifications';
import { notify } from '#features/notifications';
import { times } from '#test';
import { ON_RECORD } from '../personas';

export const cases = [
  { operation: notifications.list, allowed: ON_RECORD },
  { operation: notifications.unread, allowed: ON_RECORD },
  { operation: notifications.markRead, allowed: ON_RECORD },
];

const tellMember = ({ guild, member }, body) =>
  guild.transaction((tx) => notify(tx, member.id, { type: 'news', title: 'News', body, path: [] }));

export const seed = (world) => tellMember(world, world.secret('notification', ['member'], { erased: true }));
export const grow = (world, rows) => times(rows, () => tellMember(world, 'More news'));
