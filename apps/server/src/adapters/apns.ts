import { once } from 'node:events';
import { connect, type ClientHttp2Session, type IncomingHttpStatusHeader } from 'node:http2';
import { text } from 'node:stream/consumers';
import { createSigner } from 'fast-jwt';
import { failureOf, Unreachable, type Push, type PushSender } from '#platform';
import { jsonIn, noAnswerFrom, PATIENCE_MS } from './call-provider';
import type { PushSetup } from './push';

const NAME = "Apple's push service";
/** Apple refuses a token that is over an hour old, and one that is renewed within twenty minutes. */
const TOKEN_MS = 40 * 60_000;

export function connectPush({ settings, clock }: PushSetup): PushSender {
  const sign = createSigner({ algorithm: 'ES256', key: settings.APNS_KEY ?? '', kid: settings.APNS_KEY_ID });
  let signed = { token: '', at: -Infinity };
  let shared: ClientHttp2Session | undefined;

  function providerToken() {
    const at = clock();
    if (at - signed.at > TOKEN_MS)
      signed = { at, token: sign({ iss: settings.APNS_TEAM_ID, iat: Math.floor(at / 1000) }) };
    return signed.token;
  }

  function openSession() {
    if (shared && !shared.closed && !shared.destroyed) return shared;
    // The requests on a broken connection each report its error.
    shared = connect(settings.APNS_URL).on('error', () => undefined);
    shared.unref();
    return shared;
  }

  async function post(token: string, { title, body, data, collapseKey }: Push) {
    const session = openSession();
    const stream = session.request({
      ':method': 'POST',
      ':path': `/3/device/${token}`,
      authorization: `bearer ${providerToken()}`,
      'apns-topic': settings.APNS_BUNDLE_ID,
      'apns-push-type': 'alert',
      'apns-collapse-id': collapseKey,
    });
    stream.setTimeout(PATIENCE_MS, () => session.destroy(noAnswerFrom(NAME)));
    // Expo hands the app what stands under `body`.
    const aps = { alert: { title, body }, sound: 'default', 'thread-id': data.communityId };
    stream.end(JSON.stringify({ aps, body: data }));
    const signal = AbortSignal.timeout(PATIENCE_MS);
    const [[headers], answer] = await Promise.all([
      once(stream, 'response', { signal }) as Promise<[IncomingHttpStatusHeader]>,
      text(stream),
    ]);
    return { ...(jsonIn(answer) as { reason?: string }), status: headers[':status'] ?? 0 };
  }

  return {
    async send({ token }, push) {
      const { status, reason } = await post(token, push).catch(() => {
        throw noAnswerFrom(NAME);
      });
      // `BadDeviceToken` may only mean that APNS_URL names the wrong environment, so that token is kept.
      if (status === 410) throw new Unreachable('The app is no longer on their device.');
      if (status !== 200) throw failureOf(NAME, status, reason);
    },
  };
}
