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

export async function pushDevice(_webPushKey: () => Promise<string>): Promise<Device> {
  const token = String((await Notifications.getDevicePushTokenAsync()).data);
  return { service: IS_ANDROID ? 'fcm' : 'apns', token };
}

interface Listeners {
  /** A push about the screen that is in front is not shown. */
  isInFront: (link: unknown) => boolean;
  onTap: (link: unknown, how: { startedTheApp: boolean }) => void;
}

export function listenToPushes({ isInFront, onTap }: Listeners) {
  Notifications.setNotificationHandler({
    handleNotification(notification) {
      const isNews = !isInFront(linkIn(notification));
      const shown = { shouldShowBanner: isNews, shouldShowList: isNews };
      return Promise.resolve({ ...shown, shouldPlaySound: false, shouldSetBadge: false });
    },
  });
  function follow(response: Notifications.NotificationResponse | null, startedTheApp: boolean) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    onTap(linkIn(response.notification), { startedTheApp });
  }
  follow(Notifications.getLastNotificationResponse(), true);
  const taps = Notifications.addNotificationResponseReceivedListener((response) => follow(response, false));
  return () => taps.remove();
}

export const dismissPushes = () => Notifications.dismissAllNotificationsAsync();
