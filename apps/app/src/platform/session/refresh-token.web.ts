import type * as Native from './refresh-token';

/** The browser keeps it in a cookie that no script can read. */
export const refreshTokenStore: typeof Native.refreshTokenStore = {
  isCookie: true,
  read: () => Promise.resolve(undefined),
  write: () => Promise.resolve(),
};
