import type * as Native from './checkout';

export const isFromAppStore: typeof Native.isFromAppStore = false;

export const leaveToPay: typeof Native.leaveToPay = (payUrl) =>
  Promise.resolve(location.assign(`${payUrl}?from=web`));
