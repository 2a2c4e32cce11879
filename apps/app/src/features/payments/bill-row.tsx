import type { Bill } from '@rollbook/contract/payments';
import { useCommunity } from '@/platform/community';
import { dotted, formatDay, ListRow, StatusPill } from '@/ui';
import { describeBalance, STATUSES } from './words';

export function BillRow({ bill, href, title = bill.title }: { bill: Bill; href: string; title?: string }) {
  const { money } = useCommunity();
  const when = bill.balance > 0 ? `due ${formatDay(bill.dueOn)}` : formatDay(bill.issuedOn);
  return (
    <ListRow
      href={href}
      title={title}
      subtitle={dotted(describeBalance(bill, money), when)}
      trailing={<StatusPill {...STATUSES[bill.status]} />}
    />
  );
}
