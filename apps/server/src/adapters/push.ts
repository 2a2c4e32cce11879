import type { PushService } from '@rollbook/contract/notifications';
import type { Adapters, Clock, PushSender, Reader } from '#platform';

export type PushSetup = Pick<Reader, 'settings' | 'keys'> & { clock: Clock };

const LOADERS = {
  apns: () => import('./apns'),
  fcm: () => import('./fcm'),
  web: () => import('./web-push'),
};

/** Each sender is loaded when it is first needed, and then kept with its connection and its token. */
export function pushSenders(clock: Clock): Adapters['pushSender'] {
  const open: Partial<Record<PushService, Promise<PushSender>>> = {};
  return ({ settings, keys }, service) =>
    (open[service] ??= LOADERS[service]().then(({ connectPush }) => connectPush({ settings, keys, clock })));
}
