import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { serverUrl } from './server-url';

const PROBE_EVERY_MS = 3000;
let probing: ReturnType<typeof setInterval> | undefined;

// "Online" means that our server answers. A network that is up but leads nowhere is offline.

async function probe() {
  try {
    const health = (await (await fetch(serverUrl('/healthz'))).json()) as { ok?: boolean };
    if (!health.ok) return;
  } catch {
    return;
  }
  clearInterval(probing);
  probing = undefined;
  onlineManager.setOnline(true);
}

export function reportUnreachable() {
  onlineManager.setOnline(false);
  probing ??= setInterval(() => void probe(), PROBE_EVERY_MS);
}

export function watchConnection() {
  // Otherwise it asks an address of Google's.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener(() =>
    NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) reportUnreachable();
      else if (probing) void probe();
    }),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
}

const subscribe = (listener: () => void) => onlineManager.subscribe(listener);

export const useIsOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());

const subscribeToFocus = (listener: () => void) => focusManager.subscribe(listener);

export const useIsInFront = () => useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
