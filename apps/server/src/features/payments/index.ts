import type { Feature } from '#platform';
import { followCheckout, pollCheckouts } from './cards/jobs';
import { checkoutPages } from './cards/pages';
import { webhook } from './cards/webhook';
import { billingMany } from './commands/raise-one-off';
import { remindingMany } from './commands/remind';
import { mailBill, mailEntry } from './mail';
import createBills from './migrations/0100-bills';
import createCheckouts from './migrations/0101-checkouts';
import { provisions } from './provisions';
import { routes, topics } from './routes';

export const paymentsFeature: Feature = {
  migrations: [createBills, createCheckouts],
  routes,
  plainRoutes: [...checkoutPages, webhook],
  topics,
  jobs: [billingMany, remindingMany, mailBill, mailEntry, followCheckout, pollCheckouts],
  provides: provisions,
};

export { handledBy, handles, handlesBills, keepsTheBooks } from './access';
export { continueNumbersFrom, getBooks, lockBooks } from './books';
export { payUrlOf } from './cards/links';
export { CARRIED_OVER, carriedBillsOf, carryOverBalances, removeCarriedBills } from './commands/carry-over';
export { cancelBill } from './commands/forgive';
export { raiseBill, raiseBills, type BillDraft } from './commands/raise-bills';
export { sendReminders } from './commands/remind';
export { getBill } from './detail';
export { billCancelled, billSettled, billUnsettled } from './facts';
export { findBill, isBeingPaid, openBillsOf, summarizeDebt } from './queries';
export type { BillRow } from './tables';
export { spellMoney } from './words';
