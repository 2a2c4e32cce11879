import { createECDH } from 'node:crypto';
import type { Keys } from './keys';
import type { Settings } from './settings';

/** Those of Chrome, Chromium, Firefox, Edge and Safari. */
const PUSH_SERVICES =
  /^https:\/\/(fcm\.googleapis\.com|jmt17\.google\.com|[\w.-]+\.(push\.services\.mozilla|notify\.windows|push\.apple)\.com)$/;

/** A browser names the address that its pushes go to, and must not be able to name just any. */
export function isPushAddress({ WEB_PUSH_ORIGINS }: Pick<Settings, 'WEB_PUSH_ORIGINS'>, endpoint: string) {
  if (!URL.canParse(endpoint)) return false;
  const { origin, href } = new URL(endpoint);
  return href.startsWith(`${origin}/`) && (PUSH_SERVICES.test(origin) || WEB_PUSH_ORIGINS.includes(origin));
}

/** They follow from the server's secret, so Web Push needs no set-up. */
export function webPushKeys(keys: Keys) {
  const secret = keys.keyFor('web push');
  const pair = createECDH('prime256v1');
  pair.setPrivateKey(secret);
  return { publicKey: pair.getPublicKey('base64url'), privateKey: secret.toString('base64url') };
}
