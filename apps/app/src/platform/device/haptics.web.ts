import type * as Native from './haptics';

/** Browsers refuse to vibrate until the page has been tapped. */
export const buzz: typeof Native.buzz = () => undefined;
