import { encrypt, getVapidHeaders } from 'web-push';
import { LRUCache } from 'lru-cache';
import { failureOf, isPushAddress, Unreachable, webPushKeys, type PushSender } from '#platform';
import { postTo } from './call-provider';
import type { PushSetup } from './push';

const NAME = "The browser's push service";
const ENCODING = 'aes128gcm';
const KEPT_FOR_SECONDS = 7 * 24 * 3600;

export function connectPush({ settings, keys }: PushSetup): PushSender {
  const { publicKey, privateKey } = webPushKeys(keys);
  const { protocol, hostname, origin } = new URL(settings.PUBLIC_URL);
  const contact = protocol === 'https:' ? origin : `mailto:postmaster@${hostname}`;
  // Signing costs more than sending, and a signature lasts twelve hours.
  const signatures = new LRUCache<string, string>({
    max: 100,
    ttl: 3600_000,
    memoMethod: (service) => getVapidHeaders(service, contact, publicKey, privateKey, ENCODING).Authorization,
  });

  return {
    async send({ token: endpoint, keys: theirs }, push) {
      if (!theirs || !isPushAddress(settings, endpoint))
        throw new Unreachable("Their browser's push service is not known.");
      const { ok, status } = await postTo(NAME, endpoint, {
        headers: {
          authorization: signatures.memo(new URL(endpoint).origin),
          'content-type': 'application/octet-stream',
          'content-encoding': ENCODING,
          ttl: String(KEPT_FOR_SECONDS),
          urgency: 'high',
        },
        body: encrypt(theirs.p256dh, theirs.auth, JSON.stringify(push), ENCODING).cipherText,
      });
      if ([404, 410].includes(status)) throw new Unreachable('Their browser no longer takes notifications.');
      if (!ok) throw failureOf(NAME, status);
    },
  };
}
