import { notifications } from '@rollbook/contract/notifications';
import { usePathname } from 'expo-router';
import { useSetAtom } from 'jotai';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import { call } from '@/platform/api/call';
import { useIsOnline } from '@/platform/connection';
import { dismissPushes, listenToPushes } from '@/platform/device/push';
import { followLink, holdLink, readLink, shownPathAtom } from '@/platform/incoming-link';
import { registerForPush, renewToken, usePushState } from '@/platform/push';
import { useUserId } from '@/platform/session/session';

/** Keeps this device registered for whoever is signed in, and opens the pushes that they tap. */
export function PushLinks() {
  const userId = useUserId();
  const pathname = usePathname();
  const isOnline = useIsOnline();
  const isOn = usePushState() === 'granted';
  const setShownPath = useSetAtom(shownPathAtom);
  useEffect(() => setShownPath(pathname), [pathname, setShownPath]);

  useEffect(() => {
    if (!userId) dismissPushes().catch(() => undefined);
    else if (isOnline) void registerForPush();
  }, [userId, isOnline]);

  useEffect(() => {
    if (!userId || isOn) return;
    // They may be back from allowing it in the system's settings.
    const returns = AppState.addEventListener(
      'change',
      (state) => void (state === 'active' && registerForPush()),
    );
    return () => returns.remove();
  }, [userId, isOn]);

  const isInFront = useEffectEvent((link: unknown) => link === pathname);
  const onTap = useEffectEvent((deepLink: unknown, { startedTheApp }: { startedTheApp: boolean }) => {
    const link = readLink(deepLink);
    if (!link) return;
    if (startedTheApp) holdLink(link);
    else followLink(link);
    if (userId)
      call(notifications.markRead, { deepLink: link.path }, { slug: link.slug }).catch(() => undefined);
  });
  // Before the start screen's own effect can lead to the community that was last open.
  useLayoutEffect(() => listenToPushes({ isInFront, onTap, onToken: renewToken }), []);
  return null;
}
