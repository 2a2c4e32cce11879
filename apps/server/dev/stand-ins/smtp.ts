import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  from: string;
  subject: string;
  text: string;
  html: string;
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startSmtp({ password }: { password?: string } = {}) {
  const received: ReceivedMail[] = [];
  /** Address to the SMTP code that it is refused with. */
  const refusals = new Map<string, number>();

  const server = new SMTPServer({
    authOptional: !password,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onAuth: (auth, _, done) =>
      auth.password === password ? done(null, { user: auth.username }) : done(new Error('Wrong password')),
    onRcptTo({ address }, _, done) {
      const responseCode = refusals.get(address);
      done(responseCode ? Object.assign(new Error('Recipient refused'), { responseCode }) : null);
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ from, subject = '', text = '', html }) => {
        for (const { address } of envelope.rcptTo)
          received.push({ to: address, from: from?.text ?? '', subject, text, html: html || '' });
        done();
      }, done);
    },
  });
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));

  const { port } = server.server.address() as AddressInfo;
  return {
    port,
    url: `smtp://127.0.0.1:${port}`,
    received,
    refusals,
    close: () => new Promise<void>((closed) => server.close(() => closed())),
  };
}
