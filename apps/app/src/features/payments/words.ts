import type { Bill, BillStatus, Purpose } from '@rollbook/contract/payments';
import type { Status } from '@/ui';

export const STATUSES: Record<BillStatus, Status> = {
  due: { label: 'Due', tone: 'warn' },
  overdue: { label: 'Overdue', tone: 'bad' },
  paid: { label: 'Paid', tone: 'good' },
  waived: { label: 'Waived', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export const PURPOSES: Record<Purpose, { label: string }> = {
  dues: { label: 'Dues' },
  course: { label: 'Courses' },
  event: { label: 'Events' },
  other: { label: 'One-off' },
};

export function describeBalance({ amount, balance }: Bill, money: (amount: number) => string) {
  if (balance < 0) return `${money(-balance)} to be refunded`;
  if (balance === 0) return money(amount);
  return balance === amount ? `${money(balance)} to pay` : `${money(balance)} of ${money(amount)} to pay`;
}
