import { notifications, type Device } from '@rollbook/contract/notifications';
import { atom, getDefaultStore, useAtomValue } from 'jotai';
import { call } from './api/call';
import { pushDevice, pushPermission, type PushPermission } from './device/push';

/** `failed`: it is allowed, but the device could not be registered. */
type PushState = PushPermission | 'failed';

const stateAtom = atom<PushState>('unavailable');

export const usePushState = () => useAtomValue(stateAtom);

let latestToken: string | undefined;

async function register(options?: { ask: boolean }) {
  const permission = await pushPermission(options);
  if (permission === 'granted') {
    const device = await pushDevice(async () => (await call(notifications.webPushKey, {})).publicKey);
    latestToken = device.token;
    await call(notifications.registerDevice, { device });
  }
  return permission;
}

/** Asking for the token also reports it here, so only a change counts. */
export function renewToken({ token }: Device) {
  if (latestToken === undefined || latestToken === token) return;
  latestToken = token;
  void registerForPush();
}

/** Gives the server this device's token, if the user allows pushes. Only `ask` lets the system put the question. */
export async function registerForPush(options?: { ask: boolean }) {
  const state = await register(options).catch((): PushState => 'failed');
  getDefaultStore().set(stateAtom, state);
  return state;
}
