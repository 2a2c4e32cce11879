import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDefaultStore } from 'jotai';
import { BRAND } from '../brand';
import { forgetPushes } from '../device/push';
import { signOnBrowser } from '../device/sign-on-browser';
import { holdLink } from '../incoming-link';
import { discardAll } from '../outbox';
import { serverAtom } from '../server-url';
import { endSession } from './session';

/** Names the server to which all else on the device belongs. */
const KEY = 'rollbook.server';

export const rememberedServer = () => AsyncStorage.getItem(KEY);

/** Comes before anything else is read, since an update may name another server. */
export async function restoreServer() {
  const origin = BRAND.server ?? (await rememberedServer());
  if (origin) await enterServer(origin);
}

/** The new server is not spoken to until nothing of the last one is left. */
export async function enterServer(origin: string) {
  const last = await rememberedServer();
  if (last !== origin) {
    if (last) forgetPushes();
    holdLink(null);
    await endSession({ leftOnPurpose: false });
    await Promise.all([discardAll(() => true), signOnBrowser.takeNote()]);
    await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
    await AsyncStorage.setItem(KEY, origin);
  }
  getDefaultStore().set(serverAtom, origin);
}

/** Nothing is forgotten yet, so entering the same one again loses nothing. */
export const leaveServer = () => getDefaultStore().set(serverAtom, null);
