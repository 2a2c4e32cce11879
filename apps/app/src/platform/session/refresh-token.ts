import * as SecureStore from 'expo-secure-store';

const KEY = 'rollbook.refresh-token';

export const refreshTokenStore = {
  isCookie: false,
  read: async (): Promise<string | undefined> => (await SecureStore.getItemAsync(KEY)) ?? undefined,
  write: (token: string | undefined) =>
    token ? SecureStore.setItemAsync(KEY, token) : SecureStore.deleteItemAsync(KEY),
};
