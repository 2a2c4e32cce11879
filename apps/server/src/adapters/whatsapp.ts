import { createHmac } from 'node:crypto';
import type { MessagingAccount } from '@rollbook/contract/channels';
import { failureOf, Unreachable, withoutAddresses, type GatewayNews, type MessagingGateway } from '#platform';
import { isSignature, jsonIn, postTo } from './call-provider';

const STOPPED_THEM = 131050;
/** Limits and outages that pass, although they come with status 400. */
const PASSING = [1, 2, 4, 80007, 130429, 131000, 131016, 131048, 131056];

interface Change {
  statuses?: { status: string; biz_opaque_callback_data?: string; errors?: { title?: string }[] }[];
  messages?: { from: string; text?: { body: string }; button?: { text: string } }[];
}

/** A template's parameter holds no line break, tab or run of spaces. */
const parameterOf = (words: string) => ({ type: 'text', text: words.replace(/\s+/g, ' ') });

const newsIn = ({ statuses = [], messages = [] }: Change): GatewayNews[] => [
  ...statuses.flatMap(({ status, biz_opaque_callback_data: reference = '', errors }): GatewayNews[] => {
    if (status === 'delivered' || status === 'read') return [{ reference, state: 'delivered' }];
    const reason = `WhatsApp could not deliver it. (${withoutAddresses(errors?.[0]?.title ?? 'No reason given')})`;
    return status === 'failed' ? [{ reference, state: 'failed', reason }] : [];
  }),
  ...messages.map(({ from, text, button }) => ({ from: `+${from}`, text: text?.body ?? button?.text ?? '' })),
];

export function connectWhatsApp(
  { sender, accessToken, appSecret, template, language }: Extract<MessagingAccount, { provider: 'whatsapp' }>,
  apiUrl: string,
): MessagingGateway {
  return {
    async send({ to, subject, text, link, reference }) {
      const components = [{ type: 'body', parameters: [subject, text, link].map(parameterOf) }];
      const { ok, status, answer } = await postTo('WhatsApp', `${apiUrl}/${sender}/messages`, {
        headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
        body: JSON.stringify({
          messaging_product: 'whatsapp',
          to,
          type: 'template',
          template: { name: template, language: { code: language }, components },
          biz_opaque_callback_data: reference,
        }),
      });
      const { code = 0, message } = (answer as { error?: { code?: number; message?: string } }).error ?? {};
      if (code === STOPPED_THEM) throw new Unreachable('They have stopped these messages in WhatsApp.');
      if (!ok) throw failureOf('WhatsApp', PASSING.includes(code) ? 429 : status, message);
    },

    hear({ headers, body }) {
      const signature = `sha256=${createHmac('sha256', appSecret).update(body).digest('hex')}`;
      if (!isSignature(headers['x-hub-signature-256'], signature)) return null;
      const { entry = [] } = jsonIn(String(body)) as { entry?: { changes?: { value: Change }[] }[] };
      return entry.flatMap(({ changes = [] }) => changes).flatMap(({ value }) => newsIn(value));
    },

    acknowledgement: { text: '' },
  };
}
