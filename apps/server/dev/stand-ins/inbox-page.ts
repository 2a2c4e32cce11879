import escapeHtml from 'escape-html';
import Fastify from 'fastify';
import type { ChannelStandIns } from './channels';
import type { ReceivedMail } from './smtp';

const SHOWN = 200;

interface Entry {
  to: string;
  subject?: string | undefined;
  text: string;
  html?: string;
}

const boxesOf = (mail: ReceivedMail[], { services }: ChannelStandIns): Record<string, Entry[]> => ({
  Mail: mail.map((one) => ({ ...one, to: `${one.to}, from ${one.from}` })),
  APNs: services.apns.received.map(({ token, payload: { aps, body } }) => ({
    to: token,
    subject: aps.alert.title,
    text: `${aps.alert.body}\n${JSON.stringify(body)}`,
  })),
  FCM: services.fcm.received.map(({ token, data }) => ({
    to: token,
    subject: data.title,
    text: [data.message, data.body].join('\n'),
  })),
  'Web Push': services.webPush.received.map(({ token, push }) => ({
    to: token,
    subject: push.title,
    text: `${push.body}\n${JSON.stringify(push.data)}`,
  })),
  SMS: services.twilio.received.map(({ To, Body }) => ({ to: To, text: Body })),
  WhatsApp: services.whatsApp.received.map(({ to, parameters }) => ({ to, text: parameters.join('\n') })),
});

const articleOf = ({ to, subject, text, html }: Entry) =>
  `<article><small>To ${escapeHtml(to)}</small>${subject ? `<h2>${escapeHtml(subject)}</h2>` : ''}<p>${escapeHtml(text)}</p>
${html ? `<details><summary>As HTML</summary><iframe title="As HTML" sandbox loading="lazy" srcdoc="${escapeHtml(html)}"></iframe></details>` : ''}</article>`;

/** Shows what the stand-ins received, newest first. */
export async function startInboxPage(mail: ReceivedMail[], channels: ChannelStandIns) {
  const server = Fastify({ forceCloseConnections: true });
  server.get<{ Querystring: { box?: string } }>('/', ({ query: { box = 'Mail' } }, reply) => {
    const boxes = new Map(Object.entries(boxesOf(mail, channels)));
    const tabs = [...boxes].map(
      ([name, { length }]) =>
        `<a href="?box=${name}" aria-current="${String(name === box)}">${name} (${length})</a>`,
    );
    const articles = boxes.get(box)?.slice(-SHOWN).reverse().map(articleOf).join('');
    return reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="en"><title>Rollbook demo inbox</title><meta name="viewport" content="width=device-width">
<style>:root{color-scheme:light dark}body{font:16px/1.5 system-ui;max-width:680px;margin:auto;padding:16px;overflow-wrap:anywhere}
nav{display:flex;flex-wrap:wrap;gap:16px;margin-bottom:16px}[aria-current=true]{font-weight:700}iframe{width:100%;height:480px;background:#fff}
article{border-top:1px solid #8886;padding:12px 0}h2{font-size:18px;margin:0}p{white-space:pre-line}</style>
<h1>Demo inbox</h1><nav>${tabs.join('')}</nav>${articles || '<p>Nothing has been sent yet. Reload to look again.</p>'}`);
  });
  return { url: await server.listen({ port: 0, host: '127.0.0.1' }), close: () => server.close() };
}
