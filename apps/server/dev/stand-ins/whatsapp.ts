import { createHmac } from 'node:crypto';
import { serveJson, type Reply } from './loopback';

export const account = {
  provider: 'whatsapp',
  sender: '1055500001',
  accessToken: 'stand-in-access-token',
  appSecret: 'stand-in-app-secret',
  template: 'announcement',
  language: 'en',
} as const;

interface Sent {
  messaging_product: string;
  to: string;
  template?: { name: string; language: { code: string }; components: { parameters: { text: string }[] }[] };
  biz_opaque_callback_data?: string;
}

const ERRORS: Record<number, string> = {
  100: 'Invalid parameter',
  190: 'Invalid OAuth access token',
  130429: 'Rate limit hit',
  131026: 'Message undeliverable',
  132000: 'Number of parameters does not match the expected number of params',
  132001: 'Template name does not exist in the translation',
};

const refuse = (code: number): Reply => [
  code === 190 ? 401 : 400,
  { error: { code, type: 'OAuthException', message: `(#${code}) ${ERRORS[code] ?? 'Not sent'}` } },
];

export async function startWhatsApp() {
  const received: { to: string; parameters: string[]; callbackData: string | undefined }[] = [];
  const attempts: string[] = [];
  /** Number to Meta's error code. */
  const refusals = new Map<string, number>();

  const server = await serveJson(({ path, headers, body }) => {
    if (headers.authorization !== `Bearer ${account.accessToken}`) return refuse(190);
    const { to, template, ...sent } = JSON.parse(String(body)) as Sent;
    attempts.push(to);
    if (path !== `/${account.sender}/messages` || sent.messaging_product !== 'whatsapp') return refuse(100);
    if (template?.name !== account.template || template.language.code !== account.language)
      return refuse(132001);
    const parameters = template.components.flatMap((component) =>
      component.parameters.map(({ text }) => text),
    );
    if (parameters.length !== 3) return refuse(132000);
    if (parameters.some((text) => /^$|[\n\t]| {5}/.test(text)) || parameters.join('').length > 900)
      return refuse(100);
    const refusal = refusals.get(to);
    if (refusal) return refuse(refusal);
    const id = `wamid.${received.push({ to, parameters, callbackData: sent.biz_opaque_callback_data })}`;
    return [200, { messaging_product: 'whatsapp', messages: [{ id }] }];
  });

  function callWebhook(url: string, value: object, secret: string = account.appSecret) {
    const body = JSON.stringify({
      object: 'whatsapp_business_account',
      entry: [{ changes: [{ field: 'messages', value }] }],
    });
    const signature = `sha256=${createHmac('sha256', secret).update(body).digest('hex')}`;
    const headers = { 'content-type': 'application/json', 'x-hub-signature-256': signature };
    return fetch(url, { method: 'POST', headers, body });
  }

  return {
    ...server,
    environment: { WHATSAPP_URL: server.url },
    account,
    received,
    attempts,
    refusals,
    report({ callbackData }: (typeof received)[number], arrived: boolean, webhookUrl: string) {
      const outcome = arrived
        ? { status: 'delivered' }
        : { status: 'failed', errors: [{ code: 131026, title: ERRORS[131026] }] };
      return callWebhook(webhookUrl, { statuses: [{ ...outcome, biz_opaque_callback_data: callbackData }] });
    },
    reply: (webhookUrl: string, from: string, body: string, secret?: string) =>
      callWebhook(webhookUrl, { messages: [{ from: from.slice(1), type: 'text', text: { body } }] }, secret),
  };
}
