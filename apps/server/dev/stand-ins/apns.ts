import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { createServer } from 'node:http2';
import { buffer } from 'node:stream/consumers';
import { createDecoder } from 'fast-jwt';
import type { Clock } from '#platform';
import { claimsOf, listenOnLoopback, type Call, type Reply } from './loopback';

const [KEY_ID, TEAM_ID, TOPIC] = ['STANDINKEY', 'STANDINTEA', 'org.rollbook.app'];
const REASONS: Record<number, string> = {
  400: 'BadDeviceToken',
  410: 'Unregistered',
  503: 'ServiceUnavailable',
};
const { publicKey, privateKey } = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
  publicKeyEncoding: { type: 'spki', format: 'pem' },
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
});

interface Payload {
  aps: { alert: { title: string; body: string } };
  body: object;
}

/** Apple's push service, over HTTP/2. */
export async function startApns(clock: Clock) {
  const received: { token: string; collapseKey: unknown; payload: Payload }[] = [];
  /** Token to the status that it is refused with. */
  const refusals = new Map<string, number>();
  let latest = { jwt: '', issuedAt: 0 };

  function answer({ path, headers, body }: Call): Reply {
    const jwt = headers.authorization?.replace(/^bearer /, '') ?? '';
    const claims = claimsOf(jwt, { key: publicKey, algorithms: ['ES256'], allowedIss: TEAM_ID });
    if (
      !claims ||
      (createDecoder({ complete: true })(jwt) as { header: { kid?: string } }).header.kid !== KEY_ID
    )
      return [403, { reason: 'InvalidProviderToken' }];
    const issuedAt = Number(claims.iat) * 1000;
    if (clock() - issuedAt > 3600_000) return [403, { reason: 'ExpiredProviderToken' }];
    if (jwt !== latest.jwt && issuedAt - latest.issuedAt < 20 * 60_000)
      return [429, { reason: 'TooManyProviderTokenUpdates' }];
    latest = { jwt, issuedAt };

    if (headers['apns-topic'] !== TOPIC) return [400, { reason: 'DeviceTokenNotForTopic' }];
    if (body.length > 4096) return [413, { reason: 'PayloadTooLarge' }];
    const token = /^\/3\/device\/([\da-f]{64})$/.exec(path)?.[1] ?? '';
    const refusal = token ? refusals.get(token) : 400;
    if (refusal) return [refusal, { reason: REASONS[refusal] }];
    received.push({
      token,
      collapseKey: headers['apns-collapse-id'],
      payload: JSON.parse(String(body)) as Payload,
    });
    return [200];
  }

  const server = await listenOnLoopback(
    createServer((request, response) => {
      buffer(request)
        .then((body) => {
          const [status, json] = answer({ path: request.url, headers: request.headers, body });
          response.writeHead(status).end(json ? JSON.stringify(json) : '');
        })
        .catch(() => response.destroy());
    }),
  );
  return {
    ...server,
    environment: { APNS_URL: server.url, APNS_KEY: privateKey, APNS_KEY_ID: KEY_ID, APNS_TEAM_ID: TEAM_ID },
    received,
    refusals,
    newDevice: () => ({ service: 'apns' as const, token: randomBytes(32).toString('hex') }),
  };
}
