import { Workbox } from 'workbox-window';
import type * as Native from './updates';

export const BUILD = document.documentElement.dataset.build;

/** Also installs the service worker, which is what lets the app open with no network. */
export const watchForUpdates: typeof Native.watchForUpdates = (onReady) => {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const worker = new Workbox('/service-worker.js');
  worker.addEventListener('waiting', () => {
    worker.addEventListener('controlling', () => location.reload());
    onReady(() => worker.messageSkipWaiting());
  });
  // On a first visit pictures arrive before the worker does, so they are asked for again for it to keep.
  worker.addEventListener('controlling', () => {
    void Promise.allSettled(Array.from(document.images, ({ src }) => fetch(src)));
  });
  // A browser that allows none, as in private windows, still runs the app while online.
  worker.register().catch(() => undefined);
};
