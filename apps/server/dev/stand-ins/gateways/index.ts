import formBody from '@fastify/formbody';
import { formatMoney } from '@rollbook/contract/money';
import escapeHtml from 'escape-html';
import Fastify from 'fastify';
import { razorpayVoice, serveRazorpay } from './razorpay';
import { serveStripe, stripeVoice } from './stripe';
import { Till, type Checkout } from './till';

const cardPage = ({ description, amount, currency, returnUrl }: Checkout, problem = '') => `<!doctype html>
<html lang="en"><title>Stand-in gateway</title><meta name="viewport" content="width=device-width"><link rel="icon" href="data:,">
<style>:root{color-scheme:light dark}body{font:16px/1.5 system-ui;max-width:400px;margin:10vh auto;padding:16px}
button,a{display:block;box-sizing:border-box;width:100%;margin:8px 0;padding:12px;font:inherit;text-align:center}</style>
<h1>Stand-in gateway</h1><p>No real money moves here.</p>
<p>${escapeHtml(description)}: <b>${formatMoney(amount, currency.toUpperCase(), 'en')}</b></p><p role="alert">${problem}</p>
<form method="post"><button name="card" value="good">Pay with a good card</button>
<button name="card" value="bad">Pay with a card that is declined</button></form><a href="${escapeHtml(returnUrl)}">Cancel and go back</a>`;

/** Stripe's and Razorpay's APIs on one local address, with a page on which to pay. */
export async function startGateways(clock = Date.now) {
  const till = new Till(clock, { stripe: stripeVoice, razorpay: razorpayVoice });
  const server = Fastify({ forceCloseConnections: true });
  await server.register(formBody);
  const OUTAGE = JSON.stringify({ error: { type: 'api_error', message: 'Unavailable' } });
  server.addHook('onRequest', async (_, reply) =>
    till.health === 'down' ? reply.status(503).send(OUTAGE) : undefined,
  );
  server.addHook('onSend', async ({ method }, reply, payload) => {
    if (till.health !== 'forgetful' || method !== 'POST') return payload;
    reply.status(504);
    return OUTAGE;
  });
  serveStripe(server, till);
  // Both have a /v1/disputes.
  await server.register((scope) => serveRazorpay(scope, till), { prefix: '/razorpay' });

  server.all<{ Params: { id: string }; Body?: { card: string } }>(
    '/checkout/:id',
    async ({ params, body }, reply) => {
      const checkout = till.find(params.id);
      if (!checkout) return reply.status(404).send('There is no such checkout.');
      if (checkout.state === 'open' && body?.card === 'good') void till.change(checkout, 'paid');
      if (checkout.state !== 'open') return reply.redirect(checkout.returnUrl, 303);
      return reply
        .type('text/html; charset=utf-8')
        .send(cardPage(checkout, body && 'Your card was declined.'));
    },
  );

  const url = await server.listen({ port: 0, host: '127.0.0.1' });
  return Object.assign(till, {
    origins: { stripe: url, razorpay: `${url}/razorpay` },
    close: () => server.close(),
  });
}
