import { unescape } from 'node:querystring';
import type { Input } from '@rollbook/contract/operation';
import type { operator } from '@rollbook/contract/setup';
import { conflict, invalid, letter, refuseOnHold, type Context, type Reader, type Tx } from '#platform';

const PORTS = { tls: 465, startTls: 587 };

export async function describeMailServer(ctx: Reader) {
  const server = await ctx.mail.server(ctx);
  if (!server) return null;
  const { protocol, hostname, port, username } = new URL(server.url);
  return {
    host: hostname,
    port: Number(port) || (protocol === 'smtps:' ? PORTS.tls : PORTS.startTls),
    user: unescape(username),
    sender: server.from,
  };
}

export async function setMailServer(
  tx: Tx,
  { host, port, user, password, sender }: Input<typeof operator.setMail>,
) {
  checkChangeable(tx);
  if (password && !user) throw invalid({ user: 'Enter the user that this password belongs to.' });
  const url = new URL(`${port === PORTS.tls ? 'smtps' : 'smtp'}://${host}:${port}`);
  url.username = encodeURIComponent(user);
  if (user) url.password = encodeURIComponent(password) || (await savedPasswordFor(tx, url));
  await tx.mail.setServer(tx, { url: url.href, from: sender });
}

/** A saved password is never sent to another host, where it could be read. */
async function savedPasswordFor(tx: Tx, { hostname, username }: URL) {
  const server = await tx.mail.server(tx);
  const saved = server && new URL(server.url);
  if (saved?.hostname === hostname && saved.username === username) return saved.password;
  throw invalid({ password: 'Enter the password for this host and user.' });
}

export async function removeMailServer(tx: Tx) {
  checkChangeable(tx);
  await tx.mail.setServer(tx, null);
}

function checkChangeable({ settings }: Reader) {
  if (settings.SMTP_URL)
    throw conflict('The setting SMTP_URL names the mail server. Change it there, and restart.');
}

export async function sendTestMail(ctx: Context, { to }: { to: string }) {
  await refuseOnHold(ctx, 'E-mail is');
  const channel = await ctx.mail.channel(ctx);
  if (!channel) throw conflict('E-mail is not set up. Save a mail server first.');
  const paragraphs = [`Rollbook at ${ctx.settings.PUBLIC_URL} can send e-mail.`];
  await channel
    .send(letter({ to, subject: 'Your mail server works', paragraphs }))
    .catch((error: unknown) => {
      throw conflict((error as Error).message);
    });
  return {};
}
