import type { GatewayName, MoneySettings } from '@rollbook/contract/books';
import type { BillLine, EntryKind, Method, Purpose } from '@rollbook/contract/payments';
import type { Selectable } from 'kysely';
import type { CheckoutReport, CommunityRow, Json, RefundReport, Tables } from '#platform';
import type { Position } from './position';

export type BillRow = Selectable<Tables['bills']>;
export type EntryRow = Selectable<Tables['entries']>;
export type CheckoutRow = Selectable<Tables['checkouts']>;
export type Letterhead = Pick<MoneySettings, 'address' | 'taxName' | 'taxNumber'> & { name: string };

declare module '#platform' {
  interface Tables {
    books: CommunityRow & {
      settings: Json<Partial<MoneySettings>>;
      lastBill: number;
      lastCreditNote: number;
      closedThrough: string | null;
      gateway: GatewayName | null;
    };
    /** The issuer as it was when a bill was raised. */
    letterheads: CommunityRow & { id: string; details: Json<Letterhead> };
    bills: CommunityRow &
      Position & {
        id: string;
        number: number;
        membershipId: string;
        payerName: string;
        payerAddress: string | null;
        letterheadId: string;
        purpose: Purpose;
        /** What it buys, by an id that only the feature that raised it understands. */
        subjectId: string | null;
        isDigital: boolean;
        title: string;
        lines: Json<BillLine[]>;
        currency: string;
        coversFrom: string | null;
        coversTo: string | null;
        issuedOn: string;
        dueOn: string;
        /** The rest is no part of the document. It follows the payer and the entries, and is kept to filter by. */
        chapterId: string | null;
        isOverpaid: boolean;
        lastEntryOn: string;
        /** Nothing has been owed since this day. */
        clearSince: string;
        remindedAt: string | null;
      };
    /** The ledger: receipts, refunds and corrections. No row is ever changed or removed. */
    entries: CommunityRow & {
      id: string;
      billId: string;
      kind: EntryKind;
      /** What it adds to the bill's balance, and how much of that is tax. */
      amount: number;
      tax: number;
      on: string;
      /** Set where money moved. */
      method: Method | null;
      reference: string | null;
      reason: string | null;
      /** The receipt that it takes from, or gives back to. */
      receiptId: string | null;
      actorId: string | null;
    };
    /** Keys stay after a gateway is switched off, so that its payments can be refunded. */
    gateways: CommunityRow & { name: GatewayName; sealedKeys: string };
    checkouts: CommunityRow & {
      id: string;
      billId: string;
      gateway: GatewayName;
      ref: string;
      url: string;
      amount: number;
      currency: string;
      state: CheckoutReport['state'];
      paymentRef: string | null;
      receiptId: string | null;
      expiresAt: string;
      /** When the gateway is next asked about it, in case a webhook never comes. */
      checkAt: string | null;
    };
    /** A refund enters the ledger only once the gateway has made it. */
    cardRefunds: CommunityRow & {
      id: string;
      checkoutId: string;
      amount: number;
      state: 'asked' | RefundReport['state'];
      reason: string;
      actorId: string | null;
      at: string;
    };
    strayPayments: CommunityRow & {
      id: string;
      amount: number;
      currency: string;
      problem: string;
      dismissed: boolean;
      at: string;
    };
  }
}
