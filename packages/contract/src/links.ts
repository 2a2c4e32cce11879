/** A screen's path. It is also the shared link, the `rollbook://` link and a notification's `deepLink`. */
export const communityPath = (slug: string, ...parts: string[]) =>
  ['/c', ...[slug, ...parts].map(encodeURIComponent)].join('/');

export const DEFAULT_SCHEME = 'rollbook';

/** Opens a screen in the phone app. An association's own app has a scheme of its own. */
export const appLink = (path: string, scheme = DEFAULT_SCHEME) => `${scheme}:/${path}`;

/** The public page that an association links to from its website. */
export const joinPath = (slug: string) => `/join/${slug}`;

export const alreadyAMemberPath = (slug: string) => `/already-a-member/${slug}`;

export const findMemberPath = (slug: string) => `/find/${slug}`;

export const invitationPath = (slug: string, token: string) => `/invitation/${slug}/${token}`;
