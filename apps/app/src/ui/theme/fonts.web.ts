import type * as Native from './fonts';

const fontFamily = '"IBM Plex Sans Variable", system-ui, sans-serif';

export const FONTS: typeof Native.FONTS = {
  regular: { fontFamily, fontWeight: '400' },
  medium: { fontFamily, fontWeight: '500' },
  semibold: { fontFamily, fontWeight: '600' },
  mono: { fontFamily: '"IBM Plex Mono", ui-monospace, monospace', fontWeight: '500' },
};

/** The page's style sheet loads each script's font as it is needed. */
export const useFontsReady: typeof Native.useFontsReady = () => true;
