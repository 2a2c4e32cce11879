import { generateKeyPairSync, randomBytes } from 'node:crypto';
import type { Clock } from '#platform';
import { claimsOf, serveJson, type Call, type Reply } from './loopback';

const ACCOUNT = 'push@stand-in.example';
const CODES: Record<number, string> = { 400: 'INVALID_ARGUMENT', 404: 'UNREGISTERED', 503: 'UNAVAILABLE' };
// Short, since it guards nothing and every test's server waits for it.
const { publicKey, privateKey } = generateKeyPairSync('rsa', {
  modulusLength: 1024,
  publicKeyEncoding: { type: 'spki', format: 'pem' },
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
});

interface Message {
  token: string;
  data: Record<string, string>;
}

function refuse(code: number, message: string): Reply {
  const details = [
    { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode: CODES[code] },
  ];
  return [code, { error: { code, message, details } }];
}

/** Firebase Cloud Messaging, with Google's token service. */
export async function startFcm(clock: Clock) {
  const received: Message[] = [];
  /** Token to the status that it is refused with. */
  const refusals = new Map<string, number>();
  const accessUntil = new Map<string | undefined, number>();

  function grant(form: URLSearchParams): Reply {
    const checks = {
      key: publicKey,
      allowedIss: ACCOUNT,
      allowedAud: `${server.url}/token`,
      clockTimestamp: clock(),
    };
    const scope = claimsOf(form.get('assertion'), checks)?.scope;
    if (!form.get('grant_type')?.endsWith(':jwt-bearer') || !String(scope).endsWith('/firebase.messaging'))
      return [400, { error: 'invalid_grant', error_description: 'Invalid JWT Signature.' }];
    const token = randomBytes(16).toString('hex');
    accessUntil.set(`Bearer ${token}`, clock() + 3600_000);
    return [200, { access_token: token, expires_in: 3599, token_type: 'Bearer' }];
  }

  function send({ path, headers, body }: Call): Reply {
    if (clock() > (accessUntil.get(headers.authorization) ?? 0)) return refuse(401, 'Invalid credentials.');
    if (path !== '/v1/projects/stand-in/messages:send') return refuse(403, 'Permission denied.');
    const { message } = JSON.parse(String(body)) as { message: Message };
    if (Object.values(message.data).some((value) => typeof value !== 'string') || body.length > 4096)
      return refuse(400, 'Invalid value in data.');
    const refusal = refusals.get(message.token);
    if (refusal) return refuse(refusal, 'The message was not taken.');
    return [200, { name: `projects/stand-in/messages/${received.push(message)}` }];
  }

  const server = await serveJson((call) =>
    call.path === '/token' ? grant(new URLSearchParams(String(call.body))) : send(call),
  );
  const account = {
    project_id: 'stand-in',
    client_email: ACCOUNT,
    private_key: privateKey,
    token_uri: `${server.url}/token`,
  };
  return {
    ...server,
    environment: { FCM_URL: server.url, FCM_SERVICE_ACCOUNT: JSON.stringify(account) },
    received,
    refusals,
    newDevice: () => ({
      service: 'fcm' as const,
      token: `stand-in:${randomBytes(60).toString('base64url')}`,
    }),
  };
}
