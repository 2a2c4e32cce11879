import { dues } from '@rollbook/contract/dues';

const allowed = ['owner', 'membership', 'finance'];
const period = { kind: 'rolling', months: 12 };

export const cases = [
  { operation: dues.plans, allowed },
  { operation: dues.savePlan, allowed, input: ({ guild }) => ({ categoryId: guild.categoryId, period }) },
  { operation: dues.preview, allowed, input: () => ({ period, on: '2027-01-10' }) },
];
