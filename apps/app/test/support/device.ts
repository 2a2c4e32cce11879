const newDevice = () => ({
  isOnline: true,
  allowsCamera: true,
  /** `{ name, bytes }`: what the next picker or camera gives. Left empty, the user backs out. */
  nextFile: undefined,
  /** What happens in the system browser: from the page opened to the link back. With no link, the user closes it. */
  browse: () => undefined,
  /** `allowed` is undefined until the user has been asked. `lastTap` is what the system keeps for a starting app. */
  push: { allowed: undefined, token: undefined, lastTap: null },
  storage: new Map(),
  keychain: new Map(),
  files: new Map(),
  /** What the app asked the system to do, such as `settings` or `haptic success`. */
  requests: [],
  listeners: { network: new Set(), appState: new Set(), pushTap: new Set(), link: new Set() },
});

/** All that outlives the app's process. A test sets it up and looks into it. */
export const device = newDevice();

export const resetDevice = () => Object.assign(device, newDevice());
