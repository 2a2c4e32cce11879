import type * as Native from './push';

const IS_AVAILABLE = 'serviceWorker' in navigator && 'PushManager' in window;

const inBase64Url = (bytes: ArrayBuffer | null) =>
  btoa(String.fromCharCode(...new Uint8Array(bytes ?? [])))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');

export const pushPermission: typeof Native.pushPermission = async (options) => {
  if (!IS_AVAILABLE) return 'unavailable';
  const permission = options?.ask ? await Notification.requestPermission() : Notification.permission;
  await navigator.serviceWorker.ready;
  return permission === 'default' ? 'undecided' : permission;
};

export const pushDevice: typeof Native.pushDevice = async (webPushKey) => {
  const [{ pushManager }, applicationServerKey] = await Promise.all([
    navigator.serviceWorker.ready,
    webPushKey(),
  ]);
  const earlier = await pushManager.getSubscription();
  if (earlier && inBase64Url(earlier.options.applicationServerKey) !== applicationServerKey)
    await earlier.unsubscribe();
  const subscription = await pushManager.subscribe({ userVisibleOnly: true, applicationServerKey });
  const { p256dh = '', auth = '' } = subscription.toJSON().keys ?? {};
  return { service: 'web', token: subscription.endpoint, keys: { p256dh, auth } };
};

/** The service worker passes a tap on to a tab that is open, and otherwise opens the link itself. */
export const listenToPushes: typeof Native.listenToPushes = ({ onTap }) => {
  if (!IS_AVAILABLE) return () => undefined;
  const hear = ({ data }: MessageEvent<{ deepLink?: string } | null>) =>
    onTap(data?.deepLink, { startedTheApp: false });
  navigator.serviceWorker.addEventListener('message', hear);
  return () => navigator.serviceWorker.removeEventListener('message', hear);
};

export const dismissPushes: typeof Native.dismissPushes = async () => {
  const registration = IS_AVAILABLE ? await navigator.serviceWorker.getRegistration() : undefined;
  for (const shown of (await registration?.getNotifications()) ?? []) shown.close();
};
