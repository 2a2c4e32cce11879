import type { Feature } from '#platform';
import createPlans from './migrations/0010-plans';
import createRenewals from './migrations/0103-renewals';
import { provisions } from './provisions';
import { routes } from './routes';
import { runRenewals, startRenewalRuns } from './run/run';

export const duesFeature: Feature = {
  migrations: [createPlans, createRenewals],
  routes,
  jobs: [runRenewals, startRenewalRuns],
  provides: provisions,
};

export { firstBillOf, join } from './commands/join';
export { adoptRenewalBills, isRenewalOf, withdrawCarriedBills } from './commands/carry-over';
export { planIn, plansOf, savePlan } from './plans';
export { countAwaitingRun, switchRun } from './run/run';
export { awaitsPayment, moneyNews } from './renewal';
