import { createDecipheriv, createECDH, createPublicKey, hkdfSync, randomBytes, type ECDH } from 'node:crypto';
import type { Push } from '#platform';
import { claimsOf, serveJson, type Call, type Reply } from './loopback';

interface Subscription {
  serverKey: string;
  pair: ECDH;
  auth: Buffer;
}

const derive = (secret: Buffer, salt: Buffer, info: Buffer | string, bytes: number) =>
  Buffer.from(hkdfSync('sha256', secret, salt, info, bytes));

/** The browser's part of RFC 8291, which shares no code with the library that encrypts. */
function decrypt(body: Buffer, { pair, auth }: Subscription) {
  const [salt, senderKey, sealed] = [body.subarray(0, 16), body.subarray(21, 86), body.subarray(86)];
  const parties = Buffer.concat([Buffer.from('WebPush: info\0'), pair.getPublicKey(), senderKey]);
  const secret = derive(pair.computeSecret(senderKey), auth, parties, 32);
  const decipher = createDecipheriv(
    'aes-128-gcm',
    derive(secret, salt, 'Content-Encoding: aes128gcm\0', 16),
    derive(secret, salt, 'Content-Encoding: nonce\0', 12),
  ).setAuthTag(sealed.subarray(-16));
  const padded = Buffer.concat([decipher.update(sealed.subarray(0, -16)), decipher.final()]);
  return padded.subarray(0, padded.lastIndexOf(2)).toString();
}

function pemOf(serverKey: string) {
  const point = Buffer.from(serverKey, 'base64url');
  const [x, y] = [1, 33].map((start) => point.toString('base64url', start, start + 32));
  const key = createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
  return key.export({ type: 'spki', format: 'pem' }).toString();
}

/** A browser's push service, and the browsers behind it. */
export async function startWebPush() {
  const subscriptions = new Map<string, Subscription>();
  const received: { token: string; push: Push }[] = [];
  /** Endpoint to the answer that it gets. */
  const refusals = new Map<string, Reply>();

  function answer({ path, headers, body }: Call): Reply {
    const token = server.url + path;
    const subscription = subscriptions.get(token);
    if (!subscription) return [404];
    const [, jwt, key] = /^vapid t=(\S+), k=(\S+)$/.exec(headers.authorization ?? '') ?? [];
    const checks = {
      allowedAud: server.url,
      allowedSub: /^(https|mailto):/,
      requiredClaims: ['aud', 'exp', 'sub'],
    };
    if (key !== subscription.serverKey || !claimsOf(jwt, { ...checks, key: pemOf(key) })) return [403];
    if (!headers.ttl || headers['content-encoding'] !== 'aes128gcm') return [400];
    if (body.length > 4096) return [413];
    if (!refusals.has(token)) received.push({ token, push: JSON.parse(decrypt(body, subscription)) as Push });
    return refusals.get(token) ?? [201];
  }

  const server = await serveJson(answer);
  return {
    ...server,
    environment: { WEB_PUSH_ORIGINS: server.url },
    received,
    refusals,
    newDevice(serverKey: string) {
      const [pair, auth] = [createECDH('prime256v1'), randomBytes(16)];
      const token = `${server.url}/${randomBytes(16).toString('hex')}`;
      subscriptions.set(token, { serverKey, pair, auth });
      const keys = { p256dh: pair.generateKeys('base64url'), auth: auth.toString('base64url') };
      return { service: 'web' as const, token, keys };
    },
  };
}
