/** A screen's path. It is also the shared link, the `rollbook://` link and a notification's `deepLink`. */
export const communityPath = (slug: string, ...parts: string[]) =>
  ['/c', ...[slug, ...parts].map(encodeURIComponent)].join('/');
