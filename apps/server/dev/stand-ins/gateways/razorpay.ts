import { createHmac } from 'node:crypto';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { madeUpId, type Account, type Checkout, type Refund, type Till, type Voice } from './till';

interface Asked {
  id?: string;
  amount: number;
  currency: string;
  description: string;
  reference_id: string;
  receipt?: string;
  notes: Record<string, string>;
  expire_by: number;
  callback_url: string;
  callback_method?: string;
}

const STATUSES = {
  open: 'created',
  processing: 'created',
  failed: 'cancelled',
  expired: 'expired',
  paid: 'paid',
};
const UNKNOWN = 'The id provided does not exist';

const linkOf = ({ id, paymentId, amount, currency, marks, state }: Checkout) => ({
  id,
  amount,
  currency,
  notes: marks,
  status: STATUSES[state],
  amount_paid: state === 'paid' ? amount : 0,
  payments: state === 'paid' ? [{ payment_id: paymentId, amount, status: 'captured' }] : null,
});

const refundOf = ({ id, checkout, theirId = '', amount, state }: Refund) => ({
  id,
  amount,
  payment_id: checkout.paymentId,
  receipt: theirId || null,
  status: state === 'succeeded' ? 'processed' : state,
});

const disputeOf = ({ id, checkout, amount, state }: Refund) => ({
  id,
  amount,
  amount_deducted: state === 'succeeded' ? amount : 0,
  payment_id: checkout.paymentId,
  status: { pending: 'open', succeeded: 'lost', failed: 'won' }[state],
});

function describe(subject: Checkout | Refund) {
  if (!('checkout' in subject))
    return { kind: 'payment_link', family: 'payment_link', entity: linkOf(subject) };
  return subject.isDispute
    ? { kind: 'dispute', family: 'payment.dispute', entity: disputeOf(subject) }
    : { kind: 'refund', family: 'refund', entity: refundOf(subject) };
}

export const razorpayVoice: Voice = {
  eventsFor(subject) {
    const { kind, family, entity } = describe(subject);
    const payment = { entity: { id: ('checkout' in subject ? subject.checkout : subject).paymentId } };
    const event = `${family}.${subject.state === 'pending' ? 'created' : entity.status}`;
    return entity.status === 'created'
      ? []
      : [{ entity: 'event', event, payload: { [kind]: { entity }, payment } }];
  },
  headersFor: (body, secret) => ({
    'x-razorpay-event-id': madeUpId('evt'),
    'x-razorpay-signature': createHmac('sha256', secret).update(body).digest('hex'),
  }),
};

export function serveRazorpay(server: FastifyInstance, till: Till) {
  const references = new Set<string>();
  const refundsByKey = new Map<unknown, Refund>();

  /** A handler refuses by giving its words. */
  const answering =
    (handle: (account: Account, asked: Asked, request: FastifyRequest) => object | string) =>
    (request: FastifyRequest, reply: FastifyReply) => {
      const account = till.accounts.find(
        ({ name, keyId, secretKey }) =>
          name === 'razorpay' && request.headers.authorization === `Basic ${btoa(`${keyId}:${secretKey}`)}`,
      );
      const asked = Object.assign({}, request.params, request.body) as Asked;
      const answer = account ? handle(account, asked, request) : 'Authentication failed';
      if (typeof answer !== 'string') return reply.send(answer);
      return reply
        .status(account ? 400 : 401)
        .send({ error: { code: 'BAD_REQUEST_ERROR', description: answer } });
    };

  const collection = (items: object[]) => ({ entity: 'collection', count: items.length, items });
  server.get(
    '/v1/payments',
    answering(() => collection([])),
  );

  server.post(
    '/v1/payment_links',
    answering((account, asked) => {
      const { amount, currency, description, reference_id: reference, expire_by: expiresAt } = asked;
      if (asked.callback_method !== 'get') return 'callback_method must be get.';
      if (reference.length > 40 || references.has(reference)) return 'This reference_id cannot be used.';
      if (expiresAt - till.seconds <= 900) return 'expire_by must be more than 15 minutes ahead.';
      if (amount < 100) return 'This amount is below the least charge.';
      references.add(reference);
      const checkout: Checkout = {
        ...{ account, amount, currency, description, expiresAt },
        id: madeUpId('plink'),
        paymentId: madeUpId('pay'),
        marks: asked.notes,
        returnUrl: asked.callback_url,
        state: 'open',
      };
      till.checkouts.set(checkout.id, checkout);
      return { ...linkOf(checkout), short_url: `${server.listeningOrigin}/checkout/${checkout.id}` };
    }),
  );

  server.get(
    '/v1/payment_links/:id',
    answering((account, { id }) => {
      const checkout = till.find(id);
      return checkout?.account === account ? linkOf(checkout) : UNKNOWN;
    }),
  );

  server.post(
    '/v1/payments/:id/refund',
    answering((account, { id, amount, receipt }, { headers }) => {
      const [checkout, key] = [till.paymentOf(account, id), headers['x-refund-idempotency'] ?? Symbol()];
      if (!checkout) return UNKNOWN;
      let refund = refundsByKey.get(key);
      if (refund) return refundOf(refund);
      if (!till.mayRefund(checkout, amount)) return 'This charge cannot be refunded.';
      refundsByKey.set(key, (refund = till.addRefund(checkout, amount, { theirId: receipt })));
      void till.change(refund, refund.state);
      return refundOf(refund);
    }),
  );

  server.get(
    '/v1/disputes',
    answering((account, _, { query }) => {
      const { skip = 0, count = 10 } = query as Record<string, string | undefined>;
      const disputes = till.refunds.filter((one) => one.isDispute && one.checkout.account === account);
      return collection(disputes.reverse().splice(Number(skip), Number(count)).map(disputeOf));
    }),
  );

  server.get(
    '/v1/payments/:id/refunds',
    answering((account, { id }) => {
      const checkout = till.paymentOf(account, id);
      return checkout ? collection(till.refundsOf(checkout).map(refundOf)) : UNKNOWN;
    }),
  );
}
