/** Empty on the web, where the app comes from its own server. */
const SERVER = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

export const serverUrl = (path: string) => (SERVER || location.origin) + path;
