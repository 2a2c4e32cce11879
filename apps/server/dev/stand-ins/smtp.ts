import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  from: string;
  subject: string;
  text: string;
  html: string;
  attachments: { filename: string | undefined; content: Buffer }[];
  /** Where a mail program's one-click Unsubscribe button would post. */
  unsubscribeUrl: string | undefined;
}

function contentsOf({ from, subject = '', text = '', html, attachments, headerLines }: ParsedMail) {
  const header = (name: string) => headerLines.find(({ key }) => key === name)?.line ?? '';
  const isOneClick = header('list-unsubscribe-post').endsWith('List-Unsubscribe=One-Click');
  return {
    from: from?.text ?? '',
    subject,
    text,
    html: html || '',
    attachments: attachments.map(({ filename, content }) => ({ filename, content })),
    unsubscribeUrl: isOneClick ? /<(\S+)>/.exec(header('list-unsubscribe'))?.[1] : undefined,
  };
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startSmtp({ password }: { password?: string } = {}) {
  const received: ReceivedMail[] = [];
  /** Address to the SMTP code that it is refused with. */
  const refusals = new Map<string, number>();
  const attempts: string[] = [];
  let unread: string[] | undefined;

  const server = new SMTPServer({
    authOptional: !password,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onAuth: (auth, _, done) =>
      auth.password === password ? done(null, { user: auth.username }) : done(new Error('Wrong password')),
    onRcptTo({ address }, _, done) {
      attempts.push(address);
      const responseCode = refusals.get(address);
      done(responseCode ? Object.assign(new Error('Recipient refused'), { responseCode }) : null);
    },
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      if (unread) {
        stream.resume().on('end', () => {
          unread?.push(...recipients);
          done();
        });
        return;
      }
      simpleParser(stream).then((mail) => {
        received.push(...recipients.map((to) => ({ to, ...contentsOf(mail) })));
        done();
      }, done);
    },
  });
  // A sender that dies mid-message is its own affair.
  server.on('error', () => undefined);
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));

  const { port } = server.server.address() as AddressInfo;
  return {
    port,
    url: `smtp://127.0.0.1:${port}`,
    received,
    refusals,
    attempts,
    /** For thousands of mails: from now on, notes who each was for and reads no further. */
    envelopesOnly: (): string[] => (unread = []),
    close: () => new Promise<void>((closed) => server.close(() => closed())),
  };
}
