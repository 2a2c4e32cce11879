import { communications } from '@rollbook/contract/announcements';
import { preferences } from '@rollbook/contract/channels';
import { notifications } from '@rollbook/contract/notifications';

/** Registers a new device of one of the push stand-ins. `pushes()` gives what that stand-in has taken for it. */
export async function giveDevice(person, service) {
  const device = service.newDevice((await person.call(notifications.webPushKey)).publicKey);
  await person.call(notifications.registerDevice, { device });
  return { ...device, pushes: () => service.received.filter(({ token }) => token === device.token) };
}

let numbers = 0;

export async function giveNumber(person) {
  const number = `+447700900${String(++numbers % 1000).padStart(3, '0')}`;
  await person.call(preferences.optIn, { number });
  return number;
}

export const NOTICE = {
  title: 'Annual meeting',
  body: 'Dear {name}, come at **six**.',
  channels: ['push', 'email'],
};

export async function announce(sender, { sendAt, ...draft } = {}) {
  const { id } = await sender.call(communications.create, { ...NOTICE, ...draft });
  await sender.call(communications.send, { id, sendAt });
  return id;
}
