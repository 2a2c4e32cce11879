import { FinalFailure, withoutAddresses, type MailServer, type MailChannel } from '#platform';

const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };
const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

type SmtpError = Error & { code?: string; responseCode?: number };

/** Matched against an error's code, SMTP status and message. The first that fits is used. */
const CAUSES: [RegExp, string][] = [
  [/^EAUTH/, 'The mail server refused the user or the password.'],
  [/^\w+ 530/, 'The mail server wants a user and a password.'],
  [/^EENVELOPE/, 'The mail server refused the sender or the recipient.'],
  [/^EDNS/, 'No mail server has that name. Check the host.'],
  [/certificate/i, "The mail server's certificate cannot be trusted. Check the host."],
  [/^ETLS|SSL/, 'No encrypted connection could be made. Try port 587 or 465.'],
  [/^(ESOCKET|ECONNECTION|ETIMEDOUT|EPROTOCOL)/, 'No mail server answered. Check the host and the port.'],
];

function explain({ code = '', responseCode = 0, message }: SmtpError) {
  const cause = CAUSES.find(([sign]) => sign.test(`${code} ${responseCode} ${message}`));
  return `${cause?.[1] ?? 'The mail server did not take the message.'} (${withoutAddresses(message)})`;
}

export function connectSmtp({ url, from }: MailServer): MailChannel {
  const { hostname, username } = new URL(url);
  // A password never crosses a network in the clear.
  const requireTLS = username !== '' && !THIS_MACHINE.includes(hostname);
  const transport = import('nodemailer').then(({ createTransport }) =>
    // Retrying is left to the caller, who counts the tries.
    createTransport({ url, pool: true, maxRequeues: 0, requireTLS, ...TIMEOUTS }),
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
        const { code, responseCode = 0 } = error as SmtpError;
        const message = explain(error as SmtpError);
        // A refused password is the operator's to fix, after which a retry will work.
        throw responseCode >= 500 && code !== 'EAUTH' ? new FinalFailure(message) : new Error(message);
      }
    },
    async check() {
      await (await transport).verify().catch((error: unknown) => {
        throw new Error(explain(error as SmtpError));
      });
    },
    close: () => void transport.then((open) => open.close()),
  };
}

const bareAddress = (sender: string) => /<([^<>]+)>/.exec(sender)?.[1] ?? sender;
