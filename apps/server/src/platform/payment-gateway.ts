import type { IncomingHttpHeaders } from 'node:http';

/** Travels with a checkout, and comes back in the gateway's reports of it. */
export interface CheckoutMarks {
  installation: string;
  community: string;
  checkout: string;
}

export interface CheckoutRequest {
  marks: CheckoutMarks;
  description: string;
  amount: number;
  currency: string;
  expiresAt: string;
  returnUrl: string;
}

export interface CheckoutReport {
  marks: Partial<CheckoutMarks>;
  /** `processing`: the payer has finished, and their bank has yet to answer. */
  state: 'open' | 'processing' | 'paid' | 'ended';
  amount: number;
  currency: string;
  paymentRef: string | null;
}

/** Money going back: a refund, whoever started it, or a payment that its payer disputes. */
export interface RefundReport {
  ref: string;
  /** Our id, where we started it. */
  id: string | undefined;
  amount: number;
  state: 'pending' | 'succeeded' | 'failed';
  isDispute: boolean;
}

/**
 * Amounts are in ISO 4217 minor units. A method throws `FinalFailure` where the gateway said no, and any other error
 * where it is not known what happened.
 */
export interface PaymentGateway {
  checkKeys(): Promise<void>;
  openCheckout(request: CheckoutRequest): Promise<{ ref: string; url: string }>;
  /** Null where this account has no such checkout. */
  findCheckout(ref: string): Promise<CheckoutReport | null>;
  /** Safe to repeat with the same `id`. */
  refund(refund: { id: string; paymentRef: string; amount: number; currency: string }): Promise<void>;
  refundsOf(paymentRef: string): Promise<RefundReport[]>;
  /** What a webhook is about, or null if its signature is wrong. What it says is never used: the gateway is asked. */
  readWebhook(
    body: Buffer,
    headers: IncomingHttpHeaders,
    now: string,
  ): { checkoutRef?: string | undefined; paymentRef?: string | undefined } | null;
}
