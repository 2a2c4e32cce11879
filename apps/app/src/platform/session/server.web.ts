export const restoreServer = () => Promise.resolve();
