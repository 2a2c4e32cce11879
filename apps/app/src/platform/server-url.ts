const SERVER = process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/$/, '');

export function serverUrl(path: string) {
  if (!SERVER)
    throw new Error("Set EXPO_PUBLIC_SERVER_URL to your server's address before building the app.");
  return SERVER + path;
}
