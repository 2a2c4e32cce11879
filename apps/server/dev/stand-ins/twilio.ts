import { createHmac } from 'node:crypto';
import { serveJson, type Reply } from './loopback';

export const account = {
  provider: 'twilio',
  accountSid: `AC${'0'.repeat(32)}`,
  authToken: 'stand-in-auth-token',
  sender: '+15005550006',
} as const;

type Sms = Record<'To' | 'From' | 'Body' | 'StatusCallback', string>;

function refuse(code: number, to = ''): Reply {
  const known: Record<number, [number, string]> = {
    20003: [401, 'Authenticate'],
    21211: [400, `The 'To' number ${to} is not a valid phone number.`],
    21610: [400, 'Attempt to send to unsubscribed recipient'],
    21617: [400, 'The concatenated message body exceeds the 1600 character limit'],
    21659: [400, "'From' is not a Twilio phone number"],
  };
  const [status, message] = known[code] ?? [500, 'Internal Server Error'];
  return [status, { code, message, status }];
}

export async function startTwilio() {
  const received: Sms[] = [];
  const attempts: string[] = [];
  /** Number to Twilio's error code. */
  const refusals = new Map<string, number>();

  const server = await serveJson(({ path, headers, body }) => {
    const isKnown = headers.authorization === `Basic ${btoa(`${account.accountSid}:${account.authToken}`)}`;
    if (!isKnown || path !== `/2010-04-01/Accounts/${account.accountSid}/Messages.json`) return refuse(20003);
    const sms = Object.fromEntries(new URLSearchParams(String(body))) as Sms;
    attempts.push(sms.To);
    if (sms.From !== account.sender) return refuse(21659);
    if (sms.Body.length > 1600) return refuse(21617);
    const refusal = /^\+\d{8,15}$/.test(sms.To) ? refusals.get(sms.To) : 21211;
    return refusal ? refuse(refusal, sms.To) : [201, { sid: `SM${received.push(sms)}`, status: 'queued' }];
  });

  function callWebhook(url: string, fields: Record<string, string>, secret: string = account.authToken) {
    const signed = Object.keys(fields)
      .sort()
      .reduce((text, name) => text + name + String(fields[name]), url);
    const headers = { 'x-twilio-signature': createHmac('sha1', secret).update(signed).digest('base64') };
    return fetch(url, { method: 'POST', headers, body: new URLSearchParams(fields) });
  }

  return {
    ...server,
    environment: { TWILIO_URL: server.url },
    account,
    received,
    attempts,
    refusals,
    report: ({ StatusCallback, To }: Sms, arrived: boolean) =>
      callWebhook(StatusCallback, {
        To,
        ...(arrived ? { MessageStatus: 'delivered' } : { MessageStatus: 'undelivered', ErrorCode: '30005' }),
      }),
    reply: (webhookUrl: string, From: string, Body: string, secret?: string) =>
      callWebhook(webhookUrl, { From, Body, To: account.sender }, secret),
  };
}
