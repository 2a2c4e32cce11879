import { ANDROID_CHANNEL, type Device } from '@rollbook/contract/notifications';
import * as Notifications from 'expo-notifications';

export type PushPermission = 'granted' | 'undecided' | 'denied' | 'unavailable';

const IS_ANDROID = process.env.EXPO_OS === 'android';

const linkIn = ({ request }: Notifications.Notification) => request.content.data?.deepLink;

export async function pushPermission({ ask = false } = {}): Promise<PushPermission> {
  // Android neither asks nor shows anything until a channel exists.
  if (IS_ANDROID) {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, { name: 'Notifications', importance });
  }
  const { granted, canAskAgain } = await (ask
    ? Notifications.requestPermissionsAsync()
    : Notifications.getPermissionsAsync());
  if (granted) return 'granted';
  return canAskAgain ? 'undecided' : 'denied';
}

const deviceOf = ({ data }: Notifications.DevicePushToken): Device => ({
  service: IS_ANDROID ? 'fcm' : 'apns',
  token: String(data),
});

export const pushDevice = async (_webPushKey: () => Promise<string>) =>
  deviceOf(await Notifications.getDevicePushTokenAsync());

interface Listeners {
  /** A push about the screen that is in front is not shown. */
  isInFront: (link: unknown) => boolean;
  onTap: (link: unknown, how: { startedTheApp: boolean }) => void;
  /** The service may replace the token while the app runs. */
  onToken: (device: Device) => void;
}

export function listenToPushes({ isInFront, onTap, onToken }: Listeners) {
  Notifications.setNotificationHandler({
    handleNotification(notification) {
      const isNews = !isInFront(linkIn(notification));
      const shown = { shouldShowBanner: isNews, shouldShowList: isNews };
      // Android shows no banner without its sound.
      return Promise.resolve({ ...shown, shouldPlaySound: isNews && IS_ANDROID, shouldSetBadge: false });
    },
  });
  function follow(response: Notifications.NotificationResponse | null, startedTheApp: boolean) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    onTap(linkIn(response.notification), { startedTheApp });
  }
  follow(Notifications.getLastNotificationResponse(), true);
  const taps = Notifications.addNotificationResponseReceivedListener((response) => follow(response, false));
  const tokens = Notifications.addPushTokenListener((token) => onToken(deviceOf(token)));
  return () => {
    taps.remove();
    tokens.remove();
  };
}

export const dismissPushes = () => Notifications.dismissAllNotificationsAsync();

/** Gives up the token that a server may still hold. A build with no push service has none to give up. */
export function forgetPushes() {
  Notifications.clearLastNotificationResponse();
  Notifications.unregisterForNotificationsAsync().catch(() => undefined);
}
