import { dues, type Renewal } from '@rollbook/contract/dues';
import { router } from 'expo-router';
import { useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { isFromAppStore, leaveToPay } from '@/platform/device/checkout';
import { Banner, Button, formatDay, toast } from '@/ui';

export function RenewalBanner({ renewal: { amount, endsOn, activates } }: { renewal: Renewal }) {
  const { path, money, membership } = useCommunity();
  const { run, ...state } = useWrite(dues.renew, {
    async onDone({ billId, payUrl }) {
      if (!billId) return toast('Your membership is renewed.');
      // A phone's browser closes over the app, which by then shows the bill. The web comes back to it by address.
      if (!payUrl || isFromAppStore) router.push(path('payments', billId));
      if (payUrl) await leaveToPay(payUrl);
    },
  });
  const lastDay = membership?.expiresAt && ` on ${formatDay(membership.expiresAt)}`;
  const hasEnded = membership?.status === 'expired';
  return (
    <Banner
      tone={activates ? 'good' : hasEnded ? 'warn' : 'accent'}
      title={
        activates
          ? 'Approved. Pay to begin your membership'
          : `Your membership ${hasEnded ? 'ended' : 'ends'}${lastDay ?? ''}`
      }
      text={`${amount > 0 ? money(amount) : 'Renewing is free, and'} covers you ${endsOn ? `until ${formatDay(endsOn)}` : 'for life'}.`}
    >
      <Button kind="primary" label={activates ? 'Pay' : 'Renew'} {...state} onPress={() => run({})} />
    </Banner>
  );
}
