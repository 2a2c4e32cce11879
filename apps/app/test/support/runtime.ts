import { device } from './device';

// Makes Node behave like the app's process on a phone: it lacks what Hermes lacks, and it can be killed.

const MISSING_IN_HERMES = new Map([
  [
    Intl,
    [
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
  [globalThis, ['crypto', 'BroadcastChannel', 'WebAssembly']],
]);
for (const [owner, names] of MISSING_IN_HERMES) for (const name of names) Reflect.deleteProperty(owner, name);

let running = new Set();

for (const name of ['setTimeout', 'setInterval']) {
  const start = globalThis[name];
  globalThis[name] = (...args) => {
    const timer = start(...args).unref();
    running.add(() => clearTimeout(timer));
    return timer;
  };
}

globalThis.WebSocket = class extends outside.WebSocket {
  // Node throws an error that nobody listens for. A phone only closes the socket.
  constructor(url) {
    super(url);
    this.on('error', () => undefined);
  }
};

// Otherwise each start of the app puts Expo's native `fetch` in the place of this one.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
globalThis.fetch = async (url, init) => {
  if (!device.isOnline) throw new TypeError('Network request failed');
  const caller = running;
  const sent = { url, headers: init?.headers, body: init?.body };
  device.traffic.push(sent);
  try {
    const response = await outside.fetch(url, init);
    await device.delay(url);
    sent.status = response.status;
    return response;
  } finally {
    sent.isOver = true;
    if (caller !== running) await new Promise(() => undefined);
  }
};

/** No timer fires after this, and no request is answered. */
export function killProcess() {
  for (const stop of running) stop();
  running = new Set();
  delete globalThis.__JOTAI_DEFAULT_STORE__;
}
