import type { GatewayKeys } from '@rollbook/contract/books';
import Stripe from 'stripe';
import { FinalFailure, type CheckoutReport, type PaymentGateway, type RefundReport } from '#platform';

/** How many of Stripe's units make one minor unit, where that is not one. */
const SCALE: Record<string, number> = { ISK: 100, MGA: 0.01 };
const CHARGED_IN_TENS = ['BHD', 'JOD', 'KWD', 'OMR', 'TND'];

const fromStripe = (amount: number, currency: string) =>
  Math.round(amount / (SCALE[currency.toUpperCase()] ?? 1));

function toStripe(amount: number, currency: string) {
  // Stripe's own pages disagree about this one by a factor of a hundred.
  if (currency === 'UGX') throw new FinalFailure('Rollbook cannot take UGX through Stripe.');
  const scaled = Math.round(amount * (SCALE[currency] ?? 1));
  if (fromStripe(scaled, currency) !== amount || (CHARGED_IN_TENS.includes(currency) && amount % 10 !== 0))
    throw new FinalFailure(`Stripe cannot move so small a fraction of one ${currency}.`);
  return scaled;
}

const OUTCOMES: Record<string, RefundReport['state']> = {
  succeeded: 'succeeded',
  failed: 'failed',
  canceled: 'failed',
  lost: 'succeeded',
  won: 'failed',
  prevented: 'failed',
  warning_closed: 'failed',
};

function explain(error: unknown): never {
  const status = error instanceof Stripe.errors.StripeError ? (error.statusCode ?? 500) : 500;
  // Its own words for this quote part of the key.
  if (status === 401) throw new FinalFailure('Stripe does not accept this secret key.');
  throw [400, 402, 403, 404].includes(status) ? new FinalFailure((error as Error).message) : error;
}

function stateOf(session: Stripe.Checkout.Session): CheckoutReport['state'] {
  if (session.payment_status === 'paid') return 'paid';
  if (session.status === 'open') return 'open';
  const { status = '' } = (session.payment_intent as Stripe.PaymentIntent | null) ?? {};
  const isAwaited =
    session.status === 'complete' && !['requires_payment_method', 'canceled'].includes(status);
  return isAwaited ? 'processing' : 'ended';
}

export function connect(keys: GatewayKeys, origin = 'https://api.stripe.com'): PaymentGateway {
  const { hostname, port, protocol } = new URL(origin);
  const stripe = new Stripe(keys.secretKey, {
    host: hostname,
    port: port || 443,
    protocol: protocol === 'http:' ? 'http' : 'https',
    timeout: 15_000,
    maxNetworkRetries: 0,
    telemetry: false,
  });

  return {
    async checkKeys() {
      await stripe.checkout.sessions.list({ limit: 1 }).catch(explain);
    },

    async openCheckout({ marks, description, amount, currency, expiresAt, returnUrl }) {
      const price = {
        currency: currency.toLowerCase(),
        unit_amount: toStripe(amount, currency),
        product_data: { name: description },
      };
      const { id, url } = await stripe.checkout.sessions
        .create(
          {
            mode: 'payment',
            line_items: [{ quantity: 1, price_data: price }],
            metadata: { ...marks },
            expires_at: Math.floor(Date.parse(expiresAt) / 1000),
            success_url: returnUrl,
            cancel_url: returnUrl,
          },
          { idempotencyKey: marks.checkout },
        )
        .catch(explain);
      if (!url) throw new Error('Stripe gave a checkout no address');
      return { ref: id, url };
    },

    async findCheckout(ref) {
      const session = await stripe.checkout.sessions
        .retrieve(ref, { expand: ['payment_intent'] })
        .catch((error: unknown) =>
          (error as { code?: string }).code === 'resource_missing' ? null : explain(error),
        );
      const currency = session?.currency?.toUpperCase() ?? '';
      return (
        session && {
          marks: session.metadata ?? {},
          state: stateOf(session),
          amount: fromStripe(session.amount_total ?? 0, currency),
          currency,
          paymentRef: (session.payment_intent as Stripe.PaymentIntent | null)?.id ?? null,
        }
      );
    },

    async refund({ id, paymentRef, amount, currency }) {
      await stripe.refunds
        .create(
          { payment_intent: paymentRef, amount: toStripe(amount, currency), metadata: { refund: id } },
          { idempotencyKey: id },
        )
        .catch(explain);
    },

    async refundsOf(paymentRef) {
      const ofPayment = { payment_intent: paymentRef, limit: 100 };
      const lists = await Promise.all([
        stripe.refunds.list(ofPayment),
        stripe.disputes.list(ofPayment),
      ]).catch(explain);
      return [...lists[0].data, ...lists[1].data].map((item) => ({
        ref: item.id,
        id: item.metadata?.refund,
        amount: fromStripe(item.amount, item.currency),
        state: OUTCOMES[item.status ?? ''] ?? 'pending',
        isDispute: item.object === 'dispute',
      }));
    },

    readWebhook(body, headers, now) {
      try {
        const signature = headers['stripe-signature'] ?? '';
        const [tolerance, at] = [300, Date.parse(now)];
        const event = stripe.webhooks.constructEvent(
          body,
          signature,
          keys.webhookSecret,
          tolerance,
          undefined,
          at,
        );
        const subject = event.data.object as { id?: string; payment_intent?: string | null };
        return event.type.startsWith('checkout.session.')
          ? { checkoutRef: subject.id }
          : { paymentRef: subject.payment_intent ?? undefined };
      } catch (error) {
        if (error instanceof Stripe.errors.StripeSignatureVerificationError) return null;
        throw error;
      }
    },
  };
}
