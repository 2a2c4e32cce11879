import { appLink } from '@rollbook/contract/links';
import { RETURN_PATH, type Departure } from '@rollbook/contract/sso';
import { router } from 'expo-router';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { BRAND } from '../brand';

const KEY = 'rollbook.sign-on';
const LINK_BACK = appLink(RETURN_PATH, BRAND.scheme);

/** The way to a provider's page and back. The `note` waits on the device, which may close the app meanwhile. */
export const signOnBrowser = {
  departure: { returnTo: 'app', scheme: BRAND.scheme } as Departure,

  async leaveFor(url: string, note: string) {
    await SecureStore.setItemAsync(KEY, note);
    const result = await openAuthSessionAsync(url, LINK_BACK);
    // Android opens the link back as it does any link. iOS hands it to this call alone.
    if (result.type === 'success' && Platform.OS === 'ios')
      router.push(result.url.replace(LINK_BACK, RETURN_PATH));
  },

  async takeNote() {
    const note = await SecureStore.getItemAsync(KEY);
    await SecureStore.deleteItemAsync(KEY);
    return note;
  },
};
