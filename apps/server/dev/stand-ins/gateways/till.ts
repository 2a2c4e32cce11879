import { randomBytes } from 'node:crypto';
import type { GatewayKeys } from '@rollbook/contract/books';

export interface Account extends GatewayKeys {
  webhookUrls: string[];
}

export interface Checkout {
  account: Account;
  id: string;
  paymentId: string;
  description: string;
  amount: number;
  currency: string;
  marks: Record<string, string>;
  /** In seconds since 1970. */
  expiresAt: number;
  returnUrl: string;
  state: 'open' | 'processing' | 'paid' | 'failed' | 'expired';
}

export interface Refund {
  checkout: Checkout;
  id: string;
  theirId: string | undefined;
  amount: number;
  isDispute: boolean;
  state: 'pending' | 'succeeded' | 'failed';
}

/** How one gateway tells of a change, and signs it. */
export interface Voice {
  eventsFor: (subject: Checkout | Refund) => object[];
  headersFor: (body: string, secret: string, seconds: number) => Record<string, string>;
}

export const keysFor = (label: string) => ({
  keyId: `rzp_test_${label}`,
  secretKey: `sk_test_${label}`,
  webhookSecret: `whsec_${label}`,
});

export const madeUpId = (prefix: string) => `${prefix}_${randomBytes(7).toString('hex')}`;

/** What both stand-in gateways know, and the levers by which a payer, a bank or a bad day changes it. */
export class Till {
  readonly accounts: Account[] = [];
  readonly checkouts = new Map<string, Checkout>();
  readonly refunds: Refund[] = [];
  /** `forgetful` does what it is asked, and then fails to say so. */
  health: 'well' | 'down' | 'forgetful' = 'well';
  refundsStart: Refund['state'] | 'refused' = 'succeeded';
  /** While this is a list, webhooks wait in it to be sent in any order, twice, or never. */
  held: (() => Promise<Response>)[] | undefined;

  constructor(
    private readonly clock: () => number,
    private readonly voices: Record<GatewayKeys['name'], Voice>,
  ) {}

  get seconds() {
    return Math.floor(this.clock() / 1000);
  }

  openAccount(name: GatewayKeys['name'], label: string, webhookUrls: string[]) {
    const account = { name, ...keysFor(label), webhookUrls };
    this.accounts.push(account);
    return account;
  }

  find(id: string | undefined) {
    const checkout = this.checkouts.get(id ?? '');
    if (checkout?.state === 'open' && checkout.expiresAt <= this.seconds) checkout.state = 'expired';
    return checkout;
  }

  paymentOf(account: Account, paymentId: string | undefined) {
    for (const checkout of this.checkouts.values())
      if (checkout.paymentId === paymentId && checkout.account === account && checkout.state === 'paid')
        return checkout;
    return undefined;
  }

  refundsOf(checkout: Checkout | undefined, { disputes = false } = {}) {
    return this.refunds.filter((refund) => refund.checkout === checkout && refund.isDispute === disputes);
  }

  mayRefund(checkout: Checkout, amount: number) {
    const gone = this.refundsOf(checkout).reduce(
      (sum, one) => sum + (one.state === 'failed' ? 0 : one.amount),
      0,
    );
    return this.refundsStart !== 'refused' && amount > 0 && gone + amount <= checkout.amount;
  }

  addRefund(checkout: Checkout, amount: number, details: Partial<Refund> = {}) {
    const state = this.refundsStart === 'refused' ? 'failed' : this.refundsStart;
    const refund = {
      checkout,
      id: madeUpId('re'),
      theirId: undefined,
      amount,
      isDispute: false,
      state,
      ...details,
    };
    this.refunds.push(refund);
    return refund;
  }

  /** Moves a checkout or a refund on, and gives the answers to the webhooks that tell of it. */
  change<Subject extends Checkout | Refund>(subject: Subject, state: Subject['state']) {
    subject.state = state;
    const either: Checkout | Refund = subject;
    const { name, webhookSecret, webhookUrls } = ('checkout' in either ? either.checkout : either).account;
    const { eventsFor, headersFor } = this.voices[name];
    const webhooks = eventsFor(subject).flatMap((event) => {
      const body = JSON.stringify(event, null, 1);
      return webhookUrls.map((url) => () => {
        const headers = {
          'content-type': 'application/json',
          ...headersFor(body, webhookSecret, this.seconds),
        };
        return fetch(url, { method: 'POST', headers, body });
      });
    });
    this.held?.push(...webhooks);
    return Promise.all(this.held ? [] : webhooks.map((send) => send().catch(() => undefined)));
  }
}
