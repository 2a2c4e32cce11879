import { useCommunity } from '@/platform/community';
import { Banner, Button, formatCount } from '@/ui';

export function DebtBanner(debt: { bills: number; owed: number; oldestId: string; isOverdue: boolean }) {
  const { path, money } = useCommunity();
  return (
    <Banner
      tone={debt.isOverdue ? 'warn' : 'accent'}
      title={`${money(debt.owed)} to pay`}
      text={`You have ${formatCount(debt.bills, 'unpaid bill')}.${debt.isOverdue ? ' Payment is overdue.' : ''}`}
    >
      {debt.bills === 1 ? (
        <Button label="See the bill" href={path('payments', debt.oldestId)} />
      ) : (
        <Button label="See the bills" href={path('payments')} />
      )}
    </Banner>
  );
}
