import { dues } from '@rollbook/contract/dues';
import { memberTopics } from '@rollbook/contract/members';
import { payments } from '@rollbook/contract/payments';
import Wallet from 'lucide-react-native/icons/wallet';
import { BillRow } from '@/features/payments/bill-row';
import { refresh, useList, useLive, useRead } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import { EmptyState, QueryView, RowsCard, Screen, ShowMore } from '@/ui';
import { RenewalBanner } from './renewal-banner';

export function MyPaymentsScreen() {
  const { path, membership } = useCommunity();
  const list = useList(payments.mine, {});
  const renewal = useRead(dues.renewal, {}).data?.renewal;
  useLive(membership && memberTopics.member(membership.id), [payments.mine, dues.renewal]);
  return (
    <Screen title="Payments" back={useBackTo('home')} onRefresh={refresh}>
      {renewal && <RenewalBanner renewal={renewal} />}
      <QueryView
        query={list}
        empty={
          <EmptyState icon={Wallet} title="No bills yet" text="Your bills and receipts will be kept here." />
        }
      >
        {(bills) => (
          <RowsCard>
            {bills.map((bill) => (
              <BillRow key={bill.id} bill={bill} href={path('payments', bill.id)} />
            ))}
          </RowsCard>
        )}
      </QueryView>
      <ShowMore list={list} />
    </Screen>
  );
}
