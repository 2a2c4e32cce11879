import { analytics } from '@rollbook/contract/analytics';
import { STAFF } from '../personas';

const holding = (...duties) => ['owner', 'officer', ...duties];
const READERS = holding('membership', 'finance', 'learning', 'communications', 'events');

const LISTS = {
  roll: holding('membership'),
  active: holding('membership', 'communications'),
  owed: holding('finance'),
  enrolments: ['owner', 'learning'],
};

export const cases = [
  { operation: analytics.work, allowed: [...STAFF, 'faculty'] },
  { operation: analytics.get, allowed: READERS },
  { operation: analytics.report, allowed: READERS, input: () => ({ to: '2001-01-01' }) },
  ...Object.entries(LISTS).map(([figure, allowed]) => ({
    operation: analytics.records,
    allowed,
    input: () => ({ figure }),
  })),
  { operation: analytics.total, allowed: LISTS.owed, input: () => ({ figure: 'revenue' }) },
  {
    operation: analytics.exportRecords,
    allowed: LISTS.roll,
    readsInBatches: true,
    input: () => ({ figure: 'joins' }),
  },
  { operation: analytics.mayLeave, allowed: LISTS.roll },
  { operation: analytics.exportMayLeave, allowed: LISTS.roll },
];
