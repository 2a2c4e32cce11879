const newDevice = () => ({
  /** What `brand.json` held when the app was built. */
  brand: { name: 'Rollbook', scheme: 'rollbook', server: outside.server.url },
  isOnline: true,
  allowsCamera: true,
  /** What the notch and the system's bars take of each edge. */
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
  /** `{ name, bytes }`, or an error: what the next picker or camera gives. Left empty, the user backs out. */
  nextFile: undefined,
  /** The same for Android's folder picker: an address. */
  nextFolder: undefined,
  /** What happens in the system browser: from the page opened to the link back. With no link, the user closes it. */
  browse: () => undefined,
  /** `allowed` is undefined until the user has been asked. `lastTap` is what the system keeps for a starting app. */
  push: { allowed: undefined, token: undefined, lastTap: null, handler: undefined },
  /** The props of the date or time picker that is open. */
  datePicker: undefined,
  storage: new Map(),
  keychain: new Map(),
  files: new Map(),
  /** What the app asked the system to do, such as `settings` or `haptic success`. */
  requests: [],
  /** Each `{ url, headers, body }` that the app has sent. It gains `isOver`, and if it is answered, a `status`. */
  traffic: [],
  /** May return a promise, for which the answer to that address waits. */
  delay: () => undefined,
  /** Refs to the props of the native windows that are open above the app, lowest first. */
  windows: new Set(),
  listeners: {
    network: new Set(),
    appState: new Set(),
    pushTap: new Set(),
    pushToken: new Set(),
    link: new Set(),
  },
});

/** All that outlives the app's process. A test sets it up and looks into it. */
export const device = newDevice();

export const resetDevice = () => Object.assign(device, newDevice());
