import { ANDROID_CHANNEL } from '@rollbook/contract/notifications';
import { createSigner } from 'fast-jwt';
import { failureOf, found, Unreachable, type PushSender } from '#platform';
import { postTo } from './call-provider';
import type { PushSetup } from './push';

const NAME = "Google's push service";
const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
/** Google's tokens last an hour. */
const TOKEN_MS = 50 * 60_000;

interface Refused {
  error?: { message?: string; details?: { errorCode?: string }[] };
}

export function connectPush({ settings, clock }: PushSetup): PushSender {
  const account = found(settings.FCM_SERVICE_ACCOUNT);
  const sign = createSigner({ algorithm: 'RS256', key: account.private_key });
  let access: { token: Promise<string>; at: number } | undefined;

  async function fetchToken() {
    const iat = Math.floor(clock() / 1000);
    const claims = { iss: account.client_email, scope: SCOPE, aud: account.token_uri, iat, exp: iat + 3600 };
    const { status, answer } = await postTo(NAME, account.token_uri, {
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion: sign(claims),
      }),
    });
    const granted = answer as { access_token?: string; error_description?: string };
    if (granted.access_token) return granted.access_token;
    throw failureOf(NAME, status === 400 ? 401 : status, granted.error_description);
  }

  function accessToken() {
    if (!access || clock() - access.at > TOKEN_MS) {
      access = { token: fetchToken(), at: clock() };
      access.token.catch(() => (access = undefined));
    }
    return access.token;
  }

  return {
    async send({ token }, { title, body, data, collapseKey }) {
      // These are the names under which Expo looks for what to show, and for what to hand the app.
      const shown = { title, message: body, tag: collapseKey, channelId: ANDROID_CHANNEL };
      const message = {
        token,
        data: { ...shown, body: JSON.stringify(data) },
        android: { priority: 'high' },
      };
      const url = `${settings.FCM_URL}/v1/projects/${account.project_id}/messages:send`;
      const { ok, status, answer } = await postTo(NAME, url, {
        headers: { authorization: `Bearer ${await accessToken()}`, 'content-type': 'application/json' },
        body: JSON.stringify({ message }),
      });
      if (ok) return;
      if (status === 401) access = undefined;
      const { error } = answer as Refused;
      if (error?.details?.some(({ errorCode }) => errorCode === 'UNREGISTERED'))
        throw new Unreachable('The app is no longer on their device.');
      throw failureOf(NAME, status, error?.message);
    },
  };
}
