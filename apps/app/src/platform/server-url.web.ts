/** The web app comes from its own server. */
export const serverUrl = (path: string) => location.origin + path;
