import { FinalFailure, type MailServer, type MessageChannel } from '#platform';

const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };
const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

export function connectSmtp({ url, from }: MailServer): MessageChannel {
  const { hostname, username } = new URL(url);
  // A password never crosses a network in the clear.
  const requireTLS = username !== '' && !THIS_MACHINE.includes(hostname);
  const transport = import('nodemailer').then(({ createTransport }) =>
    createTransport({ url, pool: true, requireTLS, ...TIMEOUTS }),
  );

  return {
    async send({ to, senderName, ...content }) {
      try {
        await (
          await transport
        ).sendMail({
          ...content,
          from: { name: senderName, address: bareAddress(from) },
          to: { name: '', address: to },
        });
      } catch (error) {
        const { code, responseCode = 0, message } = error as Error & { code?: string; responseCode?: number };
        // A refused password is the operator's to fix, after which a retry will work.
        throw responseCode >= 500 && code !== 'EAUTH' ? new FinalFailure(message) : new Error(message);
      }
    },
    close: () => void transport.then((open) => open.close()),
  };
}

const bareAddress = (sender: string) => /<([^<>]+)>/.exec(sender)?.[1] ?? sender;
