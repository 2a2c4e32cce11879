import { ECDH } from 'node:crypto';
import type { notifications, PushService } from '@rollbook/contract/notifications';
import type { Input } from '@rollbook/contract/operation';
import { invalid, isPushAddress, rowLimit, type Reader, type SignedIn, type Tx } from '#platform';

const DEVICES_A_USER = 10;

/** Those that this server has the keys for. */
export const pushServices = ({ settings }: Reader): PushService[] => [
  'web',
  ...(settings.APNS_KEY ? (['apns'] as const) : []),
  ...(settings.FCM_SERVICE_ACCOUNT ? (['fcm'] as const) : []),
];

function checkSubscription({ settings }: Reader, endpoint: string, publicKey: string) {
  if (!isPushAddress(settings, endpoint))
    throw invalid({ device: "This browser's push service is not one that this server sends to." });
  try {
    ECDH.convertKey(publicKey, 'prime256v1', 'base64url');
  } catch {
    throw invalid({ device: "This subscription's key is damaged." });
  }
}

/** A sign-in has one device, and a device belongs to whoever signed in on it last. */
export async function registerDevice(
  tx: Tx<SignedIn>,
  { device }: Input<typeof notifications.registerDevice>,
) {
  const { service, token } = device;
  const keys = device.service === 'web' ? device.keys : null;
  if (keys) checkSubscription(tx, token, keys.p256dh);
  const { id: userId, signInId } = tx.actor.user;
  const others = tx.db
    .selectFrom('pushDevices')
    .select('token')
    .where('userId', '=', userId)
    .where('signInId', '!=', signInId)
    .orderBy('signInId', 'desc')
    .limit(rowLimit(DEVICES_A_USER - 1));
  await tx.db
    .deleteFrom('pushDevices')
    .where('userId', '=', userId)
    .where('token', 'not in', others)
    .execute();
  await tx.db
    .insertInto('pushDevices')
    .values({ token, service, keys, userId, signInId })
    .onConflict((existing) => existing.column('token').doUpdateSet({ service, keys, userId, signInId }))
    .execute();
}
