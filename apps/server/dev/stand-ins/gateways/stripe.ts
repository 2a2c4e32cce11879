import { createHmac } from 'node:crypto';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { madeUpId, type Account, type Checkout, type Refund, type Till, type Voice } from './till';

type Form = Record<string, string | undefined>;

const LEAST: Record<string, number> = { usd: 50, eur: 50, gbp: 30, jpy: 50 };
const STATES = {
  open: { status: 'open', intent: null, event: undefined },
  expired: { status: 'expired', intent: null, event: 'expired' },
  processing: { status: 'complete', intent: 'processing', event: 'completed' },
  failed: { status: 'complete', intent: 'requires_payment_method', event: 'async_payment_failed' },
  paid: { status: 'complete', intent: 'succeeded', event: 'completed' },
};

function sessionOf({ id, paymentId, amount, currency, marks, state }: Checkout, expanded = false) {
  const { status, intent } = STATES[state];
  return {
    id,
    object: 'checkout.session',
    status,
    payment_status: state === 'paid' ? 'paid' : 'unpaid',
    payment_intent: intent && (expanded ? { id: paymentId, status: intent } : paymentId),
    amount_total: amount,
    currency,
    metadata: marks,
  };
}

const refundOf = ({ id, checkout, theirId, amount, isDispute, state }: Refund) => ({
  id,
  object: isDispute ? 'dispute' : 'refund',
  status: isDispute ? { pending: 'needs_response', succeeded: 'lost', failed: 'won' }[state] : state,
  payment_intent: checkout.paymentId,
  amount,
  currency: checkout.currency,
  metadata: { refund: theirId },
});

export const stripeVoice: Voice = {
  eventsFor(subject) {
    const event = (type: string, object: object) => [
      { id: madeUpId('evt'), object: 'event', type, data: { object } },
    ];
    if (!('checkout' in subject))
      return event(`checkout.session.${STATES[subject.state].event ?? ''}`, sessionOf(subject));
    if (subject.isDispute)
      return event(`charge.dispute.${subject.state === 'pending' ? 'created' : 'closed'}`, refundOf(subject));
    return event(subject.state === 'failed' ? 'refund.failed' : 'refund.updated', refundOf(subject));
  },
  headersFor: (body, secret, seconds) => ({
    'stripe-signature': `t=${seconds},v1=${createHmac('sha256', secret).update(`${seconds}.${body}`).digest('hex')}`,
  }),
};

const refusal = (status: number, message: string, code?: string) => ({
  status,
  body: { error: { type: 'invalid_request_error', message, code } },
});

export function serveStripe(server: FastifyInstance, till: Till) {
  const answered = new Map<string, { asked: string; status?: number; body: object }>();

  const answering =
    (handle: (account: Account, form: Form) => { status?: number; body: object }) =>
    ({ headers, params, query, body }: FastifyRequest, reply: FastifyReply) => {
      const account = till.accounts.find(
        (one) => one.name === 'stripe' && headers.authorization === `Bearer ${one.secretKey}`,
      );
      const form = Object.assign({}, params, query, body) as Form;
      const [key, asked] = [String(headers['idempotency-key'] ?? ''), JSON.stringify(form)];
      const earlier = answered.get(key);
      const answer = !account
        ? refusal(401, 'Invalid API Key provided')
        : earlier && earlier.asked !== asked
          ? refusal(400, 'This idempotency key was used with other parameters.')
          : (earlier ?? handle(account, form));
      if (key && account && !earlier) answered.set(key, { asked, ...answer });
      return reply.status(answer.status ?? 200).send(answer.body);
    };

  const list = (data: object[]) => ({ body: { object: 'list', data, has_more: false } });
  server.get(
    '/v1/checkout/sessions',
    answering(() => list([])),
  );

  server.post(
    '/v1/checkout/sessions',
    answering((account, form) => {
      const price = (name: string) => form[`line_items[0][price_data]${name}`] ?? '';
      const [amount, currency, expiresAt] = [
        Number(price('[unit_amount]')),
        price('[currency]'),
        Number(form.expires_at),
      ];
      const ahead = expiresAt - till.seconds;
      if (form['payment_method_types[0]']) return refusal(400, 'Unknown parameter: payment_method_types');
      if (!(ahead >= 1800 && ahead <= 86_400))
        return refusal(400, 'expires_at must be 30 minutes to 24 hours ahead.');
      if (!(amount >= (LEAST[currency] ?? 1)))
        return refusal(400, 'This amount is below the least charge.', 'amount_too_small');
      const marks = Object.entries(form).flatMap(([name, value = '']) =>
        name.startsWith('metadata[') ? [[name.slice('metadata['.length, -1), value] as const] : [],
      );
      const checkout: Checkout = {
        ...{ account, amount, currency, expiresAt },
        id: madeUpId('cs_test'),
        paymentId: madeUpId('pi'),
        description: price('[product_data][name]'),
        marks: Object.fromEntries(marks),
        returnUrl: form.success_url ?? '',
        state: 'open',
      };
      till.checkouts.set(checkout.id, checkout);
      return { body: { ...sessionOf(checkout), url: `${server.listeningOrigin}/checkout/${checkout.id}` } };
    }),
  );

  server.get(
    '/v1/checkout/sessions/:id',
    answering((account, form) => {
      const checkout = till.find(form.id);
      if (checkout?.account !== account) return refusal(404, 'No such checkout.session', 'resource_missing');
      return { body: sessionOf(checkout, form['expand[0]'] === 'payment_intent') };
    }),
  );

  server.post(
    '/v1/refunds',
    answering((account, form) => {
      const checkout = till.paymentOf(account, form.payment_intent);
      if (!checkout) return refusal(404, 'No such payment_intent', 'resource_missing');
      if (!till.mayRefund(checkout, Number(form.amount)))
        return refusal(400, 'This charge cannot be refunded.');
      const refund = till.addRefund(checkout, Number(form.amount), { theirId: form['metadata[refund]'] });
      void till.change(refund, refund.state);
      return { body: refundOf(refund) };
    }),
  );

  for (const kind of ['refunds', 'disputes'])
    server.get(
      `/v1/${kind}`,
      answering((account, form) =>
        list(
          till
            .refundsOf(till.paymentOf(account, form.payment_intent), { disputes: kind === 'disputes' })
            .map(refundOf),
        ),
      ),
    );
}
