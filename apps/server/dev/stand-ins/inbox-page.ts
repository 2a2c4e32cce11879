import escapeHtml from 'escape-html';
import Fastify from 'fastify';
import type { ReceivedMail } from './smtp';

const letterOf = ({ to, from, subject, text }: ReceivedMail) =>
  `<article><small>To ${escapeHtml(to)}, from ${escapeHtml(from)}</small><h2>${escapeHtml(subject)}</h2><p>${escapeHtml(text)}</p></article>`;

/** Shows what the stand-ins received, newest first. */
export async function startInboxPage(received: ReceivedMail[]) {
  const server = Fastify({ forceCloseConnections: true }).get('/', (_, reply) =>
    reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="en"><title>Rollbook demo inbox</title><meta name="viewport" content="width=device-width">
<style>:root{color-scheme:light dark}body{font:16px/1.5 system-ui;max-width:680px;margin:auto;padding:16px}
article{border-top:1px solid #8886;padding:12px 0}h2{font-size:18px;margin:0}p{white-space:pre-line;overflow-wrap:anywhere}</style>
<h1>Demo inbox</h1>${received.toReversed().map(letterOf).join('') || '<p>Nothing has been sent yet. Reload to look again.</p>'}`),
  );
  return { url: await server.listen({ port: 0, host: '127.0.0.1' }), close: () => server.close() };
}
