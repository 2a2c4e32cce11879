import { parseDay } from '@rollbook/contract/calendar';
import type { Period } from '@rollbook/contract/dues';
import { formatCount } from '@/ui';

const formatDayOfYear = (day: string) =>
  parseDay(`2001-${day}`).toLocaleString({ day: 'numeric', month: 'long' });

export function describePeriod(period: Period) {
  if (period.kind === 'life') return 'For life';
  const length =
    period.months % 12 ? formatCount(period.months, 'month') : formatCount(period.months / 12, 'year');
  return `${length} from ${period.kind === 'fixed' ? formatDayOfYear(period.anchor) : 'the day of joining'}`;
}

export const describeRollover = (period: Period) =>
  period.kind === 'fixed' && period.rollover
    ? `Whoever joins from ${formatDayOfYear(period.rollover)} rolls over into the next term.`
    : null;
