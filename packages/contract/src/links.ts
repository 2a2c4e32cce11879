/** A screen's path. It is also the shared link, the `rollbook://` link and a notification's `deepLink`. */
export const communityPath = (slug: string, ...parts: string[]) =>
  ['/c', ...[slug, ...parts].map(encodeURIComponent)].join('/');

/** Opens a screen in the phone app. */
export const appLink = (path: string) => `rollbook:/${path}`;

/** The public page that an association links to from its website. */
export const joinPath = (slug: string) => `/join/${slug}`;

export const alreadyAMemberPath = (slug: string) => `/already-a-member/${slug}`;

export const findMemberPath = (slug: string) => `/find/${slug}`;

export const invitationPath = (slug: string, token: string) => `/invitation/${slug}/${token}`;
