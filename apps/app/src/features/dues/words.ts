import { parseDay } from '@rollbook/contract/calendar';
import type { Plan, TermDates } from '@rollbook/contract/dues';
import type { Period } from '@rollbook/contract/period';
import { dotted, formatCount, formatDay } from '@/ui';

export const describeTerm = ({ startsOn, endsOn }: TermDates) =>
  endsOn ? `${formatDay(startsOn)} to ${formatDay(endsOn)}` : `From ${formatDay(startsOn)}, for life`;

export const describePricing = (plan: Plan, money: (amount: number) => string) =>
  dotted(
    plan.price === null ? 'No price set' : plan.price === 0 ? 'Free' : money(plan.price),
    plan.tax.percent > 0 && `${plan.tax.included ? 'includes' : 'plus'} ${plan.tax.percent}% tax`,
    plan.joiningFee ? `${money(plan.joiningFee)} to join` : null,
    plan.prorate && plan.period.kind === 'fixed' && 'prorated',
    plan.payFirst && 'paid before activation',
    plan.period.kind !== 'life' && `${formatCount(plan.graceMonths, 'month')} of grace`,
  );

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
