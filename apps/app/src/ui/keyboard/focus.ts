// A phone moves the focus by itself.

export const AS_SCREEN_HEADING = {};
export const AS_FORM = {};
export const useFocusReturn = (): void => undefined;
