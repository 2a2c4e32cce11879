import { RETURN_LINKS } from '@rollbook/contract/sso';
import { router } from 'expo-router';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

const KEY = 'rollbook.sign-on';

/** The way to a provider's page and back. The `note` waits on the device, which may close the app meanwhile. */
export const signOnBrowser = {
  returnTo: 'app' as keyof typeof RETURN_LINKS,

  async leaveFor(url: string, note: string) {
    await SecureStore.setItemAsync(KEY, note);
    const result = await openAuthSessionAsync(url, RETURN_LINKS.app);
    // Android opens the link back as it does any link. iOS hands it to this call alone.
    if (result.type === 'success' && Platform.OS === 'ios')
      router.push(result.url.replace(RETURN_LINKS.app, RETURN_LINKS.web));
  },

  async takeNote() {
    const note = await SecureStore.getItemAsync(KEY);
    await SecureStore.deleteItemAsync(KEY);
    return note;
  },
};
