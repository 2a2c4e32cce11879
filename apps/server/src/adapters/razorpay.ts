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

interface Dispute {
  id: string;
  payment_id: string;
  amount: number;
  /** Nothing until it is lost. */
  amount_deducted: number;
  status: keyof typeof DISPUTE_OUTCOMES;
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
/** As the payer sees it. Where a refund has closed a dispute, that refund is reported by itself. */
const DISPUTE_OUTCOMES = {
  open: 'pending',
  under_review: 'pending',
  lost: 'succeeded',
  won: 'failed',
  closed: 'failed',
} as const;
const LARGEST_PAGE = 100;

const reportOfRefund = ({ id, receipt, amount, status }: Refund): RefundReport => ({
  ref: id,
  id: receipt ?? undefined,
  amount,
  state: OUTCOMES[status],
  isDispute: false,
});

const reportOfDispute = ({ id, amount, amount_deducted: deducted, status }: Dispute): RefundReport => ({
  ref: id,
  id: undefined,
  amount: Math.min(amount, deducted || amount),
  state: DISPUTE_OUTCOMES[status],
  isDispute: true,
});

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

  /** Each once, though one that is added meanwhile pushes another on to the next page. */
  async function listAll<Item extends { id: string }>(path: string) {
    const all = new Map<string, Item>();
    for (let skip = 0; ; skip += LARGEST_PAGE) {
      const { items } = await call<{ items: Item[] }>(`${path}?count=${LARGEST_PAGE}&skip=${skip}`);
      for (const item of items) all.set(item.id, item);
      if (items.length < LARGEST_PAGE) return [...all.values()];
    }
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
      // Disputes are listed only for the whole account.
      const [refunds, disputes] = await Promise.all([
        listAll<Refund>(`/payments/${paymentRef}/refunds`),
        listAll<Dispute>('/disputes'),
      ]);
      return [
        ...refunds.map(reportOfRefund),
        ...disputes.filter((dispute) => dispute.payment_id === paymentRef).map(reportOfDispute),
      ];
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
