import type { PushData } from '@rollbook/contract/notifications';

declare const self: ServiceWorkerGlobalScope;

type Push = Record<'title' | 'body' | 'collapseKey', string> & { data: PushData };

/** Files and the server's own pages are on this origin too, and hear no messages. */
const NOT_THE_APP = /^\/(api|pay|verify)\//;

const pathOf = ({ url }: WindowClient) => new URL(url).pathname;
const openTabs = () => self.clients.matchAll({ type: 'window', includeUncontrolled: true });

async function show({ title, body, data, collapseKey: tag }: Push) {
  const isInFront = (await openTabs()).some((tab) => tab.focused && pathOf(tab) === data.deepLink);
  // Safari ends a subscription whose pushes show nothing, so one that is not needed is shown and closed.
  const alert = { silent: isInFront, renotify: !isInFront };
  await self.registration.showNotification(title, {
    body,
    data,
    tag,
    icon: '/generated/icon-192.png',
    ...alert,
  });
  if (isInFront) for (const shown of await self.registration.getNotifications({ tag })) shown.close();
}

async function open({ deepLink }: PushData) {
  const tab = (await openTabs()).find((one) => !NOT_THE_APP.test(pathOf(one)));
  tab?.postMessage({ deepLink });
  await (tab?.focus() ?? self.clients.openWindow(deepLink));
}

self.addEventListener('push', (event) => event.waitUntil(show(event.data?.json() as Push)));

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(open(event.notification.data as PushData));
});
