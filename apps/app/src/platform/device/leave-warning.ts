/** Asks before a browser's tab is closed on unsaved text. A phone cannot be asked. */
export const useLeaveWarning: (hasUnsavedText: boolean) => void = () => undefined;
