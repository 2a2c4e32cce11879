import Constants from 'expo-constants';

export const BUILD = Constants.expoConfig?.version;

/** Calls back with the way to switch once a newer build is ready. On phones the app store does this. */
export const watchForUpdates: (onReady: (apply: () => void) => void) => void = () => undefined;
