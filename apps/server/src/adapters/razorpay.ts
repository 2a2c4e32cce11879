import { createHmac, timingSafeEqual } from 'node:crypto';
import type { GatewayKeys } from '@rollbook/contract/books';
import { FinalFailure, type CheckoutMarks, type PaymentGateway, type RefundReport } from '#platform';

interface Link {
  id: string;
  short_url: string;
  status: 'created' | 'partially_paid' | 'paid' | 'expired' | 'cancelled';
  amount_paid: number;
  currency: string;
  notes: Partial<CheckoutMarks> | null;
  payments: { payment_id: string; status: string }[] | null;
}

interface Refund {
  id: string;
  amount: number;
  receipt: string | null;
  status: keyof typeof OUTCOMES;
}

interface Webhook {
  payload?: Partial<Record<'payment_link' | 'payment', { entity: { id: string } }>>;
}

const STATES = {
  created: 'open',
  partially_paid: 'open',
  paid: 'paid',
  expired: 'ended',
  cancelled: 'ended',
} as const;
const OUTCOMES = { pending: 'pending', processed: 'succeeded', failed: 'failed' } as const;

export function connect(keys: GatewayKeys, origin = 'https://api.razorpay.com'): PaymentGateway {
  const authorization = `Basic ${Buffer.from(`${keys.keyId}:${keys.secretKey}`).toString('base64')}`;

  async function call<Answer>(path: string, body?: object, headers?: object) {
    const response = await fetch(`${origin}/v1${path}`, {
      method: body ? 'POST' : 'GET',
      headers: { authorization, 'content-type': 'application/json', ...headers },
      body: body && JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(15_000),
    });
    const answer = (await response.json()) as Answer & { error?: { description?: string } };
    if (response.ok) return answer;
    if (response.status === 401) throw new FinalFailure('Razorpay does not accept this key id and secret.');
    const message = answer.error?.description ?? `Razorpay answered ${response.status}.`;
    throw [400, 403, 404].includes(response.status) ? new FinalFailure(message) : new Error(message);
  }

  return {
    async checkKeys() {
      await call('/payments?count=1');
    },

    async openCheckout({ marks, description, amount, currency, expiresAt, returnUrl }) {
      const link = await call<Link>('/payment_links', {
        amount,
        currency,
        description,
        reference_id: marks.checkout,
        notes: marks,
        expire_by: Math.floor(Date.parse(expiresAt) / 1000),
        callback_url: returnUrl,
        callback_method: 'get',
      });
      return { ref: link.id, url: link.short_url };
    },

    async findCheckout(ref) {
      const link = await call<Link>(`/payment_links/${encodeURIComponent(ref)}`).catch((error: unknown) => {
        if (error instanceof FinalFailure && error.message.includes('does not exist')) return null;
        throw error;
      });
      return (
        link && {
          marks: link.notes ?? {},
          state: STATES[link.status],
          amount: link.amount_paid,
          currency: link.currency,
          paymentRef: link.payments?.find(({ status }) => status !== 'failed')?.payment_id ?? null,
        }
      );
    },

    async refund({ id, paymentRef, amount }) {
      await call(`/payments/${paymentRef}/refund`, { amount, receipt: id }, { 'x-refund-idempotency': id });
    },

    async refundsOf(paymentRef) {
      const { items } = await call<{ items: Refund[] }>(`/payments/${paymentRef}/refunds?count=100`);
      return items.map(({ id, receipt, amount, status }): RefundReport => ({
        ref: id,
        id: receipt ?? undefined,
        amount,
        state: OUTCOMES[status],
        isDispute: false,
      }));
    },

    readWebhook(body, headers) {
      const given = Buffer.from(String(headers['x-razorpay-signature']), 'hex');
      const expected = createHmac('sha256', keys.webhookSecret).update(body).digest();
      if (given.length !== expected.length || !timingSafeEqual(given, expected)) return null;
      const { payload } = JSON.parse(body.toString()) as Webhook;
      return { checkoutRef: payload?.payment_link?.entity.id, paymentRef: payload?.payment?.entity.id };
    },
  };
}
