import { createHmac } from 'node:crypto';
import type { MessagingAccount } from '@rollbook/contract/channels';
import { failureOf, Unreachable, type GatewayNews, type MessagingGateway } from '#platform';
import { isSignature, postTo } from './call-provider';

const SENT_STOP = 21610;
const UNDELIVERED: Record<string, string> = {
  30003: 'Their phone could not be reached.',
  30004: 'Their number blocks these messages.',
  30005: 'The number is not in use.',
  30006: 'The number is a landline.',
  30007: 'Their network took it for spam.',
};

export function connectTwilio(
  { accountSid, authToken, sender }: Extract<MessagingAccount, { provider: 'twilio' }>,
  apiUrl: string,
  webhookUrl: string,
): MessagingGateway {
  return {
    async send({ to, senderName, subject, text, link, reference }) {
      const url = `${apiUrl}/2010-04-01/Accounts/${accountSid}/Messages.json`;
      const { ok, status, answer } = await postTo('Twilio', url, {
        headers: { authorization: `Basic ${btoa(`${accountSid}:${authToken}`)}` },
        body: new URLSearchParams({
          To: to,
          [/^MG/i.test(sender) ? 'MessagingServiceSid' : 'From']: sender,
          Body: [`${senderName}: ${subject}`, text, link, 'Reply STOP to opt out.'].join('\n'),
          StatusCallback: `${webhookUrl}?${new URLSearchParams({ reference }).toString()}`,
        }),
      });
      const { code, message } = answer as { code?: number; message?: string };
      if (code === SENT_STOP) throw new Unreachable('They have replied STOP.');
      if (!ok) throw failureOf('Twilio', status, message);
    },

    hear({ query, headers, body }): GatewayNews[] | null {
      const form = new URLSearchParams(String(body));
      form.sort();
      const signed =
        (query.size > 0 ? `${webhookUrl}?${query.toString()}` : webhookUrl) + [...form].flat().join('');
      const signature = createHmac('sha1', authToken).update(signed).digest('base64');
      if (!isSignature(headers['x-twilio-signature'], signature)) return null;

      const { From = '', Body = '', OptOutType, MessageStatus, ErrorCode = '' } = Object.fromEntries(form);
      const reference = query.get('reference');
      // `OptOutType` is STOP or START, whichever language's word for it they sent.
      if (reference === null) return [{ from: From, text: OptOutType ?? Body }];
      if (MessageStatus === 'delivered') return [{ reference, state: 'delivered' }];
      if (MessageStatus !== 'undelivered' && MessageStatus !== 'failed') return [];
      const reason = UNDELIVERED[ErrorCode] ?? `Twilio could not deliver it. (Error ${ErrorCode})`;
      return [{ reference, state: 'failed', reason }];
    },

    // Twilio would text any plain words back to the sender.
    acknowledgement: { html: '<Response/>' },
  };
}
